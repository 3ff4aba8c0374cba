import {defineMessages, type IntlShape} from '@formatjs/intl';

import {clipText} from '../text/clipText';
import {newId} from './create';
import {LIMITS} from './fieldRules';
import {RECORD_LISTS, type Plan, type Standard} from './records';

const m = defineMessages({
  copy: {
    id: 'name.copy',
    defaultMessage: '{name} {count, plural, =1 {(copy)} other {(copy #)}}',
  },
});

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
    if (!others.some(other => other.name === copy)) return copy;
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

function valuesOf(standard: Standard): string {
  return JSON.stringify([
    standard.name,
    standard.safeDensity,
    standard.maxDensity,
    standard.flowRatePpmPerM,
    standard.walkSpeedMps,
    standard.targetClearMin,
    standard.maxTravelM,
    standard.policies
      .map(p => [p.type, p.safeDensity, p.maxDensity, p.notes])
      .sort(),
  ]);
}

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
  return !standard.projectId && valuesOf(named) === valuesOf(standard)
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
