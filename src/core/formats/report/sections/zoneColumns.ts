import {defineMessages} from '@formatjs/intl';

import type {ZoneFigures} from '../../../analysis/results';
import {terms, zoneTypeWords} from '../../../text/words';
import type {ReportSource} from '../model';
import {columnMakers, riskCell, verdictCell, type ColumnOf} from '../tables';

const m = defineMessages({
  exitWidth: {id: 'report.zones.exitWidth', defaultMessage: 'Exit width'},
  limitedBy: {id: 'report.zones.limitedBy', defaultMessage: 'Limited by'},
});

const limits = defineMessages({
  ground: {id: 'report.limit.ground', defaultMessage: 'Ground'},
  exits: {id: 'report.limit.exits', defaultMessage: 'Exits'},
});

export type ZoneColumn = ColumnOf<ZoneFigures>;

type ColumnName =
  | 'type'
  | 'gross'
  | 'usable'
  | 'population'
  | 'density'
  | 'perPerson'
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
  format,
  riskThresholds,
}: ReportSource): Record<ColumnName, ZoneColumn> {
  const {words, figures} = columnMakers<ZoneFigures>(format);
  const {formatMessage} = format.intl;
  const {targetClearMin, maxTravelM} = plan.standard;
  const nearestThreshold = ({density, maxDensity}: ZoneFigures): number =>
    [...riskThresholds, maxDensity].reduce((a, b) =>
      Math.abs(a - (density ?? 0)) < Math.abs(b - (density ?? 0)) ? a : b,
    );
  return {
    type: words(terms.type, (_, i) =>
      formatMessage(zoneTypeWords[plan.zones[i]!.type]),
    ),
    gross: figures(terms.grossArea, 'area', zone => zone.grossM2),
    usable: figures(terms.usableArea, 'area', zone => zone.usableM2),
    population: figures(terms.population, 'people', zone => zone.population),
    density: figures(
      terms.density,
      'density',
      zone => zone.density,
      zone => ({limit: nearestThreshold(zone)}),
    ),
    perPerson: figures(terms.areaPerPerson, 'area', zone => zone.areaPerPerson),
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
      terms.tClear,
      'minutes',
      zone => zone.tClearMin,
      () => ({limit: targetClearMin}),
    ),
    together: figures(
      terms.together,
      'minutes',
      zone => zone.tTogetherMin,
      () => ({limit: targetClearMin}),
    ),
    permitted: figures(terms.permitted, 'people', zone => zone.permitted),
    limitedBy: words(m.limitedBy, zone =>
      formatMessage(limits[zone.permittedLimit]),
    ),
    evacuation: words(terms.evacuation, zone =>
      verdictCell(format, zone.evacuation),
    ),
  };
}
