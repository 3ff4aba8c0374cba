import FlatQueue from 'flatqueue';

import type {Point} from '../../geometry/frame';

/** The straight legs between a point and the nodes that it sees. */
export type Legs = {
  at: Point;
  others: number[];
  lengthsM: number[];
  /** Filled in by `crossedOn`, as it is needed. */
  crossed: (number[] | undefined)[];
};

export type Graph = {
  /** Each node's legs are those that lead to it. */
  nodes: Legs[];
  /** The cross-sections that one of the legs crosses. */
  crossedOn: (legs: Legs, leg: number) => number[];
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
  lengthM: number;
  crossed: number[];
  path: Path;
  owner: Owner;
};

/**
 * Dijkstra's search back from some ends, for the least price + `perM` × length.
 * It goes only as far as it is asked to. Starting again forgets the last search.
 */
export type Search<Owner> = {
  /** `prices` is by cross-section; one of Infinity is shut. */
  start: (ends: End<Owner>[], prices: number[] | null, perM: number) => void;
  /** Settles every node that costs no more than this. */
  settle: (cost: number) => void;
  /** The leg that starts the cheapest walk, or -1. */
  cheapestLeg: (legs: Legs) => number;
  priceOn: (legs: Legs, leg: number) => number;
  walkFrom: (node: number) => Walk<Owner>;
  /** By node. A cost is Infinity, and the others stale, until the node is reached. */
  costs: readonly number[];
  prices: readonly number[];
  lengthsM: readonly number[];
  ends: readonly End<Owner>[];
};

/** How much farther to search while no walk is known at all. */
const FIRST_REACH_M = 50;

export function priceOf(crossed: number[], prices: number[]): number {
  let price = 0;
  for (let i = 0; i < crossed.length; i++) price += prices[crossed[i]!]!;
  return price;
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
  let sectionPrices: number[] | null = null;
  let perM = 1;
  let settled = 0;

  const priceOn = (legs: Legs, leg: number): number =>
    sectionPrices
      ? priceOf(legs.crossed[leg] ?? crossedOn(legs, leg), sectionPrices)
      : 0;

  function start(from: End<Owner>[], by: number[] | null, each: number): void {
    for (let i = 0; i < reached.length; i++) {
      costs[reached[i]!] = Infinity;
      walks[reached[i]!] = null;
    }
    reached = [];
    queue.clear();
    sectionPrices = by;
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

  function settle(limit: number): void {
    const known = costs;
    const each = perM;
    while (queue.length > 0) {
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
        if (atLeast >= known[other]!) continue;
        const price = priceOn(legs, leg);
        if (atLeast + price >= known[other]!) continue;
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
        crossed: rest
          ? crossedOn(nodes[next]!, onwardLeg[node]!).concat(rest.crossed)
          : ends[node]!.crossed,
        path: {node, rest: rest && rest.path},
        owner: ends[node]!.owner,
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
