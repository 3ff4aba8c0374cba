import {defineMessages} from '@formatjs/intl';

import type {Bottleneck, Redirection} from '../../../analysis/results';
import {groupBy} from '../../../lists';
import type {ObjectList} from '../../../plan/records';
import {openingNames} from '../../../text/bottleneck';
import {objectName, objectNames} from '../../../text/objectName';
import {objectListWords, objectWords, terms} from '../../../text/words';
import type {ReportSource, Section} from '../model';
import {
  columnMakers,
  MOST_NAMES,
  notesOf,
  planKey,
  table,
  verdictCell,
} from '../tables';

const m = defineMessages({
  openings: {id: 'report.bottlenecks.openings', defaultMessage: 'Openings'},
  clearAt: {id: 'report.bottlenecks.clearAt', defaultMessage: 'Clear after'},
  held: {
    id: 'report.bottlenecks.held',
    description: 'The people whose time is set by this queue',
    defaultMessage: 'People held',
  },
  heldNote: {
    id: 'report.bottlenecks.heldNote',
    defaultMessage:
      'A bottleneck is a set of exits and gaps whose queue sets the time of the zones named. Only their people are counted here: others may use it too.',
  },
  stewards: {
    id: 'report.stewards',
    description: 'Stewards are the staff who direct a crowd',
    defaultMessage: 'Whom stewards must send where',
  },
  from: {id: 'report.stewards.from', defaultMessage: 'Nearest exit'},
  to: {id: 'report.stewards.to', defaultMessage: 'Send to'},
  people: {id: 'report.stewards.people', defaultMessage: 'People'},
});

export function bottlenecksSection(source: ReportSource): Section {
  const {plan, analysis, format} = source;
  const {intl} = format;
  const {bottlenecks} = analysis;
  const {words, figures} = columnMakers<Bottleneck>(format);
  const target = (): {limit: number} => ({limit: plan.standard.targetClearMin});
  return {
    title: intl.formatMessage(terms.bottlenecks),
    blocks: [
      ...table(
        intl.formatMessage(m.openings),
        bottlenecks,
        bottleneck => ({name: openingNames(format, plan, bottleneck)}),
        [
          words(objectListWords.zones, ({zoneIds}) =>
            objectNames(intl, plan, 'zones', zoneIds, MOST_NAMES),
          ),
          figures(terms.width, 'length', one => one.widthM),
          figures(m.held, 'people', one => one.people),
          figures(m.clearAt, 'minutes', one => one.clearMin, target),
          words(terms.evacuation, one =>
            verdictCell(format, one.passes ? 'pass' : 'fail'),
          ),
        ],
      ),
      ...notesOf(bottlenecks.length > 0 && intl.formatMessage(m.heldNote)),
    ],
  };
}

/** Every move, where the pass depends on them. The condition names only the largest. */
export function stewardsSection(source: ReportSource): Section {
  const {plan, analysis, format} = source;
  const {intl} = format;
  if (!analysis.conditions.some(({kind}) => kind === 'needs-stewards'))
    return {blocks: []};
  const {words, figures} = columnMakers<Redirection>(format);
  // Stewards are posted exit by exit.
  const byExit = [
    ...groupBy(analysis.redirections, move => move.fromExitId).values(),
  ];
  const nameOf = (list: ObjectList, id: string): string =>
    objectName(intl, plan, {list, id});
  return {
    title: intl.formatMessage(m.stewards),
    blocks: table(
      intl.formatMessage(objectWords.zones),
      byExit.flat(),
      ({zoneId}) => ({
        key: planKey(plan, {list: 'zones', id: zoneId}),
        name: nameOf('zones', zoneId),
      }),
      [
        words(m.from, ({fromExitId}) => nameOf('exits', fromExitId)),
        words(m.to, ({toExitId}) => nameOf('exits', toExitId)),
        figures(m.people, 'people', ({people}) => people),
      ],
    ),
  };
}
