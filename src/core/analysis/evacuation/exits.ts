import {linkSegments} from '../../geometry/closest';
import {createComponents} from '../../geometry/components';
import type {Point} from '../../geometry/frame';
import {nearby} from '../../geometry/nearby';
import {boxOf, distance} from '../../geometry/planar';
import {atStation} from '../../geometry/stations';
import {least, stationsOf} from '../../geometry/vectors';
import {distinct, groupBy, indexesOf} from '../../lists';
import {SHORTEST_POST_M, type Gate} from '../ground/gates';
import type {Doors} from '../paths/doors';
import {widthOf} from '../paths/shortestLines';
import {sees} from '../paths/sight';

/** An open exit for the public, as it stands on the ground. `index` is its place in the plan. */
export type Place = Doors & {
  index: number;
  at: Point;
  gate: Gate | null;
  /** The cross-sections that closing it would shut. */
  gaps: number[];
};

/** A part of the width of one exit, or of several that overlap there. */
export type ExitStretch = {exits: number[]; widthM: number};

/** Exits nearer than this, edge to edge, can be lost to one blockage. */
export const SEPARATE_M = 5;
const TOUCHING_M = 1e-3;

/** A gate's edge is its mouth's. Any other exit may face any way, so its edge is a circle. */
function apartM(one: Place, other: Place): number {
  const [a, b] = [one, other].map(({gate, at}) => gate?.mouth ?? [at, at]) as [
    Point[],
    Point[],
  ];
  let shortestM = Infinity;
  for (let i = 1; i < a.length; i++) {
    for (let j = 1; j < b.length; j++) {
      shortestM = Math.min(
        shortestM,
        linkSegments(a[i - 1]!, a[i]!, b[j - 1]!, b[j]!).length,
      );
    }
  }
  const radiusM = ({gate, widthM}: Place): number => (gate ? 0 : widthM / 2);
  return shortestM - radiusM(one) - radiusM(other);
}

/** Exits under 5 m apart, in sets that are joined by pairs which pass the test. */
function setsOf(
  places: Place[],
  areJoined: (a: Place, b: Place) => boolean,
): Place[][] {
  const boxes = places.map(({at, span, widthM}) => ({
    box: boxOf([at, ...span], (widthM + SEPARATE_M) / 2),
  }));
  const sets = createComponents(places.length);
  for (const i of indexesOf(places)) {
    for (const j of nearby(boxes, boxes[i]!.box)) {
      if (sets.of(i) !== sets.of(j) && areJoined(places[i]!, places[j]!))
        sets.join(i, j);
    }
  }
  return [...groupBy(places, (_, i) => sets.of(i)).values()];
}

/** Each list is one exit for the exit rules. */
export const separateExits = (places: Place[]): number[][] =>
  setsOf(places, (a, b) => widthOf(apartM(a, b)) < SEPARATE_M).map(set =>
    set.map(({index}) => index),
  );

/** Each list is one opening, with no barrier left standing between its gates. */
export const adjoiningGates = (places: Place[]): Place[][] =>
  setsOf(
    places.filter(({gate}) => gate),
    (a, b) => apartM(a, b) <= SHORTEST_POST_M,
  );

function overlap(a: Place, b: Place): boolean {
  if (a.gate && b.gate) {
    return a.gate.opens.some(one =>
      b.gate!.opens.some(
        ({barrier, stretch}) =>
          barrier === one.barrier &&
          Math.min(stretch[1], one.stretch[1]) -
            Math.max(stretch[0], one.stretch[0]) >
            TOUCHING_M,
      ),
    );
  }
  return (
    apartM(a, b) < -TOUCHING_M &&
    a.doors.some(one => b.doors.some(other => sees(one.at, other.at)))
  );
}

/** A gate that runs into its barrier's end has its middle elsewhere than the exit. */
function middleOf({gate, at}: Place): Point {
  if (!gate) return at;
  const stations = stationsOf(gate.mouth);
  return atStation(gate.mouth, stations, stations.at(-1)! / 2).at;
}

/** Cuts the exits' widths into stretches, so that where some overlap, that width counts once. */
export function stretchesOf(places: Place[]): ExitStretch[] {
  return setsOf(places, overlap).flatMap(set => {
    if (set.length === 1)
      return {exits: [set[0]!.index], widthM: set[0]!.widthM};
    // They are laid along one line by their distance from the outermost, which can only add to an overlap.
    const middles = set.map(middleOf);
    const end = least(middles, at => -distance(at, middles[0]!))!;
    const spans = set.map(({index, widthM}, i) => ({
      index,
      fromM: widthOf(distance(end, middles[i]!) - widthM / 2),
      toM: widthOf(distance(end, middles[i]!) + widthM / 2),
    }));
    const cuts = distinct(spans.flatMap(({fromM, toM}) => [fromM, toM])).sort(
      (a, b) => a - b,
    );
    return cuts.slice(1).flatMap((cutM, i) => {
      const exits = spans
        .filter(({fromM, toM}) => fromM <= cuts[i]! && toM >= cutM)
        .map(({index}) => index);
      return exits.length > 0 ? {exits, widthM: widthOf(cutM - cuts[i]!)} : [];
    });
  });
}
