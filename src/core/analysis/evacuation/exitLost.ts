import type {Steps} from '../../steps';
import type {SiteFigures} from '../results';
import {isInTime, isPastLimit, tidyTime} from './formula';
import type {GapWatch} from './gapWatch';
import {timeWithout, touchedBy} from './lostQueues';
import {isWithinWalk, walksWithout} from './lostWalks';
import type {Clearance} from './queues';
import {crowdsOf, populationsOf, type Site} from './site';
import {spareOf} from './spare';

export function* worstExitLost(
  site: Site,
  watch: GapWatch,
  clearance: Clearance,
  siteMin: number | null,
): Steps<SiteFigures['worstExitLost']> {
  const {plan, survey, network} = site;
  const people = populationsOf(site);
  const open = survey.isOpen.flatMap((isOpen, exit) => (isOpen ? exit : []));
  if (open.length === 0 || people.every(count => count === 0)) return null;
  const stranding = (exit: number): SiteFigures['worstExitLost'] => ({
    exitId: plan.exits[exit]!.id,
    tClearMin: null,
    evacuation: 'fail',
  });
  const crowds = crowdsOf(site, people);
  const spare = yield* spareOf(
    clearance,
    siteMin ?? clearance.queues[0]?.minutes ?? 0,
  );
  // The busiest first, so that the rest need only be shown to be no worse.
  const loads = plan.exits.map((_, exit) => Math.round(spare.peopleAt(exit)));
  open.sort((a, b) => loads[b]! - loads[a]!);
  const sole = crowds.find(({zone}) => site.walks[zone]!.places.length === 1);
  if (sole)
    return stranding(network.exitOf.get(site.walks[sole.zone]!.places[0]!)!);
  if (siteMin === null) return stranding(open[0]!);

  const routes = new Map([[clearance.router, clearance.byZone]]);
  const before = {site, watch, clearance, spare, crowds, routes};
  let worst = {exit: open[0]!, minutes: siteMin};
  let pastTravelLimit = crowds.some(({way}) =>
    isPastLimit(network, way.farthest.lengthM),
  );
  for (const exit of open) {
    yield;
    const lost = survey.places[exit]!;
    const touched = touchedBy(before, lost);
    let walks = yield* walksWithout(site, touched, exit, worst.minutes);
    let minutes =
      walks && (yield* timeWithout(before, walks.crowds, lost, walks.minutes));
    // Doing without the walks through its gap was not enough, so find the ways round.
    if (
      walks &&
      lost.gaps.length > 0 &&
      (minutes ?? Infinity) > walks.minutes
    ) {
      const reachM = (minutes ?? Infinity) / network.minPerM;
      const near = crowds.filter(
        crowd => touched.includes(crowd) || isWithinWalk(lost, crowd, reachM),
      );
      walks = yield* walksWithout(site, near, exit, walks.minutes, true);
      minutes =
        walks &&
        (yield* timeWithout(before, walks.crowds, lost, walks.minutes));
    }
    if (!walks || minutes === null) return stranding(exit);
    if (tidyTime(minutes) > worst.minutes)
      worst = {exit, minutes: tidyTime(minutes)};
    pastTravelLimit ||= walks.pastTravelLimit;
  }
  return {
    exitId: plan.exits[worst.exit]!.id,
    tClearMin: worst.minutes,
    evacuation:
      isInTime(network, worst.minutes) && !pastTravelLimit ? 'pass' : 'fail',
  };
}
