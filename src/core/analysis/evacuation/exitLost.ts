import {least} from '../../geometry/vectors';
import {greatestOf, sumOf} from '../../lists';
import type {Steps} from '../../steps';
import {trafficOf, type Routing} from '../flows/network';
import {timesOn} from '../flows/ownTimes';
import {steadyFlows} from '../flows/steadyFlows';
import type {SiteTime} from './directed';
import type {ExitLost} from './figures';
import {isInTime, movingMin, tidyTime, timesAlone} from './formula';
import {bottlenecksOf} from './leaving';
import {lossOf, zonesByOpening, type Loss} from './losses';
import {problemOf, type Site} from './site';
import {peopleIn, trapsOf, type Trap} from './traps';
import {isOverOneExit} from './waysOut';

/** A loss, and routes that avoid it. `minutes` may be long, unless it is the worst. */
export type Lost = Loss & {routing: Routing; minutes: number};

/** A loss need only be shown to be no more than this much worse than the worst so far. */
const AS_BAD = 1.02;

/** The site with each separate exit closed in turn, worst first. */
export function* withEachLost(
  site: Site,
  whole: SiteTime,
  onProgress: (share: number) => void,
): Steps<Lost[]> {
  const {standard} = site.plan;
  const problem = problemOf(site);
  const limit = movingMin(standard);
  const users = zonesByOpening(site);
  const using = site.plan.exits.map(() => 0);
  for (const {route, people} of trafficOf(problem, whole.routing))
    using[route.exit]! += people;
  const traps = (yield* trapsOf(site))
    .filter(({section}) => section === null)
    .map(trap => ({trap, people: sumOf(trap.exits, exit => using[exit]!)}))
    .sort((a, b) => b.people - a.people);

  const all: Lost[] = [];
  let worst = {minutes: whole.minutes, index: 0};
  for (const {trap} of traps) {
    const enoughM =
      Math.min(worst.minutes, limit * 0.99) / site.network.minPerM;
    const loss = yield* lossOf(site, trap, users, enoughM);
    const floorMin = greatestOf(loss.zones, (own, zone) => {
      const {population} = site.capacity[zone]!;
      return own && population > 0
        ? timesAlone(standard, own.walks, own.exitsPpm, population).floorMin
        : 0;
    });
    const asBad = Math.max(worst.minutes * AS_BAD, floorMin);
    const enough =
      Math.max(worst.minutes, floorMin) <= limit
        ? Math.min(asBad, limit)
        : asBad;
    const {routing, answer, isBest} = yield* steadyFlows(
      {...problem, capacities: loss.capacities},
      whole.routing,
      {enough, limit: worst.minutes <= limit ? limit : 0, isWarm: true},
    );
    const knownMin = Math.max(floorMin, isBest ? answer : 0);
    if (knownMin > worst.minutes)
      worst = {minutes: knownMin, index: all.length};
    all.push({
      ...loss,
      routing,
      minutes: Math.max(answer, floorMin, whole.minutes),
    });
    onProgress(all.length / traps.length);
  }
  return all.splice(worst.index, 1).concat(all);
}

export function* worstExitLost(
  site: Site,
  all: Lost[],
): Steps<ExitLost | null> {
  const [first] = all;
  if (!first) return null;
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
    all.filter(({stands}) => isOverOneExit(site, stands)),
    ({stands}) => -peopleIn(site, stands),
  );
  if (trapping) {
    return {
      ...named(trapping),
      tClearMin: null,
      evacuation: 'fail',
      bottleneck: null,
    };
  }
  const tClearMin = tidyTime(
    greatestOf(all, ({minutes}) => minutes) + plan.standard.startDelayMin,
  );
  const problem = {...problemOf(site), capacities: first.capacities};
  const times = yield* timesOn(problem, first.routing, groups);
  const [longest] = bottlenecksOf(site, {
    problem,
    routing: first.routing,
    times,
    groups,
    zoneOf: groups.of,
  });
  const passes = isInTime(plan.standard, tClearMin);
  return {
    ...named(first),
    tClearMin,
    evacuation: passes ? 'pass' : 'fail',
    // Its queue is given the loss's own time, and is left out where a walk sets that.
    bottleneck:
      longest && longest.clearMin * 1.05 >= tClearMin
        ? {...longest, clearMin: tClearMin, passes}
        : null,
  };
}
