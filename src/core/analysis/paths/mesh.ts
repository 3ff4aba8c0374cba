import Delaunator from 'delaunator';
import {orient2d} from 'robust-predicates';

import type {Point} from '../../geometry/frame';

/** What covers a triangle. Each is a bit, so that several make a mask. */
export const FREE = 1;
export const STAGE = 2;
/** The part of a barrier that an open gate takes out. */
export const GATE = 4;
export const SOLID = 8;

/** The covers that stop a walk on the ground, a walk on a stage, and a cross-section. */
export const OFF_GROUND = STAGE | GATE | SOLID;
export const OFF_STAGE = FREE | GATE | SOLID;
export const GATES_OPEN = STAGE | SOLID;

export type Vertex = Point & {id: number; edge: Edge};

/** One side of a triangle's edge. Its face is on its left. */
export type Edge = {
  id: number;
  from: Vertex;
  next: Edge;
  twin: Edge | null;
  face: Face;
  /** Part of an outline or a cross-section, so never flipped. */
  fixed: boolean;
  /** How much more covers its left side than its right. */
  winding: number;
  /** The covers on both its sides, and that of any wall laid along it. */
  covers: number;
  /** The index of the cross-section that it lies on, or -1. */
  section: number;
};

export type Face = {id: number; edge: Edge; cover: number; room: number};
export type Mesh = {
  vertices: Vertex[];
  edges: Edge[];
  faces: Face[];
  /** A corner of the world, far outside every obstacle. */
  corner: Vertex;
};

/** The covers that stop somebody who stands on this triangle. */
export const wallsFor = ({cover}: Face): number =>
  cover === STAGE ? OFF_STAGE : OFF_GROUND;

/** Past the edge of the largest site that a plan may hold. */
const WORLD_M = 2 ** 17;

/** Exact in sign: above 0 when `c` is left of a → b. */
export const side = (a: Point, b: Point, c: Point): number =>
  orient2d(a.x, a.y, c.x, c.y, b.x, b.y);

export function addVertex(vertices: Vertex[], x: number, y: number): Vertex {
  const vertex: Vertex = {x, y, id: vertices.length, edge: null!};
  vertices.push(vertex);
  return vertex;
}

function addEdge(mesh: Mesh, from: Vertex): Edge {
  const edge: Edge = {
    id: mesh.edges.length,
    from,
    next: null!,
    twin: null,
    face: null!,
    fixed: false,
    winding: 0,
    covers: 0,
    section: -1,
  };
  mesh.edges.push(edge);
  return edge;
}

function addFace(mesh: Mesh, cover: number): Face {
  const face: Face = {id: mesh.faces.length, edge: null!, cover, room: -1};
  mesh.faces.push(face);
  return face;
}

function close(face: Face, a: Edge, b: Edge, c: Edge): void {
  a.next = b;
  b.next = c;
  c.next = a;
  a.face = b.face = c.face = face;
  face.edge = a.from.edge = a;
  b.from.edge = b;
  c.from.edge = c;
}

function pair(a: Edge, b: Edge): void {
  a.twin = b;
  b.twin = a;
}

/** Covers the whole plane with triangles between some of these distinct vertices. */
export function triangulate(all: Vertex[], some: Vertex[]): Mesh {
  const corners = [-WORLD_M, WORLD_M].flatMap(x =>
    [-WORLD_M, WORLD_M].map(y => addVertex(all, x, y)),
  );
  const vertices = some.concat(corners);
  const coords = new Float64Array(vertices.length * 2);
  for (let i = 0; i < vertices.length; i++) {
    coords[2 * i] = vertices[i]!.x;
    // Delaunator's y axis points down.
    coords[2 * i + 1] = -vertices[i]!.y;
  }
  const {triangles, halfedges} = new Delaunator(coords);
  const mesh: Mesh = {vertices: all, edges: [], faces: [], corner: corners[0]!};
  for (let i = 0; i < triangles.length; i += 3) {
    close(
      addFace(mesh, FREE),
      addEdge(mesh, vertices[triangles[i]!]!),
      addEdge(mesh, vertices[triangles[i + 1]!]!),
      addEdge(mesh, vertices[triangles[i + 2]!]!),
    );
  }
  const {edges} = mesh;
  for (let i = 0; i < edges.length; i++) {
    const twin = halfedges[i]!;
    if (twin >= 0) edges[i]!.twin = edges[twin]!;
    else Object.assign(edges[i]!, {fixed: true, covers: FREE | SOLID});
  }
  return mesh;
}

/** Turns the edge into the other diagonal of its two triangles, if it can. */
export function flip(edge: Edge): boolean {
  const twin = edge.twin!;
  const bc = edge.next;
  const ca = bc.next;
  const ad = twin.next;
  const db = ad.next;
  if (
    side(ca.from, ad.from, db.from) <= 0 ||
    side(db.from, bc.from, ca.from) <= 0
  ) {
    return false;
  }
  edge.from = db.from;
  twin.from = ca.from;
  close(edge.face, edge, ca, ad);
  close(twin.face, twin, db, bc);
  return true;
}

function isInCircle(a: Point, b: Point, c: Point, p: Point): boolean {
  const ax = a.x - p.x;
  const ay = a.y - p.y;
  const bx = b.x - p.x;
  const by = b.y - p.y;
  const cx = c.x - p.x;
  const cy = c.y - p.y;
  const first = (ax * ax + ay * ay) * (bx * cy - cx * by);
  const second = (bx * bx + by * by) * (cx * ay - ax * cy);
  const third = (cx * cx + cy * cy) * (ax * by - bx * ay);
  // The margin stops four points of one circle from flipping for ever.
  return first + second + third > 1e-6 * (Math.abs(first) + Math.abs(second));
}

/** Flips these edges, and their neighbours, until the triangles are fat again. A new vertex's own edges already are. */
export function relax(mesh: Mesh, pending: Edge[], added?: Vertex): void {
  for (let flips = mesh.edges.length; pending.length > 0 && flips > 0;) {
    const edge = pending.pop()!;
    if (edge.fixed) continue;
    const twin = edge.twin!;
    const apex = edge.next.next.from;
    if (
      isInCircle(edge.from, twin.from, apex, twin.next.next.from) &&
      flip(edge)
    ) {
      flips--;
      pending.push(edge.next.next, twin.next);
      if (apex !== added) pending.push(edge.next, twin.next.next);
    }
  }
}

/** Puts a vertex on an edge, which then ends there. */
function putOnEdge(mesh: Mesh, edge: Edge, vertex: Vertex): Vertex {
  const twin = edge.twin!;
  const outer: Edge[] = [];
  const [edgeRest, twinRest] = [edge, twin].map(half => {
    const {next, face} = half;
    const previous = next.next;
    const rest = addEdge(mesh, vertex);
    rest.fixed = half.fixed;
    rest.winding = half.winding;
    rest.covers = half.covers;
    rest.section = half.section;
    const out = addEdge(mesh, vertex);
    const back = addEdge(mesh, previous.from);
    pair(out, back);
    out.covers = back.covers = face.cover;
    close(face, half, out, previous);
    close(addFace(mesh, face.cover), rest, next, back);
    outer.push(next, previous);
    return rest;
  });
  pair(edge, twinRest!);
  pair(twin, edgeRest!);
  relax(mesh, outer, vertex);
  return vertex;
}

export const split = (mesh: Mesh, edge: Edge, {x, y}: Point): Vertex =>
  putOnEdge(mesh, edge, addVertex(mesh.vertices, x, y));

/** Joins a vertex to a mesh that has no outlines yet. `near` is in it already. */
export function insert(mesh: Mesh, vertex: Vertex, near: Vertex): void {
  let edge = near.edge;
  let on: Edge | null = null;
  let steps = mesh.edges.length;
  for (let passed = 0; passed < 3; edge = edge.next) {
    if (steps-- === 0) throw new Error('The mesh is folded');
    const left = side(edge.from, edge.next.from, vertex);
    if (left < 0) {
      edge = edge.twin!;
      on = null;
      passed = 0;
    } else if (left === 0) {
      on = edge;
    }
    passed++;
  }
  if (on) return void putOnEdge(mesh, on, vertex);

  const outer = [edge, edge.next, edge.next.next];
  const spokes = outer.map(() => addEdge(mesh, vertex));
  for (let i = 0; i < 3; i++) {
    const back = addEdge(mesh, outer[(i + 1) % 3]!.from);
    pair(back, spokes[(i + 1) % 3]!);
    close(
      i === 0 ? edge.face : addFace(mesh, FREE),
      outer[i]!,
      back,
      spokes[i]!,
    );
  }
  relax(mesh, outer, vertex);
}
