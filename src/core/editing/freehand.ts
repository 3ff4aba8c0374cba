import {simplify} from '@turf/simplify';

import {frameAt, type Point} from '../geometry/frame';
import {distance, turn} from '../geometry/planar';
import type {Position} from '../plan/records';
import {edgesOf} from './paths';
import {linesMeet, stationsOf} from '../geometry/vectors';

const MOST_CORNERS = 40;
/** The share of the stroke, at its two ends together, that may be overshoot. */
const OVERSHOOT = 0.25;
/** Against the gap left to close, so that a narrow neck is not taken for one. */
const DROP_COST = 0.2;

function simplified(points: Point[], toleranceM: number): Point[] {
  const {coordinates} = simplify(
    {type: 'LineString', coordinates: points.map(({x, y}) => [x, y])},
    {tolerance: toleranceM, highQuality: true},
  );
  return coordinates.length > MOST_CORNERS
    ? simplified(points, toleranceM * 1.5)
    : coordinates.map(([x, y]) => ({x: x!, y: y!}));
}

/** Keeps the stroke between the places where its head and tail come closest. */
function withoutOverrun(points: Point[]): Point[] {
  const stations = stationsOf(points);
  const length = stations.at(-1)!;
  let best = {cost: Infinity, from: 0, to: points.length - 1};
  for (let from = 0; stations[from]! < length * OVERSHOOT; from++) {
    for (let to = points.length - 1; to > from; to--) {
      const dropped = length - (stations[to]! - stations[from]!);
      if (dropped > length * OVERSHOOT) break;
      const cost = distance(points[from]!, points[to]!) + DROP_COST * dropped;
      if (cost < best.cost) best = {cost, from, to};
    }
  }
  return points.slice(best.from, best.to + 1);
}

/** Where the tail crosses the head, keeps only the loop between them. */
function withoutLooseEnds(points: Point[]): Point[] {
  const perimeter = (ring: Point[]): number =>
    stationsOf([...ring, ring[0]!]).at(-1)!;
  const edges = edgesOf({corners: points, closed: true});
  for (let i = edges.length - 1; i >= 0; i--) {
    const [a, b] = edges[i]!;
    for (let j = i + 2; j < edges.length; j++) {
      const [c, d] = edges[j]!;
      const at =
        turn(a, b, c) * turn(a, b, d) < 0 &&
        turn(c, d, a) * turn(c, d, b) < 0 &&
        linesMeet([a, b], [c, d]);
      if (!at) continue;
      const loop = [at, ...points.slice(i + 1, j + 1)];
      if (perimeter(loop) >= perimeter(points) * (1 - OVERSHOOT)) return loop;
    }
  }
  return points;
}

/** The corners of a finger's stroke: few enough to edit, and cleanly closed. */
export function freehandCorners(
  stroke: Position[],
  toleranceM: number,
): Position[] {
  const frame = frameAt(stroke[0]!);
  const points = withoutOverrun(stroke.map(frame.toPoint));
  if (points.length < 4) return points.map(frame.toPosition);
  const corners = simplified(points, toleranceM);
  // An end that has all but reached the start would leave a hook there.
  if (distance(corners[0]!, corners.at(-1)!) < 4 * toleranceM) corners.pop();
  return withoutLooseEnds(corners).map(frame.toPosition);
}
