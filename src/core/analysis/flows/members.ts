import {groupBy} from '../../lists';
import type {Steps} from '../../steps';
import {priceOf} from '../paths/pricing';
import {
  boxOfSources,
  type Problem,
  type Route,
  type Routing,
  type Source,
} from './network';
import {pricesToShut} from './router';

/** A route that a source may take, and its people on it. */
export type Choice = {
  route: Route;
  people: number;
  /** The route's watched openings. */
  watched: number[];
};

/** A source with people. */
export type Member = Source & {
  index: number;
  people: number;
  choices: Choice[];
  known: Route[];
  /** What a person pays on its cheapest choice, at the last prices. */
  cost: number;
};

/** Keeps each source's open routes, and gives one with none its shortest. */
export function* membersOf(
  {sources, people, capacities, router, watch, known}: Problem,
  start: Routing,
): Steps<Member[]> {
  const shut = pricesToShut(capacities);
  shut?.forEach((price, opening) => price > 0 && watch.add(opening));
  const isOpen = (route: Route): boolean =>
    shut === null ||
    (shut[route.stretch] === 0 && priceOf(watch.on(route), shut) === 0);
  const take = (member: Member, route: Route): void =>
    void member.choices.push({
      route,
      people: member.people,
      watched: watch.on(route),
    });

  const members: Member[] = [];
  const lacking: Member[] = [];
  for (let index = 0; index < sources.length; index++) {
    const all = people[index]!;
    if (all === 0) continue;
    const own = start[index] ?? [];
    const choices: Choice[] = [];
    let kept = 0;
    for (let i = 0; i < own.length; i++) {
      const {route, share} = own[i]!;
      if (shut !== null && !isOpen(route)) continue;
      choices.push({route, people: share, watched: watch.on(route)});
      kept += share;
    }
    for (let i = 0; i < choices.length; i++) choices[i]!.people *= all / kept;
    const {legs, exits} = sources[index]!;
    const member = {
      legs,
      exits,
      index,
      people: all,
      choices,
      known: known[index]!,
      cost: 0,
    };
    members.push(member);
    if (kept === 0) {
      const route = member.known
        .slice()
        .sort((a, b) => a.walkMin - b.walkMin)
        .find(isOpen);
      if (route) take(member, route);
      else lacking.push(member);
    }
    if (index % 64 === 63) yield;
  }
  if (lacking.length === 0) return members;

  router.setPrices(shut);
  for (const [exits, set] of groupBy(lacking, member => member.exits)) {
    router.searchFrom(exits, 1, false, boxOfSources(set));
    for (const member of set) {
      const leg = router.search.cheapestLeg(member.legs);
      if (leg >= 0) take(member, router.routeBy(member.legs, leg));
      yield;
    }
  }
  return members.filter(({choices}) => choices.length > 0);
}

/** Sources with nobody in them keep the routes that they started with. */
export function routingOf(
  members: Member[],
  {people}: Problem,
  start: Routing,
): Routing {
  const routing = people.map((own, index) =>
    own > 0 ? [] : (start[index] ?? []),
  );
  for (let m = 0; m < members.length; m++) {
    const {index, people: all, choices} = members[m]!;
    for (let i = 0; i < choices.length; i++) {
      const {route, people: own} = choices[i]!;
      if (own > 0) routing[index]!.push({route, share: own / all});
    }
  }
  return routing;
}

/** The routes with none that is shut. */
export function* openRoutes(problem: Problem, start: Routing): Steps<Routing> {
  return routingOf(yield* membersOf(problem, start), problem, start);
}
