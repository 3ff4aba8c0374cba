import type {Steps} from '../../steps';
import type {Pinch} from '../evacuation/bottlenecks';
import {exitWidthOf, isInTime, timesAlone} from '../evacuation/formula';
import {watchGaps} from '../evacuation/gapCheck';
import {networkOf, type Crowd, type Network} from '../evacuation/network';
import {formulaLimit, mostInTime} from '../evacuation/permitted';
import {clearanceOf, type SharedQueue} from '../evacuation/queues';
import {crowdsOf, populationsOf, type Site} from '../evacuation/site';
import type {Fix} from '../results';
import {ceilDecimal} from '../rounding';
import {admitFewer} from './admitFewer';

/** Past this, a second exit is the answer and not a wider one. */
const WIDEST_EXIT_M = 30;
const MOST_TRIES = 5;
/** Showing that an even cut works costs far more than finding the least one. */
const MOST_SHARING_EVENLY = 50;

type Trial = {passes: boolean; queue: SharedQueue | undefined};

/** Works the whole site out again, to see whether these zones then clear in time. */
function* attempt(
  site: Site,
  network: Network,
  people: number[],
  zones: number[],
): Steps<Trial> {
  const {queues, byZone} = yield* clearanceOf(
    watchGaps(network),
    crowdsOf(site, people),
  );
  const late = zones.find(zone => {
    const departure = byZone.get(zone);
    if (!departure) return false;
    const widthM = exitWidthOf(network, site.walks[zone]!);
    const {tClearMin} = timesAlone(
      network,
      departure.crowd.way,
      widthM,
      people[zone]!,
    );
    return !isInTime(network, Math.max(departure.minutes, tClearMin));
  });
  return {
    passes: late === undefined,
    queue: queues.find(({departures}) =>
      departures.some(({crowd}) => crowd.zone === late),
    ),
  };
}

function* widening(
  site: Site,
  {zones, openings, bottleneck}: Pinch,
): Steps<Fix[]> {
  const {plan, survey, network} = site;
  const {flowRatePpmPerM, targetClearMin} = plan.standard;
  const walksMin = new Map<number, number>();
  for (const zone of zones) {
    for (const {walks} of site.walks[zone]!.way!.parts) {
      for (const {place, atLeastM} of walks) {
        const exit = network.exitOf.get(place)!;
        walksMin.set(
          exit,
          Math.min(walksMin.get(exit) ?? Infinity, atLeastM * network.minPerM),
        );
      }
    }
  }
  const widestM = (exit: number): number =>
    Math.min(WIDEST_EXIT_M, survey.places[exit]!.gaps[0]?.widthM ?? Infinity);
  const [exit] = openings
    .filter(
      i =>
        walksMin.get(i)! < targetClearMin && plan.exits[i]!.widthM < widestM(i),
    )
    .sort((a, b) => walksMin.get(a)! - walksMin.get(b)!);
  if (exit === undefined) return [];

  const widthsM = plan.exits.map(({widthM}) => widthM);
  let {clearMin, widthM: queueWidthM} = bottleneck;
  // Each estimate errs narrow, so the first width that works is the least.
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const moreM =
      ((clearMin - targetClearMin) * queueWidthM) /
      (targetClearMin - walksMin.get(exit)!);
    const widthM = ceilDecimal(
      widthsM[exit]! + Math.max(moreM - 1e-6, 1e-6),
      1,
    );
    if (widthM > widestM(exit)) break;
    widthsM[exit] = widthM;
    const wider = networkOf(survey, widthsM, plan.standard);
    const {passes, queue} = yield* attempt(
      site,
      wider,
      populationsOf(site),
      zones,
    );
    if (passes) {
      return [
        {
          kind: 'widen',
          target: {list: 'exits', id: plan.exits[exit]!.id},
          widthM,
        },
      ];
    }
    if (!queue?.full.some(({opening}) => opening === exit)) break;
    clearMin = queue.minutes;
    const full = new Set(queue.full.map(({opening}) => opening));
    queueWidthM = Array.from(full).reduce(
      (sum, i) => sum + wider.capacities[i]! / flowRatePpmPerM,
      0,
    );
  }
  return [];
}

function* thinning(site: Site, {zones}: Pinch): Steps<Fix[]> {
  const {network} = site;
  const all = crowdsOf(site, populationsOf(site));
  const inQueue = new Set(zones);
  const own = all.filter(({zone}) => inQueue.has(zone));
  const watch = watchGaps(network);
  const mostOf = function* (crowds: Crowd[]): Steps<number[]> {
    const capped = crowds.map(crowd => ({
      ...crowd,
      people: Math.min(crowd.people, formulaLimit(site, crowd.zone)),
    }));
    return (yield* watch([mostInTime(network, capped)]))[0]!;
  };
  // The queue's own zones if that is enough, or else whoever must go for all to clear.
  for (const crowds of own.length < all.length ? [own, all] : [all]) {
    let limits = yield* mostOf(crowds);
    if (crowds.length > 1 && crowds.length <= MOST_SHARING_EVENLY) {
      const even = evenly(
        crowds.map(({people}) => people),
        sum(limits),
      );
      const kept = yield* mostOf(
        crowds.map((crowd, i) => ({...crowd, people: even[i]!})),
      );
      if (sum(kept) >= sum(even)) limits = even;
    }
    const {fix, people} = admitFewer(
      site,
      new Map(crowds.map(({zone}, i) => [zone, limits[i]!])),
    );
    if (crowds === all || (yield* attempt(site, network, people, zones)).passes)
      return [fix];
  }
  return [];
}

const sum = (numbers: number[]): number => numbers.reduce((a, b) => a + b, 0);

/** Whole numbers that add up to the total, in the proportions given. */
function evenly(sizes: number[], total: number): number[] {
  const whole = sum(sizes);
  let sofar = 0;
  return sizes.map(size => {
    const before = Math.round((sofar * total) / whole);
    sofar += size;
    return Math.round((sofar * total) / whole) - before;
  });
}

/** Only fixes that were tried and seen to work. */
export function* queueFixes(site: Site, pinch: Pinch): Steps<Fix[]> {
  return [...(yield* widening(site, pinch)), ...(yield* thinning(site, pinch))];
}
