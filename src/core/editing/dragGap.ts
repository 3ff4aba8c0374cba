import {roundDecimal} from '../analysis/rounding';
import {frameAt} from '../geometry/frame';
import {dot, heading, minus, ORIGIN, step} from '../geometry/vectors';
import type {Plan, Position} from '../plan/records';
import type {Gap} from './gap';
import type {Handle} from './handles';
import {metresBetween, towards} from './paths';
import {changeGap} from './resizeGap';

/** In pixels. The side handles of a small gap stand off, so that a thumb can tell them from its middle. */
const SIDE_OFFSET = 44;
const NARROWEST_M = 0.1;

const sidesOf = ({line}: Gap): Position[] => [line[0]!, line.at(-1)!];

/** Its middle, which moves it, and its two sides. */
export function handlesOfGap(gap: Gap, metresPerPixel: number): Handle[] {
  const sides = sidesOf(gap).map((side, index): Handle => {
    const leastM = SIDE_OFFSET * metresPerPixel;
    const awayM = Math.max(metresBetween(gap.at, side), leastM);
    const at = towards(gap.at, side, awayM);
    return {kind: 'corner', at, corner: {path: 0, index}};
  });
  return [{kind: 'move', at: gap.at}, ...sides];
}

/**
 * The plan with the gap's handle at `to`. A side goes in steps of 0.1 m, and the other side stays.
 * @throws PlanProblem when the gap does not fit there.
 */
export function dragGap(
  plan: Plan,
  gap: Gap,
  handle: Handle,
  to: Position,
): Plan {
  if (handle.kind !== 'corner') return changeGap(plan, gap, {at: to});
  const {toPoint, toPosition} = frameAt(gap.at);
  const out = heading(ORIGIN, toPoint(handle.at));
  const pulledM = dot(minus(toPoint(to), toPoint(handle.at)), out);
  const widthM = Math.max(NARROWEST_M, roundDecimal(gap.widthM + pulledM, 1));
  const at = toPosition(step(ORIGIN, out, (widthM - gap.widthM) / 2));
  return changeGap(plan, gap, {at, widthM});
}
