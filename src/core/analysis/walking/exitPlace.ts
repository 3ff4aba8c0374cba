import type {Point} from '../../geometry/frame';
import {nearby} from '../../geometry/nearby';
import {
  boxOf,
  distance,
  nearestOnSegment,
  ringsContain,
} from '../../geometry/planar';
import type {Edge} from '../mesh/mesh';
import {edgesOf, freeFacesIn, spotAt, spotIn, type Spot} from '../mesh/search';
import {sees} from '../mesh/sight';
import type {Destination} from './field';
import type {Gap} from './gaps';
import {gapsAt, type Layout} from './layout';
import {viewFrom} from './view';
import type {WalkGraph} from './walkGraph';

const GATE_M = 0.5;

/** A walk that gets to `spot` is measured to `end`. */
type Approach = {spot: Spot; end: Point; onceShut?: Gap};

/** Where an exit stands, and the spots from which people step into it. */
export type ExitPlace = {
  at: Point;
  /** The gaps that it stands in, narrowest first. */
  gaps: Gap[];
  approaches: Approach[];
  rooms: number[];
};

export function nearestOnLine(point: Point, line: Point[]): Point {
  let best = line[0]!;
  for (let i = 1; i < line.length; i++) {
    const near = nearestOnSegment(point, line[i - 1]!, line[i]!);
    if (distance(point, near) < distance(point, best)) best = near;
  }
  return best;
}

function beside(edge: Edge, point: Point): Spot {
  return spotIn(edge.face, nearestOnSegment(point, edge.from, edge.next.from));
}

/** The nearest spot on each wall within reach of the point. */
export function spotsOnWalls(
  {mesh}: Layout,
  point: Point,
  reachM: number,
): Spot[] {
  return freeFacesIn(mesh, boxOf([point], reachM))
    .flatMap(edgesOf)
    .filter(edge => edge.wall)
    .map(edge => beside(edge, point))
    .filter(spot => distance(spot, point) <= reachM);
}

function gateApproaches(layout: Layout, at: Point): Approach[] {
  return nearby(layout.barriers, boxOf([at], GATE_M)).flatMap(index => {
    const {line, widthM, pieces} = layout.barriers[index]!;
    const end = nearestOnLine(at, line);
    const isGate = pieces.some(
      ({ring}) =>
        ringsContain([ring], at) ||
        distance(at, nearestOnLine(at, [...ring, ring[0]!])) <= GATE_M + 1e-4,
    );
    if (!isGate) return [];
    // Far enough for the inside of a square corner, too short to pass a second fence.
    const reachM = widthM / 2 + Math.min(widthM / 4 + 0.02, 0.45);
    return spotsOnWalls(layout, end, reachM).map(spot => ({spot, end}));
  });
}

export function placeExit(layout: Layout, at: Point): ExitPlace {
  const gaps = gapsAt(layout, at);
  const own = spotAt(layout.mesh, at);
  const approaches = gateApproaches(layout, at);
  if (own) {
    approaches.unshift({spot: own, end: at});
  } else if (approaches.length === 0) {
    // On the edge of a stage.
    for (const spot of spotsOnWalls(layout, at, GATE_M)) {
      approaches.push({spot, end: at});
    }
  }
  // Should another exit shut the gap, this one is a gate in it.
  for (const gap of gaps) {
    for (const edge of [gap.edge, gap.edge.twin!]) {
      approaches.push({
        spot: beside(edge, at),
        end: at,
        onceShut: own ? gap : undefined,
      });
    }
  }
  const rooms = Array.from(new Set(approaches.map(({spot}) => spot.face.room)));
  return {at, gaps, approaches, rooms};
}

export function exitDestination(
  graph: WalkGraph,
  place: ExitPlace,
): Destination {
  const approaches = place.approaches.filter(
    ({onceShut}) => !onceShut || graph.shut[onceShut.index],
  );
  const ends = Array.from(new Set(approaches.map(({end}) => end)));
  return {
    atLeastM: point => {
      let least = Infinity;
      for (let i = 0; i < ends.length; i++) {
        least = Math.min(least, distance(point, ends[i]!));
      }
      return least;
    },
    inSight: from => {
      let best = null;
      for (let i = 0; i < approaches.length; i++) {
        const {spot, end} = approaches[i]!;
        if (best && distance(from, best.at) <= distance(from, end)) continue;
        if (sees(from, spot, graph.shut)) {
          best = {at: end, seen: spot, restM: 0};
        }
      }
      return best;
    },
    seed: (_, toM, reach) => {
      for (const {spot, end} of approaches) {
        for (const corner of viewFrom(graph, spot).bends(
          toM + distance(spot, end),
        ).others) {
          reach(corner, end);
        }
      }
    },
  };
}
