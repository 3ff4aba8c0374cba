import {sumOf} from '../../lists';
import {areaOfShape} from '../../objects/footprint';
import type {Zone} from '../../plan/records';

/** Whole numbers in these proportions, which add up to the total. */
function wholeShares(total: number, weights: number[]): number[] {
  const all = sumOf(weights, weight => weight);
  let weighed = 0;
  let given = 0;
  return weights.map(weight => {
    const share = Math.round((total * (weighed += weight)) / all) - given;
    given += share;
    return share;
  });
}

/** Each part was read with the whole shape's people, seats and exclusions. */
export function sharedByArea(parts: Zone[]): Zone[] {
  if (parts.length < 2) return parts;
  const {population, seats, exclusionM2} = parts[0]!;
  const areas = parts.map(areaOfShape);
  const allM2 = sumOf(areas, area => area);
  const people = wholeShares(population, areas);
  const seated = seats === undefined ? null : wholeShares(seats, areas);
  return parts.map((zone, i) => ({
    ...zone,
    population: people[i]!,
    exclusionM2: (exclusionM2 * areas[i]!) / allM2,
    ...(seated && {seats: seated[i]}),
  }));
}
