import {ceilDecimal, roundDecimal} from '../../analysis/rounding';
import type {Steps} from '../../steps';
import type {Range} from '../check';

/** Each run is a whole analysis, so the search stops this close to the least amount. */
const CLOSE_ENOUGH = 0.01;
const STRIDE_GROWTH = 3;

/** Strides away from the guess until the answer is bracketed, then bisects. It gives only what has worked. */
export function* leastThatWorks<Option>(
  {from, guess, most, step}: Range,
  optionOf: (amount: number) => Option,
  works: (option: Option) => Steps<boolean>,
): Steps<Option | null> {
  const inSteps = (amount: number): number => ceilDecimal(amount / step, 0);
  const last = inSteps(most);
  let tooLittle = Math.floor(roundDecimal(from / step, 6));
  let enough = Infinity;
  let best: Option | null = null;
  let steps = inSteps(Math.min(guess, most));
  let stride = Math.max(1, Math.floor(steps * CLOSE_ENOUGH));

  while (tooLittle < last) {
    steps = Math.min(last, Math.max(tooLittle + 1, steps));
    const option = optionOf(roundDecimal(steps * step, 6));
    const hasWorked = yield* works(option);
    if (hasWorked) [enough, best] = [steps, option];
    else tooLittle = steps;
    if (best && enough - tooLittle <= Math.max(1, enough * CLOSE_ENOUGH)) break;
    const middle = Math.ceil((tooLittle + enough) / 2);
    steps = hasWorked
      ? Math.max(steps - stride, middle)
      : Math.min(steps + stride, middle);
    stride *= STRIDE_GROWTH;
  }
  return best;
}
