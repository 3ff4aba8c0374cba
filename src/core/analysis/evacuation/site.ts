import {distinct, sumOf} from '../../lists';
import {createLastMemo, createMemo, type Memo} from '../../memo';
import type {Plan, Scenario} from '../../plan/records';
import type {Steps} from '../../steps';
import type {Problem} from '../flows/network';
import {routesToExits} from '../flows/nearbyExits';
import {createRouter} from '../flows/router';
import {createWatch} from '../flows/watch';
import type {SiteShapes} from '../ground/shapes';
import type {ZoneCapacity} from '../results';
import type {Survey} from './survey';
import {waysOf, type Ways} from './ways';
import {createWalker, type Walker, type ZoneWalks} from './zoneWalks';

/** A plan in one scenario, ready for its flows. */
export type BareSite = Ways &
  Pick<Problem, 'router' | 'watch' | 'known'> & {
    plan: Plan;
    scenario: Scenario;
    shapes: SiteShapes;
    survey: Survey;
    capacity: ZoneCapacity[];
    /** By opening, in people a minute. */
    capacities: number[];
  };

/** The same, with each zone's walks, which are null without a way out. The site's time needs few of them. */
export type Site = Omit<BareSite, 'zones'> & {
  zones: (Ways['zones'][number] & {walks: ZoneWalks | null})[];
};

function linksOf({zones, exits}: Plan, {places}: Survey): number[][] {
  const linked = new Map(zones.map(({id}) => [id, [] as number[]]));
  exits.forEach(({zoneIds}, exit) => {
    if (places[exit]) for (const id of zoneIds) linked.get(id)?.push(exit);
  });
  return [...linked.values()];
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

/** Only the latest ways are kept for each survey and set of shapes. */
const knownWays = createMemo<Memo<Ways>['steps']>();

export function* siteOf(
  parts: Omit<BareSite, keyof Ways | keyof Problem>,
): Steps<BareSite> {
  const {plan, shapes, survey} = parts;
  const links = linksOf(plan, survey);
  const minPerM = 1 / (60 * plan.standard.walkSpeedMps);
  const last = knownWays.get(
    [survey, shapes.zones, shapes.barriers],
    createLastMemo,
  );
  const ways = yield* last([JSON.stringify(links), minPerM], () =>
    waysOf(survey, shapes, links, minPerM),
  );
  return {
    ...parts,
    ...ways,
    capacities: capacitiesOf(plan, survey),
    router: createRouter(ways.network),
    watch: createWatch(ways.network),
    known: (yield* routesToExits(ways.network, ways.sources)).map(own =>
      own.slice(),
    ),
  };
}

const knownWalks = createMemo<ZoneWalks | null>();

/** Gives a zone's walks with every exit open. */
export function walkerOn({
  zones,
  shapes,
  survey,
  network,
}: BareSite): (zone: number) => Steps<ZoneWalks | null> {
  let walker: Walker | undefined;
  return zone =>
    knownWalks.steps([zones[zone]], () => {
      walker ??= createWalker(survey, network, null);
      return walker.walksOf(shapes.zones[zone]!, zones[zone]!);
    });
}

const walkedZones = createMemo<Site['zones']>();

export function* withWalks(site: BareSite): Steps<Site> {
  const zones = yield* walkedZones.steps([site.zones], function* () {
    const walksOf = walkerOn(site);
    const walked = new Array<Site['zones'][number]>(site.zones.length);
    for (const zone of site.order)
      walked[zone] = {...site.zones[zone]!, walks: yield* walksOf(zone)};
    return walked;
  });
  return {...site, zones};
}

/** The flow problem with this many people in each zone. */
export function problemOf(
  {
    network,
    router,
    watch,
    known,
    sources,
    groups,
    capacity,
    capacities,
  }: BareSite,
  people: number[] = capacity.map(({population}) => population),
): Problem {
  return {
    network,
    router,
    watch,
    known,
    sources,
    people: sources.map(
      ({share}, source) => share * people[groups.of[source]!]!,
    ),
    capacities,
  };
}

/** The sum of some value over the stretches of these exits. An overlap counts once. */
export const overExits = (
  {survey}: BareSite,
  exits: readonly number[],
  valueOf: (opening: number) => number,
): number =>
  sumOf(
    distinct(exits.flatMap(exit => survey.exits[exit]!.stretches)),
    valueOf,
  );

/** By zone: Σ exit width × flow rate. Zones with the same exits share the sum. */
export function exitsPpmOf(
  site: BareSite,
  capacities = site.capacities,
): number[] {
  const sums = new Map(
    distinct(site.zones.map(({exits}) => exits)).map(exits => [
      exits,
      overExits(site, exits, opening => capacities[opening]!),
    ]),
  );
  return site.zones.map(({exits}) => sums.get(exits)!);
}
