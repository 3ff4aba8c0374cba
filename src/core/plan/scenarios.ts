import {putRecord, updateRecord} from './edits';
import type {Plan, Scenario} from './records';

export function activateScenario(plan: Plan, id: string): Plan {
  if (plan.project.activeScenarioId === id) return plan;
  return {...plan, project: {...plan.project, activeScenarioId: id}};
}

/** Adds a variant with the same settings, and makes it the active scenario. */
export function cloneScenario(
  plan: Plan,
  source: Scenario,
  clone: {id: string; name: string},
): Plan {
  const variant = {...source, ...clone, isBaseline: false};
  return activateScenario(putRecord(plan, 'scenarios', variant), clone.id);
}

export function setExitClosed(
  plan: Plan,
  scenario: Scenario,
  exitId: string,
  isClosed: boolean,
): Plan {
  const others = scenario.disabledExitIds.filter(id => id !== exitId);
  return updateRecord(plan, 'scenarios', scenario.id, {
    disabledExitIds: isClosed ? [...others, exitId] : others,
  });
}
