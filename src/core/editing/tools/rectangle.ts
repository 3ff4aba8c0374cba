import {defineMessages} from '@formatjs/intl';

import {edgesOf} from '../paths';
import {rectangleBetween} from '../rectangle';
import {areaTool, polygonOf} from './areaTool';
import {lineSketch} from './tool';

const m = defineMessages({
  name: {id: 'tool.rectangle', defaultMessage: 'Rectangle'},
  hint: {
    id: 'tool.rectangle.hint',
    defaultMessage: 'Drag, or tap two opposite corners',
  },
});

export const rectangle = areaTool({
  id: 'rectangle',
  icon: 'crop-5-4',
  ...m,
  drag: 'span',
  minPoints: 2,
  maxPoints: 2,
  snapsAs: 'outline',
  sketch(points) {
    if (points.length < 2) return lineSketch(points);
    const path = {
      corners: rectangleBetween(points[0]!, points[1]!),
      closed: true,
    };
    return {...path, legs: edgesOf(path).slice(0, 2)};
  },
  shapeOf: ([from, to]) => ({
    shape: 'rectangle',
    geometry: polygonOf(rectangleBetween(from!, to!)),
  }),
});
