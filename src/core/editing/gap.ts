import {defineMessages} from '@formatjs/intl';

import {frameAt, type Frame, type Point} from '../geometry/frame';
import {between} from '../geometry/planar';
import {newId} from '../plan/create';
import {putRecord} from '../plan/edits';
import {PlanProblem} from '../plan/problem';
import type {Barrier, Plan, Position} from '../plan/records';
import {cutPath} from './gapCut';
import {nearestPlace, outlinesNear} from './nearby';
import type {LengthQuestion} from './outcome';
import {toPath} from './paths';
import {dot, heading} from '../geometry/vectors';

export const gapWords = defineMessages({
  title: {id: 'editing.gap.title', defaultMessage: 'Cut a gap'},
  label: {id: 'editing.gap.width', defaultMessage: 'Gap width'},
  action: {id: 'editing.gap.cut', defaultMessage: 'Cut'},
  tooShort: {
    id: 'editing.gap.tooShort',
    defaultMessage: 'The barrier is too short there for a gap that wide',
  },
});

const USUAL_GAP_M = 2;

function cutBarrier(
  plan: Plan,
  barrier: Barrier,
  frame: Frame,
  widthM: number,
): {plan: Plan; ends: [Point, Point]} {
  const {corners, closed} = toPath(barrier.geometry.coordinates);
  const points = corners.map(frame.toPoint);
  const cut = cutPath({corners: points, closed}, widthM, barrier.thicknessM);
  if (!cut) throw new PlanProblem(gapWords.tooShort);
  const untouched = new Map(points.map((point, i) => [point, corners[i]!]));
  const pieces = cut.pieces.map((piece, i): Barrier => ({
    ...barrier,
    id: i === 0 ? barrier.id : newId(),
    geometry: {
      type: 'LineString',
      coordinates: piece.map(p => untouched.get(p) ?? frame.toPosition(p)),
    },
  }));
  return {
    plan: pieces.reduce((next, p) => putRecord(next, 'barriers', p), plan),
    ends: cut.ends,
  };
}

/** Also cuts a barrier on the same line, as where two fenced zones meet. */
export function cutGap(
  plan: Plan,
  barrier: Barrier,
  near: Position,
  widthM: number,
): Plan {
  const frame = frameAt(near);
  const first = cutBarrier(plan, barrier, frame, widthM);
  const there = frameAt(frame.toPosition(between(...first.ends, 0.5)));
  const along = heading(...first.ends);
  return outlinesNear(plan, ['barriers'], there, barrier.thicknessM)
    .filter(other => {
      const {awayM, edge} = nearestPlace(other);
      const parallel = Math.abs(dot(along, heading(...edge))) > 0.99;
      return other.object !== barrier && parallel && awayM < barrier.thicknessM;
    })
    .reduce(
      (next, {object}) =>
        cutBarrier(next, object as Barrier, there, widthM).plan,
      first.plan,
    );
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
