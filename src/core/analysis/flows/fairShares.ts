/*
 * Max–min fair shares by progressive filling. Every group grows with one level,
 * in proportion to its weight, until a row that it is in is full. The rest go on.
 */
import {least} from '../../geometry/vectors';
import {greatestOf, indexesOf, sumOf} from '../../lists';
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
  /** New rows that fit these people, or else come as near as can be, and how to keep them. Held groups need not be moved. */
  improve?: (
    people: number[],
    isHeld: boolean[],
  ) => Steps<{rows: Row<Reason>[]; keep: () => void}>;
};

export type Share<Reason> = {people: number; reason: Reason | null};

export type Filling = {
  /** No group stops below this level. */
  from: number;
  /** Levels closer than this are not told apart. */
  finest: number;
  onProgress: (share: number) => void;
};

/** With no other level to aim for, a rule tries this multiple of its own, and then its square. */
const FIRST_STRIDE = 1.3;
/** A rule aims this far past another's level, so that the other is the one that stops people. */
const JUST_PAST = 1.001;
/** A group has a slight part in a row if each of its people counts under this share of another's. */
const SLIGHT = 0.005;
/** The greatest share of a row that is left for such groups. */
const MOST_LEFT = 0.04;
export const FEW_GROUPS = 12;
/**
 * As multiples of a level: how near a rule is brought to its best, how far its rows are then taken as
 * the best after others stop, and the least gain for which better rows are sought.
 */
const CARE = {
  few: {closeness: 1.01, suitsUpTo: 1, worthGaining: 1},
  many: {closeness: 1.02, suitsUpTo: 1.1, worthGaining: 1.025},
};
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
  {from, finest, onProgress}: Filling,
): Steps<Share<Reason>[]> {
  let level = from;
  const {closeness, suitsUpTo, worthGaining} =
    CARE[claims.length > FEW_GROUPS ? 'many' : 'few'];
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

  function fullestAt(at: number, rows: Row<Reason>[]): number {
    const people = allAt(at);
    return greatestOf(rows, row => loadOf(row, people) / row.room);
  }

  const states = rules.map(rule => ({
    rule,
    /** It fills no sooner than this, since groups that stop only leave more room. */
    atLeast: -Infinity,
    bestUpTo: rule.improve ? -Infinity : Infinity,
  }));

  type State = (typeof states)[number];
  const stoppedBy = claims.map((): Rule<Reason> | null => null);

  // A group's own limits are known at once, so other rules need not be raised to each in turn.
  for (const row of rules.flatMap(rule => (rule.improve ? [] : rule.rows()))) {
    const group = row.groups[0]!;
    const at = row.groups.length === 1 ? levelOf(row) : Infinity;
    if (at === Infinity) continue;
    stops[group] = Math.max(from, at);
    reasons[group] = row.reason;
  }

  /** Asks a rule for rows that fit a level, keeps them if they are no worse, and says how full they are there. */
  function* ask(state: State, aim: number): Steps<number> {
    // Groups that something else stopped may be able to make room under this rule.
    const isHeld = stoppedBy.map(by => by === state.rule);
    const {rows, keep} = yield* state.rule.improve!(allAt(aim), isHeld);
    const next = tightest(rows).level;
    const allowed = Math.max(1, fullestAt(level, state.rule.rows()));
    if (
      next >= state.atLeast &&
      fullestAt(level, rows) <= allowed * (1 + ROUNDING)
    ) {
      keep();
      state.atLeast = next;
    }
    return fullestAt(aim, rows);
  }

  /** Raises a rule, by bisection, until another is sure to stop somebody first or it is at its best. */
  function* improve(state: State): Steps<void> {
    const reached = ({atLeast}: State): number => Math.max(level, atLeast);
    const sureAt = Math.min(
      ...states.filter(other => reached(other) <= other.bestUpTo).map(reached),
    );
    let atMost = Infinity;
    let stride = FIRST_STRIDE;
    while (state.atLeast <= sureAt && state.atLeast < Infinity) {
      const at = reached(state);
      if (atMost <= at * closeness + finest) {
        state.bestUpTo = at * suitsUpTo + finest;
        return;
      }
      const hoped = sureAt < Infinity ? sureAt * JUST_PAST : at * stride;
      const aim = Math.max(finest, Math.min(hoped, (at + atMost) / 2));
      const fullest = yield* ask(state, aim);
      // No load falls faster than the level does.
      if (state.atLeast < aim) atMost = aim / Math.max(1, fullest);
      stride *= stride;
    }
  }

  /** Whether better routes are worth finding for those in a row that fills at this level. */
  function couldGain({groups}: Row<Reason>, at: number): boolean {
    const totalAt = (each: number): number => sumOf(allAt(each), own => own);
    // What a queue's last few could gain is only what the others left over.
    if (
      groups.some(group => stoppedBy[group]?.improve) &&
      totalAt(Infinity) < totalAt(at) * worthGaining
    )
      return false;
    return groups.some(
      group => stops[group]! > Math.max(level, at * worthGaining),
    );
  }

  /** Stops the groups in a full row. */
  function stopAt(
    {groups, each, room, reason}: Row<Reason>,
    rule: Rule<Reason>,
  ): void {
    const grows = (group: number): boolean => stops[group]! > level;
    const slight =
      SLIGHT * greatestOf(groups, (group, i) => (grows(group) ? each[i]! : 0));
    // A field must not stop with its pen for the few who stand in the doorway, so the pen leaves room for them.
    const wanted = sumOf(indexesOf(groups), i =>
      each[i]! < slight && stoppedBy[groups[i]!] === null
        ? each[i]! * (claims[groups[i]!]!.most - peopleAt(level, groups[i]!))
        : 0,
    );
    const left = wanted > 0 ? Math.min(MOST_LEFT, wanted / room) : 0;
    groups.forEach((group, i) => {
      if (!grows(group) || each[i]! < slight) return;
      stops[group] = Math.max(from, level * (1 - left));
      reasons[group] = reason;
      stoppedBy[group] = rule;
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
      stopAt(now.row!, state.rule);
      onProgress(stops.filter(stop => stop <= level).length / stops.length);
    }
  }
}
