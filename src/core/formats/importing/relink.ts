import {distinct, groupBy} from '../../lists';
import {kindOf} from '../../objects/registry';
import type {Plan} from '../../plan/records';
import type {FoundObject} from './readObjects';

/** A zone of the file, and the id that it has in the plan. */
export type ZoneAlias = {fileId: string; id: string};

const plainName = (name: string = ''): string => name.trim().toLowerCase();

/**
 * Points each link at the zones as they came in. An exit may also give a zone
 * of the plan by its id, or any zone by a name that no other has.
 */
export function relinked(
  objects: FoundObject[],
  aliases: ZoneAlias[],
  plan: Plan,
): FoundObject[] {
  const zones = objects.filter(({list}) => list === 'zones');
  const inFile = groupBy(
    [...aliases, ...zones.map(({fileId, record}) => ({fileId, id: record.id}))],
    ({fileId}) => fileId,
  );
  const byId = groupBy(plan.zones, ({id}) => id);
  const byName = groupBy(
    [...plan.zones, ...zones.map(({record}) => record)],
    ({name}) => plainName(name),
  );
  function named(link: string): {id: string}[] {
    const namesakes = byName.get(plainName(link));
    return byId.get(link) ?? (namesakes?.length === 1 ? namesakes : []);
  }

  return objects.map(object => {
    const {list, record} = object;
    const links = kindOf(list).zoneLinks;
    if (!links?.of(record).length) return object;
    const ids = links
      .of(record)
      .flatMap(
        link => inFile.get(link) ?? (list === 'exits' ? named(link) : []),
      )
      .map(({id}) => id);
    return {...object, record: links.set(record, distinct(ids))};
  });
}
