import type {Point} from './frame';
import {between, distance, nearestOnSegment} from './planar';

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
