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
import {gapWidth, layGaps, MAX_GAP_M, MIN_GAP_M, type Gap} from './gaps';
import {passageAt} from './passage';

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
export /** Something this near a gap's line stands in it. */
const IN_GAP_M = 1;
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

/** A passage gets a gap wherever one of `exits` stands in it. */
export function* layOut(
  obstacles: Obstacles,
  exits: Point[] = [],
): Steps<Layout> {
  const mesh = yield* obstacleMesh(outlinesOf(obstacles));
  const gaps = yield* layGaps(mesh, exits);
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

/** Those of the gaps that lead on from these rooms, one after another. */
function joinedTo(start: number[], gaps: Gap[]): Gap[] {
  const rooms = new Set(start);
  const joined = new Set<Gap>();
  rooms.forEach(room => {
    for (const gap of gaps) {
      if (!roomsBeside(gap).includes(room)) continue;
      joined.add(gap);
      for (const side of roomsBeside(gap)) rooms.add(side);
    }
  });
  return Array.from(joined);
}

/** The gaps that something at this point stands in, narrowest first; given its rooms, none behind a fence. */
export function gapsAt(
  {mesh, gaps}: Layout,
  point: Point,
  rooms?: number[],
): Gap[] {
  const offM = ({a, b}: Gap): number =>
    distance(point, nearestOnSegment(point, a, b));
  const found = freeFacesIn(mesh, boxOf([point], IN_GAP_M))
    .flatMap(edgesOf)
    .flatMap(edge => gaps[edge.gap] ?? [])
    .filter(gap => offM(gap) <= IN_GAP_M);
  const near = (
    rooms ? joinedTo(rooms, found) : Array.from(new Set(found))
  ).sort((a, b) => a.widthM - b.widthM || a.index - b.index);
  const nearestM = Math.min(...near.map(offM));
  // A much wider gap that only starts nearby is another opening.
  return near.filter(
    gap => gap.widthM <= 1.25 * near[0]!.widthM || offM(gap) < nearestM + 1e-3,
  );
}

/** The width that something at this point has, if it stands in a gap. */
export function gapWidthIn(layout: Layout, point: Point): number | null {
  const widthM = Math.min(
    gapsAt(layout, point)[0]?.widthM ?? Infinity,
    gapWidth(passageAt(layout.mesh, point, MAX_GAP_M)?.widthM ?? Infinity),
  );
  return widthM >= MIN_GAP_M && widthM < Infinity ? widthM : null;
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
