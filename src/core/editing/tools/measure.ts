import {defineMessages} from '@formatjs/intl';

import {lineSketch, type Tool} from './tool';

const m = defineMessages({
  name: {id: 'tool.measure', defaultMessage: 'Measure'},
  hint: {
    id: 'tool.measure.hint',
    defaultMessage: 'Tap along the way to measure it',
  },
});

export const measure: Tool = {
  id: 'measure',
  icon: 'straighten',
  ...m,
  minPoints: 2,
  snapsAs: 'outline',
  sketch: lineSketch,
};
