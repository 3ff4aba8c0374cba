import type {Point} from '../../geometry/frame';
import type {Steps} from '../../steps';
import type {Gap} from '../walking/gaps';
import {OUTSIDE} from '../walking/layout';
import {districtsOf, type Crossing} from './districts';
import type {Network} from './network';
import {findPath, usualPath, type Trip} from './roomPaths';
import {createRouter, type Group, type Route, type Router} from './router';
import type {Departure} from './share';

const NOBODY = 1e-6;
const OUTSIDE_ROOMS = [OUTSIDE];

/** A trip within one district, made by this share of a route's people. */
type Leg = Trip & {share: number; usual: number[]};

const legs = new WeakMap<Group | Route, Leg[]>();

/** Everybody in a group gathers in its largest room, and goes on from there. */
const hubOf = ({stands}: Group): Group['stands'][number] =>
  stands.reduce((a, b) => (b.areaM2 > a.areaM2 ? b : a));

function gatheringTrips(group: Group): [Trip, number][] {
  const {rooms: to, at: heading} = hubOf(group);
  return group.stands.map(({rooms, areaM2}) => [
    {from: rooms, to, heading},
    areaM2 / group.areaM2,
  ]);
}

function routeTrips({
  group,
  walk: {place},
  before,
  after,
}: Route): [Trip, number][] {
  const trips: [Trip, number][] = [];
  const follow = (
    start: number[],
    crossings: Crossing[],
    end: number[],
    last: Point,
  ): void => {
    let from = start;
    for (const crossing of crossings) {
      trips.push([{from, to: crossing.from, heading: crossing.gap.a}, 1]);
      from = crossing.to;
    }
    trips.push([{from, to: end, heading: last}, 1]);
  };
  follow(hubOf(group).rooms, before, place.rooms, place.at);
  follow(place.rooms, after, OUTSIDE_ROOMS, place.at);
  return trips;
}

function legsOf<Key extends Group | Route>(
  {network: {map}, districts: {parted}}: Router,
  key: Key,
  tripsOf: (key: Key) => [Trip, number][],
): Leg[] {
  let own = legs.get(key);
  if (!own) {
    own = tripsOf(key)
      .filter(([{from, to}]) => !from.some(room => to.includes(room)))
      .map(([trip, share]) => ({
        ...trip,
        share,
        usual: usualPath(map, trip, parted),
      }));
    legs.set(key, own);
  }
  return own;
}

/** `fullness` is, by gap index, the most of its capacity that is ever needed. */
export type GapCheck = {tight: Gap[]; fullness: number[]};

/**
 * Finds every departure a way through the unwatched gaps, those with least time
 * first. Where it cannot, the gaps that are in the way are tight.
 */
export function* checkGaps(
  router: Router,
  departures: Departure[],
  capacities: number[],
): Steps<GapCheck> {
  const {network, districts} = router;
  const {map, places} = network;
  const tight: Gap[] = [];
  const rates = capacities.slice(places.length);
  for (const {index} of districts.watched) rates[index] = 0;
  const loads = new Array<number>(rates.length).fill(0);
  const fullness = loads.slice();
  let spanMin = 0;
  const hasRoom = ({index}: Gap): boolean =>
    rates[index]! * spanMin - loads[index]! > NOBODY;

  function send(leg: Leg, people: number): void {
    let path = leg.usual;
    for (let unsent = people; unsent > NOBODY;) {
      let sent = unsent;
      for (let i = 0; i < path.length; i++) {
        const room = rates[path[i]!]! * spanMin - loads[path[i]!]!;
        if (room < sent) sent = room;
      }
      for (let i = 0; sent > 0 && i < path.length; i++) {
        const gap = path[i]!;
        const share = (loads[gap]! += sent) / (rates[gap]! * spanMin);
        if (share > fullness[gap]!) fullness[gap] = share;
      }
      if (sent === unsent) return;
      if (sent > 0) unsent -= sent;
      const found = findPath(map, leg, hasRoom);
      if (Array.isArray(found)) {
        path = found;
        continue;
      }
      if (unsent <= NOBODY) return;
      found.forEach(room => {
        for (const door of map.layout.doors[room]!) {
          if (!found.has(door.room) && !districts.parted[door.gap.index])
            tight.push(door.gap);
        }
      });
      return;
    }
  }

  const flows = departures
    .flatMap(({people, mix, minutes}) =>
      mix.map(({route, share}) => ({
        route,
        people: people * share,
        spanMin: minutes - route.walkMin,
      })),
    )
    .sort((a, b) => a.spanMin - b.spanMin);
  for (let i = 0; i < flows.length; i++) {
    if (i % 8 === 7) yield;
    const {route, people} = flows[i]!;
    ({spanMin} = flows[i]!);
    const gathering = legsOf(router, route.group, gatheringTrips);
    const going = legsOf(router, route, routeTrips);
    for (let j = 0; j < going.length; j++) send(going[j]!, people);
    for (let j = 0; j < gathering.length; j++)
      send(gathering[j]!, people * gathering[j]!.share);
  }
  return {tight, fullness};
}

export type Job<Result> = (
  router: Router,
) => Steps<{result: Result; leaving: Departure[]}>;

/** Runs each job until what it sends out also fits the gaps that it was not shown. */
export type GapWatch = <Result>(jobs: Job<Result>[]) => Steps<Result[]>;

/** Gaps that one job finds tight stay watched for the next. */
export function watchGaps(network: Network): GapWatch {
  const routerFor = (watched: Set<Gap>): Router =>
    createRouter(network, districtsOf(network.map, Array.from(watched)));
  const watched = new Set(network.places.flatMap(({gaps}) => gaps));
  let router = routerFor(watched);
  return function* <Result>(jobs: Job<Result>[]) {
    const results: Result[] = [];
    for (let pending = jobs.map((_, i) => i); pending.length > 0;) {
      const again: number[] = [];
      for (const i of pending) {
        const {result, leaving} = yield* jobs[i]!(router);
        const {tight} = yield* checkGaps(router, leaving, network.capacities);
        for (const gap of tight) watched.add(gap);
        if (tight.length > 0) again.push(i);
        results[i] = result;
        yield;
      }
      if (again.length > 0) router = routerFor(watched);
      pending = again;
    }
    return results;
  };
}
