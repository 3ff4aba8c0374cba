import {frameAt, type Point} from '../geometry/frame';
import {distance, signedArea, turn} from '../geometry/planar';
import {simplified} from '../geometry/simplify';
import {sumOf} from '../lists';
import type {Position} from '../plan/records';
import {edgesOf} from './paths';
import {
  heading,
  leftOf,
  linesMeet,
  stationsOf,
  step,
} from '../geometry/vectors';

const MOST_CORNERS = 40;
/** The share of the stroke, at its two ends together, that may be overshoot. */
const OVERSHOOT = 0.25;
/** Against the gap left to close, so that a narrow neck is not taken for one. */
const DROP_COST = 0.2;
/** Of the shape's size: however small it is on the screen, a circle stays round. */
const COARSEST = 0.02;

function fewCorners(points: Point[], toleranceM: number): Point[] {
  const corners = simplified(points, toleranceM);
  return corners.length > MOST_CORNERS
    ? fewCorners(points, toleranceM * 1.5)
    : corners;
}

/** Each chord cuts off a sliver. Moves every corner out alike, to win them back. */
function withArea(ring: Point[], areaM2: number): Point[] {
  const chords = ring.map((_, i): [Point, Point] => [
    ring[(i + 1) % ring.length]!,
    ring.at(i - 1)!,
  ]);
  // A corner that moves a metre square to its chord adds half that chord's length.
  const gainM = sumOf(chords, chord => distance(...chord) / 2);
  const byM = (areaM2 - signedArea(ring)) / gainM;
  return ring.map((corner, i) =>
    step(corner, leftOf(heading(...chords[i]!)), byM),
  );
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

/** The corners of a finger's stroke: few enough to edit, cleanly closed, and of its area. */
export function freehandCorners(
  stroke: Position[],
  tremorM: number,
): Position[] {
  const frame = frameAt(stroke[0]!);
  const points = withoutOverrun(stroke.map(frame.toPoint));
  if (points.length < 4) return points.map(frame.toPosition);
  const tracedM2 = signedArea(points);
  const toleranceM = Math.min(
    tremorM,
    COARSEST * Math.sqrt(Math.abs(tracedM2)) || tremorM,
  );
  const corners = fewCorners(points, toleranceM);
  // An end that has all but reached the start would leave a hook there.
  if (distance(corners[0]!, corners.at(-1)!) < 4 * toleranceM) corners.pop();
  const ring = withoutLooseEnds(corners);
  return (ring.length < 3 ? ring : withArea(ring, tracedM2)).map(
    frame.toPosition,
  );
}
