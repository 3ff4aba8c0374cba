import type {Steps} from '../../steps';
import type {Route} from './network';
import {createPicker, createTally, NO_TIME_MIN} from './tally';

/** A route that a source knows, and its people on it. */
export type Choice = {
  route: Route;
  people: number;
  /** Those of the route's openings that are near enough to full to matter. */
  watched: number[];
};

/** The flow through each opening, and its price. */
export type Loads = {
  /** T, when everybody is to be out. */
  timeMin: number;
  /** T − w. */
  leftMin: (route: Route) => number;
  flows: number[];
  capacities: number[];
  prices: number[];
  /** A price is exp(`perFullness` × flow / capacity − `steepness`) / capacity. */
  steepness: number;
  perFullness: number;
  /** The answer for the routes as they are, over every opening. */
  read: () => Steps<number>;
  /** Sets the prices. Returns what the openings would earn if all were as full as the fullest, and what they do earn. */
  price: (steepness: number) => {worth: number; paid: number};
  /** Brings each choice's `watched` up to date. */
  watch: () => Steps<void>;
};

/** An opening is watched once its flow, or the most that could come, is this share of the greatest fullness. */
const WATCHED_FROM = {flow: 0.45, possible: 0.7};
/** An opening whose price would be less than this share of a full one's is free. */
const LEAST_WEIGHT = 1e-4;
/** A fullness this near 1 is just full. Any excess is added to T. */
const JUST_FULL = 1e-4;
const MOST_TRIES = 60;
const SOURCES_A_STEP = 512;

export function createLoads(
  choices: Choice[][],
  capacities: number[],
  withinMin?: number,
): Loads {
  const byOpening = (): number[] =>
    new Array<number>(capacities.length).fill(0);
  const flows = byOpening();
  /** How fast each flow falls as T grows. */
  const slopes = byOpening();
  const isWatched = byOpening();
  const prices = capacities.map(capacity => (capacity === 0 ? Infinity : 0));
  const tally = createTally();
  const watched: number[] = [];
  /** How many were watched when the choices last took note. */
  let picked = 0;
  /** Of the fullest opening. */
  let fullness = 0;

  const leftMin = ({walkMin}: Route): number =>
    loads.timeMin > walkMin ? loads.timeMin - walkMin : NO_TIME_MIN;

  function* eachSource(visit: (own: Choice[]) => void): Steps<void> {
    for (let s = 0; s < choices.length; s++) {
      visit(choices[s]!);
      if (s % SOURCES_A_STEP === SOURCES_A_STEP - 1) yield;
    }
  }

  function fullestOf(openings: number[]): number {
    let most = 0;
    for (let i = 0; i < openings.length; i++) {
      const own = flows[openings[i]!]! / capacities[openings[i]!]!;
      if (own > most) most = own;
    }
    return most;
  }

  function watchThose(
    openings: number[],
    flowsThere: number[],
    from: number,
  ): void {
    for (let i = 0; i < openings.length; i++) {
      const opening = openings[i]!;
      const isTight =
        flowsThere[opening]! > from * fullness * capacities[opening]!;
      if (!isTight || isWatched[opening]) continue;
      isWatched[opening] = 1;
      watched.push(opening);
    }
  }

  function* watch(): Steps<void> {
    // An opening that is not watched looks free, so it must hold all who know a route through it.
    yield* eachSource(own => {
      if (own.length === 1) return;
      let all = 0;
      for (let c = 0; c < own.length; c++) all += own[c]!.people;
      for (let c = 0; c < own.length; c++) {
        const {route, people} = own[c]!;
        if (people < all && route.walkMin < loads.timeMin)
          tally.add(route, (all - people) / leftMin(route));
      }
    });
    const possible = byOpening();
    const known = tally.addTo(possible);
    for (let i = 0; i < known.length; i++)
      possible[known[i]!]! += flows[known[i]!]!;
    watchThose(known, possible, WATCHED_FROM.possible);
    const hasGrown = watched.length > picked;
    picked = watched.length;
    const pick = createPicker(isWatched);
    yield* eachSource(own => {
      for (let c = 0; c < own.length; c++) {
        const choice = own[c]!;
        if (hasGrown || choice.watched.length === 0)
          pick(choice.route, choice.watched);
      }
    });
  }

  /** Adds up the flows through every opening, and watches those that have grown tight. */
  function* addUpAll(): Steps<void> {
    yield* eachSource(own => {
      for (let c = 0; c < own.length; c++) {
        const {route, people} = own[c]!;
        if (people > 0) tally.add(route, people / leftMin(route));
      }
    });
    yield;
    const used = tally.addTo(flows.fill(0));
    yield;
    fullness = fullestOf(used);
    watchThose(used, flows, WATCHED_FROM.flow);
  }

  /** Adds up the watched flows alone, which is far quicker. Returns the longest walk that anybody takes. */
  function addUpWatched(): number {
    for (let i = 0; i < watched.length; i++)
      flows[watched[i]!] = slopes[watched[i]!] = 0;
    const {timeMin} = loads;
    let longestMin = 0;
    for (let s = 0; s < choices.length; s++) {
      const own = choices[s]!;
      for (let c = 0; c < own.length; c++) {
        const {people, route, watched: openings} = own[c]!;
        if (people === 0) continue;
        const {walkMin} = route;
        if (walkMin > longestMin) longestMin = walkMin;
        const left = timeMin > walkMin ? timeMin - walkMin : NO_TIME_MIN;
        const flow = people / left;
        for (let i = 0; i < openings.length; i++) {
          flows[openings[i]!]! += flow;
          slopes[openings[i]!]! += flow / left;
        }
      }
    }
    fullness = fullestOf(watched);
    return longestMin;
  }

  /** Finds the T at which the fullest watched opening is just full, by Newton's method on 1 / flow. */
  function* findTime(): Steps<void> {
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
      yield;
    }
  }

  function* read(): Steps<number> {
    if (watched.length === 0) {
      loads.timeMin = withinMin ?? 2 * addUpWatched() + 1;
      yield* addUpAll();
      yield* watch();
      if (withinMin !== undefined) return fullness;
    }
    for (;;) {
      if (withinMin === undefined) yield* findTime();
      const ofWatched = fullness;
      yield* addUpAll();
      if (withinMin !== undefined) return fullness;
      // Stretching T by the fullness thins every flow by at least as much.
      if (fullness <= Math.max(1, ofWatched) + JUST_FULL) {
        return loads.timeMin * Math.max(1, fullness);
      }
      yield* watch();
    }
  }

  function price(steepness: number): {worth: number; paid: number} {
    fullness = fullestOf(watched);
    loads.steepness = steepness;
    loads.perFullness = steepness / fullness;
    let worth = 0;
    let paid = 0;
    for (let i = 0; i < watched.length; i++) {
      const opening = watched[i]!;
      const own = flows[opening]! / capacities[opening]!;
      const weight = Math.exp(loads.perFullness * own - steepness);
      prices[opening] =
        weight > LEAST_WEIGHT ? weight / capacities[opening]! : 0;
      worth += weight * fullness;
      paid += weight * own;
    }
    return {worth, paid};
  }

  const loads: Loads = {
    timeMin: 0,
    leftMin,
    flows,
    capacities,
    prices,
    steepness: 0,
    perFullness: 0,
    read,
    price,
    watch,
  };
  return loads;
}
