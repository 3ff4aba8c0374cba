import type {Steps} from '../../steps';
import type {Row, Rule} from './fairShares';
import {trafficOf, type Problem, type Routing} from './network';
import {roomLeft, type Groups} from './ownTimes';
import {steadyFlows} from './steadyFlows';

/** A group that has stopped keeps its routes once it passes an opening that such groups fill this far. */
const NEARLY_FULL = 0.9;

/**
 * That everybody gets out in time, as a rule for `fairShares`. `shares.people`
 * is each source's share of its group, and `most` is by group.
 */
export function* flowRule<Reason>(
  shares: Problem,
  groups: Groups,
  most: number[],
  start: Routing,
  withinMin: number,
  reason: Reason,
): Steps<Rule<Reason>> {
  const {capacities} = shares;
  const problemFor = (people: number[]): Problem => ({
    ...shares,
    people: shares.people.map(
      (share, source) => share * people[groups.of[source]!]!,
    ),
  });

  /** A row for each opening that could fill. A group's sources come one after another. */
  function* rowsOf(routes: Routing): Steps<Row<Reason>[]> {
    const rows = new Array<Row<Reason> | undefined>(capacities.length);
    const all: Row<Reason>[] = [];
    for (let source = 0; source < routes.length; source++) {
      if (source % 256 === 0) yield;
      const group = groups.of[source]!;
      if (most[group] === 0) continue;
      for (const {
        route: {openings, walkMin},
        share,
      } of routes[source]!) {
        const flow =
          (share * shares.people[source]!) /
          Math.max(1e-9, withinMin - walkMin);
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
            row.each[last]! += flow;
          } else {
            row.groups.push(group);
            row.each.push(flow);
          }
        }
      }
    }
    return all.filter(row => loadOf(row, most) > row.room);
  }

  let {routing} = yield* steadyFlows(problemFor(most), start, {
    withinMin,
    enough: Infinity,
  });
  let rows = yield* rowsOf(routing);
  return {
    rows,
    *improve(people, hasStopped, justFit) {
      const stopped = people.map((own, group) => (hasStopped[group] ? own : 0));
      const pinned = people.map(() => 0);
      for (const row of rows) {
        if (loadOf(row, stopped) < NEARLY_FULL * row.room) continue;
        for (const group of row.groups) pinned[group] = stopped[group]!;
      }
      const solution = yield* steadyFlows(
        {
          ...problemFor(people.map((own, group) => own - pinned[group]!)),
          capacities: roomLeft(
            capacities,
            trafficOf(problemFor(pinned), routing),
            () => withinMin,
          ),
        },
        routing,
        {withinMin, enough: justFit ? 1 : 0, isWarm: true},
      );
      const next = yield* rowsOf(solution.routing);
      return {
        rows: next,
        isBest: solution.isBest,
        keep() {
          routing = solution.routing;
          rows = next;
        },
      };
    },
  };
}

function loadOf({groups, each}: Row<unknown>, people: number[]): number {
  let load = 0;
  for (let i = 0; i < groups.length; i++)
    load += each[i]! * people[groups[i]!]!;
  return load;
}
