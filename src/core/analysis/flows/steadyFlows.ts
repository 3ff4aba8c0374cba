/*
 * The model. People on a route whose walk takes w minutes, who are to be out by
 * T, are a steady flow of people / (T − w) all along it. The flows through each
 * opening add up to no more than its capacity. The answer is the least such T.
 *
 * This is path-based traffic assignment by gradient projection (Jayakrishnan and
 * others, 1994), on temporally repeated flows (Ford and Fulkerson, 1958). The
 * answer is read from the routes alone, so stopping early can only err long.
 */
import type {Steps} from '../../steps';
import {offerKnownRoutes, paidBy, seekNewRoutes} from './cheaperRoutes';
import {exitBound} from './exitBound';
import {createLoads, type Takings} from './loads';
import {membersOf, routingOf} from './members';
import type {Problem, Routing} from './network';
import {dropUnused, rebalance} from './rebalance';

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
const CLOSE = 0.01;
/** or this much, if the last round gained little: their bound is loose. */
const NEAR = 0.04;
const LITTLE = 0.01;
/** While a pass is still possible, it stops only this close. */
const CLOSE_AT_LIMIT = 0.0003;
const MOST_ROUNDS = {usual: 50, atLimit: 150};
/** It also stops when this many rounds have gained less than a tenth of what is sought. */
const PATIENCE = 8;
/** It waits three times as long while the bound is this far off. */
const FAR = 0.2;
/** Of two answers this close, the later has had longer to settle. */
const SAME_ANSWER = 1.0002;

/** How sharply a price rises with fullness. At s, flows come within about 1 / s of their best. */
const STEEPNESS = {cold: 8, warm: 24, most: 32};
/** The prices steepen once moving would save less than this multiple of what their flatness costs the bound. */
const STEEPEN_UNDER = 4;
/** Between two searches, people are offered their known routes so many times, and move in so many sweeps after each. */
const TURNS = {usual: 4, atLimit: 12};
const SWEEPS = 3;
/** A turn is worth another if it gains this share of what is sought. */
const GOOD_TURN = 0.25;
/** No one price of walking suits every source, so the rounds take these multiples in turn. */
const WALK_PRICES = [1, 0.4, 2];

export function* steadyFlows(
  problem: Problem,
  start: Routing,
  goal: Goal = {},
): Steps<Solution> {
  const {withinMin, enough = 0, limit = 0, isWarm = false} = goal;
  const members = yield* membersOf(problem, start);
  const routingNow = (): Routing => routingOf(members, problem, start);
  if (members.length === 0)
    return {routing: routingNow(), answer: 0, isBest: true};

  const loads = createLoads(members, problem, withinMin);
  let answer = yield* loads.estimate();
  if (!isWarm && answer > enough) answer = yield* loads.read();
  const firstAnswer = answer;
  let best: Solution = {routing: start, answer: Infinity, isBest: true};
  let lastGain = {round: 0, answer: Infinity};
  /** No answer is lower, as far as the prices show. */
  let bound = 0;
  let lastBound = 0;

  const mayPass = (): boolean =>
    limit > 0 && best.answer > limit && bound > 0 && bound <= limit;
  /** The share by which the answer is still to fall. */
  function sought(): number {
    const aim = Math.max(enough, mayPass() ? limit : bound);
    return aim > 0
      ? Math.max(CLOSE_AT_LIMIT, 1 - aim / answer)
      : isWarm
        ? NEAR
        : 1;
  }

  let steepness = isWarm ? STEEPNESS.warm : STEEPNESS.cold;
  /** Past the most, people would move in tiny steps, so it goes on by the method of multipliers (Bertsekas, 1982). */
  function steepen(): void {
    if (steepness < STEEPNESS.most)
      steepness = Math.min(STEEPNESS.most, 2 * steepness);
    else loads.remember();
  }
  const suit = ({worth, paid}: Takings): boolean =>
    paid - paidBy(members) < STEEPEN_UNDER * (worth - paid);

  for (let round = 0; round < MOST_ROUNDS.atLimit; round++) {
    // 1. Price each opening by how full it is, and move people from dear routes to cheap ones.
    const isCloseCall = mayPass() && sought() < LITTLE;
    const turns = isCloseCall ? TURNS.atLimit : TURNS.usual;
    for (let turn = 0; turn < turns && answer > enough; turn++) {
      if (turn > 0 || round === 0) {
        const takings = loads.price(steepness);
        yield* offerKnownRoutes(members, loads, problem);
        // Steep prices would hide all but the fullest openings from the search.
        if (turn > 0 && suit(takings) && steepness * sought() < STEEPEN_UNDER)
          steepen();
      }
      for (let sweep = 0; sweep < SWEEPS; sweep++) {
        loads.price(steepness);
        yield* rebalance(members, loads);
      }
      dropUnused(members);
      const before = answer;
      answer = yield* loads.estimate();
      const worthwhile = isCloseCall
        ? 0
        : GOOD_TURN * Math.min(0.1, Math.max(LITTLE, sought()));
      if (before - answer <= worthwhile * answer) break;
    }

    // 2. Read the answer from the routes, over every opening.
    answer = yield* loads.read();
    const gain = 1 - answer / best.answer;
    const losesPass = best.answer <= limit && answer > limit;
    if (answer < best.answer * SAME_ANSWER && !losesPass)
      best = {routing: routingNow(), answer, isBest: true};
    if (answer <= enough) return {...best, isBest: false};

    // 3. Stop if it is close to the bound, or no longer gains.
    if (round === 0) bound = exitBound(members, problem, withinMin);
    const mayFall = 1 - bound / best.answer;
    if (mayFall <= (mayPass() ? CLOSE_AT_LIMIT : gain < LITTLE ? NEAR : CLOSE))
      break;
    const wanted = mayPass() ? Math.min(NEAR, 1 - limit / best.answer) : NEAR;
    if (best.answer < lastGain.answer * (1 - wanted / 10))
      lastGain = {round, answer: best.answer};
    if (round - lastGain.round >= PATIENCE * (mayFall < FAR ? 1 : 3)) break;
    if (round >= MOST_ROUNDS.usual && !mayPass() && mayFall < 2 * NEAR) break;

    // 4. Search for cheaper routes.
    const takings = loads.price(steepness);
    yield* offerKnownRoutes(members, loads, problem);
    const cheapestKnown = paidBy(members);
    yield* seekNewRoutes(
      members,
      loads,
      problem,
      WALK_PRICES[round % WALK_PRICES.length]!,
    );

    // 5. If all would pay the openings' whole worth even on their cheapest routes, no T is lower.
    // One search can miss some of those, so it counts alone only if it found little.
    const cheapest = paidBy(members);
    const ownBound = (answer * cheapest) / takings.worth;
    const foundLittle =
      cheapest > takings.paid * (1 - (mayPass() ? CLOSE_AT_LIMIT : LITTLE));
    bound = Math.max(
      bound,
      foundLittle ? ownBound : Math.min(ownBound, lastBound),
    );
    lastBound = ownBound;

    // 6. Make the prices steeper once the routes suit them, or nothing else helps.
    const isStuck =
      gain < CLOSE_AT_LIMIT && cheapest > cheapestKnown * (1 - LITTLE);
    if (suit(takings) || isStuck) steepen();
    if (bound > answer * (1 - NEAR)) steepness = STEEPNESS.most;
  }
  if (best.answer <= firstAnswer * SAME_ANSWER) return best;

  // The routes that it started with may have been the best.
  const first = yield* steadyFlows(problem, start, {...goal, enough: Infinity});
  return first.answer < best.answer ? {...first, isBest: true} : best;
}
