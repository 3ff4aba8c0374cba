import type {Region} from '../../geometry/clip';
import type {Point} from '../../geometry/frame';
import type {Steps} from '../../steps';
import {layLine} from './connect';
import {
  addVertex,
  FREE,
  GATE,
  insert,
  SOLID,
  STAGE,
  triangulate,
  type Edge,
  type Mesh,
  type Vertex,
} from './mesh';

/** The outlines of each cover. They may overlap. */
export type Covers = {stages: Region; gates: Region; solids: Region};

/** A power of two, about 0.1 mm, so that arithmetic on vertices is exact. */
const CELLS_PER_M = 8192;
/** Each cover counts in its own digits of one winding number, and the highest wins. */
const WEIGHTS = {stages: 1, gates: 2 ** 10, solids: 2 ** 20};
/** Delaunator cannot pause, so it is given only this many. The rest are added one by one. */
const VERTICES_AT_ONCE = 256;

type Side = {to: Vertex; winding: number};

/** By vertex: the outlines' sides from it. Those that two pieces share cancel. */
function* sidesOf(covers: Covers, vertices: Vertex[]): Steps<Side[][]> {
  const sides: Side[][] = [];
  const columns = new Map<number, Vertex[]>();
  const vertexFor = (point: Point): Vertex => {
    const cell = Math.round(point.x * CELLS_PER_M);
    const y = Math.round(point.y * CELLS_PER_M) / CELLS_PER_M;
    let column = columns.get(cell);
    if (!column) columns.set(cell, (column = []));
    for (let i = 0; i < column.length; i++) {
      if (column[i]!.y === y) return column[i]!;
    }
    const vertex = addVertex(vertices, cell / CELLS_PER_M, y);
    column.push(vertex);
    sides.push([]);
    return vertex;
  };
  const addRing = (ring: Point[], winding: number): void => {
    let from = vertexFor(ring[ring.length - 1]!);
    for (let i = 0; i < ring.length; i++) {
      const to = vertexFor(ring[i]!);
      if (to === from) continue;
      const back = sides[to.id]!;
      let opposite = 0;
      while (opposite < back.length && back[opposite]!.to !== from) opposite++;
      if (opposite < back.length) back[opposite]!.winding -= winding;
      else sides[from.id]!.push({to, winding});
      from = to;
    }
  };
  for (const name of ['solids', 'gates', 'stages'] as const) {
    for (let i = 0; i < covers[name].length; i++) {
      if (i % 256 === 0) yield;
      addRing(covers[name][i]!, WEIGHTS[name]);
    }
  }
  return sides;
}

function coverAt(winding: number): number {
  if (winding === 0) return FREE;
  if (winding < 0 || winding >= WEIGHTS.solids) return SOLID;
  return winding >= WEIGHTS.gates ? GATE : STAGE;
}

/** Adds up the outlines crossed from the world's edge inward. */
function* markCovers(mesh: Mesh): Steps<void> {
  const windings = new Array<number | undefined>(mesh.faces.length);
  const faces = [mesh.corner.edge.face];
  windings[faces[0]!.id] = 0;
  for (let next = 0; next < faces.length; next++) {
    if (next % 2048 === 0) yield;
    const face = faces[next]!;
    const winding = windings[face.id]!;
    const cover = (face.cover = coverAt(winding));
    for (let i = 0, edge = face.edge; i < 3; i++, edge = edge.next) {
      if (!edge.twin) continue;
      const beyond = edge.twin.face;
      if (windings[beyond.id] === undefined) {
        windings[beyond.id] = winding - edge.winding;
        faces.push(beyond);
      }
      edge.covers = cover | coverAt(winding - edge.winding);
      edge.fixed = edge.covers !== cover;
    }
  }
}

/** A constrained Delaunay triangulation in which each triangle has one cover. */
export function* obstacleMesh(covers: Covers): Steps<Mesh> {
  const vertices: Vertex[] = [];
  const sides = yield* sidesOf(covers, vertices);
  yield;
  const stride = Math.ceil(sides.length / VERTICES_AT_ONCE);
  const mesh = triangulate(
    vertices,
    vertices.filter(({id}) => id % stride === 0),
  );
  for (let i = 0; i < sides.length; i++) {
    if (i % 256 === 0) yield;
    if (i % stride > 0) insert(mesh, vertices[i]!, vertices[i - 1]!);
  }
  let winding = 0;
  const wind = (edge: Edge): void => {
    edge.winding += winding;
    edge.twin!.winding -= winding;
  };
  for (let i = 0; i < sides.length; i++) {
    if (i % 64 === 0) yield;
    for (let j = 0; j < sides[i]!.length; j++) {
      const side = sides[i]![j]!;
      winding = side.winding;
      if (winding !== 0) layLine(mesh, vertices[i]!, side.to, wind);
    }
  }
  yield* markCovers(mesh);
  return mesh;
}
