import FlatQueue from 'flatqueue';

import type {Point} from '../../geometry/frame';
import type {Box} from '../../geometry/planar';
import {finish, type Steps} from '../../steps';
import {crossingFinder, type Segment} from './crossings';

/** The openings that one leg of a walk passes. The other keys are scratch space for `flows/tally.ts`. */
export type Crossing = {
  openings: number[];
  mark: number;
  place: number;
  pickMark: number;
  picked: number[];
};

export const crossingOf = (openings: number[]): Crossing => ({
  openings,
  mark: 0,
  place: 0,
  pickMark: 0,
  picked: openings,
});

/** The straight legs between a point and the nodes that it sees. */
export type Legs = {
  at: Point;
  others: number[];
  lengthsM: number[];
  /** Filled in by `crossedOn`, as it is needed. */
  crossed: (Crossing | undefined)[];
};

export type Graph = {
  /** Each node's legs are those that lead to it. */
  nodes: Legs[];
  sections: Segment[];
  /** Nodes far outside every obstacle. */
  openGround: number[];
  /** The cross-sections that one of the legs crosses. */
  crossedOn: (legs: Legs, leg: number) => Crossing;
};

/** What it costs to take a leg, its length aside. */
export type Pricing = (legs: Legs, leg: number) => number;

/** Where a walk may end, what ending there costs, and what lies on the way on. */
export type End<Owner> = {
  node: number;
  price: number;
  restM: number;
  crossed: number[];
  owner: Owner;
};

/** The nodes of a walk, first to last. Walks share their later parts. */
export type Path = {node: number; rest: Path | null};
export type Walk<Owner> = {
  lengthM: number;
  crossings: Crossing[];
  path: Path;
  owner: Owner;
};

/**
 * Dijkstra's search back from some ends, for the least price + `perM` × length.
 * It goes only as far as it is asked to. Starting again forgets the last search.
 */
export type Search<Owner> = {
  start: (ends: End<Owner>[], pricing: Pricing | null, perM: number) => void;
  /** Settles every node that costs no more than this. */
  settle: (cost: number) => void;
  /** The same, roughly and for the last time, for walks that start in a box. */
  settleFrom: (box: Box, cost: number) => Steps<void>;
  /** The leg that starts the cheapest walk, or -1. */
  cheapestLeg: (legs: Legs) => number;
  priceOn: Pricing;
  walkFrom: (node: number) => Walk<Owner>;
  /** By node. A cost is Infinity, and the others stale, until the node is reached. */
  costs: readonly number[];
  prices: readonly number[];
  lengthsM: readonly number[];
  ends: readonly End<Owner>[];
};

/** A rough search takes walks that differ by less than this as equal. */
const ROUGH_M = 2;
const NODES_A_STEP = 256;
/** How much farther to search while no walk is known at all. */
const FIRST_REACH_M = 50;

export function priceOf(crossed: number[], prices: number[]): number {
  let price = 0;
  for (let i = 0; i < crossed.length; i++) price += prices[crossed[i]!]!;
  return price;
}

/**
 * Prices legs by the cross-sections that they cross; one of Infinity is shut.
 * Few have a price, and a long leg crosses hundreds, so only those few are looked for.
 */
export function pricingOf(
  {nodes, sections}: Graph,
  prices: number[],
): Pricing | null {
  const priced: number[] = [];
  for (let i = 0; i < sections.length; i++) if (prices[i]! > 0) priced.push(i);
  if (priced.length === 0) return null;
  const ownPrices = priced.map(section => prices[section]!);
  const find = finish(
    crossingFinder(priced.map(section => sections[section]!)),
  );
  const known = new Map<Legs, (number | undefined)[]>();
  let last: Legs | undefined;
  let own: (number | undefined)[] = [];
  return (legs, leg) => {
    if (legs !== last) {
      own = known.get((last = legs)) ?? new Array(legs.others.length);
      known.set(legs, own);
    }
    return (own[leg] ??= priceOf(
      find(legs.at, nodes[legs.others[leg]!]!.at),
      ownPrices,
    ));
  };
}

function distanceToBox({x, y}: Point, {minX, minY, maxX, maxY}: Box): number {
  const dx = x < minX ? minX - x : x > maxX ? x - maxX : 0;
  const dy = y < minY ? minY - y : y > maxY ? y - maxY : 0;
  return Math.sqrt(dx * dx + dy * dy);
}

export function createSearch<Owner>({nodes, crossedOn}: Graph): Search<Owner> {
  const byNode = <Value>(value: Value): Value[] =>
    new Array<Value>(nodes.length).fill(value);
  const costs = byNode(Infinity);
  const prices = byNode(0);
  const lengthsM = byNode(0);
  const ends = byNode<End<Owner>>(null!);
  const onward = byNode(-1);
  const onwardLeg = byNode(-1);
  const walks = byNode<Walk<Owner> | null>(null);
  const queue = new FlatQueue<number>();
  let reached: number[] = [];
  let pricing: Pricing | null = null;
  let perM = 1;
  let settled = 0;

  const priceOn: Pricing = (legs, leg) => (pricing ? pricing(legs, leg) : 0);

  function start(from: End<Owner>[], by: Pricing | null, each: number): void {
    for (let i = 0; i < reached.length; i++) {
      costs[reached[i]!] = Infinity;
      walks[reached[i]!] = null;
    }
    reached = [];
    queue.clear();
    pricing = by;
    perM = each;
    settled = -1;
    for (const end of from) {
      const {node, price, restM} = end;
      const cost = price + perM * restM;
      if (cost >= costs[node]!) continue;
      reached.push(node);
      costs[node] = cost;
      prices[node] = price;
      lengthsM[node] = restM;
      ends[node] = end;
      onward[node] = -1;
      queue.push(node, cost);
    }
  }

  /** Returns false if it stopped for having settled `most` nodes. */
  function settle(limit: number, from?: Box, most = Infinity): boolean {
    const slack = from ? perM * ROUGH_M : 0;
    const known = costs;
    const each = perM;
    for (let count = 0; queue.length > 0; count++) {
      if (count === most) return false;
      const cost = queue.peekValue()!;
      if (cost > limit) break;
      const node = queue.pop()!;
      if (cost > known[node]!) continue;
      const legs = nodes[node]!;
      const {others, lengthsM: steps} = legs;
      for (let leg = others.length - 1; leg >= 0; leg--) {
        const other = others[leg]!;
        const atLeast = cost + each * steps[leg]!;
        // Most legs lose on length alone, and so never have to be priced.
        const toBeat = known[other]! - slack;
        if (atLeast >= toBeat) continue;
        if (
          from &&
          atLeast + each * distanceToBox(nodes[other]!.at, from) > limit
        )
          continue;
        const price = pricing === null ? 0 : pricing(legs, leg);
        if (atLeast + price >= toBeat) continue;
        if (known[other] === Infinity) reached.push(other);
        known[other] = atLeast + price;
        prices[other] = prices[node]! + price;
        lengthsM[other] = lengthsM[node]! + steps[leg]!;
        ends[other] = ends[node]!;
        onward[other] = node;
        onwardLeg[other] = leg;
        queue.push(other, atLeast + price);
      }
    }
    settled = queue.peekValue() ?? Infinity;
    return true;
  }

  function* settleFrom(box: Box, cost: number): Steps<void> {
    while (!settle(cost, box, NODES_A_STEP)) yield;
  }

  function cheapestLeg(legs: Legs): number {
    const {others, lengthsM: steps} = legs;
    for (;;) {
      let least = Infinity;
      let best = -1;
      for (let leg = 0; leg < others.length; leg++) {
        const atLeast = costs[others[leg]!]! + perM * steps[leg]!;
        if (atLeast >= least) continue;
        const cost = atLeast + priceOn(legs, leg);
        if (cost >= least) continue;
        least = cost;
        best = leg;
      }
      if (least <= settled) return best;
      settle(best >= 0 ? least : 2 * settled + FIRST_REACH_M * perM);
    }
  }

  function walkFrom(first: number): Walk<Owner> {
    const unknown: number[] = [];
    for (let node = first; node >= 0 && !walks[node]; node = onward[node]!) {
      unknown.push(node);
    }
    for (let i = unknown.length - 1; i >= 0; i--) {
      const node = unknown[i]!;
      const next = onward[node]!;
      const rest = next < 0 ? null : walks[next]!;
      walks[node] = {
        lengthM: lengthsM[node]!,
        crossings: rest
          ? [crossedOn(nodes[next]!, onwardLeg[node]!)].concat(rest.crossings)
          : [crossingOf(ends[node]!.crossed)],
        path: {node, rest: rest && rest.path},
        owner: ends[node]!.owner,
      };
    }
    return walks[first]!;
  }

  return {
    start,
    settle,
    settleFrom,
    cheapestLeg,
    priceOn,
    walkFrom,
    costs,
    prices,
    lengthsM,
    ends,
  };
}

export function pointsOf({nodes}: Graph, from: Point, path: Path): Point[] {
  const points = [{x: from.x, y: from.y}];
  for (let part: Path | null = path; part; part = part.rest) {
    const {x, y} = nodes[part.node]!.at;
    points.push({x, y});
  }
  return points;
}
