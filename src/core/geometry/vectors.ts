import {RADIANS, type Point} from './frame';
import {distance} from './planar';

export const ORIGIN: Point = {x: 0, y: 0};
export const EAST: Point = {x: 1, y: 0};

export const minus = (a: Point, b: Point): Point => ({
  x: a.x - b.x,
  y: a.y - b.y,
});

export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;

/** A quarter turn anticlockwise. */
export const leftOf = ({x, y}: Point): Point => ({x: -y, y: x});

export function step(from: Point, direction: Point, length: number): Point {
  return {x: from.x + direction.x * length, y: from.y + direction.y * length};
}

/** The unit vector from `a` to `b`; east when they are one point. */
export function heading(a: Point, b: Point): Point {
  const x = b.x - a.x;
  const y = b.y - a.y;
  const length = Math.sqrt(x * x + y * y);
  return length > 0 ? {x: x / length, y: y / length} : EAST;
}

/** Degrees clockwise from north. */
export const bearing = ({x, y}: Point): number => Math.atan2(x, y) / RADIANS;

/** Where the endless lines through a, b and through c, d meet. */
export function linesMeet(
  [a, b]: [Point, Point],
  [c, d]: [Point, Point],
): Point | null {
  const along = heading(a, b);
  const normal = leftOf(heading(c, d));
  const slope = dot(along, normal);
  if (Math.abs(slope) < 1e-6) return null;
  return step(a, along, dot(minus(c, a), normal) / slope);
}

/** How far along the line each of its points is. */
export function stationsOf(line: Point[]): number[] {
  let length = 0;
  return line.map(
    (point, i) => (length += distance(line[i - 1] ?? point, point)),
  );
}

/** The first of the items with the lowest score. */
export function least<Item>(
  items: Item[],
  score: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let lowest = Infinity;
  for (let i = 0; i < items.length; i++) {
    const value = score(items[i]!);
    if (!(value < lowest)) continue;
    best = items[i];
    lowest = value;
  }
  return best;
}
