import {simplify} from '@turf/simplify';

import type {Point} from './frame';

/** Douglas–Peucker: no point of the line is farther than the tolerance from the result. */
export function simplified(line: Point[], toleranceM: number): Point[] {
  const {coordinates} = simplify(
    {type: 'LineString', coordinates: line.map(({x, y}) => [x, y])},
    {tolerance: toleranceM, highQuality: true, mutate: true},
  );
  return coordinates.map(([x, y]) => ({x: x!, y: y!}));
}
