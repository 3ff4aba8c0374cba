import {MAX_GAP_M} from '../analysis/congestion';
import {frameAt} from '../geometry/frame';
import {between, distance} from '../geometry/planar';
import {trackOf} from '../geometry/track';
import {dot, heading, least, ORIGIN} from '../geometry/vectors';
import type {Barrier, Plan, Position} from '../plan/records';
import {covers, nearestPlace, outlinesNear} from './nearby';

/** One end of an open barrier: its tip, and the point before that. */
export type End = {
  barrier: Barrier;
  isLast: boolean;
  tip: Position;
  before: Position;
};

/** Ends face each other when each points within about 30° of the other. */
const FACING = 0.87;
/** Closer than this, two ends meet. */
const MEETING_M = 0.01;
/** A barrier this near the middle of two ends stands between them. */
const IN_THE_WAY_M = 0.2;

export function endsOf(barrier: Barrier): End[] {
  const {coordinates} = barrier.geometry;
  if (trackOf(coordinates).closed) return [];
  return [false, true].map(isLast => ({
    barrier,
    isLast,
    tip: coordinates.at(isLast ? -1 : 0)!,
    before: coordinates.at(isLast ? -2 : 1)!,
  }));
}

/** The end that this one faces across open ground, as version 1 left the two sides of a gap. */
export function facingEnd(plan: Plan, end: End): End | undefined {
  const frame = frameAt(end.tip);
  const {toPoint} = frame;
  const outwards = heading(toPoint(end.before), ORIGIN);
  const near = outlinesNear(plan, ['barriers', 'structures'], frame, MAX_GAP_M);
  const awayM = ({tip}: End): number => distance(ORIGIN, toPoint(tip));

  const candidates = near
    .flatMap(({object}) => ('thicknessM' in object ? endsOf(object) : []))
    .filter(other => {
      const tip = toPoint(other.tip);
      const across = heading(ORIGIN, tip);
      return (
        awayM(other) > MEETING_M &&
        awayM(other) <= MAX_GAP_M &&
        dot(outwards, across) > FACING &&
        dot(heading(toPoint(other.before), tip), across) < -FACING
      );
    });
  // Where fences are doubled, a fence's own pieces follow one another head to tail.
  const other = least(
    candidates,
    one =>
      awayM(one) +
      (one.barrier === end.barrier ? 0 : MEETING_M) +
      (one.isLast === end.isLast ? MEETING_M : 0),
  );
  if (!other) return undefined;
  const middle = between(ORIGIN, toPoint(other.tip), 0.5);
  const clearM = Math.min(IN_THE_WAY_M, awayM(other) / 4);
  const isBlocked = near.some(
    one => covers(one, middle) || nearestPlace(one, middle).awayM < clearM,
  );
  return isBlocked ? undefined : other;
}
