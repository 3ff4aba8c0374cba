import {defineMessages} from '@formatjs/intl';
import * as v from 'valibot';

import type {Position} from '../geometry/shapes';
import {keysIn, type Owner} from '../plan/keys';
import {
  field,
  id,
  line,
  objectEntries,
  optional,
  position,
} from '../plan/schemaParts';
import {PAPER} from '../text/colours';
import {barrierRuns} from './barrierRuns';
import {longFact} from './facts';
import {NO_TRAITS, type ObjectKind} from './kind';
import {blend, SHORT_DASH, solid, type Look} from './look';

const m = defineMessages({
  one: {id: 'object.barrier', defaultMessage: 'Barrier'},
  many: {id: 'objects.barriers', defaultMessage: 'Barriers'},
  subject: {id: 'subject.barrier', defaultMessage: 'Barrier {name}'},
  passable: {
    id: 'legend.report.openBarrier',
    defaultMessage: 'Barrier that does not block flow',
  },
});

const USUAL_THICKNESS_M = 0.5;

const gap = v.object({id, at: position, widthM: field('widthM')});

const schema = v.object({
  ...objectEntries,
  geometry: line,
  heightM: field('heightM'),
  thicknessM: v.nullish(field('thicknessM'), USUAL_THICKNESS_M),
  blocksFlow: v.boolean(),
  gaps: optional(v.array(gap)),
  /** The zone whose outline it stays on; null once the user has detached it. */
  followsZoneId: v.optional(v.nullable(id)),
});

export type Barrier = v.InferOutput<typeof schema>;
/** An opening in a barrier, centred on the nearest point of its line. */
export type BarrierGap = v.InferOutput<typeof gap>;

export function newBarrier(plan: Owner, coordinates: Position[]): Barrier {
  return {
    ...keysIn(plan),
    geometry: {type: 'LineString', coordinates},
    heightM: 2,
    thicknessM: USUAL_THICKNESS_M,
    blocksFlow: true,
  };
}

// Each has a stroke, which keeps it in sight from afar.
const BLOCKING: Look = {
  key: 'barrier',
  legend: m.one,
  colour: PAPER.text,
  area: solid(PAPER.text, 1.25),
  rank: 1,
};
const PASSABLE: Look = {
  key: 'passable',
  legend: m.passable,
  colour: PAPER.quiet,
  area: {fill: blend(PAPER.quiet, 0.3, 0.8)},
  line: {stroke: PAPER.text, strokeWidth: 1.5, dash: SHORT_DASH},
};

export const barriers: ObjectKind<Barrier> = {
  schema,
  since: 1,
  create: (plan, {coordinates}) => newBarrier(plan, coordinates),
  zoneLinks: {
    of: ({followsZoneId}) => (followsZoneId ? [followsZoneId] : []),
    set: (barrier, [followsZoneId = null]) => ({...barrier, followsZoneId}),
  },

  footprint: barrier => ({
    form: 'strip',
    lines: barrierRuns(barrier),
    widthM: barrier.thicknessM,
  }),
  traits: ({blocksFlow}) => ({
    ...NO_TRAITS,
    blocksWalks: blocksFlow,
    takesGround: true,
    narrowsEms: true,
  }),

  layer: 'fences',
  look: ({blocksFlow}) => (blocksFlow ? BLOCKING : PASSABLE),
  captions: () => [],
  icon: () => 'fence',
  facts: ({geometry}, format) => [longFact(format, geometry)],

  words: m,

  gis: {
    object: 'barrier',
    shapeType: 'LineString',
    columns: {
      heightM: 'number',
      thicknessM: 'number',
      blocksFlow: 'boolean',
      gaps: 'list',
      followsZoneId: 'link',
    },
  },
};
