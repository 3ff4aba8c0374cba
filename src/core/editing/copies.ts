import {sameItems} from '../memo';
import {byList, kindOf, type ObjectLists} from '../objects/registry';
import {newId} from '../plan/create';
import type {ObjectRef, Plan} from '../plan/records';
import {fencingOf} from './holder';
import {createNamer} from './names';
import type {MapObject} from './objects';

/** Lays an object's shape down somewhere else. */
export type Placing = (object: MapObject) => MapObject;

/**
 * Copies the objects once for each placing, and numbers the copies. Links among
 * them join the copies. A zone's copy also keeps the exits that were not copied,
 * and a fence copied without its zone follows none.
 */
export function copyObjects(
  plan: Plan,
  refs: ObjectRef[],
  placings: Placing[],
): {plan: Plan; refs: ObjectRef[]} {
  const chosen = new Set(refs.map(({id}) => id));
  const rounds = placings.map(place => ({
    place,
    ids: new Map(refs.map(({id}) => [id, newId()])),
  }));
  const made: ObjectRef[] = [];

  const lists = byList(list => {
    const records: MapObject[] = plan[list];
    const originals = records.filter(({id}) => chosen.has(id));
    if (originals.length === 0) return records;
    const nameAfter = createNamer(records);
    const links = kindOf(list).zoneLinks;
    const copies = rounds.flatMap(({place, ids}) =>
      originals.map(original => {
        const {autoNumber: _, ...placed} = place(original);
        const copy: MapObject = {...placed, id: ids.get(original.id)!};
        made.push({list, id: copy.id});
        if (copy.name?.trim()) copy.name = nameAfter(copy.name);
        if ('gaps' in copy && copy.gaps) {
          copy.gaps = copy.gaps.map(gap => ({...gap, id: newId()}));
        }
        if (!links || links.of(copy).length === 0) return copy;
        const zoneIds = links
          .of(copy)
          .flatMap(id => ids.get(id) ?? (list === 'barriers' ? [] : id));
        return links.set(copy, zoneIds);
      }),
    );
    return [...records, ...copies];
  }) as ObjectLists;

  const exits = lists.exits.map((exit, i) => {
    if (i >= plan.exits.length || chosen.has(exit.id)) return exit;
    const more = exit.zoneIds.flatMap(id =>
      rounds.flatMap(({ids}) => ids.get(id) ?? []),
    );
    return more.length > 0
      ? {...exit, zoneIds: [...exit.zoneIds, ...more]}
      : exit;
  });
  if (!sameItems(exits, lists.exits)) lists.exits = exits;
  return {plan: {...plan, ...lists}, refs: made};
}

/** The objects, with the fences of the zones among them, and the gates in those. */
export function withFences(plan: Plan, refs: ObjectRef[]): ObjectRef[] {
  const chosen = new Set(refs.map(({id}) => id));
  const zoneIds = refs.filter(({list}) => list === 'zones').map(({id}) => id);
  const fencing = fencingOf(plan, zoneIds);
  return [...refs, ...fencing.filter(({id}) => !chosen.has(id))];
}
