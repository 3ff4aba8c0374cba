import {defineMessages} from '@formatjs/intl';

import type {ExitLost} from '../analysis/results';
import {findRecord} from '../plan/edits';
import {openingNames} from '../text/bottleneck';
import {terms} from '../text/words';
import type {Check} from './check';
import {addExits} from './fixes/addExits';
import {relieve, shortfallOfQueue} from './fixes/relieve';
import {occupiedIds, refsTo} from './subjects';
import {exitNames, ruleWords} from './words';

const m = defineMessages({
  title: {
    id: 'finding.title.exitLost',
    defaultMessage: 'Too slow with an exit lost',
  },
  queue: {
    id: 'finding.exitLost.queue',
    defaultMessage:
      'If {exits} cannot be used, the site needs {time} to clear, with a queue at {openings}. The target is {target}.',
  },
  late: {
    id: 'finding.exitLost.late',
    defaultMessage:
      'If {exits} cannot be used, the site needs {time} to clear. The target is {target}.',
  },
  traps: {
    id: 'finding.exitLost.traps',
    defaultMessage:
      'If {exits} cannot be used, {people, number} people have no way out.',
  },
  advice: {
    id: 'advice.exitLost',
    defaultMessage:
      'Widen the other ways out, add another, or admit fewer people.',
  },
  conditionAdvice: {
    id: 'advice.exitLostCondition',
    defaultMessage:
      'The standard allows this. Keep that exit clear at all times, or give the others more width.',
  },
  without: {id: 'requirement.without', defaultMessage: 'without {exits}'},
  trapped: {
    id: 'requirement.trapped',
    defaultMessage: '{people, number} people trapped',
  },
  value: {
    id: 'change.label.loseWorstExit',
    defaultMessage: 'Worst exit is lost',
  },
  hint: {
    id: 'standard.loseWorstExitHint',
    defaultMessage:
      'The site must clear in time with any one exit closed. When off, missing that is only a condition.',
  },
});

type Detail = ExitLost & {targetMin: number; isAllowed: boolean};

export const exitLost: Check<Detail> = {
  title: m.title,
  values: [
    {
      form: 'switch',
      key: 'loseWorstExit',
      label: m.value,
      hint: m.hint,
      group: 'exits',
      credited: [
        'planning-default',
        'uk-sports-ground',
        'uk-marquee',
        'germany-open-air',
        'us-assembly',
      ],
    },
  ],

  detect({plan, figures}) {
    const lost = figures.site.worstExitLost;
    if (lost?.evacuation !== 'fail') return [];
    const {targetClearMin: targetMin, loseWorstExit} = plan.standard;
    return [
      {
        at: findRecord(plan, 'exits', lost.exitId)!.point.coordinates,
        subjects: refsTo('exits', lost.exitIds),
        excess: (lost.tClearMin ?? Infinity) / targetMin,
        isCondition: !loseWorstExit,
        detail: {...lost, targetMin, isAllowed: !loseWorstExit},
      },
    ];
  },
  // A site that is late with every exit is late without one; a loss that traps people is one way out.
  isCoveredBy: ({detail}, {kind}) =>
    detail.tClearMin === null
      ? kind === 'one-way-out' || kind === 'too-few-exits'
      : kind === 'slow-queue' || kind === 'long-walk',
  // Only the worst loss is ever found, so the next is the same finding.
  isSame: () => true,

  describe({exitIds, tClearMin, trapped, bottleneck, targetMin}, wording) {
    const {format, plan} = wording;
    const {value, limit} = format.against('minutes', tClearMin, targetMin);
    const timed = bottleneck ? m.queue : m.late;
    return format.intl.formatMessage(tClearMin === null ? m.traps : timed, {
      exits: exitNames(wording, exitIds),
      people: trapped,
      time: value,
      target: limit,
      openings: bottleneck && openingNames(format, plan, bottleneck),
    });
  },
  advice: ({isAllowed}) => (isAllowed ? m.conditionAdvice : m.advice),

  fixes: (found, trial) =>
    found.detail.bottleneck
      ? relieve(
          trial,
          found,
          ({bottleneck}) =>
            bottleneck && shortfallOfQueue(trial.plan, bottleneck),
        )
      : [addExits(trial, found, occupiedIds(trial))],

  requirement(wording) {
    const {format, plan, figures} = wording;
    const {formatMessage} = format.intl;
    const lost = figures.site.worstExitLost;
    const {value, limit} = format.against(
      'minutes',
      lost?.tClearMin,
      plan.standard.targetClearMin,
    );
    return {
      label: terms.worstExitLost,
      required: formatMessage(ruleWords.atMost, {limit}),
      provided:
        lost &&
        formatMessage(ruleWords.of, {
          figure:
            lost.tClearMin === null
              ? formatMessage(m.trapped, {people: lost.trapped})
              : value,
          name: formatMessage(m.without, {
            exits: exitNames(wording, lost.exitIds),
          }),
        }),
    };
  },
};
