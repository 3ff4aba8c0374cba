import type {Point} from '../../geometry/frame';
import {heading, minus} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import type {Edge, Mesh, Vertex} from './mesh';
import {
  blocks,
  inCone,
  windowOn,
  type Cone,
  type Shut,
  type Window,
} from './sight';

/** A vertex with half a turn or more of free ground round it. */
export type Corner = {
  index: number;
  at: Vertex;
  /** Unit directions along its walls; the free side is anticlockwise of `first`. */
  first: Point;
  last: Point;
  /** The far edge of each free triangle round it. */
  fan: Window[];
};

export type Corners = {
  all: Corner[];
  /** By edge id: the corner that the edge leaves from. */
  byEdge: (Corner | null)[];
};

/** The sine of a bend too slight to matter. */
const STRAIGHT = 1e-7;

export const reversed = ({x, y}: Point): Point => ({x: -x, y: -y});

/** The corner between this wall and the one before it, if there is one. Notes it in `byEdge`. */
export function cornerAt(
  wall: Edge,
  shut: Shut,
  index: number,
  byEdge: Corners['byEdge'],
): Corner | null {
  let back = wall.next.next;
  while (!blocks(back, shut)) back = back.twin!.next.next;
  // One triangle alone spans less than half a turn.
  if (back === wall.next.next) return null;
  const at = wall.from;
  const first = heading(at, wall.next.from);
  const last = heading(at, back.from);
  const sine = first.x * last.y - first.y * last.x;
  const cosine = first.x * last.x + first.y * last.y;
  if (sine > STRAIGHT || (cosine > 0 && sine >= 0)) return null;

  const corner: Corner = {index, at, first, last, fan: []};
  for (let spoke = wall; ; spoke = spoke.next.next.twin!) {
    byEdge[spoke.id] = corner;
    corner.fan.push(windowOn(at, spoke.next));
    if (spoke.next.next === back) return corner;
  }
}

export function* findCorners({edges}: Mesh): Steps<Corners> {
  const all: Corner[] = [];
  const byEdge = new Array<Corner | null>(edges.length).fill(null);
  const noneShut: Shut = [];
  for (let i = 0; i < edges.length; i++) {
    if (i % 4096 === 0) yield;
    const edge = edges[i]!;
    const corner =
      edge.wall &&
      edge.face.free &&
      cornerAt(edge, noneShut, all.length, byEdge);
    if (corner) all.push(corner);
  }
  return {all, byEdge};
}

/** Whether a taut line to the point only grazes the corner. */
export function grazes({at, first, last}: Corner, point: Point): boolean {
  const x = point.x - at.x;
  const y = point.y - at.y;
  const a = x * first.y - y * first.x;
  const b = x * last.y - y * last.x;
  return a * b >= 0 || Math.min(a * a, b * b) < 1e-12 * (x * x + y * y);
}

/** Adds the corner's windows within the cone, and its neighbours there. */
export function openCone(
  {fan}: Corner,
  cone: Cone,
  windows: Window[],
  seen: Edge[],
): void {
  for (let i = 0; i < fan.length; i++) {
    const whole = fan[i]!;
    const hasRight = inCone(cone, whole.right);
    if (!hasRight && !inCone(whole, cone.right)) continue;
    const hasLeft = inCone(cone, whole.left);
    if (hasRight) seen.push(whole.edge);
    if (hasLeft && i === fan.length - 1) seen.push(whole.edge.next);
    windows.push({
      right: hasRight ? whole.right : cone.right,
      left: hasLeft ? whole.left : cone.left,
      edge: whole.edge,
    });
  }
}

/** The edge that a sight line from the corner to the point leaves by. */
export function edgeTowards(corner: Corner, point: Point): Edge | undefined {
  const way = minus(point, corner.at);
  return corner.fan.find(window => inCone(window, way))?.edge;
}
