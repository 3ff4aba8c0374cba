import type {Attributes, ColumnType} from '../../objects/kind';
import {kindOf, type ObjectList} from '../../objects/registry';
import {numberIfNumeric, parseJson} from '../json';

/** Holds the project, its standard and its scenarios, which have no shape. */
export const SETTINGS_KEY = 'crowdCapacityPlan';

/** GIS formats do not tell null from a value that is left out. */
const NO_LINK = 'none';

/** The fields of a list's records, which are attributes under their own names. */
export function columnsOf(list: ObjectList): [string, ColumnType][] {
  const columns: Record<string, ColumnType> = kindOf(list).gis.columns;
  return Object.entries({...columns, autoNumber: 'number'});
}

export function textOf(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number'
    ? String(value)
    : '';
}

export function toAttribute(value: unknown): Attributes[string] {
  if (value === null) return NO_LINK;
  // A table's cell holds a list of words, but nothing deeper.
  const isNested = Array.isArray(value) && typeof value[0] === 'object';
  return isNested ? JSON.stringify(value) : (value as Attributes[string]);
}

/** Written as JSON, as "a, b", or as GDAL's "(2:a,b)". */
function listIn(text: string): unknown {
  if (text.startsWith('[')) return parseJson(text);
  const items = text.replace(/^\(\d+:(.*)\)$/, '$1').split(',');
  return items.map(item => item.trim()).filter(Boolean);
}

/** A table's ids are often numbers. */
const withIdsAsText = (list: unknown): unknown =>
  Array.isArray(list)
    ? list.map(item => (typeof item === 'number' ? String(item) : item))
    : list;

/** KML holds only text, and many GIS formats have no true and false. */
export function fromAttribute(value: unknown, type: ColumnType): unknown {
  const text = textOf(value).trim();
  const word = text.toLowerCase();
  switch (type) {
    case 'number':
      return numberIfNumeric(value);
    case 'word':
      return word;
    case 'link':
      return text === NO_LINK ? null : text;
    case 'list':
      return withIdsAsText(text ? listIn(text) : value);
    case 'boolean':
      if (word === 'true' || word === '1') return true;
      return word === 'false' || word === '0' ? false : value;
  }
}

/** The part of a record that the `drawnAs` attribute holds. */
export function drawnShape(record: object): object {
  const keys = ['shape', 'geometry', 'centre', 'radiusM'];
  return Object.fromEntries(
    Object.entries(record).filter(([key]) => keys.includes(key)),
  );
}
