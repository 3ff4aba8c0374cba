import {recordGeometry} from '../../geometry/objectGeometry';
import {kindOf} from '../../objects/registry';
import {LIMITS} from '../../plan/fieldRules';
import type {ObjectList, Plan, RecordOf} from '../../plan/records';
import {parseRecord} from '../../plan/validate';
import {clipText} from '../../text/clipText';
import {drawnShape} from '../gis/attributes';
import {isExportOf} from '../gis/gisGeometry';
import {parseJson} from '../json';
import type {FittedShape} from './fitShape';
import {givenFields} from './givenFields';
import type {SourceFeature} from './sourceFeatures';
import {barrierValues, exitValues, taggedWidthM} from './taggedValues';
import type {Target} from './uses';

type Values = Record<string, unknown>;

/** One shape of a feature as a record, not yet checked. @throws PlanProblem */
export function draftRecord(
  plan: Plan,
  {list, values = {}}: Target,
  {attributes, isHidden}: SourceFeature,
  {geometry, circle, spanM}: FittedShape,
  name: string,
): {draft: Values; lacksWidth: boolean} {
  const draft: Values = {
    ...kindOf(list).create(plan, geometry, values),
    ...(list === 'barriers' && barrierValues(attributes)),
    ...(list === 'exits' && exitValues(attributes)),
    ...values,
    ...circle,
  };
  if (name) draft.name = clipText(name, LIMITS.nameLength);
  if (draft.shape === 'polygon' && attributes.get('shape') === 'freehand') {
    draft.shape = 'freehand';
  }
  // Hiding an exit in Google Earth is the nearest thing there to closing it.
  if (list === 'exits' && isHidden && attributes.has('object'))
    draft.enabled = false;
  if (!('widthM' in draft)) return {draft, lacksWidth: false};

  const widthM = values.widthM ?? taggedWidthM(attributes, spanM);
  if (widthM !== undefined) draft.widthM = widthM;
  return {draft, lacksWidth: widthM === undefined};
}

/**
 * The circle, rectangle or uncut shape that the app exported as this feature.
 * Null once someone has moved or reshaped it: then the geometry is what counts.
 */
export function recordAsDrawn(
  plan: Plan,
  list: ObjectList,
  feature: SourceFeature,
  name: string,
): RecordOf<ObjectList> | null {
  const {attributes, parts} = feature;
  const drawnAs = attributes.get('drawnas');
  if (!drawnAs || !parts[0]) return null;
  try {
    const drawn = typeof drawnAs === 'string' ? parseJson(drawnAs) : drawnAs;
    const target = {list, values: givenFields(list, attributes)};
    const record = parseRecord(list, {
      ...draftRecord(plan, target, feature, {geometry: parts[0]}, name).draft,
      ...drawnShape(drawn as object),
    });
    return isExportOf(recordGeometry(record), parts) ? record : null;
  } catch {
    return null;
  }
}
