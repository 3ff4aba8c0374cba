import {orient2d} from 'robust-predicates';

import type {Point} from './frame';
import {nearby} from './nearby';
import {boxOf, distance, turn} from './planar';

/** Degrees are rounded in files, so a spike is never exactly flat in metres. */
const SPIKE_WIDTH_M = 1e-5;
const SPIKE_LENGTH_M = 1e-3;

function side(a: Point, b: Point, c: Point): number {
  return Math.sign(orient2d(a.x, a.y, b.x, b.y, c.x, c.y));
}

/** Exact for segments whose boxes meet. Touching counts. */
function segmentsMeet(a: Point, b: Point, c: Point, d: Point): boolean {
  return (
    side(a, b, c) * side(a, b, d) <= 0 && side(c, d, a) * side(c, d, b) <= 0
  );
}

function doublesBack(a: Point, b: Point, c: Point): boolean {
  if ((b.x - a.x) * (c.x - b.x) + (b.y - a.y) * (c.y - b.y) >= 0) return false;
  const out = distance(a, b);
  const back = distance(b, c);
  return (
    Math.min(out, back) > SPIKE_LENGTH_M &&
    Math.abs(turn(a, b, c)) < SPIKE_WIDTH_M * Math.max(out, back)
  );
}

/** Whether an open ring crosses, touches or runs back along itself. */
export function ringMeetsItself(ring: Point[]): boolean {
  const count = ring.length;
  if (count < 4) return false;
  const edges = ring.map((from, i) => {
    const to = ring[(i + 1) % count]!;
    return {from, to, box: boxOf([from, to])};
  });
  return edges.some(
    ({from, to, box}, i) =>
      doublesBack(from, to, ring[(i + 2) % count]!) ||
      nearby(edges, box).some(
        j =>
          j > i + 1 &&
          j - i < count - 1 &&
          segmentsMeet(from, to, edges[j]!.from, edges[j]!.to),
      ),
  );
}
