import {diceOf} from './dice';
import {randomSketch} from './randomSketch';

/** RUNS=100 tries a hundred times as many sites. SEED=n starts at that one. */
const RUNS = Number(process.env.RUNS ?? 1);
const SEED = Number(process.env.SEED ?? 1);
const MOST_TRIES_EACH = 12;

/** What a check returns for a site that it has nothing to say about. */
export const SKIP = 'skip';

/** Runs `check(sketch, dice)` until this many random sites have met it. */
export function onSketches(count, check, draw = randomSketch) {
  const wanted = count * RUNS;
  let met = 0;
  for (
    let seed = SEED;
    met < wanted && seed < SEED + wanted * MOST_TRIES_EACH;
    seed++
  ) {
    const sketch = draw(diceOf(seed));
    try {
      if (check(sketch, diceOf(-seed)) !== SKIP) met++;
    } catch (cause) {
      throw new Error(`SEED=${seed}: ${JSON.stringify(sketch)}`, {cause});
    }
  }
  expect(met).toBe(wanted);
}
