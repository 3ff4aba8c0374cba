import {defineMessages} from '@formatjs/intl';

import {metresBetween} from '../../editing/paths';
import {vehicleGatesFor} from '../../editing/placeCorridor';
import {least} from '../../geometry/vectors';
import {newExit} from '../../objects/exit';
import {putRecord, updateRecord} from '../../plan/edits';
import type {Corridor, Exit, Position} from '../../plan/records';
import type {Steps} from '../../steps';
import type {Fix, Range, Trial} from '../check';
import {exitName} from '../words';
import {widenWords} from './widenObject';

const m = defineMessages({
  add: {
    id: 'fix.addVehicleGate',
    description:
      'A gate that only vehicles use. It is no way out for the crowd',
    defaultMessage: 'Put a vehicle gate of {width} there',
  },
});

/** A corridor that meets a fence at a slant needs a gate wider than itself. */
const widthsFor = ({widthM}: Corridor, aboveM: number): Range => ({
  from: Math.max(aboveM, widthM - 0.5),
  guess: widthM,
  most: 2 * widthM,
  step: 0.5,
});

const adding = (gate: Exit): Fix => ({
  kind: 'add-vehicle-gate',
  at: gate.point.coordinates,
  apply: current => putRecord(current, 'exits', gate),
  label: format =>
    format.intl.formatMessage(m.add, {width: format.neededWidth(gate.widthM)}),
});

function exitAt(
  exits: Exit[],
  at: Position,
  withinM: number,
): Exit | undefined {
  return least(exits, ({point}) => {
    const awayM = metresBetween(at, point.coordinates);
    return awayM <= withinM ? awayM : Infinity;
  });
}

/** The gate that drawing the corridor would have offered for this crossing. */
export function gateAtCrossing(
  {plan}: Trial,
  corridor: Corridor,
  at: Position,
): Fix[] {
  const gate = exitAt(vehicleGatesFor(plan, corridor), at, corridor.widthM);
  return gate ? [adding(gate)] : [];
}

/** For a barrier that the corridor stops at. */
export function addVehicleGate(
  {plan, least: leastThatWorks}: Trial,
  corridor: Corridor,
  at: Position,
): Steps<Fix | null> {
  const gate = {...newExit(plan, at, []), use: 'vehicles' as const};
  return leastThatWorks(widthsFor(corridor, 0), widthM =>
    adding({...gate, widthM}),
  );
}

/** For the exit that stands at this place, if one does. */
export function widenGateAt(
  {plan, least: leastThatWorks}: Trial,
  corridor: Corridor,
  at: Position,
): Steps<Fix | null>[] {
  const gate = exitAt(plan.exits, at, corridor.widthM);
  if (!gate) return [];
  return [
    leastThatWorks(widthsFor(corridor, gate.widthM), widthM => ({
      kind: 'widen',
      apply: current => updateRecord(current, 'exits', gate.id, {widthM}),
      label: format =>
        format.intl.formatMessage(widenWords.widen, {
          name: exitName({format, plan}, gate.id),
          width: format.neededWidth(widthM),
        }),
    })),
  ];
}
