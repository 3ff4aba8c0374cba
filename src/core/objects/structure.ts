import {defineMessages} from '@formatjs/intl';
import * as v from 'valibot';

import type {ZoneShape} from '../geometry/shapes';
import {keysIn, type Owner} from '../plan/keys';
import {areaSchema, objectEntries} from '../plan/schemaParts';
import {PAPER} from '../text/colours';
import {areaOfShape} from './footprint';
import type {ObjectKind, Traits} from './kind';
import {blend, SHORT_DASH, type Look} from './look';

const m = defineMessages({
  one: {id: 'object.structure', defaultMessage: 'Structure'},
  many: {id: 'objects.structures', defaultMessage: 'Structures'},
  subject: {id: 'subject.structure', defaultMessage: 'Structure {name}'},
  closedArea: {
    id: 'structure.closedArea',
    description:
      'Before a number, the default name of ground closed to the public',
    defaultMessage: 'Closed area',
  },
  count: {
    id: 'structure.count',
    defaultMessage:
      '{kind, select, stall {{count, plural, one {# stall} other {# stalls}}} building {{count, plural, one {# building} other {# buildings}}} water {{count, plural, one {# body} other {# bodies}} of water} other {{count, plural, one {# area} other {# areas}} closed to the public}}',
  },
});

export const structureKindWords = defineMessages({
  stall: {
    id: 'structureKind.stall',
    description: 'A market stall, a bar or a food van',
    defaultMessage: 'Stall',
  },
  building: {id: 'structureKind.building', defaultMessage: 'Building'},
  water: {id: 'structureKind.water', defaultMessage: 'Water'},
  'no-public': {
    id: 'structureKind.noPublic',
    description:
      'Ground that the crowd may not enter, such as a pit or backstage',
    defaultMessage: 'Closed to the public',
  },
});

export const STRUCTURE_KINDS = [
  'stall',
  'building',
  'water',
  'no-public',
] as const;
export type StructureKind = (typeof STRUCTURE_KINDS)[number];

/** Areas are rounded to this, so anything less is a line and not a shape. */
const LEAST_M2 = 0.01;

const schema = areaSchema(
  {...objectEntries, kind: v.picklist(STRUCTURE_KINDS)},
  LEAST_M2,
);

export type Structure = v.InferOutput<typeof schema>;

export function newStructure(
  plan: Owner,
  shape: ZoneShape,
  kind: StructureKind = 'stall',
): Structure {
  return {...keysIn(plan), kind, ...shape};
}

export function structureTraits({kind}: Pick<Structure, 'kind'>): Traits {
  return {
    blocksWalks: true,
    takesGround: true,
    // An ambulance may drive where the public may not walk.
    narrowsEms: kind !== 'no-public',
    needsEmsReach: kind === 'stall',
  };
}

export const STRUCTURE_ICONS: Record<StructureKind, string> = {
  stall: 'storefront',
  building: 'apartment',
  water: 'waves',
  'no-public': 'no-accounts',
};

const tinted = (kind: StructureKind, colour: string, rank: number): Look => ({
  key: kind,
  legend: structureKindWords[kind],
  colour,
  area: {fill: blend(colour, 0.35, 0.92), stroke: colour, strokeWidth: 1.25},
  rank,
});

/** Like no risk, verdict or corridor. What usually stands on another lies over it. */
const LOOKS: Record<StructureKind, Look> = {
  stall: tinted('stall', '#6B46B0', 3),
  building: tinted('building', '#6E4F37', 2),
  water: tinted('water', '#0A86AD', 1),
  'no-public': {
    ...tinted('no-public', PAPER.quiet, 0),
    area: {fill: blend(PAPER.quiet, 0.25, 0.88)},
    line: {stroke: PAPER.quiet, strokeWidth: 2, dash: SHORT_DASH},
  },
};

export const structures: ObjectKind<Structure> = {
  schema,
  since: 2,
  create: (plan, geometry) => newStructure(plan, {shape: 'polygon', geometry}),

  footprint: shape => ({form: 'area', shape}),
  traits: structureTraits,

  layer: 'built',
  look: ({kind}) => LOOKS[kind],
  captions: ({kind}, _, title) => [
    {title, tone: 'bare'},
    {icon: STRUCTURE_ICONS[kind], tone: 'bare'},
  ],
  icon: ({kind}) => STRUCTURE_ICONS[kind],
  facts: (structure, format) => [
    format.intl.formatMessage(structureKindWords[structure.kind]),
    format.area(areaOfShape(structure)),
  ],

  words: m,
  noun: ({kind}) =>
    kind === 'no-public' ? m.closedArea : structureKindWords[kind],
  summary: (records, intl) =>
    STRUCTURE_KINDS.flatMap(kind => {
      const count = records.filter(record => record.kind === kind).length;
      return count > 0 ? intl.formatMessage(m.count, {kind, count}) : [];
    }).join(', '),

  gis: {object: 'structure', shapeType: 'Polygon', columns: {kind: 'word'}},
};
