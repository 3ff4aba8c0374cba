import type {Enclave} from '../walking/standing';
import type {ExitWalk} from '../walking/zoneWalks';
import {districtsAt, type Crossing, type Districts} from './districts';
import type {Crowd, Network} from './network';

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

export function groupsIn(
  {way}: Crowd,
  {detours}: Network,
  districts: Districts,
): Group[] {
  return way.parts.flatMap(({enclave, share, walks: shortest}) => {
    const walks =
      detours.size === 0
        ? shortest
        : shortest
            .flatMap(walk => detours.get(walk) ?? walk)
            .sort((a, b) => a.atLeastM - b.atLeastM);
    const found = new Map<number, Group>();
    for (const stand of enclave.stands) {
      const key = districts.districtOf[stand.rooms[0]!]!;
      let group = found.get(key);
      if (!group) {
        const own = districtsAt(districts, stand.rooms);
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
}
