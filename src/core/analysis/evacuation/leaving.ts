import {distinct, greatestOf, sumOf} from '../../lists';
import {trafficOf, type Problem, type Traffic} from '../flows/network';
import type {Groups, Schedule} from '../flows/ownTimes';
import {queuesOf, type Queue} from '../flows/queues';
import {pointsOf} from '../paths/search';
import type {Bottleneck, Route} from './figures';
import {isInTime, withDelay} from './formula';
import {crowdingOf, openingsOf} from './openings';
import type {Site} from './site';

/** A schedule, and whose it is. `zoneOf` is by source. */
export type Departure = Schedule & {
  problem: Problem;
  groups: Groups;
  zoneOf: number[];
};

/** Less of a queue than this is people arriving, not waiting. */
const SHORTEST_QUEUE_MIN = 0.05;

export const peopleOf = (traffic: Traffic[]): number =>
  sumOf(traffic, ({people}) => people);

export const queuesIn = ({survey}: Site, departure: Departure): Queue[] =>
  queuesOf(
    departure.problem,
    departure,
    departure.groups,
    opening => survey.openings[opening]!.kind === 'exit',
  );

/** `lastMin` is when its last person is out, start delay aside. */
export function bottleneckOf(
  site: Site,
  {problem, zoneOf}: Pick<Departure, 'problem' | 'zoneOf'>,
  {openings, traffic}: Omit<Queue, 'groups'>,
  lastMin: number,
): Bottleneck {
  const {standard} = site.plan;
  const people = peopleOf(traffic);
  const zones = distinct(traffic.map(({source}) => zoneOf[source]!)).sort(
    (a, b) => a - b,
  );
  const queueMin = Math.min(
    lastMin,
    people / sumOf(openings, opening => problem.capacities[opening]!),
  );
  const clearMin = withDelay(standard, lastMin);
  return {
    ...crowdingOf(site, openingsOf(site, openings), zones, people),
    clearMin,
    queueMin,
    ratio: queueMin / standard.targetClearMin,
    passes: isInTime(standard, clearMin),
  };
}

export const longestFirst = (bottlenecks: Bottleneck[]): Bottleneck[] =>
  bottlenecks
    .filter(({queueMin, passes}) => !passes || queueMin >= SHORTEST_QUEUE_MIN)
    .sort((a, b) => b.clearMin - a.clearMin);

/** The queues of a departure, each lasting until the last of its groups is out. */
export const bottlenecksOf = (site: Site, departure: Departure): Bottleneck[] =>
  longestFirst(
    queuesIn(site, departure).map(queue =>
      bottleneckOf(
        site,
        departure,
        queue,
        greatestOf(queue.groups, group => departure.times[group]!),
      ),
    ),
  );

export function routesOf(
  {plan, network}: Site,
  {problem, routing, times, groups, zoneOf}: Departure,
): Route[] {
  return trafficOf(problem, routing).map(({source, route, people}) => ({
    zoneId: plan.zones[zoneOf[source]!]!.id,
    exitId: plan.exits[route.exit]!.id,
    people,
    walkMin: route.walkMin,
    flowPpm: people / (times[groups.of[source]!]! - route.walkMin),
    path: pointsOf(network.graph, problem.sources[source]!.legs.at, route.path),
  }));
}
