import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';

import {verdictWords} from '../../../../core/text/words';
import {Badge, verdictToShow} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import {useProject} from '../../../contexts/ProjectContext';
import {useAnalysis, type Figures} from '../../../hooks/useAnalysis';
import {useFormatter} from '../../../hooks/useFormatter';
import {colours, shadow, sizes, space} from '../../../theme';

const m = defineMessages({
  permitted: {
    id: 'status.permitted',
    defaultMessage: '{people, number} of {permitted, number} permitted',
  },
  people: {
    id: 'status.headcount',
    defaultMessage: '{people, plural, one {# person} other {# people}}',
  },
  ground: {
    id: 'status.ground',
    defaultMessage:
      'Ground for {ground, plural, one {# person} other {# people}}',
  },
  nothing: {id: 'status.noZones', defaultMessage: 'No zones yet'},
  clears: {id: 'status.clears', defaultMessage: 'Clears in {time}'},
  stuck: {id: 'status.stuck', defaultMessage: 'Cannot clear'},
  label: {
    id: 'status.summary',
    defaultMessage: '{summary}. Show findings',
  },
});

const MOST_FONT_SCALE = 1.3;

/** People are set against what is permitted: the ground may hold far more than can get out. */
function headline({capacity, analysis, status}: Figures): keyof typeof m {
  const permitted = status === 'failed' ? undefined : analysis?.site.permitted;
  if (capacity.zones.length === 0) return 'nothing';
  if (capacity.site.population === 0 && !permitted) return 'ground';
  return permitted === undefined ? 'people' : 'permitted';
}

/** The site at a glance. An old analysis shows no verdict and no time. */
export function StatusPill(): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const navigation = useNavigation();
  const name = useProject(({plan}) => plan.project.name);
  const targetMin = useProject(({plan}) => plan.standard.targetClearMin);
  const figures = useAnalysis();
  const {capacity, analysis, status} = figures;

  const site = status === 'current' ? analysis?.site : undefined;
  const verdict = verdictToShow(status, site?.verdict);
  const kind = headline(figures);
  const people = formatMessage(m[kind], {
    people: capacity.site.population,
    permitted: analysis?.site.permitted,
    ground: capacity.site.safeCapacity,
  });
  let time = '';
  if (site?.population === 0) time = name;
  else if (site?.tClearMin === null) time = formatMessage(m.stuck);
  else if (site) {
    time = formatMessage(m.clears, {
      time: format.minutes(site.tClearMin, targetMin),
    });
  }
  const summary = [formatMessage(verdictWords[verdict]), people, time];

  return (
    <Pressable
      role="button"
      testID="editor.status"
      aria-label={formatMessage(m.label, {
        summary: summary.filter(Boolean).join('. '),
      })}
      onPress={() => navigation.navigate('Findings')}
      style={({pressed}) => [styles.pill, pressed && styles.pressed]}>
      <Text
        variant="label"
        colour={
          kind === 'permitted' && !site ? colours.hairline : colours.ground
        }
        maxFontSizeMultiplier={MOST_FONT_SCALE}>
        {people}
      </Text>
      <View style={styles.verdict}>
        <Badge small verdict={verdict} testID="editor.verdict" />
        <Text
          variant="note"
          colour={colours.paleBlue}
          maxFontSizeMultiplier={MOST_FONT_SCALE}
          numberOfLines={time === name ? 1 : undefined}
          style={styles.time}>
          {time}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: sizes.touch / 2,
    backgroundColor: colours.text,
    ...shadow,
  },
  pressed: {backgroundColor: colours.darkBlue},
  verdict: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
  },
  time: {flexShrink: 1},
});
