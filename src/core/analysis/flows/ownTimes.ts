import FlatQueue from 'flatqueue';

import {greatestOf, sumOf} from '../../lists';
import type {Steps} from '../../steps';
import {openRoutes} from './members';
import {trafficOf, type Problem, type Routing, type Traffic} from './network';
import {steadyFlows} from './steadyFlows';
import {flowsOf, trafficThrough} from './tally';

/** Sources are timed in groups, such as zones. */
export type Groups = {of: number[]; count: number};
/** `times` is by group, and 0 for one with nobody on a route. */
export type Schedule = {routing: Routing; times: number[]};

/** Groups this near the longest time were routed well along with it. */
const ROUTED_WELL = {few: 0.97, many: 0.8};
const FEW_GROUPS = 10;
/** An opening this full has a queue. */
export const FULL = 0.9;
/** Once some opening is overfull, all that are this full are taken in with it. */
const LIKELY_TO_FILL = 0.8;
/** A group this near its floor has nothing to gain from other routes. */
const NEAR_FLOOR = 1.02;
/** Shares of an opening: less than is worth sharing out, and the least that is not nothing. */
const NO_ROOM = 0.01;
const LEAST_ROOM = 1e-9;

/** The T at which this traffic just fills the capacity. */
function timeToPass(traffic: Traffic[], capacity: number): number {
  // Each route alone needs this long. Newton's method on 1 / flow rises from there to the root.
  let timeMin = greatestOf(
    traffic,
    ({route, people}) => route.walkMin + people / capacity,
  );
  for (;;) {
    let flow = 0;
    let slope = 0;
    for (let i = 0; i < traffic.length; i++) {
      const left = Math.max(1e-12, timeMin - traffic[i]!.route.walkMin);
      flow += traffic[i]!.people / left;
      slope += traffic[i]!.people / left / left;
    }
    const laterMin = ((flow / capacity - 1) * flow) / slope;
    if (!(flow > capacity * (1 + 1e-9))) return timeMin;
    timeMin += Math.max(laterMin, 1e-11 * timeMin);
  }
}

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
  const traffic = trafficOf(problem, routing);
  const isKept = ({source}: Traffic): boolean => timeOf(source) > 0;
  const kept = flowsOf(problem, traffic.filter(isKept), timeOf);
  const others = flowsOf(
    problem,
    traffic.filter(each => !isKept(each)),
    () => 0,
  );
  return {
    ...problem,
    people: problem.people.map((people, source) =>
      timeOf(source) > 0 ? 0 : people,
    ),
    capacities: problem.capacities.map((capacity, opening) => {
      const room = capacity - kept[opening]!;
      if (!(room < NO_ROOM * capacity)) return room;
      // A full opening is shut, unless somebody has to be moved off it first.
      return others[opening]! > 0 ? Math.max(room, LEAST_ROOM * capacity) : 0;
    }),
  };
}

/** By group: whether some of it cannot keep away from the openings that are full at this time. */
function* heldAt(
  problem: Problem,
  routing: Routing,
  groups: Groups,
  timeMin: number,
): Steps<boolean[]> {
  const flows = flowsOf(problem, trafficOf(problem, routing), () => timeMin);
  const capacities = problem.capacities.slice();
  for (const opening of problem.watch.openings) {
    if (flows[opening]! > FULL * capacities[opening]!) capacities[opening] = 0;
  }
  const isHeld = new Array<boolean>(groups.count).fill(false);
  const avoiding = yield* openRoutes({...problem, capacities}, routing);
  avoiding.forEach((own, source) => {
    if (problem.people[source]! > 0 && own.length === 0)
      isHeld[groups.of[source]!] = true;
  });
  return isHeld;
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
  let problem = whole;
  let routing = start;
  for (;;) {
    const own = yield* timesOn(problem, routing, groups);
    const longest = greatestOf(own, timeMin => timeMin);
    const isHeld = yield* heldAt(problem, routing, groups, longest);
    const near =
      longest * ROUTED_WELL[groups.count > FEW_GROUPS ? 'many' : 'few'];
    // One that shares the longest queue, yet could keep out of it, is routed again too.
    const isFinal = own.map(
      (timeMin, group) =>
        timeMin <= floors[group]! * NEAR_FLOOR ||
        (timeMin >= near && (timeMin < longest || isHeld[group]!)),
    );
    const isStuck = !own.some(
      (timeMin, group) => timeMin >= near && isFinal[group],
    );
    const next = greatestOf(own, (timeMin, group) =>
      isFinal[group] || (isStuck && timeMin >= near) ? 0 : timeMin,
    );
    own.forEach((timeMin, group) => {
      if (timeMin > next || (timeMin >= near && isFinal[group]))
        times[group] = timeMin;
    });
    if (next === 0) return {routing, times};

    problem = withRoutesKept(
      problem,
      routing,
      source => times[groups.of[source]!]!,
    );
    ({routing} = yield* steadyFlows(problem, routing, {isWarm: true}));
  }
}
