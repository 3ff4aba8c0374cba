import {defineMessages} from '@formatjs/intl';

import {findRecord} from '../plan/edits';
import {objectName} from '../text/objectName';
import type {Check} from './check';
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
  advice: {
    id: 'advice.corridorCrossed',
    defaultMessage:
      'Put an open gate or a gap in the barrier, or move one of the two.',
  },
});

export const corridorCrossed: Check<{id: string; barrierId: string}> = {
  title: m.title,
  detect: ({figures}) =>
    figures.corridors.flatMap(({id, crossings}) =>
      crossings.map(({barrierId, at}) => ({
        at,
        subjects: [
          {list: 'corridors', id},
          {list: 'barriers', id: barrierId},
        ],
        excess: 2,
        detail: {id, barrierId},
      })),
    ),
  describe: ({id, barrierId}, {format: {intl}, plan}) =>
    intl.formatMessage(m.text, {
      name: objectName(intl, plan, {list: 'corridors', id}),
      barrier: objectName(intl, plan, {list: 'barriers', id: barrierId}),
    }),
  advice: m.advice,
  fixes({at, detail}, trial) {
    const corridor = findRecord(trial.plan, 'corridors', detail.id)!;
    return corridor.kind === 'ems' ? gateAtCrossing(trial, corridor, at) : [];
  },
  isSame: ({detail: a}, {detail: b}) =>
    a.id === b.id && a.barrierId === b.barrierId,
};
