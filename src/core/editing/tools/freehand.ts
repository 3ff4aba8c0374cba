import {defineMessages} from '@formatjs/intl';

import {freehandCorners} from '../freehand';
import {addZone, polygonOf} from './addZone';
import type {Tool} from './tool';

const m = defineMessages({
  name: {id: 'tool.freehand', defaultMessage: 'Freehand'},
  hint: {
    id: 'tool.freehand.hint',
    defaultMessage: 'Draw round the area with one finger',
  },
});

const TREMOR_PIXELS = 3;

export const freehand: Tool = {
  id: 'freehand',
  icon: 'gesture',
  ...m,
  drag: 'trace',
  minPoints: 3,
  sketch: corners => ({corners, closed: corners.length > 2, legs: []}),
  finish(plan, stroke, {intl, metresPerPixel}) {
    const corners = freehandCorners(stroke, TREMOR_PIXELS * metresPerPixel);
    return addZone(
      plan,
      {shape: 'freehand', geometry: polygonOf(corners)},
      intl,
    );
  },
};
