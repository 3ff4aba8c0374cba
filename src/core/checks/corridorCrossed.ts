import {defineMessages} from '@formatjs/intl';

import {metresBetween} from '../editing/paths';
import {findRecord} from '../plan/edits';
import type {Position} from '../plan/records';
import {objectName} from '../text/objectName';
import type {Check, Measured} from './check';
import {openExit} from './fixes/otherExits';
import {gateAtCrossing} from './fixes/vehicleGates';

const m = defineMessages({
  title: {
    id: 'finding.title.corridorCrossed',
    defaultMessage: 'Corridor blocked',
  },
  text: {
    id: 'finding.corridorCrossed',
    defaultMessage: '{barrier} crosses {name}.',
  },
  closedGate: {
    id: 'finding.corridorCrossed.closedGate',
    defaultMessage: '{gate} is closed across {name}.',
  },
  advice: {
    id: 'advice.corridorCrossed',
    defaultMessage:
      'Put an open gate or a gap in the barrier, or move one of the two.',
  },
});

type Crossed = {id: string; barrierId: string; gateId?: string};

const closedGateAt = (
  {plan, figures}: Measured,
  at: Position,
): string | undefined =>
  plan.exits.find(
    ({point, widthM}, i) =>
      figures.exits[i]!.state === 'closed' &&
      metresBetween(at, point.coordinates) <= widthM / 2,
  )?.id;

export const corridorCrossed: Check<Crossed> = {
  title: m.title,
  detect: measured =>
    measured.figures.corridors.flatMap(({id, crossings}) =>
      crossings.map(({barrierId, at}) => ({
        at,
        subjects: [
          {list: 'corridors', id},
          {list: 'barriers', id: barrierId},
        ],
        excess: 2,
        detail: {id, barrierId, gateId: closedGateAt(measured, at)},
      })),
    ),
  describe: ({id, barrierId, gateId}, {format: {intl}, plan}) =>
    intl.formatMessage(gateId ? m.closedGate : m.text, {
      gate: gateId && objectName(intl, plan, {list: 'exits', id: gateId}),
      name: objectName(intl, plan, {list: 'corridors', id}),
      barrier: objectName(intl, plan, {list: 'barriers', id: barrierId}),
    }),
  advice: m.advice,
  fixes({at, detail}, trial) {
    const gate =
      detail.gateId && findRecord(trial.plan, 'exits', detail.gateId);
    if (gate) return [openExit(trial, gate, [])];
    const corridor = findRecord(trial.plan, 'corridors', detail.id)!;
    return corridor.kind === 'ems' ? gateAtCrossing(trial, corridor, at) : [];
  },
  isSame: ({detail: a}, {detail: b}) =>
    a.id === b.id && a.barrierId === b.barrierId,
};
