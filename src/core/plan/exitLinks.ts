import {distinct} from '../lists';
import {isVehicleGate} from '../objects/exit';
import type {Plan} from './records';

/** The ids of the public exits that are linked to a zone. */
export const linkedExits = (plan: Plan, zoneId: string): string[] =>
  plan.exits
    .filter(exit => !isVehicleGate(exit) && exit.zoneIds.includes(zoneId))
    .map(({id}) => id);

/** Links, or unlinks, each of these exits and each of these zones. */
export function setLinks(
  plan: Plan,
  exitIds: string[],
  zoneIds: string[],
  isLinked: boolean,
): Plan {
  const chosen = new Set(exitIds);
  const zones = new Set(zoneIds);
  const exits = plan.exits.map(exit => {
    if (!chosen.has(exit.id)) return exit;
    const next = isLinked
      ? distinct([...exit.zoneIds, ...zoneIds])
      : exit.zoneIds.filter(id => !zones.has(id));
    return next.length === exit.zoneIds.length
      ? exit
      : {...exit, zoneIds: next};
  });
  return exits.some((exit, i) => exit !== plan.exits[i])
    ? {...plan, exits}
    : plan;
}
