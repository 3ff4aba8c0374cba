import {defineMessages} from '@formatjs/intl';

import {LIMITS} from '../plan/fieldRules';
import {PlanProblem} from '../plan/problem';
import {countUpTo} from './fileLimits';

const m = defineMessages({
  notJson: {
    id: 'file.notJson',
    defaultMessage: 'The file is damaged or incomplete JSON',
  },
  notJsonAt: {
    id: 'file.notJsonAt',
    defaultMessage: 'The file is damaged or incomplete JSON, at line {line}',
  },
});

/** A point takes one bracket and an object a few, so no plan needs this many. */
const MAX_BRACKETS = 3 * LIMITS.points;

export function parseJson(text: string): unknown {
  countUpTo(MAX_BRACKETS, /[[{]/g, text);
  try {
    return JSON.parse(text.replace(/^\ufeff/, ''));
  } catch (error) {
    // The engine's own words are English. Only some engines say where.
    const position = /at position (\d+)/.exec((error as Error).message)?.[1];
    if (!position) throw new PlanProblem(m.notJson);
    const before = text.slice(0, Number(position));
    const line = before.length - before.replaceAll('\n', '').length + 1;
    throw new PlanProblem(m.notJsonAt, {line});
  }
}

/** One object to a line, as in GeoJSONSeq, becomes a list. Other text is left as it is. */
export function linesAsList(text: string): string {
  // RFC 8142 starts each with a record separator.
  const lines = text.replaceAll('\x1e', '');
  return /^\s*\{[^\n]*\}[ \t\r]*\n\s*\{/.test(lines)
    ? `[${lines.replace(/\}([ \t\r]*\n\s*)\{/g, '},$1{')}]`
    : lines;
}

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const NUMBER = String.raw`[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?`;
const ONLY_NUMBER = new RegExp(`^${NUMBER}$`, 'i');

/** A number that a program wrote as text. Anything else is left as it is. */
export function numberIfNumeric(value: unknown): unknown {
  return typeof value === 'string' && ONLY_NUMBER.test(value.trim())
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
