import type {Point} from '../../geometry/frame';
import {distance, nearestOnSegment, turn} from '../../geometry/planar';
import {minus} from '../../geometry/vectors';
import type {Edge} from './mesh';
import type {Spot} from './search';

/** The directions from `right` anticlockwise to `left`, under a half turn. */
export type Cone = {right: Point; left: Point};
/** The part of an edge that the eye looks out through. */
export type Window = Cone & {edge: Edge};
/** By gap index: true where a closed exit shuts it. */
export type Shut = readonly boolean[];

export const blocks = (edge: Edge, shut: Shut): boolean =>
  edge.wall || (edge.gap >= 0 && shut[edge.gap] === true);

export const inCone = ({right, left}: Cone, way: Point): boolean =>
  right.x * way.y >= right.y * way.x && way.x * left.y >= way.y * left.x;

export function widened({right, left}: Cone, radians: number): Cone {
  return {
    right: {x: right.x + right.y * radians, y: right.y - right.x * radians},
    left: {x: left.x - left.y * radians, y: left.y + left.x * radians},
  };
}

export function windowOn(eye: Point, edge: Edge): Window {
  return {
    right: minus(edge.from, eye),
    left: minus(edge.next.from, eye),
    edge,
  };
}

const isBeyond = (eye: Point, {from, next}: Edge, withinM: number): boolean =>
  distance(eye, nearestOnSegment(eye, from, next.from)) > withinM;

/**
 * Triangular expansion (Bungiu and others, 2014). Uses up `windows`, and adds
 * to `seen` an edge out of each vertex that shows through them.
 */
export function look(
  eye: Point,
  windows: Window[],
  shut: Shut,
  seen: Edge[],
  withinM: number = Infinity,
  goesOn?: (window: Window) => boolean,
): void {
  const {x: eyeX, y: eyeY} = eye;
  const isLimited = withinM < Infinity;
  const squared = withinM * withinM;
  while (windows.length > 0) {
    let {right, left, edge} = windows.pop()!;
    for (;;) {
      if (goesOn !== undefined && !goesOn({right, left, edge})) break;
      if (edge.wall || (edge.gap >= 0 && shut[edge.gap] === true)) break;
      const toApex = edge.twin!.next;
      const fromApex = toApex.next;
      const x = fromApex.from.x - eyeX;
      const y = fromApex.from.y - eyeY;
      if (isLimited && x * x + y * y > squared && isBeyond(eye, edge, withinM))
        break;
      const pastRight = right.x * y - right.y * x;
      if (pastRight < 0) {
        edge = fromApex;
        continue;
      }
      const beforeLeft = x * left.y - y * left.x;
      if (beforeLeft >= 0) {
        seen.push(fromApex);
        const way = {x, y};
        if (beforeLeft > 0) windows.push({right: way, left, edge: fromApex});
        if (pastRight === 0) break;
        left = way;
      }
      edge = toApex;
    }
  }
}

/** An edge out of each vertex that can be seen from the spot, and maybe some beyond reach. */
export function seenFrom(spot: Spot, shut: Shut, withinM: number): Edge[] {
  const {edge} = spot.face;
  const seen = [edge, edge.next, edge.next.next];
  const windows = seen.map(side => windowOn(spot, side));
  look(spot, windows, shut, seen, withinM);
  return seen;
}

/** Follows a sight line out through `first`; `passes` may veto each edge. */
export function seesThrough(
  eye: Point,
  first: Edge,
  target: Point,
  shut: Shut,
  passes?: (edge: Edge) => boolean,
): boolean {
  let edge = first;
  while (turn(edge.from, edge.next.from, target) < 0) {
    if (blocks(edge, shut) || (passes && !passes(edge))) return false;
    const {next} = edge.twin!;
    edge = turn(eye, target, next.next.from) >= 0 ? next : next.next;
  }
  return true;
}

export function sees(
  spot: Spot,
  target: Point,
  shut: Shut,
  passes?: (edge: Edge) => boolean,
): boolean {
  for (let i = 0, edge = spot.face.edge; i < 3; i++, edge = edge.next) {
    if (
      turn(spot, target, edge.from) < 0 &&
      turn(spot, target, edge.next.from) >= 0
    ) {
      return seesThrough(spot, edge, target, shut, passes);
    }
  }
  return true;
}
