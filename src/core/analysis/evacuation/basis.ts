import type {Inverse} from './inverse';
import type {Crowd} from './network';
import type {Mix} from './routes';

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

export function dequeue({queues}: Basis, variable: Variable): void {
  for (const {route} of variable.mix) {
    for (const opening of route.openings) {
      const queue = queues.get(opening)!;
      queue.entries = queue.entries.filter(
        entry => entry.variable !== variable,
      );
    }
  }
}

export function columnOf(
  {queues}: Basis,
  variable: Variable,
): Map<number, number> {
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
