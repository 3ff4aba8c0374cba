import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';

import type {ZoneFigures} from '../../../core/analysis/results';
import {objectName} from '../../../core/text/objectName';
import {actionWords, verdictWords} from '../../../core/text/words';
import {clearanceSum, timeParts} from '../../../core/text/working';
import {
  Badge,
  verdictToShow,
  type AnalysisStatus,
} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Dated} from '../../components/Dated';
import {Icon} from '../../components/Icon';
import {Meter} from '../../components/Meter';
import {Text} from '../../components/Text';
import {ZoneClearance} from '../../components/ZoneClearance';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {useShowOnMap} from '../../hooks/useShowOnMap';
import {colours, space} from '../../theme';

const m = defineMessages({
  stranded: {
    id: 'evacuation.zoneStranded',
    defaultMessage: '{count, plural, one {# person} other {# people}} in it',
  },
  nobody: {
    id: 'evacuation.nobody',
    defaultMessage: 'Nobody in it, so it does not count.',
  },
});

export const TIME_COLOURS = {
  startDelay: colours.outline,
  queue: colours.darkBlue,
  walk: colours.midBlue,
};

type Props = {zone: ZoneFigures; scale: number; status: AnalysisStatus};

/** A zone's time as a bar against the target; a tap opens its working. */
export function ZoneTime({zone, scale, status}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const showOnMap = useShowOnMap();
  const [isOpen, setIsOpen] = useState(false);
  const ref = {list: 'zones', id: zone.id} as const;
  const target = plan.standard.targetClearMin;
  const isEmpty = zone.population === 0;
  const time = isEmpty ? null : zone.tTogetherMin;
  const passes = zone.evacuation === 'pass';

  return (
    <View style={styles.zone} testID="evacuation-zone">
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={({pressed}) => [styles.summary, pressed && styles.pressed]}>
        <View style={styles.top}>
          <Text variant="strong" style={styles.name}>
            {objectName(format.intl, plan, ref)}
          </Text>
          {!isEmpty && (
            <Dated status={status}>
              <Text
                variant="title"
                colour={passes ? colours.text : colours.danger}>
                {time === null
                  ? formatMessage(verdictWords[zone.evacuation])
                  : format.minutes(time, target)}
              </Text>
            </Dated>
          )}
          <Badge
            verdict={verdictToShow(
              status,
              isEmpty ? 'empty' : passes ? 'pass' : 'fail',
            )}
          />
        </View>
        <Dated status={status}>
          {time !== null && (
            <Meter
              limit={target}
              scale={scale}
              parts={timeParts(zone, plan.standard).map(({term, minutes}) => ({
                value: minutes,
                colour: TIME_COLOURS[term],
              }))}
            />
          )}
          <View style={styles.foot}>
            <Text variant="note" style={styles.sum}>
              {isEmpty
                ? formatMessage(m.nobody)
                : clearanceSum(format, zone, plan.standard) ||
                  formatMessage(m.stranded, {count: zone.population})}
            </Text>
            <Icon
              name={isOpen ? 'expand-less' : 'expand-more'}
              size={20}
              colour={colours.blue}
            />
          </View>
        </Dated>
      </Pressable>
      {isOpen && (
        <Dated status={status} style={styles.working}>
          <ZoneClearance zone={zone} />
          <Button
            variant="outlined"
            icon="place"
            label={formatMessage(actionWords.showOnMap)}
            onPress={() => showOnMap({select: ref})}
          />
        </Dated>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zone: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
  },
  summary: {
    paddingHorizontal: space.page,
    paddingVertical: space.m,
    gap: space.xs,
  },
  pressed: {backgroundColor: colours.wash},
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
  },
  name: {flexGrow: 1, flexShrink: 1},
  foot: {flexDirection: 'row', alignItems: 'flex-end', gap: space.s},
  sum: {flex: 1},
  working: {
    paddingHorizontal: space.page,
    paddingBottom: space.l,
    gap: space.m,
  },
});
