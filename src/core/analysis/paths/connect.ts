import type {Point} from '../../geometry/frame';
import {between, distance, turn} from '../../geometry/planar';
import {
  flip,
  relax,
  side,
  split,
  type Edge,
  type Mesh,
  type Vertex,
} from './mesh';

/** An outline bends through any vertex this close, so touching shapes join. */
const TOUCH_M = 3e-4;
const MAX_TRIES = 1e6;

/** What a straight line between two vertices meets first. */
type Way =
  | {kind: 'edge'; edge: Edge}
  | {kind: 'open'; crossed: Edge[]}
  | {kind: 'vertex'; vertex: Vertex}
  | {kind: 'fixed'; edge: Edge};

function edgeBetween(a: Vertex, b: Vertex): Edge | null {
  let edge = a.edge;
  do {
    if (edge.next.from === b) return edge;
    edge = edge.next.next.twin!;
  } while (edge !== a.edge);
  return null;
}

/** Tells whether a point lies on a → b, between its ends. */
function lineTest(a: Point, b: Point): (point: Point) => boolean {
  const length = distance(a, b);
  return point =>
    Math.abs(side(a, b, point)) <= TOUCH_M * length &&
    distance(a, point) < length &&
    distance(b, point) < length;
}

function trace(a: Vertex, b: Vertex): Way {
  const direct = edgeBetween(a, b);
  if (direct) return {kind: 'edge', edge: direct};

  const isOnLine = lineTest(a, b);
  let spoke = a.edge;
  for (let tries = 0; ; tries++) {
    const vertex = spoke.next.from;
    if (isOnLine(vertex)) return {kind: 'vertex', vertex};
    if (side(a, b, vertex) < 0 && side(a, b, spoke.next.next.from) > 0) break;
    spoke = spoke.next.next.twin!;
    if (tries > MAX_TRIES) throw new Error('The mesh is folded');
  }

  const crossed: Edge[] = [];
  let edge = spoke.next;
  let vertex = edge.next.from;
  while (vertex !== b) {
    if (isOnLine(vertex)) return {kind: 'vertex', vertex};
    if (edge.fixed) return {kind: 'fixed', edge};
    if (crossed.push(edge) > MAX_TRIES) throw new Error('The mesh is folded');
    const {next} = edge.twin!;
    vertex = next.next.from;
    edge = side(a, b, vertex) > 0 ? next : next.next;
  }
  return {kind: 'open', crossed};
}

/** Sloan's method: flip each crossing edge, putting off those that cannot yet. */
function clear(mesh: Mesh, a: Vertex, b: Vertex, crossed: Edge[]): Edge {
  const pending = crossed.slice();
  for (let i = 0; i < pending.length; i++) {
    const edge = pending[i]!;
    if (!flip(edge) || side(a, b, edge.from) * side(a, b, edge.next.from) < 0) {
      pending.push(edge);
    }
    if (i > 10 * MAX_TRIES) throw new Error('The mesh is folded');
  }
  const edge = fix(edgeBetween(a, b)!);
  relax(mesh, crossed);
  return edge;
}

function fix(edge: Edge): Edge {
  edge.fixed = edge.twin!.fixed = true;
  return edge;
}

/** Whether a line between two vertices would cross nothing that is fixed. */
export function isClear(a: Vertex, b: Vertex): boolean {
  const {kind} = trace(a, b);
  return kind === 'edge' || kind === 'open';
}

/** Lays a line into the mesh as fixed edges, splitting any that it crosses. */
export function layLine(
  mesh: Mesh,
  start: Vertex,
  end: Vertex,
  mark: (edge: Edge) => void,
): void {
  const stops = [end];
  let a = start;
  for (let tries = 0; stops.length > 0; tries++) {
    if (tries > MAX_TRIES) throw new Error('The mesh is folded');
    const b = stops[stops.length - 1]!;
    const way = trace(a, b);
    if (way.kind === 'vertex') {
      stops.push(way.vertex);
    } else if (way.kind === 'fixed') {
      const {from, next} = way.edge;
      const right = turn(a, b, from);
      const share = right / (right - turn(a, b, next.from));
      stops.push(split(mesh, way.edge, between(from, next.from, share)));
    } else {
      mark(
        way.kind === 'edge' ? fix(way.edge) : clear(mesh, a, b, way.crossed),
      );
      a = stops.pop()!;
    }
  }
}
