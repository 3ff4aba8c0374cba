import type {Point} from '../../geometry/frame';
import {turn} from '../../geometry/planar';
import {grazes, type Corner} from './corners';
import type {Spot} from './locate';
import {wallsFor, type Edge} from './mesh';

/** The directions from `right` anticlockwise to `left`, under a half turn. */
export type Cone = {right: Point; left: Point};
/** A cone on an edge that the eye looks out through, and the windows that wait behind it. */
export type Window = {
  edge: Edge;
  rightX: number;
  rightY: number;
  leftX: number;
  leftY: number;
  rest: Window | null;
};
/** The windows round an eye, and an edge out of each vertex beside it. */
export type Outlook = {windows: Window | null; beside: Edge[]};

/** What an eye looks for: corners by the edges out of them, and other nodes by their faces. */
export type Sought = {
  corners: readonly (Corner | undefined)[];
  spots: readonly ((Point & {node: number})[] | undefined)[];
};
/** Nodes, and how far off each is. */
export type View = {others: number[]; lengthsM: number[]};

export function widened({right, left}: Cone, radians: number): Cone {
  return {
    right: {x: right.x + right.y * radians, y: right.y - right.x * radians},
    left: {x: left.x - left.y * radians, y: left.y + left.x * radians},
  };
}

/** What lies within a cone from a corner. */
export function outlookFrom(
  {at, wall, walls}: Corner,
  {right, left}: Cone,
): Outlook {
  const beside: Edge[] = [];
  let windows: Window | null = null;
  let x = wall.next.from.x - at.x;
  let y = wall.next.from.y - at.y;
  let pastRight = right.x * y - right.y * x;
  let isIn = pastRight >= 0 && x * left.y >= y * left.x;
  for (let edge = wall.next; ; edge = edge.next.twin!.next) {
    const {from: to, covers} = edge.next;
    const toX = to.x - at.x;
    const toY = to.y - at.y;
    const toPastRight = right.x * toY - right.y * toX;
    const isToIn = toPastRight >= 0 && toX * left.y >= toY * left.x;
    if (isIn) beside.push(edge);
    if (isIn || (pastRight <= 0 && toPastRight >= 0)) {
      windows = {
        edge,
        rightX: isIn ? x : right.x,
        rightY: isIn ? y : right.y,
        leftX: isToIn ? toX : left.x,
        leftY: isToIn ? toY : left.y,
        rest: windows,
      };
    }
    if (covers & walls) {
      if (isToIn) beside.push(edge.next);
      return {windows, beside};
    }
    x = toX;
    y = toY;
    pastRight = toPastRight;
    isIn = isToIn;
  }
}

function see({others, lengthsM}: View, node: number, x: number, y: number) {
  others.push(node);
  lengthsM.push(Math.sqrt(x * x + y * y));
}

/**
 * Triangular expansion (Bungiu and others, 2014). Adds to the view the spots that
 * show, and the corners that a line from the eye grazes.
 */
export function look(
  {x: eyeX, y: eyeY}: Point,
  {windows, beside}: Outlook,
  walls: number,
  {corners, spots}: Sought,
  view: View,
): void {
  for (let i = 0; i < beside.length; i++) {
    const corner = corners[beside[i]!.id];
    if (corner === undefined) continue;
    const x = corner.at.x - eyeX;
    const y = corner.at.y - eyeY;
    if (grazes(corner, x, y)) see(view, corner.index, x, y);
  }
  while (windows !== null) {
    const {rightX, rightY} = windows;
    let {edge, leftX, leftY} = windows;
    windows = windows.rest;
    while ((edge.covers & walls) === 0) {
      const toApex = edge.twin!.next;
      const inside = spots[toApex.face.id];
      if (inside !== undefined) {
        for (let i = 0; i < inside.length; i++) {
          const spot = inside[i]!;
          const x = spot.x - eyeX;
          const y = spot.y - eyeY;
          if (rightX * y >= rightY * x && x * leftY >= y * leftX)
            see(view, spot.node, x, y);
        }
      }
      edge = toApex.next;
      const x = edge.from.x - eyeX;
      const y = edge.from.y - eyeY;
      const pastRight = rightX * y - rightY * x;
      if (pastRight < 0) continue;
      const beforeLeft = x * leftY - y * leftX;
      if (beforeLeft >= 0) {
        const corner = corners[edge.id];
        if (corner !== undefined && grazes(corner, x, y))
          see(view, corner.index, x, y);
        if (beforeLeft > 0 && (edge.covers & walls) === 0)
          windows = {edge, rightX: x, rightY: y, leftX, leftY, rest: windows};
        if (pastRight === 0) break;
        leftX = x;
        leftY = y;
      }
      edge = toApex;
    }
  }
}

/** Looks all round from a spot. */
export function viewFrom(spot: Spot, sought: Sought): View {
  const {x, y, face} = spot;
  const view: View = {others: [], lengthsM: []};
  sought.spots[face.id]?.forEach(at => see(view, at.node, at.x - x, at.y - y));
  const beside = [face.edge, face.edge.next, face.edge.next.next];
  let windows: Window | null = null;
  for (let i = 0; i < 3; i++) {
    const edge = beside[i]!;
    const {from, next} = edge;
    windows = {
      edge,
      rightX: from.x - x,
      rightY: from.y - y,
      leftX: next.from.x - x,
      leftY: next.from.y - y,
      rest: windows,
    };
  }
  look(spot, {windows, beside}, wallsFor(face), sought, view);
  return view;
}

/** The first wall on a sight line, from the first edge that it meets on. */
function wallFrom(
  first: Edge,
  {x, y}: Point,
  target: Point,
  walls: number,
  onCrossing?: (edge: Edge) => void,
): Edge | null {
  const dx = target.x - x;
  const dy = target.y - y;
  for (let edge = first; turn(edge.from, edge.next.from, target) < 0;) {
    if (edge.covers & walls) return edge;
    onCrossing?.(edge);
    const {next} = edge.twin!;
    const apex = next.next.from;
    edge = dx * (apex.y - y) < dy * (apex.x - x) ? next.next : next;
  }
  return null;
}

/** The first wall on the sight line from a point on this one. */
export function wallFacing(
  {next}: Edge,
  at: Point,
  target: Point,
  walls: number,
): Edge | null {
  const first = turn(at, target, next.next.from) < 0 ? next.next : next;
  return wallFrom(first, at, target, walls);
}

/** The first wall on the sight line to the target. `onCrossing` is told of each edge before it. */
export function wallAhead(
  spot: Spot,
  target: Point,
  walls: number,
  onCrossing?: (edge: Edge) => void,
): Edge | null {
  const {x, y} = spot;
  const dx = target.x - x;
  const dy = target.y - y;
  let edge = spot.face.edge;
  let wasRight = dx * (edge.from.y - y) < dy * (edge.from.x - x);
  for (let tries = 0; ; tries++, edge = edge.next) {
    if (tries === 3) return null;
    const to = edge.next.from;
    const isRight = dx * (to.y - y) < dy * (to.x - x);
    if (wasRight && !isRight) break;
    wasRight = isRight;
  }
  return wallFrom(edge, spot, target, walls, onCrossing);
}

export const sees = (
  spot: Spot,
  target: Point,
  walls: number = wallsFor(spot.face),
): boolean => wallAhead(spot, target, walls) === null;
