import type {Frame, Point} from '../geometry/frame';
import {distance, nearestOnSegment} from '../geometry/planar';
import type {Position} from '../plan/records';
import {
  dot,
  heading,
  leftOf,
  linesMeet,
  minus,
  ORIGIN,
  step,
} from '../geometry/vectors';

/** A place to snap to, and the lines that show why. */
export type Candidate = {at: Point; guides: [Point, Point][]};

/** An edge whose end, the pivot, is joined to the point being placed. */
export type Leg = [from: Position, pivot: Position];

type Line = [Point, Point];

/**
 * Places that make a right angle with a leg: `feet` anywhere along its square
 * line, `crossings` where that line meets another one or an edge.
 */
export function squarePlaces(
  legs: Leg[],
  frame: Frame,
  onEdges: Candidate[],
): {feet: Candidate[]; crossings: Candidate[]} {
  const lines = legs.map((leg): Line => {
    const pivot = frame.toPoint(leg[1]);
    const square = leftOf(heading(frame.toPoint(leg[0]), pivot));
    return [pivot, step(pivot, square, 1)];
  });
  const feet: Candidate[] = [];
  const crossings: Candidate[] = [];
  lines.forEach((line, i) => {
    const [pivot] = line;
    const along = heading(...line);
    const foot = step(pivot, along, dot(minus(ORIGIN, pivot), along));
    feet.push({at: foot, guides: [[pivot, foot]]});
    for (const other of lines.slice(i + 1)) {
      const at = linesMeet(line, other);
      if (!at) continue;
      crossings.push({at, guides: [line, other].map(([from]) => [from, at])});
    }
    for (const edge of onEdges.flatMap(({guides}) => guides)) {
      const at = linesMeet(line, edge);
      if (at && distance(at, nearestOnSegment(at, ...edge)) < 1e-6) {
        crossings.push({at, guides: [[pivot, at], edge]});
      }
    }
  });
  return {feet, crossings};
}

/** The legs on each side of the corner at `index`, which need not exist yet. */
export function legsAround(
  corners: Position[],
  index: number,
  closed: boolean,
): Leg[] {
  const count = Math.max(corners.length, index + 1);
  const at = (offset: number): Position | undefined =>
    corners[closed ? (index + offset + count) % count : index + offset];
  const pairs = [
    [at(-2), at(-1)],
    [at(2), at(1)],
  ];
  return count < 3 ? [] : pairs.filter((leg): leg is Leg => leg.every(Boolean));
}
