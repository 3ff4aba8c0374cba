import type {Point} from '../../geometry/frame';
import {turn} from '../../geometry/planar';
import {minus} from '../../geometry/vectors';
import type {Spot} from './locate';
import {wallsFor, type Edge} from './mesh';

/** The directions from `right` anticlockwise to `left`, under a half turn. */
export type Cone = {right: Point; left: Point};
/** The part of an edge that the eye looks out through. */
export type Window = Cone & {edge: Edge};

/** What an eye sees: an edge out of each vertex, and any of the spots that it looks for. */
export type View<Sought extends Spot> = {
  edges: Edge[];
  spots: Sought[];
  /** By face id. */
  sought: readonly (Sought[] | undefined)[];
};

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

/**
 * Triangular expansion (Bungiu and others, 2014). Uses up `windows`, and adds
 * to the view what shows through them.
 */
export function look<Sought extends Spot>(
  eye: Point,
  windows: Window[],
  walls: number,
  {edges, spots, sought}: View<Sought>,
): void {
  const {x: eyeX, y: eyeY} = eye;
  while (windows.length > 0) {
    let {right, left, edge} = windows.pop()!;
    while ((edge.covers & walls) === 0) {
      const toApex = edge.twin!.next;
      const inside = sought[toApex.face.id];
      if (inside !== undefined) {
        for (let i = 0; i < inside.length; i++) {
          const spot = inside[i]!;
          const x = spot.x - eyeX;
          const y = spot.y - eyeY;
          if (right.x * y >= right.y * x && x * left.y >= y * left.x) {
            spots.push(spot);
          }
        }
      }
      const fromApex = toApex.next;
      const x = fromApex.from.x - eyeX;
      const y = fromApex.from.y - eyeY;
      const pastRight = right.x * y - right.y * x;
      if (pastRight < 0) {
        edge = fromApex;
        continue;
      }
      const beforeLeft = x * left.y - y * left.x;
      if (beforeLeft >= 0) {
        edges.push(fromApex);
        const way = {x, y};
        if (beforeLeft > 0) windows.push({right: way, left, edge: fromApex});
        if (pastRight === 0) break;
        left = way;
      }
      edge = toApex;
    }
  }
}

export function viewFrom<Sought extends Spot>(
  spot: Spot,
  sought: View<Sought>['sought'],
): View<Sought> {
  const {edge, id} = spot.face;
  const edges = [edge, edge.next, edge.next.next];
  const view = {edges, spots: sought[id]?.slice() ?? [], sought};
  const windows = edges.map(side => windowOn(spot, side));
  look(spot, windows, wallsFor(spot.face), view);
  return view;
}

/** The first wall on the sight line to the target. `onCrossing` is told of each edge before it. */
export function wallAhead(
  spot: Spot,
  target: Point,
  walls: number,
  onCrossing?: (edge: Edge) => void,
): Edge | null {
  let edge = spot.face.edge;
  for (let tries = 0; ; tries++, edge = edge.next) {
    if (tries === 3) return null;
    const isAhead =
      turn(spot, target, edge.from) < 0 &&
      turn(spot, target, edge.next.from) >= 0;
    if (isAhead) break;
  }
  while (turn(edge.from, edge.next.from, target) < 0) {
    if (edge.covers & walls) return edge;
    onCrossing?.(edge);
    const {next} = edge.twin!;
    edge = turn(spot, target, next.next.from) >= 0 ? next : next.next;
  }
  return null;
}

export const sees = (
  spot: Spot,
  target: Point,
  walls: number = wallsFor(spot.face),
): boolean => wallAhead(spot, target, walls) === null;
