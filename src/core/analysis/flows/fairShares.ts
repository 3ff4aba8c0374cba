/*
 * Max–min fair shares by progressive filling. Every group grows with one level,
 * in proportion to its weight, until a row that it is in is full. The rest go on.
 */
import {least} from '../../geometry/vectors';
import {greatestOf} from '../../lists';
import type {Steps} from '../../steps';

/** A group has `fewest` + `weight` × level people, up to `most`. */
export type Claim = {fewest: number; weight: number; most: number};

/** Σ `each` × the group's people may be no more than `room`. */
export type Row<Reason> = {
  groups: number[];
  each: number[];
  room: number;
  reason: Reason;
};

/** Rows that hold together. Where they come from routes, better routes give looser rows. */
export type Rule<Reason> = {
  rows: () => Row<Reason>[];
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

export type Filling = {
  /** No group stops below this level. */
  from: number;
  /** Rows that were made for one level are taken as the best up to this multiple of it. */
  suitsUpTo: number;
  /** Levels closer than this are not told apart. */
  finest: number;
  onProgress: (share: number) => void;
};

/** A rule is only asked to fit a level this near to its own. */
const NEAR_LEVEL = 3;
/** A rule aims this far past another's level, so that the other is the one that stops people. */
const JUST_PAST = 1.001;
/** As a share of the largest part. Looking costs a search each time, so it is only done among a few groups. */
const SMALL_PART = 0.25;
export const FEW_GROUPS = 12;
/** Among many groups, better routes are not sought for those who could grow by less than this. */
const WORTH_GAINING = 1.025;
const ROUNDING = 1e-9;

export function loadOf({groups, each}: Row<unknown>, people: number[]): number {
  let load = 0;
  for (let i = 0; i < groups.length; i++)
    load += each[i]! * people[groups[i]!]!;
  return load;
}

/** Each group's people, and the row that stopped it short of its most. */
export function* fairShares<Reason>(
  claims: Claim[],
  rules: Rule<Reason>[],
  {from, suitsUpTo, finest, onProgress}: Filling,
): Steps<Share<Reason>[]> {
  let level = from;
  const isFew = claims.length <= FEW_GROUPS;
  const reasons = claims.map((): Reason | null => null);
  /** By group: the level at which it stops. */
  const stops = claims.map(({fewest, weight, most}) =>
    weight > 0 ? (most - fewest) / weight : 0,
  );
  const peopleAt = (at: number, group: number): number =>
    claims[group]!.fewest + claims[group]!.weight * Math.min(at, stops[group]!);
  const allAt = (at: number): number[] =>
    claims.map((_, group) => peopleAt(at, group));

  /** The level at which the row fills, by Newton's method. Under the present one if it is over. */
  function levelOf({groups, each, room}: Row<Reason>): number {
    for (let at = level; ;) {
      let load = 0;
      let slope = 0;
      let nextStop = Infinity;
      for (let i = 0; i < groups.length; i++) {
        const group = groups[i]!;
        load += each[i]! * peopleAt(at, group);
        if (stops[group]! <= at) continue;
        slope += each[i]! * claims[group]!.weight;
        if (stops[group]! < nextStop) nextStop = stops[group]!;
      }
      if (slope === 0) return Infinity;
      at += (room - load) / slope;
      if (at <= nextStop) return at;
    }
  }

  function tightest(rows: Row<Reason>[]): {row?: Row<Reason>; level: number} {
    let found: ReturnType<typeof tightest> = {level: Infinity};
    for (const row of rows) {
      const own = levelOf(row);
      if (own < found.level) found = {row, level: own};
    }
    return found;
  }

  const states = rules.map(rule => ({
    rule,
    /** It fills no sooner than this, since groups that stop only leave more room. */
    atLeast: -Infinity,
    bestUpTo: rule.improve ? -Infinity : Infinity,
    hasTriedToFit: false,
  }));

  type State = (typeof states)[number];
  const stoppedBy = claims.map((): State | null => null);

  /** Asks a rule for rows that suit a level, and keeps them if they are no worse. */
  function* ask(
    state: State,
    aim: number,
    isHeld: boolean[],
    justFit: boolean,
  ): Steps<{isBest: boolean; isBetter: boolean}> {
    const {rows, isBest, keep} = yield* state.rule.improve!(
      allAt(aim),
      isHeld,
      justFit,
    );
    const people = allAt(level);
    const fullestOf = (some: Row<Reason>[]): number =>
      greatestOf(some, row => loadOf(row, people) / row.room);
    const next = tightest(rows).level;
    const isBetter =
      next >= state.atLeast &&
      fullestOf(rows) <=
        Math.max(1, fullestOf(state.rule.rows())) * (1 + ROUNDING);
    if (isBetter) {
      keep();
      state.atLeast = next;
    }
    return {isBest, isBetter};
  }

  /** Improves a rule until it fits the level at which another is sure to stop somebody, or is at its best. */
  function* improve(state: State): Steps<void> {
    for (let goesOn = true; goesOn;) {
      const at = Math.max(level, state.atLeast);
      const sure = least(states, ({atLeast, bestUpTo}) =>
        atLeast <= bestUpTo ? atLeast : Infinity,
      );
      const sureAt =
        Math.max(level, sure?.atLeast ?? Infinity) * JUST_PAST +
        Number.MIN_VALUE;
      if (at >= sureAt || at <= state.bestUpTo || at === Infinity) return;
      const justFit = !state.hasTriedToFit && sureAt <= NEAR_LEVEL * at;
      const aim = Math.max(justFit ? sureAt : at, finest);
      const hasStopped = stops.map(stop => stop <= level);
      let {isBest, isBetter} = yield* ask(state, aim, hasStopped, justFit);

      // Groups that something else stopped may be able to make room under this rule.
      const isHeld = stoppedBy.map(by => by === state);
      if (
        isBest &&
        isFew &&
        hasStopped.some(
          (has, group) => has && !isHeld[group] && peopleAt(level, group) > 0,
        )
      ) {
        const freed = yield* ask(state, aim, isHeld, justFit);
        if (freed.isBetter)
          ({isBest} = yield* ask(state, aim, hasStopped, justFit));
        isBetter ||= freed.isBetter;
      }

      // A try that gained nothing would gain nothing again.
      state.hasTriedToFit = justFit && (isBest || state.atLeast <= at);
      if (!justFit || (isBest && isBetter && state.atLeast * suitsUpTo >= aim))
        state.bestUpTo = Math.max(aim * suitsUpTo, aim + finest);
      goesOn = isBest;
    }
  }

  /** By group: the level at which a fixed row of its own stops it. */
  const ceilings = claims.map(() => Infinity);
  for (const row of rules.flatMap(rule => (rule.improve ? [] : rule.rows()))) {
    const [group] = row.groups;
    if (row.groups.length === 1)
      ceilings[group!] = Math.min(ceilings[group!]!, levelOf(row));
  }

  /** Whether better routes are worth finding for those in a row that fills at this level. */
  const couldGain = ({groups}: Row<Reason>, at: number): boolean =>
    isFew ||
    groups.some(
      group => stops[group]! > level && ceilings[group]! > at * WORTH_GAINING,
    );

  /** Stops the groups in a full row. One with a small part in it may have other routes, and is first sent to look. */
  function stopAt({groups, each, reason}: Row<Reason>, state: State): void {
    const parts = groups.map((group, i) =>
      stops[group]! > level ? each[i]! * peopleAt(level + finest, group) : 0,
    );
    const mayLook = state.rule.improve && isFew;
    const small = mayLook ? SMALL_PART * greatestOf(parts, part => part) : 0;
    groups.forEach((group, i) => {
      if (stops[group]! <= level) return;
      if (parts[i]! < small) {
        state.bestUpTo = -Infinity;
      } else {
        stops[group] = level;
        reasons[group] = reason;
        stoppedBy[group] = state;
      }
    });
  }

  for (;;) {
    yield;
    const state = least(states, ({atLeast}) => atLeast);
    if (!state)
      return claims.map((_, group) => ({
        people: peopleAt(Infinity, group),
        reason: reasons[group]!,
      }));
    const now = tightest(state.rule.rows());
    if (now.level > state.atLeast) {
      state.atLeast = now.level;
    } else if (
      Math.max(level, now.level) > state.bestUpTo &&
      couldGain(now.row!, now.level)
    ) {
      yield* improve(state);
    } else {
      level = Math.max(level, now.level);
      stopAt(now.row!, state);
      onProgress(stops.filter(stop => stop <= level).length / stops.length);
    }
  }
}
