import {frameAt, type Frame, type Point} from '../geometry/frame';
import {placeOn, type Track} from '../geometry/track';
import {heading, leftOf, ORIGIN, step} from '../geometry/vectors';
import {linkedExits, setLinks} from '../plan/exitLinks';
import type {Plan, Position, Zone} from '../plan/records';
import {covers, outlinesNear, zoneOver} from './nearby';

/** The zones on the two sides of a barrier. If one is a pen in the other, it comes first. */
export type Sides = {zones: [Zone, Zone]; isPen: boolean};

/** How far to each side of a barrier a zone may start and still border it. */
const BESIDE_M = [0.25, 1, 2];

function across(track: Track, leg: number, {toPoint}: Frame): Point {
  const {coordinates} = track;
  return leftOf(
    heading(toPoint(coordinates[leg - 1]!), toPoint(coordinates[leg]!)),
  );
}

/** Null unless a barrier on this line parts two zones at this place. */
export function sidesOf(
  plan: Plan,
  track: Track,
  at: Position,
  thicknessM: number,
): Sides | null {
  const frame = frameAt(at);
  const near = outlinesNear(plan, ['zones'], frame, thicknessM + 3);
  const left = across(track, placeOn(track, at).leg, frame);
  for (const metres of BESIDE_M) {
    const [onLeft, onRight] = [1, -1].map(side =>
      step(ORIGIN, left, side * (thicknessM / 2 + metres)),
    ) as [Point, Point];
    const [a, b] = [zoneOver(near, onLeft), zoneOver(near, onRight)];
    if (!a || !b || a === b) continue;
    const isInA = covers(a, onRight);
    const zones = (isInA ? [b, a] : [a, b]).map(({object}) => object);
    return {zones: zones as [Zone, Zone], isPen: isInA || covers(b, onLeft)};
  }
  return null;
}

/** Through a gap, a pen leaves by the exits of the zone round it, and a zone with none by its neighbour's. */
export function lendExits(plan: Plan, {zones: [a, b], isPen}: Sides): Plan {
  const exitsOf = (zone: Zone): string[] => linkedExits(plan, zone.id);
  if (exitsOf(b).length === 0) return setLinks(plan, exitsOf(a), [b.id], true);
  return isPen || exitsOf(a).length === 0
    ? setLinks(plan, exitsOf(b), [a.id], true)
    : plan;
}
