import {
  ceilDecimal,
  decimal,
  floorDecimal,
  roundDecimal,
} from '../analysis/rounding';
import type {Measure} from './quantities';

/** Between stored values and the numbers that are shown and typed, in one measure. */

/** Round metric values, such as 3.5 m and 2 people/m², are multiples of this. */
const ROUND_STEP = 0.05;

/** A value worked out from coordinates is this near to the number that was typed. */
const NOISE = 1e-4;

const fitsIn = (number: number, digits: number): boolean =>
  roundDecimal(number, digits) === decimal(number);

/** 0 stays 0, so that a rule refuses it as it does in any other measure. */
const inverse = (size: number, number: number): number =>
  number && size / number;

/** A stored value in this measure, before any rounding. */
export const exactNumber = (
  {size, isInverse}: Measure,
  value: number,
): number => (isInverse ? inverse(size, value) : value / size);

/** The decimals that a field shows. */
export const fieldDigits = ({digits}: Measure): number => Math.max(digits, 2);

/**
 * A typed number, as the value to store. 3.5 m shows as 11.48 ft, so 11.48 ft is
 * read as 3.5 m: a figure copied from the screen then meets the limit that it came
 * from. A number that is round as typed, such as 21 or 3.25, means just that.
 */
export function storedValue(measure: Measure, typed: number): number {
  const {size, isInverse} = measure;
  if (size === 1) return typed;
  const exact = decimal(isInverse ? inverse(size, typed) : typed * size);
  const digits = fieldDigits(measure);
  if (fitsIn(typed, digits - 1) || fitsIn(typed * 4, 0)) return exact;
  const round = decimal(Math.round(exact / ROUND_STEP) * ROUND_STEP);
  const shown = roundDecimal(exactNumber(measure, round), digits);
  return shown === typed ? round : exact;
}

/** The least number with these decimals that, typed in, gives `value` or more. */
function atLeast(measure: Measure, value: number, digits: number): number {
  const nearest = roundDecimal(exactNumber(measure, value), digits);
  return storedValue(measure, nearest) >= decimal(value)
    ? nearest
    : decimal(nearest + 10 ** -digits);
}

/**
 * A value that somebody set, such as a limit. It keeps up to `spare` more decimals
 * if it was typed with them, and a minimum is never rounded down.
 */
export function setNumber(
  measure: Measure,
  value: number,
  how: {digits: number; spare: number; isMinimum: boolean},
): number {
  const number = decimal(exactNumber(measure, value));
  const rounded = roundDecimal(number, how.digits);
  if (storedValue(measure, rounded) === decimal(value)) return rounded;
  if (fitsIn(number, how.digits + how.spare)) return number;
  return how.isMinimum ? atLeast(measure, value, how.digits) : rounded;
}

export const isExactly = (
  measure: Measure,
  shown: number,
  value: number,
): boolean => Math.abs(storedValue(measure, shown) - value) < NOISE;

const side = (number: number, limit: number): number =>
  Math.sign(decimal(number) - decimal(limit));

/**
 * Rounds a number so that it stands to its limit as shown just as it stands to the
 * limit itself: under it, on it or over it. That may take more decimals.
 */
export function roundBeside(
  number: number,
  limit: {exact: number; shown: number},
  digits: number,
): number {
  const trueSide = side(number, limit.exact);
  if (trueSide === 0) return limit.shown;
  const rounded = roundDecimal(number, digits);
  const marks = [limit.exact, limit.shown, roundDecimal(limit.exact, digits)];
  if (marks.every(mark => side(rounded, mark) === trueSide)) return rounded;
  const away = (trueSide > 0 ? ceilDecimal : floorDecimal)(number, digits + 1);
  return side(away, limit.shown) === trueSide
    ? away
    : decimal(limit.shown + trueSide * 10 ** -(digits + 1));
}
