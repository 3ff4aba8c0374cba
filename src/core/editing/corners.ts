import {defineMessages} from '@formatjs/intl';

import {PlanProblem} from '../plan/problem';
import type {Position} from '../plan/records';
import {isCircle, isArea, pathsOf, withPaths, type MapObject} from './objects';
import {edgesOf, towards} from './paths';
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

/** Slides the edge's far corner along it. */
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
  const path = pathsOf(object)[edge.path]!;
  const [from, to] = edgesOf(path)[edge.index]!;
  const index = (edge.index + 1) % path.corners.length;
  return splice(object, {...edge, index}, 1, towards(from, to, metres));
}
