import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';

import {verdictWords} from '../../../../core/text/words';
import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useProject} from '../../../contexts/ProjectContext';
import {useAnalysis} from '../../../hooks/useAnalysis';
import {useFormatter} from '../../../hooks/useFormatter';
import {colours, shadow, sizes, space} from '../../../theme';

const m = defineMessages({
  people: {
    id: 'status.people',
    defaultMessage: '{people} of {capacity}',
  },
  clears: {id: 'status.clears', defaultMessage: 'Clears in {time}'},
  stuck: {id: 'status.stuck', defaultMessage: 'Cannot clear'},
  label: {
    id: 'status.label',
    defaultMessage:
      '{verdict}. People against safe capacity: {people}. {time}. Show findings',
  },
});

/** Characters. A longer count needs the icon's room. */
const ROOM_BESIDE_ICON = 15;

/** The site at a glance. An old analysis shows no verdict and no time. */
export function StatusPill(): ReactElement {
  const {formatMessage} = useIntl();
  const format = useFormatter();
  const navigation = useNavigation();
  const name = useProject(({plan}) => plan.project.name);
  const targetMin = useProject(({plan}) => plan.standard.targetClearMin);
  const {capacity, analysis, status} = useAnalysis();

  const site = status === 'current' ? analysis?.site : undefined;
  const verdict = site?.verdict ?? (status === 'failed' ? 'failed' : 'stale');
  const people = formatMessage(m.people, {
    people: format.people(capacity.site.population),
    capacity: format.people(capacity.site.safeCapacity),
  });
  let time = formatMessage(m.clears, {
    time: format.minutes(site?.tClearMin, targetMin),
  });
  if (capacity.site.population === 0) time = name;
  else if (site?.tClearMin === null) time = formatMessage(m.stuck);

  return (
    <Pressable
      role="button"
      testID="editor.status"
      aria-label={formatMessage(m.label, {
        verdict: formatMessage(verdictWords[verdict]),
        people,
        time,
      })}
      onPress={() => navigation.navigate('Findings')}
      style={({pressed}) => [styles.pill, pressed && styles.pressed]}>
      <View style={styles.figures}>
        <View style={styles.people}>
          {people.length <= ROOM_BESIDE_ICON && (
            <Icon name="groups" size={18} colour={colours.ground} />
          )}
          <Text
            variant="label"
            colour={colours.ground}
            maxFontSizeMultiplier={1.5}
            numberOfLines={site ? undefined : 1}
            style={styles.count}>
            {people}
          </Text>
        </View>
        <Text
          variant="note"
          colour={colours.paleBlue}
          maxFontSizeMultiplier={1.5}
          numberOfLines={time === name ? 1 : undefined}>
          {time}
        </Text>
      </View>
      <Badge verdict={verdict} testID="editor.verdict" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.m + 2,
    paddingRight: space.s + 2,
    paddingVertical: space.xs,
    borderRadius: sizes.touch / 2,
    backgroundColor: colours.text,
    ...shadow,
  },
  pressed: {backgroundColor: colours.darkBlue},
  figures: {flex: 1, minWidth: 90},
  people: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  count: {flexShrink: 1},
});
