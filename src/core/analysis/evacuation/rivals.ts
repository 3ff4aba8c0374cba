import type {Crowd} from './network';
import type {Router} from './router';

/** Splits crowds into sets that compete for nothing. */
export function rivals(
  router: Router,
  crowds: Crowd[],
  capacities: number[],
): Crowd[][] {
  const leader = new Map<number, number>();
  const leaderOf = (claim: number): number => {
    let top = claim;
    while (leader.has(top)) top = leader.get(top)!;
    if (top !== claim) leader.set(claim, top);
    return top;
  };
  const firsts = crowds.map(crowd => {
    const claims = router
      .claimsOf(crowd)
      .filter(claim => claim < 0 || capacities[claim]! > 0);
    const first = leaderOf(claims[0]!);
    for (let i = 1; i < claims.length; i++) {
      const other = leaderOf(claims[i]!);
      if (other !== first) leader.set(other, first);
    }
    return first;
  });
  const sets = new Map<number, Crowd[]>();
  crowds.forEach((crowd, i) => {
    const top = leaderOf(firsts[i]!);
    if (!sets.get(top)?.push(crowd)) sets.set(top, [crowd]);
  });
  return Array.from(sets.values());
}
