/* A route costs a person its price / (T − w). */
import {groupBy, sumOf} from '../../lists';
import type {Steps} from '../../steps';
import {priceOf} from '../paths/pricing';
import type {Loads} from './loads';
import type {Member} from './members';
import {boxOfSources, type Problem, type Route} from './network';
import {EXITS_EACH} from './nearbyExits';
import {leftMin} from './tally';

/** A route must save this share of the cost to count as cheaper. */
const LEAST_SAVING = 1e-3;
/** How many of the sources with the same exits get a new route from one search. */
const NEW_ROUTES = {fewest: 100, share: 0.35};
const MOST_KNOWN = 16;
/** The share of its known cost that a source adds to every route, to favour short ones. */
const TIE_BREAK = 0.05;
/** A source whose routes cost less than this share of a typical one's seeks no others. */
const NEGLIGIBLE = 0.02;
const WORTH_A_SEARCH = 0.02;

export const paidBy = (members: Member[]): number =>
  sumOf(members, ({people, cost}) => people * cost);

/** Makes each source's cheapest known route one of its choices, and notes its cost. */
export function* offerKnownRoutes(
  members: Member[],
  {prices, timeMin}: Loads,
  {watch}: Problem,
): Steps<void> {
  for (let m = 0; m < members.length; m++) {
    const member = members[m]!;
    const {choices, known} = member;
    let cost = Infinity;
    for (let c = 0; c < choices.length; c++) {
      const {route, watched} = choices[c]!;
      const own = priceOf(watched, prices) / leftMin(timeMin, route);
      if (own < cost) cost = own;
    }
    const base = TIE_BREAK * cost * timeMin;
    const toBeat = cost * (1 - LEAST_SAVING);
    let least = Infinity;
    let best: Route | null = null;
    for (let r = 0; r < known.length; r++) {
      const route = known[r]!;
      const left = timeMin - route.walkMin;
      const atLeast = prices[route.stretch]!;
      if (atLeast >= toBeat * left || atLeast + base >= least * left) continue;
      const price = priceOf(watch.on(route), prices);
      if (price >= toBeat * left || price + base >= least * left) continue;
      least = (price + base) / left;
      cost = price / left;
      best = route;
    }
    member.cost = cost;
    if (best) choices.push({route: best, people: 0, watched: watch.on(best)});
    if (m % 64 === 63) yield;
  }
}

/** The mean cost, weighted by what each pays. */
function typicalOf(members: Member[]): number {
  const paid = paidBy(members);
  return paid > 0
    ? sumOf(members, ({people, cost}) => people * cost * cost) / paid
    : 0;
}

/** Searches for routes that are cheaper than any that is known, and notes their cost. */
export function* seekNewRoutes(
  members: Member[],
  {prices, timeMin}: Loads,
  {router, watch, network}: Problem,
  walkPrice: number,
): Steps<void> {
  const {search} = router;
  const {minPerM} = network;
  const {costs, prices: toPay, lengthsM: toWalk} = search;
  const negligible = NEGLIGIBLE * typicalOf(members);
  const exitPrices = network.exits.map(({stretches}) =>
    Math.min(...stretches.map(stretch => prices[stretch]!)),
  );
  // One that knows the way to each of its exits can only gain by going round a cross-section.
  const seeking = members.filter(
    ({cost, exits, known}) =>
      cost > negligible &&
      (exits.length > EXITS_EACH ||
        known.some(
          ({exit, walkMin}) =>
            exitPrices[exit]! <
            cost * (1 - WORTH_A_SEARCH) * (timeMin - walkMin),
        )),
  );
  router.setPrices(prices);
  for (const [exits, set] of groupBy(seeking, member => member.exits)) {
    // A route is cheaper than one of cost c when price + c × w < c × T.
    const perM = typicalOf(set) * walkPrice * minPerM;
    router.searchFrom(exits, perM, false, boxOfSources(set));
    const found: {member: Member; leg: number; saving: number}[] = [];
    for (let m = 0; m < set.length; m++) {
      const member = set[m]!;
      const {legs, cost: known} = member;
      const {others, lengthsM} = legs;

      if (search.cheapestLeg(legs) < 0) continue;

      // A small price on every route makes the shortest of those that are free the cheapest.
      const base = TIE_BREAK * known * timeMin;
      let least = Infinity;
      let best = -1;
      for (let leg = 0; leg < others.length; leg++) {
        const node = others[leg]!;
        const left = timeMin - (toWalk[node]! + lengthsM[leg]!) * minPerM;
        const atLeast = toPay[node]!;
        if (
          atLeast >= known * left ||
          atLeast + base >= least * left ||
          costs[node] === Infinity
        )
          continue;
        const price = atLeast + search.priceOn(legs, leg);
        if (price >= known * left || price + base >= least * left) continue;
        least = (price + base) / left;
        member.cost = price / left;
        best = leg;
      }
      if (member.cost < known * (1 - LEAST_SAVING))
        found.push({member, leg: best, saving: known - member.cost});
      if (m % 16 === 0) yield;
    }

    // Those who save most will fill the room, so the rest need not be told of it.
    const told = Math.max(NEW_ROUTES.fewest, set.length * NEW_ROUTES.share);
    found.sort((a, b) => b.saving - a.saving);
    for (let i = 0; i < found.length && i < told; i++) {
      const {member, leg} = found[i]!;
      const route = router.routeBy(member.legs, leg);
      member.choices.push({route, people: 0, watched: watch.on(route)});
      if (member.known.length < MOST_KNOWN) member.known.push(route);
      if (i % 16 === 15) yield;
    }
  }
}
