import type {Point} from '../../geometry/frame';
import {distance, turn, type Box} from '../../geometry/planar';
import {FREE, type Edge, type Face, type Mesh} from './mesh';

/** A point, and the triangle that it is strictly inside. */
export type Spot = Point & {face: Face};

const NUDGE_M = 1e-5;

export function faceAt(mesh: Mesh, point: Point, near?: Face): Face {
  let edge = (near ?? mesh.faces[0]!).edge;
  // Trying the edges in a shuffled order keeps the walk from going in circles.
  let shuffle = 1;
  for (let steps = 4 * mesh.edges.length; steps > 0; steps--) {
    shuffle = (shuffle * 75) % 65537;
    if (shuffle & 16) edge = edge.next;
    let left = 3;
    for (; left > 0; left--) {
      edge = edge.next;
      if (edge.twin && turn(edge.from, edge.next.from, point) < 0) break;
    }
    if (left === 0) break;
    edge = edge.twin!;
  }
  return edge.face;
}

/** The point, moved just off the triangle's edges. */
export function spotIn(face: Face, point: Point): Spot {
  const {from: a, next} = face.edge;
  const b = next.from;
  const c = next.next.from;
  // The centre of the inscribed circle is well inside even a long, thin face.
  const weightA = distance(b, c);
  const weightB = distance(c, a);
  const weightC = distance(a, b);
  const weights = weightA + weightB + weightC;
  const {x, y} = point;
  const dx = (weightA * a.x + weightB * b.x + weightC * c.x) / weights - x;
  const dy = (weightA * a.y + weightB * b.y + weightC * c.y) / weights - y;
  const share = Math.min(1, NUDGE_M / Math.sqrt(dx * dx + dy * dy));
  return {x: x + dx * share, y: y + dy * share, face};
}

/** Null unless one of these covers is there. */
export function spotAt(
  mesh: Mesh,
  point: Point,
  covers: number = FREE,
  near?: Face,
): Spot | null {
  const face = faceAt(mesh, point, near);
  return face.cover & covers ? spotIn(face, point) : null;
}

/** The triangles joined to this one by edges that pass the test. */
export function flood(start: Face, crosses: (edge: Edge) => boolean): Face[] {
  const faces: Face[] = [];
  const seen = new Set([start]);
  // Depth first, so that neighbours in the list are near each other.
  for (const pending = [start]; pending.length > 0;) {
    const face = pending.pop()!;
    faces.push(face);
    for (let i = 0, edge = face.edge; i < 3; i++, edge = edge.next) {
      const beyond = edge.twin?.face;
      if (beyond && !seen.has(beyond) && crosses(edge)) {
        seen.add(beyond);
        pending.push(beyond);
      }
    }
  }
  return faces;
}

/** The triangles with one of these covers that meet the box. */
export function facesIn(mesh: Mesh, box: Box, covers: number): Face[] {
  const {minX, minY, maxX, maxY} = box;
  const middle = {x: (minX + maxX) / 2, y: (minY + maxY) / 2};
  return flood(faceAt(mesh, middle), ({from: a, next: {from: b}}) => {
    if (a.x < minX && b.x < minX) return false;
    if (a.x > maxX && b.x > maxX) return false;
    if (a.y < minY && b.y < minY) return false;
    if (a.y > maxY && b.y > maxY) return false;
    const reach =
      Math.abs(b.x - a.x) * (maxY - minY) + Math.abs(b.y - a.y) * (maxX - minX);
    return 2 * Math.abs(turn(a, b, middle)) <= reach;
  }).filter(face => face.cover & covers);
}

export const edgesOf = ({edge}: Face): Edge[] => [
  edge,
  edge.next,
  edge.next.next,
];
