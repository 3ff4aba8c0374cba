import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import type {CheckedZone, ZoneCapacity} from '../analysis/results';
import type {Scenario, Standard} from '../plan/records';
import type {Formatter} from './formatter';
import {cautions, terms} from './words';

const m = defineMessages({
  smallerZonesM2: {id: 'working.smallerZones', defaultMessage: 'Smaller zones'},
  stagesM2: {id: 'working.stages', defaultMessage: 'Stages'},
  structuresM2: {id: 'working.structures', defaultMessage: 'Structures'},
  barriersM2: {id: 'working.barriers', defaultMessage: 'Barrier footprint'},
  emsCorridorsM2: {id: 'working.emsCorridors', defaultMessage: 'EMS corridors'},
  roundedDown: {
    id: 'working.roundedDown',
    defaultMessage: '{sum}, rounded down',
  },
  seated: {
    id: 'working.seated',
    defaultMessage: 'Its seats, which are no more than {sum}',
  },
  exitsFlow: {
    id: 'working.exitsFlow',
    description: 'The people a minute that a zone’s exits pass together',
    defaultMessage: 'Flow through its exits',
  },
  ownRates: {
    id: 'working.ownRates',
    defaultMessage: '{width} in all, each exit at its own flow rate',
  },
});

type Deduction = keyof ZoneCapacity['deductions'];

/** In the order that they come off the gross area. */
export const deductionWords: Record<Deduction, MessageDescriptor> = {
  smallerZonesM2: m.smallerZonesM2,
  stagesM2: m.stagesM2,
  structuresM2: m.structuresM2,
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
  seats?: number,
): WorkingLine[] {
  const {formatMessage} = format.intl;
  // In full, so that the sums can be checked by hand.
  const area = (m2: number): string => format.measure('area', m2);
  const line = (
    label: MessageDescriptor,
    value: string,
    sum?: string,
  ): WorkingLine => ({label: formatMessage(label), value, sum});
  const isMetric = format.units === 'metric';
  const capacity = (holds: number, density: number): string => {
    const exact = format.measure('density', density, {digits: 6});
    return formatMessage(holds === seats ? m.seated : m.roundedDown, {
      sum: `${usable} ${isMetric ? '×' : '÷'} ${exact}`,
    });
  };

  const {deductions} = zone;
  const {airDeratePct, popMultiplier} = scenario;
  const usable = area(zone.usableM2);
  const people = format.people(zone.population);
  return [
    line(terms.grossArea, area(zone.grossM2)),
    ...(Object.keys(deductionWords) as Deduction[])
      .filter(key => deductions[key] > 0)
      .map(key =>
        line(
          deductionWords[key],
          `− ${area(deductions[key])}`,
          key === 'airDerateM2'
            ? format.measure('percent', airDeratePct)
            : undefined,
        ),
      ),
    line(terms.usableArea, usable),
    line(
      terms.population,
      people,
      popMultiplier === 1
        ? undefined
        : `${formatMessage(terms.multiplier)} ${format.number(popMultiplier)}`,
    ),
    line(
      terms.density,
      format.density(zone.density),
      isMetric ? `${people} ÷ ${usable}` : `${usable} ÷ ${people}`,
    ),
    // In imperial, the density has said it.
    ...(isMetric
      ? [line(terms.areaPerPerson, format.measure('area', zone.areaPerPerson))]
      : []),
    line(
      terms.safeCapacity,
      format.people(zone.safeCapacity),
      capacity(zone.safeCapacity, zone.safeDensity),
    ),
    line(
      terms.maxCapacity,
      format.people(zone.maxCapacity),
      `${capacity(zone.maxCapacity, zone.maxDensity)}. ${formatMessage(cautions.maxCapacity)}`,
    ),
  ];
}

/** To a hundredth, so that a sum can be checked by hand. */
const exactMinutes = (format: Formatter, value: number | null): string =>
  format.measure('minutes', value, {digits: 2, minDigits: 2});

/** Whether some exit of the zone has a flow rate other than the standard's. */
const hasOwnRates = (zone: CheckedZone, standard: Standard): boolean =>
  Math.abs(zone.exitsPpm - zone.exitWidthM * standard.flowRatePpmPerM) > 0.01;

/** Ends with queue, walk and their sum, T_clear. Empty for a zone that has no time. */
export function clearanceWorking(
  format: Formatter,
  zone: CheckedZone,
  standard: Standard,
): WorkingLine[] {
  if (zone.tClearMin === null) return [];
  const {formatMessage} = format.intl;
  const queue = exactMinutes(format, zone.queueMin);
  const walk = exactMinutes(format, zone.walkMin);
  const width = format.width(zone.exitWidthM);
  const ownFlow = hasOwnRates(zone, standard) && {
    label: formatMessage(m.exitsFlow),
    value: format.measure('flow', zone.exitsPpm, {digits: 2}),
    sum: formatMessage(m.ownRates, {width}),
  };
  const flow = ownFlow
    ? ownFlow.value
    : `(${width} × ${format.flowRate(standard.flowRatePpmPerM)})`;
  return [
    ...(ownFlow ? [ownFlow] : []),
    {
      label: formatMessage(terms.queue),
      value: queue,
      sum: `${format.people(zone.population)} ÷ ${flow}`,
    },
    {
      label: formatMessage(terms.walk),
      value: walk,
      sum: `${format.distance(zone.travelM)} ÷ (${format.speed(standard.walkSpeedMps)} × 60)`,
    },
    {
      label: formatMessage(terms.tClear),
      value: format.minutes(zone.tClearMin, standard.targetClearMin),
      sum: `${queue} + ${walk}`,
    },
  ];
}

/** The same in one line: "T_clear 5.8 min = 820 ÷ (…) + 60 m ÷ (…)". */
export function clearanceSum(
  format: Formatter,
  zone: CheckedZone,
  standard: Standard,
): string {
  const [queue, walk, total] = clearanceWorking(format, zone, standard).slice(
    -3,
  );
  if (!queue || !walk || !total) return '';
  return `${total.label} ${total.value} = ${queue.sum} + ${walk.sum}`;
}

export type TimePart = {term: 'startDelay' | 'queue' | 'walk'; minutes: number};

/** What a zone's time with everyone leaving is spent on. They add up to it. */
export function timeParts(
  {tTogetherMin, togetherWalkMin}: CheckedZone,
  {startDelayMin}: Standard,
): TimePart[] {
  if (tTogetherMin === null || togetherWalkMin === null) return [];
  const queueMin = Math.max(0, tTogetherMin - togetherWalkMin - startDelayMin);
  const moving: TimePart[] = [
    {term: 'queue', minutes: queueMin},
    {term: 'walk', minutes: togetherWalkMin},
  ];
  return startDelayMin > 0
    ? [{term: 'startDelay', minutes: startDelayMin}, ...moving]
    : moving;
}

/** The time that decides the verdict, from its parts. Empty for a zone that has none. */
export function leavingWorking(
  format: Formatter,
  zone: CheckedZone,
  standard: Standard,
): WorkingLine[] {
  if (zone.tTogetherMin === null) return [];
  const {formatMessage} = format.intl;
  const parts = timeParts(zone, standard).map(
    ({term, minutes}) =>
      `${formatMessage(terms[term])} ${exactMinutes(format, minutes)}`,
  );
  return [
    {
      label: formatMessage(terms.together),
      value: format.minutes(zone.tTogetherMin, standard.targetClearMin),
      sum: parts.join(' + '),
    },
  ];
}
