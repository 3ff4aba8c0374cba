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
import type {Edge} from '../mesh/mesh';
import {look, widened, type Cone, type Shut, type Window} from '../mesh/sight';
import type {Layout} from './layout';

/** The corners that a taut line joins one to, and how far each is. */
export type Links = {others: number[]; lengths: number[]};

/** A shortest walk bends only at corners, and only grazes them. */
export type WalkGraph = Corners & {
  shut: Shut;
  linksOf: (corner: number) => Links;
};

const EAST = {x: 1, y: 0};
const WEST = {x: -1, y: 0};

export function grazingCones({first, last}: Corner): [Cone, Cone] {
  const cone = widened({right: first, left: reversed(last)}, 1e-6);
  return [cone, {right: reversed(cone.right), left: reversed(cone.left)}];
}

/** Every line runs northward from one of its ends, so only look that way. */
function northward([cone, opposite]: [Cone, Cone]): Cone[] {
  const [north, south] = cone.left.y >= 0 ? [cone, opposite] : [opposite, cone];
  if (north.right.y >= 0) return [north];
  return [
    {right: EAST, left: north.left},
    {right: south.right, left: WEST},
  ];
}

export function cornersGrazedFrom(
  corner: Corner,
  cones: Cone[],
  byEdge: Corners['byEdge'],
  shut: Shut,
): Corner[] {
  const windows: Window[] = [];
  const seen: Edge[] = [];
  for (let i = 0; i < cones.length; i++)
    openCone(corner, cones[i]!, windows, seen);
  look(corner.at, windows, shut, seen);
  const grazed: Corner[] = [];
  for (let i = 0; i < seen.length; i++) {
    const other = byEdge[seen[i]!.id];
    if (other && grazes(other, corner.at)) grazed.push(other);
  }
  return grazed;
}

export const linksTo = ({at}: Corner, others: Corner[]): Links => ({
  others: others.map(({index}) => index),
  lengths: others.map(other => distance(at, other.at)),
});

/** The graph with every gap open. */
export function* walkGraph({mesh, gaps}: Layout): Steps<WalkGraph> {
  const shut = gaps.map(() => false);
  const {all, byEdge} = yield* findCorners(mesh);
  const links = all.map((): Links => ({others: [], lengths: []}));
  for (let index = 0; index < all.length; index++) {
    if (index % 32 === 0) yield;
    const corner = all[index]!;
    const own = links[index]!;
    const grazed = cornersGrazedFrom(
      corner,
      northward(grazingCones(corner)),
      byEdge,
      shut,
    );
    for (let i = 0; i < grazed.length; i++) {
      const other = grazed[i]!;
      const length = distance(corner.at, other.at);
      own.others.push(other.index);
      own.lengths.push(length);
      links[other.index]!.others.push(index);
      links[other.index]!.lengths.push(length);
    }
  }
  return {all, byEdge, shut, linksOf: corner => links[corner]!};
}
