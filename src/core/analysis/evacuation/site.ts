import {distinct, groupBy, indexesOf, sumOf} from '../../lists';
import {createMemo} from '../../memo';
import type {Plan, Scenario} from '../../plan/records';
import type {Steps} from '../../steps';
import type {Network, Problem, Routing, Source} from '../flows/network';
import type {Groups} from '../flows/ownTimes';
import {createRouter} from '../flows/router';
import type {SiteShapes} from '../ground/shapes';
import type {ZoneCapacity} from '../results';
import {createReach} from './reached';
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

/** A plan in one scenario, ready for its flows. */
export type Site = Ways & {
  plan: Plan;
  scenario: Scenario;
  shapes: SiteShapes;
  survey: Survey;
  capacity: ZoneCapacity[];
  /** By opening, in people a minute. */
  capacities: number[];
};

/** Gives equal lists as one array. */
export function createInterner(): (list: number[]) => readonly number[] {
  const known = new Map<string, number[]>();
  return list => {
    const key = list.join();
    if (!known.has(key)) known.set(key, list);
    return known.get(key)!;
  };
}

function linksOf({zones, exits}: Plan, {places}: Survey): number[][] {
  const linked = new Map(zones.map(({id}) => [id, [] as number[]]));
  exits.forEach(({zoneIds}, exit) => {
    if (places[exit]) for (const id of zoneIds) linked.get(id)?.push(exit);
  });
  return [...linked.values()];
}

const NO_GROUND: ZoneGround = {rings: [], cells: [], parcels: []};

/** Takes from a zone's parcels their legs to other exits than these. */
function onlyTowards(
  {graph, exits}: Survey,
  linked: readonly number[],
): (ground: ZoneGround) => ZoneGround {
  const own = new Set(
    linked.flatMap(exit => exits[exit]!.doors.map(({node}) => node)),
  );
  const isOfUse = (node: number): boolean =>
    !graph.isDoor(node) || own.has(node);
  if (2 * linked.length > exits.length) return ground => ground;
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

function* waysOf(
  survey: Survey,
  shapes: SiteShapes,
  links: number[][],
  minPerM: number,
): Steps<Ways> {
  const network = {
    graph: survey.graph,
    openGround: survey.openGround,
    exits: survey.exits,
    minPerM,
  };
  const router = createRouter(network);
  const walker = createWalker(survey, network, null);
  const reach = createReach(survey);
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
        reach(ground, linked).filter(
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

/** By opening: its width, times the standard's flow rate or an exit's own. */
function capacitiesOf({exits, standard}: Plan, {openings}: Survey): number[] {
  const rate = standard.flowRatePpmPerM;
  return openings.map(opening => {
    if (opening.kind === 'section')
      return opening.endsOnGate ? Infinity : opening.widthM * rate;
    return (
      opening.widthM *
      Math.min(
        ...opening.exits.map(exit => exits[exit]!.flowRatePpmPerM ?? rate),
      )
    );
  });
}

const known = createMemo<Map<string, Ways>>();

export function* siteOf(
  parts: Omit<Site, keyof Ways | 'capacities'>,
): Steps<Site> {
  const {plan, shapes, survey} = parts;
  const links = linksOf(plan, survey);
  const minPerM = 1 / (60 * plan.standard.walkSpeedMps);
  const last = known.get(
    [survey, shapes.zones, shapes.barriers],
    () => new Map(),
  );
  const key = JSON.stringify([links, minPerM]);
  const ways = last.get(key) ?? (yield* waysOf(survey, shapes, links, minPerM));
  last.clear();
  last.set(key, ways);
  return {...parts, ...ways, capacities: capacitiesOf(plan, survey)};
}

/** The flow problem with this many people in each zone. */
export function problemOf(
  {network, sources, groups, capacity, capacities}: Site,
  people: number[] = capacity.map(({population}) => population),
): Problem {
  return {
    network,
    sources,
    people: sources.map(
      ({share}, source) => share * people[groups.of[source]!]!,
    ),
    capacities,
  };
}

/** The sum of some value over the stretches of these exits. An overlap counts once. */
export const overExits = (
  {survey}: Site,
  exits: readonly number[],
  valueOf: (opening: number) => number,
): number =>
  sumOf(
    distinct(exits.flatMap(exit => survey.exits[exit]!.stretches)),
    valueOf,
  );
