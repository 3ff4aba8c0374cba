import {createMemo} from '../memo';

type Numbered = {id: string; autoNumber?: number};

const known = createMemo<Map<string, number>>();

/**
 * Each object's number, by id, for default names and the site plan's keys: one
 * more than the one before it, unless it holds a higher number of its own. So
 * numbers never repeat in a list, whatever is copied or imported into it.
 */
export function numbersOf(records: Numbered[]): Map<string, number> {
  return known.get([records], () => {
    let last = 0;
    return new Map(
      records.map(({id, autoNumber = 0}) => [
        id,
        (last = Math.max(last + 1, autoNumber)),
      ]),
    );
  });
}

/** The number of an object that is added to the list. */
export function nextNumber(records: Numbered[]): number {
  const last = records.at(-1);
  return last ? numbersOf(records).get(last.id)! + 1 : 1;
}

/** The list without one object. The next takes hold of its number, so that none moves. */
export function withoutObject<R extends Numbered>(
  records: R[],
  id: string,
): R[] {
  return records.flatMap((record, i) => {
    if (record.id === id) return [];
    return records[i - 1]?.id === id
      ? {...record, autoNumber: numbersOf(records).get(record.id)}
      : record;
  });
}
