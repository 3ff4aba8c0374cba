import {defineMessages} from '@formatjs/intl';

import {addZone, polygonOf} from './addZone';
import {lineSketch, type Tool} from './tool';

const m = defineMessages({
  name: {id: 'tool.polygon', defaultMessage: 'Polygon'},
  hint: {
    id: 'tool.polygon.hint',
    defaultMessage: 'Tap each corner, then the first again',
  },
});

export const polygon: Tool = {
  id: 'polygon',
  icon: 'polyline',
  ...m,
  minPoints: 3,
  closes: true,
  snapsAs: 'outline',
  sketch: points => ({...lineSketch(points), closed: points.length > 2}),
  finish: (plan, points, {intl}) =>
    addZone(plan, {shape: 'polygon', geometry: polygonOf(points)}, intl),
};
