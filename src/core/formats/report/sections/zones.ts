import {defineMessages} from '@formatjs/intl';

import type {ZoneFigures} from '../../../analysis/results';
import {NO_FIGURE} from '../../../text/formatter';
import {deductionWords} from '../../../text/working';
import {zoneStanding} from '../../../text/zoneStanding';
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
  reach: {
    id: 'report.zones.reach',
    description: 'EMS reach: the walk to a corridor for emergency vehicles',
    defaultMessage:
      'EMS reach is the longest walk to an EMS corridor that can be used, or for a stage the shortest. The standard limits it only for stages and stalls.',
  },
  otherwise: {
    id: 'report.zones.otherwise',
    description: 'Why a zone that clears in time still fails',
    defaultMessage: 'Fails otherwise',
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

  const {words, figures} = columnMakers<ZoneFigures>(format);
  const deductions = (Object.keys(deductionWords) as Deduction[]).flatMap(key =>
    columnIf(
      zones.some(zone => zone.deductions[key] > 0),
      figures(deductionWords[key], 'area', zone => zone.deductions[key]),
    ),
  );

  const hasReach = zones.some(zone => zone.emsReachM !== null);
  // So that no zone reads only "Pass" while it breaks another rule.
  const otherFailures = zones.map(zone => {
    const standing = zoneStanding(analysis, zone);
    return zone.evacuation === 'pass' && 'reason' in standing
      ? t(standing.reason)
      : '';
  });

  return [
    {
      title: t(m.capacity),
      blocks: [
        ...zoneTable([
          c.usable,
          c.population,
          c.density,
          ...columnIf(format.units === 'metric', c.perPerson),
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
          ...columnIf(hasReach, c.emsReach),
          c.tClear,
          c.together,
          c.evacuation,
          ...columnIf(
            otherFailures.some(Boolean),
            words(m.otherwise, (_, i) => otherFailures[i] || NO_FIGURE),
          ),
        ]),
        ...notesOf(
          t(m.times, {target: format.target(plan.standard.targetClearMin)}),
          hasReach && t(m.reach),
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
