import {distance} from '../../geometry/planar';
import type {Steps} from '../../steps';
import type {ExitPlace} from '../walking/exitPlace';
import {meetsGap} from '../walking/longWaysRound';
import type {Survey} from '../walking/survey';
import type {ExitWalk} from '../walking/zoneWalks';
import {exitWidthOf, isPastLimit, timesAlone} from './formula';
import type {Crowd} from './network';
import type {Site} from './site';

/** Whether a measured walk ends at the lost exit, or passes a gap that is shut with it. */
export function isBarred(lost: ExitPlace, walk: ExitWalk): boolean {
  if (walk.place === lost) return true;
  if (lost.gaps.length === 0) return false;
  const points = walk.points();
  return lost.gaps.some(gap => meetsGap(points, gap));
}

/** Whether a walk from the zone, of this length or less, could meet the exit or its gaps. */
export function isWithinWalk(
  lost: ExitPlace,
  {way}: Crowd,
  lengthM: number,
): boolean {
  const spanM = lost.gaps[lost.gaps.length - 1]?.widthM ?? 0;
  return distance(way.centroid, lost.at) <= lengthM + way.extentM + spanM + 2;
}

function travelWithout(lost: ExitPlace, walks: ExitWalk[]): number {
  let travelM = Infinity;
  for (let i = 0; i < walks.length && walks[i]!.atLeastM < travelM; i++) {
    const walk = walks[i]!;
    if (walk.place === lost) continue;
    walk.measure?.();
    if (!isBarred(lost, walk)) travelM = Math.min(travelM, walk.lengthM);
  }
  return travelM;
}

/** Whether quick bounds show that the zone alone needs no more than this time. */
function isSurelyWithin(
  {network, walks}: Site,
  crowd: Crowd,
  lost: ExitPlace,
  minutes: number,
): boolean {
  const {zone, people, way} = crowd;
  if (way.parts.length > 1) return false;
  const travelM = travelWithout(lost, way.parts[0]!.walks);
  const farthestM = isWithinWalk(lost, crowd, way.farthest.lengthM)
    ? travelM + way.radiusM(lost.gaps)
    : way.farthest.lengthM;
  const widthM = exitWidthOf(network, walks[zone]!, lost);
  const queueMin = people / (widthM * network.standard.flowRatePpmPerM);
  const {minPerM} = network;
  return (
    Math.max(queueMin + travelM * minPerM, farthestM * minPerM) <= minutes &&
    !isPastLimit(network, farthestM)
  );
}

/** `minutes` is the least that the crowds' own walks allow, if that is above the known time. */
export type LostWalks = {
  crowds: Crowd[];
  minutes: number;
  pastTravelLimit: boolean;
};

/** These crowds once the exit is closed, surveyed again only if need be. Null if one is stranded. */
export function* walksWithout(
  site: Site,
  crowds: Crowd[],
  exit: number,
  knownMin: number,
  mustSurvey: boolean = false,
): Steps<LostWalks | null> {
  const {plan, shapes, surveyor, survey, network} = site;
  const lost = survey.places[exit]!;
  const result: LostWalks = {
    crowds: [],
    minutes: knownMin,
    pastTravelLimit: false,
  };
  let after: Survey | undefined = lost.gaps.length > 0 ? undefined : survey;
  for (const crowd of crowds) {
    const {zone, people} = crowd;
    if (result.crowds.length % 16 === 15) yield;
    if (!mustSurvey && isSurelyWithin(site, crowd, lost, result.minutes)) {
      result.crowds.push(crowd);
      continue;
    }
    after ??= yield* surveyor.survey(
      plan,
      shapes,
      survey.isOpen.map((isOpen, i) => isOpen && i !== exit),
    );
    const walks = yield* after.walksOf(
      zone,
      survey.linked[zone]!.filter(i => i !== exit),
    );
    const {way} = walks;
    if (!way) return null;
    const alone = timesAlone(network, way, exitWidthOf(network, walks), people);
    result.crowds.push({zone, people, way});
    result.minutes = Math.max(result.minutes, alone.atLeastMin);
    result.pastTravelLimit ||= alone.pastTravelLimit;
  }
  return result;
}
