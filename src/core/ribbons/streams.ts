import type {Route} from '../analysis/results';
import {linkSegments} from '../geometry/closest';
import type {Point} from '../geometry/frame';
import {itemsNear} from '../geometry/nearby';
import {between, boxOf, distance, type Box} from '../geometry/planar';
import type {Steps} from '../steps';
import type {OpenGround} from './openGround';

/** A place on the ground. Streams to different exits share those that their routes bend at, or pass after. */
export type Place = {at: Point; flowPpm: number};

/** A point of a stream. Streams join as rivers do, and each ends at an exit. */
export type Reach = {
  place: Place;
  exitId: string;
  next: Reach | null;
  /** The walk from here to the exit. */
  leftM: number;
  /** The exit, and the gaps with a queue that are still ahead. */
  way: string;
  /** Of all the routes that have joined by here. */
  flowPpm: number;
};

export type Streams = {
  /** Each comes after the one that it flows into. */
  reaches: Reach[];
  /** Where each route joins. */
  entries: Map<Route, Reach>;
};

export type Gap = {line: [Point, Point]; box: Box};

/** A route from one of its bends on. */
type Tail = {
  at: Point;
  rest: Tail | null;
  leftM: number;
  gaps: {gap: number; leftM: number}[];
  /** The longer tails that end in this one. */
  before?: Map<number, Tail>;
};

/** In steps: how far a route is moved to join a stream, and how much its walk may change. */
const JOIN_STEPS = 2;
const DETOUR_STEPS = 0.9;
/** A route that grazes a gap's post goes through the gap. */
const GRAZE_M = 0.01;

const keyOf = ({x, y}: Point): number => x + y * 100003.7;

function tailFinder(gaps: Gap[]): (path: Point[]) => Tail {
  const numbered = gaps.map((gap, number) => ({...gap, number}));
  const doors = new Map<number, Tail>();

  function tailFrom(at: Point, rest: Tail | null): Tail {
    if (!rest) return {at, rest, leftM: 0, gaps: []};
    const passed = itemsNear(numbered, boxOf([at, rest.at], GRAZE_M))
      .filter(({number}) => !rest.gaps.some(({gap}) => gap === number))
      .flatMap(({line, number}) => {
        const {from, length} = linkSegments(at, rest.at, ...line);
        const leftM = rest.leftM + distance(from, rest.at);
        return length < GRAZE_M ? {gap: number, leftM} : [];
      });
    return {
      at,
      rest,
      leftM: rest.leftM + distance(at, rest.at),
      gaps: [...rest.gaps, ...passed].sort((a, b) => a.gap - b.gap),
    };
  }

  return path => {
    let tail: Tail | null = null;
    for (let i = path.length - 1; i > 0; i--) {
      const known: Map<number, Tail> = tail
        ? (tail.before ??= new Map())
        : doors;
      const key = keyOf(path[i]!);
      if (!known.has(key)) known.set(key, tailFrom(path[i]!, tail));
      tail = known.get(key)!;
    }
    return tailFrom(path[0]!, tail);
  };
}

/** A route's bends, and points between them no more than a step apart. */
function* pointsAlong(
  exitId: string,
  start: Tail,
  stepM: number,
): Iterable<{at: Point; leftM: number; way: string; isPastBend: boolean}> {
  for (let tail: Tail | null = start; tail; tail = tail.rest) {
    const to = tail.rest ?? tail;
    const legM = tail.leftM - to.leftM;
    const count = Math.max(1, Math.ceil(legM / stepM));
    for (let i = 0; i < count; i++) {
      const leftM = tail.leftM - (legM * i) / count;
      const ahead = tail.gaps.filter(gap => gap.leftM <= leftM + GRAZE_M);
      yield {
        at: between(tail.at, to.at, i / count),
        leftM,
        way: `${exitId} ${ahead.map(({gap}) => gap)}`,
        isPastBend: tail !== start,
      };
    }
  }
}

/**
 * Follows each route, the longest first, until it comes in sight of a stream
 * that goes the same way. From there on its flow is that stream's.
 */
export function* streamsOf(
  routes: Route[],
  gaps: Gap[],
  {isClear}: OpenGround,
  stepM: number,
): Steps<Streams> {
  const joinM = JOIN_STEPS * stepM;
  const tailOf = tailFinder(gaps);
  const places = new Map<number, Place>();
  const reaches: Reach[] = [];
  const entries = new Map<Route, Reach>();
  /** By way, and then by square of a grid. */
  const grids = new Map<string, Map<number, Reach[]>>();
  const squareOf = ({x, y}: Point, dx = 0, dy = 0): number =>
    keyOf({x: Math.floor(x / joinM) + dx, y: Math.floor(y / joinM) + dy});

  function streamNear(at: Point, leftM: number, way: string): Reach | null {
    const grid = grids.get(way);
    if (!grid) return null;
    const near: {reach: Reach; offM: number}[] = [];
    for (let square = 0; square < 9; square++) {
      const key = squareOf(at, (square % 3) - 1, Math.floor(square / 3) - 1);
      for (const reach of grid.get(key) ?? []) {
        const offM = distance(at, reach.place.at);
        const detourM = Math.abs(offM + reach.leftM - leftM);
        if (offM <= joinM && detourM <= DETOUR_STEPS * stepM)
          near.push({reach, offM});
      }
    }
    near.sort((a, b) => a.offM - b.offM);
    return near.find(({reach}) => isClear(at, reach.place.at))?.reach ?? null;
  }

  function add(reach: Reach): Reach {
    if (!grids.has(reach.way)) grids.set(reach.way, new Map());
    const grid = grids.get(reach.way)!;
    const square = squareOf(reach.place.at);
    grid.set(square, [...(grid.get(square) ?? []), reach]);
    reaches.push(reach);
    return reach;
  }

  for (const route of [...routes].sort((a, b) => b.walkMin - a.walkMin)) {
    if (entries.size % 32 === 0) yield;
    const {exitId} = route;
    const own = [];
    let next: Reach | null = null;
    for (const point of pointsAlong(exitId, tailOf(route.path), stepM)) {
      next = streamNear(point.at, point.leftM, point.way);
      if (next && own.length === 0) break;
      own.push(point);
      if (next) break;
    }
    for (const {at, leftM, way, isPastBend} of own.reverse()) {
      const place = places.get(keyOf(at)) ?? {at, flowPpm: 0};
      if (isPastBend) places.set(keyOf(at), place);
      next = add({place, exitId, next, leftM, way, flowPpm: 0});
    }
    next!.flowPpm += route.flowPpm;
    entries.set(route, next!);
  }

  for (let i = reaches.length - 1; i >= 0; i--) {
    const {place, next, flowPpm} = reaches[i]!;
    if (next) next.flowPpm += flowPpm;
    if (next?.place !== place) place.flowPpm += flowPpm;
  }
  return {reaches, entries};
}
