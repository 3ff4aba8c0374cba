import {greatestOf, indexesOf, sumOf} from '../../lists';
import type {Steps} from '../../steps';
import {trafficOf, type Routing} from '../flows/network';
import {ownTimes} from '../flows/ownTimes';
import {steadyFlows} from '../flows/steadyFlows';
import type {Bottleneck} from './figures';
import {
  isInTime,
  movingMin,
  timesAlone,
  withDelay,
  type TimesAlone,
} from './formula';
import {bottleneckOf, longestFirst, queuesIn, type Departure} from './leaving';
import {
  exitsPpmOf,
  overExits,
  problemOf,
  walkerOn,
  type BareSite,
  type Site,
} from './site';

/** Everyone leaving, directed as well as can be. Times leave out the start delay. */
export type SiteTime = {
  routing: Routing;
  /** Of those who can get out. */
  minutes: number;
};

export type Directed = Departure & {bottlenecks: Bottleneck[]};

/** Times that differ by less than this share are the same time. */
const ROUNDING = 1e-5;

/** By zone; null without a way out. */
export function timesAloneOf(site: Site): (TimesAlone | null)[] {
  const {plan, zones, capacity} = site;
  const exitsPpm = exitsPpmOf(site);
  return zones.map(
    ({walks}, zone) =>
      walks &&
      timesAlone(
        plan.standard,
        walks,
        exitsPpm[zone]!,
        capacity[zone]!.population,
      ),
  );
}

/**
 * The site's time is no less than any zone's alone, nor than all the exits need
 * for all the people. Only the zones that could raise that are walked.
 */
function* floorOf(site: BareSite): Steps<number> {
  const {plan, zones, capacity, capacities, network} = site;
  const exitsPpm = exitsPpmOf(site);
  const leaving = site.order
    .map(zone => ({zone, people: capacity[zone]!.population}))
    .filter(({zone, people}) => people > 0 && zones[zone]!.starts.length > 0);
  if (leaving.length === 0) return 0;
  let floorMin =
    sumOf(leaving, ({people}) => people) /
    overExits(site, indexesOf(plan.exits), opening => capacities[opening]!);
  const slowestFirst = leaving
    .map(({zone, people}) => ({
      zone,
      people,
      atMostMin:
        people / exitsPpm[zone]! + zones[zone]!.walksUnderM * network.minPerM,
    }))
    .sort((a, b) => b.atMostMin - a.atMostMin);
  const walksOf = walkerOn(site);
  for (const {zone, people, atMostMin} of slowestFirst) {
    if (atMostMin < floorMin) break;
    const walks = (yield* walksOf(zone))!;
    const alone = timesAlone(plan.standard, walks, exitsPpm[zone]!, people);
    floorMin = Math.max(floorMin, alone.floorMin);
  }
  return floorMin;
}

export function* siteTime(site: BareSite): Steps<SiteTime> {
  const floorMin = yield* floorOf(site);
  const {routing, answer} = yield* steadyFlows(problemOf(site), site.shortest, {
    enough: floorMin,
    limit: movingMin(site.plan.standard),
  });
  return {routing, minutes: Math.max(answer, floorMin)};
}

/** Each zone's own time, and the queues that set them. */
export function* directed(
  site: Site,
  {routing, minutes}: SiteTime,
): Steps<Directed> {
  const {groups, plan, zones, survey} = site;
  const problem = problemOf(site);
  const alone = timesAloneOf(site);
  const floors = alone.map((times, zone) =>
    times && site.capacity[zone]!.population > 0 ? times.floorMin : 0,
  );
  const schedule = yield* ownTimes(problem, routing, groups, floors);
  const departure = {...schedule, problem, groups, zoneOf: groups.of};
  // The longest is the site's own, but for rounding.
  const times = schedule.times
    .map((own, zone) => Math.max(own, floors[zone]!))
    .map(own => (own >= minutes * (1 - ROUNDING) ? minutes : own));
  yield;

  const waits = (zone: number): boolean =>
    times[zone]! > alone[zone]!.farthestMin * (1 + ROUNDING);
  const named = new Set<number>();
  const bottlenecks = queuesIn(site, departure).flatMap(queue => {
    const waiting = queue.groups.filter(waits);
    if (waiting.length === 0) return [];
    const lastMin = greatestOf(waiting, zone => times[zone]!);
    for (const zone of waiting) {
      times[zone] = lastMin;
      named.add(zone);
    }
    const traffic = queue.traffic.filter(({source}) =>
      waiting.includes(groups.of[source]!),
    );
    return bottleneckOf(site, departure, {...queue, traffic}, lastMin);
  });

  // A zone that is late with no queue of its own is held by its exits together.
  times.forEach((own, zone) => {
    const {standard} = plan;
    if (own === 0 || named.has(zone) || !waits(zone)) return;
    if (isInTime(standard, withDelay(standard, own))) return;
    const traffic = trafficOf(problem, schedule.routing).filter(
      ({source}) => groups.of[source] === zone,
    );
    const openings = [
      ...new Set(
        zones[zone]!.exits.flatMap(exit => survey.exits[exit]!.stretches),
      ),
    ];
    bottlenecks.push(bottleneckOf(site, departure, {openings, traffic}, own));
  });
  return {...departure, times, bottlenecks: longestFirst(bottlenecks)};
}
