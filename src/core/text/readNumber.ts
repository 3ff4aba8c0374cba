import {defineMessages} from '@formatjs/intl';

import {checkField, type FieldName} from '../plan/fieldRules';
import {describeProblem} from '../plan/problem';
import type {Formatter} from './formatter';
import {parseNumber, type NumberScale} from './parseNumber';
import type {Quantity} from './quantities';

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
});

const SCALES: Partial<Record<Quantity, NumberScale>> = {
  people: 'whole',
  area: 'large',
  distance: 'large',
  flow: 'large',
};

/** Typed text as the value to store, or the message to show at its field. */
export function readNumber(
  format: Formatter,
  text: string,
  quantity: Quantity,
  rule?: FieldName,
): {value: number} | {error: string} {
  const {intl, decimalMark} = format;
  const scale = SCALES[quantity] ?? 'small';
  const parsed = parseNumber(text, decimalMark, scale);
  if (parsed.kind === 'ambiguous') {
    const message = scale === 'whole' ? m.ambiguousWhole : m.ambiguous;
    const decimal = String(parsed.asDecimal).replace('.', decimalMark);
    return {
      error: intl.formatMessage(message, {
        asWhole: String(parsed.asWhole),
        // Three decimals would be as ambiguous as what was typed.
        asDecimal: decimal.replace(/[.,]\d{3}$/, '$&0'),
      }),
    };
  }
  if (parsed.kind !== 'number') {
    return {error: intl.formatMessage(m[parsed.kind])};
  }
  const value = format.toStored(quantity, parsed.value);
  const problem = rule && checkField(rule, value);
  return problem ? {error: describeProblem(intl, problem)} : {value};
}
