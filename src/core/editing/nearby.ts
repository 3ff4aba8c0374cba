import {frameAt, type Frame, type Point} from '../geometry/frame';
import {
  distance,
  nearestOnSegment,
  ringsContain,
  signedArea,
} from '../geometry/planar';
import {halfWidthOf} from '../objects/footprint';
import {kindOf} from '../objects/registry';
import type {ObjectList, ObjectRef, Plan, Position} from '../plan/records';
import {centreOf, isArea, pathsOf, type MapObject} from './objects';
import {edgesOf, type Path} from './paths';
import {least, ORIGIN} from '../geometry/vectors';

/** An object in the metre frame of a place that is being looked at. */
export type Outline = {ref: ObjectRef; object: MapObject; paths: Path<Point>[]};

type Extent = {centre: Position; radiusM: number; paths: Path[]};

const METRES_PER_DEGREE_AT_LEAST = 110_000;
const extents = new WeakMap<MapObject, Extent>();

function extentOf(list: ObjectList, object: MapObject): Extent {
  let extent = extents.get(object);
  if (!extent) {
    const centre = centreOf(object);
    const {toPoint} = frameAt(centre);
    const paths = pathsOf(object);
    const farthest = paths[0]!.corners.reduce(
      (most, corner) => Math.max(most, distance(ORIGIN, toPoint(corner))),
      0,
    );
    const footprint = kindOf(list).footprint(object);
    extent = {centre, radiusM: farthest + halfWidthOf(footprint), paths};
    extents.set(object, extent);
  }
  return extent;
}

/** Every object that may come within reach of the frame's origin. */
export function outlinesNear(
  plan: Plan,
  lists: readonly ObjectList[],
  frame: Frame,
  reachM: number,
): Outline[] {
  const outlines: Outline[] = [];
  for (const list of lists) {
    for (const object of plan[list]) {
      const {centre, radiusM, paths} = extentOf(list, object);
      const limitM = radiusM + reachM;
      const northM = (centre[1] - frame.origin[1]) * METRES_PER_DEGREE_AT_LEAST;
      if (Math.abs(northM) > limitM) continue;
      if (distance(ORIGIN, frame.toPoint(centre)) > limitM) continue;
      outlines.push({
        ref: {list, id: object.id},
        object,
        paths: paths.map(({corners, closed}) => ({
          corners: corners.map(frame.toPoint),
          closed,
        })),
      });
    }
  }
  return outlines;
}

export type EdgePlace = {at: Point; edge: [Point, Point]; awayM: number};

/** The nearest place on the outline's own lines. */
export function nearestPlace(
  {paths}: Pick<Outline, 'paths'>,
  to: Point = ORIGIN,
): EdgePlace {
  const first = paths[0]!.corners[0]!;
  const places = paths.flatMap(edgesOf).map((edge): EdgePlace => {
    const at = nearestOnSegment(to, edge[0], edge[1]);
    return {at, edge, awayM: distance(to, at)};
  });
  return (
    least(places, place => place.awayM) ?? {
      at: first,
      edge: [first, first],
      awayM: distance(to, first),
    }
  );
}

export function covers(
  {object, paths}: Outline,
  point: Point = ORIGIN,
): boolean {
  const rings = paths.map(path => path.corners);
  return isArea(object) && ringsContain(rings, point);
}

export function sizeOf({object, paths}: Outline): number {
  return isArea(object) ? Math.abs(signedArea(paths[0]!.corners)) : 0;
}

/** The smallest zone over a point: the one that owns the ground there. */
export function zoneOver(zones: Outline[], point: Point): Outline | undefined {
  return least(
    zones.filter(zone => covers(zone, point)),
    sizeOf,
  );
}
