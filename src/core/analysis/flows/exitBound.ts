import {distinct, greatestOf, groupBy, sumOf} from '../../lists';
import type {Member} from './members';
import type {Problem} from './network';
import {leftMin, timeToPass} from './tally';

/**
 * No answer is lower than it would be if everybody had only their shortest walk, and
 * shared their exits as one opening. That holds for the site, and for each set of exits.
 */
export function exitBound(
  members: Member[],
  {network, capacities}: Problem,
  withinMin?: number,
): number {
  const sets = [...groupBy(members, ({exits}) => exits)].map(
    ([exits, set]) => ({
      exits,
      walkers: set.map(({people, known, choices}) => {
        let {route} = choices[0]!;
        for (let i = 0; i < known.length; i++) {
          if (known[i]!.walkMin < route.walkMin) route = known[i]!;
        }
        return {people, route};
      }),
    }),
  );
  if (sets.length > 1) {
    sets.push({
      exits: distinct(sets.flatMap(({exits}) => exits)),
      walkers: sets.flatMap(({walkers}) => walkers),
    });
  }
  return greatestOf(sets, ({exits, walkers}) => {
    const capacity = sumOf(
      distinct(exits.flatMap(exit => network.exits[exit]!.stretches)),
      stretch => capacities[stretch]!,
    );
    return withinMin === undefined
      ? timeToPass(walkers, capacity)
      : sumOf(
          walkers,
          ({people, route}) => people / leftMin(withinMin, route),
        ) / capacity;
  });
}
