import type {Point} from '../../geometry/frame';
import {heading, step} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import type {Spot} from '../paths/locate';
import {sees} from '../paths/sight';
import {ceilDecimal} from '../rounding';
import {
  leadSameWay,
  pointOn,
  type Arm,
  type Lane,
  type LaneNetwork,
} from './junctions';
import type {VehicleGround} from './vehicleGround';

/** What a vehicle finds by going straight on from an end of a lane. */
type Beyond = {goneM: number; onward: Arm[] | 'turn'};

const STEP_M = 0.5;
/** Open ground starts this far inside a turning circle, which bulges into a gateway. */
const INSIDE_M = 0.5;
const BEARINGS = 12;

/** The ends of a lane that lead nowhere, each with the way back to where a vehicle can turn. */
export function* deadEndsOf(
  lane: Lane,
  {armOf, armsAt}: LaneNetwork,
  {fit, widthM}: VehicleGround,
  turnRadiusM: number,
): Steps<{at: Point; reverseM: number | null}[]> {
  const circleM = 2 * turnRadiusM + widthM;

  /** The bearings start from the lane's own, so that turning the plan changes nothing. */
  function isOpen(at: Point, {x, y}: Point): boolean {
    for (let i = 0; i < BEARINGS; i++) {
      const angle = Math.atan2(y, x) + (2 * Math.PI * i) / BEARINGS;
      const way = {x: Math.cos(angle), y: Math.sin(angle)};
      if (fit(step(at, way, circleM / 2 - INSIDE_M), circleM)) return true;
    }
    return fit(at, circleM) !== null;
  }

  /** How much farther a vehicle must go to turn, or null if it cannot here. */
  function turnAt(spot: Spot, ahead: Point): number | null {
    if (isOpen(spot, ahead)) return 0;
    const ways: Arm[] = [];
    for (const arm of armsAt(spot)) {
      if (arm.lengthM < turnRadiusM) continue;
      if (!ways.some(other => leadSameWay(arm, other))) ways.push(arm);
    }
    return ways[2]?.offM ?? null;
  }

  function* beyond(arm: Arm): Steps<Beyond | null> {
    const {line, stations} = arm.lane;
    const [before, end] = arm.way > 0 ? line.slice(-2) : [line[1], line[0]];
    const ahead = heading(before!, end!);
    const back =
      arm.way > 0
        ? armOf(arm.lane, stations.at(-1)!, -1)
        : armOf(arm.lane, 0, 1);
    // It starts a step short, as the very end may lie in a wall.
    let last: Spot | null = null;
    for (let goneM = -STEP_M; ; goneM += STEP_M) {
      const at = step(end!, ahead, goneM);
      // Gaps that it cannot pass are walled up, and through any other it steers.
      const spot: Spot | null = last && !sees(last, at) ? null : fit(at, 0);
      if (!spot && goneM >= 0) return null;
      last = spot;
      if (!spot) continue;
      const offM = turnAt(spot, ahead);
      if (offM !== null) return {goneM: goneM + offM, onward: 'turn'};
      const onward = armsAt(spot).filter(
        other => other.lengthM > 2 * STEP_M && !leadSameWay(other, back),
      );
      if (onward.length > 0) return {goneM, onward};
      yield;
    }
  }

  /** The way along an arm, and any that it leads to, until a vehicle can turn. */
  function* wayToTurn(arm: Arm, taken: Arm[]): Steps<number> {
    if (taken.some(({lane, way}) => lane === arm.lane && way === arm.way)) {
      return Infinity;
    }
    taken.push(arm);
    for (let goneM = 0; goneM < arm.lengthM; goneM += STEP_M) {
      const at = pointOn(arm, goneM);
      const spot = fit(at, 0);
      const offM =
        spot && turnAt(spot, heading(at, pointOn(arm, goneM + STEP_M)));
      if (offM !== null) return goneM + offM;
      yield;
    }
    const next = yield* beyond(arm);
    if (!next) return Infinity;
    let restM = next.onward === 'turn' ? 0 : Infinity;
    for (const other of next.onward === 'turn' ? [] : next.onward) {
      restM = Math.min(restM, other.offM + (yield* wayToTurn(other, taken)));
    }
    return arm.lengthM + next.goneM + restM;
  }

  const forward = armOf(lane, 0, 1);
  const backward = armOf(lane, forward.lengthM, -1);
  const found = [];
  for (const [inward, outward] of [
    [backward, forward],
    [forward, backward],
  ] as const) {
    if (yield* beyond(outward)) continue;
    const wayM = yield* wayToTurn(inward, []);
    const reverseM = wayM === Infinity ? null : ceilDecimal(wayM, 1);
    found.push({at: pointOn(inward, 0), reverseM});
  }
  return found.sort((a, b) => (b.reverseM ?? 1e9) - (a.reverseM ?? 1e9));
}
