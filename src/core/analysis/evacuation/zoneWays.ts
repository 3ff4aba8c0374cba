import {grown, regionArea, union, type Region} from '../../geometry/clip';
import type {Point} from '../../geometry/frame';
import {dot, heading, minus} from '../../geometry/vectors';
import {sumOf} from '../../lists';
import type {Steps} from '../../steps';
import type {Route} from '../flows/network';
import type {Router} from '../flows/router';
import {CUT_OFF_M2, withoutSlivers} from '../paths/ownGround';
import type {Survey} from './survey';
import type {ZoneGround} from './zoneGround';

/** A parcel that has a way out. */
export type Start = {
  parcel: ZoneGround['parcels'][number];
  /** Of its zone's people. */
  share: number;
  /** The shortest route first, and then one to each other exit that is nearest to some of it. */
  nearest: {route: Route; share: number}[];
};

export type ZoneWays = {
  ground: ZoneGround;
  /** The open exits that it is linked to. Zones with the same ones share the array. */
  linked: readonly number[];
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
  const walkM = (leg: number): number =>
    search.costs[legs.others[leg]!]! + legs.lengthsM[leg]!;
  const exitOf = (leg: number): number => search.ends[legs.others[leg]!]!.owner;
  const wayOf = (leg: number): Point =>
    heading(legs.at, graph.nodes[legs.others[leg]!]!.at);
  const acrossM = Math.sqrt(areaM2);
  const atMostM = walkM(first) + acrossM;
  search.settle(atMostM);

  const legByExit = new Map([[exitOf(first), first]]);
  const {costs} = search;
  for (let leg = 0; leg < legs.others.length; leg++) {
    if (costs[legs.others[leg]!]! + legs.lengthsM[leg]! >= atMostM) continue;
    const known = legByExit.get(exitOf(leg));
    const isShorter = known === undefined || walkM(leg) < walkM(known);
    if (isShorter && search.priceOn(legs, leg) === 0)
      legByExit.set(exitOf(leg), leg);
  }
  const odds = [...legByExit.values()].flatMap(leg => {
    if (leg === first) return {leg, odds: 1};
    const turned = minus(wayOf(leg), wayOf(first));
    const share =
      0.5 -
      (walkM(leg) - walkM(first)) / (Math.sqrt(dot(turned, turned)) * acrossM);
    return share > 0 ? {leg, odds: share / (1 - share)} : [];
  });
  const all = sumOf(odds, each => each.odds);
  return odds.map(each => ({
    route: router.routeBy(legs, each.leg),
    share: each.odds / all,
  }));
}

/** Which of a zone's ground has a way out. The router must be searching from the linked exits. */
export function* zoneWays(
  survey: Survey,
  router: Router,
  ground: ZoneGround,
  linked: readonly number[],
): Steps<ZoneWays> {
  const starts: Start[] = [];
  const stranded: Region = [];
  for (const parcel of ground.parcels) {
    const nearest = nearestRoutes(router, survey, parcel);
    if (nearest.length > 0)
      starts.push({parcel, share: parcel.areaM2, nearest});
    else stranded.push(...parcel.cells.flatMap(({rings}) => rings));
    yield;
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
    starts: cutOffM2 < CUT_OFF_M2 ? starts : [],
    cutOff,
    cutOffM2,
  };
}
