import {defineMessages} from '@formatjs/intl';

import {zonePositions} from '../../geometry/zoneRings';
import type {Position, ZoneShape} from '../../plan/records';
import {metresBetween, toPath} from '../paths';
import {areaTool} from './areaTool';
import {lineSketch} from './tool';

const m = defineMessages({
  name: {id: 'tool.circle', defaultMessage: 'Circle'},
  hint: {
    id: 'tool.circle.hint',
    defaultMessage: 'Drag from the centre, or tap centre and edge',
  },
});

function shapeOf([centre, edge]: Position[]): ZoneShape {
  const [lng, lat] = centre!;
  return {
    shape: 'circle',
    centre: {lng, lat},
    radiusM: metresBetween(centre!, edge!),
  };
}

export const circle = areaTool({
  id: 'circle',
  icon: 'radio-button-unchecked',
  ...m,
  drag: 'span',
  minPoints: 2,
  maxPoints: 2,
  snapsAs: 'outline',
  sketch(points) {
    const radius = lineSketch(points);
    if (points.length < 2) return radius;
    return {...toPath(zonePositions(shapeOf(points))[0]!), legs: radius.legs};
  },
  shapeOf,
});
