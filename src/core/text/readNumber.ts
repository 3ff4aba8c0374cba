import {defineMessages} from '@formatjs/intl';

import {decimal} from '../analysis/rounding';
import {checkField, type FieldName} from '../plan/fieldRules';
import {describeProblem} from '../plan/problem';
import type {Formatter} from './formatter';
import {parseNumber, type NumberScale} from './parseNumber';
import {FOOT, type Quantity} from './quantities';
import {splitFeetAndInches, splitUnit, type FeetAndInches} from './typedUnits';

const m = defineMessages({
  empty: {id: 'number.empty', defaultMessage: 'Enter a number'},
  invalid: {id: 'number.invalid', defaultMessage: 'That is not a number'},
  fraction: {id: 'number.fraction', defaultMessage: 'Enter a whole number'},
  ambiguous: {
    id: 'number.ambiguous',
    defaultMessage:
      'That could be {asWhole} or {asDecimal}. Type the one you mean.',
  },
  ambiguousWhole: {
    id: 'number.ambiguousWhole',
    defaultMessage: 'Enter a whole number, such as {asWhole}',
  },
  apostrophe: {
    id: 'number.apostrophe',
    defaultMessage:
      'For feet and inches type {feet} ft {inches} in. For a decimal type {decimal}.',
  },
  inches: {
    id: 'number.inches',
    defaultMessage: 'After feet, the inches must be under 12',
  },
});

const SCALES: Partial<Record<Quantity, NumberScale>> = {
  people: 'whole',
  area: 'large',
  distance: 'large',
  flow: 'large',
};

type Reading = {value: number} | {error: string};

function readPlain(
  {intl, decimalMark}: Formatter,
  text: string,
  scale: NumberScale,
): Reading {
  const parsed = parseNumber(text, decimalMark, scale);
  if (parsed.kind === 'ambiguous') {
    const message = scale === 'whole' ? m.ambiguousWhole : m.ambiguous;
    const asDecimal = String(parsed.asDecimal).replace('.', decimalMark);
    return {
      error: intl.formatMessage(message, {
        asWhole: String(parsed.asWhole),
        // Three decimals would be as ambiguous as what was typed.
        asDecimal: asDecimal.replace(/[.,]\d{3}$/, '$&0'),
      }),
    };
  }
  return parsed.kind === 'number'
    ? {value: parsed.value}
    : {error: intl.formatMessage(m[parsed.kind])};
}

function readFeetAndInches(
  format: Formatter,
  {feet, inches, isUnmistakable}: FeetAndInches,
): Reading {
  const {intl, decimalMark, units} = format;
  // In Spain 2'5 is two and a half.
  if (!isUnmistakable && (units === 'metric' || decimalMark !== '.')) {
    const values = {feet, inches, decimal: feet + decimalMark + inches};
    return {error: intl.formatMessage(m.apostrophe, values)};
  }
  const rest = readPlain(format, inches, 'small');
  if ('error' in rest) return rest;
  if (rest.value >= 12) return {error: intl.formatMessage(m.inches)};
  return {value: decimal((Number(feet) + rest.value / 12) * FOOT)};
}

function readMeasure(
  format: Formatter,
  text: string,
  quantity: Quantity,
): Reading {
  const mixed = splitFeetAndInches(text, quantity);
  if (mixed) return readFeetAndInches(format, mixed);
  const {number, unit} = splitUnit(text, quantity, format.unit(quantity));
  const scale = unit?.scale ?? SCALES[quantity] ?? 'small';
  const reading = readPlain(format, number, scale);
  if ('error' in reading) return reading;
  const value = unit
    ? decimal(unit.toStored(reading.value))
    : format.toStored(quantity, reading.value);
  return {value};
}

/**
 * Typed text as the value to store, or the message to show at its field. It is in
 * the field's unit unless it names another: `150 cm`, `5'8"`, `20%`.
 */
export function readNumber(
  format: Formatter,
  text: string,
  quantity: Quantity,
  rule?: FieldName,
): Reading {
  const reading = readMeasure(format, text, quantity);
  const problem = 'value' in reading && rule && checkField(rule, reading.value);
  return problem ? {error: describeProblem(format, problem)} : reading;
}
