import {defineMessages} from '@formatjs/intl';

import type {ColumnType} from '../../objects/kind';
import {PlanProblem} from '../../plan/problem';
import type {ObjectList} from '../../plan/records';
import {english} from '../../text/english';
import {createFormatter} from '../../text/formatter';
import {parseNumber} from '../../text/parseNumber';
import type {Quantity} from '../../text/quantities';
import {readNumber} from '../../text/readNumber';
import {columnsOf, NO_LINK, textOf} from '../gis/attributes';
import {numberIfNumeric, parseJson} from '../json';
import type {Attributes} from './tags';

const m = defineMessages({
  ambiguous: {
    id: 'import.ambiguous',
    defaultMessage:
      'Its “{key}” of “{text}” could be {asWhole} or {asDecimal}. Write it with digits only',
  },
  cutShort: {
    id: 'import.cutShort',
    defaultMessage: 'Its “{key}” is a list that is damaged or cut short',
  },
});

/** A layer that has been a shapefile comes back with its names cut to this. */
const SHAPEFILE_KEY_LENGTH = 10;
const LONGEST_NUMBER = 40;

/** Files are metric unless they name a unit, whatever the user's settings. */
const FILE_FORMAT = createFormatter(english, 'metric');

/** The fields that may have a unit, or their thousands grouped. */
const QUANTITIES: Record<string, Quantity> = {
  population: 'people',
  seats: 'people',
  exclusionM2: 'area',
  expectedFlowPpm: 'flow',
  widthM: 'length',
  minWidthM: 'length',
  heightM: 'length',
  thicknessM: 'length',
};

/** A number as a program writes it, or as a person types it: "2,5", "10 ft". */
export function numberIn(
  value: unknown,
  quantity: Quantity,
): number | undefined {
  const plain = numberIfNumeric(value);
  if (typeof plain === 'number') return plain;
  const text = textOf(value).slice(0, LONGEST_NUMBER);
  const reading = readNumber(FILE_FORMAT, text, quantity);
  return 'value' in reading ? reading.value : undefined;
}

function numberField(key: string, value: unknown): unknown {
  const quantity = QUANTITIES[key] ?? 'factor';
  if (quantity === 'people' && typeof value === 'string') {
    // "9.000" is nine to a program, and nine thousand in much of Europe.
    const text = value.slice(0, LONGEST_NUMBER);
    const typed = parseNumber(text, '.', 'whole');
    if (typed.kind === 'ambiguous')
      throw new PlanProblem(m.ambiguous, {key, text, ...typed});
  }
  return numberIn(value, quantity) ?? value;
}

/** Written as JSON, as "a, b" or "a; b", or as GDAL's "(2:a,b)". */
function listIn(key: string, text: string): unknown {
  if (text.startsWith('[')) {
    try {
      return parseJson(text);
    } catch {
      throw new PlanProblem(m.cutShort, {key});
    }
  }
  const items = text.replace(/^\(\d+:(.*)\)$/, '$1').split(/[,;]/);
  return items.map(item => item.trim()).filter(Boolean);
}

/** A table's ids are often numbers. */
const withIdsAsText = (list: unknown): unknown =>
  Array.isArray(list)
    ? list.map(item => (typeof item === 'number' ? String(item) : item))
    : list;

/** KML holds only text. What cannot be read is left for the record's own rules to refuse. */
function fieldValue(key: string, value: unknown, type: ColumnType): unknown {
  const text = textOf(value).trim();
  const word = text.toLowerCase();
  switch (type) {
    case 'number':
      return numberField(key, value);
    case 'word':
      return word;
    case 'link':
      return text === NO_LINK ? null : text;
    case 'list':
      return withIdsAsText(text ? listIn(key, text) : value);
    case 'boolean':
      if (/^(1|t|true|y|yes)$/.test(word)) return true;
      return /^(0|f|false|n|no)$/.test(word) ? false : value;
  }
}

const isBlank = (value: unknown): boolean =>
  value === undefined ||
  (typeof value === 'string' && /^(null)?$/i.test(value.trim()));

/** Under the field's name in any case, cut short, or with underscores as in `width_m`. */
function attributeFor(field: string, attributes: Attributes): unknown {
  return [field, field.replace(/[A-Z]/g, '_$&')]
    .flatMap(key => [key, key.slice(0, SHAPEFILE_KEY_LENGTH)])
    .map(key => attributes.get(key.toLowerCase()))
    .find(value => !isBlank(value));
}

/** The fields of a list for which a feature has a value. */
export function fieldsIn(list: ObjectList, attributes: Attributes): string[] {
  return columnsOf(list)
    .map(([field]) => field)
    .filter(field => attributeFor(field, attributes) !== undefined);
}

/** A feature's values for a list's fields, or for `only` some. @throws PlanProblem */
export function givenFields(
  list: ObjectList,
  attributes: Attributes,
  only?: string[],
): Record<string, unknown> {
  const given: Record<string, unknown> = {};
  for (const [field, type] of columnsOf(list)) {
    if (only && !only.includes(field)) continue;
    const value = attributeFor(field, attributes);
    if (value !== undefined) given[field] = fieldValue(field, value, type);
  }
  return given;
}
