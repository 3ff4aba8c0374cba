import {defineMessages} from '@formatjs/intl';

import {newBarrier} from '../../plan/create';
import {added} from '../outcome';
import {lineSketch, type Tool} from './tool';

const m = defineMessages({
  name: {id: 'tool.barrier', defaultMessage: 'Barrier'},
  hint: {
    id: 'tool.barrier.hint',
    defaultMessage: 'Tap along the fence or wall, then Finish',
  },
});

export const barrier: Tool = {
  id: 'barrier',
  icon: 'fence',
  ...m,
  minPoints: 2,
  closes: true,
  snapsAs: 'outline',
  sketch: lineSketch,
  finish: (plan, points) => added(plan, 'barriers', newBarrier(plan, points)),
};
