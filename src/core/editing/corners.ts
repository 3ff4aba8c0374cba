import {defineMessages} from '@formatjs/intl';

import {frameAt, RADIANS, type Point} from '../geometry/frame';
import {distance} from '../geometry/planar';
import {dot, heading, leftOf, step} from '../geometry/vectors';
import {PlanProblem} from '../plan/problem';
import type {Position} from '../plan/records';
import {isCircle, isArea, pathsOf, withPaths, type MapObject} from './objects';
import {edgesOf, type Path} from './paths';
import {dragRectangleCorner, rectangleSize, resizeRectangle} from './rectangle';

const m = defineMessages({
  tooFew: {
    id: 'editing.tooFewCorners',
    defaultMessage: 'This shape needs at least {count, number} points',
  },
});

/** A corner, or the edge that starts at it. Path 0 is the outline or line. */
export type CornerRef = {path: number; index: number};

function splice(
  object: MapObject,
  {path, index}: CornerRef,
  removed: number,
  ...added: Position[]
): MapObject {
  const paths = pathsOf(object);
  const corners = [...paths[path]!.corners];
  corners.splice(index, removed, ...added);
  paths[path] = {...paths[path]!, corners};
  const changed = withPaths(object, paths);
  // Only a file's "rectangle" that was never square is edited this way.
  return isArea(changed) && changed.shape === 'rectangle'
    ? {...changed, shape: 'polygon'}
    : changed;
}

/** Whether corners can be added and removed. */
export function isFreeForm(object: MapObject): boolean {
  return !('point' in object) && !isCircle(object) && !rectangleSize(object);
}

export function moveCorner(
  object: MapObject,
  corner: CornerRef,
  to: Position,
): MapObject {
  return rectangleSize(object)
    ? dragRectangleCorner(object, corner.index, to)
    : splice(object, corner, 1, to);
}

export function addCorner(
  object: MapObject,
  edge: CornerRef,
  at: Position,
): MapObject {
  return splice(object, {...edge, index: edge.index + 1}, 0, at);
}

export function removeCorner(object: MapObject, corner: CornerRef): MapObject {
  const {corners, closed} = pathsOf(object)[corner.path]!;
  const count = closed ? 3 : 2;
  if (corners.length <= count) throw new PlanProblem(m.tooFew, {count});
  return splice(object, corner, 1);
}

/** A corner drawn by eye counts as square up to 2° out. */
const SQUARE_SINE = Math.sin(2 * RADIANS);

/**
 * The corners that go with an edge's far end. If the next side is square at both
 * its ends, all of it goes, so that those angles stay.
 */
function cornersCarried(path: Path<Point>, index: number): number[] {
  const count = path.corners.length;
  const ways = edgesOf(path).map(edge => heading(...edge));
  const wayAt = (i: number): Point | undefined =>
    ways[path.closed ? i % count : i];
  const isSquareTo = (way: Point | undefined, other: Point): boolean =>
    way !== undefined && Math.abs(dot(way, other)) <= SQUARE_SINE;
  const along = ways[index]!;
  const carried = [index + 1];
  while (
    carried.length < count - 1 &&
    isSquareTo(wayAt(carried.at(-1)!), along)
  ) {
    carried.push(carried.at(-1)! + 1);
  }
  const after = wayAt(carried.at(-1)!);
  const isSquare = !after || isSquareTo(after, leftOf(along));
  return (isSquare ? carried : [index + 1]).map(i => i % count);
}

/** Slides the edge's far corner along it, and keeps right angles. */
export function setEdgeLength(
  object: MapObject,
  edge: CornerRef,
  metres: number,
): MapObject {
  if (isCircle(object)) return {...object, radiusM: metres};
  if (rectangleSize(object)) {
    const side = edge.index % 2 === 0 ? 'widthM' : 'lengthM';
    return resizeRectangle(object, {[side]: metres});
  }
  const {corners, closed} = pathsOf(object)[edge.path]!;
  const frame = frameAt(corners[edge.index]!);
  const path = {corners: corners.map(frame.toPoint), closed};
  const [from, to] = edgesOf(path)[edge.index]!;
  const byM = metres - distance(from, to);
  const carried = new Set(cornersCarried(path, edge.index));
  const slid = corners.map((corner, i) =>
    carried.has(i)
      ? frame.toPosition(step(path.corners[i]!, heading(from, to), byM))
      : corner,
  );
  return splice(object, {...edge, index: 0}, corners.length, ...slid);
}
