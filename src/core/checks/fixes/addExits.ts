import {defineMessages} from '@formatjs/intl';

import {SEPARATE_M} from '../../analysis/evacuation/exits';
import {ceilDecimal} from '../../analysis/rounding';
import type {Point} from '../../geometry/frame';
import {between, centreOfMass, distance} from '../../geometry/planar';
import {bearing, least} from '../../geometry/vectors';
import {distinct, sumOf} from '../../lists';
import {newExit} from '../../plan/create';
import type {Exit, Plan} from '../../plan/records';
import type {Steps} from '../../steps';
import {listNames} from '../../text/objectName';
import type {Fix, Trial} from '../check';
import type {Found} from '../types';
import {exitPlaces, placesRound, type ExitPlace} from './exitPlaces';
import {outlinesOf, type SiteOutlines} from './siteOutlines';

const m = defineMessages({
  label: {
    id: 'fix.addExits',
    defaultMessage:
      '{count, plural, one {Add an exit} other {Add # exits}} of {width}',
  },
  note: {
    id: 'fix.addExitsNote',
    defaultMessage:
      'On the site’s edge, facing {sides}. Check that the ground beyond is clear.',
  },
  side: {
    id: 'fix.side',
    defaultMessage:
      '{side, select, 0 {north} 1 {north-east} 2 {east} 3 {south-east} 4 {south} 5 {south-west} 6 {west} other {north-west}}',
  },
});

const USUAL_WIDTH_M = 2;
/** Past this, the width that is lacking goes to a few exits. */
const WIDE_EXIT_M = 8;
const FEW_EXITS = 3;
/** The search ends after this many tries in a row that get nowhere. Each is a whole analysis. */
const MOST_IDLE_TRIES = 6;
const MOST_ZONES = 8;
const PLACES = 72;
/** A new exit keeps this much farther from the others than it must. */
const SPARE_M = 1;
/** Two runs of one plan may differ by less than this. */
const EASED = 0.98;

type Options = {
  /** The width that the crowd lacks. */
  lackingM?: number;
  /** The finding is at the place that needs an exit near it. */
  isForWalk?: boolean;
  /** How near. */
  withinM?: number;
};

type Crowd = {at: Point; people: number}[];

const exitsOf = ({plan, figures}: Trial, zoneIds: string[]): Exit[] =>
  plan.exits.filter(
    (exit, i) =>
      figures.exits[i]!.state === 'open' &&
      exit.zoneIds.some(id => zoneIds.includes(id)),
  );

function widthFor(
  {standard}: Plan,
  others: Exit[],
  {lackingM, isForWalk}: Options,
): number {
  // As wide as the others, so that it can stand in for one of them.
  const likeOthersM =
    isForWalk || others.length === 0
      ? 0
      : sumOf(others, ({widthM}) => widthM) / others.length;
  const wantedM = lackingM
    ? lackingM / Math.min(FEW_EXITS, Math.ceil(lackingM / WIDE_EXIT_M))
    : Math.min(likeOthersM, WIDE_EXIT_M);
  const widthM = Math.max(USUAL_WIDTH_M, standard.minExitWidthM, wantedM);
  return ceilDecimal(widthM * 2) / 2;
}

/** Squares count the long walks most, which also spreads exits apart. */
const costOf = (crowd: Crowd, walks: number[], {at}: ExitPlace): number =>
  sumOf(
    crowd,
    (part, i) => part.people * Math.min(walks[i]!, distance(part.at, at)) ** 2,
  );

/** A suggested exit, and whether it was seen to ease the finding. */
type Added = {exit: Exit; place: ExitPlace; hasEased: boolean};

function adding(added: Added[]): Fix {
  const exits = added.map(({exit}) => exit);
  const sides = distinct(
    added.map(({place}) => (Math.round(bearing(place.outward) / 45) + 8) % 8),
  );
  return {
    kind: 'add-exit',
    at: exits[0]!.point.coordinates,
    apply: plan => ({...plan, exits: [...plan.exits, ...exits]}),
    label: ({intl, neededWidth}) =>
      intl.formatMessage(m.label, {
        count: exits.length,
        width: neededWidth(exits[0]!.widthM),
      }),
    note: ({intl}) =>
      intl.formatMessage(m.note, {
        sides: listNames(
          intl,
          sides.map(side => intl.formatMessage(m.side, {side})),
        ),
      }),
  };
}

/** An exit that eased nothing may still be one of a pair, as at the two ends of a street. */
function* withNoneToSpare(trial: Trial, added: Added[], fix: Fix): Steps<Fix> {
  let best = {added, fix};
  for (const doubtful of added.filter(({hasEased}) => !hasEased)) {
    const rest = best.added.filter(one => one !== doubtful);
    const without = adding(rest);
    if (yield* trial.clears(without)) best = {added: rest, fix: without};
  }
  return best.fix;
}

/** Places round the fullest of these zones, and where their people stand. */
function sample(
  site: SiteOutlines,
  zoneIds: string[],
  widthM: number,
): {starts: ExitPlace[]; crowd: Crowd} {
  const count = Math.ceil(PLACES / Math.min(zoneIds.length, MOST_ZONES));
  const zones = site.zones
    .filter(({zone}) => zoneIds.includes(zone.id))
    .sort((a, b) => b.zone.population - a.zone.population)
    .slice(0, MOST_ZONES)
    .map(({zone, rings}) => ({
      people: zone.population,
      centre: centreOfMass(rings),
      edge: placesRound(rings[0]!, count, widthM),
    }));
  return {
    starts: zones.flatMap(({edge}) => edge),
    crowd: zones.flatMap(({people, centre, edge}) =>
      edge.map(({at}) => ({
        at: between(centre, at, 2 / 3),
        people: people / edge.length,
      })),
    ),
  };
}

/** Adds exits on the site's edge, each where it shortens these zones' walks most, until the finding is gone. */
export function* addExits(
  trial: Trial,
  found: Found,
  zoneIds: string[],
  options: Options = {},
): Steps<Fix | null> {
  const {plan} = trial;
  const site = outlinesOf(trial);
  const {toPoint, toPosition} = site.frame;
  const pointOf = ({point}: Exit): Point => toPoint(point.coordinates);
  const serving = exitsOf(trial, zoneIds);
  const widthM = widthFor(plan, serving, options);
  const isApart = (place: ExitPlace, exit: Exit): boolean =>
    distance(pointOf(exit), place.at) >
    SEPARATE_M + SPARE_M + (exit.widthM + widthM) / 2;

  const {starts, crowd} = sample(site, zoneIds, widthM);
  let places = (yield* exitPlaces(site, starts, widthM)).filter(place =>
    plan.exits.every(exit => isApart(place, exit)),
  );
  const added: Added[] = [];
  let left = found;

  function bestPlace(): ExitPlace | undefined {
    const needy = toPoint(left.at);
    if (options.isForWalk) {
      const walkTo = ({at}: ExitPlace): number => distance(at, needy);
      return least(
        places.filter(place => walkTo(place) <= (options.withinM ?? Infinity)),
        walkTo,
      );
    }
    const doors = [...serving, ...added.map(({exit}) => exit)].map(pointOf);
    const walks = crowd.map(({at}) =>
      Math.min(...doors.map(door => distance(door, at))),
    );
    return least(places, place => costOf(crowd, walks, place));
  }

  // Each try uses up a place, so it ends.
  for (let idle = 0; idle < MOST_IDLE_TRIES;) {
    idle++;
    const place = bestPlace();
    if (!place) return null;
    const exit = {...newExit(plan, toPosition(place.at), zoneIds), widthM};
    places = places.filter(other => isApart(other, exit));

    const all = [...added, {exit, place, hasEased: true}];
    const fix = adding(all);
    const after = yield* trial.after(fix);
    if (!after?.figures.zones.some(({exitIds}) => exitIds.includes(exit.id)))
      continue;
    if (yield* trial.clears(fix))
      return yield* withNoneToSpare(trial, all, fix);
    // It may have become another finding, as when a queue gives way to a long walk.
    const now = after.left ?? left;
    const hasEased = now.excess < EASED * left.excess;
    // Of many walks that are as long as each other, an exit mends one.
    const isElsewhere =
      options.isForWalk &&
      distance(toPoint(now.at), toPoint(left.at)) > SEPARATE_M;
    if (hasEased || isElsewhere) idle = 0;
    added.push({exit, place, hasEased});
    left = now;
  }
  return null;
}
