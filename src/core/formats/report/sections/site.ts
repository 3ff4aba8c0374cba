import {defineMessages} from '@formatjs/intl';

import {kindOf, OBJECT_LISTS} from '../../../objects/registry';
import {limitWords, terms} from '../../../text/words';
import type {Block, ReportSource, Section} from '../model';
import {verdictCell} from '../tables';
import {exitLostBlocks} from './verdict';

const m = defineMessages({
  title: {id: 'report.site.title', defaultMessage: 'Site totals'},
  inZones: {
    id: 'report.site.inZones',
    defaultMessage: 'In {count, plural, one {# zone} other {# zones}}',
  },
  time: {id: 'report.site.time', defaultMessage: 'T_clear, everyone leaving'},
  target: {id: 'report.site.target', defaultMessage: 'Target {time}'},
  summary: {id: 'report.site.summary', defaultMessage: '{kind}: {counts}.'},
  stages: {
    id: 'report.site.stages',
    defaultMessage:
      'Site areas and capacities leave out stages. The population counts everybody.',
  },
});

/** The three figures that a reader looks for first. */
export function keyFigures({plan, analysis, format}: ReportSource): Block {
  const {formatMessage} = format.intl;
  const {site} = analysis;
  const {targetClearMin} = plan.standard;
  return {
    kind: 'figures',
    figures: [
      {
        label: formatMessage(terms.population),
        value: format.people(site.population),
        note: formatMessage(m.inZones, {count: plan.zones.length}),
      },
      {
        label: formatMessage(terms.permitted),
        value: format.people(site.permitted),
        note: formatMessage(limitWords[site.permittedLimit]),
      },
      {
        label: formatMessage(m.time),
        value: format.minutes(site.tClearMin, targetClearMin),
        note: formatMessage(m.target, {time: format.target(targetClearMin)}),
      },
    ],
  };
}

/** One line for each kind of object that has no table. */
export function summaryBlocks({plan, format: {intl}}: ReportSource): Block[] {
  return OBJECT_LISTS.flatMap((list): Block[] => {
    const {words, summary} = kindOf(list);
    if (!summary || plan[list].length === 0) return [];
    const kind = intl.formatMessage(words.many);
    const counts = summary(plan[list], intl);
    return [
      {kind: 'text', text: intl.formatMessage(m.summary, {kind, counts})},
    ];
  });
}

export function siteSection(source: ReportSource): Section {
  const {format, analysis} = source;
  const {formatMessage} = format.intl;
  const {site} = analysis;
  return {
    title: formatMessage(m.title),
    blocks: [
      {
        kind: 'facts',
        facts: [
          [formatMessage(terms.grossArea), format.area(site.grossM2)],
          [formatMessage(terms.usableArea), format.area(site.usableM2)],
          [formatMessage(terms.safeCapacity), format.people(site.safeCapacity)],
          [formatMessage(terms.maxCapacity), format.people(site.maxCapacity)],
          [
            formatMessage(terms.evacuation),
            verdictCell(format, site.evacuation),
          ],
          [formatMessage(terms.verdict), verdictCell(format, site.verdict)],
        ],
      },
      ...summaryBlocks(source),
      {kind: 'note', text: formatMessage(m.stages)},
      ...exitLostBlocks(source),
    ],
  };
}
