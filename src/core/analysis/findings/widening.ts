import type {Steps} from '../../steps';
import type {Pinch} from '../evacuation/bottlenecks';
import {networkOf} from '../evacuation/network';
import {populationsOf, type Site} from '../evacuation/site';
import type {Fix} from '../results';
import {ceilDecimal, floorDecimal} from '../rounding';
import {attempt, isLarge} from './attempt';

/** Past this, a second exit is the answer and not a wider one. */
const WIDEST_EXIT_M = 30;
const MOST_ESTIMATES = 5;
const MOST_EXITS = 3;

type Candidate = {exit: number; walkMin: number; widestM: number};

/** The queue's exits that have room to grow, nearest first. */
function candidatesOf(
  {plan, network, walks}: Site,
  {zones, openings}: Pinch,
): Candidate[] {
  const all = zones.flatMap(zone =>
    walks[zone]!.way!.parts.flatMap(part => part.walks),
  );
  return openings
    .filter(opening => opening < plan.exits.length)
    .map(exit => {
      const place = network.places[exit]!;
      const nearestM = all.reduce(
        (least, walk) =>
          walk.place === place ? Math.min(least, walk.atLeastM) : least,
        Infinity,
      );
      const widestM = Math.min(
        WIDEST_EXIT_M,
        place.gaps[0]?.widthM ?? Infinity,
      );
      return {exit, walkMin: nearestM * network.minPerM, widestM};
    })
    .filter(({walkMin}) => walkMin < plan.standard.targetClearMin)
    .sort((a, b) => a.walkMin - b.walkMin);
}

/** To 0.1 m. Null if this exit alone cannot do it. */
function* leastWidth(
  site: Site,
  {zones, bottleneck}: Pinch,
  {exit, walkMin, widestM}: Candidate,
  isThorough: boolean,
): Steps<number | null> {
  const {plan, survey} = site;
  const {targetClearMin} = plan.standard;
  const widthsM = plan.exits.map(({widthM}) => widthM);
  const attemptAt = (widthM: number): ReturnType<typeof attempt> => {
    widthsM[exit] = widthM;
    return attempt(
      site,
      networkOf(survey, widthsM, plan.standard),
      populationsOf(site),
      zones,
    );
  };

  let failsAtM = widthsM[exit]!;
  let {clearMin, widthM: queueWidthM} = bottleneck;
  for (let tries = 0; tries < MOST_ESTIMATES; tries++) {
    const moreM =
      ((clearMin - targetClearMin) * queueWidthM) / (targetClearMin - walkMin);
    let widthM = ceilDecimal(failsAtM + Math.max(moreM - 1e-6, 1e-6), 1);
    if (widthM > widestM) break;
    const {passes, queue} = yield* attemptAt(widthM);
    if (passes) {
      // The estimate is seldom too wide, so try one step less before halving.
      for (
        let lessM = floorDecimal(widthM - 0.05, 1);
        isThorough && lessM > failsAtM;
      ) {
        if ((yield* attemptAt(lessM)).passes) widthM = lessM;
        else failsAtM = lessM;
        lessM = floorDecimal((failsAtM + widthM) / 2, 1);
      }
      return widthM;
    }
    if (!queue?.full.includes(exit)) break;
    failsAtM = widthM;
    clearMin = queue.minutes;
    queueWidthM = queue.full.reduce(
      (sum, i) => sum + (widthsM[i] ?? site.network.widthsM[i] ?? 0),
      0,
    );
  }
  return null;
}

/** The least widening of one exit that ends a queue in time. */
export function* widening(site: Site, pinch: Pinch): Steps<Fix[]> {
  const {exits} = site.plan;
  const isThorough = !isLarge(site);
  for (const candidate of candidatesOf(site, pinch).slice(
    0,
    isThorough ? MOST_EXITS : 1,
  )) {
    const widthM = yield* leastWidth(site, pinch, candidate, isThorough);
    if (widthM !== null) {
      return [
        {
          kind: 'widen',
          target: {list: 'exits', id: exits[candidate.exit]!.id},
          widthM,
        },
      ];
    }
  }
  return [];
}
