import {union, type Region} from './clip';
import {ringMeetsItself} from './crossings';
import type {Point} from './frame';
import {distance} from './planar';

/** A mitre is cut square at this many half-widths from its bend, as in GEOS. */
export const MITRE_LIMIT = 5;
const SAME_POINT_M = 1e-6;
/** The sine of a turn too slight to have a side. */
const NO_TURN = 1e-7;

/** A convex, anticlockwise ring, and its edges on each side of the line. */
type Sides = {ring: Point[]; left: Point[]; right: Point[]};
/** `fromM` and `toM` are distances along the line. */
export type StripPart = Sides & {fromM: number; toM: number};

type Leg = {from: Point; to: Point; length: number; dx: number; dy: number};
/** Where a leg's piece ends: points from its right edge to its left. */
type Cut = Point[];
type Bend = {before: Cut; after: Cut; wedge?: Sides};

function legsOf(line: Point[]): Leg[] {
  const legs: Leg[] = [];
  let from = line[0]!;
  for (let i = 1; i < line.length; i++) {
    const to = line[i]!;
    const length = distance(from, to);
    if (length < SAME_POINT_M) continue;
    const dx = (to.x - from.x) / length;
    const dy = (to.y - from.y) / length;
    legs.push({from, to, length, dx, dy});
    from = to;
  }
  return legs;
}

function offset(at: Point, leg: Leg, ahead: number, left: number): Point {
  return {
    x: at.x + leg.dx * ahead - leg.dy * left,
    y: at.y + leg.dy * ahead + leg.dx * left,
  };
}

function squareCut(at: Point, leg: Leg, half: number): Cut {
  return [offset(at, leg, 0, -half), offset(at, leg, 0, half)];
}

function bendBetween(a: Leg, b: Leg, half: number): Bend {
  const at = a.to;
  const sin = a.dx * b.dy - a.dy * b.dx;
  const cos = a.dx * b.dx + a.dy * b.dy;
  const halfCos = Math.sqrt(Math.max(0, 1 + cos) / 2);
  const pointed = halfCos * MITRE_LIMIT >= 1;
  // How far the right edge runs on past the bend, and the left stops short.
  const overrun = pointed ? (half * sin) / (1 + cos) : Infinity;
  const reach = Math.max(Math.abs(overrun), half * Math.abs(sin));
  if (2 * reach <= Math.min(a.length, b.length)) {
    const cut = [offset(at, a, overrun, -half), offset(at, a, -overrun, half)];
    return {before: cut, after: cut};
  }

  // Too tight to share one slanted cut: square ends, and a wedge outside them.
  const [rightA, leftA] = squareCut(at, a, half) as [Point, Point];
  const [rightB, leftB] = squareCut(at, b, half) as [Point, Point];
  const bend = {before: [rightA, at, leftA], after: [rightB, at, leftB]};
  if (Math.abs(sin) < NO_TURN) return bend;
  const outside = sin > 0 ? -half : half;
  const run = (half * (MITRE_LIMIT - halfCos)) / Math.sqrt((1 - cos) / 2);
  const tip = pointed
    ? [offset(at, a, Math.abs(overrun), outside)]
    : [offset(at, a, run, outside), offset(at, b, -run, outside)];
  const edge = sin > 0 ? [rightA, ...tip, rightB] : [leftA, ...tip, leftB];
  const wedge =
    sin > 0
      ? {ring: [at, ...edge], left: [], right: edge}
      : {ring: [at, ...edge].reverse(), left: edge, right: []};
  return {...bend, wedge};
}

/**
 * Parts that together cover a line's strip: flat ends and mitred bends, also
 * where a closed line meets itself. They are in the line's order, and may overlap.
 */
export function stripParts(line: Point[], widthM: number): StripPart[] {
  const half = widthM / 2;
  const legs = legsOf(line);
  const first = legs[0];
  const last = legs[legs.length - 1];
  if (!first || !last) return [];
  const closed = distance(first.from, last.to) < SAME_POINT_M;
  const closing: Bend = closed
    ? bendBetween(last, first, half)
    : {
        before: squareCut(last.to, last, half),
        after: squareCut(first.from, first, half),
      };

  const parts: StripPart[] = [];
  let start = closing.after;
  let toM = 0;
  legs.forEach((leg, i) => {
    const next = legs[i + 1];
    const {
      before: end,
      after,
      wedge,
    } = next ? bendBetween(leg, next, half) : closing;
    const fromM = toM;
    toM += leg.length;
    parts.push({
      ring: start.slice().reverse().concat(end),
      left: [start[start.length - 1]!, end[end.length - 1]!],
      right: [start[0]!, end[0]!],
      fromM,
      toM,
    });
    if (wedge) parts.push({...wedge, fromM: toM, toM});
    start = after;
  });
  return parts;
}

/** Convex, anticlockwise rings that together cover a line's strip. */
export function stripPieces(line: Point[], widthM: number): Point[][] {
  return stripParts(line, widthM).map(({ring}) => ring);
}

/** The edge of a line's strip. A line that loops leaves a hole. */
export function stripOutline(line: Point[], widthM: number): Region {
  const parts = stripParts(line, widthM);
  if (parts.length < 2) return parts.map(({ring}) => ring);
  // A wedge has no edge on its inner side, which passes through the bend itself.
  const edge = (side: Point[], other: Point[], ring: Point[]): Point[] =>
    side.length > 0 ? side : ring.filter(point => !other.includes(point));
  // Out along the right and back along the left winds once round each part,
  // so only a ring that meets itself needs the slow union.
  const ring = [
    ...parts.flatMap(({right, left, ring}) => edge(right, left, ring)),
    ...parts
      .flatMap(({right, left, ring}) => edge(left, right, ring))
      .reverse(),
  ].filter((point, i, all) => point !== all[i - 1]);
  return ringMeetsItself(ring) ? union([ring]) : [ring];
}
