import type {Region} from '../../geometry/clip';
import type {Point} from '../../geometry/frame';
import {boxOf, distance, nearestOnSegment} from '../../geometry/planar';
import {stripPieces} from '../../geometry/strips';
import type {Plan} from '../../plan/records';
import type {Steps} from '../../steps';
import type {Face, Mesh} from '../mesh/mesh';
import {obstacleMesh} from '../mesh/obstacleMesh';
import {edgesOf, freeFacesIn} from '../mesh/search';
import type {SiteShapes, Strip, ZoneOutline} from '../siteShapes';
import {layGaps, type Gap} from './gaps';

export type Obstacles = {barriers: Strip[]; stages: ZoneOutline[]};

/** Free ground, cut into rooms at every gap. */
export type Layout = Obstacles & {
  mesh: Mesh;
  gaps: Gap[];
  /** By room: the gaps into other rooms. */
  doors: {gap: Gap; room: number}[][];
};

/** The room of the open ground beyond all barriers. */
export const OUTSIDE = 0;
export const IN_GAP_M = 1;
/** Anything thinner could vanish on the mesh's grid. */
const THINNEST_M = 0.01;

export function obstaclesOf(plan: Plan, shapes: SiteShapes): Obstacles {
  return {
    barriers: shapes.barriers.filter((_, i) => plan.barriers[i]!.blocksFlow),
    stages: shapes.zones.filter((_, i) => plan.zones[i]!.type === 'stage'),
  };
}

function outlinesOf({barriers, stages}: Obstacles): Region {
  return barriers
    .flatMap(({line, widthM, pieces}) =>
      widthM < THINNEST_M
        ? stripPieces(line, THINNEST_M)
        : pieces.map(({ring}) => ring),
    )
    .concat(stages.flatMap(({rings}) => rings));
}

function numberRooms(mesh: Mesh): number {
  let rooms = 0;
  const fill = (start: Face): void => {
    if (!start.free || start.room >= 0) return;
    start.room = rooms++;
    const pending = [start];
    while (pending.length > 0) {
      let {edge} = pending.pop()!;
      for (let i = 0; i < 3; i++, edge = edge.next) {
        if (edge.fixed || edge.twin!.face.room >= 0) continue;
        edge.twin!.face.room = start.room;
        pending.push(edge.twin!.face);
      }
    }
  };
  fill(mesh.corner.edge.face);
  mesh.faces.forEach(fill);
  return rooms;
}

export const roomsBeside = ({edge}: Gap): [number, number] => [
  edge.face.room,
  edge.twin!.face.room,
];

export function* layOut(obstacles: Obstacles): Steps<Layout> {
  const mesh = yield* obstacleMesh(outlinesOf(obstacles));
  const gaps = yield* layGaps(mesh);
  const doors: Layout['doors'] = Array.from(
    {length: numberRooms(mesh)},
    () => [],
  );
  for (const gap of gaps) {
    const [left, right] = roomsBeside(gap);
    if (left === right) continue;
    doors[left]!.push({gap, room: right});
    doors[right]!.push({gap, room: left});
  }
  return {...obstacles, mesh, gaps, doors};
}

/** The gaps that something at this point stands in, narrowest first. */
export function gapsAt({mesh, gaps}: Layout, point: Point): Gap[] {
  const found = freeFacesIn(mesh, boxOf([point], IN_GAP_M))
    .flatMap(edgesOf)
    .flatMap(edge => gaps[edge.gap] ?? [])
    .filter(
      ({a, b}) => distance(point, nearestOnSegment(point, a, b)) <= IN_GAP_M,
    );
  return Array.from(new Set(found)).sort((a, b) => a.index - b.index);
}

/** By room: the first of the rooms that gaps join it to, leaving out `parted` gaps. */
export function groupRooms(
  {doors}: Layout,
  parted: readonly boolean[],
): number[] {
  const groupOf = doors.map(() => -1);
  for (let first = 0; first < doors.length; first++) {
    if (groupOf[first]! >= 0) continue;
    groupOf[first] = first;
    for (const pending = [first]; pending.length > 0;) {
      const ways = doors[pending.pop()!]!;
      for (let i = 0; i < ways.length; i++) {
        const {gap, room} = ways[i]!;
        if (parted[gap.index] || groupOf[room]! >= 0) continue;
        groupOf[room] = first;
        pending.push(room);
      }
    }
  }
  return groupOf;
}
