import {defineMessages} from '@formatjs/intl';

import {areaTool, polygonOf} from './areaTool';
import {lineSketch} from './tool';

const m = defineMessages({
  name: {id: 'tool.polygon', defaultMessage: 'Polygon'},
  hint: {
    id: 'tool.polygon.hint',
    defaultMessage: 'Tap each corner, then the first again',
  },
});

export const polygon = areaTool({
  id: 'polygon',
  icon: 'polyline',
  ...m,
  minPoints: 3,
  closes: true,
  snapsAs: 'outline',
  sketch: points => ({...lineSketch(points), closed: points.length > 2}),
  shapeOf: points => ({shape: 'polygon', geometry: polygonOf(points)}),
});
