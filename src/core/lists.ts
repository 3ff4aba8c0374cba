/** The items under each key, in their order. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item, index: number) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (let i = 0; i < items.length; i++) {
    const item = items[i]!;
    const key = keyOf(item, i);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumOf<Item>(
  items: readonly Item[],
  valueOf: (item: Item, index: number) => number,
): number {
  let sum = 0;
  for (let i = 0; i < items.length; i++) sum += valueOf(items[i]!, i);
  return sum;
}

/** 0 for no items. */
export function greatestOf<Item>(
  items: readonly Item[],
  valueOf: (item: Item, index: number) => number,
): number {
  let most = 0;
  for (let i = 0; i < items.length; i++) {
    const value = valueOf(items[i]!, i);
    if (value > most) most = value;
  }
  return most;
}

export const distinct = <Item>(items: readonly Item[]): Item[] =>
  Array.from(new Set(items));

export const indexesOf = (items: readonly unknown[]): number[] =>
  items.map((_, index) => index);
