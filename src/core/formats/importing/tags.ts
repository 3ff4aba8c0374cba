import {textOf} from '../gis/attributes';
import type {Form, Use} from './uses';

/** Keys are in lower case: GIS formats disagree on "name" and "Name". */
export type Attributes = Map<string, unknown>;

const WATER = [
  'natural=water',
  'waterway=riverbank',
  'leisure=swimming_pool',
  'landuse=basin',
  'landuse=reservoir',
];
const GATES = ['barrier=gate', 'barrier=entrance'];
const KERB = 'barrier=kerb';
/** A fence round one of these is the fence of a place where people stand. */
const PLACE_KEYS = ['leisure', 'landuse', 'amenity', 'place'];
const OTHER_KEYS = ['natural', 'waterway', 'man_made', 'power', 'entrance'];

/** An attribute as a word. Tables write a missing one in several ways. */
export function wordOf(attributes: Attributes, key: string): string {
  const value = attributes.get(key);
  const word = value === true ? 'yes' : textOf(value).trim().toLowerCase();
  return ['no', 'false', '0', 'null'].includes(word) ? '' : word;
}

/** Whether the shape is a gate, whose width is then not the app's to assume. */
export const isGate = (attributes: Attributes): boolean =>
  GATES.includes(`barrier=${wordOf(attributes, 'barrier')}`);

export const isLocked = (attributes: Attributes): boolean =>
  wordOf(attributes, 'locked') === 'yes' || attributes.get('access') === 'no';

/** Whether the app exported this exit or zone, as one of its results shows. */
export const isExported = (attributes: Attributes): boolean =>
  attributes.has('object') &&
  (attributes.has('state') || attributes.has('evacuation'));

/** Reads OpenStreetMap's tags. A barrier of an unknown kind is taken to stop people. */
export function readTags(
  attributes: Attributes,
  form: Form,
): {tag?: string; use?: Use; isPath?: boolean} {
  const has = (key: string): boolean => wordOf(attributes, key) !== '';
  const tagsOf = (keys: string[]): string[] =>
    keys.filter(has).map(key => `${key}=${wordOf(attributes, key)}`);
  const [barrier] = tagsOf(['barrier']);
  const [place] = tagsOf(PLACE_KEYS);
  const all = tagsOf(['barrier', ...PLACE_KEYS, ...OTHER_KEYS]);
  const way = ['highway', 'railway'].find(has);

  if (form === 'area') {
    if (has('building')) return {tag: 'building', use: 'building'};
    const water = all.find(tag => WATER.includes(tag));
    if (water) return {tag: water, use: 'water'};
  } else if (isGate(attributes)) {
    return {tag: barrier, use: 'exit'};
  }
  if (form !== 'point' && barrier && barrier !== KERB) {
    // A fenced place that the public may not enter is no standing room.
    const isPrivate = ['private', 'no'].includes(
      textOf(attributes.get('access')),
    );
    return form === 'area' && place && !isPrivate
      ? {tag: `${place}, ${barrier}`, use: 'fencedZone'}
      : {tag: barrier, use: 'barrier'};
  }
  if (form === 'line' && (way ?? barrier)) {
    return {tag: way ?? barrier, use: 'nothing', isPath: true};
  }
  return {tag: all[0] ?? way};
}
