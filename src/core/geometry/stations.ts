import type {Point} from './frame';
import {between, distance, nearestOnSegment} from './planar';

/** Two distances along a line. */
export type Stretch = [fromM: number, toM: number];

/** Less of a line than this is rounding, as where two gaps meet. */
const SHORTEST_STRETCH_M = 0.001;

/** The point of a line that is nearest to another. It is on the leg that ends at `line[leg]`. */
export type Foot = {at: Point; leg: number; offM: number};

export function footOn(line: Point[], point: Point): Foot {
  let foot = {at: line[0]!, leg: 1, offM: Infinity};
  for (let leg = 1; leg < line.length; leg++) {
    const at = nearestOnSegment(point, line[leg - 1]!, line[leg]!);
    const offM = distance(point, at);
    if (offM < foot.offM) foot = {at, leg, offM};
  }
  return foot;
}

/** The point this far along a line, given its `stationsOf`, and the leg that it is on. */
export function atStation(
  line: Point[],
  stations: number[],
  stationM: number,
): Omit<Foot, 'offM'> {
  let leg = 1;
  while (leg < line.length - 1 && stations[leg]! <= stationM) leg++;
  const fromM = stations[leg - 1]!;
  const share = (stationM - fromM) / (stations[leg]! - fromM || 1);
  return {at: between(line[leg - 1]!, line[leg]!, share), leg};
}

/** The part of a line from one station to a later one. */
export function lineBetween(
  line: Point[],
  stations: number[],
  [fromM, toM]: Stretch,
): Point[] {
  const from = atStation(line, stations, fromM);
  const to = atStation(line, stations, toM);
  return [from.at, ...line.slice(from.leg, to.leg), to.at];
}

/** What some openings leave of a line, in its order. They may overlap. */
export function stretchesLeft(lengthM: number, openings: Stretch[]): Stretch[] {
  const left: Stretch[] = [];
  let from = 0;
  for (const [start, end] of [...openings].sort((a, b) => a[0] - b[0])) {
    left.push([from, Math.min(start, lengthM)]);
    from = Math.max(from, end);
  }
  left.push([from, lengthM]);
  return left.filter(([start, end]) => end - start >= SHORTEST_STRETCH_M);
}
