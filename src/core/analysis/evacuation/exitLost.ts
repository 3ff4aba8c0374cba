import type {Steps} from '../../steps';
import type {SiteFigures} from '../results';
import type {ExitPlace} from '../walking/exitPlace';
import {longGapsOn} from '../walking/longWaysRound';
import type {ExitWalk} from '../walking/zoneWalks';
import {isInTime, isPastLimit, tidyTime} from './formula';
import {checkGaps} from './gapCheck';
import type {GapWatch} from './gapWatch';
import {isBarred, isWithinWalk, walksWithout} from './lostWalks';
import type {Crowd} from './network';
import type {Clearance} from './queues';
import type {Mix, Router} from './router';
import {firstMix, soonest, type Departure} from './share';
import {crowdsOf, populationsOf, type Site} from './site';
import {spareOf, type Spare} from './spare';

type Before = {
  site: Site;
  watch: GapWatch;
  clearance: Clearance;
  spare: Spare;
  crowds: Crowd[];
  /** The whole site's routes to start from, for each router that has been needed. */
  routes: Map<Router, Map<number, Departure>>;
};

/** The exit's own opening, and those of the gaps that are shut with it. */
function openingsOf(
  {network: {exitOf, places}}: Site,
  lost: ExitPlace,
): number[] {
  return [
    exitOf.get(lost)!,
    ...lost.gaps.map(({index}) => places.length + index),
  ];
}

/** The crowds whose routes or walks the loss could change. */
function touchedBy(
  {site, spare, crowds, clearance}: Before,
  lost: ExitPlace,
): Crowd[] {
  const users = new Set(openingsOf(site, lost).flatMap(spare.zonesAt));
  return crowds.filter(crowd => {
    if (users.has(crowd.zone) || site.walks[crowd.zone]!.places.includes(lost))
      return true;
    if (lost.gaps.length === 0) return false;
    return (
      isWithinWalk(lost, crowd, crowd.way.farthest.lengthM) ||
      clearance.byZone
        .get(crowd.zone)!
        .mix.some(
          ({route: {walk}}) =>
            isWithinWalk(lost, crowd, walk.lengthM) && isBarred(lost, walk),
        )
    );
  });
}

function* routesOn(
  {crowds, routes}: Before,
  router: Router,
): Steps<Map<number, Departure>> {
  let known = routes.get(router);
  if (known) return known;
  const {capacities} = router.network;
  const starts = crowds.map(crowd => ({
    crowd,
    mix: firstMix(router, crowd, capacities)!,
  }));
  const {departures} = yield* soonest(router, starts, capacities);
  known = new Map(
    departures.map(departure => [departure.crowd.zone, departure]),
  );
  routes.set(router, known);
  return known;
}

/** Shares the crowds out again, stopping at the known time. Null if one has no route. */
function* shareWithout(
  before: Before,
  whole: Router,
  crowds: Crowd[],
  capacities: number[],
  lost: ExitPlace,
  knownMin: number,
): Steps<Departure[] | null> {
  const {site} = before;
  const routes = yield* routesOn(before, whole);
  capacities[site.network.exitOf.get(lost)!] = 0;
  const {gaps} = lost;
  const walk = (candidate: ExitWalk): boolean => isBarred(lost, candidate);
  const isAsBefore = ({zone, way}: Crowd): boolean =>
    way === site.walks[zone]!.way;
  const router: Router = {
    ...whole,
    cheapest: (crowd, toll, byMin) =>
      whole.cheapest(crowd, toll, byMin, {
        walk: isAsBefore(crowd) ? walk : () => false,
        gaps,
      }),
  };
  const isClosed = ({route}: Mix[number]): boolean =>
    walk(route.walk) ||
    route.before.concat(route.after).some(({gap}) => gaps.includes(gap));
  const starts = crowds.flatMap(crowd => {
    const old = routes.get(crowd.zone)!;
    const stillHolds = isAsBefore(crowd) && !old.mix.some(isClosed);
    const mix = firstMix(
      router,
      crowd,
      capacities,
      stillHolds ? old.mix : undefined,
    );
    return mix ? {crowd, mix} : [];
  });
  if (starts.length < crowds.length) return null;
  const sharing = yield* soonest(router, starts, capacities, knownMin);
  const minutes = Math.max(sharing.minutes, knownMin);
  return sharing.departures.map(departure => ({...departure, minutes}));
}

/** The site's time without the exit, if that is above the known time. Null if stranded. */
function* timeWithout(
  before: Before,
  touched: Crowd[],
  lost: ExitPlace,
  knownMin: number,
): Steps<number | null> {
  const {site, watch, spare, clearance, crowds} = before;
  if (touched.length === 0) return knownMin;
  // Often the zones that it touches can make do with what the others leave.
  if (2 * touched.length < crowds.length) {
    const left = spare.leftFor(new Set(touched.map(({zone}) => zone)));
    const leaving = yield* shareWithout(
      before,
      clearance.router,
      touched,
      left,
      lost,
      knownMin,
    );
    const isPlain = ({mix}: Departure): boolean =>
      mix.every(
        ({route}) =>
          longGapsOn(site.network.map.layout, route.walk).length === 0,
      );
    if (leaving?.[0]!.minutes === knownMin && leaving.every(isPlain)) {
      const {tight} = yield* checkGaps(clearance.router, leaving, left);
      if (tight.length === 0) return knownMin;
    }
  }
  const changed = new Map(touched.map(crowd => [crowd.zone, crowd]));
  const all = crowds.map(crowd => changed.get(crowd.zone) ?? crowd);
  const [minutes] = yield* watch([
    function* (router) {
      const capacities = router.network.capacities.slice();
      const leaving = yield* shareWithout(
        before,
        router,
        all,
        capacities,
        lost,
        knownMin,
      );
      return {result: leaving?.[0]!.minutes, leaving: leaving ?? []};
    },
  ]);
  return minutes ?? null;
}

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
    const walks = yield* walksWithout(
      site,
      touchedBy(before, lost),
      exit,
      worst.minutes,
    );
    const minutes =
      walks && (yield* timeWithout(before, walks.crowds, lost, walks.minutes));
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
