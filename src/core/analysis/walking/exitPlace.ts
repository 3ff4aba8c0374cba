import type {Point} from '../../geometry/frame';
import {distance, nearestOnSegment} from '../../geometry/planar';
import {spotAt, spotIn, type Spot} from '../mesh/search';
import {sees} from '../mesh/sight';
import type {Destination} from './field';
import type {Gap} from './gaps';
import {GATE_M, gateSides, spotsOnWalls} from './gates';
import {gapsAt, type Layout} from './layout';
import {viewFrom} from './view';
import type {WalkGraph} from './walkGraph';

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

export function placeExit(layout: Layout, at: Point): ExitPlace {
  const own = spotAt(layout.mesh, at);
  const approaches: Approach[] = gateSides(layout.mesh, layout.barriers, at);
  const roomsNow = (): number[] =>
    Array.from(new Set(approaches.map(({spot}) => spot.face.room)));
  // A gate's own point may lie in a slit that nobody fits in.
  const isInSlit =
    own &&
    approaches.length > 0 &&
    !roomsNow().includes(own.face.room) &&
    gapsAt(layout, at, [own.face.room]).length === 0;
  if (own && !isInSlit) {
    approaches.unshift({spot: own, end: at});
  } else if (approaches.length === 0) {
    // On the edge of a stage.
    for (const {spot} of spotsOnWalls(layout.mesh, at, GATE_M)) {
      approaches.push({spot, end: at});
    }
  }
  const gaps = gapsAt(layout, at, roomsNow());
  // Should another exit shut the gap, this one is a gate in it.
  for (const gap of gaps) {
    for (const edge of [gap.edge, gap.edge.twin!]) {
      approaches.push({
        spot: spotIn(edge.face, nearestOnSegment(at, gap.a, gap.b)),
        end: at,
        onceShut: own ? gap : undefined,
      });
    }
  }
  return {at, gaps, approaches, rooms: roomsNow()};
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
