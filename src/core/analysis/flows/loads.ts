import {greatestOf} from '../../lists';
import type {Steps} from '../../steps';
import type {Member} from './members';
import type {Problem, Route} from './network';
import {createTally, leftMin, NO_TIME_MIN} from './tally';

/** What the openings would earn if all were as full as the fullest, what they do earn, and how full that is. */
export type Takings = {worth: number; paid: number; fullest: number};

/** The flow through each watched opening, and its price. */
export type Loads = {
  /** T, when everybody is to be out. */
  timeMin: number;
  flows: number[];
  capacities: number[];
  prices: number[];
  /** A person pays exp(`perFullness` × flow / capacity − `offsets`), both by opening. */
  offsets: number[];
  perFullness: number;
  /** The answer for the routes as they are, over the watched openings alone. It can be short. */
  estimate: () => Steps<number>;
  /** The answer over every opening, after an estimate. Any that is fuller is watched from now on. */
  read: () => Steps<number>;
  price: (steepness: number) => Takings;
  /** Builds the last prices into the next, which brings the flows level as steeper prices would. */
  remember: () => void;
};

/** An opening may be watched once it is this share of the greatest fullness. */
const WATCHED_FROM = 0.45;
/** An opening whose price would be less than this is free. */
const LEAST_WEIGHT = 1e-4;
/** An estimate ends with a step of under this share of the time that the longest walk leaves. */
const ROUGH_STEP = 0.4;
/** A fullness this near 1 is just full. Any excess is added to T. */
const JUST_FULL = 1e-4;
const MOST_TRIES = 60;
/** The logarithm of the most that remembering can cut a price by, so that it can soon rise again. */
const MOST_DISCOUNT = 3;
/** In people. So few are neither moved nor left behind, or they would tie their zone to a queue. */
export const DUST = 1e-4;
/** An empty opening that cannot pass this many in the time is as good as shut, though it would look free. */
const NO_ROOM = 0.05;

export function createLoads(
  members: Member[],
  {capacities, watch}: Problem,
  withinMin?: number,
): Loads {
  const byOpening = (): number[] =>
    new Array<number>(capacities.length).fill(0);
  const flows = byOpening();
  /** How fast each flow falls as T grows. */
  const slopes = byOpening();
  const prices = byOpening();
  const offsets = byOpening();
  const discounts = byOpening();
  const watched = watch.openings;
  /** Of the fullest watched opening. */
  let fullness = 0;
  /** How many were watched when the choices last took note. */
  let noted = watched.length;

  function fullest(): number {
    let most = 0;
    for (let i = 0; i < watched.length; i++) {
      const own = flows[watched[i]!]! / capacities[watched[i]!]!;
      if (own > most) most = own;
    }
    return most;
  }

  /** Returns the longest walk that anybody takes. */
  function addUpWatched(): number {
    for (let i = 0; i < watched.length; i++)
      flows[watched[i]!] = slopes[watched[i]!] = 0;
    const {timeMin} = loads;
    const hasGrown = watched.length > noted;
    noted = watched.length;
    let longestMin = 0;
    for (let s = 0; s < members.length; s++) {
      const own = members[s]!.choices;
      for (let c = 0; c < own.length; c++) {
        const choice = own[c]!;
        if (hasGrown) choice.watched = watch.on(choice.route);
        const {people} = choice;
        if (people === 0) continue;
        const {walkMin} = choice.route;
        if (walkMin > longestMin) longestMin = walkMin;
        const left = timeMin > walkMin ? timeMin - walkMin : NO_TIME_MIN;
        const flow = people / left;
        const openings = choice.watched;
        for (let i = 0; i < openings.length; i++) {
          flows[openings[i]!]! += flow;
          slopes[openings[i]!]! += flow / left;
        }
      }
    }
    fullness = fullest();
    return longestMin;
  }

  /** Finds the T at which the fullest watched opening is just full, by Newton's method on 1 / flow. */
  function* findTime(lastStep: number): Steps<void> {
    for (let tries = 0; ; tries++) {
      const longestMin = addUpWatched();
      const spareMin = loads.timeMin - longestMin;
      if (spareMin <= 0) {
        loads.timeMin = longestMin * 1.1 + NO_TIME_MIN;
        continue;
      }
      if (Math.abs(fullness - 1) <= JUST_FULL || tries >= MOST_TRIES) return;
      if (fullness < 1 && spareMin < JUST_FULL * loads.timeMin) return;
      // Nobody is out before they have walked.
      let laterMin = -0.9 * spareMin;
      for (let i = 0; i < watched.length; i++) {
        const flow = flows[watched[i]!]!;
        if (flow === 0) continue;
        const over = flow / capacities[watched[i]!]! - 1;
        laterMin = Math.max(laterMin, (over * flow) / slopes[watched[i]!]!);
      }
      loads.timeMin += laterMin;
      if (Math.abs(laterMin) < lastStep * spareMin) {
        // After so small a step, the slopes give the flows well enough.
        for (const opening of watched) {
          if (flows[opening]! > 0)
            flows[opening]! /=
              1 + (laterMin * slopes[opening]!) / flows[opening]!;
        }
        fullness = fullest();
        return;
      }
      yield;
    }
  }

  // Stretching T by the fullness thins every flow by at least as much.
  const answerAt = (greatest: number): number =>
    withinMin === undefined ? loads.timeMin * Math.max(1, greatest) : greatest;

  function* estimate(): Steps<number> {
    if (withinMin === undefined) yield* findTime(ROUGH_STEP);
    else addUpWatched();
    return answerAt(fullness);
  }

  function* read(): Steps<number> {
    for (;;) {
      if (withinMin === undefined) yield* findTime(0);
      const tally = createTally();
      const taken: Route[] = [];
      const {timeMin} = loads;
      for (let s = 0; s < members.length; s++) {
        const {choices: own, people: all} = members[s]!;
        let carried = 0;
        for (let c = 0; c < own.length; c++) {
          const {route, people} = own[c]!;
          if (people === 0) continue;
          tally.add(route, people / leftMin(timeMin, route));
          taken.push(route);
          carried += people;
        }
        // An answer that left anybody out would be short.
        if (!(Math.abs(carried - all) < DUST && timeMin >= 0))
          throw new Error('The routes do not carry everybody');
      }
      const all = byOpening();
      tally.addTo(all);
      yield;
      let greatest = 0;
      for (let opening = 0; opening < all.length; opening++) {
        const own = (all[opening]! /= capacities[opening]!);
        if (own > greatest) greatest = own;
      }
      const allowed =
        withinMin === undefined ? Math.max(1, fullness) : fullness;
      if (greatest <= allowed * (1 + JUST_FULL)) return answerAt(greatest);
      watch.addFullest(taken, all, WATCHED_FROM * fullness);
      if (withinMin !== undefined) return yield* estimate();
    }
  }

  function price(steepness: number): Takings {
    fullness = fullest();
    loads.perFullness = steepness / fullness;
    let worth = 0;
    let paid = 0;
    for (let i = 0; i < watched.length; i++) {
      const opening = watched[i]!;
      const capacity = capacities[opening]!;
      if (
        capacity * loads.timeMin < NO_ROOM &&
        !(flows[opening]! * loads.timeMin > DUST)
      ) {
        prices[opening] = Infinity;
        continue;
      }
      const own = flows[opening]! / capacity;
      const weight = Math.exp(
        loads.perFullness * own -
          (offsets[opening] = steepness + discounts[opening]!),
      );
      prices[opening] = weight > LEAST_WEIGHT ? weight : 0;
      if (capacity === Infinity) continue;
      worth += weight * capacity * fullness;
      paid += weight * capacity * own;
    }
    return {worth, paid, fullest: fullness};
  }

  function remember(): void {
    const open = watched.filter(opening => prices[opening]! < Infinity);
    const dearest = greatestOf(open, opening => prices[opening]!);
    if (dearest === 0) return;
    for (const opening of open) {
      discounts[opening] = Math.min(
        MOST_DISCOUNT,
        Math.log(dearest / prices[opening]!),
      );
    }
  }

  const loads: Loads = {
    timeMin: withinMin ?? 0,
    flows,
    capacities,
    prices,
    offsets,
    perFullness: 0,
    estimate,
    read,
    price,
    remember,
  };
  return loads;
}
