import {defineMessages} from '@formatjs/intl';

import {SEPARATE_M} from '../../analysis/evacuation/exits';
import {ceilDecimal} from '../../analysis/rounding';
import type {Point} from '../../geometry/frame';
import {between, centreOfMass, distance} from '../../geometry/planar';
import {bearing, least} from '../../geometry/vectors';
import {distinct, sumOf} from '../../lists';
import {newExit} from '../../plan/create';
import type {Exit} from '../../plan/records';
import type {Steps} from '../../steps';
import {listNames} from '../../text/objectName';
import type {Fix, Trial} from '../check';
import type {Found} from '../types';
import {exitPlaces, placesRound, type ExitPlace} from './exitPlaces';
import {outlinesOf} from './siteOutlines';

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
/** Past this, the width that is lacking goes to several exits. */
const WIDE_EXIT_M = 8;
/** Each try is a whole analysis. Giving up only offers no fix. */
const MOST_EXITS = 6;
const MOST_MISSES = 5;
const MOST_ZONES = 8;
const PLACES = 72;

type Options = {
  /** The width that the crowd lacks. */
  lackingM?: number;
  /** The finding is at the place that needs an exit near it. */
  isForWalk?: boolean;
};

type Crowd = {at: Point; people: number}[];
type Door = {at: Point; widthM: number};

function widthFor(
  {plan, figures}: Trial,
  zoneIds: string[],
  {lackingM, isForWalk}: Options,
): number {
  const own = figures.exits.filter(
    ({state}, i) =>
      state === 'open' &&
      plan.exits[i]!.zoneIds.some(id => zoneIds.includes(id)),
  );
  // As wide as the others, so that it can stand in for one of them.
  const likeOthersM =
    isForWalk || own.length === 0
      ? 0
      : sumOf(own, ({widthM}) => widthM) / own.length;
  const wantedM = lackingM
    ? lackingM / Math.min(MOST_EXITS / 2, Math.ceil(lackingM / WIDE_EXIT_M))
    : Math.min(likeOthersM, WIDE_EXIT_M);
  const widthM = Math.max(USUAL_WIDTH_M, plan.standard.minExitWidthM, wantedM);
  return ceilDecimal(widthM * 2) / 2;
}

/** Squares count the long walks most, which also spreads exits apart. */
const costOf = (crowd: Crowd, walks: number[], {at}: ExitPlace): number =>
  sumOf(
    crowd,
    (part, i) => part.people * Math.min(walks[i]!, distance(part.at, at)) ** 2,
  );

function adding(exits: Exit[], places: ExitPlace[]): Fix {
  const sides = distinct(
    places.map(({outward}) => (Math.round(bearing(outward) / 45) + 8) % 8),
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
  const widthM = widthFor(trial, zoneIds, options);

  const zones = site.zones
    .filter(({zone}) => zoneIds.includes(zone.id))
    .sort((a, b) => b.zone.population - a.zone.population)
    .slice(0, MOST_ZONES)
    .map(({zone, rings}) => ({
      people: zone.population,
      centre: centreOfMass(rings),
      edge: placesRound(
        rings[0]!,
        Math.ceil(PLACES / Math.min(zoneIds.length, MOST_ZONES)),
        widthM,
      ),
    }));
  const wholeCrowd: Crowd = zones.flatMap(({people, centre, edge}) =>
    edge.map(({at}) => ({
      at: between(centre, at, 2 / 3),
      people: people / edge.length,
    })),
  );
  const starts = zones.flatMap(({edge}) => edge);
  let places = yield* exitPlaces(site, starts, widthM);

  const doorOf = (exit: Exit): Door => ({
    at: toPoint(exit.point.coordinates),
    widthM: exit.widthM,
  });
  const isApartFrom = (doors: Door[]) => (place: ExitPlace) =>
    doors.every(
      door =>
        distance(door.at, place.at) >
        SEPARATE_M + (door.widthM + widthM) / 2 + 1,
    );
  places = places.filter(isApartFrom(plan.exits.map(doorOf)));
  const serving = plan.exits
    .filter(
      (exit, i) =>
        trial.figures.exits[i]!.state === 'open' &&
        exit.zoneIds.some(id => zoneIds.includes(id)),
    )
    .map(doorOf);

  const exits: Exit[] = [];
  const taken: ExitPlace[] = [];
  let left = found;
  for (let misses = 0; exits.length < MOST_EXITS && misses < MOST_MISSES;) {
    const crowd = options.isForWalk
      ? [{at: toPoint(left.at), people: 1}]
      : wholeCrowd;
    const walks = crowd.map(({at}) =>
      options.isForWalk
        ? Infinity
        : Math.min(...serving.map(door => distance(door.at, at))),
    );
    const place = least(places, one => costOf(crowd, walks, one));
    if (!place) return null;
    const exit = {...newExit(plan, toPosition(place.at), zoneIds), widthM};
    places = places.filter(isApartFrom([doorOf(exit)]));

    const fix = adding([...exits, exit], [...taken, place]);
    const after = yield* trial.after(fix);
    const isUsed = after?.figures.zones.some(({exitIds}) =>
      exitIds.includes(exit.id),
    );
    if (after && isUsed && (yield* trial.clears(fix))) return fix;
    const now = after?.left;
    const helps =
      isUsed &&
      now &&
      (now.excess < left.excess ||
        distance(toPoint(now.at), toPoint(left.at)) > 1);
    if (!helps) {
      misses++;
      continue;
    }
    exits.push(exit);
    taken.push(place);
    serving.push(doorOf(exit));
    left = now;
  }
  return null;
}
