import {defineMessages, type MessageDescriptor} from '@formatjs/intl';
import * as v from 'valibot';

import type {CorridorFigures} from '../analysis/corridors/figures';
import type {Position} from '../geometry/shapes';
import {keysIn, type Owner} from '../plan/keys';
import {field, line, objectEntries} from '../plan/schemaParts';
import {PAPER, VERDICT_COLOURS} from '../text/colours';
import {corridorPath} from './corridorPath';
import {longFact, wideFact} from './facts';
import {NO_TRAITS, type ObjectKind} from './kind';
import {blend, LONG_DASH, type Look} from './look';

const m = defineMessages({
  one: {id: 'object.corridor', defaultMessage: 'Corridor'},
  many: {id: 'objects.corridors', defaultMessage: 'Corridors'},
  subject: {id: 'subject.corridor', defaultMessage: 'Corridor {name}'},
  ems: {id: 'legend.report.ems', defaultMessage: 'EMS corridor'},
  egress: {id: 'legend.report.egress', defaultMessage: 'Egress corridor'},
  failing: {
    id: 'legend.report.failingCorridor',
    defaultMessage: 'Failing corridor',
  },
});

export const corridorKindWords = defineMessages({
  ems: {id: 'corridorKind.ems', defaultMessage: 'EMS'},
  egress: {id: 'corridorKind.egress', defaultMessage: 'Egress'},
});

export const CORRIDOR_DEFAULTS = {
  ems: {widthM: 4, minWidthM: 3.5},
  egress: {widthM: 2, minWidthM: 1.2},
} as const;

const schema = v.pipe(
  v.object({
    ...objectEntries,
    kind: v.picklist(['ems', 'egress']),
    geometry: line,
    widthM: field('widthM'),
    minWidthM: v.nullish(field('minWidthM')),
  }),
  v.transform(corridor => ({
    ...corridor,
    minWidthM: corridor.minWidthM ?? CORRIDOR_DEFAULTS[corridor.kind].minWidthM,
  })),
);

export type Corridor = v.InferOutput<typeof schema>;

export function newCorridor(
  plan: Owner,
  coordinates: Position[],
  kind: Corridor['kind'] = 'ems',
): Corridor {
  return {
    ...keysIn(plan),
    kind,
    geometry: {type: 'LineString', coordinates},
    ...CORRIDOR_DEFAULTS[kind],
  };
}

/** What changes with its kind. Its width stays, and so does a stricter minimum that was typed. */
export function asKind(
  {kind: before, minWidthM}: Corridor,
  kind: Corridor['kind'],
): Pick<Corridor, 'kind' | 'minWidthM'> {
  const usualM = CORRIDOR_DEFAULTS[kind].minWidthM;
  const wasTyped = minWidthM !== CORRIDOR_DEFAULTS[before].minWidthM;
  return {kind, minWidthM: wasTyped ? Math.max(minWidthM, usualM) : usualM};
}

const lane = (
  key: string,
  legend: MessageDescriptor,
  colour: string,
  share: number,
): Look => ({
  key,
  legend,
  colour,
  area: {fill: blend(colour, share, 0.88), stroke: colour, strokeWidth: 1},
  line: {stroke: colour, strokeWidth: 1.25, dash: LONG_DASH},
});

const {pass, fail} = VERDICT_COLOURS;
const LOOKS = {
  ems: lane('ems', m.ems, PAPER.blue, 0.16),
  egress: lane('egress', m.egress, pass, 0.05),
};
export const FAILING_CORRIDOR_LOOK: Look = {
  key: 'failing',
  legend: m.failing,
  colour: fail,
  area: {fill: blend(fail, 1, 0.88), stroke: fail, strokeWidth: 3},
  line: {stroke: PAPER.ground, strokeWidth: 1.25, dash: LONG_DASH},
  rank: 1,
};

export const corridors: ObjectKind<Corridor, CorridorFigures> = {
  schema,
  since: 1,
  create: (plan, {coordinates}, {kind}) =>
    newCorridor(plan, coordinates, kind === 'egress' ? kind : 'ems'),

  footprint: (corridor, standard) => ({
    form: 'strip',
    lines: [
      standard
        ? corridorPath(corridor, standard).line
        : corridor.geometry.coordinates,
    ],
    widthM: corridor.widthM,
  }),
  traits: ({kind}) => ({...NO_TRAITS, takesGround: kind === 'ems'}),

  layer: 'lanes',
  look: ({kind}, {figures}) =>
    figures.passes === false ? FAILING_CORRIDOR_LOOK : LOOKS[kind],
  captions: ({kind, widthM}, {figures}, _, format) => [
    {
      title: `${format.intl.formatMessage(corridorKindWords[kind])} · ${format.width(widthM)}`,
      tone: figures.passes === false ? 'alert' : undefined,
    },
  ],
  icon: () => 'add-road',
  facts: ({kind, geometry, widthM}, format) => [
    format.intl.formatMessage(corridorKindWords[kind]),
    longFact(format, geometry),
    wideFact(format, widthM),
  ],

  words: m,
  keyLetter: 'C',

  gis: {
    object: 'corridor',
    shapeType: 'LineString',
    columns: {kind: 'word', widthM: 'number', minWidthM: 'number'},
    results: ({clearWidthM, passes}) => ({clearWidthM, passes}),
  },
};
