import type {Point} from '../../geometry/frame';
import type {Steps} from '../../steps';
import type {Gap} from '../walking/gaps';
import {OUTSIDE} from '../walking/layout';
import {districtsOf, type Crossing} from './districts';
import type {Network} from './network';
import {findPath, usualPath, type Trip} from './roomPaths';
import {createRouter, type Group, type Route, type Router} from './router';
import type {Departure} from './share';

const NO_FLOW = 1e-6;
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

/**
 * Sends each departure through the unwatched gaps at a steady rate, which asks
 * more of them than the rules do. Returns any that are too narrow for that.
 */
function* findTightGaps(
  {network, districts}: Router,
  departures: Departure[],
  capacities: number[],
): Steps<Gap[]> {
  const {map, places} = network;
  const {parted} = districts;
  const tight: Gap[] = [];
  const left = capacities.slice(places.length);
  for (const {index} of districts.watched) left[index] = 0;
  const hasRoom = ({index}: Gap): boolean => left[index]! > NO_FLOW;

  function send(leg: Leg, rate: number): void {
    let path = leg.usual;
    for (let unsent = rate; ;) {
      let sent = unsent;
      for (let i = 0; i < path.length; i++) {
        if (left[path[i]!]! < sent) sent = left[path[i]!]!;
      }
      if (sent > 0)
        for (let i = 0; i < path.length; i++) left[path[i]!]! -= sent;
      unsent -= sent;
      if (unsent <= NO_FLOW) return;
      const found = findPath(map, leg, hasRoom);
      if (Array.isArray(found)) {
        path = found;
        continue;
      }
      found.forEach(room => {
        for (const door of map.layout.doors[room]!) {
          if (!found.has(door.room) && !parted[door.gap.index])
            tight.push(door.gap);
        }
      });
      return;
    }
  }

  function sendAll<Key extends Group | Route>(
    key: Key,
    tripsOf: (key: Key) => [Trip, number][],
    rate: number,
  ): void {
    let own = legs.get(key);
    if (!own) {
      own = tripsOf(key)
        .filter(([{from, to}]) => !from.some(room => to.includes(room)))
        .map(([trip, share]) => ({
          ...trip,
          share,
          usual: usualPath(map, trip),
        }));
      legs.set(key, own);
    }
    for (let i = 0; i < own.length; i++) send(own[i]!, rate * own[i]!.share);
  }

  for (let i = 0; i < departures.length; i++) {
    if (i % 8 === 7) yield;
    const {people, mix, minutes} = departures[i]!;
    const gathering = new Map<Group, number>();
    for (const {route, share} of mix) {
      const rate = (people * share) / (minutes - route.walkMin);
      if (!(rate > NO_FLOW)) continue;
      gathering.set(route.group, (gathering.get(route.group) ?? 0) + rate);
      sendAll(route, routeTrips, rate);
    }
    gathering.forEach((rate, group) => sendAll(group, gatheringTrips, rate));
  }
  return tight;
}

export type Job<Result> = (
  router: Router,
) => Steps<{result: Result; leaving: Departure[]; capacities?: number[]}>;

/** Runs each job until what it sends out also fits the gaps that it was not shown. */
export type GapWatch = <Result>(jobs: Job<Result>[]) => Steps<Result[]>;

/** Gaps that one job finds tight stay watched for the next. */
export function watchGaps(network: Network): GapWatch {
  const routerFor = (watched: Set<Gap>): Router =>
    createRouter(network, districtsOf(network.map, Array.from(watched)));
  const watched = new Set(network.places.flatMap(({gaps}) => gaps.slice(0, 1)));
  let router = routerFor(watched);
  return function* <Result>(jobs: Job<Result>[]) {
    const results: Result[] = [];
    for (let pending = jobs.map((_, i) => i); pending.length > 0;) {
      const again: number[] = [];
      for (const i of pending) {
        const {result, leaving, capacities} = yield* jobs[i]!(router);
        const tight = yield* findTightGaps(
          router,
          leaving,
          capacities ?? network.capacities,
        );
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
