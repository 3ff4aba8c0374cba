import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import type {ZoneCapacity, ZoneFigures} from '../analysis/results';
import type {Scenario, Standard} from '../plan/records';
import type {Formatter} from './formatter';
import {terms} from './words';

const m = defineMessages({
  smallerZonesM2: {id: 'working.smallerZones', defaultMessage: 'Smaller zones'},
  barriersM2: {id: 'working.barriers', defaultMessage: 'Barrier footprint'},
  emsCorridorsM2: {id: 'working.emsCorridors', defaultMessage: 'EMS corridors'},
  roundedDown: {
    id: 'working.roundedDown',
    defaultMessage: '{sum}, rounded down',
  },
});

export const deductionWords = {
  smallerZonesM2: m.smallerZonesM2,
  barriersM2: m.barriersM2,
  emsCorridorsM2: m.emsCorridorsM2,
  exclusionM2: terms.exclusion,
  airDerateM2: terms.airDerate,
};

/** One step: what it gives, its value, and the sum behind it. */
export type WorkingLine = {label: string; value: string; sum?: string};

/** From gross area to capacity, with a line for each deduction that applies. */
export function capacityWorking(
  format: Formatter,
  zone: ZoneCapacity,
  scenario: Scenario,
): WorkingLine[] {
  const {formatMessage} = format.intl;
  // In full, so that the sums can be checked by hand.
  const area = (m2: number): string => format.measure('area', m2);
  const line = (
    label: MessageDescriptor,
    value: string,
    sum?: string,
  ): WorkingLine => ({label: formatMessage(label), value, sum});
  const less = (
    label: MessageDescriptor,
    m2: number,
    sum?: string,
  ): WorkingLine[] => (m2 > 0 ? [line(label, `− ${area(m2)}`, sum)] : []);
  const capacity = (density: number): string => {
    const exact = format.measure('density', density, {digits: 6});
    return formatMessage(m.roundedDown, {sum: `${usable} × ${exact}`});
  };

  const {deductions} = zone;
  const {airDeratePct, popMultiplier} = scenario;
  const usable = area(zone.usableM2);
  const people = format.people(zone.population);
  return [
    line(terms.grossArea, area(zone.grossM2)),
    ...less(m.smallerZonesM2, deductions.smallerZonesM2),
    ...less(m.barriersM2, deductions.barriersM2),
    ...less(m.emsCorridorsM2, deductions.emsCorridorsM2),
    ...less(terms.exclusion, deductions.exclusionM2),
    ...less(
      terms.airDerate,
      deductions.airDerateM2,
      format.measure('percent', airDeratePct),
    ),
    line(terms.usableArea, usable),
    line(
      terms.population,
      people,
      popMultiplier === 1
        ? undefined
        : `${formatMessage(terms.multiplier)} ${format.number(popMultiplier)}`,
    ),
    line(terms.density, format.density(zone.density), `${people} ÷ ${usable}`),
    line(
      terms.safeCapacity,
      format.people(zone.safeCapacity),
      capacity(zone.safeDensity),
    ),
    line(
      terms.maxCapacity,
      format.people(zone.maxCapacity),
      capacity(zone.maxDensity),
    ),
  ];
}

/** Queue, walk and their sum, T_clear. Empty for a zone that has no time. */
export function clearanceWorking(
  format: Formatter,
  zone: ZoneFigures,
  standard: Standard,
): WorkingLine[] {
  if (zone.tClearMin === null) return [];
  const {formatMessage} = format.intl;
  const minutes = (value: number | null): string =>
    format.measure('minutes', value, {digits: 2, minDigits: 2});
  const flow = `${format.width(zone.exitWidthM)} × ${format.flowRate(standard.flowRatePpmPerM)}`;
  return [
    {
      label: formatMessage(terms.queue),
      value: minutes(zone.queueMin),
      sum: `${format.people(zone.population)} ÷ (${flow})`,
    },
    {
      label: formatMessage(terms.walk),
      value: minutes(zone.walkMin),
      sum: `${format.distance(zone.travelM)} ÷ (${format.speed(standard.walkSpeedMps)} × 60)`,
    },
    {
      label: formatMessage(terms.tClear),
      value: format.minutes(zone.tClearMin, standard.targetClearMin),
      sum: `${minutes(zone.queueMin)} + ${minutes(zone.walkMin)}`,
    },
  ];
}

/** The same in one line: "T_clear 5.8 min = 820 ÷ (…) + 60 m ÷ (…)". */
export function clearanceSum(
  format: Formatter,
  zone: ZoneFigures,
  standard: Standard,
): string {
  const [queue, walk, total] = clearanceWorking(format, zone, standard);
  if (!queue || !walk || !total) return '';
  return `${total.label} ${total.value} = ${queue.sum} + ${walk.sum}`;
}
