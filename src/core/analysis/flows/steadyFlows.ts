/*
 * The model. People on a route whose walk takes w minutes, who are to be out by
 * T, are a steady flow of people / (T − w) all along it. The flows through each
 * opening add up to no more than its capacity. The answer is the least such T.
 *
 * This is path-based traffic assignment by gradient projection (Jayakrishnan and
 * others, 1994), on temporally repeated flows (Ford and Fulkerson, 1958). The
 * answer is read from the routes alone, so stopping early can only err long.
 */
import {boxOf} from '../../geometry/planar';
import {groupBy} from '../../lists';
import type {Steps} from '../../steps';
import {priceOf} from '../paths/search';
import {createLoads, type Choice, type Loads} from './loads';
import type {Problem, Routing, Source} from './network';
import {dropUnused, rebalance} from './rebalance';
import {createRouter, pricesToShut, type Router} from './router';
import {createPicker} from './tally';

export type Goal = {
  /** Fixes T. The answer is then how full the fullest opening is, and 1 is just full. */
  withinMin?: number;
  /** Any answer up to this will do. */
  enough?: number;
  /** A verdict turns on this, so an answer just over it is worked at harder. */
  limit?: number;
  /** The routes to start from are nearly right already. */
  isWarm?: boolean;
};

export type Solution = {
  routing: Routing;
  answer: number;
  /** False if it stopped at `enough`, when the best answer may be far lower. */
  isBest: boolean;
};

/** It stops once the prices show that no answer is this much lower, */
const CLOSE = 0.006;
/** or this much, if the last round gained less than `CLOSE`: their bound is loose. */
const NEAR = 0.04;
/** While a pass is still possible, it stops only this close. */
const CLOSE_AT_LIMIT = 0.0003;
const MOST_ROUNDS = {usual: 50, atLimit: 150};
/** It also stops when this many rounds have gained less than a tenth of what is sought. */
const PATIENCE = 8;
/** It waits three times as long while the bound is this far off. */
const FAR = 0.2;
/** How sharply a price rises with fullness. */
const STEEPNESS = {cold: 4, warm: 12, growth: 2, most: 3000};
/** The prices steepen once moving would save less than this multiple of what their flatness costs the bound. */
const STEEPEN_UNDER = 4;
/** How many of the sources with the same exits get a new route in one round. */
const NEW_ROUTES = {fewest: 100, share: 0.35};
/** A route must save this share of the cost to count as cheaper. */
const LEAST_SAVING = 1e-3;
/** The rough search goes this far past the dearest known route. */
const SEARCH_MARGIN = 1.05;
/** The share of its known cost that a source adds to every route, to favour short ones. */
const TIE_BREAK = 0.05;
/** How often people move between two searches for routes. */
const SWEEPS = 5;
/** No one price of walking suits every source, so the rounds take these multiples in turn. */
const WALK_PRICES = [1, 0.4, 2];
/** A source whose routes cost less than this share of a typical one's seeks no others. */
const NEGLIGIBLE = 1e-3;

/** A source with people, and the routes that it knows. */
type Member = {
  index: number;
  source: Source;
  people: number;
  choices: Choice[];
};

/** Keeps each source's open routes, and gives one with none its shortest. */
function* membersOf(
  {sources, people, capacities}: Problem,
  start: Routing,
  router: Router,
): Steps<Member[]> {
  const shut = pricesToShut(capacities);
  const shutOn = createPicker(shut ?? []);
  const members: Member[] = [];
  for (let index = 0; index < sources.length; index++) {
    if (people[index] === 0) continue;
    const known = start[index] ?? [];
    const open = shut
      ? known.filter(({route}) => shutOn(route).length === 0)
      : known;
    let kept = 0;
    for (let i = 0; i < open.length; i++) kept += open[i]!.share;
    const choices = open.map(({route, share}): Choice => ({
      route,
      people: (people[index]! * share) / kept,
      watched: [],
    }));
    members.push({
      index,
      source: sources[index]!,
      people: people[index]!,
      choices,
    });
    if (index % 512 === 0) yield;
  }
  router.setPrices(shut);
  const lacking = members.filter(({choices}) => choices.length === 0);
  for (const [exits, group] of groupBy(lacking, ({source}) => source.exits)) {
    router.searchFrom(exits, 1);
    for (const {source, people: all, choices} of group) {
      const leg = router.search.cheapestLeg(source.legs);
      if (leg < 0) continue;
      const route = router.routeBy(source.legs, leg);
      choices.push({route, people: all, watched: []});
      yield;
    }
  }
  return members.filter(({choices}) => choices.length > 0);
}

/**
 * Gives each source any route that is cheaper than those it knows. A route costs
 * a person its price / (T − w). Returns what all would pay on their cheapest.
 */
function* addCheaperRoutes(
  sets: Member[][],
  loads: Loads,
  router: Router,
  minPerM: number,
  walkPrice: number,
): Steps<number> {
  const {prices, timeMin, leftMin} = loads;
  const {search} = router;
  const costed = sets.map(members =>
    members.map(member => {
      let cost = Infinity;
      let walkMin = 0;
      for (const {route, watched} of member.choices) {
        const own = priceOf(watched, prices) / leftMin(route);
        if (own >= cost) continue;
        cost = own;
        walkMin = route.walkMin;
      }
      return {member, cost, walkMin};
    }),
  );
  const typicalOf = (all: (typeof costed)[number]): number => {
    let paid = 0;
    let weighted = 0;
    for (const {member, cost} of all) {
      paid += member.people * cost;
      weighted += member.people * cost * cost;
    }
    return paid > 0 ? weighted / paid : 0;
  };
  const negligible = NEGLIGIBLE * typicalOf(costed.flat());
  yield;

  router.setPrices(prices);
  let paid = 0;
  for (const set of costed) {
    const seeking = set.filter(({cost}) => cost > negligible);
    if (seeking.length === 0) continue;
    // A route is cheaper than one of cost c when price + c × w < c × T.
    const perMin = typicalOf(seeking) * walkPrice;
    let dearest = 0;
    for (const {cost, walkMin} of seeking) {
      dearest = Math.max(
        dearest,
        cost * (timeMin - walkMin) + perMin * walkMin,
      );
    }
    router.searchFrom(seeking[0]!.member.source.exits, perMin * minPerM);
    const box = boxOf(seeking.map(({member}) => member.source.legs.at));
    yield* search.settleFrom(box, SEARCH_MARGIN * dearest);
    const {costs, prices: toPay, lengthsM: toWalk} = search;
    const found: {member: Member; leg: number; saving: number}[] = [];
    for (let s = 0; s < seeking.length; s++) {
      const {member, cost: known} = seeking[s]!;
      const {legs} = member.source;
      const {others, lengthsM} = legs;
      // A small price on every route makes the shortest of those that are free the cheapest.
      const base = TIE_BREAK * known * timeMin;
      let least = Infinity;
      let cost = known;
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
        cost = price / left;
        best = leg;
      }
      paid += member.people * cost;
      if (cost < known * (1 - LEAST_SAVING))
        found.push({member, leg: best, saving: known - cost});
      if (s % 64 === 63) yield;
    }
    // Those who save most will fill the room, so the rest need not be told of it.
    const told = Math.max(NEW_ROUTES.fewest, set.length * NEW_ROUTES.share);
    for (const {member, leg} of found
      .sort((a, b) => b.saving - a.saving)
      .slice(0, told)) {
      const route = router.routeBy(member.source.legs, leg);
      member.choices.push({route, people: 0, watched: []});
      yield;
    }
  }
  return paid;
}

function routingOf(
  members: Member[],
  {people}: Problem,
  start: Routing,
): Routing {
  const routing = people.map((own, index) =>
    own > 0 ? [] : (start[index] ?? []),
  );
  for (const {index, people: all, choices} of members) {
    for (let i = 0; i < choices.length; i++) {
      const {route, people: own} = choices[i]!;
      if (own > 0) routing[index]!.push({route, share: own / all});
    }
  }
  return routing;
}

export function* steadyFlows(
  problem: Problem,
  start: Routing,
  {withinMin, enough = 0, limit = 0, isWarm = false}: Goal = {},
): Steps<Solution> {
  const router = createRouter(problem.network);
  const members = yield* membersOf(problem, start, router);
  if (members.length === 0) {
    return {
      routing: routingOf(members, problem, start),
      answer: 0,
      isBest: true,
    };
  }
  const sets = [...groupBy(members, ({source}) => source.exits).values()];
  const choices = members.map(member => member.choices);
  const loads = createLoads(choices, problem.capacities, withinMin);
  let steepness = isWarm ? STEEPNESS.warm : STEEPNESS.cold;
  let best: Solution = {routing: start, answer: Infinity, isBest: true};
  let lastGain = {round: 0, answer: Infinity};
  let bounds = [0, 0];

  for (let round = 0; round < MOST_ROUNDS.atLimit; round++) {
    // 1. Read the answer from the routes.
    const answer = yield* loads.read();
    const gain = 1 - answer / best.answer;
    if (answer < best.answer) {
      best = {
        routing: routingOf(members, problem, start),
        answer,
        isBest: true,
      };
    }
    if (answer <= enough) return {...best, isBest: false};

    // 2. Price each opening by how full it is, and look for cheaper routes.
    const {worth, paid} = loads.price(steepness);
    const cheapest = yield* addCheaperRoutes(
      sets,
      loads,
      router,
      problem.network.minPerM,
      WALK_PRICES[round % WALK_PRICES.length]!,
    );

    // 3. If all would pay the openings' whole worth even on their cheapest routes, no T is lower.
    bounds = [bounds[1]!, (answer * cheapest) / worth];
    const bound =
      cheapest > paid * (1 - LEAST_SAVING) ? bounds[1]! : Math.min(...bounds);
    const mayFall = 1 - bound / best.answer;
    const mayPass = limit > 0 && best.answer > limit && bound <= limit;
    if (mayFall <= (mayPass ? CLOSE_AT_LIMIT : gain < CLOSE ? NEAR : CLOSE))
      break;
    const sought = mayPass ? Math.min(NEAR, 1 - limit / best.answer) : NEAR;
    if (best.answer < lastGain.answer * (1 - sought / 10))
      lastGain = {round, answer: best.answer};
    if (round - lastGain.round >= PATIENCE * (mayFall < FAR ? 1 : 3)) break;
    if (round >= MOST_ROUNDS.usual && !mayPass && mayFall < 2 * NEAR) break;

    // 4. Once the routes suit these prices, make the prices steeper.
    if (paid - cheapest < STEEPEN_UNDER * (worth - paid)) {
      steepness = Math.min(STEEPNESS.most, steepness * STEEPNESS.growth);
    }

    // 5. Move people from dear routes to cheap ones. The prices follow at once.
    yield* loads.watch();
    for (let sweep = 0; sweep < SWEEPS; sweep++) {
      loads.price(steepness);
      yield* rebalance(choices, loads);
    }
    for (const own of choices) dropUnused(own);
  }
  return best;
}
