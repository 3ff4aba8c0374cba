import {defineMessages, type IntlShape} from '@formatjs/intl';

import {checkZoneShape} from '../../geometry/validity';
import {newZone} from '../../plan/create';
import type {
  Plan,
  PolygonGeometry,
  Position,
  ZoneShape,
} from '../../plan/records';
import {added, type Change} from '../outcome';
import {toCoordinates, toPath} from '../paths';

const m = defineMessages({
  name: {id: 'editing.zoneName', defaultMessage: 'Zone {number}'},
});

function freeName(plan: Plan, intl: IntlShape): string {
  const taken = new Set(plan.zones.map(zone => zone.name));
  for (let number = plan.zones.length + 1; ; number++) {
    const name = intl.formatMessage(m.name, {number});
    if (!taken.has(name)) return name;
  }
}

/** The points may or may not end with the first. */
export function polygonOf(points: Position[]): PolygonGeometry {
  const ring = toCoordinates({...toPath(points), closed: true});
  return {type: 'Polygon', coordinates: [ring]};
}

export function addZone(plan: Plan, shape: ZoneShape, intl: IntlShape): Change {
  const problem = checkZoneShape(shape);
  if (problem) throw problem;
  return added(plan, 'zones', newZone(plan, freeName(plan, intl), shape));
}
