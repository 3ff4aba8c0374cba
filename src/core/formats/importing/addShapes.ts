import {defineMessages} from '@formatjs/intl';

import {sumOf} from '../../lists';
import {isVehicleGate} from '../../objects/exit';
import {byList} from '../../objects/registry';
import {newId} from '../../plan/create';
import {numbersOf} from '../../plan/numbering';
import {checkLimits} from '../../plan/planSize';
import {PlanProblem} from '../../plan/problem';
import {
  OBJECT_LISTS,
  type Exit,
  type ObjectList,
  type ObjectRef,
  type Plan,
  type Scenario,
} from '../../plan/records';
import type {TextIntl} from '../../text/formatter';
import {linkedByReach} from './reachedExits';
import type {ShapeFile} from './readFile';
import {readObjects, type FoundObject, type Skipped} from './readObjects';
import {relinked, type ZoneAlias} from './relink';
import {isBarePoints, type ShapeGroup} from './shapeGroups';
import {straysAmong} from './strays';
import {twinFinder} from './twins';
import type {Use} from './uses';

const m = defineMessages({
  zoneName: {id: 'import.zoneName', defaultMessage: 'Zone {number}'},
  twin: {
    id: 'import.why.twin',
    defaultMessage: 'Already in the plan, which keeps its own values',
  },
  stray: {id: 'import.why.stray', defaultMessage: 'Far from all the rest'},
});

export type ShapeOptions = {
  intl: TextIntl;
  /** By group's key: what the user has chosen in place of the usual reading. */
  uses?: Record<string, Use>;
  /** Makes an exit of every point that nothing in the file explains. */
  pointsAsExits?: boolean;
};

export type Lists = Pick<Plan, ObjectList>;

export type ShapeImport = {
  plan: Plan;
  added: Lists;
  skipped: Skipped[];
  /** How many points `pointsAsExits` decides about. */
  barePoints: number;
  /** The new objects whose width the file does not give, with the one assumed. */
  unmeasured: (ObjectRef & {widthM: number})[];
  /** The new objects that came in without some of the file's values. */
  unread: (ObjectRef & {fields: string[]})[];
  /** The new exits for the public that serve no zone. */
  unlinked: Exit[];
  /** For a new project: the app exported the file, and a GIS dropped its settings. */
  lostSettings?: boolean;
  /** For a new project: the file's scenarios that closed an exit which did not come in. */
  reopened?: Scenario[];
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

/** Without the shapes that the plan already has, or that lie far from the site. */
function newShapes(
  found: FoundObject[],
  plan: Plan,
): {objects: FoundObject[]; skipped: Skipped[]; aliases: ZoneAlias[]} {
  const strays = new Set(straysAmong(found, plan));
  const twinOf = twinFinder(plan);
  const [isFar, isThere] = [new PlanProblem(m.stray), new PlanProblem(m.twin)];
  const skipped: Skipped[] = [];
  const aliases: ZoneAlias[] = [];
  const objects = found.filter(object => {
    const twin = twinOf(object);
    if (!twin && !strays.has(object)) return true;
    skipped.push({name: object.label, problem: twin ? isThere : isFar});
    if (twin?.list === 'zones')
      aliases.push({fileId: object.fileId, id: twin.record.id});
    return false;
  });
  return {objects, skipped, aliases};
}

function withZoneNames(added: Lists, plan: Plan, intl: TextIntl): Lists {
  const numbers = numbersOf([...plan.zones, ...added.zones]);
  const zones = added.zones.map(zone => {
    const number = numbers.get(zone.id);
    if (zone.name.trim()) return zone;
    return {...zone, name: intl.formatMessage(m.zoneName, {number})};
  });
  return {...added, zones};
}

/**
 * The plan with the file's valid shapes added; nothing in it changes.
 * @throws PlanProblem when they would take it past a limit.
 */
export function addShapes(
  file: ShapeFile,
  plan: Plan,
  {intl, uses = {}, pointsAsExits}: ShapeOptions,
): ShapeImport {
  const choose = (group: ShapeGroup): Use =>
    uses[group.key] ??
    (pointsAsExits && isBarePoints(group) ? 'exit' : group.usual);
  const read = readObjects(file.features, plan, intl, choose);
  const fresh = newShapes(read.objects, plan);
  const found = withFreeIds(fresh.objects, plan);
  const objects = relinked(found, fresh.aliases, plan);

  const lists = withZoneNames(
    listsOf(list =>
      objects.filter(object => object.list === list).map(({record}) => record),
    ),
    plan,
    intl,
  );
  const site = {...plan, ...listsOf(list => [...plan[list], ...lists[list]])};
  const problem = checkLimits(site);
  if (problem) throw problem;

  // An exit whose links all name nothing is not opened to everybody instead.
  const withoutLinks = found.filter(
    ({record, isExport}) =>
      !isExport && 'zoneIds' in record && !record.zoneIds.length,
  );
  const exits = linkedByReach(
    site,
    new Set(withoutLinks.map(({record}) => record.id)),
  );
  const added = {...lists, exits: exits.slice(plan.exits.length)};
  return {
    plan: {...site, exits},
    added,
    skipped: [...read.skipped, ...fresh.skipped],
    barePoints: sumOf(file.groups.filter(isBarePoints), ({count}) => count),
    unmeasured: found.flatMap(({list, record, lacksWidth}) =>
      lacksWidth && 'widthM' in record
        ? {list, id: record.id, widthM: record.widthM}
        : [],
    ),
    unread: found.flatMap(({list, record, unread}) =>
      unread.length > 0 ? {list, id: record.id, fields: unread} : [],
    ),
    unlinked: added.exits.filter(
      exit => exit.enabled && !isVehicleGate(exit) && !exit.zoneIds.length,
    ),
  };
}
