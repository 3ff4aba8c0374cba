import {frameAt, RADIANS, type Point} from '../geometry/frame';
import type {Position} from '../plan/records';
import {
  centreOf,
  isCircle,
  pathsOf,
  withPaths,
  type MapObject,
} from './objects';

/** Lifts the shape off the ground in metres and lays it down again. */
function relay(
  object: MapObject,
  from: Position,
  to: Position,
  change: (point: Point) => Point,
): MapObject {
  const {toPoint} = frameAt(from);
  const {toPosition} = frameAt(to);
  const carry = (position: Position): Position =>
    toPosition(change(toPoint(position)));
  if (isCircle(object)) {
    const [lng, lat] = carry(centreOf(object));
    return {...object, centre: {lng, lat}};
  }
  const laid = withPaths(
    object,
    pathsOf(object).map(path => ({...path, corners: path.corners.map(carry)})),
  );
  return 'gaps' in laid && laid.gaps
    ? {...laid, gaps: laid.gaps.map(gap => ({...gap, at: carry(gap.at)}))}
    : laid;
}

/** Keeps every size on the ground, however far north or south it goes. */
export function moveObject(
  object: MapObject,
  from: Position,
  to: Position,
): MapObject {
  return relay(object, from, to, point => point);
}

/** Clockwise, about the origin. */
export function turnPoint({x, y}: Point, degrees: number): Point {
  const cos = Math.cos(degrees * RADIANS);
  const sin = Math.sin(degrees * RADIANS);
  return {x: x * cos + y * sin, y: y * cos - x * sin};
}

/** Moves it, and turns it clockwise about the place that it was moved by. */
export function carryObject(
  object: MapObject,
  from: Position,
  to: Position,
  degrees: number,
): MapObject {
  return relay(object, from, to, point => turnPoint(point, degrees));
}

/** Clockwise, about the object's centre. */
export function turnObject(object: MapObject, degrees: number): MapObject {
  const centre = centreOf(object);
  return carryObject(object, centre, centre, degrees);
}
