import {defineMessages} from '@formatjs/intl';

import {minutesToWalk, movingMin} from '../analysis/evacuation/formula';
import type {Bottleneck} from '../analysis/results';
import {greatestOf} from '../lists';
import {FIELD_LABELS} from '../plan/fieldLabels';
import {describeBottleneck} from '../text/bottleneck';
import {terms} from '../text/words';
import type {Check, Measured} from './check';
import {addExits} from './fixes/addExits';
import {otherExits} from './fixes/otherExits';
import {relieve, shortfallOfQueue} from './fixes/relieve';
import {isAtGaps, subjectsOfCrowding} from './subjects';
import {ruleWords} from './words';

const m = defineMessages({
  title: {id: 'finding.title.slowQueue', defaultMessage: 'Too slow to clear'},
  advice: {
    id: 'advice.slowExits',
    defaultMessage: 'Widen the ways out, add another, or admit fewer people.',
  },
  gapAdvice: {
    id: 'advice.slowGap',
    defaultMessage:
      'Widen the gap, cut another, or admit fewer people. A wider exit will not help.',
  },
  late: {
    id: 'finding.slowQueue.late',
    defaultMessage: '{queue} The target is {target}.',
  },
  tooFar: {
    id: 'finding.slowQueue.tooFar',
    defaultMessage:
      '{queue} Even with no queue, {distance} is too far to walk in time.',
  },
  walkAdvice: {
    id: 'advice.slowWalk',
    defaultMessage: 'Add an exit nearer to the people who are farthest away.',
  },
  delayHint: {
    id: 'standard.startDelayHint',
    description: 'Pre-movement time. PD 7974-6 is a British document',
    defaultMessage:
      'From the alarm until people move. A managed, awake crowd starts within 0.5 to 2.5 min (PD 7974-6).',
  },
});

/** `tooFarM` is a walk of its people that alone misses the target. */
type Detail = Bottleneck & {tooFarM: number | null};

function tooFarFor(
  {plan, figures}: Measured,
  {zoneIds}: Bottleneck,
): number | null {
  const farthestM = greatestOf(figures.zones, zone =>
    zoneIds.includes(zone.id) ? (zone.farthestM ?? 0) : 0,
  );
  const {standard} = plan;
  return minutesToWalk(standard, farthestM) > movingMin(standard)
    ? farthestM
    : null;
}

export const slowQueue: Check<Detail> = {
  title: m.title,
  values: [
    {
      form: 'number',
      key: 'flowRatePpmPerM',
      label: terms.flowRate,
      group: 'time',
      quantity: 'flowRate',
      rule: 'flowRatePpmPerM',
      credited: ['uk-sports-ground', 'uk-marquee'],
    },
    {
      form: 'number',
      key: 'walkSpeedMps',
      label: terms.walkSpeed,
      group: 'time',
      quantity: 'speed',
      rule: 'walkSpeedMps',
      credited: [],
    },
    {
      form: 'number',
      key: 'targetClearMin',
      label: terms.target,
      group: 'time',
      quantity: 'minutes',
      rule: 'targetClearMin',
      credited: ['uk-sports-ground', 'uk-marquee'],
    },
    {
      form: 'number',
      key: 'startDelayMin',
      label: FIELD_LABELS.startDelayMin,
      hint: m.delayHint,
      group: 'time',
      quantity: 'minutes',
      rule: 'startDelayMin',
      offers: [0, 0.5, 2.5],
      credited: [],
    },
  ],

  detect: ({plan, figures}) =>
    figures.bottlenecks
      .filter(({passes}) => !passes)
      .map(queue => ({
        at: queue.openings[0]!.at,
        subjects: subjectsOfCrowding(queue),
        excess: queue.clearMin / plan.standard.targetClearMin,
        detail: {...queue, tooFarM: tooFarFor({plan, figures}, queue)},
      })),

  describe(detail, {format, plan}) {
    const queue = describeBottleneck(format, plan, detail);
    if (detail.tooFarM === null) {
      const target = format.limit('minutes', plan.standard.targetClearMin);
      return format.intl.formatMessage(m.late, {queue, target});
    }
    const distance = format.distance(detail.tooFarM);
    return format.intl.formatMessage(m.tooFar, {queue, distance});
  },
  advice(queue) {
    if (queue.tooFarM !== null) return m.walkAdvice;
    return isAtGaps(queue) ? m.gapAdvice : m.advice;
  },
  fixes: (found, trial) =>
    found.detail.tooFarM === null
      ? relieve(trial, found, queue => shortfallOfQueue(trial.plan, queue))
      : [
          ...otherExits(trial, found.detail.zoneIds),
          addExits(trial, found, found.detail.zoneIds),
        ],

  requirement({format, plan, figures: {site}}) {
    const {targetClearMin} = plan.standard;
    const {value, limit} = format.against(
      'minutes',
      site.tClearMin,
      targetClearMin,
    );
    return {
      label: terms.together,
      required: format.intl.formatMessage(ruleWords.atMost, {limit}),
      provided: site.tClearMin === null ? null : value,
      isBroken: site.tClearMin !== null && site.tClearMin > targetClearMin,
    };
  },
};
