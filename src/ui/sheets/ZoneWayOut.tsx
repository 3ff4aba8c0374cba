import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {ZoneFigures} from '../../core/analysis/results';
import {terms} from '../../core/text/words';
import {Badge, verdictToShow, type AnalysisStatus} from '../components/Badge';
import {Text} from '../components/Text';
import {useProject} from '../contexts/ProjectContext';
import {useFormatter} from '../hooks/useFormatter';
import {colours, radius, space} from '../theme';

const m = defineMessages({
  clears: {id: 'wayOut.clears', defaultMessage: 'Clears in {time}'},
  limited: {
    id: 'wayOut.limited',
    defaultMessage: 'Clears in {time}. Exits allow {permitted, number}.',
  },
  shared: {
    id: 'wayOut.shared',
    defaultMessage: 'Needs {time}, queueing with other zones',
  },
  crowded: {
    id: 'wayOut.crowded',
    defaultMessage: 'Too many people. Clears in {time}.',
  },
  tooFar: {
    id: 'wayOut.tooFar',
    defaultMessage: 'Part of it is past the travel limit',
  },
  place: {
    id: 'wayOut.place',
    defaultMessage: 'Place an exit with the Exit tool',
  },
  link: {id: 'wayOut.link', defaultMessage: 'Link an open exit, below'},
  cutOff: {id: 'wayOut.cutOff', defaultMessage: 'Part of it cannot get out'},
});

const isCrowded = (zone: ZoneFigures): boolean =>
  zone.population > zone.safeCapacity || zone.risk === 'critical';

function summaryOf(zone: ZoneFigures, hasExits: boolean): keyof typeof m {
  if (zone.evacuation === 'no-exit') return hasExits ? 'link' : 'place';
  if (zone.evacuation === 'cut-off') return 'cutOff';
  if (zone.pastTravelLimit) return 'tooFar';
  if (isCrowded(zone)) return 'crowded';
  // Its permitted occupancy is for the zone alone, and would not explain this.
  if (zone.evacuation === 'fail' && zone.population <= zone.permitted)
    return 'shared';
  return zone.permittedLimit === 'exits' ? 'limited' : 'clears';
}

type Props = {figures: ZoneFigures | undefined; status: AnalysisStatus};

/** Whether the crowd fits and gets out, kept in view: a zone at low risk can still fail. */
export function ZoneWayOut({figures, status}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const target = useProject(({plan}) => plan.standard.targetClearMin);
  const hasExits = useProject(({plan}) => plan.exits.length > 0);
  const zone = status === 'current' ? figures : undefined;
  const verdict =
    zone?.evacuation === 'pass' && isCrowded(zone) ? 'fail' : zone?.evacuation;
  const fails = verdict && verdict !== 'pass';
  return (
    <View
      accessible
      testID="zone-way-out"
      style={[styles.strip, fails && styles.failing]}>
      <Text variant="label" style={styles.words}>
        {zone
          ? formatMessage(m[summaryOf(zone, hasExits)], {
              time: format.minutes(zone.tTogetherMin, target),
              permitted: zone.permitted,
            })
          : formatMessage(terms.evacuation)}
      </Text>
      <Badge verdict={verdictToShow(status, verdict)} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.xs + 2,
    paddingLeft: space.m,
    borderRadius: radius.field,
    backgroundColor: colours.wash,
  },
  failing: {backgroundColor: colours.paleDanger},
  words: {flex: 1},
});
