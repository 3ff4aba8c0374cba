import type {Plan, Position} from '../plan/records';
import {metresBetween, towards} from './paths';
import {legsAround} from './rightAngles';
import {snap, unsnapped, type Snap} from './snapping';
import type {Tool} from './tools/tool';

/** Where the next point would go. `closes` when that is on the first one. */
export type Aim = Snap & {closes: boolean};

export type Reach = {reachM: number; snapping: boolean};

export function aim(
  plan: Plan,
  tool: Tool,
  points: Position[],
  position: Position,
  {reachM, snapping}: Reach,
): Aim {
  const first = points[0];
  if (tool.closes && points.length >= 3) {
    const fromFirst = metresBetween(first!, position);
    const fromLast = metresBetween(points.at(-1)!, position);
    if (fromFirst <= reachM && fromFirst < fromLast) {
      return {at: first!, kind: 'corner', guides: [], closes: true};
    }
  }
  if (!snapping || !tool.snapsAs)
    return {...unsnapped(position), closes: false};
  const legs = legsAround(points, points.length, Boolean(tool.closes));
  const held = snap(plan, position, {reachM, target: tool.snapsAs, legs});
  return {...held, closes: false};
}

/** Closer than this, a second point is the same tap over again. */
const SAME_PLACE_M = 0.02;

/** The draft with one more point, and whether that completes it. */
export function addPoint(
  tool: Tool,
  points: Position[],
  {at, closes}: Pick<Aim, 'at' | 'closes'>,
): {points: Position[]; complete: boolean} {
  const last = points.at(-1);
  if (last && metresBetween(last, at) < SAME_PLACE_M) {
    return {points, complete: false};
  }
  const next = [...points, at];
  return {points: next, complete: closes || next.length === tool.maxPoints};
}

export function setLastLeg(points: Position[], metres: number): Position[] {
  const [from, to] = points.slice(-2) as [Position, Position];
  return [...points.slice(0, -1), towards(from, to, metres)];
}
