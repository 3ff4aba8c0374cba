import type {Region} from '../../geometry/clip';
import {sideOf} from '../../geometry/coverage';
import type {Point} from '../../geometry/frame';
import type {Box} from '../../geometry/planar';
import type {Spot} from './locate';
import type {Face} from './mesh';

/** The part of some ground that lies in one triangle, so all in sight of itself. */
export type Cell = {
  face: Face;
  rings: Region;
  areaM2: number;
  /** Of mass. */
  centre: Spot;
  box: Box;
};

export const NO_AREA_M2 = 1e-4;

/** Null for rings with no area. There are many cells, so one pass takes all their measures. */
export function cellOf(face: Face, rings: Region): Cell | null {
  if (rings.length === 0) return null;
  const {x: x0, y: y0} = rings[0]![0]!;
  const box = {minX: x0, minY: y0, maxX: x0, maxY: y0};
  let twice = 0;
  let sumX = 0;
  let sumY = 0;
  for (let r = 0; r < rings.length; r++) {
    const ring = rings[r]!;
    let fromX = ring[ring.length - 1]!.x - x0;
    let fromY = ring[ring.length - 1]!.y - y0;
    for (let i = 0; i < ring.length; i++) {
      const {x, y} = ring[i]!;
      if (x < box.minX) box.minX = x;
      else if (x > box.maxX) box.maxX = x;
      if (y < box.minY) box.minY = y;
      else if (y > box.maxY) box.maxY = y;
      const toX = x - x0;
      const toY = y - y0;
      const weight = fromX * toY - fromY * toX;
      twice += weight;
      sumX += weight * (fromX + toX);
      sumY += weight * (fromY + toY);
      fromX = toX;
      fromY = toY;
    }
  }
  if (twice <= 2 * NO_AREA_M2) return null;
  const centre = {x: x0 + sumX / (3 * twice), y: y0 + sumY / (3 * twice), face};
  return {face, rings, areaM2: twice / 2, centre, box};
}

/** The cells' parts on each side of the middle of the box's longer side. Either may be empty. */
export function halves(
  cells: Cell[],
  {minX, minY, maxX, maxY}: Box,
): [Cell[], Cell[]] {
  const a = {x: (minX + maxX) / 2, y: (minY + maxY) / 2};
  const isWide = maxX - minX > maxY - minY;
  const b: Point = isWide ? {x: a.x, y: a.y + 1} : {x: a.x - 1, y: a.y};
  const low: Cell[] = [];
  const high: Cell[] = [];
  for (let i = 0; i < cells.length; i++) {
    const cell = cells[i]!;
    const {face, rings, box} = cell;
    if (isWide ? box.maxX <= a.x : box.maxY <= a.y) {
      low.push(cell);
    } else if (isWide ? box.minX >= a.x : box.minY >= a.y) {
      high.push(cell);
    } else {
      const lower = cellOf(face, sideOf(rings, a, b));
      const higher = cellOf(face, sideOf(rings, b, a));
      if (lower) low.push(lower);
      if (higher) high.push(higher);
    }
  }
  return [low, high];
}

export const partsOf = (cell: Cell): Cell[] => halves([cell], cell.box).flat();
