import {defineMessages} from '@formatjs/intl';

import {MAX_GAP_M} from '../analysis/congestion';
import {ceilDecimal} from '../analysis/rounding';
import {linkSegments} from '../geometry/closest';
import type {Point} from '../geometry/frame';
import {distance} from '../geometry/planar';
import {endFace, placeOn, positionAt, trackOf} from '../geometry/track';
import {least} from '../geometry/vectors';
import {barrierRuns} from '../objects/barrierRuns';
import {corridorPath} from '../objects/corridorPath';
import {newCorridor, newExit} from '../plan/create';
import {putRecord} from '../plan/edits';
import type {Barrier, Corridor, Exit, Plan, Position} from '../plan/records';
import {lineOf} from './fence';
import {gateIn} from './gate';
import {outlinesNear} from './nearby';
import {added, type Outcome} from './outcome';
import {edgesOf, metresBetween} from './paths';

const m = defineMessages({
  title: {
    id: 'editing.corridor.crosses',
    defaultMessage: 'This corridor crosses a barrier',
  },
  gate: {
    id: 'editing.corridor.addGate',
    description: 'A gate that only vehicles use',
    defaultMessage: 'Add a vehicle gate',
  },
  gateDetail: {
    id: 'editing.corridor.addGateDetail',
    description: 'Of a gate that only vehicles use',
    defaultMessage:
      '{count, plural, one {Wide enough for the lane where it crosses.} other {One at each of the # crossings, wide enough for the lane.}} The crowd does not leave by it.',
  },
  leave: {
    id: 'editing.corridor.leaveClosed',
    defaultMessage: 'Leave it closed',
  },
  leaveDetail: {
    id: 'editing.corridor.leaveClosedDetail',
    defaultMessage: 'The corridor fails until it has a way through.',
  },
});

/** A barrier this near the centre line crosses it, and a corridor may end against one. */
const CROSSES_M = 0.01;
const END_M = 0.1;
const STEP_M = 0.02;

const legsOf = (corners: Point[]): [Point, Point][] =>
  edgesOf({corners, closed: false});

function crossingsOf(lane: Position[], barrier: Barrier): Position[] {
  const {frame, line} = trackOf(lane);
  const legs = legsOf(line);
  return barrierRuns(barrier)
    .flatMap(run => legsOf(run.map(frame.toPoint)))
    .flatMap(wall => legs.map(leg => linkSegments(...wall, ...leg)))
    .filter(
      ({from, length}) =>
        length <= CROSSES_M &&
        [line[0]!, line.at(-1)!].every(end => distance(end, from) > END_M),
    )
    .map(({from}) => frame.toPosition(from));
}

/** Opens the barrier each way from a crossing until its post stands clear of the lane. */
function gateFor(
  plan: Plan,
  barrier: Barrier,
  crossing: Position,
  lane: Position[],
  laneWidthM: number,
): Exit | null {
  const track = lineOf(barrier);
  const legs = legsOf(lane.map(track.frame.toPoint));
  const {stationM} = placeOn(track, crossing);
  const [backM, onM] = [-1, 1].map(side => {
    for (let awayM = STEP_M; awayM < MAX_GAP_M / 2; awayM += STEP_M) {
      const postM = stationM + side * awayM;
      if (!track.closed && (postM <= 0 || postM >= track.lengthM)) {
        return Math.max(awayM, laneWidthM / 2);
      }
      const post = endFace(track, postM, side, barrier.thicknessM);
      const links = legs.map(leg => linkSegments(...post, ...leg).length);
      if (least(links, metres => metres)! >= laneWidthM / 2 - 1e-6)
        return awayM;
    }
    return undefined;
  });
  // The lane runs along the barrier, and no gate would help.
  if (!backM || !onM) return null;
  const at = positionAt(track, stationM + (onM - backM) / 2);
  const widthM = ceilDecimal(backM + onM - 1e-6, 1);
  return gateIn(plan, at, widthM)
    ? {...newExit(plan, at, []), widthM, use: 'vehicles'}
    : null;
}

/** A vehicle gate for each place where the corridor crosses a barrier and there is no gate yet. */
export function vehicleGatesFor(plan: Plan, corridor: Corridor): Exit[] {
  const {line} = corridorPath(corridor, plan.standard);
  const {frame, lengthM} = trackOf(line);
  const gates: Exit[] = [];
  const isOpened = (at: Position): boolean =>
    [...plan.exits, ...gates].some(({point, widthM}) => {
      if (metresBetween(point.coordinates, at) > widthM) return false;
      const gate = gateIn(plan, point.coordinates, widthM);
      return !!gate && placeOn(trackOf(gate.mouth), at).offM <= END_M;
    });
  for (const {object} of outlinesNear(plan, ['barriers'], frame, lengthM)) {
    const barrier = object as Barrier;
    for (const at of crossingsOf(line, barrier)) {
      const gate =
        !isOpened(at) && gateFor(plan, barrier, at, line, corridor.widthM);
      if (gate) gates.push(gate);
    }
  }
  return gates;
}

export function placeCorridor(plan: Plan, points: Position[]): Outcome {
  const corridor = newCorridor(plan, points);
  const placed = added(plan, 'corridors', corridor);
  const gates = vehicleGatesFor(plan, corridor);
  if (gates.length === 0) return placed;
  return {
    kind: 'question',
    title: m.title,
    values: {count: gates.length},
    answers: [
      {
        icon: 'local-shipping',
        label: m.gate,
        detail: m.gateDetail,
        choose: () => ({
          ...placed,
          plan: gates.reduce(
            (next, gate) => putRecord(next, 'exits', gate),
            placed.plan,
          ),
        }),
      },
      {
        icon: 'block',
        label: m.leave,
        detail: m.leaveDetail,
        choose: () => placed,
      },
    ],
  };
}
