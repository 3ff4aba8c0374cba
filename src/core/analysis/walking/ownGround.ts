import {
  difference,
  grown,
  intersection,
  regionArea,
  type Region,
} from '../../geometry/clip';
import {insideConvex} from '../../geometry/coverage';
import type {Point} from '../../geometry/frame';
import {nearby} from '../../geometry/nearby';
import {
  distance,
  nearestOnSegment,
  ringsContain,
  turn,
} from '../../geometry/planar';
import {stripPieces} from '../../geometry/strips';
import type {Face} from '../mesh/mesh';
import {freeFacesIn} from '../mesh/search';
import {piecesNear, type ZoneOutline} from '../siteShapes';
import {MIN_GAP_M, type Gap} from './gaps';
import type {Layout} from './layout';

/** The part of some ground that lies in one free triangle. */
export type Cell = {face: Face; rings: Region; areaM2: number};
/** Where a zone's people stand. `rings` holds the cells, and maybe obstacles too. */
export type OwnGround = {rings: Region; cells: Cell[]; faces: Face[]};

export const NO_AREA_M2 = 1e-4;
const ON_EDGE_M = 1e-3;
const SHUT_GAP_M = 0.01;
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

function hugsWall({face, rings}: Cell): boolean {
  for (let i = 0, edge = face.edge; i < 3; i++, edge = edge.next) {
    if (!edge.wall) continue;
    const {from} = edge;
    const to = edge.next.from;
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

/**
 * A zone's shape less obstacles, `taken` ground and slivers. Clipping and
 * shrinking are slow, so they run only on shapes that show a sign of a sliver.
 */
export function ownGround(
  layout: Layout,
  {rings, box}: ZoneOutline,
  taken: Region,
  shutGaps: Gap[],
): OwnGround {
  const faces = freeFacesIn(layout.mesh, box);
  const isPlain = taken.length + shutGaps.length === 0 && rings.length === 1;
  if (isPlain && !comesToPoint(rings[0]!)) {
    const cells = cellsOf(faces, rings);
    if (!cells.some(hugsWall)) return {rings, cells, faces};
  }
  const left = difference(
    rings,
    taken.concat(
      piecesNear(layout.barriers, box).map(({ring}) => ring),
      nearby(layout.stages, box).flatMap(i => layout.stages[i]!.rings),
      shutGaps.flatMap(({a, b}) => stripPieces([a, b], SHUT_GAP_M)),
    ),
  );
  const radius = MIN_GAP_M / 2 - ON_EDGE_M;
  const kept = intersection(grown(grown(left, -radius), radius), left);
  return {rings: kept, cells: cellsOf(faces, kept), faces};
}

/** Clipping can leave a cell with edges that run where the ground does not. */
export function isOnGround(rings: Region, point: Point): boolean {
  return (
    ringsContain(rings, point) ||
    rings.some(ring =>
      ring.some((a, i) => {
        const near = nearestOnSegment(point, a, ring[(i + 1) % ring.length]!);
        return distance(point, near) < ON_EDGE_M;
      }),
    )
  );
}
