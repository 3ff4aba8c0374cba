import type {Point} from './frame';
import {between, distance, nearestOnSegment, turn, type Box} from './planar';

/** The shortest line from one shape to another. */
export type Link = {from: Point; to: Point; length: number};

const link = (from: Point, to: Point): Link => ({
  from,
  to,
  length: distance(from, to),
});
const shorter = (a: Link, b: Link): Link => (b.length < a.length ? b : a);

export function linkSegments(a: Point, b: Point, c: Point, d: Point): Link {
  const shortest = shorter(
    shorter(
      link(a, nearestOnSegment(a, c, d)),
      link(b, nearestOnSegment(b, c, d)),
    ),
    shorter(
      link(nearestOnSegment(c, a, b), c),
      link(nearestOnSegment(d, a, b), d),
    ),
  );
  const sideA = turn(c, d, a);
  const sideB = turn(c, d, b);
  if (sideA * sideB >= 0) return shortest;
  // Measured, not assumed: for segments in one line the sides are only noise.
  const crossing = between(a, b, sideA / (sideA - sideB));
  return shorter(shortest, link(crossing, nearestOnSegment(crossing, c, d)));
}

/** Between the edges of two open rings. Two points stand for one segment. */
export function linkRings(one: Point[], other: Point[]): Link {
  let shortest = link(one[0]!, other[0]!);
  for (let i = one.length === 2 ? 1 : 0; i < one.length; i++) {
    const a = one[(i || one.length) - 1]!;
    for (let j = other.length === 2 ? 1 : 0; j < other.length; j++) {
      const c = other[(j || other.length) - 1]!;
      shortest = shorter(shortest, linkSegments(a, one[i]!, c, other[j]!));
    }
  }
  return shortest;
}

export function boxDistance(a: Box, b: Box): number {
  const dx = Math.max(0, a.minX - b.maxX, b.minX - a.maxX);
  const dy = Math.max(0, a.minY - b.maxY, b.minY - a.maxY);
  return Math.sqrt(dx * dx + dy * dy);
}
