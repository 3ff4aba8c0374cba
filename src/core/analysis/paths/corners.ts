import type {Point} from '../../geometry/frame';
import {heading} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import type {Edge, Mesh, Vertex} from './mesh';
import {inCone, windowOn, type Cone, type Window} from './sight';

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

export const reversed = ({x, y}: Point): Point => ({x: -x, y: -y});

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
  const corners: Corners = {all: [], byEdge: new Array(mesh.edges.length)};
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

/** Whether a taut line to the point only grazes the corner. */
export function grazes({at, first, last}: Corner, point: Point): boolean {
  const x = point.x - at.x;
  const y = point.y - at.y;
  const a = x * first.y - y * first.x;
  const b = x * last.y - y * last.x;
  return a * b >= 0 || Math.min(a * a, b * b) < 1e-12 * (x * x + y * y);
}

/** Adds the corner's windows within the cone, and an edge out of each neighbour there. */
export function openCone(
  {at, wall, walls}: Corner,
  cone: Cone,
  windows: Window[],
  seen: Edge[],
): void {
  for (let spoke = wall; ; spoke = spoke.next.next.twin!) {
    const whole = windowOn(at, spoke.next);
    const isLast = (spoke.next.next.covers & walls) !== 0;
    const hasRight = inCone(cone, whole.right);
    if (hasRight || inCone(whole, cone.right)) {
      const hasLeft = inCone(cone, whole.left);
      if (hasRight) seen.push(whole.edge);
      else whole.right = cone.right;
      if (!hasLeft) whole.left = cone.left;
      else if (isLast) seen.push(whole.edge.next);
      windows.push(whole);
    }
    if (isLast) return;
  }
}
