import {createComponents} from '../../geometry/components';
import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {between, boxOf, distance} from '../../geometry/planar';
import {step} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import {cutAtGates, stretchesOpened, type Gate} from '../ground/gates';
import type {Obstacles} from '../ground/obstacles';
import {isClear, layLine} from './connect';
import {findCorners, type Corners} from './corners';
import {flowLimits} from './flowLimits';
import {linesAcrossFlares} from './flares';
import {closeNarrowGaps, gapsAt, MIN_GAP_M, verticesOf} from './gaps';
import {GATE, GATES_OPEN, OFF_GROUND, SOLID, type Mesh} from './mesh';
import {obstacleMesh} from './obstacleMesh';
import {blocksOf, roomsOf, type Rooms} from './rooms';
import {BLOCKABLE_M, endOn, shortestLines, type Line} from './shortestLines';

/** An exit that is no gate. */
export type FreeExit = {at: Point; widthM: number};

export type CrossSection = {
  /** A hair inside the obstacles, so that a walk which grazes one still crosses. */
  a: Point;
  b: Point;
  widthM: number;
  /** `b` is on an open gate, so it limits nothing until that shuts. */
  endsOnGate: boolean;
  /** It is under 10 m wide, and closing it would divide the ground in two. */
  divides: boolean;
};

export type Layout = {
  obstacles: Obstacles;
  mesh: Mesh;
  sections: CrossSection[];
  rooms: Rooms;
  /** By room: its block. A block is one room, or a few that are very small for the ways between them. */
  blocks: number[];
  /** The cross-sections that closing each open exit would shut. */
  gapsOf: Map<FreeExit, number[]>;
};

/** Which cross-sections are wanted. */
export type Fineness = {
  longestM: number;
  /** The people on this much ground, beside a line that is left out, count as filling a metre of it. */
  groundM2PerM: number;
};

export type OpenExits = {gates: Gate[]; others: FreeExit[]};

/** A way this narrow bounds a room even where another crosses it. */
const NARROW_M = 2;
/** As a share of the line's length. */
const JUST_MISSES = 0.25;
const HAIR_M = 1e-4;

/** Every triangle has one cover, and openings too narrow to use are walled up. */
export function* walledMesh(
  {barriers, solids, stages}: Obstacles,
  gates: Gate[] = [],
): Steps<Mesh> {
  const stretches = stretchesOpened(gates);
  const cut = barriers.map(barrier =>
    cutAtGates(barrier, stretches.get(barrier)),
  );
  const mesh = yield* obstacleMesh({
    solids: cut
      .flatMap(({standing}) => standing)
      .concat(solids.flatMap(({rings}) => rings)),
    gates: cut.flatMap(({opened}) => opened),
    stages: stages.flatMap(({rings}) => rings),
  });
  yield* closeNarrowGaps(mesh, stages.length > 0 && gates.length > 0);
  return mesh;
}

/** Closing an exit shuts a gap that one blockage could, or that the exit leaves no way through. */
export const shutsUpToM = ({widthM}: FreeExit): number =>
  Math.max(widthM + MIN_GAP_M, BLOCKABLE_M) - 1e-3;

/** The lines between barriers and structures that limit the people on a stage. */
function* linesOnStages(
  mesh: Mesh,
  {stages}: Obstacles,
  longestM: number,
): Steps<Line[]> {
  if (stages.length === 0) return [];
  const corners = yield* findCorners(mesh, [SOLID]);
  const isByStage = (at: Point): boolean =>
    itemsNear(stages, boxOf([at], BLOCKABLE_M / 2)).length > 0;
  const lines = yield* shortestLines(corners, longestM, {
    from: corners.all.filter(({at}) => isByStage(at)),
  });
  return lines.filter(
    ({ends: [a, b], endsOnGate}) =>
      !endsOnGate && isByStage(between(a.at, b.at, 0.5)),
  );
}

/**
 * The lines from the corners that only shut gates have, where one opens a bend or
 * the end of a barrier. Lines that meet a gate square on are found from their other end.
 */
function* linesToGateCorners(
  mesh: Mesh,
  withGatesOpen: Corners,
  longestM: number,
): Steps<Line[]> {
  const standing = new Set(withGatesOpen.all.map(({at}) => at));
  const {all: added} = yield* findCorners(
    mesh,
    [OFF_GROUND],
    mesh.edges.filter(({covers, from}) => covers & GATE && !standing.has(from)),
  );
  if (added.length === 0) return [];
  const corners = yield* findCorners(mesh, [OFF_GROUND]);
  const lines = yield* shortestLines(corners, longestM, {
    from: corners.all.filter(({at}) => !standing.has(at)),
  });
  return lines.map(line => ({
    ...line,
    ends: [line.ends[1], line.ends[0]],
    endsOnGate: true,
  }));
}

/**
 * A line that just misses the end of a wall would cut a sliver off the triangle that it lies in.
 * That triangle's edge parts the same rooms, and adds no vertex to the mesh.
 */
function alongEdge(line: Line): Line {
  const [corner, {at, wall}] = line.ends;
  if (wall.next.next.from !== corner.at) return line;
  const isAtStart = distance(at, wall.from) < distance(at, wall.next.from);
  const edge = isAtStart ? wall.next.next : wall.next;
  const end = isAtStart ? wall.from : wall.next.from;
  return edge.fixed || distance(at, end) > JUST_MISSES * line.widthM
    ? line
    : {...line, ends: [corner, endOn(wall, end)]};
}

/** Lays the narrow cross-sections into the mesh, narrowest first, so that they bound its rooms. */
function* layIn(
  mesh: Mesh,
  lines: Line[],
  sections: CrossSection[],
  gaps: Set<Line>,
): Steps<void> {
  const narrow = lines
    .map((line, index) => ({line, index}))
    .filter(
      ({line}) =>
        gaps.has(line) || (line.widthM < BLOCKABLE_M && !line.endsOnGate),
    )
    .sort((a, b) => a.line.widthM - b.line.widthM);
  const vertices = verticesOf(
    mesh,
    narrow.map(({line, index}) =>
      // Who is trapped turns on exactly where a line that can be closed lies.
      gaps.has(line) || sections[index]!.divides ? line : alongEdge(line),
    ),
  );
  for (let i = 0; i < narrow.length; i++) {
    if (i % 64 === 0) yield;
    const {line, index} = narrow[i]!;
    const [a, b] = vertices[i]!;
    const matters =
      sections[index]!.divides || line.widthM < NARROW_M || gaps.has(line);
    if (a === b || !(matters || isClear(a!, b!))) continue;
    layLine(mesh, a!, b!, edge => {
      // Two lines on one edge are one opening, and it goes by the exit that stands in it.
      if (edge.section < 0 || gaps.has(line)) {
        edge.section = edge.twin!.section = index;
      }
    });
  }
}

/** The ground between the obstacles, with its cross-sections up to a length. */
export function* layOut(
  obstacles: Obstacles,
  {gates, others}: OpenExits,
  {longestM, groundM2PerM}: Fineness,
): Steps<Layout> {
  const mesh = yield* walledMesh(obstacles, gates);
  const corners = yield* findCorners(mesh, [GATES_OPEN]);
  const flares = yield* linesAcrossFlares(mesh, longestM);
  const limits = yield* flowLimits(
    mesh,
    others.map(({at}) => at),
    groundM2PerM,
  );
  const lines = (yield* shortestLines(corners, longestM, {limits})).concat(
    yield* linesOnStages(mesh, obstacles, longestM),
    yield* linesToGateCorners(mesh, corners, longestM),
    flares.ends,
  );
  const gaps = new Set<Line>();
  const gapsOf = new Map<FreeExit, number[]>();
  for (const exit of others) {
    const own = gapsAt(mesh, exit.at, shutsUpToM(exit));
    for (const line of own) gaps.add(line);
    gapsOf.set(
      exit,
      own.map(line => lines.push(line) - 1),
    );
    yield;
  }

  // A line divides the ground exactly when both its ends are on one obstacle.
  const joined = createComponents(mesh.vertices.length);
  for (let i = 0; i < mesh.edges.length; i++) {
    const {covers, from, next} = mesh.edges[i]!;
    if (covers & OFF_GROUND && from.id < next.from.id) {
      joined.join(from.id, next.from.id);
    }
  }
  yield;
  const sections = lines
    .concat(flares.along)
    .map(({ends: [a, b], widthM, endsOnGate}): CrossSection => ({
      a: step(a.at, a.inward, HAIR_M),
      b: step(b.at, b.inward, HAIR_M),
      widthM,
      endsOnGate,
      divides:
        widthM < BLOCKABLE_M &&
        !endsOnGate &&
        joined.of(a.wall.from.id) === joined.of(b.wall.from.id),
    }));
  yield* layIn(mesh, lines, sections, gaps);
  yield;
  const rooms = roomsOf(mesh);
  yield;
  const closable = new Set([...gapsOf.values()].flat());
  const blocks = blocksOf(rooms, section => {
    const {widthM, divides} = sections[section]!;
    return divides || closable.has(section) || widthM < NARROW_M ? 0 : widthM;
  });
  return {obstacles, mesh, sections, rooms, blocks, gapsOf};
}
