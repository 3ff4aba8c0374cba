import {defineMessages} from '@formatjs/intl';

import {isInTime} from '../analysis/evacuation/formula';
import type {Bottleneck, Redirection} from '../analysis/results';
import {distinct, groupBy, sumOf} from '../lists';
import {findRecord} from '../plan/edits';
import type {Check, Wording} from './check';
import {shortfallOfQueue} from './fixes/relieve';
import {widenWays} from './fixes/widenWays';
import {refsTo} from './subjects';
import {exitName, exitNames, ruleWords, zoneNames} from './words';

const m = defineMessages({
  title: {
    id: 'condition.title.needsStewards',
    description: 'Stewards are the staff who direct a crowd',
    defaultMessage: 'Stewards must direct the crowd',
  },
  text: {
    id: 'condition.needsStewards',
    defaultMessage:
      'The site clears in {directed} only if the crowd is directed. If everybody makes for their nearest exit it takes {time}, and the target is {target}.',
  },
  send: {
    id: 'condition.needsStewards.send',
    defaultMessage:
      'Send {people, plural, one {# person} other {# people}} in {zones} away from {from}, to {to}.',
  },
  rest: {
    id: 'condition.needsStewards.rest',
    defaultMessage:
      'Another {people, number} must be turned away from {count, plural, one {# more exit} other {# more exits}}.',
  },
  advice: {
    id: 'advice.needsStewards',
    defaultMessage:
      'Post stewards and signs there, or widen the exits that people will choose.',
  },
  rule: {
    id: 'requirement.nearestExit',
    description: 'The time to clear when nobody directs the crowd',
    defaultMessage: 'Everyone to their nearest exit',
  },
});

/** More exits than this are summed up, so that the condition stays short. */
const MOST_EXITS = 3;

type Detail = {
  tClearMin: number;
  nearestMin: number;
  targetMin: number;
  /** For each exit that people must be sent away from, most people first. */
  moves: Redirection[][];
  queue: Bottleneck | undefined;
};

const peopleIn = (moves: Redirection[]): number =>
  sumOf(moves, ({people}) => people);

const sendAway = (moves: Redirection[], wording: Wording): string =>
  wording.format.intl.formatMessage(m.send, {
    people: peopleIn(moves),
    zones: zoneNames(wording, distinct(moves.map(({zoneId}) => zoneId))),
    from: exitName(wording, moves[0]!.fromExitId),
    to: exitNames(wording, distinct(moves.map(({toExitId}) => toExitId))),
  });

export const needsStewards: Check<Detail> = {
  title: m.title,

  detect({plan, figures: {site, redirections, nearestExit, origin}}) {
    const {standard} = plan;
    const {tClearMin, nearestExitMin: nearestMin} = site;
    if (tClearMin === null || !isInTime(standard, tClearMin)) return [];
    if (nearestMin === null || isInTime(standard, nearestMin)) return [];
    const moves = [
      ...groupBy(redirections, ({fromExitId}) => fromExitId).values(),
    ].sort((a, b) => peopleIn(b) - peopleIn(a));
    const exitIds = moves.map(([first]) => first!.fromExitId);
    const [queue] = nearestExit.bottlenecks;
    const targetMin = standard.targetClearMin;
    const exit = findRecord(plan, 'exits', exitIds[0] ?? '');
    return [
      {
        at: queue?.openings[0]?.at ?? exit?.point.coordinates ?? origin,
        subjects: refsTo('exits', exitIds),
        excess: nearestMin / targetMin,
        isCondition: true,
        detail: {tClearMin, nearestMin, targetMin, moves, queue},
      },
    ];
  },
  isSame: () => true,

  describe({tClearMin, nearestMin, targetMin, moves}, wording) {
    const {intl, against, minutes} = wording.format;
    const {value, limit} = against('minutes', nearestMin, targetMin);
    const rest = moves.slice(MOST_EXITS);
    return [
      intl.formatMessage(m.text, {
        directed: minutes(tClearMin, targetMin),
        time: value,
        target: limit,
      }),
      ...moves.slice(0, MOST_EXITS).map(own => sendAway(own, wording)),
      ...(rest.length > 0
        ? [
            intl.formatMessage(m.rest, {
              people: peopleIn(rest.flat()),
              count: rest.length,
            }),
          ]
        : []),
    ].join(' ');
  },
  advice: m.advice,

  fixes: (found, trial) => [
    widenWays(trial, found, ({queue}) =>
      queue ? shortfallOfQueue(trial.plan, queue) : null,
    ),
  ],

  requirement({format, plan: {standard}, figures: {site}}) {
    // It is asked only of a site that can clear in time at all.
    if (site.tClearMin === null || !isInTime(standard, site.tClearMin))
      return null;
    const {value, limit} = format.against(
      'minutes',
      site.nearestExitMin,
      standard.targetClearMin,
    );
    return {
      label: m.rule,
      required: format.intl.formatMessage(ruleWords.atMost, {limit}),
      provided: value,
    };
  },
};
