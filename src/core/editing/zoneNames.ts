import {defineMessages} from '@formatjs/intl';

import {nextNumber} from '../plan/numbering';
import type {Plan, Zone, ZoneType} from '../plan/records';
import type {TextIntl} from '../text/formatter';

const m = defineMessages({
  name: {
    id: 'editing.zoneName',
    defaultMessage:
      '{type, select, vip {VIP} queue {Queue} stage {Stage} other {Zone}} {number}',
  },
});

export function freeName(plan: Plan, intl: TextIntl): string {
  const taken = new Set(plan.zones.map(zone => zone.name));
  for (let number = nextNumber(plan.zones); ; number++) {
    const name = intl.formatMessage(m.name, {type: 'ga', number});
    if (!taken.has(name)) return name;
  }
}

/** The number of a zone that is still called "Zone 3", or "Stage 3" after its type. */
export function defaultNumber(zone: Zone, intl: TextIntl): string | undefined {
  const number = /\d+/.exec(zone.name)?.[0];
  const isNamedAs = (type: ZoneType): boolean =>
    zone.name === intl.formatMessage(m.name, {type, number});
  return number && (isNamedAs('ga') || isNamedAs(zone.type))
    ? number
    : undefined;
}

/** A name that the app gave follows the zone's type, so that findings say what the zone is. */
export function nameAsType(
  plan: Plan,
  zone: Zone,
  type: ZoneType,
  intl: TextIntl,
): string {
  const number = defaultNumber(zone, intl);
  if (!number) return zone.name;
  const name = intl.formatMessage(m.name, {type, number});
  return plan.zones.some(other => other.name === name) ? zone.name : name;
}
