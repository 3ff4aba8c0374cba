import {
  recordGeometry,
  type PlainGeometry,
} from '../../geometry/objectGeometry';
import {
  newBarrier,
  newCongestionPoint,
  newCorridor,
  newExit,
  newZone,
} from '../../plan/create';
import {LIMITS} from '../../plan/fieldRules';
import {
  OBJECT_LISTS,
  type ObjectList,
  type Plan,
  type RecordOf,
} from '../../plan/records';
import {parseRecord} from '../../plan/validate';
import {clipText} from '../../text/clipText';
import {drawnShape, GIS_OBJECTS} from '../gis/attributes';
import {isExportOf} from '../gis/gisGeometry';
import {numberIfNumeric, parseJson} from '../json';
import type {SourceFeature} from './sourceFeatures';

const NAME_KEYS = ['name', 'title', 'label'];
/** A layer that has been a shapefile comes back with its names cut to this. */
const SHAPEFILE_KEY_LENGTH = 10;

export function textOf(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number'
    ? String(value)
    : '';
}

export function featureName({attributes}: SourceFeature): string {
  return NAME_KEYS.map(key => textOf(attributes.get(key))).find(Boolean) ?? '';
}

/** The list that the feature's `object` attribute names, if it has one. */
export function markedList(feature: SourceFeature): ObjectList | undefined {
  const object = textOf(feature.attributes.get('object')).toLowerCase();
  return OBJECT_LISTS.find(
    list => GIS_OBJECTS[list].object.toLowerCase() === object.trim(),
  );
}

/** Written as JSON, as "a, b", or as GDAL's "(2:a,b)". */
function listIn(text: string): unknown {
  if (text.startsWith('[')) return parseJson(text);
  const items = text.replace(/^\(\d+:(.*)\)$/, '$1').split(',');
  return items.map(item => item.trim()).filter(Boolean);
}

/** KML holds only text, and many GIS formats have no true and false. */
function likeDefault(value: unknown, usual: unknown): unknown {
  if (typeof usual === 'number') return numberIfNumeric(value);
  const text = textOf(value).trim().toLowerCase();
  if (typeof usual === 'string') return text;
  if (Array.isArray(usual)) return text ? listIn(textOf(value).trim()) : value;
  if (text === 'true' || text === '1') return true;
  return text === 'false' || text === '0' ? false : value;
}

function withDefaults(
  plan: Plan,
  list: ObjectList,
  {attributes}: SourceFeature,
  part: PlainGeometry,
): RecordOf<ObjectList> {
  if (part.type === 'Polygon') {
    const shape =
      attributes.get('shape') === 'freehand' ? 'freehand' : 'polygon';
    return newZone(plan, '', {shape, geometry: part});
  }
  if (part.type === 'Point') {
    return list === 'exits'
      ? newExit(plan, part.coordinates, [])
      : newCongestionPoint(plan, part.coordinates);
  }
  if (list === 'barriers') return newBarrier(plan, part.coordinates);
  const egress = likeDefault(attributes.get('kind'), '') === 'egress';
  return newCorridor(plan, part.coordinates, egress ? 'egress' : 'ems');
}

/**
 * One shape of a feature as a record, not yet checked. Only a marked feature
 * gives its values: in other files, "type" and "population" may mean anything.
 */
export function draftRecord(
  plan: Plan,
  list: ObjectList,
  feature: SourceFeature,
  part: PlainGeometry,
  name: string,
): Record<string, unknown> {
  const draft: Record<string, unknown> = withDefaults(
    plan,
    list,
    feature,
    part,
  );
  if (name) draft.name = clipText(name, LIMITS.nameLength);
  for (const field of markedList(feature) ? GIS_OBJECTS[list].fields : []) {
    const key = field.toLowerCase();
    const value =
      feature.attributes.get(key) ??
      feature.attributes.get(key.slice(0, SHAPEFILE_KEY_LENGTH));
    if (value !== undefined) draft[field] = likeDefault(value, draft[field]);
  }
  return draft;
}

/**
 * The circle, rectangle or uncut shape that the app exported as this feature.
 * Null once someone has moved or reshaped it: then the geometry is what counts.
 */
export function recordAsDrawn(
  plan: Plan,
  feature: SourceFeature,
  name: string,
): RecordOf<ObjectList> | null {
  const list = markedList(feature);
  const drawnAs = feature.attributes.get('drawnas');
  if (!list || !drawnAs || !feature.parts[0]) return null;
  try {
    const drawn = typeof drawnAs === 'string' ? parseJson(drawnAs) : drawnAs;
    const record = parseRecord(list, {
      ...draftRecord(plan, list, feature, feature.parts[0], name),
      ...drawnShape(drawn as object),
    });
    return isExportOf(recordGeometry(record), feature.parts) ? record : null;
  } catch {
    return null;
  }
}
