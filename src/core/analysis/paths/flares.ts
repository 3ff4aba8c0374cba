/*
 * A street that widens has no locally shortest line but at its narrow end. Yet
 * its own crowd adds to the flow all along it, so a wider part can be the fullest.
 */
import type {Point} from '../../geometry/frame';
import {between, distance, nearestOnSegment, turn} from '../../geometry/planar';
import {dot, heading, leftOf, step} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import {MIN_GAP_M} from './gaps';
import {spotIn} from './locate';
import {OFF_GROUND, type Edge, type Mesh} from './mesh';
import {endOn, PARALLEL, widthOf, type Line} from './shortestLines';
import {sees, wallAhead} from './sight';

/** The cosine of the most that a wall may bend, or two walls splay, and still make a street. */
const STREET = Math.cos((25 * Math.PI) / 180);
const SHORTEST_WALL_M = 15;
/** A street's walls are at least this many times its width long, for a line at its end and for lines along it. */
const LENGTHS = {end: 2, along: 4};
/** Each line along a street is this much wider than the last, and is given the width half-way back. */
const WIDER = 0.03;
const STRIDE_M = {least: 0.5, most: 10};
const INSET_M = 1e-3;

/** Walls that follow one another with no sharp bend. */
type Run = {index: number; walls: Edge[]; lengthM: number};

const wayOf = ({from, next}: Edge): Point => heading(from, next.from);
const isWall = ({covers, face, twin}: Edge): boolean =>
  (covers & OFF_GROUND) !== 0 &&
  (face.cover & OFF_GROUND) === 0 &&
  twin !== null;

function wallAfter(wall: Edge): Edge {
  let edge = wall.next;
  while ((edge.covers & OFF_GROUND) === 0) edge = edge.twin!.next;
  return edge;
}

/** By edge id: the run that a wall is in. */
function runsOf({edges}: Mesh): Map<number, Run> {
  const walls = edges.filter(isWall);
  const following = new Map<Edge, Edge>();
  for (const wall of walls) {
    const next = wallAfter(wall);
    if (dot(wayOf(wall), wayOf(next)) > STREET) following.set(wall, next);
  }
  const followers = new Set(following.values());
  const runs = new Map<number, Run>();
  // A closed curve has no first wall, so the rest are tried too.
  for (const first of walls
    .filter(wall => !followers.has(wall))
    .concat(walls)) {
    const run: Run = {index: first.id, walls: [], lengthM: 0};
    for (
      let wall: Edge | undefined = first;
      wall && !runs.has(wall.id);
      wall = following.get(wall)
    ) {
      runs.set(wall.id, run);
      run.walls.push(wall);
      run.lengthM += distance(wall.from, wall.next.from);
    }
  }
  return runs;
}

/** The lines square across each street whose walls are not parallel: at its ends, and along it. */
export function* linesAcrossFlares(
  mesh: Mesh,
  longestM: number,
): Steps<{ends: Line[]; along: Line[]}> {
  const runs = runsOf(mesh);
  const found = {ends: [] as Line[], along: [] as Line[]};

  /** The line from a wall to the one that faces it: square to the first, or if it `leans` along the wall, to the second. */
  function across(
    wall: Edge,
    alongM: number,
    lengths: number,
    leans = 0,
  ): (Line & {splay: number; run: Run}) | null {
    const own = runs.get(wall.id)!;
    const at = between(
      wall.from,
      wall.next.from,
      alongM / distance(wall.from, wall.next.from),
    );
    const spot = spotIn(wall.face, at);
    const way = leftOf(wayOf(wall));
    const far = step(
      at,
      step(way, wayOf(wall), leans),
      Math.min(longestM, own.lengthM / lengths),
    );
    const other = wallAhead(spot, far, OFF_GROUND);
    const run = other && runs.get(other.id);
    if (!run || dot(wayOf(wall), wayOf(other)) > -STREET) return null;
    const near = turn(other.from, other.next.from, at);
    const hit =
      leans === 0
        ? between(
            at,
            far,
            near / (near - turn(other.from, other.next.from, far)),
          )
        : nearestOnSegment(at, other.from, other.next.from);
    const splay = Math.abs(dot(way, wayOf(other)));
    if (splay < PARALLEL || run.lengthM < lengths * distance(at, hit))
      return null;
    if (leans !== 0 && !sees(spot, between(hit, at, INSET_M))) return null;
    return {
      ends: [endOn(wall, at), endOn(other, hit)],
      widthM: widthOf(distance(at, hit)),
      walls: OFF_GROUND,
      endsOnGate: false,
      splay,
      run,
    };
  }

  /** At a street's mouth, a line square to one wall passes beyond the end of the other. */
  const atEnd = (wall: Edge, alongM: number, inward: number): Line | null =>
    across(wall, alongM, LENGTHS.end) ??
    across(wall, alongM, LENGTHS.end, inward * Math.tan(Math.acos(STREET)));

  for (const run of new Set(runs.values())) {
    if (run.lengthM < SHORTEST_WALL_M) continue;
    const last = run.walls.at(-1)!;
    for (const line of [
      atEnd(run.walls[0]!, INSET_M, 1),
      atEnd(last, distance(last.from, last.next.from) - INSET_M, -1),
    ]) {
      if (line) found.ends.push(line);
    }
    if (run.lengthM < 2 * SHORTEST_WALL_M) continue;
    let alongM = STRIDE_M.least;
    for (const wall of run.walls) {
      const lengthM = distance(wall.from, wall.next.from);
      while (alongM < lengthM) {
        const line = across(wall, alongM, LENGTHS.along);
        const counts =
          line &&
          line.run.index >= run.index &&
          line.run.lengthM >= 2 * SHORTEST_WALL_M;
        const strideM = counts
          ? Math.min(
              STRIDE_M.most,
              Math.max(STRIDE_M.least, (WIDER * line.widthM) / line.splay),
            )
          : STRIDE_M.most;
        if (counts)
          found.along.push({
            ...line,
            widthM: widthOf(line.widthM - (strideM * line.splay) / 2),
          });
        alongM += strideM;
      }
      alongM -= lengthM;
    }
    yield;
  }
  const isOpen = ({widthM}: Line): boolean => widthM >= MIN_GAP_M;
  return {ends: found.ends.filter(isOpen), along: found.along.filter(isOpen)};
}
