import {grown, regionArea, union, type Region} from '../../geometry/clip';
import type {Point} from '../../geometry/frame';
import type {Box} from '../../geometry/planar';
import {dot, heading, least, minus} from '../../geometry/vectors';
import {greatestOf, groupBy, sumOf} from '../../lists';
import type {Steps} from '../../steps';
import type {Network, Route} from '../flows/network';
import type {Router} from '../flows/router';
import {CUT_OFF_M2, withoutSlivers} from '../paths/ownGround';
import {walkAcross} from '../paths/parcels';
import type {Survey} from './survey';
import type {ZoneGround} from './zoneGround';

/** A parcel that has a way out. */
export type Start = {
  parcel: ZoneGround['parcels'][number];
  /** Of its zone's people. */
  share: number;
  /** No walk from its ground to where it starts is longer. */
  acrossM: number;
  /** The shortest route first, and then one to each other exit that is nearest to some of it. */
  nearest: {route: Route; share: number}[];
};

export type ZoneWays = {
  ground: ZoneGround;
  /** The open exits that it is linked to. Zones with the same ones share the array. */
  linked: readonly number[];
  /** Round all the zones with those exits. */
  within: Box;
  /** Empty if the zone is cut off. */
  starts: Start[];
  cutOff: Region;
  cutOffM2: number;
};

/** Closes the hairlines between cells. */
const SEAM_M = 1e-4;

/**
 * Shares a parcel between its nearest exit and any that is nearly as near. Across
 * the parcel the two walks differ evenly, by the angle between their first legs.
 */
function nearestRoutes(
  router: Router,
  {graph}: Survey,
  parcel: Start['parcel'],
): Start['nearest'] {
  const {search} = router;
  const {legs, areaM2} = parcel;
  const first = search.cheapestLeg(legs);
  if (first < 0) return [];
  const {others, lengthsM} = legs;
  const {costs, ends} = search;
  const sideM = Math.sqrt(areaM2);
  const atMostM = costs[others[first]!]! + lengthsM[first]! + sideM;
  search.settle(atMostM);

  const nearestExit = ends[others[first]!]!.owner;
  const nearlyAsNear: number[] = [];
  for (let leg = 0; leg < others.length; leg++) {
    const node = others[leg]!;
    if (
      costs[node]! + lengthsM[leg]! < atMostM &&
      ends[node]!.owner !== nearestExit
    )
      nearlyAsNear.push(leg);
  }
  if (nearlyAsNear.length === 0)
    return [{route: router.routeBy(legs, first), share: 1}];

  const walkM = (leg: number): number => costs[others[leg]!]! + lengthsM[leg]!;
  const wayOf = (leg: number): Point =>
    heading(legs.at, graph.nodes[others[leg]!]!.at);
  const byExit = groupBy(nearlyAsNear, leg => ends[others[leg]!]!.owner);
  const best = [...byExit.values()].map(own => least(own, walkM)!);
  const odds = [first, ...best].flatMap(leg => {
    if (leg === first) return {leg, odds: 1};
    const turned = minus(wayOf(leg), wayOf(first));
    const share =
      0.5 -
      (walkM(leg) - walkM(first)) / (Math.sqrt(dot(turned, turned)) * sideM);
    return share > 0 ? {leg, odds: share / (1 - share)} : [];
  });
  const all = sumOf(odds, each => each.odds);
  return odds.map(each => ({
    route: router.routeBy(legs, each.leg),
    share: each.odds / all,
  }));
}

/** No walk from a zone to the middle of its nearest exit is longer, if each start has a route of this many minutes. */
export function walksUnder(
  {exits, minPerM}: Network,
  {starts, linked}: ZoneWays,
  walkMinOf: (start: Start, index: number) => number,
): number {
  const toDoorM = greatestOf(
    starts,
    (start, i) => start.acrossM + walkMinOf(start, i) / minPerM,
  );
  return (
    toDoorM +
    greatestOf(linked, exit => greatestOf(exits[exit]!.doors, ({offM}) => offM))
  );
}

/** Which of a zone's ground has a way out. The router must be searching from the linked exits. */
export function* zoneWays(
  survey: Survey,
  router: Router,
  ground: ZoneGround,
  linked: readonly number[],
  within: Box,
): Steps<ZoneWays> {
  const starts: Start[] = [];
  const stranded: Region = [];
  for (let i = 0; i < ground.parcels.length; i++) {
    if (i % 4 === 0) yield;
    const parcel = ground.parcels[i]!;
    const nearest = nearestRoutes(router, survey, parcel);
    if (nearest.length > 0)
      starts.push({
        parcel,
        share: parcel.areaM2,
        acrossM: walkAcross(parcel),
        nearest,
      });
    else stranded.push(...parcel.cells.flatMap(({rings}) => rings));
  }
  const cutOff =
    linked.length > 0 && stranded.length > 0
      ? withoutSlivers(grown(union(stranded), SEAM_M))
      : [];
  const cutOffM2 = regionArea(cutOff);
  const areaM2 = sumOf(starts, ({share}) => share);
  for (const start of starts) start.share /= areaM2;
  return {
    ground,
    linked,
    within,
    starts: cutOffM2 < CUT_OFF_M2 ? starts : [],
    cutOff,
    cutOffM2,
  };
}
