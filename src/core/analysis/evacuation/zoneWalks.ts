import {boxDistance} from '../../geometry/closest';
import type {Point} from '../../geometry/frame';
import {boxOf, centreOfMass, distance} from '../../geometry/planar';
import {footOn} from '../../geometry/stations';
import {least} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import type {Network} from '../flows/network';
import {createRouter, type Router} from '../flows/router';
import type {ZoneOutline} from '../ground/shapes';
import type {Cell} from '../paths/cells';
import {farthest, type Farthest, type Waypoint} from '../paths/farthest';
import {faceAt, spotIn, type Spot} from '../paths/locate';
import {isOnGround} from '../paths/ownGround';
import type {Parcel} from '../paths/parcels';
import {pointsOf, type Legs} from '../paths/search';
import type {Survey} from './survey';
import type {ZoneWays} from './zoneWays';

/** The shortest walk from a zone's centre to the middle of an exit. */
type Travel = {from: Spot; exit: number; travelM: number; path: Point[]};

/** The shortest walks from a zone to the middles of its exits. */
export type ZoneWalks = Travel & {
  farthest: Farthest;
  /** Every start has a walk. */
  isWhole: boolean;
};

/** The zone's centre of mass, or else the nearest point of its ground. */
function travelStart(
  {layout}: Survey,
  centre: Point,
  {ground}: ZoneWays,
  cells: Cell[],
): Spot | undefined {
  const face = faceAt(layout.mesh, centre, cells[0]!.face);
  if (
    cells.some(cell => cell.face === face) &&
    isOnGround(ground.rings, centre)
  ) {
    return spotIn(face, centre);
  }
  let nearest: Spot | undefined;
  let nearestM = Infinity;
  const middle = boxOf([centre]);
  const byDistance = cells
    .map(cell => ({cell, atLeastM: boxDistance(cell.box, middle)}))
    .sort((a, b) => a.atLeastM - b.atLeastM);
  for (const {cell, atLeastM} of byDistance) {
    if (atLeastM >= nearestM) break;
    for (const ring of cell.rings) {
      const {at, offM} = footOn([...ring, ring[0]!], centre);
      if (offM >= nearestM || !isOnGround(ground.rings, at)) continue;
      nearest = spotIn(cell.face, at);
      nearestM = offM;
    }
  }
  return nearest;
}

export type Distances = Pick<ZoneWalks, 'travelM' | 'farthest' | 'isWhole'>;

export type Walker = {
  /** Null if none of the zone can get out. Any farthest distance up to `enoughM` will do. */
  walksOf: (
    zone: ZoneOutline,
    ways: ZoneWays,
    enoughM?: number,
  ) => Steps<ZoneWalks | null>;
  /** One walk alone, for which the search is far shorter. */
  travelFrom: (from: Spot, exits: readonly number[]) => Travel | null;
};

/** Zones with the same exits share a search, so ask for them one after another. */
export function createWalker(
  survey: Survey,
  network: Network,
  prices: number[] | null,
): Walker {
  const {graph, places} = survey;
  const router: Router = createRouter(network);
  const {search} = router;
  router.setPrices(prices);
  let searched: readonly number[] | undefined;

  function wayBy(legs: Legs): (Waypoint & {node: number}) | null {
    const node = legs.others[search.cheapestLeg(legs)];
    return node === undefined
      ? null
      : {node, at: graph.nodes[node]!.at, restM: search.lengthsM[node]!};
  }

  function travelOn(from: Spot): Travel | null {
    const way = wayBy(graph.legsFrom(from));
    if (!way) return null;
    const walk = search.walkFrom(way.node);
    const exit = walk.end.owner;
    return {
      from,
      exit,
      travelM: distance(from, way.at) + way.restM,
      path: [...pointsOf(graph, from, walk), places[exit]!.at],
    };
  }

  return {
    travelFrom(from, exits) {
      searched = undefined;
      router.searchFrom(exits, 1, true, boxOf([from]));
      return travelOn(from);
    },
    *walksOf(zone, ways, enoughM) {
      if (ways.linked !== searched) {
        router.searchFrom((searched = ways.linked), 1, true, ways.within);
      }
      const parcels: {parcel: Parcel; way: Waypoint}[] = [];
      for (let i = 0; i < ways.starts.length; i++) {
        if (i % 16 === 0) yield;
        const {parcel} = ways.starts[i]!;
        const way = wayBy(parcel.legs);
        if (way) parcels.push({parcel, way});
      }
      if (parcels.length === 0) return null;
      const centre = centreOfMass(zone.rings);
      const start = travelStart(
        survey,
        centre,
        ways,
        parcels.flatMap(({parcel}) => parcel.cells),
      );
      const nearest = (): Spot =>
        least(parcels, ({parcel}) => distance(parcel.at, centre))!.parcel.at;
      return {
        ...((start && travelOn(start)) ?? travelOn(nearest())!),
        isWhole: parcels.length === ways.starts.length,
        farthest: yield* farthest(
          ways.ground.rings,
          parcels,
          spot => wayBy(graph.legsFrom(spot)),
          enoughM,
        ),
      };
    },
  };
}
