import type {Point} from '../../geometry/frame';
import {boxOf, distance} from '../../geometry/planar';
import {sumOf} from '../../lists';
import type {Steps} from '../../steps';

export type Segment = {a: Point; b: Point};

/** Which of the segments a straight line crosses. */
export type CrossingFinder = (from: Point, to: Point) => number[];

/**
 * Those of the listed segments that a line crosses. A point on a segment
 * counts as right of it, so a walk through that point crosses once.
 */
export function crossedAmong(
  segments: Segment[],
  listed: number[],
  {x, y}: Point,
  {x: toX, y: toY}: Point,
): number[] {
  const dx = toX - x;
  const dy = toY - y;
  const crossed: number[] = [];
  for (let i = 0; i < listed.length; i++) {
    const {a, b} = segments[listed[i]!]!;
    const isALeft = dx * (a.y - y) > dy * (a.x - x);
    if (isALeft === dx * (b.y - y) > dy * (b.x - x)) continue;
    const ex = b.x - a.x;
    const ey = b.y - a.y;
    const startsLeft = ex * (y - a.y) > ey * (x - a.x);
    if (startsLeft !== ex * (toY - a.y) > ey * (toX - a.x))
      crossed.push(listed[i]!);
  }
  return crossed;
}

const MOST_CELLS_EACH = 2;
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
    Math.sqrt(
      ((maxX - minX) * (maxY - minY)) / segments.length / MOST_CELLS_EACH,
    ),
  );
  const columns = Math.floor((maxX - minX) / cellM) + 1;
  const rows = Math.floor((maxY - minY) / cellM) + 1;
  const cells = new Array<number[] | undefined>(columns * rows).fill(undefined);

  /** Writes the cells that the line passes through to `under`, and returns how many. */
  const under: number[] = [];
  function findCells(from: Point, to: Point): number {
    const west = from.x <= to.x ? from : to;
    const east = west === from ? to : from;
    const x0 = (west.x - minX) / cellM;
    const y0 = (west.y - minY) / cellM;
    const x1 = (east.x - minX) / cellM;
    const y1 = (east.y - minY) / cellM;
    const slope = (y1 - y0) / (x1 - x0 || 1);
    let count = 0;
    for (
      let column = x0 > 0 ? x0 | 0 : 0;
      column <= x1 && column < columns;
      column++
    ) {
      const enters = column > x0 ? y0 + slope * (column - x0) : y0;
      const leaves = column + 1 < x1 ? y0 + slope * (column + 1 - x0) : y1;
      const low = (enters < leaves ? enters : leaves) - MARGIN;
      const high = (enters < leaves ? leaves : enters) + MARGIN;
      for (let row = low > 0 ? low | 0 : 0; row <= high && row < rows; row++) {
        under[count++] = column * rows + row;
      }
    }
    return count;
  }

  for (let index = 0; index < segments.length; index++) {
    if (index % 512 === 511) yield;
    const count = findCells(segments[index]!.a, segments[index]!.b);
    for (let k = 0; k < count; k++) (cells[under[k]!] ??= []).push(index);
  }

  const triedIn = segments.map(() => 0);
  let queries = 0;
  return (from, to) => {
    const query = ++queries;
    const near: number[] = [];
    const count = findCells(from, to);
    for (let k = 0; k < count; k++) {
      const cell = cells[under[k]!];
      if (cell === undefined) continue;
      for (let i = cell.length - 1; i >= 0; i--) {
        const index = cell[i]!;
        if (triedIn[index] === query) continue;
        triedIn[index] = query;
        near.push(index);
      }
    }
    return crossedAmong(segments, near, from, to);
  };
}
