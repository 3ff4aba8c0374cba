import {defineMessages} from '@formatjs/intl';

import {tidyLine} from '../../geometry/tidy';
import {corridorPath} from '../../objects/corridorPath';
import {newCorridor} from '../../plan/create';
import {placeCorridor} from '../placeCorridor';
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
  snapsAs: 'lane',
  sketch(points, plan) {
    const sketch = lineSketch(points);
    const coordinates = tidyLine(points);
    if (coordinates.length < 2) return sketch;
    const draft = newCorridor(plan, coordinates);
    const {line, tightBends} = corridorPath(draft, plan.standard);
    const bends = tightBends.map(({at}) => at);
    return {...sketch, lane: {line, widthM: draft.widthM, tightBends: bends}};
  },
  finish: placeCorridor,
};
