import type {Point} from '../../geometry/frame';
import {distance, nearestOnSegment} from '../../geometry/planar';
import {dot, heading, leftOf, minus, step} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import {openCone, type Corner, type Corners} from './corners';
import {FREE, GATE, split, type Edge, type Mesh, type Vertex} from './mesh';
import {inCone, widened, type Cone, type Window} from './sight';

/** Where a line meets an obstacle: at the start of `wall`, or along it. */
export type LineEnd = {at: Point; wall: Edge; inward: Point};

/** A locally shortest line over open ground, from one obstacle to another. */
export type Line = {
  ends: [LineEnd, LineEnd];
  widthM: number;
  /** The covers that it counts as obstacles. */
  walls: number;
  /** Its second end is on an open gate, and so on an obstacle only once that shuts. */
  endsOnGate: boolean;
};

/** Walls this close to parallel, in radians, have a shortest line at both ends. */
export const PARALLEL = 2e-3;
/** A line that ends this near a vertex ends on it. */
const SAME_END_M = 2e-3;
/**
 * A line cannot be overfull when a chain of shorter ones alongside it is at most
 * this share of its length. The rest is room for those who stand between the two.
 */
const CHAIN_SHARE = 0.8;

/**
 * Farther apart than this, the posts of two gates are joined only if they face each
 * other squarely. A slanting line between them just cuts off a corner of the field.
 */
const FAR_POSTS_M = 60;

/** A window, with the open length of a chain from the eye to each end of its edge. */
type ChainedWindow = Window & {rightM: number; leftM: number; widestM: number};

/** To the millimetre, so that a gap drawn 0.5 m wide is that wide. */
export const widthOf = (lengthM: number): number =>
  Math.round(lengthM * 1000) / 1000;

/** The directions in which the corner is its obstacle's nearest point. */
const facing = ({first, last}: Corner): Cone =>
  widened({right: leftOf(first), left: {x: last.y, y: -last.x}}, PARALLEL);

export const endOn = (wall: Edge, at: Point): LineEnd => ({
  at,
  wall,
  inward: leftOf(heading(wall.next.from, wall.from)),
});

function endAt({at, wall, first, last}: Corner): LineEnd {
  const bisector = {x: first.x + last.x, y: first.y + last.y};
  return dot(bisector, bisector) < 0.01
    ? endOn(wall, at)
    : {at, wall, inward: heading(at, step(at, bisector, 1))};
}

function isPost({wall, walls}: Corner): boolean {
  for (let spoke = wall; ; spoke = spoke.next.next.twin!) {
    if (spoke.face.cover === GATE) return true;
    if (spoke.next.next.covers & walls) return false;
  }
}

const openLength = (edge: Edge, walls: number): number =>
  edge.covers & walls ? 0 : distance(edge.from, edge.next.from);

/** Looks out from a corner. Adds an edge out of each vertex seen, and each wall met square on. */
function lookAcross(
  corner: Corner,
  longestM: number,
  seen: Edge[],
  feet: LineEnd[],
): void {
  const {at: eye, walls} = corner;
  const windows: Window[] = [];
  openCone(corner, facing(corner), windows, seen);
  const pending = windows.map(({right, left, edge}): ChainedWindow => ({
    right,
    left,
    edge,
    rightM: distance(eye, edge.from),
    leftM: distance(eye, edge.next.from),
    widestM: 0,
  }));
  while (pending.length > 0) {
    let {right, left, edge, rightM, leftM, widestM} = pending.pop()!;
    for (;;) {
      const {from} = edge;
      const to = edge.next.from;
      const foot = nearestOnSegment(eye, from, to);
      const awayM = distance(eye, foot);
      if (awayM > longestM) break;
      const isWall = (edge.covers & walls) !== 0;
      if (
        (isWall || (edge.covers & GATE && edge.face.cover === FREE)) &&
        foot !== from &&
        foot !== to &&
        inCone({right, left}, minus(foot, eye))
      ) {
        feet.push(endOn(edge, foot));
      }
      if (isWall) break;
      widestM = Math.max(widestM, distance(from, to));
      if (Math.min(rightM, leftM) + widestM <= CHAIN_SHARE * awayM) break;

      const toApex = edge.twin!.next;
      const fromApex = toApex.next;
      const apexM = Math.min(
        rightM + openLength(toApex, walls),
        leftM + openLength(fromApex, walls),
      );
      const way = minus(fromApex.from, eye);
      const pastRight = right.x * way.y - right.y * way.x;
      if (pastRight < 0) {
        edge = fromApex;
        rightM = apexM;
        continue;
      }
      const beforeLeft = way.x * left.y - way.y * left.x;
      if (beforeLeft >= 0) {
        seen.push(fromApex);
        if (beforeLeft > 0) {
          pending.push({
            right: way,
            left,
            edge: fromApex,
            rightM: apexM,
            leftM,
            widestM,
          });
        }
        if (pastRight === 0) break;
        left = way;
      }
      edge = toApex;
      leftM = apexM;
    }
  }
}

/** The locally shortest lines from these corners, up to a length. */
export function* shortestLines(
  {all, byEdge}: Corners,
  longestM: number,
  from: Corner[] = all,
): Steps<Line[]> {
  const lines: Line[] = [];
  const joined = new Set<number>();
  const reachM = longestM + SAME_END_M;

  function add(corner: Corner, end: LineEnd, lengthM: number): void {
    const {walls} = corner;
    lines.push({
      ends: [endAt(corner), end],
      widthM: widthOf(lengthM),
      walls,
      endsOnGate: (end.wall.covers & walls) === 0,
    });
  }
  function join(a: Corner, b: Corner, lengthM: number): void {
    const pair =
      Math.min(a.index, b.index) * all.length + Math.max(a.index, b.index);
    if (joined.has(pair)) return;
    joined.add(pair);
    add(a, endAt(b), lengthM);
  }
  function addFrom(corner: Corner): void {
    const seen: Edge[] = [];
    const feet: LineEnd[] = [];
    lookAcross(corner, reachM, seen, feet);
    for (let i = 0; i < feet.length; i++) {
      const {at, wall} = feet[i]!;
      const lengthM = distance(corner.at, at);
      const beside = distance(at, wall.from) < SAME_END_M ? wall : wall.next;
      const other = distance(at, beside.from) < SAME_END_M && byEdge[beside.id];
      if (other) join(corner, other, lengthM);
      else add(corner, feet[i]!, lengthM);
    }
    for (let i = 0; i < seen.length; i++) {
      const other = byEdge[seen[i]!.id];
      if (!other) continue;
      const lengthM = distance(corner.at, other.at);
      if (lengthM > FAR_POSTS_M && isPost(corner) && isPost(other)) continue;
      if (
        lengthM <= reachM &&
        inCone(facing(other), minus(corner.at, other.at))
      ) {
        join(corner, other, lengthM);
      }
    }
  }

  for (let i = 0; i < from.length; i++) {
    if (i % 16 === 0) yield;
    addFrom(from[i]!);
  }
  return lines;
}

/** The vertex at a line's end, made if need be. Its wall may have been split since. */
export function vertexAtEnd(
  mesh: Mesh,
  {at, wall}: LineEnd,
  walls: number,
): Vertex {
  const offM = distance(wall.from, at);
  for (let edge = wall; ;) {
    const to = edge.next.from;
    if (distance(edge.from, at) < SAME_END_M) return edge.from;
    if (distance(to, at) < SAME_END_M) return to;
    if (distance(wall.from, to) > offM) {
      return split(mesh, edge, nearestOnSegment(at, edge.from, to));
    }
    edge = edge.next;
    while ((edge.covers & walls) === 0) edge = edge.twin!.next;
  }
}
