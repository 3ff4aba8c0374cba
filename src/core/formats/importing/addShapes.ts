import {defineMessages} from '@formatjs/intl';

import {byList, kindOf} from '../../objects/registry';
import {newId} from '../../plan/create';
import {numbersOf} from '../../plan/numbering';
import {checkLimits} from '../../plan/planSize';
import {
  OBJECT_LISTS,
  type Exit,
  type ObjectList,
  type Plan,
} from '../../plan/records';
import type {TextIntl} from '../../text/formatter';
import {nearestZoneFinder} from './nearestZoneFinder';
import type {ShapeFile} from './readFile';
import {readObjects, type FoundObject, type Skipped} from './readObjects';

const m = defineMessages({
  zoneName: {id: 'import.zoneName', defaultMessage: 'Zone {number}'},
});

export type ShapeOptions = {intl: TextIntl; pointsAsExits: boolean};

export type Lists = Pick<Plan, ObjectList>;

export type ShapeImport = {
  plan: Plan;
  added: Lists;
  skipped: Skipped[];
  /** How many points `pointsAsExits` decides about. */
  barePoints: number;
};

const listsOf = (records: (list: ObjectList) => unknown[]): Lists =>
  byList(records) as Lists;

/** A record keeps the id from its file, unless that is taken. */
function withFreeIds(objects: FoundObject[], plan: Plan): FoundObject[] {
  const taken = new Set(
    OBJECT_LISTS.flatMap(list => plan[list].map(({id}) => `${list} ${id}`)),
  );
  return objects.map(object => {
    const {list, fileId, record} = object;
    const id = fileId && !taken.has(`${list} ${fileId}`) ? fileId : newId();
    taken.add(`${list} ${id}`);
    return {...object, record: {...record, id}};
  });
}

/** Points each link at the zones as they came in. */
function relinked(objects: FoundObject[]): FoundObject[] {
  const zoneIds = new Map<string, string[]>();
  for (const {list, fileId, record} of objects) {
    if (list !== 'zones' || !fileId) continue;
    if (!zoneIds.has(fileId)) zoneIds.set(fileId, []);
    zoneIds.get(fileId)!.push(record.id);
  }
  return objects.map(object => {
    const links = kindOf(object.list).zoneLinks;
    if (!links?.of(object.record).length) return object;
    const ids = links.of(object.record).flatMap(id => zoneIds.get(id) ?? []);
    return {...object, record: links.set(object.record, ids)};
  });
}

/** A bare point becomes an exit of its nearest zone. */
function linkedExits(objects: FoundObject[], site: Plan): Exit[] {
  const nearestZone = nearestZoneFinder(site);
  return objects
    .filter(({list}) => list === 'exits')
    .map(({record, isBarePoint}) => {
      const exit = record as Exit;
      const zone = isBarePoint && nearestZone(exit.point.coordinates);
      return zone ? {...exit, zoneIds: [zone.id]} : exit;
    });
}

/**
 * The plan with the file's valid shapes added; nothing in it changes.
 * @throws PlanProblem when they would take it past a limit.
 */
export function addShapes(
  file: ShapeFile,
  plan: Plan,
  {intl, pointsAsExits}: ShapeOptions,
): ShapeImport {
  const {objects: all, skipped} = readObjects(file.features, plan, intl);
  const wanted = all.filter(object => pointsAsExits || !object.isBarePoint);
  const objects = relinked(withFreeIds(wanted, plan));

  const added = listsOf(list =>
    objects.filter(object => object.list === list).map(({record}) => record),
  );
  const numbers = numbersOf([...plan.zones, ...added.zones]);
  added.zones = added.zones.map(zone => {
    const number = numbers.get(zone.id);
    if (zone.name.trim()) return zone;
    return {...zone, name: intl.formatMessage(m.zoneName, {number})};
  });
  const withAdded = (): Plan => ({
    ...plan,
    ...listsOf(list => [...plan[list], ...added[list]]),
  });

  const problem = checkLimits(withAdded());
  if (problem) throw problem;
  added.exits = linkedExits(objects, withAdded());

  const barePoints = all.filter(object => object.isBarePoint).length;
  return {plan: withAdded(), added, skipped, barePoints};
}
