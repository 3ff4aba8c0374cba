import type {Steps} from '../../steps';
import type {SiteFigures} from '../results';
import {isInTime, tidyTime} from './formula';
import {watchGaps, type GapWatch} from './gapCheck';
import {queuesWithout, walksWithout, type Loss} from './loss';
import type {Clearance} from './queues';
import {crowdsOf, isStranded, populationsOf, siteWith, type Site} from './site';

/** The likeliest to be the worst first, so that the rest need only be shown to be no worse. */
function openExits({survey, network, walks, capacities}: Site): number[] {
  const sole = new Set(
    walks.flatMap(({places}, zone) =>
      places.length === 1 && capacities[zone]!.population > 0 ? places : [],
    ),
  );
  const weightOf = (exit: number): number => {
    const place = survey.places[exit]!;
    return sole.has(place)
      ? Number.MAX_VALUE
      : network.capacities[exit]! - place.gaps.length / 1000;
  };
  return survey.isOpen
    .flatMap((isOpen, exit) => (isOpen ? exit : []))
    .sort((a, b) => weightOf(b) - weightOf(a));
}

/** Null when the loss strands people. */
function* lossOf(
  site: Site,
  watch: GapWatch,
  clearance: Clearance,
  exit: number,
  knownMin: number,
): Steps<Loss | null> {
  const {survey} = site;
  const crowds = crowdsOf(site, populationsOf(site));
  const lost = {
    exit,
    place: survey.places[exit]!,
    gaps: survey.places[exit]!.gaps,
  };
  const walks = yield* walksWithout(site, crowds, lost, knownMin);
  const minutes =
    walks &&
    (yield* queuesWithout(site, watch, crowds, lost, walks.minutes, clearance));
  if (lost.gaps.length === 0)
    return minutes === null ? null : {...walks!, minutes};
  if (minutes !== null && minutes <= knownMin) return walks;

  // Its gap is shut too, and the walks that stay clear of it were not enough: find new ones.
  const after = yield* siteWith(
    site,
    survey.isOpen.map((isOpen, i) => isOpen && i !== exit),
  );
  if (isStranded(after)) return null;
  const own = crowdsOf(after, populationsOf(after));
  const gone = {...lost, gaps: []};
  const alone = (yield* walksWithout(after, own, gone, knownMin))!;
  const queued = yield* queuesWithout(
    after,
    watchGaps(after.network),
    own,
    gone,
    alone.minutes,
    clearance,
  );
  return queued === null ? null : {...alone, minutes: queued};
}

export function* worstExitLost(
  site: Site,
  watch: GapWatch,
  clearance: Clearance,
  siteMin: number | null,
): Steps<SiteFigures['worstExitLost']> {
  const open = openExits(site);
  if (open.length === 0 || populationsOf(site).every(people => people === 0))
    return null;
  const idOf = (exit: number): string => site.plan.exits[exit]!.id;
  let worst = {exit: open[0]!, minutes: siteMin ?? 0};
  let pastTravelLimit = false;
  for (const exit of open) {
    const loss =
      siteMin === null
        ? null
        : yield* lossOf(site, watch, clearance, exit, worst.minutes);
    if (!loss) return {exitId: idOf(exit), tClearMin: null, evacuation: 'fail'};
    if (tidyTime(loss.minutes) > tidyTime(worst.minutes))
      worst = {exit, minutes: loss.minutes};
    pastTravelLimit ||= loss.pastTravelLimit;
  }
  return {
    exitId: idOf(worst.exit),
    tClearMin: tidyTime(worst.minutes),
    evacuation:
      isInTime(site.network, worst.minutes) && !pastTravelLimit
        ? 'pass'
        : 'fail',
  };
}
