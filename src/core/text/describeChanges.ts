import {defineMessages} from '@formatjs/intl';

import {distinct} from '../lists';
import {changesBetween, type Changes, type RecordRef} from '../plan/changes';
import {findRecord, scenarioOf} from '../plan/edits';
import type {Plan} from '../plan/records';
import {labelOfKey, quantityOfKey} from './changeLabels';
import type {Formatter} from './formatter';
import {listNames, objectName, objectNames} from './objectName';
import {scenarioName} from './scenarioName';
import {standardName} from './standardName';
import {terms} from './words';

const m = defineMessages({
  undo: {id: 'change.undo', defaultMessage: 'Undone.'},
  redo: {id: 'change.redo', defaultMessage: 'Redone.'},
  added: {id: 'change.added', defaultMessage: 'Brought back {names}.'},
  removed: {id: 'change.removed', defaultMessage: 'Removed {names}.'},
  changed: {id: 'change.changed', defaultMessage: 'Changed {names}.'},
  fields: {id: 'change.fields', defaultMessage: '{name}: {fields}.'},
  field: {id: 'change.field', defaultMessage: '{label} changed'},
  value: {
    id: 'change.value',
    defaultMessage: '{label} changed from {from} to {to}',
  },
  flag: {
    id: 'change.flag',
    defaultMessage: '“{label}” is {isOn, select, true {on} other {off}}',
  },
  none: {id: 'change.none', defaultMessage: 'none'},
  project: {id: 'change.project', defaultMessage: 'Project details'},
  scenario: {id: 'change.scenario', defaultMessage: 'scenario “{name}”'},
  active: {
    id: 'change.active',
    defaultMessage: 'The active scenario is now “{name}”.',
  },
  standard: {
    id: 'change.standard',
    defaultMessage: 'The standard is now “{name}”.',
  },
  opened: {
    id: 'change.opened',
    defaultMessage: 'Scenario “{name}” no longer closes {exits}.',
  },
  closed: {
    id: 'change.closed',
    defaultMessage: 'Scenario “{name}” now closes {exits}.',
  },
});

/** A notice is read at a glance. */
const MOST_NAMES = 3;

type Pair = {format: Formatter; before: Plan; after: Plan};

function nameOf({intl}: Formatter, plan: Plan, {list, id}: RecordRef): string {
  return list === 'scenarios'
    ? scenarioName(intl, plan.scenarios, scenarioOf(plan, id))
    : objectName(intl, plan, {list, id});
}

function namesOf(format: Formatter, plan: Plan, refs: RecordRef[]): string {
  const names = refs.map(ref => {
    const name = nameOf(format, plan, ref);
    return ref.list === 'scenarios'
      ? format.intl.formatMessage(m.scenario, {name})
      : name;
  });
  return listNames(format.intl, names, MOST_NAMES);
}

function describeField(
  format: Formatter,
  key: string,
  from: unknown,
  to: unknown,
): string[] {
  const {formatMessage} = format.intl;
  const descriptor = labelOfKey(key);
  if (!descriptor) return [];
  const label = formatMessage(descriptor);
  if (typeof to === 'boolean') {
    return [formatMessage(m.flag, {label, isOn: String(to)})];
  }
  if (typeof (from ?? to) !== 'number')
    return [formatMessage(m.field, {label})];
  const [first, second] = [from, to].map(value =>
    typeof value === 'number'
      ? format.limit(quantityOfKey(key), value)
      : formatMessage(m.none),
  );
  return [formatMessage(m.value, {label, from: first, to: second})];
}

function describeFields(
  format: Formatter,
  name: string,
  keys: string[],
  [old, now]: [object, object],
): string {
  const {intl} = format;
  const fields = (keys as (keyof object)[]).flatMap(key =>
    describeField(format, key, old[key], now[key]),
  );
  return fields.length === 0
    ? intl.formatMessage(m.changed, {names: name})
    : intl.formatMessage(m.fields, {
        name,
        fields: listNames(intl, distinct(fields), MOST_NAMES),
      });
}

function describeRecords(
  {format, before, after}: Pair,
  changed: Changes['changed'],
): string[] {
  if (changed.length >= MOST_NAMES) {
    const names = namesOf(format, after, changed);
    return [format.intl.formatMessage(m.changed, {names})];
  }
  return changed.map(({list, id, keys}) =>
    describeFields(format, nameOf(format, after, {list, id}), keys, [
      findRecord(before, list, id)!,
      findRecord(after, list, id)!,
    ]),
  );
}

function describeScenarios(pair: Pair, {changed}: Changes): string[] {
  const {format, before, after} = pair;
  const {intl} = format;
  return changed
    .filter(({list}) => list === 'scenarios')
    .flatMap(ref => {
      if (ref.keys.join() !== 'disabledExitIds') {
        return describeRecords(pair, [ref]);
      }
      // The exits that this plan's scenario closes, and the other's does not.
      const say = (how: 'opened' | 'closed', plan: Plan, other: Plan) => {
        const ids = scenarioOf(plan, ref.id).disabledExitIds.filter(
          id => !scenarioOf(other, ref.id).disabledExitIds.includes(id),
        );
        if (ids.length === 0) return [];
        return intl.formatMessage(m[how], {
          name: nameOf(format, after, ref),
          exits: objectNames(intl, plan, 'exits', ids, MOST_NAMES),
        });
      };
      return [
        say('opened', before, after),
        say('closed', after, before),
      ].flat();
    });
}

function describeSettings(
  {format, before, after}: Pair,
  {standardKeys, projectKeys}: Changes,
): string[] {
  const {intl} = format;
  const sentences: string[] = [];
  if (standardKeys.includes('name')) {
    const name = standardName(intl, after.standard);
    sentences.push(intl.formatMessage(m.standard, {name}));
  } else if (standardKeys.length > 0) {
    sentences.push(
      describeFields(format, intl.formatMessage(terms.standard), standardKeys, [
        before.standard,
        after.standard,
      ]),
    );
  }
  if (projectKeys.includes('activeScenarioId')) {
    const name = scenarioName(intl, after.scenarios, scenarioOf(after));
    sentences.push(intl.formatMessage(m.active, {name}));
  }
  const details = projectKeys.filter(key => key !== 'activeScenarioId');
  if (details.length > 0) {
    sentences.push(
      describeFields(format, intl.formatMessage(m.project), details, [
        before.project,
        after.project,
      ]),
    );
  }
  return sentences;
}

/** What an undo or a redo has just done. */
export function describeTravel(
  format: Formatter,
  way: 'undo' | 'redo',
  before: Plan,
  after: Plan,
): string {
  const {formatMessage} = format.intl;
  const pair = {format, before, after};
  const changes = changesBetween(before, after);
  const say = (how: 'added' | 'removed', plan: Plan): string[] =>
    changes[how].length > 0
      ? [formatMessage(m[how], {names: namesOf(format, plan, changes[how])})]
      : [];
  // A deletion pins the next object's number, which changes nothing to see.
  const objects = changes.changed.filter(
    ({list, keys}) => list !== 'scenarios' && keys.join() !== 'autoNumber',
  );
  return [
    formatMessage(m[way]),
    ...say('added', after),
    ...say('removed', before),
    ...describeRecords(pair, objects),
    ...describeScenarios(pair, changes),
    ...describeSettings(pair, changes),
  ].join(' ');
}

/** What an edit did to scenarios, which the map does not show; '' if nothing. */
export function describeScenarioChanges(
  format: Formatter,
  before: Plan,
  after: Plan,
): string {
  if (before.scenarios === after.scenarios) return '';
  const changes = changesBetween(before, after);
  return describeScenarios({format, before, after}, changes).join(' ');
}
