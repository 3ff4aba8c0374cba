import {linkSegments, type Link} from '../../geometry/closest';
import type {Frame, Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {
  between,
  boxOf,
  distance,
  nearestOnSegment,
  type Box,
} from '../../geometry/planar';
import {heading, leftOf, step} from '../../geometry/vectors';
import {groupBy} from '../../lists';
import type {Steps} from '../../steps';
import type {Strip} from '../ground/shapes';
import {OFF_GROUND, type Mesh} from '../paths/mesh';
import {OUTSIDE} from '../paths/rooms';
import {WIDTH_MARGIN_M, withoutEnds} from './centreLine';
import type {BrokenWay} from './figures';
import {solidOn, type Solid} from './solids';
import type {VehicleGround} from './vehicleGround';

type Wall = {a: Point; b: Point; box: Box; room: number};

const SPACING_M = 1;
/** Of two breaks, the one to show is the shorter, and the nearer to an end of a corridor. */
const PER_M_FROM_END = 0.25;
const OFF_MIDDLE_M = 0.5;

/**
 * The room from which the disc can stand in the lane: `OUTSIDE` if any does, and
 * null if it fits nowhere. Its clear width tells whether it can then go all along.
 */
export function* roomOf(
  {fit, widthM}: VehicleGround,
  lane: Strip,
): Steps<number | null> {
  const inner = withoutEnds(lane.line, WIDTH_MARGIN_M);
  const line = inner.length > 0 ? inner : lane.line;
  const playM = (lane.widthM - widthM) / 2;
  const offsetsM = playM > 0 ? [0, playM, -playM] : [0];
  let room: number | null = null;
  for (let leg = 1; leg < line.length; leg++) {
    const [a, b] = [line[leg - 1]!, line[leg]!];
    const across = leftOf(heading(a, b));
    const count = Math.max(1, Math.ceil(distance(a, b) / SPACING_M));
    for (let i = 0; i <= count; i++) {
      if (i % 32 === 0) yield;
      for (const offM of offsetsM) {
        const spot = fit(step(between(a, b, i / count), across, offM), widthM);
        if (spot?.face.room === OUTSIDE) return OUTSIDE;
        room ??= spot && spot.face.room;
      }
    }
  }
  return room;
}

function wallsByRoom({edges}: Mesh): Map<number, Wall[]> {
  const walls = edges
    .filter(
      ({covers, twin, face}) => covers & OFF_GROUND && twin && face.room >= 0,
    )
    .map(({from: a, next: {from: b}, face: {room}}) => ({
      a,
      b,
      box: boxOf([a, b]),
      room,
    }));
  return groupBy(walls, ({room}) => room);
}

function* breakBetween(
  own: Wall[],
  outside: Wall[],
  ends: Point[],
): Steps<Link> {
  const awayCost = (from: (end: Point) => Point): number =>
    PER_M_FROM_END * Math.min(...ends.map(end => distance(end, from(end))));
  const walls = own
    .map(wall => ({
      ...wall,
      atLeast: awayCost(end => nearestOnSegment(end, wall.a, wall.b)),
    }))
    .sort((one, other) => one.atLeast - other.atLeast);
  let best: Link = {from: ends[0]!, to: ends[0]!, length: 0};
  let least = Infinity;
  const consider = (link: Link, extra: number): void => {
    const cost = link.length + extra + awayCost(() => link.from);
    if (cost < least) [best, least] = [link, cost];
  };
  for (const {a, b, atLeast} of walls) {
    if (atLeast >= least) break;
    const middle = between(a, b, 0.5);
    for (const other of itemsNear(outside, boxOf([a, b], least - atLeast))) {
      consider(linkSegments(middle, middle, other.a, other.b), 0);
      consider(linkSegments(a, b, other.a, other.b), OFF_MIDDLE_M);
    }
    yield;
  }
  return best;
}

/** Where the way in is broken, for lanes that share a room other than `OUTSIDE`. */
export function createBreakFinder(
  {mesh, fit}: VehicleGround,
  solids: Solid[],
  {toPosition}: Frame,
): (room: number | null, lanes: Strip[]) => Steps<BrokenWay> {
  let walls: Map<number, Wall[]> | undefined;
  return function* (room, lanes) {
    walls ??= wallsByRoom(mesh);
    const {from, to} = yield* breakBetween(
      (room !== null && walls.get(room)) || [],
      walls.get(OUTSIDE) ?? [],
      lanes.flatMap(({line}) => [line[0]!, line.at(-1)!]),
    );
    const middle = between(from, to, 0.5);
    const solid = solidOn(
      solids,
      between(from, to, 0.01),
      between(from, to, 0.99),
    );
    return {
      at: toPosition(middle),
      line: [toPosition(from), toPosition(to)],
      blocker: solid?.blocker ?? null,
      cause: solid ? 'blocked' : fit(middle, 0) ? 'narrow' : 'crowd',
    };
  };
}
