import {distance} from '../../geometry/planar';
import type {Steps} from '../../steps';
import type {SiteFigures} from '../results';
import type {ExitPlace} from '../walking/exitPlace';
import {startAt} from '../walking/standing';
import {
  exitWidthOf,
  isInTime,
  isPastLimit,
  tidyTime,
  timesAlone,
} from './formula';
import {watchGaps, type GapWatch} from './gapCheck';
import type {Crowd} from './network';
import type {Clearance} from './queues';
import type {Router} from './router';
import {firstMix, soonest, type Departure} from './share';
import {crowdsOf, isStranded, populationsOf, siteWith, type Site} from './site';

/** Times below the one that the caller already has need not be exact. */
type Loss = {minutes: number; pastTravelLimit: boolean};

/** How much farther anybody who was heading for an exit must go to reach another. */
function detoursFrom(
  {survey: {map}}: Site,
  lost: ExitPlace,
): (crowd: Crowd, others: ExitPlace[]) => number {
  const starts = lost.approaches.map(({spot}) => ({
    region: map.regionOf[spot.face.room]!,
    start: startAt(map.graph, spot),
    lengthsM: new Map<ExitPlace, number>(),
  }));
  return ({way}, others) => {
    let next = others[0];
    if (!next) return Infinity;
    for (let i = 1; i < others.length; i++) {
      if (distance(others[i]!.at, lost.at) < distance(next.at, lost.at))
        next = others[i]!;
    }
    let longestM = 0;
    for (const {region, start, lengthsM} of starts) {
      if (!way.parts.some(({enclave}) => enclave.regions.includes(region)))
        continue;
      if (!lengthsM.has(next)) {
        lengthsM.set(
          next,
          start.walkTo([map.fieldTo(next)])?.lengthM ?? Infinity,
        );
      }
      longestM = Math.max(
        longestM,
        lengthsM.get(next)! + distance(start.at, lost.at),
      );
    }
    return longestM;
  };
}

/** The least time that the zones' own walks allow without the exit; null if stranded. */
function* walksWithout(
  site: Site,
  crowds: Crowd[],
  exit: number,
  knownMin: number,
): Steps<Loss | null> {
  const {network, survey} = site;
  const lost = survey.places[exit]!;
  const detourM = detoursFrom(site, lost);
  const loss = {minutes: knownMin, pastTravelLimit: false};
  for (const crowd of crowds) {
    const {zone, people} = crowd;
    let walks = site.walks[zone]!;
    if (walks.places.includes(lost)) {
      const places = walks.places.filter(place => place !== lost);
      const atMostM = crowd.way.farthest.lengthM + detourM(crowd, places);
      const flow =
        exitWidthOf(network, {...walks, places}) *
        network.standard.flowRatePpmPerM;
      const atMostMin = people / flow + atMostM * network.minPerM;
      if (atMostMin <= loss.minutes && !isPastLimit(network, atMostM)) continue;
      walks = yield* survey.walksOf(
        zone,
        survey.linked[zone]!.filter(i => i !== exit),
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

type Before = {router: Router; departures: Departure[]};

/** Null if somebody has no route. It starts from `before` where that still applies. */
function* queuesWithout(
  site: Site,
  watch: GapWatch,
  crowds: Crowd[],
  exit: number,
  knownMin: number,
  before: Before,
): Steps<number | null> {
  const capacities = site.network.capacities.slice();
  capacities[exit] = 0;
  const [minutes] = yield* watch([
    function* (router) {
      const old = before.router === router ? before.departures : [];
      const starts = crowds.flatMap((crowd, i) => {
        const mix = firstMix(router, crowd, capacities, old[i]?.mix);
        return mix ? {crowd, mix} : [];
      });
      if (starts.length < crowds.length) return {result: null, leaving: []};
      const sharing = yield* soonest(router, starts, capacities, knownMin);
      const result = Math.max(sharing.minutes, knownMin);
      const leaving = sharing.departures.map(departure => ({
        ...departure,
        minutes: result,
      }));
      return {result, leaving};
    },
  ]);
  return minutes ?? null;
}

export function* worstExitLost(
  site: Site,
  watch: GapWatch,
  clearance: Clearance,
): Steps<SiteFigures['worstExitLost']> {
  const {plan, survey, network} = site;
  const people = populationsOf(site);
  const crowds = crowdsOf(site, people);
  const before = {
    router: clearance.router,
    departures: crowds.map(({zone}) => clearance.byZone.get(zone)!),
  };
  const sole = new Set(
    crowds.flatMap(({zone}) =>
      site.walks[zone]!.places.length === 1 ? site.walks[zone]!.places : [],
    ),
  );
  // The likeliest first, so that the rest need only be shown to be no worse.
  const weightOf = (exit: number): number =>
    sole.has(survey.places[exit]!)
      ? Number.MAX_VALUE
      : network.capacities[exit]!;
  const open = plan.exits
    .flatMap((_, exit) => (survey.isOpen[exit] ? exit : []))
    .sort((a, b) => weightOf(b) - weightOf(a));
  if (open.length === 0 || people.every(count => count === 0)) return null;

  function* lossOf(exit: number, knownMin: number): Steps<Loss | null> {
    // Closing an exit in a gap shuts the gap, which changes other walks too.
    const changed = survey.places[exit]!.gaps.length > 0;
    const after = changed
      ? yield* siteWith(
          site,
          survey.isOpen.map((isOpen, i) => isOpen && i !== exit),
        )
      : site;
    if (isStranded(after)) return null;
    const own = changed ? crowdsOf(after, people) : crowds;
    const loss = yield* walksWithout(after, own, exit, knownMin);
    if (!loss) return null;
    const ownWatch = changed ? watchGaps(after.network) : watch;
    const minutes = yield* queuesWithout(
      after,
      ownWatch,
      own,
      exit,
      loss.minutes,
      before,
    );
    return minutes === null ? null : {...loss, minutes: tidyTime(minutes)};
  }

  let worst = {exit: open[0]!, minutes: clearance.queues[0]?.minutes ?? 0};
  let pastTravelLimit = false;
  for (const exit of open) {
    const loss = yield* lossOf(exit, worst.minutes);
    if (!loss)
      return {
        exitId: plan.exits[exit]!.id,
        tClearMin: null,
        evacuation: 'fail',
      };
    if (loss.minutes > tidyTime(worst.minutes))
      worst = {exit, minutes: loss.minutes};
    pastTravelLimit ||= loss.pastTravelLimit;
  }
  return {
    exitId: plan.exits[worst.exit]!.id,
    tClearMin: tidyTime(worst.minutes),
    evacuation:
      isInTime(network, worst.minutes) && !pastTravelLimit ? 'pass' : 'fail',
  };
}
