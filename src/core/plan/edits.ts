import {byList, kindOf, type ObjectLists} from '../objects/registry';
import {withoutObject} from './numbering';
import type {
  ObjectList,
  Plan,
  Project,
  RecordList,
  RecordOf,
  Scenario,
} from './records';

export type Edit = (plan: Plan) => Plan;

export function findRecord<L extends RecordList>(
  plan: Plan,
  list: L,
  id: string,
): RecordOf<L> | undefined {
  return (plan[list] as RecordOf<L>[]).find(record => record.id === id);
}

/** The scenario with this id, or the active one. */
export function scenarioOf(
  plan: Plan,
  id: string = plan.project.activeScenarioId,
): Scenario {
  const scenario = findRecord(plan, 'scenarios', id);
  if (!scenario) throw new Error(`The plan has no scenario "${id}"`);
  return scenario;
}

/** Adds the record, or replaces the one that has its id. */
export function putRecord<L extends RecordList>(
  plan: Plan,
  list: L,
  record: RecordOf<L>,
): Plan {
  const records = [...plan[list]] as RecordOf<L>[];
  const index = records.findIndex(other => other.id === record.id);
  records[index < 0 ? records.length : index] = record;
  return {...plan, [list]: records};
}

export function updateRecord<L extends RecordList>(
  plan: Plan,
  list: L,
  id: string,
  changes: Partial<RecordOf<L>>,
): Plan {
  const record = findRecord(plan, list, id);
  return record ? putRecord(plan, list, {...record, ...changes}) : plan;
}

const others = (ids: string[], id: string): string[] =>
  ids.filter(other => other !== id);

function withoutLinksTo(plan: Plan, zoneId: string): Plan {
  const lists = byList(list => {
    const links = kindOf(list).zoneLinks;
    const isLinked = (record: RecordOf<ObjectList>): boolean =>
      !!links?.of(record).includes(zoneId);
    if (!links || !plan[list].some(isLinked)) return plan[list];
    return plan[list].map(record =>
      isLinked(record)
        ? links.set(record, others(links.of(record), zoneId))
        : record,
    );
  });
  return {...plan, ...(lists as ObjectLists)};
}

function removeScenario(plan: Plan, id: string): Plan {
  const scenarios = plan.scenarios.filter(scenario => scenario.id !== id);
  const baseline = scenarios.find(scenario => scenario.isBaseline);
  if (!baseline) return plan;
  const project =
    plan.project.activeScenarioId === id
      ? {...plan.project, activeScenarioId: baseline.id}
      : plan.project;
  return {...plan, project, scenarios};
}

/** Removes the record and every link to it. The others keep their numbers. */
export function removeRecord(plan: Plan, list: RecordList, id: string): Plan {
  if (list === 'scenarios') return removeScenario(plan, id);
  const next: Plan = {
    ...plan,
    [list]: withoutObject<RecordOf<ObjectList>>(plan[list], id),
  };
  if (list === 'exits') {
    next.scenarios = plan.scenarios.map(scenario =>
      scenario.disabledExitIds.includes(id)
        ? {...scenario, disabledExitIds: others(scenario.disabledExitIds, id)}
        : scenario,
    );
  }
  return list === 'zones' ? withoutLinksTo(next, id) : next;
}

/** Sets the project's last-edited date, with any other changes to it. */
export function editedNow(plan: Plan, changes?: Partial<Project>): Plan {
  const updatedAt = new Date().toISOString();
  return {...plan, project: {...plan.project, ...changes, updatedAt}};
}
