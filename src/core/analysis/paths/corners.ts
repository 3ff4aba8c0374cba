import type {Point} from '../../geometry/frame';
import {heading} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import type {Edge, Mesh, Vertex} from './mesh';

/** A vertex with half a turn or more of open ground round it. */
export type Corner = {
  index: number;
  at: Vertex;
  /** Unit directions along its walls; the open side is anticlockwise of `first`. */
  first: Point;
  last: Point;
  /** The wall along `first`. */
  wall: Edge;
  /** The covers that are walls here. */
  walls: number;
};

/** Valid until the mesh next changes. */
export type Corners = {
  all: Corner[];
  /** By edge id: the corner that the edge leaves from. */
  byEdge: (Corner | undefined)[];
};

/** The sine of a bend too slight to matter. */
const STRAIGHT = 1e-7;
/** A point this near a wall's line is in line with the wall. */
const IN_LINE_M = 1e-5;

export const reversed = ({x, y}: Point): Point => ({x: -x, y: -y});

export function wallAfter({next}: Edge, walls: number): Edge {
  let edge = next;
  while ((edge.covers & walls) === 0) edge = edge.twin!.next;
  return edge;
}

/** Adds the corner between this wall and the one before it, if there is one. */
function addCorner({all, byEdge}: Corners, wall: Edge, walls: number): void {
  let back = wall.next.next;
  while ((back.covers & walls) === 0) back = back.twin!.next.next;
  // One triangle alone spans less than half a turn.
  if (back === wall.next.next) return;
  const at = wall.from;
  const first = heading(at, wall.next.from);
  const last = heading(at, back.from);
  const sine = first.x * last.y - first.y * last.x;
  const cosine = first.x * last.x + first.y * last.y;
  if (sine > STRAIGHT || (cosine > 0 && sine >= 0)) return;

  const corner: Corner = {index: all.length, at, first, last, wall, walls};
  all.push(corner);
  for (let spoke = wall; ; spoke = spoke.next.next.twin!) {
    byEdge[spoke.id] = corner;
    if (spoke.next.next === back) return;
  }
}

/** The corners among these edges, for each way of counting covers as walls. */
export function* findCorners(
  mesh: Mesh,
  kindsOfWall: number[],
  edges: Edge[] = mesh.edges,
): Steps<Corners> {
  // A few corners of a large mesh are kept sparsely.
  const byEdge =
    64 * edges.length < mesh.edges.length ? [] : new Array(mesh.edges.length);
  const corners: Corners = {all: [], byEdge};
  for (const walls of kindsOfWall) {
    for (let i = 0; i < edges.length; i++) {
      if (i % 4096 === 0) yield;
      const edge = edges[i]!;
      if (edge.covers & walls && (edge.face.cover & walls) === 0) {
        addCorner(corners, edge, walls);
      }
    }
  }
  return corners;
}

/** Whether a taut line that runs along (x, y) only grazes the corner. */
export function grazes({first, last}: Corner, x: number, y: number): boolean {
  const a = x * first.y - y * first.x;
  const b = x * last.y - y * last.x;
  return a < b
    ? a > -IN_LINE_M || b < IN_LINE_M
    : b > -IN_LINE_M || a < IN_LINE_M;
}
