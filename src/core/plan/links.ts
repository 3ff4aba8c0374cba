import {defineMessages} from '@formatjs/intl';

import {kindOf} from '../objects/registry';
import {PlanProblem} from './problem';
import {
  OBJECT_LISTS,
  RECORD_LISTS,
  type Plan,
  type RecordList,
  type RecordOf,
} from './records';
import {quoted, subjectOf, THE_PROJECT, THE_STANDARD} from './subjects';

const m = defineMessages({
  repeatedId: {
    id: 'link.repeatedId',
    defaultMessage: 'The id {id} is used twice',
  },
  project: {
    id: 'link.project',
    defaultMessage: 'It belongs to another project, {id}',
  },
  zones: {id: 'link.zone', defaultMessage: 'There is no zone with the id {id}'},
  exits: {id: 'link.exit', defaultMessage: 'There is no exit with the id {id}'},
  scenario: {
    id: 'link.scenario',
    defaultMessage: 'There is no scenario with the id {id}',
  },
  standard: {
    id: 'link.standard',
    defaultMessage: 'There is no standard with the id {id}',
  },
  baseline: {
    id: 'link.baseline',
    defaultMessage: 'Exactly one scenario must be the baseline',
  },
});

function about(reason: keyof typeof m, id: string): PlanProblem {
  return new PlanProblem(m[reason], {id: quoted(id)});
}

function checkKeys(plan: Plan): PlanProblem | null {
  for (const list of RECORD_LISTS) {
    const seen = new Set<string>();
    for (const record of plan[list]) {
      const problem = seen.has(record.id)
        ? about('repeatedId', record.id)
        : record.projectId !== plan.project.id &&
          about('project', record.projectId);
      if (problem) return problem.in(subjectOf(list, record, seen.size));
      seen.add(record.id);
    }
  }
  return null;
}

function checkGapIds({barriers}: Plan): PlanProblem | null {
  for (const [index, barrier] of barriers.entries()) {
    const ids = barrier.gaps?.map(({id}) => id) ?? [];
    if (new Set(ids).size === ids.length) continue;
    const id = ids.find((one, i) => ids.indexOf(one) < i)!;
    return about('repeatedId', id).in(subjectOf('barriers', barrier, index));
  }
  return null;
}

function checkTargets<L extends RecordList>(
  plan: Plan,
  from: L,
  to: 'zones' | 'exits',
  linksOf: (record: RecordOf<L>) => string[],
): PlanProblem | null {
  const ids = new Set(plan[to].map(({id}) => id));
  for (const [index, record] of plan[from].entries()) {
    const missing = linksOf(record).find(id => !ids.has(id));
    if (missing !== undefined) {
      return about(to, missing).in(subjectOf(from, record, index));
    }
  }
  return null;
}

function checkZoneLinks(plan: Plan): PlanProblem | null {
  for (const list of OBJECT_LISTS) {
    const links = kindOf(list).zoneLinks;
    const problem = links && checkTargets(plan, list, 'zones', links.of);
    if (problem) return problem;
  }
  return null;
}

function checkProject({
  project,
  standard,
  scenarios,
}: Plan): PlanProblem | null {
  if (project.standardId !== standard.id) {
    return about('standard', project.standardId).in(THE_PROJECT);
  }
  if (standard.projectId !== undefined && standard.projectId !== project.id) {
    return about('project', standard.projectId).in(THE_STANDARD);
  }
  if (scenarios.filter(({isBaseline}) => isBaseline).length !== 1) {
    return new PlanProblem(m.baseline);
  }
  return scenarios.some(({id}) => id === project.activeScenarioId)
    ? null
    : about('scenario', project.activeScenarioId).in(THE_PROJECT);
}

/** No id twice in a list, and no link to nothing. */
export function checkLinks(plan: Plan): PlanProblem | null {
  return (
    checkKeys(plan) ??
    checkGapIds(plan) ??
    checkZoneLinks(plan) ??
    checkTargets(plan, 'scenarios', 'exits', one => one.disabledExitIds) ??
    checkProject(plan)
  );
}
