import {least} from '../../geometry/vectors';
import {greatestOf, groupBy, sumOf} from '../../lists';
import type {Steps} from '../../steps';
import {trafficOf, type Routing} from '../flows/network';
import {timesOn} from '../flows/ownTimes';
import {steadyFlows} from '../flows/steadyFlows';
import {batchesOf} from './batches';
import type {SiteTime} from './directed';
import type {ExitLost} from './figures';
import {isInTime, movingMin, tidyTime, timesAlone} from './formula';
import {bottlenecksOf} from './leaving';
import {lossOf, zonesByOpening, type Loss} from './losses';
import {problemOf, type Site} from './site';
import {peopleIn, standsOf, trapsOf, type Trap} from './traps';
import {isOverOneExit} from './waysOut';

/** A loss, and routes that avoid it. `minutes` may be long, unless it is the worst. */
export type Lost = Loss & {routing: Routing; minutes: number};

export type Losses = {
  /** Between them they lose every exit from which anybody could turn to another. */
  all: Lost[];
  /** The one that gives the longest time, unless none is worse than losing nothing. */
  worst: Lost | null;
  /** Each separate exit, the busiest first. */
  traps: Trap[];
};

/** A loss need only be shown to be no more than this much worse than the worst so far. */
const AS_BAD = 1.025;

/** Leaves out each exit whose loss only traps its own zones, since the rest go on as before. */
function withSomewhereElse(site: Site, traps: Trap[]): Trap[] {
  const standsByZone = groupBy(standsOf(site), ({zone}) => zone);
  const zonesOf = site.plan.exits.map((): number[] => []);
  site.zones.forEach(({exits}, zone) =>
    exits.forEach(exit => zonesOf[exit]!.push(zone)),
  );
  return traps.filter(({exits, stands}) => {
    const trapped = new Set(stands);
    return exits.some(
      exit =>
        site.survey.places[exit]!.gaps.length > 0 ||
        zonesOf[exit]!.some(zone =>
          standsByZone.get(zone)?.some(stand => !trapped.has(stand)),
        ),
    );
  });
}

/** The site with each separate exit closed in turn. */
export function* withEachLost(
  site: Site,
  whole: SiteTime,
  onProgress: (share: number) => void,
): Steps<Losses> {
  const {standard} = site.plan;
  const problem = problemOf(site);
  const limit = movingMin(standard);
  const users = zonesByOpening(site);
  const using = site.plan.exits.map(() => 0);
  for (const {route, people} of trafficOf(problem, whole.routing))
    using[route.exit]! += people;
  const busiestFirst = (a: Trap[], b: Trap[]): number => {
    const peopleOf = ({exits}: Trap): number =>
      sumOf(exits, exit => using[exit]!);
    return greatestOf(b, peopleOf) - greatestOf(a, peopleOf);
  };
  const traps = (yield* trapsOf(site)).filter(({section}) => section === null);
  const tried = withSomewhereElse(site, traps);
  const busiest = [...tried].sort((a, b) => busiestFirst([a], [b])).slice(0, 1);
  const pending = [
    ...busiest.map(trap => [trap]),
    ...batchesOf(
      site,
      tried.filter(trap => !busiest.includes(trap)),
    ).sort(busiestFirst),
  ];

  const all: Lost[] = [];
  let worst: Lost | null = null;
  let worstMin = whole.minutes;
  for (let done = 0; pending.length > 0;) {
    const batch = pending.shift()!;
    const loss = yield* lossOf(
      site,
      {...batch[0]!, exits: batch.flatMap(({exits}) => exits)},
      users,
      Math.min(worstMin, limit * 0.99) / site.network.minPerM,
    );
    const floorMin = greatestOf(loss.zones, (own, zone) => {
      const {population} = site.capacity[zone]!;
      return own && population > 0
        ? timesAlone(standard, own.walks, own.exitsPpm, population).floorMin
        : 0;
    });
    const isInTimeYet = Math.max(worstMin, floorMin) <= limit;
    const enough = Math.min(
      Math.max(worstMin * AS_BAD, floorMin),
      isInTimeYet ? limit : Infinity,
    );
    const {routing, answer, isBest} = yield* steadyFlows(
      {...problem, capacities: loss.capacities},
      whole.routing,
      {
        enough,
        limit: isInTimeYet && batch.length === 1 ? limit : 0,
        isWarm: true,
      },
    );
    const knownMin = Math.max(floorMin, isBest ? answer : 0);
    if (batch.length > 1 && (knownMin > worstMin || loss.strandsSome)) {
      const half = batch.length >> 1;
      pending.unshift(batch.slice(0, half), batch.slice(half));
      continue;
    }
    const lost = {...loss, routing, minutes: Math.max(answer, floorMin)};
    all.push(lost);
    if (knownMin > worstMin) [worst, worstMin] = [lost, knownMin];
    onProgress((done += batch.length) / tried.length);
  }
  return {all, worst, traps: traps.sort((a, b) => busiestFirst([a], [b]))};
}

export function* worstExitLost(
  site: Site,
  whole: SiteTime,
  {all, worst, traps}: Losses,
): Steps<ExitLost | null> {
  if (traps.length === 0) return null;
  const {plan, survey, groups} = site;
  const named = ({
    exits,
    stands,
  }: Trap): Pick<ExitLost, 'exitId' | 'exitIds' | 'trapped'> => ({
    exitId: plan.exits[least(exits, exit => -survey.places[exit]!.widthM)!]!.id,
    exitIds: exits.map(exit => plan.exits[exit]!.id),
    trapped: Math.round(peopleIn(site, stands)),
  });
  const trapping = least(
    traps.filter(({stands}) => isOverOneExit(site, stands)),
    ({stands}) => -peopleIn(site, stands),
  );
  if (trapping)
    return {
      ...named(trapping),
      tClearMin: null,
      evacuation: 'fail',
      bottleneck: null,
    };

  const minutes = Math.max(
    whole.minutes,
    greatestOf(all, lost => lost.minutes),
  );
  const tClearMin = tidyTime(minutes + plan.standard.startDelayMin);
  const passes = isInTime(plan.standard, tClearMin);
  const figures = {
    ...named(worst ?? traps[0]!),
    tClearMin,
    evacuation: passes ? 'pass' : 'fail',
  } as const;
  if (!worst) return {...figures, bottleneck: null};

  const problem = {...problemOf(site), capacities: worst.capacities};
  const {routing} = worst;
  const times = yield* timesOn(problem, routing, groups);
  const [longest] = bottlenecksOf(site, {
    problem,
    routing,
    times,
    groups,
    zoneOf: groups.of,
  });
  // Its queue is given the loss's own time, and is left out where a walk sets that.
  const setsIt = longest && longest.clearMin * AS_BAD ** 2 >= tClearMin;
  return {
    ...figures,
    bottleneck: setsIt ? {...longest, clearMin: tClearMin, passes} : null,
  };
}
