import type {Gap} from '../walking/gaps';
import {OUTSIDE} from '../walking/layout';
import type {Enclave} from '../walking/standing';
import type {ExitWalk} from '../walking/zoneWalks';
import {
  cheapestPassage,
  NO_CROSSING,
  type Crossing,
  type Districts,
} from './districts';
import {SAME_MIN, type Crowd, type Network} from './network';

/** The part of a crowd that stands in one district. */
export type Group = {
  share: number;
  areaM2: number;
  stands: Enclave['stands'];
  districts: number[];
  walks: ExitWalk[];
  routes: Map<string | number, Route>;
};

/** A group's way to an exit, and on from there to open ground. */
export type Route = {
  group: Group;
  walk: ExitWalk;
  walkMin: number;
  before: Crossing[];
  after: Crossing[];
  /** The exit, then each watched gap. */
  openings: number[];
};

/** Routes, each with the share of the crowd that takes it. */
export type Mix = {route: Route; share: number}[];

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
  const {places, exitOf, minPerM, detours} = network;
  const {districtOf} = districts;
  const districtsOf = (rooms: number[]): number[] =>
    Array.from(new Set(rooms.map(room => districtOf[room]!)));
  const outside = [districtOf[OUTSIDE]!];
  const outlets = places.map(({rooms, gaps: [gap]}) => ({
    sides: districtsOf(rooms),
    key: districtsOf(rooms).sort().join(),
    gap:
      gap && !network.map.graph.shut[gap.index]
        ? places.length + gap.index
        : -1,
  }));
  const known = new Map<Crowd['way'], Group[]>();

  function groupsOf({way}: Crowd): Group[] {
    let groups = known.get(way);
    if (groups) return groups;
    groups = way.parts.flatMap(({enclave, share, walks: shortest}) => {
      const walks =
        detours.size === 0
          ? shortest
          : shortest
              .flatMap(walk => detours.get(walk) ?? walk)
              .sort((a, b) => a.atLeastM - b.atLeastM);
      const found = new Map<number, Group>();
      for (const stand of enclave.stands) {
        const key = districtOf[stand.rooms[0]!]!;
        let group = found.get(key);
        if (!group) {
          const own = districtsOf(stand.rooms);
          group = {
            share: 0,
            areaM2: 0,
            stands: [],
            districts: own,
            walks,
            routes: new Map(),
          };
          found.set(key, group);
        }
        group.stands.push(stand);
        group.areaM2 += stand.areaM2;
        group.share = (share * group.areaM2) / enclave.areaM2;
      }
      return Array.from(found.values());
    });
    known.set(way, groups);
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
