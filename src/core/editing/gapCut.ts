import {defineMessages} from '@formatjs/intl';

import {frameAt} from '../geometry/frame';
import {placeOn, positionAt, wayBetween} from '../geometry/track';
import {dot, heading} from '../geometry/vectors';
import {newId} from '../plan/create';
import {putRecord} from '../plan/edits';
import {PlanProblem} from '../plan/problem';
import type {Barrier, BarrierGap, Plan, Position} from '../plan/records';
import {lineOf} from './fence';
import {roomAt} from './gap';
import {nearestPlace, outlinesNear} from './nearby';
import type {LengthQuestion} from './outcome';
import {lendExits, sidesOf} from './sides';

export const gapWords = defineMessages({
  title: {id: 'editing.gap.title', defaultMessage: 'Cut a gap'},
  label: {id: 'editing.gap.width', defaultMessage: 'Gap width'},
  action: {id: 'editing.gap.cut', defaultMessage: 'Cut'},
  tooShort: {
    id: 'editing.gap.tooShort',
    defaultMessage: 'The barrier is too short there for a gap that wide',
  },
  overlaps: {
    id: 'editing.gap.overlaps',
    defaultMessage: 'That would run into another gap',
  },
});

const USUAL_GAP_M = 2;
const TINY_M = 1e-6;
/** The least barrier that is left beside a gap. */
const STUB_M = 0.01;
/** The cosine within which two barriers run the same way. */
const ALONGSIDE = 0.99;

/** How much of the barrier must go to leave this much room. Round a bend, it is more. */
function lengthToTake(
  barrier: Barrier,
  stationM: number,
  widthM: number,
): number {
  const {closed, lengthM} = lineOf(barrier);
  const mostM =
    (closed ? lengthM / 2 : 2 * Math.min(stationM, lengthM - stationM)) -
    2 * STUB_M;
  const isEnough = (takenM: number): boolean =>
    roomAt(barrier, stationM, takenM) >= widthM - TINY_M;
  let low = widthM;
  let high = widthM;
  while (high > mostM || !isEnough(high)) {
    if (high >= mostM) throw new PlanProblem(gapWords.tooShort);
    [low, high] = [high, Math.min(mostM, high * 1.2)];
  }
  while (high - low > TINY_M) {
    const takenM = (low + high) / 2;
    if (isEnough(takenM)) high = takenM;
    else low = takenM;
  }
  return high;
}

/** The barrier with one more gap, slid along its edge if need be to keep off the corners. */
function withGap(barrier: Barrier, {id, at, widthM}: BarrierGap): Barrier {
  const track = lineOf(barrier);
  const foot = placeOn(track, at);
  const marginM = widthM / 2 + barrier.thicknessM;
  const lowM = track.stations[foot.leg - 1]! + marginM;
  const highM = track.stations[foot.leg]! - marginM;
  const stationM =
    lowM <= highM
      ? Math.min(Math.max(foot.stationM, lowM), highM)
      : foot.stationM;
  const takenM = lengthToTake(barrier, stationM, widthM);

  const others = barrier.gaps ?? [];
  const overlaps = others.some(
    other =>
      Math.abs(wayBetween(track, stationM, placeOn(track, other.at).stationM)) <
      (takenM + other.widthM) / 2 + STUB_M,
  );
  if (overlaps) throw new PlanProblem(gapWords.overlaps);
  const gap = {id, at: positionAt(track, stationM), widthM: takenM};
  return {...barrier, gaps: [...others, gap]};
}

/** Opens a clear width, also through a barrier on the same line, as where two fenced zones meet. */
export function openGap(plan: Plan, barrier: Barrier, wish: BarrierGap): Plan {
  const cut = withGap(barrier, wish);
  const {at} = cut.gaps!.at(-1)!;
  const {thicknessM} = barrier;
  const near = outlinesNear(plan, ['barriers'], frameAt(at), thicknessM);
  const own = near.find(({object}) => object === barrier)!;
  const along = heading(...nearestPlace(own).edge);
  const doubles = near
    .filter(other => {
      const {awayM, edge} = nearestPlace(other);
      const isAlongside = Math.abs(dot(along, heading(...edge))) > ALONGSIDE;
      return other !== own && isAlongside && awayM < thicknessM;
    })
    .map(({object}) => withGap(object as Barrier, {...wish, at}));
  return [cut, ...doubles].reduce(
    (next, one) => putRecord(next, 'barriers', one),
    plan,
  );
}

/** A new gap, which lets the people behind it use the exits beyond. */
export function cutGap(
  plan: Plan,
  barrier: Barrier,
  near: Position,
  widthM: number,
): Plan {
  const track = lineOf(barrier);
  const at = positionAt(track, placeOn(track, near).stationM);
  const cut = openGap(plan, barrier, {id: newId(), at, widthM});
  const sides = sidesOf(plan, track, at, barrier.thicknessM);
  return sides ? lendExits(cut, sides) : cut;
}

export function askGapWidth(
  plan: Plan,
  barrier: Barrier,
  near: Position,
): LengthQuestion {
  return {
    kind: 'length',
    title: gapWords.title,
    label: gapWords.label,
    action: gapWords.action,
    metres: USUAL_GAP_M,
    answer: widthM => ({
      kind: 'change',
      plan: cutGap(plan, barrier, near, widthM),
      select: null,
    }),
  };
}
