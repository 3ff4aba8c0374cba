import {least} from '../../geometry/vectors';
import {greatestOf, groupBy, sumOf} from '../../lists';
import type {Steps} from '../../steps';
import {trafficOf, type Routing} from '../flows/network';
import {timesOn} from '../flows/ownTimes';
import {steadyFlows} from '../flows/steadyFlows';
import {batchesOf} from './batches';
import type {SiteTime} from './directed';
import type {ExitLost} from './figures';
import {isInTime, movingMin, timesAlone, withDelay} from './formula';
import {bottlenecksOf} from './leaving';
import {lossOf, zonesByOpening, type Loss} from './losses';
import {problemOf, type Site} from './site';
import {peopleIn, standsOf, trapsOf, type Trap} from './traps';
import {isOverOneExit} from './waysOut';

/** A loss, and routes that avoid it. `minutes` may be long unless `isBest`. */
export type Lost = Loss & {routing: Routing; minutes: number; isBest: boolean};

/** Exits that are lost together, and what is known of that. */
type Trial = {batch: Trap[]; lost?: Lost};

export type Losses = {
  /** Between them they lose every exit from which anybody could turn to another. */
  trials: Trial[];
  /** The one that is known to give the longest time, if any is worse than losing nothing. */
  worst: Lost | null;
  /** Each separate exit, the busiest first. */
  traps: Trap[];
};

export const lostIn = ({trials}: Losses): Lost[] =>
  trials.flatMap(({lost}) => lost ?? []);

/** From this many losses on, many are nearly as bad as the worst, and each is worked out less finely. */
const MANY_LOSSES = 8;

export const amountOf = ({length}: unknown[]): 'few' | 'many' =>
  length < MANY_LOSSES ? 'few' : 'many';

/** A loss need only be shown to be no more than this much worse than the worst so far. */
const AS_BAD = {few: 1.01, many: 1.025};
/** Under the share of the target that permitted occupancy plans for. */
const SAFELY_IN_TIME = 0.99;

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

/** The losses to try, with none tried yet. */
export function* lossesOf(site: Site, whole: SiteTime): Steps<Losses> {
  const using = site.plan.exits.map(() => 0);
  for (const {route, people} of trafficOf(problemOf(site), whole.routing))
    using[route.exit]! += people;
  const peopleOf = ({exits}: Trap): number =>
    sumOf(exits, exit => using[exit]!);
  const traps = (yield* trapsOf(site)).filter(({section}) => section === null);
  const tried = withSomewhereElse(site, traps);
  const busiest = least(tried, trap => -peopleOf(trap));
  const batches = batchesOf(
    site,
    tried.filter(trap => trap !== busiest),
  ).sort((a, b) => greatestOf(b, peopleOf) - greatestOf(a, peopleOf));
  return {
    trials: (busiest ? [[busiest], ...batches] : []).map(batch => ({batch})),
    worst: null,
    traps: traps.sort((a, b) => peopleOf(b) - peopleOf(a)),
  };
}

/**
 * Closes each separate exit in turn. For the verdict it is enough to show that each
 * loss meets the target, or to find one that does not. The worst takes more work.
 */
export function* tryLosses(
  site: Site,
  whole: SiteTime,
  losses: Losses,
  sought: 'verdict' | 'worst',
  onProgress: (share: number) => void,
): Steps<Losses> {
  const {standard} = site.plan;
  const problem = problemOf(site);
  const limit = movingMin(standard);
  const passes = (minutes: number): boolean =>
    isInTime(standard, withDelay(standard, minutes));
  // A walk that is shorter than this changes neither the time nor the verdict.
  const harmlessM =
    Math.min(whole.minutes, limit * SAFELY_IN_TIME) / site.network.minPerM;
  const users = zonesByOpening(site);
  const done: Trial[] = [];
  const pending = [...losses.trials];
  let {worst} = losses;
  let worstMin = worst?.isBest ? worst.minutes : whole.minutes;

  while (pending.length > 0 && (sought === 'worst' || passes(worstMin))) {
    const {batch, lost: known} = pending.shift()!;
    const loss =
      known ??
      (yield* lossOf(
        site,
        {...batch[0]!, exits: batch.flatMap(({exits}) => exits)},
        users,
        harmlessM,
      ));
    const floorMin = greatestOf(loss.zones, (own, zone) => {
      const {population} = site.capacity[zone]!;
      return own && population > 0
        ? timesAlone(standard, own.walks, own.exitsPpm, population).floorMin
        : 0;
    });

    // The search may stop at any time that can be neither the worst nor the first to fail.
    const isInTimeYet = passes(Math.max(worstMin, floorMin));
    const asBad =
      sought === 'worst' ? worstMin * AS_BAD[amountOf(losses.trials)] : limit;
    const enough = Math.min(
      Math.max(asBad, floorMin),
      isInTimeYet ? limit : Infinity,
    );

    let lost = known;
    if (!lost || !(lost.isBest || lost.minutes <= enough)) {
      const {routing, answer, isBest} = yield* steadyFlows(
        {...problem, capacities: loss.capacities},
        known?.routing ?? whole.routing,
        {
          enough,
          limit: isInTimeYet && batch.length === 1 ? limit : 0,
          isWarm: true,
        },
      );
      const minutes = Math.max(answer, floorMin);
      lost = {
        ...(known && known.minutes < minutes
          ? known
          : {...loss, routing, minutes}),
        isBest: isBest || answer <= floorMin,
      };
    }

    // Exits that do harm together are tried again, half at a time.
    const doesHarm =
      lost.minutes > Math.min(asBad, passes(worstMin) ? limit : Infinity);
    if (batch.length > 1 && (doesHarm || loss.strandsSome)) {
      const half = batch.length >> 1;
      pending.unshift(
        {batch: batch.slice(0, half)},
        {batch: batch.slice(half)},
      );
      continue;
    }
    done.push({batch, lost});
    const atLeastMin = lost.isBest ? lost.minutes : floorMin;
    if (batch.length === 1 && atLeastMin > worstMin)
      [worst, worstMin] = [lost, atLeastMin];
    onProgress(done.length / (done.length + pending.length));
  }
  return {...losses, trials: done.concat(pending), worst};
}

export function* worstExitLost(
  site: Site,
  whole: SiteTime,
  losses: Losses,
): Steps<ExitLost | null> {
  const {worst, traps} = losses;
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
    greatestOf(lostIn(losses), lost => lost.minutes),
  );
  const tClearMin = withDelay(plan.standard, minutes);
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
  const setsIt = longest && longest.clearMin * AS_BAD.many ** 2 >= tClearMin;
  return {
    ...figures,
    bottleneck: setsIt ? {...longest, clearMin: tClearMin, passes} : null,
  };
}
