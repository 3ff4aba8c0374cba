import type {Steps} from '../../steps';
import {
  variableFor,
  type Basis,
  type Limit,
  type Party,
  type Variable,
} from './basis';
import {weighted} from './inverse';
import {SAME_MIN} from './network';
import {pivot, type Move} from './pivot';
import type {Router, Toll} from './router';
import type {Mix} from './routes';

export const NO_GAIN = 1e-9;
const CANDIDATES = 3;

const costOf = ({party, mix}: Variable): number =>
  party && mix.length > 0 ? 0 : 1;

export function tollOf({queues, capacities}: Basis): Toll {
  return (opening, walkMin) => {
    const limits = queues.get(opening)?.limits;
    if (!limits) return capacities[opening]! > 0 ? 0 : Infinity;
    let toll = 0;
    for (let i = 0; i < limits.length; i++) {
      if (walkMin >= limits[i]!.walkMin) toll += limits[i]!.toll;
    }
    return toll;
  };
}

export function priceOf(variable: Variable, toll: Toll): number {
  let price = costOf(variable);
  for (let i = 0; i < variable.mix.length; i++) {
    const {route, share} = variable.mix[i]!;
    for (let j = 0; j < route.openings.length; j++) {
      price += share * toll(route.openings[j]!, route.walkMin);
    }
  }
  return price;
}

/** Sets each limit's toll, and returns one that does better lifted. */
function reprice({basics, inverse, limits, time}: Basis): Move | null {
  const duals = weighted(
    inverse,
    basics.map(
      basic => costOf(basic) - (basic.party ? costOf(basic.party.key) : 0),
    ),
  );
  let move: {limit: Limit; sign: number} | null = null;
  let gain = NO_GAIN;
  for (let i = 0; i < limits.length; i++) {
    const limit = limits[i]!;
    const price = -duals[i]!;
    limit.toll = price > NO_GAIN ? price / limit.queue.capacity : 0;
    // A limit on walks that no longer end in time holds nobody back.
    const sign = price > 0 && limit.walkMin >= time.value - SAME_MIN ? -1 : 1;
    if (-sign * price <= gain) continue;
    gain = -sign * price;
    move = {limit, sign};
  }
  return move;
}

/** Every step leaves a sharing that works, so stopping early can only err long. */
export function* improve(
  router: Router,
  basis: Basis,
  parties: Party[],
  enoughMin: number,
): Steps<void> {
  const {time} = basis;
  const toll = tollOf(basis);
  const mayLeaveOut = time.line < 0;
  const noGain = mayLeaveOut ? NO_GAIN : NO_GAIN / 10;
  let turn = 0;

  /** The best of the next few mixes that would help, by the most that each could gain. */
  function betterMix(): Move | null {
    let best: {party: Party; mix: Mix} | null = null;
    let bestGain = -1;
    for (
      let tried = 0, wanted = mayLeaveOut ? 1 : CANDIDATES;
      wanted > 0 && tried < parties.length;
      tried++
    ) {
      const party = parties[turn++ % parties.length]!;
      const price = priceOf(party.key, toll);
      if (price <= noGain) continue;
      let found = router.cheapest(party.crowd, toll, time.value);
      if (mayLeaveOut && (!found || found.toll >= 1))
        found = {mix: [], toll: 1};
      if (!found || found.toll >= price - noGain) continue;
      wanted--;
      const gain = (price - found.toll) * party.key.value;
      if (gain <= bestGain) continue;
      best = {party, mix: found.mix};
      bestGain = gain;
    }
    return best && {variable: variableFor(best.party, best.mix, 0)};
  }

  const mostSteps = 2000 + 200 * parties.length;
  for (let step = 1; step < mostSteps && time.value > enoughMin; step++) {
    const move = reprice(basis) ?? betterMix();
    if (!move || !pivot(basis, move)) break;
    if (step % 8 === 0) yield;
  }
}
