import {createComponents} from '../../geometry/components';
import {distinct, groupBy, sumOf} from '../../lists';
import {trafficOf, type Problem, type Traffic} from './network';
import {FULL, type Groups, type Schedule} from './ownTimes';
import {flowsOf, trafficThrough} from './tally';

/** Full openings, side by side, that set the time of some groups. Nobody is counted twice. */
export type Queue = {openings: number[]; groups: number[]; traffic: Traffic[]};

/** How much less full a preferred opening may be, and still name the queue. */
const PREFERENCE = 0.01;
/** Groups whose times are this close wait together. */
const SAME_TIME = 1.05;
/** A group with less than this share in an opening, and of itself there, only passes by. */
const STRAY = 0.02;

/** Of openings that are about as full, those that `isPreferred` name the queue. */
export function queuesOf(
  problem: Problem,
  {routing, times}: Schedule,
  groups: Groups,
  isPreferred: (opening: number) => boolean,
): Queue[] {
  const traffic = trafficOf(problem, routing);
  const groupOf = ({source}: Traffic): number => groups.of[source]!;
  const peopleOf = (some: Traffic[]): number =>
    sumOf(some, ({people}) => people);
  const sizes = new Array<number>(groups.count).fill(0);
  for (const each of traffic) sizes[groupOf(each)]! += each.people;

  const fullness = flowsOf(
    problem,
    traffic,
    source => times[groups.of[source]!]!,
  ).map((flow, opening) => flow / problem.capacities[opening]!);
  const rankOf = (opening: number): number =>
    fullness[opening]! + (isPreferred(opening) ? PREFERENCE : 0);
  const through = trafficThrough(
    traffic,
    fullness.map(own => own >= FULL),
  );
  const timeOf = (each: Traffic): number => times[groupOf(each)]!;
  const full = [...through]
    .sort(([a], [b]) => rankOf(b) - rankOf(a))
    .map(([opening, passing]) => {
      // It stays full until more than a few of its people are out.
      let few = (1 - FULL) * peopleOf(passing);
      const last = passing
        .slice()
        .sort((a, b) => timeOf(a) - timeOf(b))
        .find(({people}) => (few -= people) <= 0)!;
      return {opening, passing, untilMin: timeOf(last)};
    });

  // A small group that mostly stands in longer queues waits as long as the shortest of them.
  const outlasted = new Map<Traffic, number>();
  for (const {passing, untilMin} of full) {
    for (const each of passing)
      if (untilMin > timeOf(each) * SAME_TIME) outlasted.set(each, untilMin);
  }
  const waits = times.slice();
  for (const [group, own] of groupBy([...outlasted.keys()], groupOf)) {
    if (peopleOf(own) > sizes[group]! / 2)
      waits[group] = Math.min(...own.map(each => outlasted.get(each)!));
  }

  const counted = new Set<Traffic>();
  const together = createComponents(groups.count);
  const queues: Queue[] = [];
  for (const {opening, passing, untilMin} of full) {
    const all = peopleOf(passing);
    const users = [...groupBy(passing, groupOf)].filter(
      ([group, own]) => peopleOf(own) >= STRAY * Math.min(all, sizes[group]!),
    );
    // Those with a longer time were held up elsewhere, and those with a shorter have another way.
    const held = users.filter(
      ([group]) =>
        waits[group]! <= untilMin * SAME_TIME &&
        untilMin <= waits[group]! * SAME_TIME,
    );
    const waiting = distinct(held.flatMap(([, own]) => own));
    const fresh = waiting.filter(each => !counted.has(each));
    // One that mostly passes people who are counted already is in line with another.
    if (peopleOf(fresh) <= peopleOf(waiting) / 2) continue;
    for (const each of fresh) counted.add(each);
    for (const [group] of held) together.join(group, held[0]![0]);
    queues.push({
      openings: [opening],
      groups: held.map(([group]) => group),
      traffic: fresh,
    });
  }
  // Those who only pass by one opening still count, if their group waits at another beside it.
  for (const queue of queues) {
    for (const each of through.get(queue.openings[0]!)!) {
      if (counted.has(each)) continue;
      if (together.of(groupOf(each)) !== together.of(queue.groups[0]!))
        continue;
      counted.add(each);
      queue.traffic.push(each);
    }
  }
  return [
    ...groupBy(queues, queue => together.of(queue.groups[0]!)).values(),
  ].map(parts => ({
    openings: parts.flatMap(part => part.openings),
    groups: distinct(parts.flatMap(part => part.groups)).sort((a, b) => a - b),
    traffic: parts.flatMap(part => part.traffic),
  }));
}
