import {defineMessages} from '@formatjs/intl';

import {createMemo} from '../memo';
import {kindOf} from '../objects/registry';
import {numbersOf} from '../plan/numbering';
import type {ObjectList, ObjectRef, Plan, RecordOf} from '../plan/records';
import type {TextIntl} from './formatter';

const m = defineMessages({
  gap: {id: 'object.gapIn', defaultMessage: 'Gap in {barrier}'},
  pair: {id: 'list.pair', defaultMessage: '{first} and {last}'},
  more: {id: 'list.more', defaultMessage: '{count, number} more'},
});

// Long lists ask for every name, so each list is indexed once.
const indexes = createMemo<Map<string, RecordOf<ObjectList>>>();

/** The object's own name, or "Exit 1" and so on. */
export function objectName(
  intl: TextIntl,
  plan: Plan,
  {list, id, gapId}: ObjectRef,
): string {
  if (gapId) {
    const barrier = objectName(intl, plan, {list, id});
    return intl.formatMessage(m.gap, {barrier});
  }
  const records = plan[list];
  const record = indexes
    .get([records], () => new Map(records.map(one => [one.id, one])))
    .get(id);
  const {words, noun} = kindOf(list);
  // An analysis that is being redone may still hold a deleted object.
  if (!record) return intl.formatMessage(words.one);
  if (record.name?.trim()) return record.name;
  const word = intl.formatMessage(noun?.(record) ?? words.one);
  return `${word} ${numbersOf(records).get(id)}`;
}

/** "A, B and C"; past `most` names, "A, B and 5 more". */
export function listNames(
  intl: TextIntl,
  names: string[],
  most: number = Infinity,
): string {
  if (names.length < 2) return names[0] ?? '';
  const first = names.slice(0, Math.min(names.length, most) - 1);
  const count = names.length - first.length;
  return intl.formatMessage(m.pair, {
    first: first.join(', '),
    last: count > 1 ? intl.formatMessage(m.more, {count}) : names.at(-1),
  });
}

export function objectNames(
  intl: TextIntl,
  plan: Plan,
  list: ObjectRef['list'],
  ids: string[],
  most?: number,
): string {
  const names = ids.map(id => objectName(intl, plan, {list, id}));
  return listNames(intl, names, most);
}
