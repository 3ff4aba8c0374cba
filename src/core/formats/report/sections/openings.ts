import {defineMessages} from '@formatjs/intl';

import type {
  Bottleneck,
  CongestionFigures,
  CorridorFigures,
} from '../../../analysis/results';
import {openingNames} from '../../../text/bottleneck';
import {NO_FIGURE} from '../../../text/formatter';
import {objectNames} from '../../../text/objectName';
import {corridorKindWords, objectListWords, terms} from '../../../text/words';
import type {ReportSource, Section} from '../model';
import {
  columnMakers,
  MOST_NAMES,
  objectTable,
  table,
  verdictCell,
} from '../tables';

const m = defineMessages({
  openings: {id: 'report.bottlenecks.openings', defaultMessage: 'Openings'},
  clearAt: {id: 'report.bottlenecks.clearAt', defaultMessage: 'Clear after'},
  capacity: {id: 'report.points.capacity', defaultMessage: 'Flow capacity'},
  crossedBy: {id: 'report.corridors.crossedBy', defaultMessage: 'Crossed by'},
});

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
