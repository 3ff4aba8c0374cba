import {polygonsOf} from '../../geometry/clip';
import {groupBy, sumOf} from '../../lists';
import {trafficOf} from '../flows/network';
import {roundDecimal} from '../rounding';
import {timesAloneOf, type Directed} from './directed';
import type {Opening, ZoneEvacuation} from './figures';
import {isInTime, isPastLimit, withDelay} from './formula';
import {peopleOf} from './leaving';
import {exitsPpmOf, overExits, type Site} from './site';

export function zoneFigures(
  site: Site,
  {times, problem, routing, zoneOf}: Directed,
  narrowest: (Opening | null)[],
): ZoneEvacuation[] {
  const {plan, shapes, survey} = site;
  const {standard} = plan;
  const {toPosition} = shapes.frame;
  const exitsPpm = exitsPpmOf(site);
  const alone = timesAloneOf(site);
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
      exitsPpm: roundDecimal(exitsPpm[zone]!, 6),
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
        cutOffGround: polygonsOf(cutOff)
          .reverse()
          .map(rings => rings.map(ring => [...ring, ring[0]!].map(toPosition))),
      };
    }
    const {queueMin, walkMin, tClearMin, farthestMin, floorMin} = alone[zone]!;
    const moving = times[zone] || floorMin;
    const tTogetherMin = withDelay(standard, moving);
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
