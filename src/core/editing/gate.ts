import {GATE_M, gateAt} from '../analysis/ground/gates';
import {stripOf} from '../analysis/ground/shapes';
import {frameAt} from '../geometry/frame';
import {ORIGIN} from '../geometry/vectors';
import {barrierRuns} from '../objects/barrierRuns';
import type {Barrier, Plan, Position} from '../plan/records';
import {outlinesNear} from './nearby';

/** The barriers that a gate opens, the middle of its mouth, and the mouth itself. */
export type GatePlace = {barriers: Barrier[]; at: Position; mouth: Position[]};

/** The gate that an exit would make here, by the analysis's own rule. */
export function gateIn(
  plan: Plan,
  at: Position,
  widthM: number,
): GatePlace | null {
  const frame = frameAt(at);
  const owners = new Map(
    outlinesNear(plan, ['barriers'], frame, GATE_M + widthM / 2)
      .map(({object}) => object as Barrier)
      .flatMap(barrier =>
        barrierRuns(barrier).map(run => [
          stripOf(run.map(frame.toPoint), barrier.thicknessM),
          barrier,
        ]),
      ),
  );
  const gate = gateAt([...owners.keys()], ORIGIN, widthM);
  return (
    gate && {
      barriers: gate.opens.map(({barrier}) => owners.get(barrier)!),
      at: frame.toPosition(gate.centre),
      mouth: gate.mouth.map(frame.toPosition),
    }
  );
}
