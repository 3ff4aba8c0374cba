import {regionArea} from '../../geometry/clip';
import type {Point} from '../../geometry/frame';
import {nearby} from '../../geometry/nearby';
import {finish} from '../../steps';
import {spotAt} from '../mesh/search';
import {piecesNear, type Strip, type ZoneOutline} from '../siteShapes';
import {groupRooms, layOut} from './layout';
import {ownGround} from './ownGround';
import type {Enclave} from './standing';

/** The ground on a stage that barriers part from all of these points of its edge, if any. */
export function stagePockets(
  all: Strip[],
  stage: ZoneOutline,
  edge: Point[],
): Enclave[] {
  if (piecesNear(all, stage.box).length === 0) return [];
  // The site's own mesh has the whole stage as an obstacle.
  const barriers = nearby(all, stage.box).map(index => all[index]!);
  const layout = finish(layOut({barriers, stages: []}));
  const regionOf = groupRooms(layout, []);
  const open = new Set(
    edge.map(point => regionOf[spotAt(layout.mesh, point)?.face.room ?? -1]),
  );
  const rings = ownGround(layout, stage, [], [])
    .cells.filter(({face}) => !open.has(regionOf[face.room]))
    .flatMap(cell => cell.rings);
  if (rings.length === 0) return [];
  return [
    {regions: [], areaM2: regionArea(rings), stands: [], rings, starts: []},
  ];
}
