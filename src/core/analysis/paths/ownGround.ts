import {
  difference,
  intersection,
  regionArea,
  withoutThinParts,
  type Region,
} from '../../geometry/clip';
import {insideConvex} from '../../geometry/coverage';
import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {boxOf, distance, ringsContain, turn} from '../../geometry/planar';
import {footOn} from '../../geometry/stations';
import {distinct} from '../../lists';
import type {Steps} from '../../steps';
import {withoutAreas, type Area} from '../ground/area';
import {areaFor} from '../ground/obstacles';
import {piecesNear, type ZoneOutline} from '../ground/shapes';
import {MIN_GAP_M} from './gaps';
import type {Layout} from './layout';
import {facesIn} from './locate';
import {FREE, STAGE, wallsFor, type Face} from './mesh';

/** The part of some ground that lies in one triangle, so all in sight of itself. */
export type Cell = {face: Face; rings: Region; areaM2: number};
/** Where a zone's people stand. `rings` holds the cells, and maybe obstacles too. */
export type OwnGround = {rings: Region; cells: Cell[]};

/** This much ground with no walk cuts a zone off. Less is a speck. */
export const CUT_OFF_M2 = 1;
export const NO_AREA_M2 = 1e-4;
const ON_EDGE_M = 1e-3;
const SHARP_TURN = (2 * Math.PI) / 3;

function cellsOf(faces: Face[], rings: Region): Cell[] {
  const cells: Cell[] = [];
  for (let i = 0; i < faces.length; i++) {
    const face = faces[i]!;
    const {from, next} = face.edge;
    const triangle = [from, next.from, next.next.from];
    const inside = rings
      .map(ring => insideConvex(ring, triangle))
      .filter(ring => ring.length > 2);
    const areaM2 = regionArea(inside);
    if (areaM2 > NO_AREA_M2) cells.push({face, rings: inside, areaM2});
  }
  return cells;
}

/** Whether the zone's outline leaves the cell no more than a thin strip along a wall. */
function hugsWall({face, rings, areaM2}: Cell): boolean {
  for (let i = 0, edge = face.edge; i < 3; i++, edge = edge.next) {
    if ((edge.covers & wallsFor(face)) === 0) continue;
    const {from, next} = edge;
    const to = next.from;
    if (areaM2 > turn(from, to, next.next.from) / 2 - NO_AREA_M2) return false;
    const least = MIN_GAP_M * distance(from, to);
    if (rings[0]!.every(point => turn(from, to, point) < least)) return true;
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
  const thin = cells.filter(hugsWall);
  const isPlain =
    drawn === rings && rings.length === 1 && !comesToPoint(rings[0]!);
  if (isPlain && thin.length === 0) return {rings, cells};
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
  const kept = withoutSlivers(difference(drawn, inTheWay));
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
