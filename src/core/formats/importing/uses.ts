import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import {kindOf} from '../../objects/registry';
import {structureKindWords} from '../../objects/structure';
import {zoneTypeWords} from '../../objects/zone';
import type {ObjectList, Structure} from '../../plan/records';

const m = defineMessages({
  fencedZone: {id: 'import.use.fencedZone', defaultMessage: 'Fenced zone'},
  ems: {
    id: 'import.use.ems',
    description: 'A lane for ambulances and fire engines',
    defaultMessage: 'EMS corridor',
  },
  egress: {
    id: 'import.use.egress',
    description: 'A lane by which the crowd leaves',
    defaultMessage: 'Egress corridor',
  },
  nothing: {id: 'import.use.nothing', defaultMessage: 'Left out'},
});

/** A point with a radius is an area. */
export type Form = 'area' | 'line' | 'point';

/** A record of this list, which starts with these values. */
export type Target = {list: ObjectList; values?: Record<string, unknown>};

type Entry = {word: MessageDescriptor; forms: Form[]; targets: Target[]};

const plain = (list: ObjectList, ...forms: Form[]): Entry => ({
  word: kindOf(list).words.one,
  forms,
  targets: [{list}],
});

const structure = (kind: Structure['kind']): Entry => ({
  word: structureKindWords[kind],
  forms: ['area'],
  targets: [{list: 'structures', values: {kind}}],
});

const corridor = (kind: 'ems' | 'egress'): Entry => ({
  word: m[kind],
  forms: ['line'],
  targets: [{list: 'corridors', values: {kind}}],
});

/** What a group of shapes can be made into, in the order that is offered. */
export const USES = {
  zone: plain('zones', 'area'),
  fencedZone: {
    word: m.fencedZone,
    forms: ['area'],
    targets: [{list: 'zones'}, {list: 'barriers'}],
  },
  stage: {
    word: zoneTypeWords.stage,
    forms: ['area'],
    targets: [{list: 'zones', values: {type: 'stage'}}],
  },
  stall: structure('stall'),
  building: structure('building'),
  water: structure('water'),
  'no-public': structure('no-public'),
  barrier: plain('barriers', 'area', 'line'),
  ems: corridor('ems'),
  egress: corridor('egress'),
  exit: plain('exits', 'line', 'point'),
  congestionPoint: plain('congestionPoints', 'point'),
  nothing: {word: m.nothing, forms: ['area', 'line', 'point'], targets: []},
} satisfies Record<string, Entry>;

/** `marked` is whatever the shapes' `object` attribute says, with their own values. */
export type Use = keyof typeof USES | 'marked';

type Usable = {form: Form; marked?: ObjectList; usual: Use};

export function entryFor({form, marked}: Usable, use: Use): Entry {
  return use === 'marked' ? plain(marked!, form) : USES[use];
}

/** The choices for a group. A marked one is not offered its own list twice. */
export function choicesFor({form, marked, usual}: Usable): Use[] {
  const others = (Object.entries(USES) as [Use, Entry][])
    .filter(([, {forms}]) => forms.includes(form))
    .filter(([, {targets}]) => !targets.some(({list}) => list === marked))
    .map(([use]) => use);
  return others.includes(usual) ? others : [usual, ...others];
}
