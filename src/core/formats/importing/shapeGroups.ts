import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import type {PlainGeometry} from '../../geometry/objectGeometry';
import {kindOf} from '../../objects/registry';
import {
  OBJECT_LISTS,
  STRUCTURE_KINDS,
  type ObjectList,
} from '../../plan/records';
import {clipText} from '../../text/clipText';
import {textOf} from '../gis/attributes';
import {numberIfNumeric} from '../json';
import type {SourceFeature} from './sourceFeatures';
import {readTags, wordOf, type Attributes} from './tags';
import type {Form, Use} from './uses';

const m = defineMessages({
  hidden: {id: 'import.why.hidden', defaultMessage: 'Hidden in the file'},
  label: {id: 'import.why.label', defaultMessage: 'A pin that labels a shape'},
  path: {
    id: 'import.why.path',
    defaultMessage: 'A path, a track or a kerb stops nobody',
  },
});

/** The shapes of one folder, layer or tag that are read alike. */
export type ShapeGroup = {
  key: string;
  /** In the file's own words. Empty where it has none. */
  title: string;
  form: Form;
  /** The list that the shapes' `object` attribute names. */
  marked?: ObjectList;
  usual: Use;
  /** Why it is left out unless asked for. Plain points need no reason. */
  why?: MessageDescriptor;
  count: number;
  /** Of those of its shapes that have one. */
  names: Set<string>;
};

export type GroupedFeature = SourceFeature & {
  name: string;
  /** One for each of its parts. */
  groups: ShapeGroup[];
};

type Reading = Omit<ShapeGroup, 'key' | 'count' | 'names'>;

const NAME_KEYS = ['name', 'title', 'label'];
const CATEGORY_KEY = /(^object|type|category|class|kind)$/;
const TITLE_LENGTH = 80;
/** What `object` may also say of an area. */
const NAMED_AREAS: Use[] = [...STRUCTURE_KINDS, 'stage'];
const USUAL: Record<Form, Use> = {
  area: 'zone',
  line: 'barrier',
  point: 'nothing',
};

const nameIn = (attributes: Attributes): string =>
  NAME_KEYS.map(key => textOf(attributes.get(key))).find(Boolean) ?? '';

/** The first such attribute that is a name. In OpenStreetMap, `layer` is a number. */
function labelIn(attributes: Attributes, keys: RegExp): string {
  for (const [key, value] of attributes) {
    const isName = typeof numberIfNumeric(value) === 'string';
    if (isName && keys.test(key) && wordOf(attributes, key)) return `${value}`;
  }
  return '';
}

function markedList(attributes: Attributes): ObjectList | undefined {
  const object = wordOf(attributes, 'object');
  return OBJECT_LISTS.find(
    list => kindOf(list).gis.object.toLowerCase() === object,
  );
}

function formOf(part: PlainGeometry, attributes: Attributes): Form {
  if (part.type !== 'Point') return part.type === 'Polygon' ? 'area' : 'line';
  // Leaflet's circle markers have a radius too, in pixels.
  const isCircle =
    wordOf(attributes, 'radius') &&
    wordOf(attributes, 'shape') !== 'circlemarker' &&
    readTags(attributes, 'point').use !== 'exit';
  return isCircle ? 'area' : 'point';
}

function reading(
  {attributes, folder, isHidden, parts}: SourceFeature,
  part: PlainGeometry,
  shapeNames: Set<string>,
): Reading {
  const form = formOf(part, attributes);
  const marked = markedList(attributes);
  const {tag, use, isPath} = readTags(attributes, form);
  const layer = folder || labelIn(attributes, /^(layer|folder)$/);
  const words = marked ? layer : [layer, tag].filter(Boolean).join(' · ');
  const title = clipText(
    words || (marked ? '' : labelIn(attributes, CATEGORY_KEY)),
    TITLE_LENGTH,
  );
  const leftOut = (why: MessageDescriptor): Reading => ({
    title,
    form,
    usual: 'nothing',
    why,
  });

  const isLabel =
    form === 'point' &&
    (parts.some(({type}) => type !== 'Point') ||
      (!marked && !use && shapeNames.has(nameIn(attributes))));
  if (isLabel) return leftOut(m.label);
  if (marked) return {title, form, marked, usual: 'marked'};
  if (isHidden) return leftOut(m.hidden);
  if (isPath) return leftOut(m.path);
  const named = NAMED_AREAS.find(
    one => form === 'area' && one === wordOf(attributes, 'object'),
  );
  return {title, form, usual: named ?? use ?? USUAL[form]};
}

/** Sorts a file's shapes into groups: first those that come in, then by size. */
export function groupShapes(sources: SourceFeature[]): {
  features: GroupedFeature[];
  groups: ShapeGroup[];
} {
  const shapeNames = new Set(
    sources
      .filter(({parts}) => parts.some(({type}) => type === 'Polygon'))
      .map(({attributes}) => nameIn(attributes))
      .filter(Boolean),
  );
  const known = new Map<string, ShapeGroup>();
  const features = sources.map(feature => {
    const name = nameIn(feature.attributes);
    const groups = feature.parts.map(part => {
      const read = reading(feature, part, shapeNames);
      const {title, form, marked, usual, why} = read;
      const key = [form, marked ?? usual, why?.id, title].join('|');
      if (!known.has(key))
        known.set(key, {...read, key, count: 0, names: new Set()});
      const group = known.get(key)!;
      group.count++;
      if (name) group.names.add(clipText(name, TITLE_LENGTH));
      return group;
    });
    return {...feature, name, groups};
  });
  const isOut = ({usual}: ShapeGroup): number => Number(usual === 'nothing');
  const groups = [...known.values()].sort(
    (a, b) => isOut(a) - isOut(b) || b.count - a.count,
  );
  return {features, groups};
}

/** Points that nothing in the file explains. */
export const isBarePoints = ({form, usual, why}: ShapeGroup): boolean =>
  form === 'point' && usual === 'nothing' && !why;
