import type {Point} from '../../geometry/frame';
import {boxesMeet} from '../../geometry/nearby';
import {between, boxOf, distance, turn, type Box} from '../../geometry/planar';
import {MITRE_LIMIT, stripParts, type StripPart} from '../../geometry/strips';

export type StripCell = StripPart & {box: Box};
export type Wall = {ends: [Point, Point]; box: Box};
export type Side = 'left' | 'right';

/**
 * A corridor's strip as a row of convex cells. Only cells that are close along
 * the line affect each other, so a corridor that loops or crosses itself must
 * be clear all the way round.
 */
export type StripCells = {
  cells: StripCell[];
  areNeighbours: (a: number, b: number) => boolean;
  /** One side of the strip, along this cell and its neighbours. */
  wallsNear: (cell: number, side: Side) => Wall[];
};

/** A stretch of a segment, as shares of its length. */
type Span = [from: number, to: number];

/** Along the line round a U-turn, what one disc touches lies within this. */
const NEIGHBOUR_WIDTHS = 2;
/** An edge is tested just outside its own cell, clear of cells in line with it. */
const OUTSIDE_M = 1e-4;
const SEAM_M = 1e-6;

function spanInside(a: Point, b: Point, convex: Point[]): Span {
  let from = 0;
  let to = 1;
  convex.forEach((corner, i) => {
    const next = convex[(i + 1) % convex.length]!;
    const seam = SEAM_M * distance(corner, next);
    const atA = turn(corner, next, a) + seam;
    const atB = turn(corner, next, b) + seam;
    if (atA < 0 && atB < 0) to = -1;
    else if (atA < 0) from = Math.max(from, atA / (atA - atB));
    else if (atB < 0) to = Math.min(to, atA / (atA - atB));
  });
  return [from, to];
}

function uncovered(covered: Span[]): Span[] {
  const spans: Span[] = [];
  let reached = 0;
  for (const [from, to] of covered.sort((a, b) => a[0] - b[0])) {
    if (from >= to) continue;
    if (from > reached) spans.push([reached, from]);
    reached = Math.max(reached, to);
  }
  return reached < 1 ? [...spans, [reached, 1]] : spans;
}

export function cellsAlong(line: Point[], widthM: number): StripCells {
  const cells = stripParts(line, widthM).map(part => ({
    ...part,
    box: boxOf(part.ring),
  }));
  const indexes = cells.map((_, i) => i);
  const known: Record<Side, Wall[][]> = {left: [], right: []};

  const areNeighbours = (a: number, b: number): boolean =>
    cells[Math.max(a, b)]!.fromM - cells[Math.min(a, b)]!.toM <=
    NEIGHBOUR_WIDTHS * widthM;

  function neighboursOf(cell: number): number[] {
    let first = cell;
    let last = cell;
    while (first > 0 && areNeighbours(first - 1, cell)) first--;
    while (last + 1 < cells.length && areNeighbours(last + 1, cell)) last++;
    return indexes.slice(first, last + 1);
  }

  const around: number[][] = [];
  const neighbours = (cell: number): number[] =>
    (around[cell] ??= neighboursOf(cell));

  /** The parts of an edge that do not run into a neighbour, inside a bend. */
  function exposed(cell: number, side: Side, a: Point, b: Point): Wall[] {
    const length = distance(a, b);
    if (length < SEAM_M) return [];
    const shift = (side === 'left' ? OUTSIDE_M : -OUTSIDE_M) / length;
    const [outA, outB] = [a, b].map(({x, y}) => ({
      x: x - (b.y - a.y) * shift,
      y: y + (b.x - a.x) * shift,
    }));
    // Legs that overlap for longer than any mitre keep their walls.
    const bend = (MITRE_LIMIT * widthM) / 2 / length;
    const box = boxOf([outA!, outB!], SEAM_M);
    const near = neighbours(cell).filter(
      other => other !== cell && boxesMeet(cells[other]!.box, box),
    );
    const covered = near.map((other): Span => {
      const [from, to] = spanInside(outA!, outB!, cells[other]!.ring);
      return other < cell
        ? [from, Math.min(to, bend)]
        : [Math.max(from, 1 - bend), to];
    });
    return uncovered(covered).map(([from, to]) => {
      const ends: Wall['ends'] = [between(a, b, from), between(a, b, to)];
      return {ends, box: boxOf(ends)};
    });
  }

  function wallsOf(cell: number, side: Side): Wall[] {
    const edge = cells[cell]![side];
    return (known[side][cell] ??= edge
      .slice(1)
      .flatMap((to, i) => exposed(cell, side, edge[i]!, to)));
  }

  return {
    cells,
    areNeighbours,
    wallsNear: (cell, side) =>
      neighbours(cell).flatMap(other => wallsOf(other, side)),
  };
}
