/*
 * Routes have most of their legs in common, and a leg can cross dozens of
 * cross-sections. So sums and searches over routes visit each leg's list once.
 */
import {greatestOf} from '../../lists';
import type {Crossing} from '../paths/search';
import {crossingsOf, type Problem, type Route, type Traffic} from './network';

/** What is left for a route whose walk takes all the time, or more. */
export const NO_TIME_MIN = 1e-9;

/** T − w: the time in which a route's people must all set out. */
export const leftMin = (timeMin: number, {walkMin}: Route): number =>
  timeMin > walkMin ? timeMin - walkMin : NO_TIME_MIN;

const NONE: number[] = [];
let lastMark = 0;

export type Tally = {
  add: (route: Route, amount: number) => void;
  /** Adds the amounts to `sums`, by opening, and empties the tally. */
  addTo: (sums: number[]) => void;
};

/** It marks the crossings, so fill and empty it within one step: analyses take turns on one graph. */
export function createTally(): Tally {
  let mark = ++lastMark;
  let crossings: Crossing[] = [];
  let amounts: number[] = [];
  return {
    add(route, amount) {
      const own = route.crossings ?? crossingsOf(route);
      for (let i = 0; i < own.length; i++) {
        const crossing = own[i]!;
        if (crossing.mark === mark) {
          amounts[crossing.place]! += amount;
        } else {
          crossing.mark = mark;
          crossing.place = crossings.push(crossing) - 1;
          amounts.push(amount);
        }
      }
    },
    addTo(sums) {
      for (let c = 0; c < crossings.length; c++) {
        const {openings} = crossings[c]!;
        const amount = amounts[c]!;
        for (let i = openings.length - 1; i >= 0; i--)
          sums[openings[i]!]! += amount;
      }
      mark = ++lastMark;
      crossings = [];
      amounts = [];
    },
  };
}

/** Gives those of a route's openings that are wanted, in order. `isWanted` is by opening, and must not change. */
export function createPicker(
  isWanted: readonly unknown[],
): (route: Route) => number[] {
  const mark = ++lastMark;
  return route => {
    const crossings = route.crossings ?? crossingsOf(route);
    let picked = NONE;
    for (let c = 0; c < crossings.length; c++) {
      const crossing = crossings[c]!;
      if (crossing.pickMark !== mark) {
        const {openings} = crossing;
        let own = NONE;
        for (let i = 0; i < openings.length; i++) {
          if (!isWanted[openings[i]!]) continue;
          if (own === NONE) own = [];
          own.push(openings[i]!);
        }
        crossing.pickMark = mark;
        crossing.picked = own;
      }
      const own = crossing.picked;
      if (own !== NONE) picked = picked === NONE ? own : picked.concat(own);
    }
    return picked;
  };
}

/** By opening: the flow through it, when each source's people are out at the given time. */
export function flowsOf(
  {capacities}: Problem,
  traffic: Traffic[],
  timeOf: (source: number) => number,
): number[] {
  const tally = createTally();
  for (const {source, route, people} of traffic) {
    tally.add(route, people / leftMin(timeOf(source), route));
  }
  const flows = new Array<number>(capacities.length).fill(0);
  tally.addTo(flows);
  return flows;
}

/** By wanted opening: the traffic that passes it. */
export function trafficThrough(
  traffic: Traffic[],
  isWanted: readonly unknown[],
): Map<number, Traffic[]> {
  const pick = createPicker(isWanted);
  const passing = new Map<number, Traffic[]>();
  for (const each of traffic) {
    for (const opening of pick(each.route)) {
      const others = passing.get(opening);
      if (others) others.push(each);
      else passing.set(opening, [each]);
    }
  }
  return passing;
}

/** The T at which this traffic just fills the capacity. */
export function timeToPass(
  traffic: Omit<Traffic, 'source'>[],
  capacity: number,
): number {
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
