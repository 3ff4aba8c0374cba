import {defineMessages} from '@formatjs/intl';

import {gapWidthAt} from '../../analysis/congestion';
import {newCongestionPoint} from '../../plan/create';
import {added} from '../outcome';
import {lineSketch, type Tool} from './tool';

const m = defineMessages({
  name: {id: 'tool.congestionPoint', defaultMessage: 'Congestion point'},
  hint: {
    id: 'tool.congestionPoint.hint',
    defaultMessage: 'Tap where the crowd has to squeeze through',
  },
});

export const congestionPoint: Tool = {
  id: 'congestionPoint',
  icon: 'compress',
  ...m,
  minPoints: 1,
  maxPoints: 1,
  snapsAs: 'pinch',
  sketch: lineSketch,
  finish(plan, [at]) {
    const gapM = gapWidthAt(plan, at!);
    // To the centimetre, as it would be typed.
    const widthM = gapM === null ? undefined : Math.round(gapM * 100) / 100;
    return added(
      plan,
      'congestionPoints',
      newCongestionPoint(plan, at!, widthM),
    );
  },
};
