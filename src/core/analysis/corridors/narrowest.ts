import FlatQueue from 'flatqueue';

import {intersection} from '../../geometry/clip';
import {boxDistance, linkRings} from '../../geometry/closest';
import {insideConvex} from '../../geometry/coverage';
import type {Point} from '../../geometry/frame';
import {itemsNear, nearby} from '../../geometry/nearby';
import {
  between,
  boxOf,
  centreOfMass,
  signedArea,
  type Box,
} from '../../geometry/planar';
import type {Blocker} from './figures';
import {cellsAlong, type StripCells, type Side} from './stripCells';
import {ringsOf, type Solid} from './solids';

/** No place while nothing is narrower than the corridor itself. */
export type FreeWidth = {widthM: number; at: Point | null; by: Blocker | null};

/** The part of an obstacle that lies in one cell. */
type Block = {ring: Point[]; box: Box; cell: number; by: Blocker};

/** Less than this is an obstacle that only touches the strip. */
const TOUCHING_M2 = 1e-6;
const SHUT_M = 0.005;

function blocksIn({cells}: StripCells, solids: Solid[]): Block[] {
  return cells.flatMap(({ring: cellRing, box}, cell) =>
    itemsNear(solids, box).flatMap(({pieces, isBarrier, blocker}) =>
      (isBarrier
        ? itemsNear(pieces, box).map(({ring}) => insideConvex(ring, cellRing))
        : intersection([cellRing], ringsOf(pieces))
      )
        .filter(ring => signedArea(ring) > TOUCHING_M2)
        .map(ring => ({ring, box: boxOf(ring), cell, by: blocker})),
    ),
  );
}

function openingBetween({ring, by}: Block, other: Point[]): FreeWidth {
  const {from, to, length} = linkRings(ring, other);
  const at = length < SHUT_M ? centreOfMass([ring]) : between(from, to, 0.5);
  return {widthM: length, at, by};
}

function openingToSide(
  strip: StripCells,
  block: Block,
  side: Side,
  atMost: FreeWidth,
): FreeWidth {
  let least = atMost;
  for (const wall of strip.wallsNear(block.cell, side)) {
    if (boxDistance(block.box, wall.box) >= least.widthM) continue;
    const opening = openingBetween(block, wall.ends);
    if (opening.widthM < least.widthM) least = opening;
  }
  return least;
}

const wider = (a: FreeWidth, b: FreeWidth): FreeWidth =>
  b.widthM > a.widthM ? b : a;

/**
 * A disc must slip through every chain of obstacles that runs from the left
 * side to the right, and does so at the chain's widest opening. This finds the
 * chain where that opening is least, by Dijkstra's search on the widest link.
 */
export function narrowestOpening(
  line: Point[],
  widthM: number,
  solids: Solid[],
): FreeWidth {
  const strip = cellsAlong(line, widthM);
  const blocks = blocksIn(strip, solids);
  let narrowest: FreeWidth = {widthM, at: null, by: null};
  const fromLeft = blocks.map(block =>
    openingToSide(strip, block, 'left', narrowest),
  );
  const done = new Set<number>();
  const queue = new FlatQueue<number>();
  fromLeft.forEach((opening, i) => queue.push(i, opening.widthM));

  while ((queue.peekValue() ?? Infinity) < narrowest.widthM) {
    const index = queue.pop()!;
    if (done.has(index)) continue;
    done.add(index);
    const block = blocks[index]!;
    const sofar = fromLeft[index]!;
    narrowest = wider(sofar, openingToSide(strip, block, 'right', narrowest));
    for (const next of nearby(blocks, boxOf(block.ring, narrowest.widthM))) {
      const other = blocks[next]!;
      const least = Math.max(sofar.widthM, boxDistance(block.box, other.box));
      if (least >= fromLeft[next]!.widthM) continue;
      if (!strip.areNeighbours(block.cell, other.cell)) continue;
      const opening = wider(sofar, openingBetween(block, other.ring));
      if (opening.widthM >= fromLeft[next]!.widthM) continue;
      fromLeft[next] = opening;
      queue.push(next, opening.widthM);
    }
  }
  return narrowest;
}
