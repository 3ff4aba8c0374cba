import {useMemo, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import type {ZoneFigures} from '../../../core/analysis/results';
import {objectListWords, terms} from '../../../core/text/words';
import type {AnalysisStatus} from '../../components/Badge';
import {Section} from '../../components/Section';
import {ShortList} from '../../components/ShortList';
import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {colours, space} from '../../theme';
import {TIME_COLOURS, ZoneTime} from './ZoneTime';

const m = defineMessages({
  none: {
    id: 'evacuation.noZones',
    defaultMessage: 'Draw a zone on the map to see how fast it clears.',
  },
  about: {
    id: 'evacuation.zoneBars',
    defaultMessage:
      'Each bar is the time with everyone leaving at once, against the target. T_clear is for the zone alone.',
  },
  target: {id: 'evacuation.targetKey', defaultMessage: 'Target {target}'},
});

/** Worst first: failures, then by time, and last the zones with nobody in them. */
function worseFirst(a: ZoneFigures, b: ZoneFigures): number {
  const rank = (zone: ZoneFigures): number =>
    zone.population === 0
      ? 0
      : zone.evacuation === 'pass'
        ? 1
        : zone.tTogetherMin === null
          ? 3
          : 2;
  return rank(b) - rank(a) || (b.tTogetherMin ?? 0) - (a.tTogetherMin ?? 0);
}

type Props = {zones: ZoneFigures[]; status: AnalysisStatus};

export function ZoneTimes({zones, status}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const {targetClearMin: target, startDelayMin} = useProject(
    ({plan}) => plan.standard,
  );
  const sorted = useMemo(() => [...zones].sort(worseFirst), [zones]);
  const scale = Math.max(
    target * 1.15,
    ...zones.map(zone => zone.tTogetherMin ?? 0),
  );
  const title = formatMessage(objectListWords.zones);

  if (zones.length === 0)
    return <Section title={title} note={formatMessage(m.none)} />;
  return (
    <Section flush title={title} note={formatMessage(m.about)}>
      <View style={styles.legend} aria-hidden>
        {startDelayMin > 0 && (
          <Key
            colour={TIME_COLOURS.startDelay}
            label={formatMessage(terms.startDelay)}
          />
        )}
        <Key colour={TIME_COLOURS.queue} label={formatMessage(terms.queue)} />
        <Key colour={TIME_COLOURS.walk} label={formatMessage(terms.walk)} />
        <Key
          colour={colours.text}
          width={2}
          label={formatMessage(m.target, {target: format.target(target)})}
        />
      </View>
      <ShortList items={sorted}>
        {zone => (
          <ZoneTime key={zone.id} zone={zone} scale={scale} status={status} />
        )}
      </ShortList>
    </Section>
  );
}

type KeyProps = {colour: string; label: string; width?: number};

function Key({colour, label, width = 12}: KeyProps): ReactElement {
  return (
    <View style={styles.key}>
      <Svg width={width} height={12}>
        <Rect width={width} height={12} rx={width / 4} fill={colour} />
      </Svg>
      <Text variant="note">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.l,
    paddingHorizontal: space.page,
  },
  key: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
