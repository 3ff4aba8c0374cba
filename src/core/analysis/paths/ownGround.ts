import {
  difference,
  intersection,
  regionArea,
  withoutThinParts,
  type Region,
} from '../../geometry/clip';
import {partIn} from '../../geometry/coverage';
import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {boxOf, distance, ringsContain, turn} from '../../geometry/planar';
import {footOn} from '../../geometry/stations';
import {heading, leftOf, step} from '../../geometry/vectors';
import {distinct} from '../../lists';
import type {Steps} from '../../steps';
import {withoutAreas, type Area} from '../ground/area';
import {areaFor} from '../ground/obstacles';
import {piecesNear, type ZoneOutline} from '../ground/shapes';
import {cellOf, NO_AREA_M2, type Cell} from './cells';
import {MIN_GAP_M} from './gaps';
import type {Layout} from './layout';
import {edgesOf, facesIn} from './locate';
import {FREE, SOLID, STAGE, wallsFor, type Face} from './mesh';

/** Where a zone's people stand. `rings` holds the cells, and maybe obstacles too. */
export type OwnGround = {rings: Region; cells: Cell[]};

/** This much ground with no walk cuts a zone off. Less is a speck. */
export const CUT_OFF_M2 = 1;
/** Zones that share no more than this only touch. */
const TOUCHING_M2 = 0.01;
const ON_EDGE_M = 1e-3;
const SHARP_TURN = (2 * Math.PI) / 3;

function cellsOf(faces: Face[], region: Region): Cell[] {
  const rings = region.map(ring => ({ring, box: boxOf(ring)}));
  const cells: Cell[] = [];
  for (let i = 0; i < faces.length; i++) {
    const face = faces[i]!;
    const {from, next} = face.edge;
    const triangle = [from, next.from, next.next.from];
    const near =
      region.length > 1
        ? itemsNear(rings, boxOf(triangle)).map(({ring}) => ring)
        : region;
    const cell = cellOf(face, partIn(near, triangle));
    if (cell) cells.push(cell);
  }
  return cells;
}

/** Whether the zone's outline leaves the cell no more than a thin strip along a wall. */
function hugsWall({face, rings, areaM2, centre}: Cell, zone: Region): boolean {
  const walls = wallsFor(face);
  for (let i = 0, edge = face.edge; i < 3; i++, edge = edge.next) {
    if ((edge.covers & walls) === 0) continue;
    const {from, next} = edge;
    const to = next.from;
    if (areaM2 > turn(from, to, next.next.from) / 2 - NO_AREA_M2) return false;
    const lengthM = distance(from, to);
    if (rings[0]!.some(point => turn(from, to, point) >= MIN_GAP_M * lengthM))
      continue;
    // It may be only the triangle that is thin there.
    const outM = MIN_GAP_M - turn(from, to, centre) / lengthM;
    if (!ringsContain(zone, step(centre, leftOf(heading(from, to)), outM)))
      return true;
  }
  return false;
}

/** Whether the outline doubles back within a stride, as at a tip or a tongue. */
function comesToPoint(ring: Point[]): boolean {
  let turned = 0;
  let perimeter = 0;
  for (let i = 0; i < ring.length; i++) {
    const a = ring[i]!;
    const b = ring[(i + 1) % ring.length]!;
    const c = ring[(i + 2) % ring.length]!;
    const length = distance(a, b);
    const ahead = (b.x - a.x) * (c.x - b.x) + (b.y - a.y) * (c.y - b.y);
    if (length >= MIN_GAP_M) turned = 0;
    turned += Math.atan2(turn(a, b, c), ahead);
    perimeter += length;
    if (turned > SHARP_TURN) return true;
  }
  return regionArea([ring]) < perimeter * MIN_GAP_M;
}

/** The region less the slivers that nobody can stand in. */
export function withoutSlivers(region: Region): Region {
  const radius = MIN_GAP_M / 2 - ON_EDGE_M;
  return intersection(withoutThinParts(region, radius), region);
}

/**
 * A zone's shape less obstacles, the zones `over` it, ropes and slivers. Clipping and
 * shrinking are slow, so they run only on shapes that show a sign of a sliver.
 */
export function* ownGround(
  {mesh, obstacles}: Layout,
  zone: ZoneOutline,
  over: Area[],
  ropes: Region,
): Steps<OwnGround> {
  const {rings, box} = areaFor(zone);
  const faces = facesIn(mesh, box, zone.isStage ? STAGE : FREE);
  const drawn = withoutAreas(
    ropes.length > 0 ? difference(rings, ropes) : rings,
    over,
  );
  const cells = cellsOf(faces, drawn);
  const thin = cells.filter(cell => hugsWall(cell, drawn));
  // A stage's outline is in the mesh, so its rim beyond a fence is whole triangles and shows no thin cell.
  const mayHaveRim =
    zone.isStage && faces.flatMap(edgesOf).some(({covers}) => covers & SOLID);
  const isPlain =
    !mayHaveRim &&
    drawn.length === 1 &&
    regionArea(rings) - regionArea(drawn) < TOUCHING_M2 &&
    !comesToPoint(drawn[0]!);
  if (isPlain && thin.length === 0) return {rings: drawn, cells};
  yield;

  // Within one plain outline, only the obstacles beside a thin cell can bound a sliver.
  const boxes = isPlain
    ? thin.map(cell => boxOf(cell.rings.flat(), 2 * MIN_GAP_M))
    : [box];
  const inTheWay = distinct(
    boxes.flatMap(near =>
      [
        ...itemsNear(obstacles.solids, near),
        ...(zone.isStage ? [] : itemsNear(obstacles.stages, near)),
      ]
        .flatMap(area => area.rings)
        .concat(piecesNear(obstacles.barriers, near).map(({ring}) => ring)),
    ),
  );
  const free = difference(drawn, inTheWay);
  yield;
  const kept = withoutSlivers(free);
  yield;
  return {rings: kept, cells: cellsOf(faces, kept)};
}

/** Clipping can leave a cell with edges that run where the ground does not. */
export function isOnGround(rings: Region, point: Point): boolean {
  return (
    ringsContain(rings, point) ||
    rings.some(ring => footOn([...ring, ring[0]!], point).offM < ON_EDGE_M)
  );
}
