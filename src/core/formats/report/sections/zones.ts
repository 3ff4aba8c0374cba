import {defineMessages} from '@formatjs/intl';

import type {ZoneFigures} from '../../../analysis/results';
import {deductionWords} from '../../../text/working';
import type {Block, ReportSource, Section} from '../model';
import {columnIf, columnMakers, notesOf, objectTable} from '../tables';
import {maximumNote} from './site';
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
  times: {
    id: 'report.zones.times',
    defaultMessage:
      '“Everyone leaving” is the zone’s clearance time, and is set against the target of {target}. T_clear is only the least that it could be: it leaves out other zones, narrow places and any start delay.',
  },
  emptyZones: {
    id: 'report.zones.empty',
    defaultMessage:
      'Zones with nobody in them do not count towards the site’s time or verdict.',
  },
});

type Deduction = keyof typeof deductionWords;

/** Capacity, evacuation and the working of usable area, each zone by zone. */
export function zoneSections(source: ReportSource): Section[] {
  const {plan, format, analysis} = source;
  const {formatMessage: t} = format.intl;
  const {zones} = analysis;
  if (zones.length === 0) return [];
  const c = zoneColumns(source);
  const zoneTable = (columns: ZoneColumn[]): Block[] =>
    objectTable(source, 'zones', zones, columns);

  const {figures} = columnMakers<ZoneFigures>(format);
  const deductions = (Object.keys(deductionWords) as Deduction[]).flatMap(key =>
    columnIf(
      zones.some(zone => zone.deductions[key] > 0),
      figures(deductionWords[key], 'area', zone => zone.deductions[key]),
    ),
  );

  return [
    {
      title: t(m.capacity),
      blocks: [
        ...zoneTable([
          c.usable,
          c.population,
          c.density,
          c.perPerson,
          c.safe,
          c.max,
          c.risk,
        ]),
        ...notesOf(t(maximumNote)),
      ],
    },
    {
      title: t(m.evacuation),
      blocks: [
        ...zoneTable([
          c.exitWidth,
          c.travel,
          c.farthest,
          ...columnIf(
            zones.some(zone => zone.emsReachM !== null),
            c.emsReach,
          ),
          c.tClear,
          c.together,
          c.evacuation,
        ]),
        ...notesOf(
          t(m.times, {target: format.target(plan.standard.targetClearMin)}),
          zones.some(zone => zone.population === 0) && t(m.emptyZones),
        ),
      ],
    },
    {
      title: t(m.ground),
      blocks: zoneTable([c.gross, ...deductions, c.usable]),
    },
  ];
}
