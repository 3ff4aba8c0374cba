import {linkSegments} from '../../geometry/closest';
import type {Steps} from '../../steps';
import type {ExitPlace} from '../walking/exitPlace';
import type {Gap} from '../walking/gaps';
import type {ExitWalk} from '../walking/zoneWalks';
import {exitWidthOf, isPastLimit, timesAlone} from './formula';
import type {GapWatch} from './gapCheck';
import type {Crowd} from './network';
import type {Clearance} from './queues';
import type {Router} from './router';
import {firstMix, soonest} from './share';
import type {Site} from './site';

/** An exit, and the gaps that are shut with it although the site's walks may use them. */
export type Lost = {exit: number; place: ExitPlace; gaps: Gap[]};
/** Times below the one that the caller already has need not be exact. */
export type Loss = {minutes: number; pastTravelLimit: boolean};

const TOUCH_M = 1e-3;

/** Whether a measured walk is no longer open. */
function isBarred({place, gaps}: Lost, walk: ExitWalk): boolean {
  if (walk.place === place) return true;
  if (gaps.length === 0) return false;
  const points = walk.points();
  return gaps.some(({a, b}) =>
    points.some(
      (to, i) =>
        i > 0 && linkSegments(points[i - 1]!, to, a, b).length < TOUCH_M,
    ),
  );
}

function travelWithout(lost: Lost, walks: ExitWalk[]): number {
  let travelM = Infinity;
  for (let i = 0; i < walks.length && walks[i]!.atLeastM < travelM; i++) {
    const walk = walks[i]!;
    if (walk.place === lost.place) continue;
    walk.measure?.();
    if (!isBarred(lost, walk)) travelM = Math.min(travelM, walk.lengthM);
  }
  return travelM;
}

/** Whether quick bounds show that the zone alone needs no more than this time. */
function isSurelyWithin(
  {network, walks}: Site,
  {zone, people, way}: Crowd,
  lost: Lost,
  minutes: number,
): boolean {
  if (way.parts.length > 1) return false;
  const own = way.parts[0]!.walks;
  const lostWalk = own.find(({place}) => place === lost.place);
  const travelM = travelWithout(lost, own);
  const radiusM = way.radiusM(lost.gaps);
  const isUnmissed =
    lost.gaps.length === 0 &&
    (lostWalk?.atLeastM ?? Infinity) - radiusM > way.farthest.lengthM;
  const farthestM = isUnmissed ? way.farthest.lengthM : travelM + radiusM;
  const widthM =
    exitWidthOf(network, walks[zone]!) -
    (lostWalk ? network.widthsM[lost.exit]! : 0);
  const queueMin = people / (widthM * network.standard.flowRatePpmPerM);
  return (
    Math.max(
      queueMin + travelM * network.minPerM,
      farthestM * network.minPerM,
    ) <= minutes && !isPastLimit(network, farthestM)
  );
}

/** The least time that the zones' own walks allow. Null if that is not known, or never. */
export function* walksWithout(
  site: Site,
  crowds: Crowd[],
  lost: Lost,
  knownMin: number,
): Steps<Loss | null> {
  const {network, survey} = site;
  const loss = {minutes: knownMin, pastTravelLimit: false};
  for (let i = 0; i < crowds.length; i++) {
    if (i % 16 === 0) yield;
    const crowd = crowds[i]!;
    const {zone, people} = crowd;
    let walks = site.walks[zone]!;
    if (lost.gaps.length > 0 || walks.places.includes(lost.place)) {
      if (isSurelyWithin(site, crowd, lost, loss.minutes)) continue;
      if (lost.gaps.length > 0) return null;
      walks = yield* survey.walksOf(
        zone,
        survey.linked[zone]!.filter(exit => exit !== lost.exit),
      );
    }
    if (!walks.way) return null;
    const alone = timesAlone(
      network,
      walks.way,
      exitWidthOf(network, walks),
      people,
    );
    loss.minutes = Math.max(loss.minutes, alone.atLeastMin);
    loss.pastTravelLimit ||= alone.pastTravelLimit;
  }
  return loss;
}

/** Null if somebody has no route. It starts from the sharing `before`, where that applies. */
export function* queuesWithout(
  {network}: Site,
  watch: GapWatch,
  crowds: Crowd[],
  lost: Lost,
  knownMin: number,
  before: Clearance,
): Steps<number | null> {
  const capacities = network.capacities.slice();
  capacities[lost.exit] = 0;
  for (const {index} of lost.gaps)
    capacities[network.places.length + index] = 0;
  const barred = (walk: ExitWalk): boolean => isBarred(lost, walk);
  const [minutes] = yield* watch([
    function* (whole) {
      const router: Router = {
        ...whole,
        cheapest: (crowd, toll, byMin) =>
          whole.cheapest(
            crowd,
            toll,
            byMin,
            lost.gaps.length > 0 ? barred : undefined,
          ),
      };
      const starts = crowds.flatMap(crowd => {
        const old =
          before.router === whole
            ? before.byZone.get(crowd.zone)?.mix
            : undefined;
        const mix = firstMix(
          router,
          crowd,
          capacities,
          old?.some(({route}) => barred(route.walk)) ? undefined : old,
        );
        return mix ? {crowd, mix} : [];
      });
      if (starts.length < crowds.length) return {result: null, leaving: []};
      const sharing = yield* soonest(router, starts, capacities, knownMin);
      const result = Math.max(sharing.minutes, knownMin);
      const leaving = sharing.departures.map(departure => ({
        ...departure,
        minutes: result,
      }));
      return {result, leaving, capacities};
    },
  ]);
  return minutes ?? null;
}
