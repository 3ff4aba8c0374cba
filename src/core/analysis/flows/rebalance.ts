import type {Steps} from '../../steps';
import {priceOf} from '../paths/pricing';
import {DUST, type Loads} from './loads';
import type {Choice, Member} from './members';
import {leftMin} from './tally';

/** Costs this close are equal. */
const SAME_COST = 1 + 1e-4;
/** A source takes no turn in a sweep to save less than this. */
const WORTH_MOVING = 1.005;
/** Stepping past the balance makes up for the others, who will move back. */
const OVERSHOOT = 1.2;
const SOURCES_A_STEP = 64;
const KEPT_UNUSED = 2;

/** Lists each opening once, though a route may pass it twice. */
function addChanges(
  watched: number[],
  each: number,
  changes: number[],
  listed: number[],
): void {
  for (let i = 0; i < watched.length; i++) {
    const opening = watched[i]!;
    if (changes[opening] === 0 && !listed.includes(opening))
      listed.push(opening);
    changes[opening]! += each;
  }
}

/**
 * Moves people from one route to another until the two cost the same, by a
 * Newton step on the logarithm of their costs. `changes` is all zeros, and is left so.
 */
function shift(
  from: Choice,
  to: Choice,
  loads: Loads,
  changes: number[],
): void {
  const {flows, prices, capacities, perFullness, offsets, timeMin} = loads;

  // How each flow changes for each person moved. On a shared opening little does.
  const loses = 1 / leftMin(timeMin, from.route);
  const gains = 1 / leftMin(timeMin, to.route);
  const openings: number[] = [];
  addChanges(to.watched, gains, changes, openings);
  addChanges(from.watched, -loses, changes, openings);

  // What a person saves and spends by moving, and how fast each changes.
  let saves = 0;
  let spends = 0;
  let savesSlope = 0;
  let spendsSlope = 0;
  for (let i = 0; i < openings.length; i++) {
    const opening = openings[i]!;
    const change = changes[opening]!;
    const cost = change * prices[opening]!;
    const slope = (cost * change * perFullness) / capacities[opening]!;
    if (change > 0) {
      spends += cost;
      spendsSlope += slope;
    } else {
      saves -= cost;
      savesSlope += slope;
    }
  }
  // An opening that is as good as shut has no slope to go by, and is simply left.
  let moved = saves === Infinity && spends < Infinity ? from.people : 0;
  if (saves > spends && saves < Infinity) {
    const falls = savesSlope / saves;
    moved = from.people;
    if (spends > 0) {
      moved = Math.min(
        moved,
        (OVERSHOOT * Math.log(saves / spends)) / (falls + spendsSlope / spends),
      );
    }
    // A narrow opening that is cheap now may still be the first to grow dear.
    for (let i = 0; i < openings.length; i++) {
      const opening = openings[i]!;
      const capacity = capacities[opening]!;
      const change = changes[opening]!;
      const rises = (change * perFullness) / capacity;
      if (rises * moved < 1) continue;
      const exponent =
        (perFullness * flows[opening]!) / capacity - offsets[opening]!;
      const room = Math.log(saves / change) - exponent;
      moved = Math.min(moved, Math.max(0, room) / (rises + falls));
    }
    if (from.people - moved < DUST) moved = from.people;
    else if (!(to.people + moved >= DUST)) moved = 0;
  }

  from.people -= moved;
  to.people += moved;
  for (let i = 0; i < openings.length; i++) {
    const opening = openings[i]!;
    if (moved > 0) {
      const capacity = capacities[opening]!;
      const flow = (flows[opening]! += moved * changes[opening]!);
      if (prices[opening]! < Infinity)
        prices[opening] = Math.exp(
          (perFullness * flow) / capacity - offsets[opening]!,
        );
    }
    changes[opening] = 0;
  }
}

/** Fills in what each choice costs a person, and returns which is cheapest. */
function cheapestOf(
  own: Choice[],
  {prices, timeMin}: Loads,
  costs: number[],
): number {
  let cheapest = 0;
  let least = Infinity;
  for (let c = 0; c < own.length; c++) {
    const {route, watched} = own[c]!;
    const left = timeMin - route.walkMin;
    // Most routes pass one watched opening, their exit, and a call is dear on an interpreter.
    const price =
      watched.length === 1 ? prices[watched[0]!]! : priceOf(watched, prices);
    const cost = (costs[c] = left > 0 ? price / left : Infinity);
    if (cost >= least) continue;
    least = cost;
    cheapest = c;
  }
  return cheapest;
}

/** One sweep. Those who gain most move first, so that room goes to those who are near it. */
export function* rebalance(members: Member[], loads: Loads): Steps<void> {
  const costs: number[] = [];
  const gaining: {own: Choice[]; share: number}[] = [];
  for (let m = 0; m < members.length; m++) {
    if (m % 512 === 511) yield;
    const own = members[m]!.choices;
    if (own.length === 1) continue;
    const least = costs[cheapestOf(own, loads, costs)]!;
    let dearest = 0;
    for (let c = 0; c < own.length; c++) {
      if (costs[c]! > dearest && own[c]!.people > 0) dearest = costs[c]!;
    }
    if (least * WORTH_MOVING < dearest)
      gaining.push({own, share: least / dearest});
  }
  gaining.sort((a, b) => a.share - b.share);

  const changes = new Array<number>(loads.flows.length).fill(0);
  for (let m = 0; m < gaining.length; m++) {
    if (m % SOURCES_A_STEP === SOURCES_A_STEP - 1) yield;
    const {own} = gaining[m]!;
    const cheapest = cheapestOf(own, loads, costs);
    const toBeat = costs[cheapest]! * SAME_COST;
    for (let c = 0; c < own.length; c++) {
      if (costs[c]! > toBeat && own[c]!.people > 0)
        shift(own[c]!, own[cheapest]!, loads, changes);
    }
  }
}

/** Forgets all but the newest of the routes that nobody takes. */
export function dropUnused(members: Member[]): void {
  for (let m = 0; m < members.length; m++) {
    const {choices} = members[m]!;
    let kept = 0;
    for (let c = 0; c < choices.length; c++) {
      if (choices[c]!.people > 0 || c >= choices.length - KEPT_UNUSED)
        choices[kept++] = choices[c]!;
    }
    if (kept < choices.length) choices.length = kept;
  }
}
