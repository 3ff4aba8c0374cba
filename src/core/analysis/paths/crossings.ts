import type {Point} from '../../geometry/frame';
import {boxOf, distance} from '../../geometry/planar';
import {sumOf} from '../../lists';
import type {Steps} from '../../steps';

type Segment = {a: Point; b: Point};

/** Which of the segments a straight line crosses. */
export type CrossingFinder = (from: Point, to: Point) => number[];

const MOST_CELLS_ACROSS = 1000;
/** In cells: a line along a cell's edge is listed on both sides of it. */
const MARGIN = 1e-6;

/** A grid lists the segments in each cell, since boxes are too loose round long, slanting lines. */
export function* crossingFinder(segments: Segment[]): Steps<CrossingFinder> {
  if (segments.length === 0) return () => [];
  const {minX, minY, maxX, maxY} = boxOf(
    segments.flatMap(({a, b}) => [a, b]),
    1,
  );
  const cellM = Math.max(
    sumOf(segments, ({a, b}) => distance(a, b)) / segments.length / 2,
    Math.max(maxX - minX, maxY - minY) / MOST_CELLS_ACROSS,
  );
  const lastColumn = Math.floor((maxX - minX) / cellM);
  const lastRow = Math.floor((maxY - minY) / cellM);

  function cellsUnder(from: Point, to: Point): number[] {
    const west = from.x <= to.x ? from : to;
    const east = west === from ? to : from;
    const x0 = (west.x - minX) / cellM;
    const y0 = (west.y - minY) / cellM;
    const x1 = (east.x - minX) / cellM;
    const y1 = (east.y - minY) / cellM;
    const slope = (y1 - y0) / (x1 - x0 || 1);
    const keys: number[] = [];
    const last = Math.min(lastColumn, Math.floor(x1));
    for (let column = Math.max(0, Math.floor(x0)); column <= last; column++) {
      const enters = column > x0 ? y0 + slope * (column - x0) : y0;
      const leaves = column + 1 < x1 ? y0 + slope * (column + 1 - x0) : y1;
      const low = (enters < leaves ? enters : leaves) - MARGIN;
      const high = (enters < leaves ? leaves : enters) + MARGIN;
      for (
        let row = low > 0 ? low | 0 : 0;
        row <= high && row <= lastRow;
        row++
      ) {
        keys.push(column * (lastRow + 1) + row);
      }
    }
    return keys;
  }

  const cells = new Map<number, number[]>();
  for (let index = 0; index < segments.length; index++) {
    if (index % 256 === 0) yield;
    for (const key of cellsUnder(segments[index]!.a, segments[index]!.b)) {
      const cell = cells.get(key);
      if (cell) cell.push(index);
      else cells.set(key, [index]);
    }
  }

  const triedIn = segments.map(() => 0);
  let query = 0;
  return (from, to) => {
    query++;
    const {x, y} = from;
    const dx = to.x - x;
    const dy = to.y - y;
    const crossed: number[] = [];
    const keys = cellsUnder(from, to);
    for (let k = 0; k < keys.length; k++) {
      const cell = cells.get(keys[k]!);
      if (cell === undefined) continue;
      for (let i = 0; i < cell.length; i++) {
        const index = cell[i]!;
        if (triedIn[index] === query) continue;
        triedIn[index] = query;
        const {a, b} = segments[index]!;
        const isALeft = dx * (a.y - y) > dy * (a.x - x);
        if (isALeft === dx * (b.y - y) > dy * (b.x - x)) continue;
        // A point on the segment counts as right of it, so a walk through it crosses once.
        const ex = b.x - a.x;
        const ey = b.y - a.y;
        const startsLeft = ex * (y - a.y) > ey * (x - a.x);
        if (startsLeft !== ex * (to.y - a.y) > ey * (to.x - a.x)) {
          crossed.push(index);
        }
      }
    }
    return crossed;
  };
}
