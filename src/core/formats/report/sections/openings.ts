import {defineMessages} from '@formatjs/intl';

import type {
  Bottleneck,
  CongestionFigures,
  CorridorFigures,
  ExitFigures,
} from '../../../analysis/results';
import {isVehicleGate, type Exit} from '../../../objects/exit';
import {openingNames} from '../../../text/bottleneck';
import {NO_FIGURE} from '../../../text/formatter';
import {objectNames} from '../../../text/objectName';
import {
  corridorKindWords,
  exitStateWords,
  objectListWords,
  terms,
} from '../../../text/words';
import type {ReportSource, Section} from '../model';
import {columnMakers, objectTable, table, verdictCell} from '../tables';

const m = defineMessages({
  state: {id: 'report.exits.state', defaultMessage: 'State'},
  usableWidth: {id: 'report.exits.usableWidth', defaultMessage: 'Usable width'},
  allZones: {id: 'report.exits.allZones', defaultMessage: 'All zones'},
  allBut: {
    id: 'report.exits.allBut',
    defaultMessage: 'All zones except {names}',
  },
  noExits: {id: 'report.exits.none', defaultMessage: 'The plan has no exits.'},
  openings: {id: 'report.bottlenecks.openings', defaultMessage: 'Openings'},
  clearAt: {id: 'report.bottlenecks.clearAt', defaultMessage: 'Clear after'},
  capacity: {id: 'report.points.capacity', defaultMessage: 'Flow capacity'},
  crossedBy: {id: 'report.corridors.crossedBy', defaultMessage: 'Crossed by'},
});

export const {usableWidth} = m;
const MOST_NAMES = 4;

/** Names the zones, or on a large site the few that are left out. */
function linkedZones({plan, format: {intl}}: ReportSource, exit: Exit): string {
  if (isVehicleGate(exit)) return NO_FIGURE;
  const {zoneIds} = exit;
  const names = (ids: string[]): string =>
    objectNames(intl, plan, 'zones', ids, MOST_NAMES);
  const unlinked = plan.zones.length - zoneIds.length;
  if (unlinked === 0 && zoneIds.length > 1)
    return intl.formatMessage(m.allZones);
  if (zoneIds.length <= MOST_NAMES || unlinked > MOST_NAMES)
    return names(zoneIds) || NO_FIGURE;
  const linked = new Set(zoneIds);
  const others = plan.zones.map(({id}) => id).filter(id => !linked.has(id));
  return intl.formatMessage(m.allBut, {names: names(others)});
}

export function exitsSection(source: ReportSource): Section {
  const {plan, analysis, format} = source;
  const {intl} = format;
  const {words, figures} = columnMakers<ExitFigures>(format);
  const blocks = objectTable(source, 'exits', analysis.exits, [
    figures(terms.width, 'length', (_, i) => plan.exits[i]!.widthM),
    figures(m.usableWidth, 'length', exit =>
      exit.state === 'open' ? exit.widthM : null,
    ),
    words(m.state, ({state}) => intl.formatMessage(exitStateWords[state])),
    words(objectListWords.zones, (_, i) => linkedZones(source, plan.exits[i]!)),
  ]);
  return {
    title: intl.formatMessage(objectListWords.exits),
    blocks:
      blocks.length > 0
        ? blocks
        : [{kind: 'text', text: intl.formatMessage(m.noExits)}],
  };
}

export function bottlenecksSection({
  plan,
  analysis,
  format,
}: ReportSource): Section {
  const {intl} = format;
  const {words, figures} = columnMakers<Bottleneck>(format);
  const limit = plan.standard.targetClearMin;
  return {
    title: intl.formatMessage(terms.bottlenecks),
    blocks: table(
      intl.formatMessage(m.openings),
      analysis.bottlenecks,
      bottleneck => ({name: openingNames(format, plan, bottleneck)}),
      [
        words(objectListWords.zones, ({zoneIds}) =>
          objectNames(intl, plan, 'zones', zoneIds, MOST_NAMES),
        ),
        figures(terms.width, 'length', one => one.widthM),
        figures(terms.population, 'people', one => one.people),
        figures(
          m.clearAt,
          'minutes',
          one => one.clearMin,
          () => ({limit}),
        ),
        figures(
          terms.ratio,
          'factor',
          one => one.ratio,
          () => ({limit: 1}),
        ),
        words(terms.verdict, one =>
          verdictCell(format, one.passes ? 'pass' : 'fail'),
        ),
      ],
    ),
  };
}

export function congestionSection(source: ReportSource): Section {
  const {plan, analysis, format} = source;
  const {words, figures} = columnMakers<CongestionFigures>(format);
  return {
    title: format.intl.formatMessage(objectListWords.congestionPoints),
    blocks: objectTable(source, 'congestionPoints', analysis.congestionPoints, [
      figures(terms.width, 'length', point => point.widthM),
      figures(
        terms.expectedFlow,
        'flow',
        (_, i) => plan.congestionPoints[i]!.expectedFlowPpm,
      ),
      figures(m.capacity, 'flow', point => point.capacityPpm),
      figures(
        terms.ratio,
        'factor',
        point => point.ratio,
        () => ({limit: 1}),
      ),
      words(terms.verdict, point =>
        verdictCell(format, point.flagged ? 'fail' : 'pass'),
      ),
    ]),
  };
}

export function corridorsSection(source: ReportSource): Section {
  const {plan, analysis, format} = source;
  const {intl} = format;
  const {corridors} = plan;
  const {words, figures} = columnMakers<CorridorFigures>(format);
  const minimum = (_: unknown, i: number): {limit: number} => ({
    limit: corridors[i]!.minWidthM,
  });
  return {
    title: intl.formatMessage(objectListWords.corridors),
    blocks: objectTable(source, 'corridors', analysis.corridors, [
      words(terms.type, (_, i) =>
        intl.formatMessage(corridorKindWords[corridors[i]!.kind]),
      ),
      figures(terms.width, 'length', (_, i) => corridors[i]!.widthM, minimum),
      figures(terms.clearWidth, 'length', one => one.clearWidthM, minimum),
      figures(terms.minWidth, 'length', (_, i) => corridors[i]!.minWidthM),
      words(m.crossedBy, ({crossings}) => {
        const ids = [...new Set(crossings.map(({barrierId}) => barrierId))];
        return (
          objectNames(intl, plan, 'barriers', ids, MOST_NAMES) || NO_FIGURE
        );
      }),
      words(terms.verdict, one =>
        verdictCell(format, one.passes ? 'pass' : 'fail'),
      ),
    ]),
  };
}
