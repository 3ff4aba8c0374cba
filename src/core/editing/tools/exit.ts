import {defineMessages} from '@formatjs/intl';

import {placeExit} from '../placeExit';
import {lineSketch, type Tool} from './tool';

const m = defineMessages({
  name: {id: 'tool.exit', defaultMessage: 'Exit'},
  hint: {
    id: 'tool.exit.hint',
    defaultMessage: 'Tap a barrier or the edge of a zone',
  },
});

export const exit: Tool = {
  id: 'exit',
  icon: 'directions-run',
  ...m,
  minPoints: 1,
  maxPoints: 1,
  snapsAs: 'gate',
  sketch: lineSketch,
  finish: (plan, [at]) => placeExit(plan, at!),
};
