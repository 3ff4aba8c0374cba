import {createMemo} from '../memo';
import {barriers} from './barrier';
import {congestionPoints} from './congestionPoint';
import {corridors} from './corridor';
import {exits} from './exit';
import type {ObjectKind} from './kind';
import {structures} from './structure';
import {zones} from './zone';

/** Every kind of object, under the name of its list in a plan and in a project file. */
const KINDS = {
  zones,
  structures,
  barriers,
  exits,
  congestionPoints,
  corridors,
};

/** The lists whose records are drawn on the map. */
export type ObjectList = keyof typeof KINDS;
export const OBJECT_LISTS = Object.keys(KINDS) as readonly ObjectList[];

type Parts = {
  [L in ObjectList]: (typeof KINDS)[L] extends ObjectKind<infer R, infer F>
    ? {record: R; figures: F}
    : never;
};
export type ObjectOf<L extends ObjectList> = Parts[L]['record'];
export type FiguresOf<L extends ObjectList> = Parts[L]['figures'];
export type ObjectLists = {[L in ObjectList]: ObjectOf<L>[]};

/** Give it only the records and figures of that list. */
export function kindOf<L extends ObjectList>(
  list: L,
): ObjectKind<ObjectOf<L>, FiguresOf<L>> {
  return KINDS[list] as unknown as ObjectKind<ObjectOf<L>, FiguresOf<L>>;
}

/** A value for each list. */
export function byList<Value>(
  make: (list: ObjectList) => Value,
): Record<ObjectList, Value> {
  const entries = OBJECT_LISTS.map(list => [list, make(list)]);
  return Object.fromEntries(entries) as Record<ObjectList, Value>;
}

/** An analysis, or as much of one as there is yet. */
export type FigureLists = {
  [L in ObjectList]?: (Partial<FiguresOf<L>> & {id: string})[];
};

const indexes = createMemo<Map<string, object>>();

/** An object's figures. None for one that is newer than the analysis. */
export function figuresIn<L extends ObjectList>(
  analysis: FigureLists,
  list: L,
  id: string,
): Partial<FiguresOf<L>> | undefined {
  const all: {id: string}[] | undefined = analysis[list];
  if (!all) return undefined;
  const index = indexes.get(
    [all],
    () => new Map(all.map(one => [one.id, one])),
  );
  return index.get(id);
}
