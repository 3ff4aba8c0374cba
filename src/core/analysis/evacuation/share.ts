import type {Steps} from '../../steps';
import {
  addLimit,
  enqueue,
  pivot,
  variableFor,
  type Basis,
  type Limit,
  type Move,
  type Party,
  type Queue,
  type Variable,
} from './basis';
import {weighted} from './inverse';
import {SAME_MIN, type Crowd} from './network';
import type {Mix, Route, Router, Toll} from './router';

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

const NO_GAIN = 1e-9;
const CANDIDATES = 3;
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

const costOf = ({party, mix}: Variable): number =>
  party && mix.length > 0 ? 0 : 1;

function tollOf({queues, capacities}: Basis): Toll {
  return (opening, walkMin) => {
    const limits = queues.get(opening)?.limits;
    if (!limits) return capacities[opening]! > 0 ? 0 : Infinity;
    let toll = 0;
    for (let i = 0; i < limits.length; i++) {
      if (walkMin >= limits[i]!.walkMin) toll += limits[i]!.toll;
    }
    return toll;
  };
}

function priceOf(variable: Variable, toll: Toll): number {
  let price = costOf(variable);
  for (let i = 0; i < variable.mix.length; i++) {
    const {route, share} = variable.mix[i]!;
    for (let j = 0; j < route.openings.length; j++) {
      price += share * toll(route.openings[j]!, route.walkMin);
    }
  }
  return price;
}

/** Sets each limit's toll, and returns one that does better lifted. */
function reprice({basics, inverse, limits, time}: Basis): Move | null {
  const duals = weighted(
    inverse,
    basics.map(
      basic => costOf(basic) - (basic.party ? costOf(basic.party.key) : 0),
    ),
  );
  let move: {limit: Limit; sign: number} | null = null;
  let gain = NO_GAIN;
  for (let i = 0; i < limits.length; i++) {
    const limit = limits[i]!;
    const price = -duals[i]!;
    limit.toll = price > NO_GAIN ? price / limit.queue.capacity : 0;
    // A limit on walks that no longer end in time holds nobody back.
    const sign = price > 0 && limit.walkMin >= time.value - SAME_MIN ? -1 : 1;
    if (-sign * price <= gain) continue;
    gain = -sign * price;
    move = {limit, sign};
  }
  return move;
}

/** Every step leaves a sharing that works, so stopping early can only err long. */
function* improve(
  router: Router,
  basis: Basis,
  parties: Party[],
  enoughMin: number,
): Steps<void> {
  const {time} = basis;
  const toll = tollOf(basis);
  const mayLeaveOut = time.line < 0;
  const noGain = mayLeaveOut ? NO_GAIN : NO_GAIN / 10;
  let turn = 0;

  /** The best of the next few mixes that would help, by the most that each could gain. */
  function betterMix(): Move | null {
    let best: {party: Party; mix: Mix} | null = null;
    let bestGain = -1;
    for (
      let tried = 0, wanted = mayLeaveOut ? 1 : CANDIDATES;
      wanted > 0 && tried < parties.length;
      tried++
    ) {
      const party = parties[turn++ % parties.length]!;
      const price = priceOf(party.key, toll);
      if (price <= noGain) continue;
      let found = router.cheapest(party.crowd, toll, time.value);
      if (mayLeaveOut && (!found || found.toll >= 1))
        found = {mix: [], toll: 1};
      if (!found || found.toll >= price - noGain) continue;
      wanted--;
      const gain = (price - found.toll) * party.key.value;
      if (gain <= bestGain) continue;
      best = {party, mix: found.mix};
      bestGain = gain;
    }
    return best && {variable: variableFor(best.party, best.mix, 0)};
  }

  const mostSteps = 2000 + 200 * parties.length;
  for (let step = 1; step < mostSteps && time.value > enoughMin; step++) {
    const move = reprice(basis) ?? betterMix();
    if (!move || !pivot(basis, move)) break;
    if (step % 8 === 0) yield;
  }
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
