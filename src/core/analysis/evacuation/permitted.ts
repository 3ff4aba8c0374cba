import type {Steps} from '../../steps';
import {holdsCrowd} from '../occupancy';
import {exitWidthOf, isInTime, isPastLimit, timesAlone} from './formula';
import {watchGaps, type Job} from './gapWatch';
import type {Crowd} from './network';
import {rivals} from './rivals';
import {most, type Departure} from './share';
import {crowdsOf, type Site} from './site';

export type Permitted = {zones: number[]; site: number};

const wholePeople = (people: number): number => Math.floor(people + 1e-6);

/** How many of each crowd can stay, for the most in all to be out by the target. */
export function mostInTime(crowds: Crowd[]): Job<number[]> {
  return function* (router) {
    const {capacities, standard} = router.network;
    const departures = new Map<Crowd, Departure>();
    for (const set of crowds.length > 1
      ? rivals(router, crowds, capacities)
      : [crowds]) {
      for (const departure of yield* most(
        router,
        set,
        capacities,
        standard.targetClearMin,
      )) {
        departures.set(departure.crowd, departure);
      }
    }
    const leaving = crowds.map(crowd => departures.get(crowd)!);
    return {result: leaving.map(({people}) => wholePeople(people)), leaving};
  };
}

/** The most people with which the zone's T_clear is within the target. */
export function formulaLimit({network, walks}: Site, zone: number): number {
  const {way} = walks[zone]!;
  if (!way) return 0;
  const alone = timesAlone(network, way, exitWidthOf(network, walks[zone]!), 1);
  if (!isInTime(network, alone.tClearMin)) return 0;
  return wholePeople(
    (network.standard.targetClearMin - alone.walkMin) / alone.queueMin,
  );
}

/** `limits` is, by zone, the most that its ground allows. */
export function* permittedOccupancy(
  site: Site,
  limits: number[],
): Steps<Permitted> {
  const {plan, network} = site;
  const zones = limits.map((limit, zone) => {
    const farthestM = site.walks[zone]!.way?.farthest.lengthM ?? Infinity;
    const isTooFar =
      isPastLimit(network, farthestM) ||
      !isInTime(network, farthestM * network.minPerM);
    return isTooFar ? 0 : Math.min(limit, formulaLimit(site, zone));
  });
  const each = crowdsOf(site, zones);
  const alone = yield* watchGaps(network)(
    each.map(crowd => mostInTime([crowd])),
  );
  each.forEach(({zone}, i) => (zones[zone] = alone[i]![0]!));

  const all = crowdsOf(site, zones).filter(({zone}) =>
    holdsCrowd(plan.zones[zone]!.type),
  );
  const [together] = yield* watchGaps(network)([mostInTime(all)]);
  const total = together!.reduce((sum, people) => sum + people, 0);
  return {zones, site: zones.reduce((a, b) => Math.max(a, b), total)};
}
