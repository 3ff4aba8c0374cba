import {grown, union, type Region} from '../../geometry/clip';
import type {Frame} from '../../geometry/frame';
import {ringsContain, signedArea} from '../../geometry/planar';
import type {Position} from '../../plan/records';
import type {ZoneEvacuation} from '../results';
import {decimal, roundDecimal} from '../rounding';
import {exitWidthOf, isInTime, tidyTime, timesAlone} from './formula';
import type {Departure} from './share';
import type {Site} from './site';

const SEAM_M = 0.002;

/** Joins touching pieces into closed polygons, each an outline and its holes. */
function polygonsOf(pieces: Region, {toPosition}: Frame): Position[][][] {
  const rings = grown(union(pieces), SEAM_M);
  const holes = rings.filter(ring => signedArea(ring) < 0);
  return rings
    .filter(ring => signedArea(ring) > 0)
    .map(outline =>
      [outline, ...holes.filter(hole => ringsContain([outline], hole[0]!))].map(
        ring => [...ring, ring[0]!].map(toPosition),
      ),
    );
}

/** Everything about a zone's way out but its permitted occupancy and EMS reach. */
export function zoneEvacuation(
  {plan, shapes, survey, network, ...site}: Site,
  zone: number,
  departure: Departure | undefined,
): Omit<ZoneEvacuation, 'permitted' | 'permittedLimit' | 'emsReachM'> {
  const walks = site.walks[zone]!;
  const {way, places, cutOff} = walks;
  const exitIds = places.map(
    place => plan.exits[network.exitOf.get(place)!]!.id,
  );
  const exitWidthM = decimal(exitWidthOf(network, walks));
  if (!way) {
    const hasExit = survey.linked[zone]!.length > 0;
    return {
      evacuation: hasExit ? 'cut-off' : 'no-exit',
      exitIds,
      exitWidthM,
      travelM: null,
      tClearMin: null,
      queueMin: null,
      walkMin: null,
      tTogetherMin: null,
      togetherWalkMin: null,
      farthestM: null,
      pastTravelLimit: false,
      cutOffM2: hasExit ? roundDecimal(cutOff.areaM2, 2) : 0,
      route: [],
      farthestPoint: null,
      cutOffGround: hasExit ? polygonsOf(cutOff.rings, shapes.frame) : [],
    };
  }
  const {toPosition} = shapes.frame;
  const alone = timesAlone(
    network,
    way,
    exitWidthM,
    site.capacities[zone]!.population,
  );
  const {queueMin, walkMin, tClearMin, farthestMin, pastTravelLimit} = alone;
  const tTogetherMin = Math.max(
    alone.atLeastMin,
    tidyTime(departure?.minutes ?? 0),
  );
  const meanWalkMin =
    departure?.mix.reduce(
      (sum, {route, share}) => sum + route.walkMin * share,
      0,
    ) ?? walkMin;
  return {
    evacuation:
      isInTime(network, tTogetherMin) && !pastTravelLimit ? 'pass' : 'fail',
    exitIds,
    exitWidthM,
    travelM: way.travel.lengthM,
    tClearMin,
    queueMin,
    walkMin,
    tTogetherMin,
    togetherWalkMin: tTogetherMin === farthestMin ? farthestMin : meanWalkMin,
    farthestM: way.farthest.lengthM,
    pastTravelLimit,
    cutOffM2: roundDecimal(cutOff.areaM2, 2),
    route: way.travel.points().map(toPosition),
    farthestPoint: toPosition(way.farthest.at),
    cutOffGround: [],
  };
}
