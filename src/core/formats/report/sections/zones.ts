import {defineMessages} from '@formatjs/intl';

import type {ZoneFigures} from '../../../analysis/results';
import {deductionWords} from '../../../text/working';
import type {ReportSource, Section} from '../model';
import {columnMakers, objectTable} from '../tables';
import {zoneColumns, type ZoneColumn} from './zoneColumns';

const m = defineMessages({
  capacity: {id: 'report.zones.capacity', defaultMessage: 'Zone capacity'},
  evacuation: {
    id: 'report.zones.evacuation',
    defaultMessage: 'Zone evacuation',
  },
  ground: {
    id: 'report.zones.ground',
    defaultMessage: 'Usable area of each zone',
  },
  emptyZones: {
    id: 'report.zones.empty',
    defaultMessage:
      'Zones with nobody in them do not count towards the site’s time or verdict.',
  },
});

export function zoneSections(source: ReportSource): Section[] {
  const {format, analysis} = source;
  const {formatMessage} = format.intl;
  const {zones} = analysis;
  const c = zoneColumns(source);
  const zoneTable = (columns: ZoneColumn[]): Section['blocks'] =>
    objectTable(source, 'zones', zones, columns);

  const {figures} = columnMakers<ZoneFigures>(format);
  const deductions = (
    Object.keys(deductionWords) as (keyof typeof deductionWords)[]
  )
    .filter(key => zones.some(zone => zone.deductions[key] > 0))
    .map(key =>
      figures(deductionWords[key], 'area', zone => zone.deductions[key]),
    );
  const hasEmsReach = zones.some(zone => zone.emsReachM !== null);
  const evacuation = zoneTable([
    c.exitWidth,
    c.travel,
    c.farthest,
    ...(hasEmsReach ? [c.emsReach] : []),
    c.tClear,
    c.together,
    c.permitted,
    c.limitedBy,
    c.evacuation,
  ]);
  if (zones.some(zone => zone.population === 0 && zone.evacuation !== 'pass')) {
    evacuation.push({kind: 'note', text: formatMessage(m.emptyZones)});
  }

  return [
    {
      title: formatMessage(m.capacity),
      blocks: zoneTable([
        c.type,
        c.usable,
        c.population,
        c.density,
        c.perPerson,
        c.safe,
        c.max,
        c.risk,
      ]),
    },
    {title: formatMessage(m.evacuation), blocks: evacuation},
    {
      title: formatMessage(m.ground),
      blocks: zoneTable([c.gross, ...deductions, c.usable]),
    },
  ];
}
