import {defineMessages} from '@formatjs/intl';

import {newCorridor} from '../../plan/create';
import {added} from '../outcome';
import {lineSketch, type Tool} from './tool';

const m = defineMessages({
  name: {id: 'tool.corridor', defaultMessage: 'Corridor'},
  hint: {
    id: 'tool.corridor.hint',
    defaultMessage: 'Tap along its centre line, then Finish',
  },
});

export const corridor: Tool = {
  id: 'corridor',
  icon: 'add-road',
  ...m,
  minPoints: 2,
  snapsAs: 'outline',
  sketch: lineSketch,
  finish: (plan, points) => added(plan, 'corridors', newCorridor(plan, points)),
};
