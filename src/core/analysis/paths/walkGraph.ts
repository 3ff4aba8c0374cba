import type {Point} from '../../geometry/frame';
import {between, boxOf, distance} from '../../geometry/planar';
import {EAST} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import {findCorners, reversed, type Corner} from './corners';
import type {CrossingFinder} from './crossings';
import type {Layout} from './layout';
import {spotAt, spotIn, type Spot} from './locate';
import {FREE, OFF_GROUND, OFF_STAGE, STAGE, type Mesh} from './mesh';
import {crossingOf, type Graph, type Legs} from './search';
import {look, outlookFrom, viewFrom, widened, type Cone} from './sight';

/**
 * A visibility graph. A shortest walk bends only at corners, and only grazes
 * them. The other nodes are doors, places to step off a stage, and open ground.
 */
export type WalkGraph = Graph & {
  /** The first nodes. */
  corners: Corner[];
  /** The node of each door that the graph was made with. */
  doorNodes: Map<Spot, number>;
  isDoor: (node: number) => boolean;
  /** The legs that a shortest walk from the spot may start with. */
  legsFrom: (spot: Spot) => Legs;
};

type Stop = Point & {node: number};
type Kind = 'corner' | 'door' | 'step' | 'open ground';

const WEST = {x: -1, y: 0};
const STEP_SPACING_M = 4;
const MOST_STEPS_ON_EDGE = 12;
const OPEN_GROUND_M = 400;

/** The directions of the lines that graze a corner and run northward from it. Every line does so from one end. */
function northward({first, last}: Corner): Cone[] {
  const cone = widened({right: first, left: reversed(last)}, 1e-6);
  const opposite = {right: reversed(cone.right), left: reversed(cone.left)};
  const [north, south] = cone.left.y >= 0 ? [cone, opposite] : [opposite, cone];
  if (north.right.y >= 0) return [north];
  return [
    {right: EAST, left: north.left},
    {right: south.right, left: WEST},
  ];
}

const noLegs = (at: Point): Legs => ({
  at,
  others: [],
  lengthsM: [],
  crossed: [],
});

function addLeg(legs: Legs, other: number, lengthM: number): void {
  legs.others.push(other);
  legs.lengthsM.push(lengthM);
}

/** Pairs of spots along the open edges of the stages: one on, one off. */
function stepsOff({edges}: Mesh): [Spot, Spot][] {
  const pairs: [Spot, Spot][] = [];
  for (let e = 0; e < edges.length; e++) {
    const {covers, face, from, next, twin} = edges[e]!;
    if (
      covers !== (FREE | STAGE) ||
      face.cover !== STAGE ||
      twin!.face.cover !== FREE
    )
      continue;
    const count = Math.min(
      MOST_STEPS_ON_EDGE,
      Math.ceil(distance(from, next.from) / STEP_SPACING_M),
    );
    for (let i = 0; i < count; i++) {
      const at = between(from, next.from, (i + 0.5) / count);
      pairs.push([spotIn(face, at), spotIn(twin!.face, at)]);
    }
  }
  return pairs;
}

function openGroundOf(mesh: Mesh, doors: Spot[]): Spot[] {
  const inner = mesh.vertices.filter(({x}) => Math.abs(x) < -mesh.corner.x);
  const points = [...doors, ...inner];
  if (points.length === 0) return [];
  const {minX, minY, maxX, maxY} = boxOf(points, OPEN_GROUND_M);
  return [minX, maxX].flatMap(x =>
    [minY, maxY].map(y => spotAt(mesh, {x, y})!),
  );
}

export function* walkGraph(
  {mesh, sections}: Pick<Layout, 'mesh' | 'sections'>,
  doors: Spot[],
  crossings: CrossingFinder,
): Steps<WalkGraph> {
  const {all, byEdge} = yield* findCorners(mesh, [OFF_GROUND, OFF_STAGE]);
  const nodes = all.map(({at}) => noLegs(at));
  const none = new Array<undefined>(mesh.faces.length).fill(undefined);

  // Corner to corner.
  const corners = {corners: byEdge, spots: none};
  for (let i = 0; i < all.length; i++) {
    if (i % 32 === 0) yield;
    const corner = all[i]!;
    const legs = nodes[i]!;
    const known = legs.others.length;
    const cones = northward(corner);
    for (let c = 0; c < cones.length; c++) {
      const outlook = outlookFrom(corner, cones[c]!);
      look(corner.at, outlook, corner.walls, corners, legs);
    }
    for (let leg = known; leg < legs.others.length; leg++)
      addLeg(nodes[legs.others[leg]!]!, i, legs.lengthsM[leg]!);
  }

  // Each other node to the corners, and to the earlier nodes of other kinds.
  const stopsIn: (Stop[] | undefined)[] = none.slice();
  const endsIn: (Stop[] | undefined)[] = none.slice();
  const stops = {corners: byEdge, spots: stopsIn};
  const ends = {corners: byEdge, spots: endsIn};
  const kinds = all.map((): Kind => 'corner');
  function addStop(spot: Spot, kind: Kind): number {
    const {x, y, face} = spot;
    const node = nodes.push(noLegs(spot)) - 1;
    kinds.push(kind);
    const {others, lengthsM} = viewFrom(
      spot,
      kind === 'door' ? corners : stops,
    );
    for (let i = 0; i < others.length; i++) {
      const other = others[i]!;
      if (kinds[other] === kind) continue;
      // No walk goes on from a door, so only the door has a leg between the two.
      if (kinds[other] !== 'door') addLeg(nodes[node]!, other, lengthsM[i]!);
      if (kind !== 'door') addLeg(nodes[other]!, node, lengthsM[i]!);
    }
    const stop = {x, y, node};
    (stopsIn[face.id] ??= []).push(stop);
    if (kind === 'door' || face.cover === STAGE)
      (endsIn[face.id] ??= []).push(stop);
    return node;
  }
  const doorNodes = new Map<Spot, number>();
  for (const door of doors) {
    doorNodes.set(door, addStop(door, 'door'));
    yield;
  }
  for (const [on, off] of stepsOff(mesh)) {
    const top = addStop(on, 'step');
    addLeg(nodes[addStop(off, 'step')]!, top, 0);
    yield;
  }
  const openGround = openGroundOf(mesh, doors).map(spot =>
    addStop(spot, 'open ground'),
  );

  function legsFrom(spot: Spot): Legs {
    const {others, lengthsM} = viewFrom(spot, ends);
    return {at: spot, others, lengthsM, crossed: new Array(others.length)};
  }
  for (const legs of nodes) legs.crossed = new Array(legs.others.length);

  return {
    nodes,
    sections,
    crossedOn: (legs, leg) =>
      (legs.crossed[leg] ??= crossingOf(
        crossings(legs.at, nodes[legs.others[leg]!]!.at),
      )),
    corners: all,
    doorNodes,
    isDoor: node => kinds[node] === 'door',
    openGround,
    legsFrom,
  };
}
