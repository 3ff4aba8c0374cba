import {defineMessages} from '@formatjs/intl';

import {LIMITS} from '../plan/fieldRules';
import {PlanProblem} from '../plan/problem';

const m = defineMessages({
  tooLarge: {
    id: 'file.tooLarge',
    defaultMessage: 'The file holds more than the limit of {megabytes} MB',
  },
  tooDetailed: {
    id: 'file.tooDetailed',
    defaultMessage:
      'The file holds more than the limit of {objects, number} objects or {points, number} points. Save only the site and try again',
  },
  notUtf8: {
    id: 'file.notUtf8',
    defaultMessage:
      'The file is not UTF-8 text. If it is a project file, GeoJSON or KML, save it again with the encoding UTF-8',
  },
  notJson: {
    id: 'file.notJson',
    defaultMessage: 'The file is damaged or incomplete JSON ({detail})',
  },
});

/** A point takes one bracket and an object a few, so no plan needs this many. */
const MAX_BRACKETS = 3 * LIMITS.points;

export function checkFileSize(bytes: number): void {
  if (bytes > LIMITS.fileBytes) {
    throw new PlanProblem(m.tooLarge, {megabytes: LIMITS.fileBytes / 2 ** 20});
  }
}

export const tooDetailed = (): PlanProblem =>
  new PlanProblem(m.tooDetailed, {
    objects: LIMITS.objects,
    points: LIMITS.points,
  });

/**
 * Counts a global pattern, and refuses the text once it passes the limit. Run
 * before a parser, which takes many times the text's own size in memory.
 */
export function countUpTo(
  limit: number,
  pattern: RegExp,
  text: string,
): number {
  let count = 0;
  pattern.lastIndex = 0;
  while (pattern.test(text)) if (++count > limit) throw tooDetailed();
  return count;
}

export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new PlanProblem(m.notUtf8);
  }
}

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
