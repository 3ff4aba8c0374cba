import type {Gap} from '../walking/gaps';
import {OUTSIDE} from '../walking/layout';
import type {ExitWalk} from '../walking/zoneWalks';
import {
  cheapestPassage,
  districtsAt,
  NO_CROSSING,
  type Crossing,
  type Districts,
} from './districts';
import {SAME_MIN, type Crowd, type Network} from './network';
import {groupsIn, type Group, type Mix, type Route} from './routes';

/** What it costs others to send one person with this walk through an opening. */
export type Toll = (opening: number, walkMin: number) => number;

/** Measured walks and gaps that no route may use. */
export type Barred = {walk: (walk: ExitWalk) => boolean; gaps: Gap[]};

export type Router = {
  network: Network;
  districts: Districts;
  /** What a crowd might compete for: its exits, and -1 for any watched gap. */
  claimsOf: (crowd: Crowd) => number[];
  /** Everybody on their cheapest route that ends in time, the nearest of equals. */
  cheapest: (
    crowd: Crowd,
    toll: Toll,
    byMin: number,
    barred?: Barred,
  ) => {mix: Mix; toll: number} | null;
};

const SAME_TOLL = 1e-11;

export function createRouter(network: Network, districts: Districts): Router {
  const {places, exitOf, minPerM} = network;
  const outside = districtsAt(districts, [OUTSIDE]);
  const outlets = places.map(({rooms, gaps: [gap]}) => ({
    sides: districtsAt(districts, rooms),
    key: districtsAt(districts, rooms).sort().join(),
    gap:
      gap && !network.map.graph.shut[gap.index]
        ? places.length + gap.index
        : -1,
  }));
  const known = new Map<Crowd['way'], Group[]>();

  function groupsOf(crowd: Crowd): Group[] {
    let groups = known.get(crowd.way);
    if (!groups)
      known.set(crowd.way, (groups = groupsIn(crowd, network, districts)));
    return groups;
  }

  function isDirect(group: Group, exit: number): boolean {
    const {sides} = outlets[exit]!;
    return sides.includes(outside[0]!) && sides.includes(group.districts[0]!);
  }

  function routeOf(
    group: Group,
    walk: ExitWalk,
    before: Crossing[],
    after: Crossing[],
  ): Route {
    const exit = exitOf.get(walk.place)!;
    const gaps = before.concat(after).map(({gap}) => places.length + gap.index);
    const {via = -1, lengthM} = walk;
    const key =
      gaps.length === 0 && walk.via === undefined
        ? exit
        : `${exit} ${lengthM} ${before.length} ${gaps}`;
    let route = group.routes.get(key);
    if (!route) {
      const openings = [exit, outlets[exit]!.gap, via, ...gaps].filter(
        opening => opening >= 0,
      );
      route = {
        group,
        walk,
        walkMin: walk.lengthM * minPerM,
        before,
        after,
        openings,
      };
      group.routes.set(key, route);
    }
    return route;
  }

  function cheapestRoute(
    group: Group,
    toll: Toll,
    byMin: number,
    barred?: Barred,
  ): {route: Route; toll: number} | null {
    const {walks} = group;
    let best: ExitWalk | null = null;
    let bestToll = Infinity;
    let before = NO_CROSSING;
    let after = NO_CROSSING;
    let tried = {key: '', walkMin: 0, toll: 0};
    for (let i = 0; i < walks.length; i++) {
      const walk = walks[i]!;
      if (best && bestToll < SAME_TOLL && walk.atLeastM > best.lengthM) break;
      const walkMin = walk.lengthM * minPerM;
      if (walkMin >= byMin - SAME_MIN) continue;
      const isNearer = best !== null && walk.lengthM < best.lengthM;
      const toBeat = bestToll + (isNearer ? SAME_TOLL : -SAME_TOLL);
      const exit = exitOf.get(walk.place)!;
      const {sides, key, gap} = outlets[exit]!;
      let total = toll(exit, walkMin);
      if (gap >= 0) total += toll(gap, walkMin);
      if (walk.via !== undefined && walk.via >= 0)
        total += toll(walk.via, walkMin);
      if (total >= toBeat || (!walk.measure && barred?.walk(walk))) continue;
      let there = NO_CROSSING;
      let onward = NO_CROSSING;
      if (!isDirect(group, exit)) {
        // A longer walk through the same districts is no cheaper.
        if (
          key === tried.key &&
          walkMin >= tried.walkMin &&
          total + tried.toll >= toBeat
        )
          continue;
        const tollAt = (crossed: Gap): number =>
          barred?.gaps.includes(crossed) || walk.avoids?.includes(crossed)
            ? Infinity
            : toll(places.length + crossed.index, walkMin);
        const first = cheapestPassage(
          districts,
          group.districts,
          sides,
          tollAt,
        );
        const second =
          first && cheapestPassage(districts, sides, outside, tollAt);
        const passageToll =
          first && second ? first.toll + second.toll : Infinity;
        if (!walk.avoids) tried = {key, walkMin, toll: passageToll};
        total += passageToll;
        if (!first || !second || total >= toBeat) continue;
        there = first;
        onward = second;
      }
      best = walk;
      bestToll = total;
      before = there;
      after = onward;
    }
    if (!best) return null;
    // Tolls only rise with the walk, so no other walk needs measuring unless it wins.
    if (best.measure) {
      best.measure();
      return cheapestRoute(group, toll, byMin, barred);
    }
    return {
      route: routeOf(group, best, before.crossings, after.crossings),
      toll: bestToll,
    };
  }

  return {
    network,
    districts,
    claimsOf(crowd) {
      const claims: number[] = [];
      for (const group of groupsOf(crowd)) {
        for (let i = 0; i < group.walks.length; i++) {
          const {place, via = -1} = group.walks[i]!;
          const exit = exitOf.get(place)!;
          claims.push(exit);
          if (via >= 0) claims.push(via);
          if (outlets[exit]!.gap >= 0 || !isDirect(group, exit))
            claims.push(-1);
        }
      }
      return claims;
    },
    cheapest(crowd, toll, byMin, barred) {
      const groups = groupsOf(crowd);
      const mix: Mix = [];
      let total = 0;
      for (let i = 0; i < groups.length; i++) {
        const {share} = groups[i]!;
        const found = cheapestRoute(groups[i]!, toll, byMin, barred);
        if (!found) return null;
        mix.push({route: found.route, share});
        total += share * found.toll;
      }
      return {mix, toll: total};
    },
  };
}
