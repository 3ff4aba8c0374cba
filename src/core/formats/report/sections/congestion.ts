import {defineMessages} from '@formatjs/intl';

import type {CongestionFigures} from '../../../analysis/results';
import type {CongestionPoint} from '../../../plan/records';
import {FIELD_LABELS} from '../../../plan/fieldLabels';
import {objectListWords, terms} from '../../../text/words';
import type {Block, ReportSource, Section} from '../model';
import {columnMakers, notesOf, objectTable, verdictCell} from '../tables';

const m = defineMessages({
  capacity: {id: 'report.points.capacity', defaultMessage: 'Flow capacity'},
  level: {
    id: 'report.points.level',
    description: 'Fruin’s grade of crowding, from A to F',
    defaultMessage: 'Level of service',
  },
  levelNote: {
    id: 'report.points.levelNote',
    defaultMessage:
      'A point fails at a ratio above 1. Fruin’s level of service runs from A, free flow, to F, and has no verdict.',
  },
  checkpoints: {
    id: 'report.checkpoints',
    description: 'Ticket checks, searches and turnstiles',
    defaultMessage: 'Checkpoints',
  },
  neededLanes: {
    id: 'report.checkpoints.neededLanes',
    defaultMessage: 'Lanes needed',
  },
  queue: {
    id: 'report.checkpoints.queue',
    defaultMessage: 'People queueing',
  },
  wait: {id: 'report.checkpoints.wait', defaultMessage: 'Longest wait'},
  queueNote: {
    id: 'report.checkpoints.queueNote',
    defaultMessage:
      'The queue and the wait are those at the end of the peak, and need its length.',
  },
});

type Point = CongestionFigures & {typed: CongestionPoint};

function pointsTable(source: ReportSource, points: Point[]): Block[] {
  const {format} = source;
  const {words, figures} = columnMakers<Point>(format);
  const capacity = (point: Point): {limit: number} => ({
    limit: point.capacityPpm,
  });
  return objectTable(source, 'congestionPoints', points, [
    figures(terms.width, 'length', point => point.widthM),
    figures(
      terms.expectedFlow,
      'flow',
      point => point.typed.expectedFlowPpm,
      capacity,
    ),
    figures(m.capacity, 'flow', point => point.capacityPpm, capacity),
    figures(
      terms.ratio,
      'factor',
      point => point.ratio,
      () => ({limit: 1}),
    ),
    words(m.level, point => point.level),
    words(terms.verdict, point =>
      verdictCell(format, point.flagged ? 'fail' : 'pass'),
    ),
  ]);
}

function checkpointsTable(source: ReportSource, points: Point[]): Block[] {
  const {figures} = columnMakers<Point>(source.format);
  return objectTable(source, 'congestionPoints', points, [
    figures(FIELD_LABELS.lanes, 'people', ({typed}) => typed.lanes),
    figures(FIELD_LABELS.laneRatePpm, 'flow', ({typed}) => typed.laneRatePpm),
    figures(m.neededLanes, 'people', point => point.neededLanes),
    figures(FIELD_LABELS.peakMin, 'minutes', ({typed}) => typed.peakMin),
    figures(m.queue, 'people', point => point.queue),
    figures(m.wait, 'minutes', point => point.waitMin),
  ]);
}

/** Every congestion point, and then those that have lanes or a peak. */
export function congestionSections(source: ReportSource): Section[] {
  const {plan, analysis, format} = source;
  const {formatMessage: t} = format.intl;
  const points = analysis.congestionPoints.map((figures, i) => ({
    ...figures,
    typed: plan.congestionPoints[i]!,
  }));
  const checkpoints = points.filter(({typed}) => typed.lanes ?? typed.peakMin);
  return [
    {
      title: t(objectListWords.congestionPoints),
      blocks: [
        ...pointsTable(source, points),
        ...notesOf(points.length > 0 && t(m.levelNote)),
      ],
    },
    {
      title: t(m.checkpoints),
      blocks: [
        ...checkpointsTable(source, checkpoints),
        ...notesOf(checkpoints.length > 0 && t(m.queueNote)),
      ],
    },
  ];
}
