/*
 * Max–min fair shares by progressive filling. Every group grows with one level,
 * in proportion to its weight, until a row that it is in is full. The rest go on.
 */
import {least} from '../../geometry/vectors';
import type {Steps} from '../../steps';

/** Σ `each` × the group's people may be no more than `room`. */
export type Row<Reason> = {
  groups: number[];
  each: number[];
  room: number;
  reason: Reason;
};

/** Rows that hold together. Where they come from routes, better routes give looser rows. */
export type Rule<Reason> = {
  rows: Row<Reason>[];
  /**
   * New rows that suit these people, and how to keep them. With `justFit`, any
   * rows that fit them will do. Groups that have stopped will not grow.
   */
  improve?: (
    people: number[],
    hasStopped: boolean[],
    justFit: boolean,
  ) => Steps<{rows: Row<Reason>[]; isBest: boolean; keep: () => void}>;
};

export type Share<Reason> = {people: number; reason: Reason | null};

/** Rows that were made for one level are near the best up to this much above it. */
const SUITS_UP_TO = 1.06;

/** Each group's people, and the row that stopped it short of `most`. None stops below `leastLevel`. */
export function* fairShares<Reason>(
  weights: number[],
  most: number[],
  rules: Rule<Reason>[],
  leastLevel: number,
  onProgress: (share: number) => void,
): Steps<Share<Reason>[]> {
  const shares = most.map((people): Share<Reason> => ({people, reason: null}));
  const peopleAt = (level: number, group: number): number =>
    Math.min(shares[group]!.people, weights[group]! * level);
  let level = leastLevel;
  const grows = (group: number, from: number): boolean =>
    weights[group]! * from < shares[group]!.people * (1 - 1e-12);

  /** The level at which the row fills, by Newton's method. Under the present one if it is over. */
  function levelOf({groups, each, room}: Row<Reason>): number {
    for (let at = level; ;) {
      let load = 0;
      let slope = 0;
      let nextStop = Infinity;
      for (let i = 0; i < groups.length; i++) {
        const group = groups[i]!;
        load += each[i]! * peopleAt(at, group);
        if (!grows(group, at)) continue;
        slope += each[i]! * weights[group]!;
        nextStop = Math.min(nextStop, shares[group]!.people / weights[group]!);
      }
      if (slope === 0) return at === level || load <= room ? Infinity : at;
      const full = at + (room - load) / slope;
      if (full <= nextStop) return full;
      at = full;
    }
  }
  const fits = ({groups, each, room}: Row<Reason>): boolean =>
    groups.reduce(
      (load, group, i) => load + each[i]! * peopleAt(level, group),
      0,
    ) <=
    room * (1 + 1e-9);

  type Tightest = {row?: Row<Reason>; level: number};
  function tightest(rows: Row<Reason>[]): Tightest {
    let found: Tightest = {level: Infinity};
    for (const row of rows) {
      const own = levelOf(row);
      if (own < found.level) found = {row, level: own};
    }
    return found;
  }

  const states = rules.map(({rows, improve}) => ({
    rows,
    improve,
    /** A rule fills no sooner than this, since groups that stop only leave more room. */
    atLeast: -Infinity,
    bestUpTo: improve ? -Infinity : Infinity,
    hasTriedToFit: false,
  }));
  for (;;) {
    yield;
    const state = least(states, ({atLeast}) => atLeast);
    if (!state) return shares;
    const now = tightest(state.rows);
    if (now.level > state.atLeast) {
      state.atLeast = now.level;
      continue;
    }
    const at = Math.max(level, now.level);

    if (at > state.bestUpTo) {
      // Another rule is known to stop somebody at `known`, so it may be enough to fit that.
      const known = least(states, other =>
        other.atLeast <= other.bestUpTo ? other.atLeast : Infinity,
      );
      const justFit =
        !state.hasTriedToFit && known !== undefined && known.atLeast > at;
      const aim = justFit ? known.atLeast * 1.001 : at;
      const {rows, isBest, keep} = yield* state.improve!(
        weights.map((_, group) => peopleAt(aim, group)),
        weights.map((_, group) => !grows(group, level)),
        justFit,
      );
      const next = tightest(rows);
      const isBetter =
        next.level >= now.level &&
        (rows.every(fits) || !state.rows.every(fits));
      if (isBetter) {
        keep();
        state.rows = rows;
        state.atLeast = next.level;
      }
      state.hasTriedToFit = justFit;
      if (!justFit || (isBest && isBetter && next.level * SUITS_UP_TO >= aim)) {
        state.bestUpTo = aim * SUITS_UP_TO;
      }
      continue;
    }

    level = at;
    for (const group of now.row!.groups) {
      if (grows(group, level)) {
        shares[group] = {
          people: peopleAt(level, group),
          reason: now.row!.reason,
        };
      }
    }
    onProgress(
      weights.filter((_, group) => !grows(group, level)).length /
        weights.length,
    );
  }
}
