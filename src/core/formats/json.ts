import {defineMessages} from '@formatjs/intl';

import {LIMITS} from '../plan/fieldRules';
import {PlanProblem} from '../plan/problem';
import {countUpTo} from './fileLimits';

const m = defineMessages({
  notJson: {
    id: 'file.notJson',
    defaultMessage: 'The file is damaged or incomplete JSON ({detail})',
  },
});

/** A point takes one bracket and an object a few, so no plan needs this many. */
const MAX_BRACKETS = 3 * LIMITS.points;

export function parseJson(text: string): unknown {
  countUpTo(MAX_BRACKETS, /[[{]/g, text);
  try {
    return JSON.parse(text.trim());
  } catch (error) {
    throw new PlanProblem(m.notJson, {detail: (error as Error).message});
  }
}

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A number that a program wrote as text. Anything else is left as it is. */
export function numberIfNumeric(value: unknown): unknown {
  return typeof value === 'string' &&
    /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i.test(value.trim())
    ? Number(value)
    : value;
}

/** JSON with one record a line: small, and easy to compare between two saves. */
export function jsonByLines(data: object): string {
  const members = Object.entries(data).map(([key, value]) => {
    const text =
      Array.isArray(value) && value.length > 0
        ? `[\n${value.map(item => `  ${JSON.stringify(item)}`).join(',\n')}\n ]`
        : JSON.stringify(value);
    return ` "${key}": ${text}`;
  });
  return `{\n${members.join(',\n')}\n}\n`;
}
