import type {Attributes, ColumnType} from '../../objects/kind';
import {kindOf, type ObjectList} from '../../objects/registry';

/** Holds the project, its standard and its scenarios, which have no shape. */
export const SETTINGS_KEY = 'crowdCapacityPlan';

/** GIS formats do not tell null from a value that is left out. */
export const NO_LINK = 'none';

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

/** The part of a record that the `drawnAs` attribute holds. */
export function drawnShape(record: object): object {
  const keys = ['shape', 'geometry', 'centre', 'radiusM'];
  return Object.fromEntries(
    Object.entries(record).filter(([key]) => keys.includes(key)),
  );
}
