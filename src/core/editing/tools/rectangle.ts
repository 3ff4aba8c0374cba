import {defineMessages} from '@formatjs/intl';

import {edgesOf} from '../paths';
import {rectangleBetween} from '../rectangle';
import {addZone, polygonOf} from './addZone';
import {lineSketch, type Tool} from './tool';

const m = defineMessages({
  name: {id: 'tool.rectangle', defaultMessage: 'Rectangle'},
  hint: {
    id: 'tool.rectangle.hint',
    defaultMessage: 'Drag, or tap two opposite corners',
  },
});

export const rectangle: Tool = {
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
  finish(plan, [from, to], {intl}) {
    const geometry = polygonOf(rectangleBetween(from!, to!));
    return addZone(plan, {shape: 'rectangle', geometry}, intl);
  },
};
