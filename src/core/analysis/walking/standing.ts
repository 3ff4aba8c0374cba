import type {Region} from '../../geometry/clip';
import type {Point} from '../../geometry/frame';
import type {Steps} from '../../steps';
import type {Spot} from '../mesh/search';
import type {Farthest} from './farthest';
import {shortestWalk, type Choice} from './choice';
import type {Gap} from './gaps';
import {viewFrom} from './view';
import type {WalkGraph} from './walkGraph';
import type {WalkMap} from './walkMap';

export type Route = {lengthM: number; points: () => Point[]};

/** People of one zone who can all walk to one another. */
export type Enclave = {
  regions: number[];
  areaM2: number;
  /** Each stand's people are in any one of its rooms. */
  stands: {rooms: number[]; areaM2: number; at: Point}[];
  /** Its ground, in pieces that touch. */
  rings: Region;
  /** Where its walks start: one point, or several that are equally central. */
  starts: Start[];
};

export type Start = {
  at: Point;
  walkTo: (choice: Choice) => Route | null;
  /** The same start with other gaps shut. */
  on: (map: WalkMap) => Start;
};

/** How a zone's people stand. The first enclave holds the zone's centroid. */
export type Standing = {
  enclaves: Enclave[];
  centroid: Point;
  /** No point of the zone is farther from the centroid, as the crow flies. */
  extentM: number;
  /** No walk within the zone from this start is longer, even with these gaps shut. */
  radiusFrom: (start: Start, shut: Gap[]) => number;
  farthestFrom: (enclaves: Enclave[], choice: Choice) => Steps<Farthest | null>;
};

export function startAt(graph: WalkGraph, spot: Spot): Start {
  const view = viewFrom(graph, spot);
  return {
    at: spot,
    on: map => startAt(map.graph, spot),
    walkTo(choice) {
      const walk = shortestWalk(view, choice);
      return (
        walk && {
          lengthM: walk.lengthM,
          points: () => walk.field.path(spot, walk),
        }
      );
    },
  };
}
