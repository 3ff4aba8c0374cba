import {sumOf} from '../lists';
import {intersection, regionArea, type Region} from './clip';
import type {Point} from './frame';
import {boxesMeet} from './nearby';
import {boxOf, type Box} from './planar';

/** A convex, anticlockwise ring. */
export type Piece = {ring: Point[]; box: Box};

/** `low` pieces reach left of a → b, and `high` ones right. */
type Division = {low: Piece[]; high: Piece[]; a: Point; b: Point};

const DIVIDE_ABOVE = 24;
/** A piece across the dividing line is cut twice. */
const MOST_SHARED = 1.25;
const NO_AREA_M2 = 1e-9;
/** About how many corners can be cut while Clipper deals with one. */
const CLIPPER_COST = 100;
const CUT_COST = 20;

/** The part left of a → b. It may run along that line and back, with no area. */
function keepLeft(ring: Point[], a: Point, b: Point): Point[] {
  const {x, y} = a;
  const dx = b.x - x;
  const dy = b.y - y;
  const kept: Point[] = [];
  const count = ring.length;
  let from = ring[count - 1]!;
  let fromSide = dx * (from.y - y) - dy * (from.x - x);
  for (let i = 0; i < count; i++) {
    const to = ring[i]!;
    const toSide = dx * (to.y - y) - dy * (to.x - x);
    if (fromSide > 0 !== toSide > 0) {
      const share = fromSide / (fromSide - toSide);
      kept.push({
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      });
    }
    if (toSide > 0) kept.push(to);
    from = to;
    fromSide = toSide;
  }
  return kept;
}

/** Sutherland–Hodgman clipping: right in area for any ring, convex or not. */
export function insideConvex(ring: Point[], convex: Point[]): Point[] {
  let kept = ring;
  let a = convex[convex.length - 1]!;
  for (let i = 0; i < convex.length && kept.length > 0; i++) {
    const b = convex[i]!;
    if (a.x !== b.x || a.y !== b.y) kept = keepLeft(kept, a, b);
    a = b;
  }
  return kept;
}

/** The part of the region inside a convex ring. */
export function partIn(region: Region, convex: Point[]): Region {
  const part: Region = [];
  for (let i = 0; i < region.length; i++) {
    const ring = insideConvex(region[i]!, convex);
    if (ring.length > 2) part.push(ring);
  }
  return part;
}

/** Whether a box is wholly inside the region or wholly outside, or null if an edge may cross it. */
function holds(region: Region, {minX, minY, maxX, maxY}: Box): boolean | null {
  let isInside = false;
  for (let r = 0; r < region.length; r++) {
    const ring = region[r]!;
    let {x: fromX, y: fromY} = ring[ring.length - 1]!;
    for (let i = 0; i < ring.length; i++) {
      const {x, y} = ring[i]!;
      if ((y >= minY || fromY >= minY) && (y <= maxY || fromY <= maxY)) {
        let isEast = x > maxX && fromX > maxX;
        if (!isEast && (x >= minX || fromX >= minX)) {
          const slope = (x - fromX) / (y - fromY);
          const southX = x + slope * (minY - y);
          const northX = x + slope * (maxY - y);
          isEast = southX > maxX && northX > maxX;
          if (!isEast && !(southX < minX && northX < minX)) return null;
        }
        if (isEast && y > minY !== fromY > minY) isInside = !isInside;
      }
      fromX = x;
      fromY = y;
    }
  }
  return isInside;
}

const cornerCount = (region: Region): number =>
  sumOf(region, ring => ring.length);

/** Each piece adds what it covers, less what earlier ones covered of that. */
function addUp(
  region: Region,
  pieces: Piece[],
  budget: {left: number},
): number {
  const cost = CUT_COST + cornerCount(region);
  const earlier: Piece[] = [];
  let covered = 0;
  for (let i = 0; i < pieces.length && budget.left >= 0; i++) {
    budget.left -= cost + earlier.length;
    const piece = pieces[i]!;
    const {ring, box} = piece;
    const isInside = holds(region, box);
    if (isInside === false) continue;
    const part = isInside ? [ring] : partIn(region, ring);
    const area = regionArea(part);
    if (area < NO_AREA_M2) continue;
    covered += area;
    const overlapping: Piece[] = [];
    for (let j = 0; j < earlier.length; j++)
      if (boxesMeet(earlier[j]!.box, box)) overlapping.push(earlier[j]!);
    if (overlapping.length > 0) covered -= addUp(part, overlapping, budget);
    earlier.push(piece);
  }
  return covered;
}

/** The pieces either side of a line across an axis, if that shares them out. */
function divide(pieces: Piece[], axis: 'X' | 'Y'): Division | null {
  const min = `min${axis}` as const;
  const max = `max${axis}` as const;
  const at =
    sumOf(pieces, ({box}) => box[min] + box[max]) / (2 * pieces.length);
  const low = pieces.filter(({box}) => box[min] < at);
  const high = pieces.filter(({box}) => box[max] > at);
  if (low.length + high.length > MOST_SHARED * pieces.length) return null;
  if (Math.max(low.length, high.length) === pieces.length) return null;
  return axis === 'X'
    ? {low, high, a: {x: at, y: 0}, b: {x: at, y: 1}}
    : {low, high, a: {x: 1, y: at}, b: {x: 0, y: at}};
}

/** The part of the region left of a → b. */
export function sideOf(region: Region, a: Point, b: Point): Region {
  const kept: Region = [];
  for (let i = 0; i < region.length; i++) {
    const ring = keepLeft(region[i]!, a, b);
    if (ring.length > 0) kept.push(ring);
  }
  return kept;
}

/**
 * The area of the region that lies under any piece. Cutting by one piece at a
 * time is far quicker than Clipper, which is left only pieces that pile up.
 */
export function coveredArea(region: Region, pieces: Piece[]): number {
  if (region.length === 0 || pieces.length === 0) return 0;
  const {minX, minY, maxX, maxY} = boxOf(region[0]!);
  const axes =
    maxX - minX > maxY - minY ? (['X', 'Y'] as const) : (['Y', 'X'] as const);
  const division =
    pieces.length > DIVIDE_ABOVE &&
    (divide(pieces, axes[0]) ?? divide(pieces, axes[1]));
  if (division) {
    const {low, high, a, b} = division;
    return (
      coveredArea(sideOf(region, a, b), low) +
      coveredArea(sideOf(region, b, a), high)
    );
  }
  const budget = {
    left: CLIPPER_COST * (cornerCount(region) + 4 * pieces.length),
  };
  const area = addUp(region, pieces, budget);
  if (budget.left >= 0) return area;
  return regionArea(
    intersection(
      region,
      pieces.map(({ring}) => ring),
    ),
  );
}
