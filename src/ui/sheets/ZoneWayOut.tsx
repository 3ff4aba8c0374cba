import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {ZoneFigures} from '../../core/analysis/results';
import type {Plan} from '../../core/plan/records';
import type {Formatter} from '../../core/text/formatter';
import {statusWords, terms} from '../../core/text/words';
import {zoneStanding, type ZoneStanding} from '../../core/text/zoneStanding';
import {Badge, verdictToShow, type AnalysisStatus} from '../components/Badge';
import {Text} from '../components/Text';
import {useProject} from '../contexts/ProjectContext';
import {useAnalysis} from '../hooks/useAnalysis';
import {useFormatter} from '../hooks/useFormatter';
import {colours, radius, space} from '../theme';

const m = defineMessages({
  clears: {id: 'wayOut.clears', defaultMessage: 'Clears in {time}'},
  late: {
    id: 'wayOut.late',
    defaultMessage: 'Needs {time}. The target is {target}.',
  },
  fails: {id: 'wayOut.fails', defaultMessage: 'Clears in {time}. {reason}.'},
  empty: {id: 'wayOut.empty', defaultMessage: 'Nobody is in this zone'},
  place: {
    id: 'wayOut.placeNext',
    defaultMessage: 'Place one with the Exit tool',
  },
  link: {id: 'wayOut.linkExit', defaultMessage: 'Link an open exit to it'},
  cutOff: {id: 'wayOut.cutOff', defaultMessage: 'Part of it cannot get out'},
});

function summaryOf(
  format: Formatter,
  plan: Plan,
  zone: ZoneFigures,
  standing: ZoneStanding,
): string {
  const {formatMessage} = format.intl;
  const {value: time, limit: target} = format.against(
    'minutes',
    zone.tTogetherMin,
    plan.standard.targetClearMin,
  );
  switch (standing.verdict) {
    case 'empty':
      return formatMessage(m.empty);
    case 'pass':
      return formatMessage(m.clears, {time});
    case 'no-exit':
      return formatMessage(plan.exits.length > 0 ? m.link : m.place);
    case 'cut-off':
      return formatMessage(m.cutOff);
    case 'fail':
      return standing.kind === 'slow-queue' && zone.evacuation === 'fail'
        ? formatMessage(m.late, {time, target})
        : formatMessage(m.fails, {
            time,
            reason: formatMessage(standing.reason),
          });
  }
}

type Props = {figures: ZoneFigures | undefined; status: AnalysisStatus};

/** The zone's time and its verdict, kept in view: a zone at low risk can still fail. */
export function ZoneWayOut({figures, status}: Props): ReactElement {
  const format = useFormatter();
  const plan = useProject(state => state.plan);
  const {analysis} = useAnalysis();
  const zone = status === 'current' ? figures : undefined;
  const standing = zone && analysis && zoneStanding(analysis, zone);
  // With no exit on the plan yet, this is the next step and not a fault.
  const isNext = standing?.verdict === 'no-exit' && plan.exits.length === 0;
  const isFault = standing && 'reason' in standing && !isNext;
  return (
    <View
      accessible
      testID="zone-way-out"
      style={[styles.strip, isFault && styles.failing]}>
      <Text variant="label" style={styles.words}>
        {standing
          ? summaryOf(format, plan, zone, standing)
          : format.intl.formatMessage(terms.evacuation)}
      </Text>
      {isNext ? (
        <Badge
          verdict="failed"
          label={format.intl.formatMessage(statusWords.noExit)}
        />
      ) : (
        <Badge verdict={verdictToShow(status, standing?.verdict)} />
      )}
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
