import {defineMessages} from '@formatjs/intl';

import type {PlainGeometry} from '../../geometry/objectGeometry';
import {kindOf} from '../../objects/registry';
import {LIMITS} from '../../plan/fieldRules';
import {PlanProblem} from '../../plan/problem';
import type {ObjectList, Plan, RecordOf} from '../../plan/records';
import {parseRecord} from '../../plan/validate';
import {clipText} from '../../text/clipText';
import type {TextIntl} from '../../text/formatter';
import {textOf} from '../gis/attributes';
import {
  draftRecord,
  featureName,
  markedList,
  recordAsDrawn,
} from './featureRecords';
import type {SourceFeature} from './sourceFeatures';

const m = defineMessages({
  feature: {id: 'import.feature', defaultMessage: 'Feature {number, number}'},
  noShape: {
    id: 'import.noShape',
    defaultMessage: 'It has no polygon, line or point',
  },
  otherShape: {
    id: 'import.otherShape',
    defaultMessage: 'Its shape does not fit its “object” attribute',
  },
});

const USUAL_LIST: Record<PlainGeometry['type'], ObjectList> = {
  Polygon: 'zones',
  LineString: 'barriers',
  Point: 'exits',
};

export type Skipped = {name: string; problem: PlanProblem};

export type FoundObject = {
  list: ObjectList;
  record: RecordOf<ObjectList>;
  /** What the file calls it, and so what its links use. Empty without one. */
  fileId: string;
  /** A point that the file does not say is an exit. */
  isBarePoint: boolean;
};

/** Each shape as a valid record of the plan, or the reason why it is not. */
export function readObjects(
  features: SourceFeature[],
  plan: Plan,
  intl: TextIntl,
): {objects: FoundObject[]; skipped: Skipped[]} {
  const objects: FoundObject[] = [];
  const skipped: Skipped[] = [];

  features.forEach((feature, index) => {
    const {attributes, parts} = feature;
    const marked = markedList(feature);
    const fileId = textOf(attributes.get('id'));
    const title = featureName(feature);
    const name = title === attributes.get('autoname') ? '' : title;
    const skip = (problem: PlanProblem): void => {
      const label = title || intl.formatMessage(m.feature, {number: index + 1});
      skipped.push({name: clipText(label, LIMITS.nameLength), problem});
    };

    const asDrawn = recordAsDrawn(plan, feature, name);
    if (marked && asDrawn) {
      objects.push({list: marked, record: asDrawn, fileId, isBarePoint: false});
      return;
    }
    if (parts.length === 0) skip(new PlanProblem(m.noShape));
    parts.forEach((part, place) => {
      const list = marked ?? USUAL_LIST[part.type];
      const partName = name && place > 0 ? `${name} (${place + 1})` : name;
      try {
        if (kindOf(list).gis.shapeType !== part.type) {
          throw new PlanProblem(m.otherShape);
        }
        const draft = draftRecord(plan, list, feature, part, partName);
        const isBarePoint = !marked && part.type === 'Point';
        objects.push({
          list,
          record: parseRecord(list, draft),
          fileId,
          isBarePoint,
        });
      } catch (error) {
        if (!(error instanceof PlanProblem)) throw error;
        skip(error);
      }
    });
  });
  return {objects, skipped};
}
