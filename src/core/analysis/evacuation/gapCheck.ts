import type {Point} from '../../geometry/frame';
import type {Steps} from '../../steps';
import type {Gap} from '../walking/gaps';
import {OUTSIDE} from '../walking/layout';
import type {Crossing} from './districts';
import {findPath, usualPath, type Trip} from './roomPaths';
import type {Router} from './router';
import type {Group, Route} from './routes';
import {flowsOf, type Departure} from './share';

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
  let sends = 0;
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

  const flows = flowsOf(departures);
  for (let i = 0; i < flows.length; i++) {
    const {route, people} = flows[i]!;
    ({spanMin} = flows[i]!);
    const all = legsOf(router, route, routeTrips).concat(
      legsOf(router, route.group, gatheringTrips),
    );
    for (let j = 0; j < all.length; j++) {
      send(all[j]!, people * all[j]!.share);
      if (++sends % 32 === 0) yield;
    }
  }
  return {tight, fullness};
}
