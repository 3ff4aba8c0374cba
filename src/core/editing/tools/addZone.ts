import {defineMessages} from '@formatjs/intl';

import {tidyRing} from '../../geometry/tidy';
import {checkZoneShape} from '../../geometry/validity';
import {newZone} from '../../plan/create';
import {nextNumber} from '../../plan/numbering';
import type {
  Plan,
  PolygonGeometry,
  Position,
  ZoneShape,
} from '../../plan/records';
import type {TextIntl} from '../../text/formatter';
import {added, type Change} from '../outcome';

const m = defineMessages({
  name: {id: 'editing.zoneName', defaultMessage: 'Zone {number}'},
});

function freeName(plan: Plan, intl: TextIntl): string {
  const taken = new Set(plan.zones.map(zone => zone.name));
  for (let number = nextNumber(plan.zones); ; number++) {
    const name = intl.formatMessage(m.name, {number});
    if (!taken.has(name)) return name;
  }
}

/** The points may or may not end with the first. */
export function polygonOf(points: Position[]): PolygonGeometry {
  return {type: 'Polygon', coordinates: [tidyRing(points)]};
}

export function addZone(plan: Plan, shape: ZoneShape, intl: TextIntl): Change {
  const problem = checkZoneShape(shape);
  if (problem) throw problem;
  return added(plan, 'zones', newZone(plan, freeName(plan, intl), shape));
}
