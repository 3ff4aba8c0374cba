import type {Steps} from '../../steps';
import type {ExitPlace} from '../walking/exitPlace';
import {longGapsOn} from '../walking/longWaysRound';
import type {ExitWalk} from '../walking/zoneWalks';
import {checkGaps} from './gapCheck';
import type {GapWatch} from './gapWatch';
import {isBarred, isWithinWalk} from './lostWalks';
import type {Crowd} from './network';
import type {Clearance} from './queues';
import type {Router} from './router';
import type {Mix} from './routes';
import {firstMix, soonest, type Departure} from './share';
import type {Site} from './site';
import type {Spare} from './spare';

/** The site and its sharing with every exit in use. */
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
export function touchedBy(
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
export function* timeWithout(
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
