import {
  exchange,
  extend,
  removeAt,
  solved,
  weighted,
  type Inverse,
} from './inverse';
import {SAME_MIN, type Crowd} from './network';
import type {Mix} from './router';

/*
 * The simplex method for this programme:
 *
 *   each crowd's people add up over its mixes, and
 *   at each opening, for each walk w:  people with a walk ≥ w / capacity ≤ T − w.
 *
 * Each crowd has a key mix that takes whoever its others leave (Dantzig and Van
 * Slyke, 1967), and only limits that are met exactly are written down. So the
 * basis has a line for each full opening, however many zones the site has.
 */

export type Variable = {
  /** Null for the time. */
  party: Party | null;
  /** Empty for people who are left out. */
  mix: Mix;
  longestWalkMin: number;
  value: number;
  /** Per unit of the entering variable. */
  change: number;
  /** Its line in the inverse; -1 for a key. */
  line: number;
};

export type Party = {crowd: Crowd; key: Variable; others: Variable[]};

/** A limit that is met exactly. `toll` is its dual price for each person. */
export type Limit = {
  queue: Queue;
  walkMin: number;
  place: number;
  toll: number;
};

export type Queue = {
  opening: number;
  capacity: number;
  /** Longest walk first. */
  entries: {variable: Variable; walkMin: number; share: number}[];
  limits: Limit[];
};

export type Basis = {
  capacities: number[];
  time: Variable;
  queues: Map<number, Queue>;
  limits: Limit[];
  basics: Variable[];
  inverse: Inverse;
};

export function variableFor(
  party: Party | null,
  mix: Mix,
  value: number,
): Variable {
  let longestWalkMin = -Infinity;
  for (let i = 0; i < mix.length; i++) {
    longestWalkMin = Math.max(longestWalkMin, mix[i]!.route.walkMin);
  }
  return {party, mix, longestWalkMin, value, change: 0, line: -1};
}

export function enqueue({queues, capacities}: Basis, variable: Variable): void {
  for (const {route, share} of variable.mix) {
    const {walkMin, openings} = route;
    for (let i = 0; i < openings.length; i++) {
      const opening = openings[i]!;
      let queue = queues.get(opening);
      if (!queue) {
        queue = {
          opening,
          capacity: capacities[opening]!,
          entries: [],
          limits: [],
        };
        queues.set(opening, queue);
      }
      const {entries} = queue;
      let at = entries.length;
      while (at > 0 && entries[at - 1]!.walkMin < walkMin) at--;
      entries.splice(at, 0, {variable, walkMin, share});
    }
  }
}

function dequeue({queues}: Basis, variable: Variable): void {
  for (const {route} of variable.mix) {
    for (const opening of route.openings) {
      const queue = queues.get(opening)!;
      queue.entries = queue.entries.filter(
        entry => entry.variable !== variable,
      );
    }
  }
}

function columnOf({queues}: Basis, variable: Variable): Map<number, number> {
  const column = new Map<number, number>();
  const add = ({mix}: Variable, sign: number): void => {
    for (const {route, share} of mix) {
      for (const opening of route.openings) {
        const {limits, capacity} = queues.get(opening)!;
        for (const {place, walkMin} of limits) {
          if (route.walkMin < walkMin) continue;
          column.set(
            place,
            (column.get(place) ?? 0) + (sign * share) / capacity,
          );
        }
      }
    }
  };
  add(variable, 1);
  add(variable.party!.key, -1);
  return column;
}

/** Writes a limit down, and returns its coefficient for each basic variable. */
export function addLimit(
  basis: Basis,
  queue: Queue,
  walkMin: number,
): number[] {
  const {basics, limits, time} = basis;
  const coefficients = new Array<number>(basics.length).fill(0);
  if (time.line >= 0) coefficients[time.line] = -1;
  for (const {variable, walkMin: own, share} of queue.entries) {
    if (own < walkMin) break;
    const {key, others} = variable.party!;
    const amount = share / queue.capacity;
    if (variable.line >= 0) coefficients[variable.line]! += amount;
    else if (variable === key) {
      for (const {line} of others) coefficients[line]! -= amount;
    }
  }
  const limit = {queue, walkMin, place: limits.length, toll: 0};
  limits.push(limit);
  queue.limits.push(limit);
  return coefficients;
}

/** What stops a move first: a variable that runs out, or a queue that fills. */
type Stop = {
  step: number;
  rate: number;
  variable: Variable | null;
  queue: Queue | null;
  walkMin: number;
};

const NO_CHANGE = 1e-10;

function firstStop({queues, time}: Basis, moving: Variable[]): Stop {
  const stop: Stop = {
    step: Infinity,
    rate: 0,
    variable: null,
    queue: null,
    walkMin: 0,
  };
  // Of equal stops, the fastest keeps the inverse accurate.
  const isFirst = (room: number, rate: number): boolean => {
    const step = room > 0 ? room / rate : 0;
    if (step > stop.step + 1e-9) return false;
    if (step >= stop.step - 1e-9 && rate <= stop.rate) return false;
    stop.step = step;
    stop.rate = rate;
    return true;
  };
  const now = time.value;
  const lateMin = now - SAME_MIN;
  for (let i = 0; i < moving.length; i++) {
    const variable = moving[i]!;
    const {change, value} = variable;
    // A mix that no longer arrives in time must stay empty.
    const isStopped =
      change < -100 * NO_CHANGE
        ? isFirst(value, -change)
        : change > 100 * NO_CHANGE &&
          variable.longestWalkMin >= lateMin &&
          isFirst(0, change);
    if (isStopped) stop.variable = variable;
  }
  const shortening = -time.change;
  queues.forEach(queue => {
    const {entries, capacity} = queue;
    let people = 0;
    let change = 0;
    for (let i = 0; i < entries.length; i++) {
      const {variable, share, walkMin} = entries[i]!;
      people += variable.value * share;
      if (variable.change !== 0) change += variable.change * share;
      const rate = change / capacity + shortening;
      if (rate < NO_CHANGE || walkMin >= lateMin) continue;
      const room = now - walkMin - people / capacity;
      if (
        room > (stop.step + 1e-9) * rate ||
        entries[i + 1]?.walkMin === walkMin
      )
        continue;
      if (
        queue.limits.some(limit => limit.walkMin === walkMin) ||
        !isFirst(room, rate)
      )
        continue;
      stop.variable = null;
      stop.queue = queue;
      stop.walkMin = walkMin;
    }
  });
  return stop;
}

/** Makes another of the party's mixes its key, and gives the old key that line. */
function swapKey({basics, inverse}: Basis, party: Party): void {
  const {key, others} = party;
  const heir = others[0]!;
  const weights = new Array<number>(basics.length).fill(0);
  for (const {line} of others) weights[line] = -1;
  inverse[heir.line] = weighted(inverse, weights);
  basics[heir.line] = others[0] = key;
  key.line = heir.line;
  heir.line = -1;
  party.key = heir;
}

/** A new mix, or a limit to move away from: `sign` is -1 to move past it. */
export type Move = {variable: Variable} | {limit: Limit; sign: number};

/** One step of the simplex method. False if nothing stops the move. */
export function pivot(basis: Basis, move: Move): boolean {
  const {basics, inverse, limits} = basis;
  const entering = 'variable' in move ? move.variable : null;
  const sign = 'limit' in move ? move.sign : 1;
  if (entering) enqueue(basis, entering);
  const rates = solved(
    inverse,
    'limit' in move
      ? new Map([[move.limit.place, 1]])
      : columnOf(basis, move.variable),
  );

  const moving: Variable[] = [];
  const keys = new Set<Variable>();
  const shift = (variable: Variable, change: number): void => {
    variable.change = change;
    moving.push(variable);
    if (!variable.party) return;
    variable.party.key.change -= change;
    keys.add(variable.party.key);
  };
  if (entering) shift(entering, 1);
  for (let i = 0; i < rates.length; i++) {
    if (rates[i] !== 0) shift(basics[i]!, -sign * rates[i]!);
  }
  keys.forEach(key => moving.push(key));
  const stop = firstStop(basis, moving);
  const changes = basics.map(({change}) => change);
  const leavingChange = stop.variable?.change ?? 0;
  for (const variable of moving) {
    if (stop.step < Infinity) variable.value += variable.change * stop.step;
    variable.change = 0;
  }
  if (stop.step === Infinity) return false;

  let line = basics.length;
  const leaving = stop.variable;
  if (leaving) {
    const {party} = leaving;
    if (!party) return false;
    dequeue(basis, leaving);
    if (leaving === party.key && party.others.length === 0) {
      party.key = entering!;
      return true;
    }
    if (leaving === party.key) swapKey(basis, party);
    ({line} = leaving);
    changes[line] = leavingChange;
    party.others.splice(party.others.indexOf(leaving), 1);
  } else {
    extend(inverse, addLimit(basis, stop.queue!, stop.walkMin));
    changes.push(-stop.rate);
  }
  exchange(
    inverse,
    changes.map(change => -sign * change),
    line,
  );

  if ('variable' in move) {
    basics[line] = move.variable;
    move.variable.line = line;
    move.variable.party!.others.push(move.variable);
    return true;
  }
  // The limit's slack is now basic, so the limit need not be written down.
  const {place, queue} = move.limit;
  if (leaving) removeAt(basics, line);
  if (basics[line]) basics[line]!.line = line;
  removeAt(inverse, line);
  for (const other of inverse) removeAt(other, place);
  removeAt(limits, place);
  if (limits[place]) limits[place]!.place = place;
  queue.limits = queue.limits.filter(limit => limit !== move.limit);
  return true;
}
