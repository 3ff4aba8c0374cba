import {frameAt, type Frame, type Point} from '../geometry/frame';
import {distance} from '../geometry/planar';
import type {Position} from '../plan/records';
import {isArea, pathsOf, withPaths, type MapObject} from './objects';
import {turnObject} from './transform';
import {
  bearing,
  dot,
  heading,
  leftOf,
  minus,
  ORIGIN,
  step,
} from '../geometry/vectors';

/** Width is the first edge and length the second. */
export type RectangleSize = {
  widthM: number;
  lengthM: number;
  /** Of the length, clockwise from north: 0 up to 180. */
  angle: number;
};

type Axes = {frame: Frame; across: Point; along: Point; points: Point[]};

/** A rectangle from a file may be this far out of square, as a share. */
const OUT_OF_SQUARE = 0.002;

function axesOf(object: MapObject): Axes | null {
  if (!isArea(object) || object.shape !== 'rectangle') return null;
  const [outline, ...holes] = pathsOf(object);
  if (holes.length > 0 || outline!.corners.length !== 4) return null;
  const frame = frameAt(outline!.corners[0]!);
  const points = outline!.corners.map(frame.toPoint);
  const [, b, c, d] = points as [Point, Point, Point, Point];
  const slack = OUT_OF_SQUARE * distance(ORIGIN, c);
  const askew = Math.abs(distance(ORIGIN, c) - distance(b, d));
  if (askew > slack || distance(minus(c, b), d) > slack) return null;
  const across = heading(ORIGIN, b);
  const left = leftOf(across);
  const along = step(ORIGIN, left, Math.sign(dot(left, d)));
  return {frame, across, along, points};
}

function cornersFrom(
  {frame, across, along}: Omit<Axes, 'points'>,
  [x0, x1]: [number, number],
  [y0, y1]: [number, number],
): Position[] {
  const at = (x: number, y: number): Position =>
    frame.toPosition(step(step(ORIGIN, across, x), along, y));
  return [at(x0, y0), at(x1, y0), at(x1, y1), at(x0, y1)];
}

/** North up, starting at `from`. */
export function rectangleBetween(from: Position, to: Position): Position[] {
  const frame = frameAt(from);
  const {x, y} = frame.toPoint(to);
  const axes = {frame, across: {x: 1, y: 0}, along: {x: 0, y: 1}};
  return cornersFrom(axes, [0, x], [0, y]);
}

/** Null for anything but a true rectangle. */
export function rectangleSize(object: MapObject): RectangleSize | null {
  const axes = axesOf(object);
  if (!axes) return null;
  const far = axes.points[2]!;
  return {
    widthM: dot(far, axes.across),
    lengthM: dot(far, axes.along),
    angle: (Math.round((bearing(axes.along) + 360) * 100) % 18000) / 100,
  };
}

/** Sizes grow from the first corner drawn; the angle turns it on the spot. */
export function resizeRectangle(
  object: MapObject,
  changes: Partial<RectangleSize>,
): MapObject {
  const axes = axesOf(object);
  if (!axes) return object;
  const before = rectangleSize(object)!;
  const {widthM, lengthM, angle} = {...before, ...changes};
  const corners = cornersFrom(axes, [0, widthM], [0, lengthM]);
  const sized = withPaths(object, [{corners, closed: true}]);
  return angle === before.angle
    ? sized
    : turnObject(sized, angle - before.angle);
}

/** The opposite corner stays where it is. */
export function dragRectangleCorner(
  object: MapObject,
  index: number,
  to: Position,
): MapObject {
  const axes = axesOf(object);
  if (!axes) return object;
  const {widthM, lengthM} = rectangleSize(object)!;
  const point = axes.frame.toPoint(to);
  const xs: [number, number] = [0, widthM];
  const ys: [number, number] = [0, lengthM];
  xs[index === 1 || index === 2 ? 1 : 0] = dot(point, axes.across);
  ys[index >= 2 ? 1 : 0] = dot(point, axes.along);
  return withPaths(object, [
    {corners: cornersFrom(axes, xs, ys), closed: true},
  ]);
}
