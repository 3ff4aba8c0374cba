import type {Point} from '../../geometry/frame';
import {distance, nearestOnSegment} from '../../geometry/planar';
import {minus} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import {connect} from '../mesh/connect';
import {findCorners, openCone, type Corner} from '../mesh/corners';
import {split, type Edge, type Mesh, type Vertex} from '../mesh/mesh';
import {inCone, look, widened, type Cone, type Window} from '../mesh/sight';
import {passageAt} from './passage';

export const MIN_GAP_M = 0.5;
export const MAX_GAP_M = 30;
/** Walls this close to parallel, in radians, have a gap at both ends. */
const PARALLEL = 2e-3;
const SAME_FOOT_M = 2e-3;

export type Gap = {
  index: number;
  a: Point;
  b: Point;
  widthM: number;
  edge: Edge;
};

/** A locally shortest line. An end is on `wall` until that is split there. */
type End = {at: Point; wall: Edge | null};
type Line = {ends: [End, End]; length: number};

export const gapWidth = (lengthM: number): number =>
  Math.round(lengthM * 1000) / 1000;

/** The directions in which the corner is its obstacle's nearest point. */
function facing({first, last}: Corner): Cone {
  return widened(
    {right: {x: -first.y, y: first.x}, left: {x: last.y, y: -last.x}},
    PARALLEL,
  );
}

function* shortestLines(mesh: Mesh): Steps<Line[]> {
  const {all, byEdge} = yield* findCorners(mesh);
  const cones = all.map(facing);
  const lines: Line[] = [];
  const windows: Window[] = [];
  for (const corner of all) {
    if (corner.index % 64 === 0) yield;
    const from = corner.at;
    const seen: Edge[] = [];
    openCone(corner, cones[corner.index]!, windows, seen);
    look(from, windows, [], seen, Infinity, window => {
      const {edge} = window;
      const to = nearestOnSegment(from, edge.from, edge.next.from);
      const length = distance(from, to);
      if (length > MAX_GAP_M + SAME_FOOT_M) return false;
      const isFoot = edge.wall && to !== edge.from && to !== edge.next.from;
      if (isFoot && inCone(window, minus(to, from))) {
        lines.push({
          ends: [
            {at: from, wall: null},
            {at: to, wall: edge},
          ],
          length,
        });
      }
      return true;
    });
    for (let i = 0; i < seen.length; i++) {
      const other = byEdge[seen[i]!.id];
      if (!other || other.index < corner.index) continue;
      const length = distance(from, other.at);
      if (
        length <= MAX_GAP_M + SAME_FOOT_M &&
        inCone(cones[other.index]!, minus(from, other.at))
      ) {
        lines.push({
          ends: [
            {at: from, wall: null},
            {at: other.at, wall: null},
          ],
          length,
        });
      }
    }
  }
  return lines;
}

/** Gives each line that ends on the side of a wall a vertex there. */
function plantFeet(mesh: Mesh, lines: Line[]): void {
  const feet = lines
    .flatMap(({ends, length}) =>
      ends.flatMap(end =>
        end.wall
          ? {
              end,
              wall: end.wall,
              length,
              along: distance(end.wall.from, end.at),
            }
          : [],
      ),
    )
    // A split edge keeps its first part, so work from its far end.
    .sort((a, b) => b.along - a.along);
  for (const {end, wall, length} of feet) {
    const slack = Math.min(SAME_FOOT_M, Math.max(1e-7, length / 100));
    const vertices = [wall.from, wall.next.from];
    const foot = nearestOnSegment(end.at, vertices[0]!, vertices[1]!);
    end.at =
      vertices.find(vertex => distance(vertex, foot) < slack) ??
      split(mesh, wall, foot);
  }
}

/** Lays every gap into the mesh, and walls up openings too narrow to use. */
export function* layGaps(mesh: Mesh, exits: Point[]): Steps<Gap[]> {
  const lines = yield* shortestLines(mesh);
  for (const exit of exits) {
    const passage = passageAt(mesh, exit, MAX_GAP_M);
    if (passage) lines.push({ends: passage.feet, length: passage.widthM});
    yield;
  }
  plantFeet(mesh, lines);
  // Of two that cross, the shorter counts.
  lines.sort((a, b) => a.length - b.length);
  const gaps: Gap[] = [];
  for (let i = 0; i < lines.length; i++) {
    if (i % 64 === 0) yield;
    const {
      ends: [{at: a}, {at: b}],
      length,
    } = lines[i]!;
    const edge = a !== b && connect(mesh, a as Vertex, b as Vertex);
    if (!edge) continue;
    const widthM = gapWidth(length);
    if (widthM < MIN_GAP_M) {
      edge.wall = edge.twin!.wall = true;
    } else {
      edge.gap = edge.twin!.gap = gaps.length;
      gaps.push({index: gaps.length, a, b, widthM, edge});
    }
  }
  return gaps;
}
