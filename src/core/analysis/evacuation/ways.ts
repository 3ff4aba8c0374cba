import {groupBy, indexesOf} from '../../lists';
import type {Steps} from '../../steps';
import type {Network, Routing, Source} from '../flows/network';
import type {Groups} from '../flows/ownTimes';
import {createRouter} from '../flows/router';
import type {SiteShapes} from '../ground/shapes';
import {createExitFilter} from './reached';
import type {Survey} from './survey';
import {zoneGround, type ZoneGround} from './zoneGround';
import {createWalker, type ZoneWalks} from './zoneWalks';
import {zoneWays, type Start, type ZoneWays} from './zoneWays';

/** Where people stand and how they can leave. It does not depend on how many they are. */
export type Ways = {
  network: Network;
  zones: (ZoneWays & {
    /** Those of the linked exits that some of its ground can reach, and that lead out. */
    exits: readonly number[];
    /** Null without a way out. */
    walks: ZoneWalks | null;
  })[];
  /** The zones in an order in which those with the same exits come together. */
  order: number[];
  /** One for each start, with the zones as their groups. */
  sources: (Source & Start)[];
  groups: Groups;
  shortest: Routing;
};

/** Gives equal lists as one array. */
function createInterner(): (list: number[]) => readonly number[] {
  const known = new Map<string, number[]>();
  return list => {
    const key = list.join();
    if (!known.has(key)) known.set(key, list);
    return known.get(key)!;
  };
}

const NO_GROUND: ZoneGround = {rings: [], cells: [], parcels: []};

/** Takes from a zone's parcels their legs to other exits than these. */
function onlyTowards(
  {graph, exits}: Survey,
  linked: readonly number[],
): (ground: ZoneGround) => ZoneGround {
  // With most exits linked, the copy would cost more than it saves.
  if (2 * linked.length > exits.length) return ground => ground;
  const own = new Set(
    linked.flatMap(exit => exits[exit]!.doors.map(({node}) => node)),
  );
  const isOfUse = (node: number): boolean =>
    !graph.isDoor(node) || own.has(node);
  return ground => ({
    ...ground,
    parcels: ground.parcels.map(parcel => {
      const {at, others, lengthsM} = parcel.legs;
      const kept = indexesOf(others).filter(leg => isOfUse(others[leg]!));
      const legs = {
        at,
        others: kept.map(leg => others[leg]!),
        lengthsM: kept.map(leg => lengthsM[leg]!),
        crossed: new Array(kept.length),
      };
      return {...parcel, legs};
    }),
  });
}

/** `links` is by zone: the open exits that it is linked to. */
export function* waysOf(
  survey: Survey,
  shapes: SiteShapes,
  links: number[][],
  minPerM: number,
): Steps<Ways> {
  const network = {graph: survey.graph, exits: survey.exits, minPerM};
  const router = createRouter(network);
  const walker = createWalker(survey, network, null);
  const usableFrom = createExitFilter(survey);
  const intern = createInterner();
  const sets = groupBy(indexesOf(links), zone => intern(links[zone]!));
  const zones = new Array<Ways['zones'][number]>(links.length);
  for (const [linked, members] of sets) {
    router.searchFrom(linked, 1);
    const towards = onlyTowards(survey, linked);
    for (const zone of members) {
      const ground =
        linked.length > 0 ? yield* zoneGround(survey, shapes, zone) : NO_GROUND;
      const ways = yield* zoneWays(survey, router, towards(ground), linked);
      const exits = intern(
        usableFrom(ground, linked).filter(
          exit => survey.exits[exit]!.doors.length > 0,
        ),
      );
      const walks = yield* walker.walksOf(shapes.zones[zone]!, ways);
      zones[zone] = {...ways, starts: walks ? ways.starts : [], exits, walks};
    }
  }
  const sources = zones.flatMap(({starts, linked}) =>
    starts.map(start => ({...start, legs: start.parcel.legs, exits: linked})),
  );
  return {
    network,
    zones,
    order: [...sets.values()].flat(),
    sources,
    groups: {
      of: zones.flatMap(({starts}, zone) => starts.map(() => zone)),
      count: zones.length,
    },
    shortest: sources.map(({nearest}) => [
      {route: nearest[0]!.route, share: 1},
    ]),
  };
}
