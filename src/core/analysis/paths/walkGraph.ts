import type {Point} from '../../geometry/frame';
import {between, boxOf, distance} from '../../geometry/planar';
import {EAST} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import {findCorners, grazes, openCone, reversed, type Corner} from './corners';
import type {CrossingFinder} from './crossings';
import type {Layout} from './layout';
import {spotAt, spotIn, type Spot} from './locate';
import {FREE, OFF_GROUND, OFF_STAGE, STAGE, type Edge, type Mesh} from './mesh';
import {crossingOf, type Graph, type Legs} from './search';
import {look, viewFrom, widened, type Cone, type Window} from './sight';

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

type Stop = Spot & {node: number; kind: 'door' | 'step' | 'open ground'};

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
  const link = (a: number, b: number): void => {
    const lengthM = distance(nodes[a]!.at, nodes[b]!.at);
    addLeg(nodes[a]!, b, lengthM);
    addLeg(nodes[b]!, a, lengthM);
  };
  function grazedFrom(eye: Point, seen: Edge[]): number[] {
    const grazed: number[] = [];
    for (let i = 0; i < seen.length; i++) {
      const corner = byEdge[seen[i]!.id];
      if (corner !== undefined && grazes(corner, eye))
        grazed.push(corner.index);
    }
    return grazed;
  }

  // Corner to corner.
  for (const corner of all) {
    if (corner.index % 16 === 0) yield;
    const windows: Window[] = [];
    const edges: Edge[] = [];
    for (const cone of northward(corner))
      openCone(corner, cone, windows, edges);
    look(corner.at, windows, corner.walls, {edges, spots: [], sought: none});
    const grazed = grazedFrom(corner.at, edges);
    for (let i = 0; i < grazed.length; i++) link(corner.index, grazed[i]!);
  }

  // Each other node to the corners, and to the earlier nodes of other kinds.
  const stopsIn: (Stop[] | undefined)[] = none.slice();
  const endsIn: (Stop[] | undefined)[] = none.slice();
  function addStop(spot: Spot, kind: Stop['kind']): number {
    const {x, y, face} = spot;
    const stop = {x, y, face, node: nodes.push(noLegs(spot)) - 1, kind};
    const {edges, spots} = viewFrom(spot, kind === 'door' ? none : stopsIn);
    // No walk goes on from a door, so only the door has a leg between the two.
    const join = (door: number, other: number): void =>
      addLeg(nodes[door]!, other, distance(nodes[door]!.at, nodes[other]!.at));
    for (const corner of grazedFrom(spot, edges))
      (kind === 'door' ? join : link)(stop.node, corner);
    for (const other of spots)
      if (other.kind !== kind)
        (other.kind === 'door' ? join : link)(other.node, stop.node);
    (stopsIn[face.id] ??= []).push(stop);
    if (kind === 'door' || face.cover === STAGE)
      (endsIn[face.id] ??= []).push(stop);
    return stop.node;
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
    const {edges, spots} = viewFrom(spot, endsIn);
    const others = grazedFrom(spot, edges);
    for (let i = 0; i < spots.length; i++) others.push(spots[i]!.node);
    const lengthsM = others.map(node => distance(spot, nodes[node]!.at));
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
    isDoor: node => node >= all.length && node < all.length + doors.length,
    openGround,
    legsFrom,
  };
}
