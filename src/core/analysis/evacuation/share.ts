import type {Steps} from '../../steps';
import {
  addLimit,
  enqueue,
  variableFor,
  type Basis,
  type Party,
  type Queue,
} from './basis';
import {improve, NO_GAIN, priceOf, tollOf} from './improve';
import type {Crowd} from './network';
import type {Router, Toll} from './router';
import type {Mix, Route} from './routes';

/** A crowd, or as many of it as fit, on its routes and out by `minutes`. */
export type Departure = {
  crowd: Crowd;
  people: number;
  mix: Mix;
  minutes: number;
};

export type Sharing = {
  minutes: number;
  departures: Departure[];
  /** The openings that set the time, and the crowds that cannot avoid them. */
  full: number[];
  queueing: Set<Crowd>;
};

export type Flow = {route: Route; people: number; spanMin: number};

/** Each route's people and the time that they have after their walk, least time first. */
export function flowsOf(departures: Departure[]): Flow[] {
  return departures
    .flatMap(({people, mix, minutes}) =>
      mix.map(({route, share}) => ({
        route,
        people: people * share,
        spanMin: minutes - route.walkMin,
      })),
    )
    .sort((a, b) => a.spanMin - b.spanMin);
}

const NOBODY = 1e-7;

function emptyBasis(capacities: number[], minutes: number): Basis {
  const time = variableFor(null, [], minutes);
  return {
    capacities,
    time,
    queues: new Map(),
    limits: [],
    basics: [],
    inverse: [],
  };
}

function partyOf(basis: Basis, crowd: Crowd, mix: Mix): Party {
  const party: Party = {crowd, key: null!, others: []};
  party.key = variableFor(party, mix, crowd.people);
  enqueue(basis, party.key);
  return party;
}

function departureOf({crowd, key, others}: Party, minutes: number): Departure {
  const used = [key, ...others].filter(
    ({mix, value}) => mix.length > 0 && value > NOBODY,
  );
  const people = used.reduce((sum, {value}) => sum + value, 0);
  if (used.length === 1) return {crowd, people, mix: used[0]!.mix, minutes};
  const shares = new Map<Route, number>();
  for (const {mix, value} of used) {
    for (const {route, share} of mix) {
      shares.set(route, (shares.get(route) ?? 0) + (share * value) / people);
    }
  }
  const mix = Array.from(shares, ([route, share]) => ({route, share}));
  return {crowd, people, mix, minutes};
}

/** The queue that ends last, counted from the people in it and not by the solver. */
function lastQueue({queues}: Basis): {
  queue: Queue;
  walkMin: number;
  minutes: number;
} {
  let last = {queue: null! as Queue, walkMin: 0, minutes: -Infinity};
  queues.forEach(queue => {
    let people = 0;
    for (let i = 0; i < queue.entries.length; i++) {
      const {variable, share, walkMin} = queue.entries[i]!;
      if (variable.value <= NOBODY) continue;
      people += variable.value * share;
      const minutes = walkMin + people / queue.capacity;
      if (minutes > last.minutes) last = {queue, walkMin, minutes};
    }
  });
  return last;
}

/** Every crowd on its nearest route that is open; null for one that has none. */
export function firstMix(
  router: Router,
  crowd: Crowd,
  capacities: number[],
  before?: Mix,
): Mix | null {
  const isOpen = (opening: number): boolean => capacities[opening]! > 0;
  if (before?.every(({route}) => route.openings.every(isOpen))) return before;
  const toll: Toll = opening => (isOpen(opening) ? 0 : Infinity);
  return router.cheapest(crowd, toll, Infinity)?.mix ?? null;
}

/** The soonest that all these crowds can be out, or any time within `enoughMin`. */
export function* soonest(
  router: Router,
  starts: {crowd: Crowd; mix: Mix}[],
  capacities: number[],
  enoughMin: number = -1,
): Steps<Sharing> {
  const basis = emptyBasis(capacities, 0);
  const parties = starts.map(({crowd, mix}) => partyOf(basis, crowd, mix));
  const first = lastQueue(basis);
  basis.time.value = first.minutes;
  basis.time.line = 0;
  basis.basics.push(basis.time);
  addLimit(basis, first.queue, first.walkMin);
  basis.inverse.push([-1]);
  yield* improve(router, basis, parties, enoughMin);

  const {minutes} = lastQueue(basis);
  const toll = tollOf(basis);
  const queueing = parties.filter(({key}) => priceOf(key, toll) > NO_GAIN / 10);
  return {
    minutes,
    departures: parties.map(party => ({
      ...departureOf(party, minutes),
      people: party.crowd.people,
    })),
    full: Array.from(
      new Set(
        basis.limits.flatMap(limit =>
          limit.toll > 0 ? limit.queue.opening : [],
        ),
      ),
    ),
    queueing: new Set(
      (queueing.length > 0 ? queueing : parties).map(({crowd}) => crowd),
    ),
  };
}

/** The most of these crowds that can be out within the time. */
export function* most(
  router: Router,
  crowds: Crowd[],
  capacities: number[],
  minutes: number,
): Steps<Departure[]> {
  const basis = emptyBasis(capacities, minutes);
  const parties = crowds.map(crowd => partyOf(basis, crowd, []));
  // The nearest get most out of an exit, so the rest seldom need a turn.
  const travelOf = ({crowd}: Party): number => crowd.way.travel.lengthM;
  const byTravel = parties.slice().sort((a, b) => travelOf(a) - travelOf(b));
  yield* improve(router, basis, byTravel, -1);
  if (lastQueue(basis).minutes > minutes + 1e-4) {
    throw new Error('The solver overfilled an opening');
  }
  return parties.map(party => departureOf(party, minutes));
}
