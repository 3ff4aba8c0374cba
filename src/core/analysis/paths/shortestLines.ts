import type {Point} from '../../geometry/frame';
import {distance, nearestOnSegment} from '../../geometry/planar';
import {dot, heading, leftOf, ORIGIN} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import {wallAfter, type Corner, type Corners} from './corners';
import type {FlowLimits} from './flowLimits';
import {FREE, GATE, split, type Edge, type Mesh, type Vertex} from './mesh';
import {outlookFrom, widened, type Cone, type Window} from './sight';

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
/** One blockage can close a way under this width, so no such line is left out. */
export const BLOCKABLE_M = 10;

/**
 * Farther apart than this, the posts of two gates are joined only if they face each
 * other squarely. A slanting line between them just cuts off a corner of the field.
 */
const FAR_POSTS_M = 60;

/**
 * A window, with limits to the flow across the lines through it, as far as its edge.
 * Such a line has a chain of edges on each side. Who crosses it also crosses either chain,
 * or starts between that and the line. So it passes no more than the mean of the two sides.
 */
type LimitedWindow = Omit<Window, 'rest'> & {
  /** What can cross each chain, from the eye to its end of the edge. */
  rightM: number;
  leftM: number;
  /** What the people on the triangles so far add, on both sides together. */
  standingM: number;
  /** What can cross any line in the enclosure that holds those triangles. */
  enclosedM: number;
};

/** Is told of a vertex that shows, by an edge out of it, or of a foot on a wall. No more than `mostM` can cross the line to it. */
type Meeting = (
  corner: Corner,
  edge: Edge,
  foot: Point | null,
  mostM: number,
) => void;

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
    : {at, wall, inward: heading(ORIGIN, bisector)};
}

function isPost({wall, walls}: Corner): boolean {
  for (let spoke = wall; ; spoke = spoke.next.next.twin!) {
    if (spoke.face.cover === GATE) return true;
    if (spoke.next.next.covers & walls) return false;
  }
}

function withLimits(
  {edge, rightX, rightY, leftX, leftY}: Window,
  limits: FlowLimits | undefined,
): LimitedWindow {
  const right = edge.next.next.id;
  const left = edge.next.id;
  return {
    edge,
    rightX,
    rightY,
    leftX,
    leftY,
    rightM: limits?.acrossM[right] ?? Infinity,
    leftM: limits?.acrossM[left] ?? Infinity,
    standingM: limits?.standingM[edge.face.id] ?? Infinity,
    enclosedM: limits
      ? Math.min(limits.enclosedM[right]!, limits.enclosedM[left]!)
      : Infinity,
  };
}

/** A line of this length may be left out when no more than this could cross it. */
const isNeedless = (lengthM: number, mostM: number): boolean =>
  lengthM > mostM && lengthM >= BLOCKABLE_M;

/** Looks out from a corner, as far as a line could be overfull. */
function lookAcross(
  corner: Corner,
  longestM: number,
  limits: FlowLimits | undefined,
  meet: Meeting,
): void {
  const {at: eye, walls} = corner;
  const {x: eyeX, y: eyeY} = eye;
  const {windows, beside} = outlookFrom(corner, facing(corner));
  for (let i = 0; i < beside.length; i++) {
    const edge = beside[i]!;
    meet(corner, edge, null, limits?.enclosedM[edge.next.next.id] ?? Infinity);
  }
  const pending: LimitedWindow[] = [];
  for (let first = windows; first; first = first.rest)
    pending.push(withLimits(first, limits));
  while (pending.length > 0) {
    const window = pending.pop()!;
    const {rightX, rightY} = window;
    let {edge, leftX, leftY, rightM, leftM, standingM, enclosedM} = window;
    // `toEnd` is the squared distance to one end of the edge, which is cheap to know.
    for (let toEnd = Infinity; ;) {
      const {covers, from, next} = edge;
      if (covers & walls || (covers & GATE && edge.face.cover === FREE)) {
        const foot = nearestOnSegment(eye, from, next.from);
        if (foot !== from && foot !== next.from) {
          const x = foot.x - eyeX;
          const y = foot.y - eyeY;
          const chainM = (rightM + leftM + standingM) / 2;
          if (rightX * y >= rightY * x && x * leftY >= y * leftX)
            meet(corner, edge, foot, Math.min(chainM, enclosedM));
        }
        if (covers & walls) break;
      }

      // The two chains share the edge between them, for lines that go on past it.
      let reachM = longestM;
      if (limits) {
        const meanM =
          (rightM + leftM + limits.acrossM[edge.id]! + standingM) / 2;
        if (meanM < reachM) reachM = meanM > BLOCKABLE_M ? meanM : BLOCKABLE_M;
      }
      if (
        toEnd > reachM * reachM &&
        distance(eye, nearestOnSegment(eye, from, next.from)) > reachM
      )
        break;

      const toApex = edge.twin!.next;
      const fromApex = toApex.next;
      let byRightM = rightM;
      let byLeftM = leftM;
      if (limits) {
        byRightM += limits.acrossM[toApex.id]!;
        byLeftM += limits.acrossM[fromApex.id]!;
        standingM += limits.standingM[toApex.face.id]!;
        const outerM = limits.enclosedM[edge.id]!;
        if (outerM > enclosedM) enclosedM = outerM;
      }
      const x = fromApex.from.x - eyeX;
      const y = fromApex.from.y - eyeY;
      toEnd = x * x + y * y;
      const pastRight = rightX * y - rightY * x;
      if (pastRight < 0) {
        edge = fromApex;
        rightM = byRightM;
        continue;
      }
      const beforeLeft = x * leftY - y * leftX;
      if (beforeLeft >= 0) {
        const chainM = (byRightM + byLeftM + standingM) / 2;
        meet(corner, fromApex, null, chainM < enclosedM ? chainM : enclosedM);
        if (beforeLeft > 0) {
          pending.push({
            edge: fromApex,
            rightX: x,
            rightY: y,
            leftX,
            leftY,
            rightM: byRightM,
            leftM,
            standingM,
            enclosedM,
          });
        }
        if (pastRight === 0) break;
        leftX = x;
        leftY = y;
      }
      edge = toApex;
      leftM = byLeftM;
    }
  }
}

/** The locally shortest lines from these corners, up to a length. With `limits`, only those that could be overfull. */
export function* shortestLines(
  {all, byEdge}: Corners,
  longestM: number,
  {from = all, limits}: {from?: Corner[]; limits?: FlowLimits} = {},
): Steps<Line[]> {
  const lines: Line[] = [];
  const joined = new Set<number>();
  const reachM = longestM + SAME_END_M;
  const ends = new Array<LineEnd | undefined>(all.length);
  const endOf = (corner: Corner): LineEnd =>
    (ends[corner.index] ??= endAt(corner));

  function add(corner: Corner, end: LineEnd, lengthM: number): void {
    const {walls} = corner;
    lines.push({
      ends: [endOf(corner), end],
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
    add(a, endOf(b), lengthM);
  }
  const meet: Meeting = (corner, edge, foot, mostM) => {
    if (foot) {
      const lengthM = distance(corner.at, foot);
      if (lengthM > reachM || isNeedless(lengthM, mostM)) return;
      const beside = distance(foot, edge.from) < SAME_END_M ? edge : edge.next;
      const other =
        distance(foot, beside.from) < SAME_END_M && byEdge[beside.id];
      if (other) join(corner, other, lengthM);
      else add(corner, endOn(edge, foot), lengthM);
      return;
    }
    const other = byEdge[edge.id];
    if (!other) return;
    // The line is no shorter from along either of the other corner's walls.
    const {at, first, last} = other;
    const x = corner.at.x - at.x;
    const y = corner.at.y - at.y;
    const lengthM = Math.sqrt(x * x + y * y);
    const leanM = PARALLEL * lengthM;
    if (x * first.x + y * first.y > leanM || x * last.x + y * last.y > leanM)
      return;
    if (lengthM > reachM || isNeedless(lengthM, mostM)) return;
    if (lengthM > FAR_POSTS_M && isPost(corner) && isPost(other)) return;
    join(corner, other, lengthM);
  };

  for (let i = 0; i < from.length; i++) {
    if (i % 32 === 0) yield;
    lookAcross(from[i]!, reachM, limits, meet);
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
    edge = wallAfter(edge, walls);
  }
}
