import {RECORD_LISTS, type Plan, type RecordList} from './records';
import {changedKeys} from './sameValue';

export type RecordRef = {list: RecordList; id: string};

/** How one plan differs from another. It knows no kind of edit, so it covers all. */
export type Changes = {
  added: RecordRef[];
  removed: RecordRef[];
  changed: (RecordRef & {keys: string[]})[];
  standardKeys: string[];
  projectKeys: string[];
};

/** Where the map was left, and what follows from other keys. */
const INCIDENTAL = ['updatedAt', 'centre', 'zoom', 'standardId'];

export function changesBetween(before: Plan, after: Plan): Changes {
  const changes: Changes = {
    added: [],
    removed: [],
    changed: [],
    standardKeys: changedKeys(before.standard, after.standard),
    projectKeys: changedKeys(before.project, after.project).filter(
      key => !INCIDENTAL.includes(key),
    ),
  };
  for (const list of RECORD_LISTS) {
    if (before[list] === after[list]) continue;
    const olds = new Map(before[list].map(record => [record.id, record]));
    for (const record of after[list]) {
      const {id} = record;
      const old = olds.get(id);
      olds.delete(id);
      if (!old) changes.added.push({list, id});
      else if (old !== record) {
        const keys = changedKeys(old, record);
        if (keys.length > 0) changes.changed.push({list, id, keys});
      }
    }
    for (const id of olds.keys()) changes.removed.push({list, id});
  }
  return changes;
}

/** The order of records counts too: of equal zones, the earlier keeps the ground. */
export function isSamePlan(a: Plan, b: Plan): boolean {
  return (
    Object.values(changesBetween(a, b)).every(list => list.length === 0) &&
    RECORD_LISTS.every(list =>
      a[list].every(({id}, i) => id === b[list][i]!.id),
    )
  );
}
