import type {Point} from '../../geometry/frame';
import {centreOfMass, distance} from '../../geometry/planar';
import {footOn} from '../../geometry/stations';
import {least} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import type {Network} from '../flows/network';
import {createRouter, type Router} from '../flows/router';
import type {ZoneOutline} from '../ground/shapes';
import {farthest, type Farthest, type Waypoint} from '../paths/farthest';
import {faceAt, spotIn, type Spot} from '../paths/locate';
import {isOnGround} from '../paths/ownGround';
import {pointsOf, type Legs} from '../paths/search';
import type {Survey} from './survey';
import type {Start, ZoneWays} from './zoneWays';

/** The shortest walks from a zone to the middles of its exits. */
export type ZoneWalks = {
  travelM: number;
  path: Point[];
  farthest: Farthest;
  /** Every start has a walk. */
  isWhole: boolean;
};

/** The zone's centre of mass, or else the nearest point of its ground. */
function travelStart(
  {layout}: Survey,
  zone: ZoneOutline,
  {ground}: ZoneWays,
  starts: Start[],
): Spot {
  const centre = centreOfMass(zone.rings);
  const cells = starts.flatMap(({parcel}) => parcel.cells);
  const face = faceAt(layout.mesh, centre, cells[0]!.face);
  if (
    cells.some(cell => cell.face === face) &&
    isOnGround(ground.rings, centre)
  ) {
    return spotIn(face, centre);
  }
  const nearest = cells
    .flatMap(cell =>
      cell.rings.map(ring => ({cell, ...footOn([...ring, ring[0]!], centre)})),
    )
    .sort((a, b) => a.offM - b.offM)
    .find(({at}) => isOnGround(ground.rings, at));
  return nearest
    ? spotIn(nearest.cell.face, nearest.at)
    : least(starts, ({parcel}) => distance(parcel.at, centre))!.parcel.at;
}

export type Walker = {
  /** Null if none of the zone can get out. Any farthest distance up to `enoughM` will do. */
  walksOf: (
    zone: ZoneOutline,
    ways: ZoneWays,
    enoughM?: number,
  ) => Steps<ZoneWalks | null>;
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

  return {
    *walksOf(zone, ways, enoughM) {
      if (ways.linked !== searched) {
        router.searchFrom((searched = ways.linked), 1, true);
      }
      const parcels = [];
      for (const start of ways.starts) {
        const way = wayBy(start.parcel.legs);
        if (way) parcels.push({start, parcel: start.parcel, way});
        yield;
      }
      if (parcels.length === 0) return null;
      const from = travelStart(
        survey,
        zone,
        ways,
        parcels.map(({start}) => start),
      );
      const legs = graph.legsFrom(from);
      const way = wayBy(legs);
      if (!way) return null;
      const walk = search.walkFrom(way.node);
      return {
        isWhole: parcels.length === ways.starts.length,
        travelM: distance(from, way.at) + way.restM,
        path: [...pointsOf(graph, from, walk), places[walk.end.owner]!.at],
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
