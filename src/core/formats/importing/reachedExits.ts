import {createAnalyser} from '../../analysis/analyser';
import type {Exit, Plan} from '../../plan/records';
import {finish} from '../../steps';

/** The plan's exits, with each of these linked to the zones that can reach it. */
export function linkedByReach(plan: Plan, exitIds: Set<string>): Exit[] {
  const zoneIds = plan.zones.map(({id}) => id);
  if (exitIds.size === 0 || zoneIds.length === 0) return plan.exits;
  const trial: Plan = {
    ...plan,
    zones: plan.zones.map(zone => ({...zone, population: 0})),
    exits: plan.exits.map(exit => ({
      ...exit,
      enabled: true,
      zoneIds: exitIds.has(exit.id) ? zoneIds : [],
    })),
    congestionPoints: [],
    corridors: [],
    scenarios: plan.scenarios.map(one => ({...one, disabledExitIds: []})),
  };
  const reached = finish(createAnalyser().checked(trial)).zones.map(
    zone => new Set(zone.exitIds),
  );
  return plan.exits.map(exit =>
    exitIds.has(exit.id)
      ? {...exit, zoneIds: zoneIds.filter((_, i) => reached[i]!.has(exit.id))}
      : exit,
  );
}
