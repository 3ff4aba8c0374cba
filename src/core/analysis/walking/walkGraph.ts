import {distance} from '../../geometry/planar';
import type {Steps} from '../../steps';
import {
  findCorners,
  grazes,
  openCone,
  reversed,
  type Corner,
  type Corners,
} from '../mesh/corners';
import type {Edge, Mesh} from '../mesh/mesh';
import {look, widened, type Cone, type Shut, type Window} from '../mesh/sight';

/** A shortest walk bends only at corners, and only grazes them. */
export type WalkGraph = Corners & {
  shut: Shut;
  /** By corner: the corners that a taut line joins it to, and how far each is. */
  neighbours: number[][];
  lengths: number[][];
};

const EAST = {x: 1, y: 0};
const WEST = {x: -1, y: 0};

/** Every line runs northward from one of its ends, so only look that way. */
function northwardGrazes({first, last}: Corner): Cone[] {
  const cone = widened({right: first, left: reversed(last)}, 1e-6);
  const opposite = {right: reversed(cone.right), left: reversed(cone.left)};
  const [north, south] = cone.left.y >= 0 ? [cone, opposite] : [opposite, cone];
  if (north.right.y >= 0) return [north];
  return [
    {right: EAST, left: north.left},
    {right: south.right, left: WEST},
  ];
}

export function* walkGraph(mesh: Mesh, shut: Shut): Steps<WalkGraph> {
  const {all, byEdge} = findCorners(mesh, shut);
  const neighbours = all.map((): number[] => []);
  const lengths = all.map((): number[] => []);
  const windows: Window[] = [];
  for (const corner of all) {
    if (corner.index % 32 === 0) yield;
    const seen: Edge[] = [];
    for (const cone of northwardGrazes(corner)) {
      openCone(corner, cone, windows, seen);
    }
    look(corner.at, windows, shut, seen);
    for (let i = 0; i < seen.length; i++) {
      const other = byEdge[seen[i]!.id];
      if (!other || !grazes(other, corner.at)) continue;
      const length = distance(corner.at, other.at);
      neighbours[corner.index]!.push(other.index);
      lengths[corner.index]!.push(length);
      neighbours[other.index]!.push(corner.index);
      lengths[other.index]!.push(length);
    }
  }
  return {all, byEdge, shut, neighbours, lengths};
}
