import type {Plan, Project, RecordList, RecordOf, Scenario} from './records';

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

function unlink<K extends string, R extends Record<K, string[]>>(
  records: R[],
  key: K,
  id: string,
): R[] {
  return records.map(record =>
    record[key].includes(id)
      ? {...record, [key]: record[key].filter(other => other !== id)}
      : record,
  );
}

/** Removes the record and every link to it. */
export function removeRecord(plan: Plan, list: RecordList, id: string): Plan {
  const next: Plan = {
    ...plan,
    [list]: plan[list].filter(record => record.id !== id),
  };
  if (list === 'zones') next.exits = unlink(plan.exits, 'zoneIds', id);
  if (list === 'exits') {
    next.scenarios = unlink(plan.scenarios, 'disabledExitIds', id);
  }
  if (list === 'scenarios') {
    const baseline = next.scenarios.find(scenario => scenario.isBaseline);
    if (!baseline) return plan;
    if (plan.project.activeScenarioId === id) {
      next.project = {...plan.project, activeScenarioId: baseline.id};
    }
  }
  return next;
}

/** Sets the project's last-edited date, with any other changes to it. */
export function editedNow(plan: Plan, changes?: Partial<Project>): Plan {
  const updatedAt = new Date().toISOString();
  return {...plan, project: {...plan.project, ...changes, updatedAt}};
}
