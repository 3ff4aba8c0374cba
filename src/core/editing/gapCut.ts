import type {Point} from '../geometry/frame';
import {between, distance, nearestOnSegment} from '../geometry/planar';
import {edgesOf, toCoordinates, type Path} from './paths';
import {heading, leftOf, ORIGIN, stationsOf, step} from '../geometry/vectors';

/** The lines that are left, and the two ends that face each other. */
export type GapCut = {pieces: Point[][]; ends: [Point, Point]};

type Ruled = {line: Point[]; stations: number[]};

const TINY_M = 1e-6;

const ruled = (line: Point[]): Ruled => ({line, stations: stationsOf(line)});

function slice({line, stations}: Ruled, from: number, to: number): Point[] {
  function pointAt(station: number): Point {
    const i = stations.findIndex(other => other > station + TINY_M);
    if (i < 0) return line.at(-1)!;
    const start = stations[i - 1]!;
    if (station - start < TINY_M) return line[i - 1]!;
    const share = (station - start) / (stations[i]! - start);
    return between(line[i - 1]!, line[i]!, share);
  }
  const inner = line.filter(
    (_, i) => stations[i]! > from + TINY_M && stations[i]! < to - TINY_M,
  );
  return [pointAt(from), ...inner, pointAt(to)];
}

/** The room between two flat barrier ends, each given with the point before. */
function roomBetween(ends: [Point, Point][], thicknessM: number): number {
  const [a, b] = ends.map(([before, end]): [Point, Point] => {
    const side = leftOf(heading(before, end));
    return [step(end, side, thicknessM / 2), step(end, side, -thicknessM / 2)];
  }) as [[Point, Point], [Point, Point]];
  return Math.min(
    ...a.map(point => distance(point, nearestOnSegment(point, ...b))),
    ...b.map(point => distance(point, nearestOnSegment(point, ...a))),
  );
}

/** The gap's middle, slid along its edge if need be to keep off the corners. */
function middleStation(path: Path<Point>, marginM: number): number {
  let best = {awayM: Infinity, station: 0};
  let start = 0;
  for (const [a, b] of edgesOf(path)) {
    const length = distance(a, b);
    const at = nearestOnSegment(ORIGIN, a, b);
    const awayM = distance(ORIGIN, at);
    if (awayM < best.awayM) {
      const along = distance(a, at);
      const slid = Math.min(Math.max(along, marginM), length - marginM);
      best = {awayM, station: start + (length >= 2 * marginM ? slid : along)};
    }
    start += length;
  }
  return best.station;
}

/**
 * Opens a clear width where the path comes nearest to the origin, or gives null
 * if the path is too short. Round a bend, that takes out more than the width.
 */
export function cutPath(
  path: Path<Point>,
  widthM: number,
  thicknessM: number,
): GapCut | null {
  let track = ruled(toCoordinates(path));
  const length = track.stations.at(-1)!;
  let middle = middleStation(path, widthM / 2 + thicknessM);
  if (path.closed) {
    // Three laps, so that a gap may straddle the first corner.
    const {corners} = path;
    track = ruled([...corners, ...corners, ...track.line]);
    middle += length;
  }

  function cut(half: number): GapCut & {clearM: number} {
    const after = slice(
      track,
      middle + half,
      path.closed ? middle - half + length : length,
    );
    const before = path.closed ? after : slice(track, 0, middle - half);
    const ends: [Point, Point] = [before.at(-1)!, after[0]!];
    const faces: [Point, Point][] = [
      [before.at(-2)!, ends[0]],
      [after[1]!, ends[1]],
    ];
    const pieces = path.closed ? [after] : [before, after];
    return {pieces, ends, clearM: roomBetween(faces, thicknessM)};
  }

  const most =
    (path.closed ? length / 4 : Math.min(middle, length - middle)) - 0.01;
  let low = widthM / 2;
  if (low > most) return null;
  if (cut(low).clearM >= widthM - TINY_M) return cut(low);
  let high = low;
  while (cut(high).clearM < widthM) {
    if (high === most) return null;
    high = Math.min(most, high * 1.2);
  }
  while (high - low > TINY_M) {
    const half = (low + high) / 2;
    if (cut(half).clearM < widthM) low = half;
    else high = half;
  }
  return cut(high);
}
