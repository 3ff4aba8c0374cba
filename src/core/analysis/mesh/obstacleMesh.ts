import type {Region} from '../../geometry/clip';
import type {Point} from '../../geometry/frame';
import type {Steps} from '../../steps';
import {layOutline} from './connect';
import {triangulate, vertexAt, type Face, type Mesh, type Vertex} from './mesh';

/** A power of two, about 0.1 mm, so that arithmetic on vertices is exact. */
const CELLS_PER_M = 8192;

/** The outlines' sides, less those that two pieces share and so cancel. */
function sidesOf(outlines: Region): Map<Vertex, Vertex[]> {
  const sides = new Map<Vertex, Vertex[]>();
  const columns = new Map<number, Vertex[]>();
  const vertexFor = (point: Point): Vertex => {
    const cell = Math.round(point.x * CELLS_PER_M);
    const y = Math.round(point.y * CELLS_PER_M) / CELLS_PER_M;
    let column = columns.get(cell);
    if (!column) columns.set(cell, (column = []));
    for (let i = 0; i < column.length; i++) {
      if (column[i]!.y === y) return column[i]!;
    }
    const vertex = vertexAt({x: cell / CELLS_PER_M, y});
    column.push(vertex);
    sides.set(vertex, []);
    return vertex;
  };
  for (const ring of outlines) {
    let from = vertexFor(ring[ring.length - 1]!);
    for (let i = 0; i < ring.length; i++) {
      const to = vertexFor(ring[i]!);
      if (to === from) continue;
      const back = sides.get(to)!;
      const opposite = back.indexOf(from);
      if (opposite >= 0) back.splice(opposite, 1);
      else sides.get(from)!.push(to);
      from = to;
    }
  }
  return sides;
}

/** Counts obstacles inward from the world's edge: free ground has none. */
function markWalls(mesh: Mesh): void {
  const depths = new Map<Face, number>([[mesh.corner.edge.face, 0]]);
  depths.forEach((depth, face) => {
    face.free = depth === 0;
    for (let i = 0, edge = face.edge; i < 3; i++, edge = edge.next) {
      if (!edge.twin) continue;
      const beyond = depth - edge.winding;
      edge.wall = depth !== 0 || beyond !== 0;
      edge.fixed = edge.wall;
      if (!depths.has(edge.twin.face)) depths.set(edge.twin.face, beyond);
    }
  });
}

/** Triangles that are each wholly free or wholly obstacle. Outlines may overlap. */
export function* obstacleMesh(outlines: Region): Steps<Mesh> {
  const sides = sidesOf(outlines);
  yield;
  const vertices = Array.from(sides.keys());
  const mesh = triangulate(vertices);
  for (let i = 0; i < vertices.length; i++) {
    if (i % 64 === 0) yield;
    const from = vertices[i]!;
    const ends = sides.get(from)!;
    for (let j = 0; j < ends.length; j++) layOutline(mesh, from, ends[j]!, 1);
  }
  markWalls(mesh);
  return mesh;
}
