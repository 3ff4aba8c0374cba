import Flatbush from 'flatbush';

import type {Box} from './planar';

export type Boxed = {box: Box};

/** Below this, looking at every item is quicker than building an index. */
const INDEX_FROM = 48;
/** Building one costs about as much as this many looks. */
const LOOKS_BEFORE_INDEX = 10;
/** For each long list: its index, or until then the number of looks at it. */
const indexes = new WeakMap<readonly Boxed[], Flatbush | number>();

export function boxesMeet(a: Box, b: Box): boolean {
  return (
    a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY
  );
}

/** There must be an item. */
export function boxRound(items: readonly Boxed[]): Box {
  let {minX, minY, maxX, maxY} = items[0]!.box;
  for (let i = 1; i < items.length; i++) {
    const {box} = items[i]!;
    if (box.minX < minX) minX = box.minX;
    if (box.minY < minY) minY = box.minY;
    if (box.maxX > maxX) maxX = box.maxX;
    if (box.maxY > maxY) maxY = box.maxY;
  }
  return {minX, minY, maxX, maxY};
}

function indexOf(items: readonly Boxed[]): Flatbush | null {
  const known = indexes.get(items) ?? 0;
  if (typeof known !== 'number') return known;
  if (known < LOOKS_BEFORE_INDEX) {
    indexes.set(items, known + 1);
    return null;
  }
  const index = new Flatbush(items.length, 8);
  for (let i = 0; i < items.length; i++) {
    const {box} = items[i]!;
    index.add(box.minX, box.minY, box.maxX, box.maxY);
  }
  index.finish();
  indexes.set(items, index);
  return index;
}

/**
 * The rising positions of the items whose boxes meet this one. A long list is
 * indexed as it is used, so it must not change afterwards.
 */
export function nearby(items: readonly Boxed[], box: Box): number[] {
  const {minX, minY, maxX, maxY} = box;
  const index = items.length >= INDEX_FROM && indexOf(items);
  if (index) return index.search(minX, minY, maxX, maxY).sort((a, b) => a - b);
  const found: number[] = [];
  for (let i = 0; i < items.length; i++) {
    const own = items[i]!.box;
    if (
      own.minX <= maxX &&
      own.maxX >= minX &&
      own.minY <= maxY &&
      own.maxY >= minY
    )
      found.push(i);
  }
  return found;
}

/** The items themselves, in their order. */
export const itemsNear = <Item extends Boxed>(
  items: readonly Item[],
  box: Box,
): Item[] => nearby(items, box).map(index => items[index]!);
