import {
  recordGeometry,
  type PlainGeometry,
} from '../../geometry/objectGeometry';
import {kindOf} from '../../objects/registry';
import {LIMITS} from '../../plan/fieldRules';
import {
  OBJECT_LISTS,
  type ObjectList,
  type Plan,
  type RecordOf,
} from '../../plan/records';
import {parseRecord} from '../../plan/validate';
import {clipText} from '../../text/clipText';
import {columnsOf, drawnShape, fromAttribute, textOf} from '../gis/attributes';
import {isExportOf} from '../gis/gisGeometry';
import {parseJson} from '../json';
import type {SourceFeature} from './sourceFeatures';

const NAME_KEYS = ['name', 'title', 'label'];
/** A layer that has been a shapefile comes back with its names cut to this. */
const SHAPEFILE_KEY_LENGTH = 10;

export function featureName({attributes}: SourceFeature): string {
  return NAME_KEYS.map(key => textOf(attributes.get(key))).find(Boolean) ?? '';
}

/** The list that the feature's `object` attribute names, if it has one. */
export function markedList(feature: SourceFeature): ObjectList | undefined {
  const object = textOf(feature.attributes.get('object')).toLowerCase();
  return OBJECT_LISTS.find(
    list => kindOf(list).gis.object.toLowerCase() === object.trim(),
  );
}

/** The values that a marked feature gives for its list's fields. */
function givenFields(
  list: ObjectList,
  {attributes}: SourceFeature,
): Record<string, unknown> {
  const given: Record<string, unknown> = {};
  for (const [field, type] of columnsOf(list)) {
    const key = field.toLowerCase();
    const value =
      attributes.get(key) ?? attributes.get(key.slice(0, SHAPEFILE_KEY_LENGTH));
    if (value !== undefined) given[field] = fromAttribute(value, type);
  }
  return given;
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
  const given = markedList(feature) ? givenFields(list, feature) : {};
  const draft: Record<string, unknown> = {
    ...kindOf(list).create(plan, part, given),
    ...given,
  };
  if (name) draft.name = clipText(name, LIMITS.nameLength);
  if (draft.shape && feature.attributes.get('shape') === 'freehand') {
    draft.shape = 'freehand';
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
