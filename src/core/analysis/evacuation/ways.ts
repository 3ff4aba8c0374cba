import {boxRound} from '../../geometry/nearby';
import {groupBy, indexesOf} from '../../lists';
import type {Steps} from '../../steps';
import type {Network, Routing, Source} from '../flows/network';
import type {Groups} from '../flows/ownTimes';
import {createRouter} from '../flows/router';
import {areaFor} from '../ground/obstacles';
import type {SiteShapes} from '../ground/shapes';
import type {Legs} from '../paths/search';
import {createExitFilter} from './reached';
import type {Survey} from './survey';
import {zoneGround, type ZoneGround} from './zoneGround';
import {walksUnder, zoneWays, type Start, type ZoneWays} from './zoneWays';

/** Where people stand and how they can leave. It does not depend on how many they are. */
export type Ways = {
  network: Network;
  zones: (ZoneWays & {
    /** Those of the linked exits that some of its ground can reach, and that lead out. */
    exits: readonly number[];
    /** No walk from it to the middle of its nearest exit is longer. */
    walksUnderM: number;
  })[];
  /** The zones in an order in which those with the same exits come together. */
  order: number[];
  /** One for each start, with the zones as their groups. */
  sources: (Source & Pick<Start, 'share' | 'nearest'>)[];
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
  return ground => ({
    ...ground,
    parcels: ground.parcels.map(parcel => {
      const {at, areaM2, cells, hub, legs: all} = parcel;
      const legs: Legs = {at, others: [], lengthsM: [], crossed: []};
      for (let leg = 0; leg < all.others.length; leg++) {
        const node = all.others[leg]!;
        if (graph.isDoor(node) && !own.has(node)) continue;
        legs.others.push(node);
        legs.lengthsM.push(all.lengthsM[leg]!);
      }
      legs.crossed = new Array(legs.others.length);
      return {at, areaM2, cells, hub, legs};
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
  const usableFrom = createExitFilter(survey);
  const intern = createInterner();
  const sets = groupBy(indexesOf(links), zone => intern(links[zone]!));
  const zones = new Array<Ways['zones'][number]>(links.length);
  for (const [linked, members] of sets) {
    const within = boxRound(members.map(zone => areaFor(shapes.zones[zone]!)));
    router.searchFrom(linked, 1, false, within);
    const towards = onlyTowards(survey, linked);
    for (const zone of members) {
      const ground =
        linked.length > 0 ? yield* zoneGround(survey, shapes, zone) : NO_GROUND;
      const ways = yield* zoneWays(
        survey,
        router,
        towards(ground),
        linked,
        within,
      );
      const exits = intern(
        usableFrom(ground, linked).filter(
          exit => survey.exits[exit]!.doors.length > 0,
        ),
      );
      const walksUnderM = walksUnder(
        network,
        ways,
        ({nearest}) => nearest[0]!.route.walkMin,
      );
      zones[zone] = {...ways, exits, walksUnderM};
    }
  }
  const sources = zones.flatMap(({starts, linked}) =>
    starts.map(({parcel, share, nearest}) => ({
      share,
      nearest,
      legs: parcel.legs,
      exits: linked,
    })),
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
