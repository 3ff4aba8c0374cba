import {defineMessages} from '@formatjs/intl';

import {policyFor} from '../analysis/occupancy';
import {STRUCTURE_KINDS, type StructureKind} from '../objects/structure';
import {newStructure} from '../plan/create';
import {findRecord, putRecord, removeRecord} from '../plan/edits';
import {PlanProblem} from '../plan/problem';
import type {
  Barrier,
  ObjectRef,
  Plan,
  Standard,
  Zone,
  ZoneShape,
  ZoneType,
} from '../plan/records';
import type {TextIntl} from '../text/formatter';
import {addZone} from './addZone';
import {followedZone} from './fence';
import {isArea, isZone, pathsOf, type AreaObject} from './objects';
import {added, type Change} from './outcome';
import {polygonOf} from './tools/areaTool';
import {defaultNumber, nameAsType} from './zoneNames';

const m = defineMessages({
  tooDense: {
    id: 'zone.densityOverMaximum',
    description:
      "A zone's own safe density may not pass the maximum density of its type",
    defaultMessage:
      'A safe density of {own} is {units, select, imperial {denser than} other {over}} the maximum for this type of zone, {most}',
  },
});

/** What an area is for: a type of zone or a kind of structure. */
export type AreaType = ZoneType | StructureKind;

export const isStructureKind = (type: AreaType): type is StructureKind =>
  (STRUCTURE_KINDS as readonly string[]).includes(type);

export const typeOf = (area: AreaObject): AreaType =>
  isZone(area) ? area.type : area.kind;

export function checkOwnDensity(
  standard: Standard,
  {type, safeDensity}: Pick<Zone, 'type' | 'safeDensity'>,
): PlanProblem | null {
  const {maxDensity} = policyFor(standard, type);
  if (safeDensity === undefined || safeDensity <= maxDensity) return null;
  return new PlanProblem(m.tooDense, {
    own: {quantity: 'density', value: safeDensity},
    most: {quantity: 'density', value: maxDensity},
  });
}

const shapeOf = (area: AreaObject): ZoneShape =>
  area.shape === 'circle'
    ? {shape: 'circle', centre: area.centre, radiusM: area.radiusM}
    : {shape: area.shape, geometry: area.geometry};

function retypeOne(
  plan: Plan,
  area: AreaObject,
  type: AreaType,
  intl: TextIntl,
): Change {
  if (isStructureKind(type)) {
    if (!isZone(area)) return added(plan, 'structures', {...area, kind: type});
    const structure = newStructure(plan, shapeOf(area), type);
    if (area.name && !defaultNumber(area, intl)) structure.name = area.name;
    return added(removeRecord(plan, 'zones', area.id), 'structures', structure);
  }
  if (isZone(area)) {
    const problem = checkOwnDensity(plan.standard, {...area, type});
    if (problem) throw problem;
    const name = nameAsType(plan, area, type, intl);
    return added(plan, 'zones', {...area, type, name});
  }
  const without = removeRecord(plan, 'structures', area.id);
  const change = addZone(without, shapeOf(area), intl);
  const zone = findRecord(change.plan, 'zones', change.select!.id)!;
  const name = area.name?.trim()
    ? area.name
    : nameAsType(plan, zone, type, intl);
  return {
    ...change,
    plan: putRecord(change.plan, 'zones', {...zone, type, name}),
  };
}

/**
 * Gives the areas among `refs` one type. A zone that becomes a structure, or the
 * reverse, is a new object, so the refs come back as they now are.
 */
export function retype(
  plan: Plan,
  refs: ObjectRef[],
  type: AreaType,
  intl: TextIntl,
): {plan: Plan; refs: ObjectRef[]} {
  const after = refs.map(ref => {
    const object = findRecord(plan, ref.list, ref.id);
    if (!object || !isArea(object) || typeOf(object) === type) return ref;
    const change = retypeOne(plan, object, type, intl);
    plan = change.plan;
    return change.select!;
  });
  return {plan, refs: after};
}

/** Whether the barrier is a ring of its own that no structure fills yet. */
export function canFill(plan: Plan, barrier: Barrier): boolean {
  if (!pathsOf(barrier)[0]!.closed || followedZone(plan, barrier)) return false;
  const ring = JSON.stringify(barrier.geometry.coordinates);
  return !plan.structures.some(
    one =>
      one.shape !== 'circle' &&
      one.geometry.coordinates[0]!.length ===
        barrier.geometry.coordinates.length &&
      JSON.stringify(one.geometry.coordinates[0]) === ring,
  );
}

/** Closes the ground inside a ring of barrier to the public. The barrier stays. */
export function fillBarrier(plan: Plan, barrier: Barrier): Change {
  const geometry = polygonOf(barrier.geometry.coordinates);
  return added(
    plan,
    'structures',
    newStructure(plan, {shape: 'polygon', geometry}, 'no-public'),
  );
}
