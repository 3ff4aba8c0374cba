import FlatQueue from 'flatqueue';

import {greatestOf, indexesOf, sumOf} from '../../lists';
import type {Steps} from '../../steps';
import {FEW_GROUPS} from './fairShares';
import {openRoutes} from './members';
import {trafficOf, type Problem, type Routing, type Traffic} from './network';
import {steadyFlows} from './steadyFlows';
import {flowsOf, timeToPass, trafficThrough} from './tally';

/** Sources are timed in groups, such as zones. */
export type Groups = {of: number[]; count: number};
/** `times` is by group, and 0 for one with nobody on a route. */
export type Schedule = {routing: Routing; times: number[]};

/**
 * A group within `near` of the longest time was routed well along with it. It keeps its routes
 * if its people are over `held` of those who cannot avoid the long queues.
 */
const KEEPS_ROUTES = {few: {near: 0.97, held: 0.1}, many: {near: 0.8, held: 0}};
/** An opening this full has a queue. */
export const FULL = 0.9;
/** Once some opening is overfull, all that are this full are taken in with it. */
const LIKELY_TO_FILL = 0.8;
/** A group this near its floor has nothing to gain from other routes. */
const NEAR_FLOOR = 1.02;
/** Shares of an opening: less than is worth sharing out, and the least that is not nothing. */
const LITTLE_ROOM = 0.01;
const LEAST_ROOM = 1e-9;

/**
 * Each group's time on its present routes. The opening with the longest queue
 * holds all who pass it. They keep their share of the rest, and the others go faster.
 */
function* timesThrough(
  {capacities}: Problem,
  passing: Map<number, Traffic[]>,
  groups: Groups,
): Steps<number[]> {
  const times = new Array<number>(groups.count).fill(0);
  const queue = new FlatQueue<number>();
  passing.forEach((traffic, opening) => {
    const atMostMin =
      greatestOf(traffic, ({route}) => route.walkMin) +
      sumOf(traffic, ({people}) => people) / capacities[opening]!;
    queue.push(opening, -atMostMin);
  });
  for (let turns = 1; queue.length > 0; turns++) {
    if (turns % 64 === 0) yield;
    const atMostMin = -queue.peekValue()!;
    const opening = queue.pop()!;
    const traffic = passing.get(opening)!;
    const waiting = traffic.filter(
      ({source}) => times[groups.of[source]!] === 0,
    );
    if (waiting.length === 0) continue;
    const taken = sumOf(traffic, ({source, route, people}) => {
      const timeMin = times[groups.of[source]!]!;
      return timeMin > 0 ? people / (timeMin - route.walkMin) : 0;
    });
    const room = capacities[opening]! - taken;
    const timeMin =
      room > 0 ? Math.min(atMostMin, timeToPass(waiting, room)) : atMostMin;
    if (timeMin < -(queue.peekValue() ?? 0)) queue.push(opening, -timeMin);
    else for (const {source} of waiting) times[groups.of[source]!] = timeMin;
  }
  return times;
}

/** The same over every opening. It starts from the exits, and takes in any other that turns out to be overfull. */
export function* timesOn(
  problem: Problem,
  routing: Routing,
  groups: Groups,
): Steps<number[]> {
  const {capacities, network} = problem;
  const traffic = trafficOf(problem, routing);
  const counts = capacities.map(() => false);
  for (const {stretches} of network.exits)
    for (const opening of stretches) counts[opening] = true;
  for (;;) {
    const times = yield* timesThrough(
      problem,
      trafficThrough(traffic, counts),
      groups,
    );
    yield;
    const flows = flowsOf(
      problem,
      traffic,
      source => times[groups.of[source]!]!,
    );
    if (
      flows.every(
        (flow, opening) => counts[opening] || flow <= capacities[opening]!,
      )
    )
      return times;
    flows.forEach(
      (flow, opening) =>
        (counts[opening] ||= flow > LIKELY_TO_FILL * capacities[opening]!),
    );
    yield;
  }
}

/** The problem for the other sources, once those with a time keep their routes and their share of each opening. */
export function withRoutesKept(
  problem: Problem,
  routing: Routing,
  timeOf: (source: number) => number,
): Problem {
  const isKept = ({source}: Traffic): boolean => timeOf(source) > 0;
  const kept = flowsOf(
    problem,
    trafficOf(problem, routing).filter(isKept),
    timeOf,
  );
  return {
    ...problem,
    people: problem.people.map((people, source) =>
      timeOf(source) > 0 ? 0 : people,
    ),
    capacities: problem.capacities.map((capacity, opening) => {
      const room = capacity - kept[opening]!;
      // Somebody may have to be moved off a full opening, so it is not shut outright.
      return room < LITTLE_ROOM * capacity
        ? Math.max(room, LEAST_ROOM * capacity)
        : room;
    }),
  };
}

/** By group: the people who cannot keep away from the openings that are full at this time. */
function* heldAt(
  problem: Problem,
  routing: Routing,
  groups: Groups,
  timeMin: number,
): Steps<number[]> {
  const flows = flowsOf(problem, trafficOf(problem, routing), () => timeMin);
  const capacities = problem.capacities.slice();
  for (const opening of problem.watch.openings) {
    if (flows[opening]! > FULL * capacities[opening]!) capacities[opening] = 0;
  }
  const held = new Array<number>(groups.count).fill(0);
  const avoiding = yield* openRoutes({...problem, capacities}, routing);
  avoiding.forEach((own, source) => {
    if (own.length === 0) held[groups.of[source]!]! += problem.people[source]!;
  });
  return held;
}

/**
 * From routes that are best for the whole site, the time of each group: those
 * with the longest keep their routes, and the rest are routed again on the room
 * that is left. No group gains by a time under its floor.
 */
export function* ownTimes(
  whole: Problem,
  start: Routing,
  groups: Groups,
  floors: number[],
): Steps<Schedule> {
  const times = new Array<number>(groups.count).fill(0);
  const keeps = KEEPS_ROUTES[groups.count > FEW_GROUPS ? 'many' : 'few'];
  let problem = whole;
  let routing = start;
  for (;;) {
    const own = yield* timesOn(problem, routing, groups);
    const longest = greatestOf(own, timeMin => timeMin);
    const held = yield* heldAt(problem, routing, groups, keeps.near * longest);
    const fewestHeld = keeps.held * sumOf(held, people => people);
    const isNear = (group: number): boolean =>
      own[group]! >= keeps.near * longest;
    const cannotGain = (group: number): boolean =>
      own[group]! <= floors[group]! * NEAR_FLOOR ||
      (isNear(group) && held[group]! > fewestHeld);

    // Some group must keep its routes, or this would never end.
    const timed = indexesOf(own).filter(group => own[group]! > 0);
    const isFinal = timed.some(group => isNear(group) && cannotGain(group))
      ? cannotGain
      : (group: number): boolean => isNear(group) || cannotGain(group);
    const next = greatestOf(timed, group => (isFinal(group) ? 0 : own[group]!));
    for (const group of timed) {
      if (isFinal(group) && (isNear(group) || own[group]! > next))
        times[group] = own[group]!;
    }
    if (next === 0) return {routing, times};

    problem = withRoutesKept(
      problem,
      routing,
      source => times[groups.of[source]!]!,
    );
    ({routing} = yield* steadyFlows(problem, routing, {isWarm: true}));
  }
}
