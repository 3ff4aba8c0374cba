import {defineMessages} from '@formatjs/intl';

import {gapWidthAt} from '../../analysis/congestion';
import {IN_GAP_M} from '../../analysis/paths/gaps';
import {newCongestionPoint} from '../../plan/create';
import type {Plan, Position} from '../../plan/records';
import {added} from '../outcome';
import {metresBetween} from '../paths';
import {lineSketch, type Tool} from './tool';

const m = defineMessages({
  name: {id: 'tool.congestionPoint', defaultMessage: 'Congestion point'},
  hint: {
    id: 'tool.congestionPoint.hint',
    defaultMessage: 'Tap where the crowd has to squeeze through',
  },
});

/** Of the gap or the exit at this place, whichever is narrower. */
function openingWidthAt(plan: Plan, at: Position): number | undefined {
  const widths = plan.exits
    .filter(({point}) => metresBetween(point.coordinates, at) <= IN_GAP_M)
    .map(({widthM}) => widthM);
  const gapM = gapWidthAt(plan, at);
  // To the centimetre, as it would be typed.
  if (gapM !== null) widths.push(Math.round(gapM * 100) / 100);
  return widths.length > 0 ? Math.min(...widths) : undefined;
}

export const congestionPoint: Tool = {
  id: 'congestionPoint',
  icon: 'compress',
  ...m,
  minPoints: 1,
  maxPoints: 1,
  snapsAs: 'pinch',
  sketch: lineSketch,
  finish: (plan, [at]) =>
    added(
      plan,
      'congestionPoints',
      newCongestionPoint(plan, at!, openingWidthAt(plan, at!)),
    ),
};
