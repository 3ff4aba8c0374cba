import {frameAt} from '../geometry/frame';
import {boxOf, centreOfMass} from '../geometry/planar';
import {zonePositions, zoneRings} from '../geometry/zoneRings';
import type {ObjectList, Position, RecordOf, Zone} from '../plan/records';
import {toCoordinates, toPath, type Path} from './paths';

/** Anything drawn on the map. */
export type MapObject = RecordOf<ObjectList>;
/** Anything with a polygon or a circle. */
export type AreaObject = Extract<MapObject, {shape: string}>;
type Circle = Extract<AreaObject, {shape: 'circle'}>;

export const isArea = (object: MapObject): object is AreaObject =>
  'shape' in object;

export const isZone = (object: MapObject): object is Zone =>
  'population' in object;

export const isCircle = (object: MapObject): object is Circle =>
  'radiusM' in object;

/** An area's outline and holes, a line, or the one corner of a point. */
export function pathsOf(object: MapObject): Path[] {
  if ('point' in object) return [toPath([object.point.coordinates])];
  if (isArea(object)) return zonePositions(object).map(toPath);
  return [toPath(object.geometry.coordinates)];
}

/** The reverse of `pathsOf`. A circle has no corners to replace. */
export function withPaths(object: MapObject, paths: Path[]): MapObject {
  const lines = paths.map(toCoordinates);
  if ('point' in object) {
    return {...object, point: {type: 'Point', coordinates: lines[0]![0]!}};
  }
  if (isCircle(object)) return object;
  if (isArea(object)) {
    return {...object, geometry: {type: 'Polygon', coordinates: lines}};
  }
  return {...object, geometry: {type: 'LineString', coordinates: lines[0]!}};
}

export function cornersOf(object: MapObject): Position[] {
  return pathsOf(object)[0]!.corners;
}

/** What an object turns about. */
export function centreOf(object: MapObject): Position {
  if (isCircle(object)) return [object.centre.lng, object.centre.lat];
  const corners = cornersOf(object);
  const frame = frameAt(corners[0]!);
  if (isArea(object)) {
    return frame.toPosition(centreOfMass(zoneRings(object, frame)));
  }
  const box = boxOf(corners.map(frame.toPoint));
  return frame.toPosition({
    x: (box.minX + box.maxX) / 2,
    y: (box.minY + box.maxY) / 2,
  });
}
