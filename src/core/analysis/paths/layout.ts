import {createComponents} from '../../geometry/components';
import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {between, boxOf} from '../../geometry/planar';
import {step} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import {cutAtGates, stretchesOpened, type Gate} from '../ground/gates';
import type {Obstacles} from '../ground/obstacles';
import {isClear, layLine} from './connect';
import {findCorners, type Corners} from './corners';
import {linesAcrossFlares} from './flares';
import {closeNarrowGaps, gapsAt, verticesOf} from './gaps';
import {GATES_OPEN, OFF_GROUND, SOLID, type Mesh} from './mesh';
import {obstacleMesh} from './obstacleMesh';
import {roomsOf, type Rooms} from './rooms';
import {shortestLines, type Line} from './shortestLines';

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
  /** The cross-sections that closing each open exit would shut. */
  gapsOf: Map<FreeExit, number[]>;
};

export type OpenExits = {gates: Gate[]; others: FreeExit[]};

/** One blockage can close a way under this width. */
export const BLOCKABLE_M = 10;
/** A way this narrow bounds a room even where another crosses it. */
const NARROW_M = 2;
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

/** Closing an exit shuts a gap that one blockage could, or that the exit fills. */
export const shutsUpToM = ({widthM}: FreeExit): number =>
  Math.max(widthM, BLOCKABLE_M - 1e-3);

/** The lines between barriers and structures that limit the people on a stage. */
function* linesOnStages(
  mesh: Mesh,
  {stages}: Obstacles,
  longestM: number,
): Steps<Line[]> {
  if (stages.length === 0) return [];
  const corners = yield* findCorners(mesh, [SOLID]);
  const isOnStage = (points: Point[], marginM: number): boolean =>
    itemsNear(stages, boxOf(points, marginM)).length > 0;
  const lines = yield* shortestLines(
    corners,
    longestM,
    corners.all.filter(({at}) => isOnStage([at], NARROW_M)),
  );
  return lines.filter(
    ({ends: [a, b], endsOnGate}) =>
      !endsOnGate && isOnStage([between(a.at, b.at, 0.5)], NARROW_M),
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
  const corners = yield* findCorners(mesh, [OFF_GROUND]);
  const lines = yield* shortestLines(
    corners,
    longestM,
    corners.all.filter(({at}) => !standing.has(at)),
  );
  return lines.map(line => ({
    ...line,
    ends: [line.ends[1], line.ends[0]],
    endsOnGate: true,
  }));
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
    narrow.map(({line}) => line),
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
  longestM: number,
): Steps<Layout> {
  const mesh = yield* walledMesh(obstacles, gates);
  const corners = yield* findCorners(mesh, [GATES_OPEN]);
  const flares = yield* linesAcrossFlares(mesh, longestM);
  const lines = (yield* shortestLines(corners, longestM)).concat(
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
  return {obstacles, mesh, sections, rooms: roomsOf(mesh), gapsOf};
}
