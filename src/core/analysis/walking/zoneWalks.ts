import type {Region} from '../../geometry/clip';
import type {Point} from '../../geometry/frame';
import type {Steps} from '../../steps';
import type {ExitPlace} from './exitPlace';
import type {Farthest} from './farthest';
import {choiceOf, type Choice} from './choice';
import type {Gap} from './gaps';
import type {Enclave, Route, Standing, Start} from './standing';
import {opensOnto, type WalkMap} from './walkMap';

const CUT_OFF_M2 = 1;

/** The walk to one exit. It is a lower bound until somebody needs to `measure` it. */
export type ExitWalk = {
  place: ExitPlace;
  atLeastM: number;
  lengthM: number;
  measure: (() => void) | null;
  /** Empty until it is measured. */
  points: () => Point[];
  /** Measured, and null if there is none. */
  avoiding: (gaps: Gap[]) => ExitWalk | null;
  /** Set once its ways round are known: the opening that it depends on, or -1. */
  via?: number;
  /** The gaps that it goes round. */
  avoids?: Gap[];
};

export type ZoneWalks = {
  /** The exits that some of its ground can reach. */
  places: ExitPlace[];
  cutOff: {areaM2: number; rings: Region};
  /** Null when the zone is cut off. */
  way: {
    travel: Route;
    farthest: Farthest;
    centroid: Point;
    extentM: number;
    /** No walk from the centroid to the zone's ground is longer, even with these gaps shut. */
    radiusM: (shut: Gap[]) => number;
    /** Each enclave's walks, nearest first. */
    parts: {enclave: Enclave; share: number; walks: ExitWalk[]}[];
  } | null;
};

/** To the millimetre, so that a time equal to the target is not lost to noise. */
export const tidyLength = (lengthM: number): number =>
  Math.round(lengthM * 1000) / 1000;

function exitWalk(map: WalkMap, start: Start, place: ExitPlace): ExitWalk {
  const field = map.fieldTo(place);
  const atLeastM = field.atLeastM(start.at) - 0.001;
  const walk: ExitWalk = {
    place,
    atLeastM,
    lengthM: atLeastM,
    points: () => [],
    avoiding(gaps) {
      const shut = map.withShut(gaps);
      const other = exitWalk(shut, start.on(shut), place);
      other.measure!();
      other.avoids = gaps;
      return other.lengthM < Infinity ? other : null;
    },
    measure() {
      const route = start.walkTo(choiceOf([field], start.at));
      walk.lengthM = tidyLength(route?.lengthM ?? Infinity);
      if (route) walk.points = route.points;
      walk.measure = null;
    },
  };
  return walk;
}

/** Of starts that are equally central, the one with the longest walk. */
function slowestStart(
  {starts}: Enclave,
  choice: Choice,
): {start: Start; travel: Route} {
  return starts
    .map(start => {
      const travel = start.walkTo(choice);
      if (!travel) throw new Error('Joined ground has no walk across it');
      return {start, travel};
    })
    .reduce((a, b) => (b.travel.lengthM > a.travel.lengthM ? b : a));
}

/** `exits` are those that are linked, open and lead out. */
export function* zoneWalks(
  map: WalkMap,
  standing: Standing,
  exits: ExitPlace[],
): Steps<ZoneWalks> {
  const all = standing.enclaves.map(enclave => ({
    enclave,
    places: exits.filter(place =>
      enclave.regions.some(region => opensOnto(map, place, region)),
    ),
  }));
  const served = all.filter(({places}) => places.length > 0);
  const stranded = all.filter(({places}) => places.length === 0);
  const areaOf = (parts: typeof all): number =>
    parts.reduce((sum, {enclave}) => sum + enclave.areaM2, 0);
  const cutOff = {
    areaM2: areaOf(stranded),
    rings: stranded.flatMap(({enclave}) => enclave.rings),
  };
  const reached = new Set(served.flatMap(part => part.places));
  const places = exits.filter(place => reached.has(place));
  if (served.length === 0 || cutOff.areaM2 >= CUT_OFF_M2) {
    return {places, cutOff, way: null};
  }

  const choice = choiceOf(places.map(map.fieldTo), standing.centroid);
  const starts = served.map(({enclave}) => slowestStart(enclave, choice));
  const central = starts[0]!;
  const fromCentroid = new Set(served[0]!.places);
  const parts = served.map(({enclave, places: own}, i) => ({
    enclave,
    share: enclave.areaM2 / areaOf(served),
    walks: own
      .map(place =>
        exitWalk(
          map,
          (fromCentroid.has(place) ? central : starts[i]!).start,
          place,
        ),
      )
      .sort((a, b) => a.atLeastM - b.atLeastM),
  }));
  const far = yield* standing.farthestFrom(
    served.map(({enclave}) => enclave),
    choice,
  );
  if (!far) throw new Error('Joined ground has no walk across it');
  const travel = {
    ...central.travel,
    lengthM: tidyLength(central.travel.lengthM),
  };
  const farthest = {at: far.at, lengthM: tidyLength(far.lengthM)};
  const {centroid, extentM} = standing;
  const radiusM = (shut: Gap[]): number =>
    standing.radiusFrom(central.start, shut);
  return {
    places,
    cutOff,
    way: {travel, farthest, centroid, extentM, radiusM, parts},
  };
}
