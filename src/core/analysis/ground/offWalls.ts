import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {boxOf, ringsContain} from '../../geometry/planar';
import {footOn} from '../../geometry/stations';
import {least, step} from '../../geometry/vectors';
import type {Obstacles} from './obstacles';
import {piecesNear} from './shapes';

/** Seven decimals of a degree, as GIS files have, place a point no better. */
const ON_WALL_M = 0.01;
const BEARINGS = 32;

/**
 * A point that is drawn on an obstacle's outline, moved just onto the ground beside
 * it. Otherwise rounding would decide on which side of the wall it stands.
 */
export function offWalls(
  {barriers, solids, stages}: Obstacles,
  at: Point,
): Point {
  const box = boxOf([at], 4 * ON_WALL_M);
  const regions = [
    ...piecesNear(barriers, box).map(({ring}) => [ring]),
    ...itemsNear(solids, box).map(({rings}) => rings),
    ...itemsNear(stages, box).map(({rings}) => rings),
  ];
  /** Below 0 within an obstacle. */
  const clearM = (point: Point): number =>
    Math.min(
      ...regions.map(
        rings =>
          (ringsContain(rings, point) ? -1 : 1) *
          Math.min(
            ...rings.map(ring => footOn([...ring, ring[0]!], point).offM),
          ),
      ),
    );
  if (Math.abs(clearM(at)) > ON_WALL_M) return at;
  const around = Array.from({length: BEARINGS}, (_, i) => {
    const angle = (2 * Math.PI * i) / BEARINGS;
    return step(at, {x: Math.cos(angle), y: Math.sin(angle)}, 2 * ON_WALL_M);
  });
  const clearest = least(around, point => -clearM(point))!;
  return clearM(clearest) > ON_WALL_M / 2 ? clearest : at;
}
