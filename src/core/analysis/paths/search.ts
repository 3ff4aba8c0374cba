import FlatQueue from 'flatqueue';

import type {Point} from '../../geometry/frame';
import type {Box} from '../../geometry/planar';
import type {Segment} from './crossings';
import type {Pricing} from './pricing';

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
  node: number;
  rest: Walk<Owner> | null;
  /** Which of the next node's legs leads to it. */
  leg: number;
  lengthM: number;
  end: End<Owner>;
  /** Filled in by `crossingsOn`, as it is needed. */
  crossings: Crossing[] | null;
};

/** Leg by leg, and last what the end passes. */
export function crossingsOn(graph: Graph, walk: Walk<unknown>): Crossing[] {
  const unknown: Walk<unknown>[] = [];
  for (
    let part: typeof walk | null = walk;
    part && !part.crossings;
    part = part.rest
  )
    unknown.push(part);
  for (let i = unknown.length - 1; i >= 0; i--) {
    const {rest, leg, end} = unknown[i]!;
    unknown[i]!.crossings = rest
      ? [graph.crossedOn(graph.nodes[rest.node]!, leg)].concat(rest.crossings!)
      : [crossingOf(end.crossed)];
  }
  return walk.crossings!;
}

/**
 * Dijkstra's search back from some ends, for the least price + `perM` × length.
 * It goes only as far as it is asked to. Starting again forgets the last search.
 */
export type Search<Owner> = {
  /** If every walk will start `within` a box, it heads that way first, as A* does. */
  start: (
    ends: End<Owner>[],
    pricing: Pricing | null,
    perM: number,
    within?: Box,
  ) => void;
  /** Finds every walk that costs no more than this. */
  settle: (cost: number) => void;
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

/** Nodes this close in cost wait in one bucket, in no order, which spares the heap (Dial, 1969). */
const BUCKET_M = 5;
/** How much farther to search while no walk is known at all. */
const FIRST_REACH_M = 50;

export function createSearch<Owner>({nodes}: Graph): Search<Owner> {
  const byNode = <Value>(value: Value): Value[] =>
    new Array<Value>(nodes.length).fill(value);
  const costs = byNode(Infinity);
  const prices = byNode(0);
  const lengthsM = byNode(0);
  const ends = byNode<End<Owner>>(null!);
  const onward = byNode(-1);
  const onwardLeg = byNode(-1);
  const walks = byNode<Walk<Owner> | null>(null);
  const isWaiting = byNode(false);
  const buckets = new Map<number, number[]>();
  const ranks = new FlatQueue<number>();
  let reached: number[] = [];
  let pricing: Pricing | null = null;
  let perM = 1;
  let box: Box | undefined;

  const priceOn: Pricing = (legs, leg) => (pricing ? pricing(legs, leg) : 0);

  /** Every walk that costs less than this has been found. */
  const settled = (): number => (ranks.peek() ?? Infinity) * perM * BUCKET_M;

  function reach(node: number, cost: number): void {
    if (costs[node] === Infinity) reached.push(node);
    costs[node] = cost;
    isWaiting[node] = true;
    let atLeastM = cost / perM;
    if (box !== undefined) {
      const {x, y} = nodes[node]!.at;
      const dx = x < box.minX ? box.minX - x : x > box.maxX ? x - box.maxX : 0;
      const dy = y < box.minY ? box.minY - y : y > box.maxY ? y - box.maxY : 0;
      if (dx + dy > 0) atLeastM += Math.sqrt(dx * dx + dy * dy);
    }
    const rank = Math.floor(atLeastM / BUCKET_M);
    const bucket = buckets.get(rank);
    if (bucket !== undefined) {
      bucket.push(node);
    } else {
      buckets.set(rank, [node]);
      ranks.push(rank, rank);
    }
  }

  const start: Search<Owner>['start'] = (from, by, each, within) => {
    for (let i = 0; i < reached.length; i++) {
      costs[reached[i]!] = Infinity;
      walks[reached[i]!] = null;
    }
    reached = [];
    buckets.clear();
    ranks.clear();
    pricing = by;
    perM = each;
    box = within;
    for (let i = 0; i < from.length; i++) {
      const {node, price, restM} = from[i]!;
      const cost = price + perM * restM;
      if (cost >= costs[node]!) continue;
      reach(node, cost);
      prices[node] = price;
      lengthsM[node] = restM;
      ends[node] = from[i]!;
      onward[node] = -1;
    }
  };

  function settle(limit: number): void {
    const known = costs;
    const each = perM;
    while (ranks.length > 0 && settled() <= limit) {
      const rank = ranks.pop()!;
      const bucket = buckets.get(rank)!;
      for (let i = 0; i < bucket.length; i++) {
        const node = bucket[i]!;
        if (!isWaiting[node]) continue;
        isWaiting[node] = false;
        const cost = known[node]!;
        const legs = nodes[node]!;
        const {others, lengthsM: steps} = legs;
        for (let leg = others.length - 1; leg >= 0; leg--) {
          const other = others[leg]!;
          const atLeast = cost + each * steps[leg]!;
          // Most legs lose on length alone, and so never have to be priced.
          if (atLeast >= known[other]!) continue;
          const price = pricing === null ? 0 : pricing(legs, leg);
          if (atLeast + price >= known[other]!) continue;
          reach(other, atLeast + price);
          prices[other] = prices[node]! + price;
          lengthsM[other] = lengthsM[node]! + steps[leg]!;
          ends[other] = ends[node]!;
          onward[other] = node;
          onwardLeg[other] = leg;
        }
      }
      buckets.delete(rank);
    }
  }

  function cheapestLeg(legs: Legs): number {
    const {others, lengthsM: steps} = legs;
    const known = costs;
    const each = perM;
    for (;;) {
      let least = Infinity;
      let best = -1;
      for (let leg = 0; leg < others.length; leg++) {
        const atLeast = known[others[leg]!]! + each * steps[leg]!;
        if (atLeast >= least) continue;
        const cost = pricing === null ? atLeast : atLeast + pricing(legs, leg);
        if (cost >= least) continue;
        least = cost;
        best = leg;
      }
      if (least <= settled()) return best;
      settle(best >= 0 ? least : 2 * settled() + FIRST_REACH_M * perM);
    }
  }

  /** Its length is added up from its own legs, so that it is always a real walk's. */
  function walkFrom(first: number): Walk<Owner> {
    if (walks[first]) return walks[first];
    const unknown: number[] = [];
    for (let node = first; node >= 0 && !walks[node]; node = onward[node]!) {
      unknown.push(node);
    }
    for (let i = unknown.length - 1; i >= 0; i--) {
      const node = unknown[i]!;
      const next = onward[node]!;
      const rest = next < 0 ? null : walks[next]!;
      const leg = onwardLeg[node]!;
      walks[node] = {
        node,
        rest,
        leg,
        lengthM: rest
          ? nodes[next]!.lengthsM[leg]! + rest.lengthM
          : ends[node]!.restM,
        end: rest ? rest.end : ends[node]!,
        crossings: null,
      };
    }
    return walks[first]!;
  }

  return {
    start,
    settle,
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
