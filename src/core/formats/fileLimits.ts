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
});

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
