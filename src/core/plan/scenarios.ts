import {putRecord, updateRecord} from './edits';
import type {Plan, Scenario} from './records';

// Stored in English and translated when shown, so that a file reads alike everywhere.
export const BASELINE_NAME = 'Baseline';

/** The number in a name that the app gave, such as "Scenario 2". */
export const scenarioNumber = (name: string): string | undefined =>
  /^Scenario (\d+)$/.exec(name)?.[1];

function nextScenarioName({scenarios}: Plan): string {
  const taken = scenarios.map(({name}) => Number(scenarioNumber(name) ?? 0));
  return `Scenario ${Math.max(scenarios.length, ...taken) + 1}`;
}

export function activateScenario(plan: Plan, id: string): Plan {
  if (plan.project.activeScenarioId === id) return plan;
  return {...plan, project: {...plan.project, activeScenarioId: id}};
}

/** Adds a variant with the same settings, and makes it the active scenario. */
export function cloneScenario(plan: Plan, source: Scenario, id: string): Plan {
  const variant = {
    ...source,
    id,
    name: nextScenarioName(plan),
    isBaseline: false,
  };
  return activateScenario(putRecord(plan, 'scenarios', variant), id);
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
