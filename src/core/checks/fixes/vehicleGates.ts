import {defineMessages} from '@formatjs/intl';

import {frameAt} from '../../geometry/frame';
import {distance} from '../../geometry/planar';
import {least, ORIGIN} from '../../geometry/vectors';
import {newExit} from '../../objects/exit';
import {putRecord, updateRecord} from '../../plan/edits';
import type {Corridor, Position} from '../../plan/records';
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
  most: 3 * widthM,
  step: 0.5,
});

export function addVehicleGate(
  {plan, least: leastThatWorks}: Trial,
  corridor: Corridor,
  at: Position,
): Steps<Fix | null> {
  const gate = {...newExit(plan, at, []), use: 'vehicles' as const};
  return leastThatWorks(widthsFor(corridor, 0), widthM => ({
    kind: 'add-vehicle-gate',
    at,
    apply: current => putRecord(current, 'exits', {...gate, widthM}),
    label: format =>
      format.intl.formatMessage(m.add, {width: format.neededWidth(widthM)}),
  }));
}

/** For the exit that stands at this place, if one does. */
export function widenGateAt(
  {plan, least: leastThatWorks}: Trial,
  corridor: Corridor,
  at: Position,
): Steps<Fix | null>[] {
  const {toPoint} = frameAt(at);
  const gate = least(plan.exits, ({point}) => {
    const awayM = distance(ORIGIN, toPoint(point.coordinates));
    return awayM <= corridor.widthM ? awayM : Infinity;
  });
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
