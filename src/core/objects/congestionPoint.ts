import {defineMessages} from '@formatjs/intl';
import * as v from 'valibot';

import type {CongestionFigures} from '../analysis/congestionFigures';
import type {Position} from '../geometry/shapes';
import {keysIn, type Owner} from '../plan/keys';
import {field, objectEntries, optional, point} from '../plan/schemaParts';
import {PAPER, VERDICT_COLOURS} from '../text/colours';
import {wideFact} from './facts';
import {NO_TRAITS, type ObjectKind} from './kind';
import {pointLook, type Marker} from './look';

const m = defineMessages({
  one: {id: 'object.point', defaultMessage: 'Congestion point'},
  many: {id: 'objects.points', defaultMessage: 'Congestion points'},
  subject: {
    id: 'subject.congestionPoint',
    defaultMessage: 'Congestion point {name}',
  },
  flagged: {
    id: 'legend.report.flaggedPoint',
    defaultMessage: 'Flagged congestion point',
  },
});

/** People a minute through one lane: the Green Guide's turnstile, and trade guidance for searches. */
export const LANE_RATES_PPM = {
  turnstile: 11,
  handSearch: 10,
  bagSearch: 4,
} as const;

const schema = v.object({
  ...objectEntries,
  point,
  widthM: field('widthM'),
  expectedFlowPpm: field('expectedFlowPpm'),
  lanes: optional(field('lanes')),
  laneRatePpm: optional(field('laneRatePpm')),
  peakMin: optional(field('peakMin')),
});

export type CongestionPoint = v.InferOutput<typeof schema>;

export function newCongestionPoint(
  plan: Owner,
  at: Position,
  widthM: number = 2,
): CongestionPoint {
  return {
    ...keysIn(plan),
    point: {type: 'Point', coordinates: at},
    widthM,
    expectedFlowPpm: 0,
  };
}

const MARKER: Marker = {icon: 'compress', symbol: 'diamond', coarsest: 1.2};
export const CONGESTION_LOOK = pointLook(
  'congestion',
  m.one,
  PAPER.darkBlue,
  MARKER,
);
const FLAGGED = pointLook(
  'flaggedPoint',
  m.flagged,
  VERDICT_COLOURS.fail,
  MARKER,
);

export const congestionPoints: ObjectKind<CongestionPoint, CongestionFigures> =
  {
    schema,
    since: 1,
    create: (plan, {coordinates}) => newCongestionPoint(plan, coordinates),

    footprint: ({point, widthM}) => ({
      form: 'disc',
      at: point.coordinates,
      widthM,
    }),
    traits: () => NO_TRAITS,

    layer: 'points',
    look: (_, {figures}) => (figures.flagged ? FLAGGED : CONGESTION_LOOK),
    captions: () => [],
    icon: () => MARKER.icon,
    facts: ({widthM}, format) => [wideFact(format, widthM)],

    words: m,
    keyLetter: 'P',

    gis: {
      object: 'congestionPoint',
      shapeType: 'Point',
      columns: {
        widthM: 'number',
        expectedFlowPpm: 'number',
        lanes: 'number',
        laneRatePpm: 'number',
        peakMin: 'number',
      },
      results: ({ratio, flagged, level, queue, waitMin}) => ({
        ratio,
        flagged,
        level,
        queue,
        waitMin,
      }),
    },
  };
