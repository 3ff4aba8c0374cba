import {findRecord, updateRecord} from '../plan/edits';
import type {Plan} from '../plan/records';
import type {Fix} from '../analysis/results';

function linkExit(
  plan: Plan,
  {exitId, zoneId, scenarioId}: Fix & {kind: 'use-exit'},
): Plan {
  const exit = findRecord(plan, 'exits', exitId);
  const closed = findRecord(plan, 'scenarios', scenarioId)?.disabledExitIds;
  if (!exit || !closed) return plan;
  const linked = updateRecord(plan, 'exits', exitId, {
    enabled: true,
    zoneIds: exit.zoneIds.includes(zoneId)
      ? exit.zoneIds
      : [...exit.zoneIds, zoneId],
  });
  if (!closed.includes(exitId)) return linked;
  return updateRecord(linked, 'scenarios', scenarioId, {
    disabledExitIds: closed.filter(id => id !== exitId),
  });
}

export function applyFix(plan: Plan, fix: Fix): Plan {
  switch (fix.kind) {
    case 'widen':
      return updateRecord(plan, fix.target.list, fix.target.id, {
        widthM: fix.widthM,
      });
    case 'admit-fewer':
      return Object.entries(fix.populations).reduce(
        (next, [id, population]) =>
          updateRecord(next, 'zones', id, {population}),
        plan,
      );
    case 'reduce-flow':
      return updateRecord(plan, 'congestionPoints', fix.pointId, {
        expectedFlowPpm: fix.expectedFlowPpm,
      });
    case 'use-exit':
      return linkExit(plan, fix);
  }
}
