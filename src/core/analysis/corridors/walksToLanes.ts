import type {Region} from '../../geometry/clip';
import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {
  between,
  boxOf,
  distance,
  nearestOnSegment,
  type Box,
} from '../../geometry/planar';
import {simplified} from '../../geometry/simplify';
import {heading, leftOf, ORIGIN, step} from '../../geometry/vectors';
import {createMemo} from '../../memo';
import type {Steps} from '../../steps';
import type {Survey} from '../evacuation/survey';
import type {Area} from '../ground/area';
import {grazes, type Corner} from '../paths/corners';
import type {Waypoint} from '../paths/farthest';
import {faceAt, spotIn, type Spot} from '../paths/locate';
import {FREE, STAGE} from '../paths/mesh';
import {createSearch, type End, type Legs} from '../paths/search';
import {sees} from '../paths/sight';
import type {Access} from '.';
import {WIDTH_MARGIN_M, withoutEnds} from './centreLine';
import {meets, solidOn} from './solids';

/**
 * Walks to the centre line of an EMS corridor that passes. They go through open
 * gates, and straight over closed ground that such a corridor runs on.
 */
export type WalksToLanes = {
  wayFrom: (spot: Spot, legs?: Legs) => Waypoint | null;
  /** From a point on the ground, or on such closed ground. Infinity without a walk. */
  walkFrom: (at: Point) => number;
  /** No walk is shorter. */
  straightFrom: (at: Point) => number;
};

/** A segment or a point, from which `restM` is left to walk. */
type Target = {a: Point; b: Point; restM: number; box: Box};
/** A place beside a gate or closed ground, where the site's own walks stop. */
type Portal = Target & {a: Spot; legs: Legs};

const HAIR_M = 0.01;
const BEND_M = 0.05;
const SPACING_M = 2;
const FIRST_REACH_M = 32;
/** This many are all tried at once. */
const FEW_TARGETS = 24;
const WORTH_M = 0.1;

const targetOf = (a: Point, b: Point = a): Target => ({
  a,
  b,
  restM: 0,
  box: boxOf([a, b]),
});

export const lengthOf = (from: Point, way: Waypoint | null): number =>
  way ? distance(from, way.at) + way.restM : Infinity;

/** Points along a line, each with the unit vector to its right. */
function along(line: Point[], spacingM: number): {at: Point; right: Point}[] {
  return line.slice(1).flatMap((b, leg) => {
    const a = line[leg]!;
    const right = leftOf(heading(b, a));
    const count = Math.ceil(distance(a, b) / spacingM);
    return Array.from({length: count}, (_, i) => ({
      at: between(a, b, (i + 0.5) / count),
      right,
    }));
  });
}

/** Points just outside an area's edge. */
export const pointsRound = (rings: Region, spacingM: number): Point[] =>
  rings
    .flatMap(ring => along([...ring, ring[0]!], spacingM))
    .map(({at, right}) => step(at, right, HAIR_M));

/** The shortest way by one straight line that passes the test, looking near before far. */
function nearestWay(
  targets: Target[],
  from: Point,
  underM: number,
  passes: (to: Point) => boolean,
): Waypoint | null {
  const firstM = targets.length > FEW_TARGETS ? FIRST_REACH_M : Infinity;
  for (let fromM = 0, toM = firstM; ; fromM = toM, toM *= 4) {
    const near =
      toM === Infinity
        ? targets
        : itemsNear(targets, boxOf([from], Math.min(toM, underM)));
    const isLast = toM >= underM || near.length === targets.length;
    const ways: (Waypoint & {lengthM: number})[] = [];
    for (let i = 0; i < near.length; i++) {
      const {a, b, restM} = near[i]!;
      const at = a === b ? a : nearestOnSegment(from, a, b);
      const lengthM = distance(from, at) + restM;
      if (lengthM < fromM || lengthM >= (isLast ? underM : toM)) continue;
      ways.push({at, restM, lengthM});
    }
    const way = ways
      .sort((a, b) => a.lengthM - b.lengthM)
      .find(({at}) => passes(at));
    if (way || isLast) return way ?? null;
  }
}

/** Just off a corner, from where both of its sides can be seen. */
function offCorner({at, first, last}: Corner): Point {
  const away = step(leftOf(first), leftOf(last), -1);
  const out = step(step(away, first, -1), last, -1);
  return step(at, heading(ORIGIN, out), HAIR_M / 10);
}

function* walksOn(
  {graph, layout: {mesh}}: Survey,
  {lanes, solids, openExits, closedGround}: NonNullable<Access['ems']>,
): Steps<WalksToLanes> {
  const legs = lanes.flatMap(({line: whole}) => {
    const line = simplified(whole, BEND_M);
    // An end may lie in a barrier, and the clear width holds from a metre in.
    const inner = withoutEnds(whole, WIDTH_MARGIN_M);
    return [
      ...line.slice(1).map((b, i) => targetOf(line[i]!, b)),
      ...[...inner.slice(0, 1), ...inner.slice(-1)].map(end => targetOf(end)),
    ];
  });
  let face = mesh.faces[0]!;
  function spotOn(at: Point, covers: number = FREE | STAGE): Spot | null {
    face = faceAt(mesh, at, face);
    return face.cover & covers ? spotIn(face, at) : null;
  }

  const cornerEnds: End<null>[] = [];
  const endOf = (node: number, restM: number): End<null> => ({
    node,
    price: 0,
    restM,
    crossed: [],
    owner: null,
  });
  for (const corner of graph.corners) {
    if (corner.index % 16 === 0) yield;
    face = corner.wall.face;
    const spot = spotOn(offCorner(corner));
    const way =
      spot &&
      nearestWay(
        legs,
        spot,
        Infinity,
        to =>
          grazes(corner, to.x - corner.at.x, to.y - corner.at.y) &&
          sees(spot, to),
      );
    if (way) cornerEnds.push(endOf(corner.index, lengthOf(corner.at, way)));
  }

  const portals: Portal[] = [];
  function portalAt(spot: Spot, restM: number): Portal {
    const portal = {
      ...targetOf(spot),
      a: spot,
      restM,
      legs: graph.legsFrom(spot),
    };
    portals.push(portal);
    return portal;
  }
  const driven = closedGround.filter(({rings, box}) =>
    itemsNear(legs, box).some(({a, b}) => meets(rings, a, b)),
  );
  const across = ({box}: Area, at: Point): number =>
    lengthOf(
      at,
      nearestWay(
        legs,
        at,
        box.maxX - box.minX + box.maxY - box.minY,
        to => !solidOn(solids, at, to),
      ),
    );
  for (const area of driven) {
    for (const at of pointsRound(area.rings, SPACING_M)) {
      const spot = spotOn(at);
      if (spot) portalAt(spot, across(area, at));
      yield;
    }
  }
  const faces: [Portal, Portal][] = [];
  for (const {gate} of openExits) {
    if (!gate) continue;
    for (const {at, right} of along(gate.mouth, SPACING_M)) {
      const [one, other] = [1, -1].map(side =>
        spotOn(step(at, right, side * (gate.thicknessM / 2 + HAIR_M))),
      );
      if (!one || !other || solidOn(solids, one, other)) continue;
      const pair = [one, other].map(spot => portalAt(spot, Infinity));
      faces.push([pair[0]!, pair[1]!], [pair[1]!, pair[0]!]);
      yield;
    }
  }

  const search = createSearch<null>(graph);
  let targets = legs;
  function wayFrom(spot: Spot, known?: Legs): Waypoint | null {
    const straight = nearestWay(legs, spot, Infinity, () => true)!;
    if (sees(spot, straight.at)) return straight;
    const own = known ?? graph.legsFrom(spot);
    const node = own.others[search.cheapestLeg(own)];
    const round =
      node === undefined
        ? null
        : {at: graph.nodes[node]!.at, restM: search.lengthsM[node]!};
    return (
      nearestWay(targets, spot, lengthOf(spot, round), to => sees(spot, to)) ??
      round
    );
  }

  // Each round lets the walks through one more gate in a row.
  for (let isShorter = true; isShorter;) {
    const open = portals.filter(({restM}) => restM < Infinity);
    targets = legs.concat(open);
    const portalEnds = open.flatMap(({legs: {others, lengthsM}, restM}) =>
      others.map((node, leg) => endOf(node, restM + lengthsM[leg]!)),
    );
    search.start(cornerEnds.concat(portalEnds), null, 1);
    isShorter = false;
    for (const [from, to] of faces) {
      yield;
      const restM =
        distance(from.a, to.a) + lengthOf(to.a, wayFrom(to.a, to.legs));
      if (restM + WORTH_M >= lengthOf(from.a, wayFrom(from.a, from.legs)))
        continue;
      if (restM + WORTH_M >= from.restM) continue;
      from.restM = restM;
      isShorter = true;
    }
  }

  return {
    wayFrom,
    straightFrom: at =>
      lengthOf(
        at,
        nearestWay(legs, at, Infinity, () => true),
      ),
    walkFrom(at) {
      const spot = spotOn(at, FREE);
      if (spot) return lengthOf(spot, wayFrom(spot));
      const area = itemsNear(driven, boxOf([at])).find(({rings}) =>
        meets(rings, at, at),
      );
      return area ? across(area, at) : Infinity;
    },
  };
}

const known = createMemo<WalksToLanes>();

export const walksToLanes = (
  survey: Survey,
  ems: NonNullable<Access['ems']>,
): Steps<WalksToLanes> =>
  known.steps([survey, ems], () => walksOn(survey, ems));
