import type {Steps} from '../../steps';
import {loadOf, type Row, type Rule} from './fairShares';
import {trafficOf, type Problem, type Routing} from './network';
import {withRoutesKept, type Groups} from './ownTimes';
import {steadyFlows} from './steadyFlows';
import {createPicker, flowsOf, NO_TIME_MIN} from './tally';

/** A group that has stopped keeps its routes once it passes an opening that such groups fill this far. */
const NEARLY_FULL = 0.9;

export type FlowTerms<Reason> = {
  groups: Groups;
  /** By group. */
  most: number[];
  withinMin: number;
  reason: Reason;
  /** The first routes are worked at until the most people overfill nothing by more than this. */
  enough?: number;
};

/** That everybody gets out in time, as a rule for `fairShares`. `shares.people` is each source's share of its group. */
export function* flowRule<Reason>(
  shares: Problem,
  start: Routing,
  {groups, most, withinMin, reason, enough = Infinity}: FlowTerms<Reason>,
): Steps<Rule<Reason> & {routing: () => Routing}> {
  const {capacities} = shares;
  const problemFor = (people: number[]): Problem => ({
    ...shares,
    people: shares.people.map(
      (share, source) => share * people[groups.of[source]!]!,
    ),
  });

  /** A row for each opening that could fill. A group's sources come one after another. */
  function* rowsOf(routes: Routing): Steps<Row<Reason>[]> {
    yield;
    const traffic = trafficOf(problemFor(most), routes);
    const couldFill = flowsOf(shares, traffic, () => withinMin).map(
      (flow, opening) => flow > capacities[opening]!,
    );
    yield;
    const pick = createPicker(couldFill);
    const rows = new Array<Row<Reason> | undefined>(capacities.length);
    const all: Row<Reason>[] = [];
    for (let t = 0; t < traffic.length; t++) {
      if (t % 512 === 0) yield;
      const {source, route, people} = traffic[t]!;
      const group = groups.of[source]!;
      const each =
        people /
        most[group]! /
        Math.max(NO_TIME_MIN, withinMin - route.walkMin);
      const openings = pick(route);
      for (let i = 0; i < openings.length; i++) {
        let row = rows[openings[i]!];
        if (!row) {
          row = rows[openings[i]!] = {
            groups: [],
            each: [],
            room: capacities[openings[i]!]!,
            reason,
          };
          all.push(row);
        }
        const last = row.groups.length - 1;
        if (last >= 0 && row.groups[last] === group) {
          row.each[last]! += each;
        } else {
          row.groups.push(group);
          row.each.push(each);
        }
      }
    }
    return all;
  }

  let {routing} = yield* steadyFlows(problemFor(most), start, {
    withinMin,
    enough,
    isWarm: true,
  });
  const rule: Rule<Reason> & {routing: () => Routing} = {
    rows: yield* rowsOf(routing),
    routing: () => routing,
    *improve(people, hasStopped, justFit) {
      const stopped = people.map((own, group) => (hasStopped[group] ? own : 0));
      const keepsRoutes = people.map(() => false);
      for (const row of rule.rows) {
        if (loadOf(row, stopped) < NEARLY_FULL * row.room) continue;
        for (const group of row.groups) keepsRoutes[group] = hasStopped[group]!;
      }
      const solution = yield* steadyFlows(
        withRoutesKept(problemFor(people), routing, source =>
          keepsRoutes[groups.of[source]!] ? withinMin : 0,
        ),
        routing,
        {withinMin, enough: justFit ? 1 : 0, isWarm: true},
      );
      return {
        rows: yield* rowsOf(solution.routing),
        isBest: solution.isBest,
        keep: () => void (routing = solution.routing),
      };
    },
  };
  return rule;
}
