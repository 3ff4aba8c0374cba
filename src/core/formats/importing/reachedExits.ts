import {exitsReached} from '../../analysis/evacuation/reached';
import type {Exit, Plan} from '../../plan/records';
import {finish} from '../../steps';

/** The plan's exits, with each of these linked to the zones that can reach it. */
export function linkedByReach(plan: Plan, exitIds: Set<string>): Exit[] {
  const zoneIds = plan.zones.map(({id}) => id);
  if (exitIds.size === 0 || zoneIds.length === 0) return plan.exits;
  const trial: Plan = {
    ...plan,
    exits: plan.exits.map(exit => ({...exit, enabled: true})),
    scenarios: plan.scenarios.map(one => ({...one, disabledExitIds: []})),
  };
  const reached = finish(exitsReached(trial)).map(ids => new Set(ids));
  return plan.exits.map(exit =>
    exitIds.has(exit.id)
      ? {...exit, zoneIds: zoneIds.filter((_, i) => reached[i]!.has(exit.id))}
      : exit,
  );
}
