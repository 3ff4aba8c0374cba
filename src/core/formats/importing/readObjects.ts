import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import {kindOf} from '../../objects/registry';
import {LIMITS} from '../../plan/fieldRules';
import {PlanProblem} from '../../plan/problem';
import type {ObjectList, Plan, RecordOf, Zone} from '../../plan/records';
import {parseRecord} from '../../plan/validate';
import {clipText} from '../../text/clipText';
import type {TextIntl} from '../../text/formatter';
import {textOf} from '../gis/attributes';
import {draftRecord, recordAsDrawn} from './featureRecords';
import {fitShape} from './fitShape';
import {fieldsIn, givenFields} from './givenFields';
import type {GroupedFeature, ShapeGroup} from './shapeGroups';
import {sharedByArea} from './shareOut';
import {isExported} from './tags';
import {entryFor, type Target, type Use} from './uses';

const m = defineMessages({
  feature: {id: 'import.feature', defaultMessage: 'Feature {number, number}'},
  noShape: {
    id: 'import.noShape',
    defaultMessage: 'It has no polygon, line or point',
  },
});

export type Skipped = {
  name: string;
  problem: PlanProblem;
  /** Set if it is sound, and its whole group is left out. */
  group?: ShapeGroup;
};

export type FoundObject = {
  list: ObjectList;
  record: RecordOf<ObjectList>;
  /** What the file calls it, and so what its links use. Empty without one. */
  fileId: string;
  /** Its name in a list of what is skipped. */
  label: string;
  /** The app exported it, so it has no links only if it had none. */
  isExport: boolean;
  /** It has a width, which the file does not give. */
  lacksWidth: boolean;
  /** Fields that the file gives, but that only a marked feature is trusted with. */
  unread: string[];
};

type Made = Pick<FoundObject, 'list' | 'record' | 'lacksWidth' | 'unread'>;
type Choose = (group: ShapeGroup) => Use;

/** The app's own words, wherever they stand. */
const ALWAYS_READ = ['widthM', 'zoneIds'];
/** Most layers have a type or a kind of their own, and a number changes no figure. */
const NEED_NO_WARNING = [...ALWAYS_READ, 'type', 'kind', 'autoNumber'];

/** Only a marked feature gives all its values: elsewhere "population" may be a town's. */
function targetsOf(
  {attributes}: GroupedFeature,
  group: ShapeGroup,
  use: Use,
): Target[] {
  const only = use === 'marked' ? undefined : ALWAYS_READ;
  return entryFor(group, use).targets.map(({list, values}) => ({
    list,
    values: {...values, ...givenFields(list, attributes, only)},
  }));
}

/** What one feature says once must not be counted for each of its parts. */
function countedOnce(made: Made[]): Made[] {
  const recordsOf = (list: ObjectList): Made['record'][] =>
    made.filter(one => one.list === list).map(({record}) => record);
  const zones = sharedByArea(recordsOf('zones') as Zone[]);
  // Each part would open every gap, at its own nearest point.
  const dropsGaps = recordsOf('barriers').length > 1;
  return made.map(one => {
    if (one.list === 'zones') return {...one, record: zones.shift()!};
    return dropsGaps && 'gaps' in one.record
      ? {...one, record: {...one.record, gaps: undefined}}
      : one;
  });
}

function recordsFrom(
  plan: Plan,
  feature: GroupedFeature,
  choose: Choose,
  skip: (problem: PlanProblem) => void,
): Made[] {
  const {attributes, parts, groups} = feature;
  const name = feature.name === attributes.get('autoname') ? '' : feature.name;
  const list = groups[0] && choose(groups[0]) === 'marked' && groups[0].marked;
  const record = list && recordAsDrawn(plan, list, feature, name);
  if (record) return [{list, record, lacksWidth: false, unread: []}];

  let place = 0;
  const made = parts.flatMap((part, i) => {
    const use = choose(groups[i]!);
    if (use === 'nothing') return [];
    const partName = name && place++ > 0 ? `${name} (${place})` : name;
    const unreadFor = (list: ObjectList): string[] =>
      use === 'marked'
        ? []
        : fieldsIn(list, attributes).filter(
            one => !NEED_NO_WARNING.includes(one),
          );
    const make = (target: Target): Made[] =>
      fitShape(part, attributes, kindOf(target.list).gis.shapeType).map(
        shape => {
          const {draft, lacksWidth} = draftRecord(
            plan,
            target,
            feature,
            shape,
            partName,
          );
          return {
            list: target.list,
            record: parseRecord(target.list, draft),
            lacksWidth,
            unread: unreadFor(target.list),
          };
        },
      );
    const orSkip = <Item>(work: () => Item[]): Item[] => {
      try {
        return work();
      } catch (error) {
        if (!(error instanceof PlanProblem)) throw error;
        skip(error);
        return [];
      }
    };
    // A fence still stands where the zone inside it is not valid.
    return orSkip(() => targetsOf(feature, groups[i]!, use)).flatMap(target =>
      orSkip(() => make(target)),
    );
  });
  return countedOnce(made);
}

/** Each shape as valid records of the plan, or the reason why it is none. */
export function readObjects(
  features: GroupedFeature[],
  plan: Plan,
  intl: TextIntl,
  choose: Choose,
): {objects: FoundObject[]; skipped: Skipped[]} {
  const skipped: Skipped[] = [];
  const reasons = new Map<MessageDescriptor, PlanProblem>();
  const because = (why: MessageDescriptor): PlanProblem => {
    if (!reasons.has(why)) reasons.set(why, new PlanProblem(why));
    return reasons.get(why)!;
  };

  const objects = features.flatMap((feature, index) => {
    const {attributes, parts, groups} = feature;
    const label = clipText(
      feature.name || intl.formatMessage(m.feature, {number: index + 1}),
      LIMITS.nameLength,
    );
    const skip = (problem: PlanProblem, group?: ShapeGroup): void => {
      skipped.push({name: label, problem, group});
    };
    if (parts.length === 0) skip(feature.problem ?? because(m.noShape));
    for (const group of groups) {
      if (group.why && choose(group) === 'nothing')
        skip(because(group.why), group);
    }
    return recordsFrom(plan, feature, choose, skip).map(made => ({
      ...made,
      label,
      fileId: textOf(attributes.get('id')),
      isExport: isExported(attributes),
    }));
  });
  return {objects, skipped};
}
