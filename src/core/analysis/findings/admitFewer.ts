import type {Setting} from '../evacuation/site';
import {populationUsed} from '../occupancy';
import type {Fix} from '../results';

/** The largest number to type that the multiplier takes to no more than this. */
function typedFor(people: number, multiplier: number): number {
  let typed = Math.ceil((people + 0.5) / multiplier);
  while (populationUsed(typed, multiplier) > people) typed--;
  return typed;
}

/** Brings each zone down to its limit, and gives the populations that result. */
export function admitFewer(
  {plan, scenario: {popMultiplier}, capacities}: Setting,
  limits: Map<number, number>,
): {fix: Fix; people: number[]} {
  const people = capacities.map(({population}) => population);
  const typedById: [string, number][] = [];
  let fewer = 0;
  limits.forEach((limit, zone) => {
    if (people[zone]! <= limit) return;
    const typed = typedFor(limit, popMultiplier);
    const used = populationUsed(typed, popMultiplier);
    typedById.push([plan.zones[zone]!.id, typed]);
    fewer += people[zone]! - used;
    people[zone] = used;
  });
  const populations = Object.fromEntries(typedById);
  return {fix: {kind: 'admit-fewer', fewer, populations}, people};
}
