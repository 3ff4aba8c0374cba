import {defineMessages, type IntlShape} from '@formatjs/intl';

import {clipText} from '../text/clipText';
import {newId} from './create';
import {editedNow} from './edits';
import {LIMITS} from './fieldRules';
import {PlanProblem} from './problem';
import {RECORD_LISTS, type Plan, type Standard} from './records';
import {sameValue} from './sameValue';
import {SHIPPED_STANDARDS} from './standards';

const m = defineMessages({
  copy: {
    id: 'name.copy',
    defaultMessage: '{name} {count, plural, =1 {(copy)} other {(copy #)}}',
  },
  imported: {id: 'name.imported', defaultMessage: '{name} (imported)'},
  taken: {
    id: 'name.taken',
    defaultMessage: 'That name is in use. Choose one that tells the two apart.',
  },
});

const folded = (name: string): string =>
  name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();

/** Case and spacing tell no two names apart. */
export const isNameTaken = (name: string, others: {name: string}[]): boolean =>
  others.some(other => folded(other.name) === folded(name));

export const checkNameIsFree = (
  name: string,
  others: {name: string}[],
): PlanProblem | null =>
  isNameTaken(name, others) ? new PlanProblem(m.taken) : null;

/** "Fair (copy)", then "Fair (copy 2)", shortened to fit any name's limit. */
export function nameOfCopy(
  intl: Pick<IntlShape, 'formatMessage'>,
  original: string,
  others: {name: string}[],
): string {
  for (let count = 1; ; count++) {
    const suffix = intl.formatMessage(m.copy, {name: '', count});
    const room = LIMITS.projectNameLength - suffix.length;
    const name = clipText(original, room);
    const copy = intl.formatMessage(m.copy, {name, count});
    if (!isNameTaken(copy, others)) return copy;
  }
}

export function withStandard(plan: Plan, standard: Standard): Plan {
  if (plan.standard === standard) return plan;
  return {
    ...plan,
    project: {...plan.project, standardId: standard.id},
    standard,
  };
}

/** Gives the project a copy of its standard, which Settings no longer changes. */
export function withOwnStandard(plan: Plan): Plan {
  return withStandard(plan, {
    ...plan.standard,
    id: newId(),
    projectId: plan.project.id,
  });
}

/** The same plan as another project. Record ids need only be unique within one. */
export function copyOfPlan(plan: Plan, name: string): Plan {
  const id = newId();
  const copy: Plan = {...plan, project: {...plan.project, id, name}};
  for (const list of RECORD_LISTS) {
    const records = plan[list].map(record => ({...record, projectId: id}));
    Object.assign(copy, {[list]: records});
  }
  return plan.standard.projectId ? withOwnStandard(copy) : copy;
}

/** All but whose it is, so that a key added to `Standard` is compared unasked. */
const valuesOf = ({
  id: _id,
  projectId: _owner,
  ...values
}: Standard): object => ({
  ...values,
  policies: Object.fromEntries(values.policies.map(one => [one.type, one])),
});

export const hasSameValues = (a: Standard, b: Standard): boolean =>
  sameValue(valuesOf(a), valuesOf(b));

/**
 * Links the plan to the shared standard that it names if their values agree.
 * If not, the project keeps its values, as its own copy.
 */
export function settleStandard(plan: Plan, shared: Standard[]): Plan {
  const {standard} = plan;
  const named = shared.find(other => other.id === standard.id);
  if (named === standard) return plan;
  if (!named) {
    const projectId = plan.project.id;
    if (standard.projectId === projectId) return plan;
    return withStandard(plan, {...standard, projectId});
  }
  return !standard.projectId && hasSameValues(named, standard)
    ? withStandard(plan, named)
    : withOwnStandard(plan);
}

/** The present state of a shared standard; nothing for a project's own copy. */
export function sharedStandardOf(
  saved: Standard,
  shared: Standard[],
): Standard | undefined {
  return saved.projectId ? undefined : shared.find(({id}) => id === saved.id);
}

/** Takes up the present values of the shared standard that the plan uses. */
export function followStandard(plan: Plan, shared: Standard[]): Plan {
  const current = sharedStandardOf(plan.standard, shared);
  return current ? withStandard(plan, current) : settleStandard(plan, shared);
}

/**
 * A plan from a file, renamed where it could be taken for something on the device:
 * another project, or one of the user's standards that has other values.
 */
export function namedApart(
  intl: Pick<IntlShape, 'formatMessage'>,
  plan: Plan,
  device: {projects: {name: string}[]; standards: Standard[]},
): Plan {
  const {project, standard} = plan;
  const apart = isNameTaken(project.name, device.projects)
    ? editedNow(plan, {name: nameOfCopy(intl, project.name, device.projects)})
    : plan;
  // A shipped name is marked wherever it is shown with other values.
  if (SHIPPED_STANDARDS.some(({name}) => name === standard.name)) return apart;
  const unlike = device.standards.filter(one => !hasSameValues(one, standard));
  if (!isNameTaken(standard.name, unlike)) return apart;
  const name = intl.formatMessage(m.imported, {
    name: clipText(standard.name, LIMITS.projectNameLength),
  });
  return withStandard(apart, {...standard, name});
}
