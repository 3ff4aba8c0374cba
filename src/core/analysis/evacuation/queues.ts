import type {Steps} from '../../steps';
import type {GapWatch} from './gapWatch';
import type {Crowd} from './network';
import {rivals} from './rivals';
import type {Router} from './router';
import type {Mix} from './routes';
import {firstMix, soonest, type Departure, type Sharing} from './share';

/** Crowds that are clear together, because they cannot avoid the same openings. */
export type SharedQueue = {
  minutes: number;
  full: Sharing['full'];
  departures: Departure[];
};

export type Clearance = {
  /** Longest first. */
  queues: SharedQueue[];
  byZone: Map<number, Departure>;
  /** Its routes hold for this router only. */
  router: Router;
};

const SAME_SHARE = 1e-6;

/**
 * Finds the longest queue, sets aside the flow that its people need, and shares
 * out the rest again. So a zone with room elsewhere does not wait in that queue.
 */
function* settle(
  router: Router,
  crowds: Crowd[],
): Steps<{result: Clearance; leaving: Departure[]}> {
  const whole = router.network.capacities;
  const left = whole.slice();
  const queues: SharedQueue[] = [];
  const byZone = new Map<number, Departure>();
  const latest = new Map<Crowd, Departure>();

  function book(crowd: Crowd): Departure {
    const departure = latest.get(crowd)!;
    const {people, mix, minutes} = departure;
    for (const {route, share} of mix) {
      for (const opening of route.openings) {
        left[opening]! -= (people * share) / (minutes - route.walkMin);
        if (!(left[opening]! > whole[opening]! * SAME_SHARE)) left[opening] = 0;
      }
    }
    byZone.set(crowd.zone, departure);
    return departure;
  }

  /** A crowd that can do no better on what is left stays with the queue before. */
  function stay(crowd: Crowd, queue: SharedQueue | null): void {
    if (!queue) throw new Error('A zone with exits has no route to them');
    const departure = book(crowd);
    const isInQueue = departure.mix.some(({route}) =>
      queue.full.some(opening => route.openings.includes(opening)),
    );
    if (isInQueue) queue.departures.push(departure);
  }

  type Task = {crowds: Crowd[]; after: SharedQueue | null};
  const tasks: Task[] = [{crowds, after: null}];
  while (tasks.length > 0) {
    const {crowds: waiting, after} = tasks.pop()!;
    const mixes = new Map<Crowd, Mix>();
    const stuck = waiting.filter(crowd => {
      const mix = firstMix(router, crowd, left, latest.get(crowd)?.mix);
      return !mix || !mixes.set(crowd, mix);
    });
    if (stuck.length > 0) {
      for (const crowd of stuck) stay(crowd, after);
      tasks.push({crowds: Array.from(mixes.keys()), after});
      continue;
    }
    const sets = rivals(router, waiting, left);
    if (sets.length !== 1) {
      for (const set of sets) tasks.push({crowds: set, after});
      continue;
    }
    yield;
    const starts = waiting.map(crowd => ({crowd, mix: mixes.get(crowd)!}));
    const {minutes, departures, full, queueing} = yield* soonest(
      router,
      starts,
      left,
    );
    let queue = after;
    if (after && minutes > after.minutes * (1 + SAME_SHARE)) {
      queueing.forEach(crowd => stay(crowd, after));
    } else {
      for (const departure of departures)
        latest.set(departure.crowd, departure);
      queue = {minutes, full, departures: Array.from(queueing, book)};
      queues.push(queue);
    }
    tasks.push({
      crowds: waiting.filter(crowd => !queueing.has(crowd)),
      after: queue,
    });
  }
  queues.sort((a, b) => b.minutes - a.minutes);
  return {
    result: {queues, byZone, router},
    leaving: Array.from(byZone.values()),
  };
}

/** When each crowd is clear if all leave at once, as well directed as can be. */
export function* clearanceOf(
  watch: GapWatch,
  crowds: Crowd[],
): Steps<Clearance> {
  return (yield* watch([router => settle(router, crowds)]))[0]!;
}
