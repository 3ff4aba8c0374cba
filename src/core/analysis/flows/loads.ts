import type {Steps} from '../../steps';
import type {Route} from './network';

/** A route that a source knows, and its people on it. */
export type Choice = {
  route: Route;
  people: number;
  /** All of the source's people. */
  most: number;
  /** Those of the route's openings that could fill. */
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
  /** Sets T and the flows from the watched openings alone, which is far quicker. */
  estimate: () => void;
  /** Sets the prices. Returns all that the openings would earn when full, and what they earn now. */
  price: (steepness: number) => {worth: number; paid: number};
  /** A new route, with nobody on it yet. */
  offer: (route: Route, most: number) => Choice;
  /** Brings each choice's `watched` up to date. */
  watch: () => Steps<void>;
};

/** An opening is watched if it would be this full with everybody on it who knows a route through it. */
const WATCHED_FROM = 0.6;
/** What is left for a route whose walk takes all the time, or more. */
const NO_TIME_MIN = 1e-9;
const EXACT = 1e-6;
const MOST_TRIES = 60;
const SOURCES_A_STEP = 256;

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
  const possibleFlows = byOpening();
  const isWatched = byOpening();
  const prices = capacities.map(capacity => (capacity === 0 ? Infinity : 0));
  let watched: number[] = [];
  /** Of the fullest opening. */
  let fullness = 0;

  const leftMin = ({walkMin}: Route): number =>
    loads.timeMin > walkMin ? loads.timeMin - walkMin : NO_TIME_MIN;

  function watchIfTight(opening: number): void {
    if (
      isWatched[opening] === 0 &&
      possibleFlows[opening]! > WATCHED_FROM * fullness * capacities[opening]!
    ) {
      isWatched[opening] = 1;
      watched.push(opening);
    }
  }

  function watchedOf({openings}: Route): number[] {
    const own: number[] = [];
    for (let i = 0; i < openings.length; i++) {
      if (isWatched[openings[i]!] === 1) own.push(openings[i]!);
    }
    return own;
  }

  function* eachSource(visit: (own: Choice[]) => void): Steps<void> {
    for (let s = 0; s < choices.length; s++) {
      visit(choices[s]!);
      if (s % SOURCES_A_STEP === SOURCES_A_STEP - 1) yield;
    }
  }

  const watch = (): Steps<void> =>
    eachSource(own => {
      for (let c = 0; c < own.length; c++)
        own[c]!.watched = watchedOf(own[c]!.route);
    });

  /** Adds up the flows through every opening, and picks those to watch. */
  function* survey(): Steps<void> {
    for (let i = 0; i < watched.length; i++)
      isWatched[watched[i]!] = prices[watched[i]!] = 0;
    watched = [];
    flows.fill(0);
    possibleFlows.fill(0);
    const used: number[] = [];
    yield* eachSource(own => {
      for (let c = 0; c < own.length; c++) {
        const {route, people, most} = own[c]!;
        const {openings} = route;
        const left = leftMin(route);
        const flow = people / left;
        const possible = most / left;
        for (let i = 0; i < openings.length; i++) {
          const opening = openings[i]!;
          if (possibleFlows[opening] === 0) used.push(opening);
          flows[opening]! += flow;
          possibleFlows[opening]! += possible;
        }
      }
    });
    fullness = fullestOf(used);
    for (let i = 0; i < used.length; i++) watchIfTight(used[i]!);
  }

  function fullestOf(openings: number[]): number {
    let most = 0;
    for (let i = 0; i < openings.length; i++) {
      const own = flows[openings[i]!]! / capacities[openings[i]!]!;
      if (own > most) most = own;
    }
    return most;
  }

  /** Adds up the watched flows at T. Returns the longest walk that anybody takes. */
  function addUp(): number {
    for (let i = 0; i < watched.length; i++)
      flows[watched[i]!] = slopes[watched[i]!] = 0;
    const {timeMin} = loads;
    let longestMin = 0;
    for (let s = 0; s < choices.length; s++) {
      const own = choices[s]!;
      for (let c = 0; c < own.length; c++) {
        const {
          route: {walkMin},
          people,
          watched: openings,
        } = own[c]!;
        if (people === 0) continue;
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
  function findTime(precision: number): void {
    for (let tries = 0; ; tries++) {
      const longestMin = addUp();
      const isOut = loads.timeMin > longestMin;
      if (withinMin !== undefined) return;
      if (isOut && (Math.abs(fullness - 1) <= precision || tries >= MOST_TRIES))
        return;
      let laterMin = -Infinity;
      for (let i = 0; i < watched.length; i++) {
        const flow = flows[watched[i]!]!;
        if (flow === 0) continue;
        const over = flow / capacities[watched[i]!]! - 1;
        laterMin = Math.max(laterMin, (over * flow) / slopes[watched[i]!]!);
      }
      // Nobody is out before they have walked.
      const spareMin = loads.timeMin - longestMin;
      if (isOut && fullness < 1 && spareMin < precision * loads.timeMin) return;
      loads.timeMin = isOut
        ? loads.timeMin + Math.max(laterMin, -0.9 * spareMin)
        : longestMin * 1.1 + NO_TIME_MIN;
    }
  }

  function* read(): Steps<number> {
    if (withinMin !== undefined) {
      yield* survey();
      return fullness;
    }
    if (watched.length === 0) {
      loads.timeMin = 2 * addUp() + 1;
      yield* survey();
      yield* watch();
    }
    for (;;) {
      findTime(EXACT);
      const ofWatched = fullness;
      yield* survey();
      if (fullness <= Math.max(1, ofWatched) + EXACT) break;
      yield* watch();
    }
    // Stretching T by the fullness thins every flow by at least as much.
    return loads.timeMin * Math.max(1, fullness);
  }

  function price(steepness: number): {worth: number; paid: number} {
    loads.steepness = steepness;
    loads.perFullness = steepness / fullness;
    let worth = 0;
    let paid = 0;
    for (let i = 0; i < watched.length; i++) {
      const opening = watched[i]!;
      const own = flows[opening]! / capacities[opening]!;
      const weight = Math.exp(loads.perFullness * own - steepness);
      prices[opening] = weight / capacities[opening]!;
      worth += weight * fullness;
      paid += weight * own;
    }
    return {worth, paid};
  }

  function offer(route: Route, most: number): Choice {
    const {openings} = route;
    const possible = most / leftMin(route);
    for (let i = 0; i < openings.length; i++) {
      possibleFlows[openings[i]!]! += possible;
      watchIfTight(openings[i]!);
    }
    return {route, people: 0, most, watched: openings};
  }

  const loads: Loads = {
    timeMin: withinMin ?? 0,
    leftMin,
    flows,
    capacities,
    prices,
    steepness: 0,
    perFullness: 0,
    read,
    estimate: () => findTime(1e-2),
    price,
    offer,
    watch,
  };
  return loads;
}
