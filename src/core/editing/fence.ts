import {defineMessages} from '@formatjs/intl';

import {samePosition} from '../geometry/tidy';
import {zonePositions} from '../geometry/zoneRings';
import {newBarrier} from '../plan/create';
import {PlanProblem} from '../plan/problem';
import type {Plan, Zone} from '../plan/records';
import {added, type Change} from './outcome';

const m = defineMessages({
  fenced: {
    id: 'editing.alreadyFenced',
    defaultMessage: 'This zone already has a fence all round',
  },
});

export function fenceZone(plan: Plan, zone: Zone): Change {
  const outline = zonePositions(zone)[0]!;
  const fenced = plan.barriers.some(
    ({geometry: {coordinates}}) =>
      coordinates.length === outline.length &&
      coordinates.every((position, i) => samePosition(position, outline[i]!)),
  );
  if (fenced) throw new PlanProblem(m.fenced);
  return added(plan, 'barriers', newBarrier(plan, outline));
}
