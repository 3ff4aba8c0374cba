import {defineMessages} from '@formatjs/intl';

import type {Blocker} from '../analysis/results';
import type {Corridor} from '../plan/records';
import type {Check} from './check';
import {blockerName, corridorName} from './corridorWords';
import {widenGateAt} from './fixes/vehicleGates';
import {refsTo} from './subjects';

const m = defineMessages({
  title: {
    id: 'finding.title.corridorObstructed',
    defaultMessage: 'Corridor obstructed',
  },
  text: {
    id: 'finding.corridorObstructed',
    defaultMessage:
      '{name} narrows to {width} clear at {blocker}. It needs {minimum}.',
  },
  advice: {
    id: 'advice.corridorObstructed',
    defaultMessage: 'Move what stands in the corridor, or lead it another way.',
  },
});

type Detail = {corridor: Corridor; clearWidthM: number; blocker: Blocker};

export const corridorObstructed: Check<Detail> = {
  title: m.title,
  detect: ({plan, figures}) =>
    figures.corridors.flatMap((own, i) => {
      const {id, clearWidthM, obstructed, crossings, narrowestAt} = own;
      if (!obstructed || crossings.length > 0) return [];
      const corridor = plan.corridors[i]!;
      return {
        at: narrowestAt!,
        subjects: refsTo('corridors', [id]),
        excess: Math.min(2, corridor.minWidthM / clearWidthM),
        detail: {corridor, clearWidthM, blocker: own.narrowedBy!},
      };
    }),
  describe({corridor: {id, minWidthM}, clearWidthM, blocker}, wording) {
    const {format} = wording;
    return format.intl.formatMessage(m.text, {
      name: corridorName(wording, id),
      width: format.width(clearWidthM, minWidthM),
      blocker: blockerName(wording, blocker),
      minimum: format.neededWidth(minWidthM),
    });
  },
  advice: m.advice,
  fixes: ({at, detail: {corridor, blocker}}, trial) =>
    blocker.list === 'barriers' ? widenGateAt(trial, corridor, at) : [],
};
