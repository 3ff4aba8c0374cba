import type {Steps} from '../../steps';
import {loadOf, type Row, type Rule} from './fairShares';
import {openRoutes} from './members';
import {trafficOf, type Problem, type Routing} from './network';
import {withRoutesKept, type Groups} from './ownTimes';
import {steadyFlows} from './steadyFlows';
import {flowsOf, leftMin} from './tally';

/** A group that has stopped keeps its routes once it passes an opening that such groups fill this far. */
const NEARLY_FULL = 0.9;
const OVERFULL = 1 + 1e-5;

export type FlowTerms<Reason> = {
  groups: Groups;
  withinMin: number;
  reason: Reason;
  /** The share of its room that the rule gives up once at its best, so that rules much like it are easily met. */
  margin?: number;
};

export type FlowRule<Reason> = Rule<Reason> & {
  /**
   * Only watched openings have rows. If these people overfill another, it gets one, and this is false.
   * One with a row is overfull only by what a plan that passes has of the room to spare.
   */
  bears: (people: number[]) => Steps<boolean>;
};

/** That everybody gets out in time, as a rule for `fairShares`. `shares.people` is each source's share of its group. */
export function* flowRule<Reason>(
  shares: Problem,
  start: Routing,
  {groups, withinMin, reason, margin = 0}: FlowTerms<Reason>,
): Steps<FlowRule<Reason>> {
  const {capacities, watch} = shares;
  const problemFor = (people: number[]): Problem => ({
    ...shares,
    people: shares.people.map(
      (share, source) => share * people[groups.of[source]!]!,
    ),
  });

  /** A group's sources come one after another. */
  function* linesOf(routing: Routing, spare: number) {
    const rows = new Map<number, Row<Reason>>();
    for (let source = 0; source < routing.length; source++) {
      if (source % 256 === 255) yield;
      const group = groups.of[source]!;
      const own = routing[source]!;
      for (let r = 0; r < own.length; r++) {
        const {route, share} = own[r]!;
        const each =
          (shares.people[source]! * share) / leftMin(withinMin, route);
        const openings = watch.on(route);
        for (let i = 0; i < openings.length; i++) {
          const opening = openings[i]!;
          const row = rows.get(opening);
          if (!row) {
            const room = capacities[opening]! * (1 - spare);
            rows.set(opening, {groups: [group], each: [each], room, reason});
          } else if (row.groups[row.groups.length - 1] === group) {
            row.each[row.each.length - 1]! += each;
          } else {
            row.groups.push(group);
            row.each.push(each);
          }
        }
      }
    }
    return {
      routing,
      spare,
      rows: [...rows.values()],
      watched: watch.openings.length,
    };
  }

  let kept = yield* linesOf(yield* openRoutes(shares, start), 0);
  return {
    rows: () => kept.rows,
    *bears(people) {
      const traffic = trafficOf(problemFor(people), kept.routing);
      const fullness = flowsOf(shares, traffic, () => withinMin).map(
        (flow, opening) => flow / capacities[opening]!,
      );
      yield;
      if (!fullness.some(own => own > OVERFULL)) return true;
      watch.addFullest(
        traffic.map(({route}) => route),
        fullness,
        OVERFULL,
      );
      const unseen = watch.openings.slice(kept.watched);
      if (!unseen.some(opening => fullness[opening]! > OVERFULL)) return true;
      kept = yield* linesOf(kept.routing, kept.spare);
      return false;
    },
    *improve(people, isHeld) {
      const stopped = people.map((own, group) => (isHeld[group] ? own : 0));
      const keepsRoutes = people.map(() => false);
      for (const row of kept.rows) {
        if (loadOf(row, stopped) < NEARLY_FULL * row.room) continue;
        for (const group of row.groups) keepsRoutes[group] = isHeld[group]!;
      }
      const problem = problemFor(people);
      const {routing, isBest} = yield* steadyFlows(
        keepsRoutes.includes(true)
          ? withRoutesKept(problem, kept.routing, source =>
              keepsRoutes[groups.of[source]!] ? withinMin : 0,
            )
          : problem,
        kept.routing,
        {withinMin, enough: 1, isWarm: true},
      );
      const next = yield* linesOf(
        routing,
        isBest && !keepsRoutes.includes(true) ? margin : 0,
      );
      return {rows: next.rows, keep: () => void (kept = next)};
    },
  };
}
