import FlatQueue from 'flatqueue';

import type {Point} from '../../geometry/frame';
import {createMemo} from '../../memo';
import type {Steps} from '../../steps';
import type {Gap} from '../walking/gaps';
import {OUTSIDE} from '../walking/layout';
import {districtsOf, type Crossing} from './districts';
import type {Network} from './network';
import {createRouter, type Router} from './router';
import type {Departure} from './share';

const NO_FLOW = 1e-6;
/** In metres of detour, times the gap's width: steers paths to wide gaps. */
const NARROWNESS = 40;
const OUTSIDE_ROOMS = [OUTSIDE];

type Visit = {
  room: number;
  gap: Gap | null;
  before: Visit | null;
  costM: number;
};
type Search = {path: Gap[] | null; reached: Set<number>};

/** A way through unwatched gaps that `hasRoom` allows, heading for a point. */
function search(
  {network, districts}: Router,
  from: number[],
  to: number[],
  {x, y}: Point,
  hasRoom: (gap: Gap) => boolean,
): Search {
  const queue = new FlatQueue<Visit>();
  const reached = new Set<number>();
  for (const room of from)
    queue.push({room, gap: null, before: null, costM: 0}, 0);
  while (queue.length > 0) {
    const visit = queue.pop()!;
    if (to.includes(visit.room)) {
      const path: Gap[] = [];
      for (let at = visit; at.gap; at = at.before!) path.push(at.gap);
      return {path, reached};
    }
    if (reached.has(visit.room)) continue;
    reached.add(visit.room);
    const doors = network.map.layout.doors[visit.room]!;
    for (let i = 0; i < doors.length; i++) {
      const {gap, room} = doors[i]!;
      if (districts.parted[gap.index] || reached.has(room) || !hasRoom(gap))
        continue;
      const costM = visit.costM + NARROWNESS / gap.widthM;
      const dx = gap.a.x - x;
      const dy = gap.a.y - y;
      queue.push(
        {room, gap, before: visit, costM},
        costM + Math.sqrt(dx * dx + dy * dy),
      );
    }
  }
  return {path: null, reached};
}

const usualPaths = createMemo<Gap[]>();

/**
 * Sends each departure through the unwatched gaps at a steady rate, which asks
 * more of them than the rules do. Returns any that are too narrow.
 */
function* findTightGaps(router: Router, departures: Departure[]): Steps<Gap[]> {
  const tight: Gap[] = [];
  const {network, districts} = router;
  const left = network.capacities.slice(network.places.length);
  const hasRoom = (gap: Gap): boolean => left[gap.index]! > NO_FLOW;

  function send(
    from: number[],
    to: number[],
    heading: Point,
    rate: number,
  ): void {
    let path = usualPaths.get(
      [districts, to, from],
      () => search(router, from, to, heading, () => true).path!,
    );
    for (let unsent = rate; ;) {
      let sent = unsent;
      for (let i = 0; i < path.length; i++) {
        if (left[path[i]!.index]! < sent) sent = left[path[i]!.index]!;
      }
      for (let i = 0; i < path.length; i++) left[path[i]!.index]! -= sent;
      unsent -= sent;
      if (unsent <= NO_FLOW) return;
      const found = search(router, from, to, heading, hasRoom);
      if (found.path) {
        path = found.path;
        continue;
      }
      found.reached.forEach(room => {
        for (const door of network.map.layout.doors[room]!) {
          if (
            !found.reached.has(door.room) &&
            !districts.parted[door.gap.index]
          )
            tight.push(door.gap);
        }
      });
      return;
    }
  }

  /** Sends people on from the first crossing, and returns where they must get to first. */
  function follow(
    crossings: Crossing[],
    end: number[],
    at: Point,
    rate: number,
  ): [number[], Point] {
    let next: [number[], Point] = [end, at];
    for (let i = crossings.length - 1; i >= 0; i--) {
      const {gap, from, to} = crossings[i]!;
      send(to, next[0], next[1], rate);
      next = [from, gap.a];
    }
    return next;
  }

  for (let i = 0; i < departures.length; i++) {
    if (i % 16 === 15) yield;
    const {people, mix, minutes} = departures[i]!;
    for (const {route, share} of mix) {
      const {group, place, walkMin} = route;
      const rate = (people * share) / (minutes - walkMin);
      if (!(rate > NO_FLOW)) continue;
      const last = route.after[route.after.length - 1]?.gap.a ?? place.at;
      const [beyond, onward] = follow(route.after, OUTSIDE_ROOMS, last, rate);
      send(place.rooms, beyond, onward, rate);
      const [first, heading] = follow(
        route.before,
        place.rooms,
        place.at,
        rate,
      );
      for (const {rooms, areaM2} of group.stands) {
        send(rooms, first, heading, (rate * areaM2) / group.areaM2);
      }
    }
  }
  return tight;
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
  const watched = new Set(network.places.flatMap(({gaps}) => gaps.slice(0, 1)));
  let router = routerFor(watched);
  return function* <Result>(jobs: Job<Result>[]) {
    const results: Result[] = [];
    for (let pending = jobs.map((_, i) => i); pending.length > 0;) {
      const again: number[] = [];
      for (const i of pending) {
        const {result, leaving} = yield* jobs[i]!(router);
        const tight = yield* findTightGaps(router, leaving);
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
