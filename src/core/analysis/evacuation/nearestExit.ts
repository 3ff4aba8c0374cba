import {greatestOf, groupBy} from '../../lists';
import type {Steps} from '../../steps';
import {trafficOf} from '../flows/network';
import {timesOn} from '../flows/ownTimes';
import {steadyFlows} from '../flows/steadyFlows';
import type {Redirection} from './figures';
import {movingMin} from './formula';
import {peopleOf, type Departure} from './leaving';
import {problemOf, type Site} from './site';

/** Everybody keeps to the exit that is nearest to them, by any route. Each exit's people are a group. */
export function* nearestExit(site: Site): Steps<Departure & {minutes: number}> {
  const whole = problemOf(site);
  const only = site.plan.exits.map((_, exit) => [exit]);
  const parts = site.sources.flatMap(({legs, nearest}, source) =>
    whole.people[source] === 0
      ? []
      : nearest.map(({route, share}) => ({
          source,
          legs,
          route,
          share,
          exits: only[route.exit]!,
        })),
  );
  const problem = {
    ...whole,
    sources: parts,
    known: parts.map(({route}) => [route]),
    people: parts.map(({source, share}) => whole.people[source]! * share),
  };
  const {routing} = yield* steadyFlows(
    problem,
    parts.map(({route}) => [{route, share: 1}]),
    {limit: movingMin(site.plan.standard)},
  );
  const groups = {of: parts.map(({route}) => route.exit), count: only.length};
  const times = yield* timesOn(problem, routing, groups);
  return {
    problem,
    routing,
    groups,
    times,
    zoneOf: parts.map(({source}) => site.groups.of[source]!),
    minutes: greatestOf(times, minutes => minutes),
  };
}

/** For each zone, the people whom its fuller exits must give up to its emptier ones. */
export function redirectionsOf(
  {plan}: Site,
  directed: Departure,
  nearest: Departure,
): Redirection[] {
  const surpluses = plan.zones.map(() => new Map<number, number>());
  for (const [departure, sign] of [
    [nearest, 1],
    [directed, -1],
  ] as const) {
    const traffic = trafficOf(departure.problem, departure.routing);
    for (const [zone, own] of groupBy(
      traffic,
      ({source}) => departure.zoneOf[source]!,
    )) {
      for (const [exit, some] of groupBy(own, ({route}) => route.exit)) {
        surpluses[zone]!.set(
          exit,
          (surpluses[zone]!.get(exit) ?? 0) + sign * peopleOf(some),
        );
      }
    }
  }
  const redirections: Redirection[] = [];
  surpluses.forEach((byExit, zone) => {
    const exits = [...byExit]
      .map(([exit, surplus]) => ({id: plan.exits[exit]!.id, surplus}))
      .sort((a, b) => b.surplus - a.surplus);
    for (let from = 0, to = exits.length - 1; from < to;) {
      const [giver, taker] = [exits[from]!, exits[to]!];
      const people = Math.min(giver.surplus, -taker.surplus);
      if (people >= 0.5) {
        redirections.push({
          zoneId: plan.zones[zone]!.id,
          fromExitId: giver.id,
          toExitId: taker.id,
          people: Math.round(people),
        });
      }
      if (giver.surplus <= -taker.surplus) from++;
      else to--;
      giver.surplus -= people;
      taker.surplus += people;
    }
  });
  return redirections.sort((a, b) => b.people - a.people);
}
