import type {Point} from '../../geometry/frame';
import {between, distance, nearestOnSegment} from '../../geometry/planar';
import type {Steps} from '../../steps';
import type {Site} from '../evacuation/site';
import {zoneGround} from '../evacuation/survey';
import {farthest, type Waypoint} from '../paths/farthest';
import {spotIn, type Spot} from '../paths/locate';
import {createSearch, type End, type Legs} from '../paths/search';
import {sees} from '../paths/sight';
import type {CorridorFigures} from './figures';

/** Long legs are cut, so that one which is partly hidden still offers its other parts. */
const LONGEST_PART_M = 20;
/** A walk that goes straight to a corridor goes to one of the few nearest parts. */
const PARTS_TRIED = 6;

function partsOf(line: Point[]): [Point, Point][] {
  return line.slice(1).flatMap((to, leg) => {
    const from = line[leg]!;
    const count = Math.ceil(distance(from, to) / LONGEST_PART_M);
    return Array.from({length: count}, (_, i): [Point, Point] => [
      between(from, to, i / count),
      between(from, to, (i + 1) / count),
    ]);
  });
}

/** By zone: the longest walk from its ground to the centre line of an EMS corridor that passes. */
export function* emsReach(
  site: Site,
  corridors: CorridorFigures[],
): Steps<(number | null)[]> {
  const {shapes, survey} = site;
  const {graph} = survey;
  const parts = shapes.corridors
    .filter(({isEms}, i) => isEms && corridors[i]!.passes)
    .flatMap(({line}) => partsOf(line));
  if (parts.length === 0) return shapes.zones.map(() => null);

  const inSight = (spot: Spot): Point | undefined =>
    parts
      .map(([a, b]) => nearestOnSegment(spot, a, b))
      .sort((a, b) => distance(spot, a) - distance(spot, b))
      .slice(0, PARTS_TRIED)
      .find(foot => sees(spot, foot));
  const ends: End<null>[] = [];
  for (const {index, at, wall} of graph.corners) {
    const foot = inSight(spotIn(wall.face, at));
    if (foot)
      ends.push({
        node: index,
        price: 0,
        restM: distance(at, foot),
        crossed: [],
        owner: null,
      });
    yield;
  }
  const search = createSearch<null>(graph);
  search.start(ends, null, 1);

  function wayFrom(
    spot: Spot,
    legs: Legs = graph.legsFrom(spot),
  ): Waypoint | null {
    const foot = inSight(spot);
    const node = legs.others[search.cheapestLeg(legs)];
    const round =
      node === undefined
        ? null
        : {at: graph.nodes[node]!.at, restM: search.lengthsM[node]!};
    return foot &&
      (!round || distance(spot, foot) <= distance(spot, round.at) + round.restM)
      ? {at: foot, restM: 0}
      : round;
  }

  const reach: (number | null)[] = [];
  for (let zone = 0; zone < shapes.zones.length; zone++) {
    const ground = yield* zoneGround(survey, shapes, zone);
    const parcels = ground.parcels.flatMap(parcel => {
      const way = wayFrom(parcel.at, parcel.legs);
      return way ? {parcel, way} : [];
    });
    reach.push(
      parcels.length > 0
        ? (yield* farthest(ground.rings, parcels, wayFrom)).lengthM
        : null,
    );
  }
  return reach;
}
