import {defineMessages} from '@formatjs/intl';

import {freehandCorners} from '../freehand';
import {areaTool, polygonOf} from './areaTool';

const m = defineMessages({
  name: {id: 'tool.freehand', defaultMessage: 'Freehand'},
  hint: {
    id: 'tool.freehand.hint',
    defaultMessage: 'Draw round the area with one finger',
  },
});

const TREMOR_PIXELS = 3;

export const freehand = areaTool({
  id: 'freehand',
  icon: 'gesture',
  ...m,
  drag: 'trace',
  minPoints: 3,
  sketch: corners => ({corners, closed: corners.length > 2, legs: []}),
  shapeOf(stroke, {metresPerPixel}) {
    const corners = freehandCorners(stroke, TREMOR_PIXELS * metresPerPixel);
    return {shape: 'freehand', geometry: polygonOf(corners)};
  },
});
