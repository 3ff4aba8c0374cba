/*
 * A street that widens has no locally shortest line but at its narrow end. Yet
 * its own crowd adds to the flow all along it, so a wider part can be the fullest:
 * most of all just before a side gate, where some of the crowd leave it.
 */
import type {Point} from '../../geometry/frame';
import {between, distance, nearestOnSegment, turn} from '../../geometry/planar';
import {dot, heading} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import {wallAfter} from './corners';
import {MIN_GAP_M} from './gaps';
import {GATE, OFF_GROUND, type Edge, type Mesh} from './mesh';
import {endOn, PARALLEL, widthOf, type Line} from './shortestLines';
import {wallFacing} from './sight';

/** The cosine of the most that a wall may bend, or two walls splay, and still make a street. */
const STREET = Math.cos((25 * Math.PI) / 180);
const STREET_SLOPE = Math.tan(Math.acos(STREET));
const SHORTEST_WALL_M = 15;
/** A street's walls are at least this many times its width long, for a line at an end or a gate and for lines along it. */
const LENGTHS = {end: 2, along: 4};
/** Each line along a street is this much wider than the last, and is given the width half-way back. */
const WIDER = 0.03;
const STRIDE_M = {least: 0.5, most: 10};
const INSET_M = 1e-3;

/** Walls that follow one another with no sharp bend. */
type Run = {index: number; walls: Wall[]; lengthM: number};
type Wall = {
  edge: Edge;
  way: Point;
  lengthM: number;
  next: Wall | null;
  isFirst: boolean;
  run: Run;
};
/** A line to the wall that faces another, and the sine of the angle between the two. */
type Across = {from: Point; to: Point; other: Wall; splay: number};

/** The runs, and the walls by their edges' ids. */
function runsOf({edges}: Mesh): {runs: Run[]; walls: (Wall | undefined)[]} {
  const walls = new Array<Wall | undefined>(edges.length);
  const all: Wall[] = [];
  for (let i = 0; i < edges.length; i++) {
    const edge = edges[i]!;
    if (!(edge.covers & OFF_GROUND) || edge.face.cover & OFF_GROUND) continue;
    if (!edge.twin) continue;
    const way = heading(edge.from, edge.next.from);
    const lengthM = distance(edge.from, edge.next.from);
    all.push(
      (walls[i] = {edge, way, lengthM, next: null, isFirst: true, run: null!}),
    );
  }
  for (let i = 0; i < all.length; i++) {
    const wall = all[i]!;
    const next = walls[wallAfter(wall.edge, OFF_GROUND).id]!;
    if (dot(wall.way, next.way) <= STREET) continue;
    wall.next = next;
    next.isFirst = false;
  }
  const runs: Run[] = [];
  const addRun = (first: Wall): void => {
    if (first.run) return;
    const run: Run = {index: runs.length, walls: [], lengthM: 0};
    for (let wall: Wall | null = first; wall && !wall.run; wall = wall.next) {
      wall.run = run;
      run.walls.push(wall);
      run.lengthM += wall.lengthM;
    }
    runs.push(run);
  };
  all.filter(({isFirst}) => isFirst).forEach(addRun);
  // A closed curve has no first wall.
  all.forEach(addRun);
  return {runs, walls};
}

const isGate = ({edge}: Wall): boolean => edge.twin!.face.cover === GATE;

/** The lines square across each street whose walls are not parallel: at its ends, and along it. */
export function* linesAcrossFlares(
  mesh: Mesh,
  longestM: number,
): Steps<{ends: Line[]; along: Line[]}> {
  const {runs, walls} = runsOf(mesh);
  const found = {ends: [] as Line[], along: [] as Line[]};

  /** Square to the first wall, or if it `leans` along that, to the second. Null outside a street. */
  function across(
    {edge, way, lengthM, run}: Wall,
    alongM: number,
    lengths: number,
    leans = 0,
  ): Across | null {
    const from = between(edge.from, edge.next.from, alongM / lengthM);
    const reachM = Math.min(longestM, run.lengthM / lengths);
    const far = {
      x: from.x + (leans * way.x - way.y) * reachM,
      y: from.y + (leans * way.y + way.x) * reachM,
    };
    const met = wallFacing(edge, from, far, OFF_GROUND);
    const other = met && walls[met.id];
    if (!other || dot(way, other.way) > -STREET) return null;
    const a = met.from;
    const b = met.next.from;
    const near = turn(a, b, from);
    const to =
      leans === 0
        ? between(from, far, near / (near - turn(a, b, far)))
        : nearestOnSegment(from, a, b);
    if (other.run.lengthM < lengths * distance(from, to)) return null;
    if (
      leans !== 0 &&
      wallFacing(edge, from, between(to, from, INSET_M), OFF_GROUND)
    )
      return null;
    const splay = Math.abs(way.x * other.way.y - way.y * other.way.x);
    return {from, to, other, splay};
  }

  function add(
    lines: Line[],
    wall: Wall,
    line: Across | null,
    lessM = 0,
  ): void {
    if (!line || line.splay < PARALLEL) return;
    const {from, to, other} = line;
    const widthM = widthOf(distance(from, to) - lessM);
    if (widthM < MIN_GAP_M) return;
    lines.push({
      ends: [endOn(wall.edge, from), endOn(other.edge, to)],
      widthM,
      walls: OFF_GROUND,
      endsOnGate: false,
    });
  }

  /** At the start of a wall, or at its end. There a line square to it may pass beyond the end of the other. */
  function addAtEnd(lines: Line[], wall: Wall, isStart: boolean): void {
    const alongM = isStart ? INSET_M : wall.lengthM - INSET_M;
    const leans = isStart ? STREET_SLOPE : -STREET_SLOPE;
    const line =
      across(wall, alongM, LENGTHS.end) ??
      across(wall, alongM, LENGTHS.end, leans);
    add(lines, wall, line);
  }

  function addAlong(run: Run): void {
    let alongM = STRIDE_M.least;
    for (const wall of run.walls) {
      while (alongM < wall.lengthM) {
        const line = across(wall, alongM, LENGTHS.along);
        let strideM = STRIDE_M.most;
        if (
          line &&
          line.other.run.index >= run.index &&
          line.other.run.lengthM >= 2 * SHORTEST_WALL_M
        ) {
          const widerM = WIDER * distance(line.from, line.to);
          strideM = Math.min(
            strideM,
            Math.max(STRIDE_M.least, widerM / line.splay),
          );
          add(found.along, wall, line, (strideM * line.splay) / 2);
        }
        alongM += strideM;
      }
      alongM -= wall.lengthM;
    }
  }

  const long = runs.filter(({lengthM}) => lengthM >= SHORTEST_WALL_M);
  for (let i = 0; i < long.length; i++) {
    if (i % 32 === 0) yield;
    const run = long[i]!;
    addAtEnd(found.ends, run.walls[0]!, true);
    addAtEnd(found.ends, run.walls.at(-1)!, false);
    for (const wall of run.walls) {
      const {next} = wall;
      if (!next || isGate(wall) === isGate(next)) continue;
      if (isGate(wall)) addAtEnd(found.along, next, true);
      else addAtEnd(found.along, wall, false);
    }
    if (run.lengthM >= 2 * SHORTEST_WALL_M) addAlong(run);
  }
  return found;
}
