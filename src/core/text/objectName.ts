import {defineMessages} from '@formatjs/intl';

import type {ObjectRef, Plan} from '../plan/records';
import type {TextIntl} from './formatter';
import {objectWords} from './words';

const m = defineMessages({
  pair: {id: 'list.pair', defaultMessage: '{first} and {last}'},
  more: {id: 'list.more', defaultMessage: '{count, number} more'},
});

// Long lists ask for every name, so each list is indexed once.
const indexes = new WeakMap<{id: string}[], Map<string, number>>();

function indexIn(records: {id: string}[], id: string): number {
  let index = indexes.get(records);
  if (!index) {
    index = new Map(records.map((record, at) => [record.id, at]));
    indexes.set(records, index);
  }
  return index.get(id) ?? -1;
}

/** The object's own name, or "Exit 1" and so on. */
export function objectName(
  intl: TextIntl,
  plan: Plan,
  {list, id}: ObjectRef,
): string {
  const index = indexIn(plan[list], id);
  const name = plan[list][index]?.name;
  if (name?.trim()) return name;
  const kind = intl.formatMessage(objectWords[list]);
  // An analysis that is being redone may still hold a deleted object.
  return index < 0 ? kind : `${kind} ${index + 1}`;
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
