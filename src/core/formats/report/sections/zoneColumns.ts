import {defineMessages} from '@formatjs/intl';

import type {ZoneFigures} from '../../../analysis/results';
import {FIELD_LABELS} from '../../../plan/fieldLabels';
import {terms, zoneTypeWords} from '../../../text/words';
import type {ReportSource} from '../model';
import {columnMakers, riskCell, verdictCell, type ColumnOf} from '../tables';

const m = defineMessages({
  exitWidth: {id: 'report.zones.exitWidth', defaultMessage: 'Exit width'},
  limitedBy: {id: 'report.zones.limitedBy', defaultMessage: 'Limited by'},
  alone: {
    id: 'report.zones.alone',
    description: 'The formula’s time, as if no other zone used the exits',
    defaultMessage: 'T_clear, zone alone',
  },
});

const limits = defineMessages({
  ground: {id: 'report.limit.ground', defaultMessage: 'Ground'},
  seats: {id: 'report.limit.seats', defaultMessage: 'Seats'},
  crew: {
    id: 'report.limit.crew',
    description: 'The people who work on a stage',
    defaultMessage: 'Crew',
  },
  'no-way-out': {
    id: 'report.limit.noWayOut',
    description: 'No exit, cut off from its exits, or too far from them',
    defaultMessage: 'No exit in reach',
  },
  exits: {
    id: 'report.limit.time',
    description: 'With more people, a queue or a walk would miss the target',
    defaultMessage: 'Exits, by time',
  },
  'too-few-exits': {
    id: 'report.limit.tooFewExits',
    defaultMessage: 'Number of exits',
  },
  'one-way-out': {
    id: 'report.limit.oneWayOut',
    description: 'Closing one exit or opening would trap these people',
    defaultMessage: 'One way out',
  },
  'narrow-way-out': {
    id: 'report.limit.narrowWayOut',
    description: 'Every way out is somewhere under the least exit width',
    defaultMessage: 'Narrow way out',
  },
  'exit-width': {id: 'report.limit.exitWidth', defaultMessage: 'Exit width'},
  'exit-lost': {
    id: 'report.limit.exitLost',
    description: 'The site must still clear in time with its worst exit closed',
    defaultMessage: 'Loss of an exit',
  },
});

export type ZoneColumn = ColumnOf<ZoneFigures>;

type ColumnName =
  | 'type'
  | 'gross'
  | 'usable'
  | 'population'
  | 'density'
  | 'perPerson'
  | 'safeDensity'
  | 'seats'
  | 'safe'
  | 'max'
  | 'risk'
  | 'exitWidth'
  | 'travel'
  | 'farthest'
  | 'emsReach'
  | 'tClear'
  | 'together'
  | 'permitted'
  | 'limitedBy'
  | 'evacuation';

/** Every column that a document may show for zones. */
export function zoneColumns({
  plan,
  analysis: {site},
  format,
  riskThresholds,
}: ReportSource): Record<ColumnName, ZoneColumn> {
  const {words, figures} = columnMakers<ZoneFigures>(format);
  const {formatMessage} = format.intl;
  const {targetClearMin, maxTravelM} = plan.standard;
  const nearestThreshold = ({
    density,
    safeDensity,
    maxDensity,
  }: ZoneFigures): number =>
    [...riskThresholds, safeDensity, maxDensity].reduce((a, b) =>
      Math.abs(a - (density ?? 0)) < Math.abs(b - (density ?? 0)) ? a : b,
    );
  return {
    type: words(terms.type, (_, i) =>
      formatMessage(zoneTypeWords[plan.zones[i]!.type]),
    ),
    gross: figures(terms.grossArea, 'area', zone => zone.grossM2),
    usable: figures(terms.usableArea, 'area', zone => zone.usableM2),
    population: {
      ...figures(terms.population, 'people', zone => zone.population),
      total: format.people(site.population),
    },
    density: figures(
      terms.density,
      'density',
      zone => zone.density,
      zone => ({limit: nearestThreshold(zone)}),
    ),
    perPerson: figures(terms.areaPerPerson, 'area', zone => zone.areaPerPerson),
    safeDensity: figures(
      FIELD_LABELS.safeDensity,
      'density',
      zone => zone.safeDensity,
      zone => ({limit: zone.safeDensity}),
    ),
    seats: figures(
      FIELD_LABELS.seats,
      'people',
      (_, i) => plan.zones[i]!.seats,
    ),
    safe: figures(terms.safeCapacity, 'people', zone => zone.safeCapacity),
    max: figures(terms.maxCapacity, 'people', zone => zone.maxCapacity),
    risk: words(terms.risk, zone => riskCell(format, zone.risk)),
    exitWidth: figures(m.exitWidth, 'length', zone => zone.exitWidthM),
    travel: figures(terms.travel, 'distance', zone => zone.travelM),
    farthest: figures(
      terms.farthest,
      'distance',
      zone => zone.farthestM,
      () => ({limit: maxTravelM}),
    ),
    emsReach: figures(terms.emsReach, 'distance', zone => zone.emsReachM),
    tClear: figures(
      m.alone,
      'minutes',
      zone => zone.tClearMin,
      () => ({limit: targetClearMin}),
    ),
    together: figures(
      terms.together,
      'minutes',
      zone => (zone.population > 0 ? zone.tTogetherMin : null),
      () => ({limit: targetClearMin}),
    ),
    permitted: {
      ...figures(terms.permitted, 'people', zone => zone.permitted),
      total: format.people(site.permitted),
    },
    limitedBy: words(m.limitedBy, zone =>
      formatMessage(limits[zone.permittedLimit]),
    ),
    evacuation: words(terms.evacuation, zone =>
      verdictCell(
        format,
        zone.population === 0 && zone.evacuation === 'pass'
          ? 'empty'
          : zone.evacuation,
      ),
    ),
  };
}
