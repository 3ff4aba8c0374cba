import type {Region} from '../../geometry/clip';
import type {Frame} from '../../geometry/frame';
import {ringsContain, signedArea} from '../../geometry/planar';
import {groupBy, sumOf} from '../../lists';
import type {Position} from '../../plan/records';
import {trafficOf} from '../flows/network';
import {roundDecimal} from '../rounding';
import type {Directed, SiteTime} from './directed';
import type {Opening, ZoneEvacuation} from './figures';
import {isInTime, isPastLimit, tidyTime} from './formula';
import {peopleOf} from './leaving';
import {overExits, type Site} from './site';

function polygonsOf(rings: Region, {toPosition}: Frame): Position[][][] {
  const holes = rings.filter(ring => signedArea(ring) < 0);
  return rings
    .filter(ring => signedArea(ring) > 0)
    .map(outline =>
      [outline, ...holes.filter(hole => ringsContain([outline], hole[0]!))].map(
        ring => [...ring, ring[0]!].map(toPosition),
      ),
    );
}

export function zoneFigures(
  site: Site,
  {alone}: SiteTime,
  {times, problem, routing, zoneOf}: Directed,
  narrowest: (Opening | null)[],
): ZoneEvacuation[] {
  const {plan, shapes, survey} = site;
  const {standard} = plan;
  const {toPosition} = shapes.frame;
  const trafficByZone = groupBy(
    trafficOf(problem, routing),
    ({source}) => zoneOf[source]!,
  );
  return site.zones.map(({linked, exits, walks, cutOff, cutOffM2}, zone) => {
    const known = {
      exitIds: exits.map(exit => plan.exits[exit]!.id),
      exitWidthM: roundDecimal(
        overExits(site, exits, opening => survey.openings[opening]!.widthM),
        6,
      ),
      exitsPpm: roundDecimal(
        overExits(site, exits, opening => site.capacities[opening]!),
        6,
      ),
      cutOffM2: roundDecimal(cutOffM2, 2),
      narrowest: narrowest[zone]!,
    };
    if (!walks) {
      return {
        ...known,
        evacuation: linked.length > 0 ? 'cut-off' : 'no-exit',
        travelM: null,
        tClearMin: null,
        queueMin: null,
        walkMin: null,
        tTogetherMin: null,
        togetherWalkMin: null,
        farthestM: null,
        pastTravelLimit: false,
        route: [],
        farthestPoint: null,
        cutOffGround: polygonsOf(cutOff, shapes.frame),
      };
    }
    const {queueMin, walkMin, tClearMin, farthestMin, floorMin} = alone[zone]!;
    const moving = times[zone] || floorMin;
    const tTogetherMin = tidyTime(moving + standard.startDelayMin);
    const traffic = trafficByZone.get(zone);
    const pastTravelLimit = isPastLimit(standard, walks);
    return {
      ...known,
      evacuation:
        isInTime(standard, tTogetherMin) && !pastTravelLimit ? 'pass' : 'fail',
      travelM: walks.travelM,
      tClearMin,
      queueMin,
      walkMin,
      tTogetherMin,
      togetherWalkMin:
        traffic && moving > farthestMin
          ? sumOf(traffic, ({route, people}) => route.walkMin * people) /
            peopleOf(traffic)
          : moving,
      farthestM: walks.farthest.lengthM,
      pastTravelLimit,
      route: walks.path.map(toPosition),
      farthestPoint: toPosition(walks.farthest.at),
      cutOffGround: [],
    };
  });
}
