import {defineMessages} from '@formatjs/intl';

import type {Finding} from '../analysis/results';
import type {Fix} from '../checks/check';
import {checkOf} from '../checks/registry';
import type {Formatter} from './formatter';

const m = defineMessages({
  or: {id: 'fix.or', defaultMessage: '{first}, or {second}'},
});

const uncapitalise = (words: string): string =>
  words.charAt(0).toLowerCase() + words.slice(1);

/** "Widen North gate to 3.1 m, or admit 849 fewer people." With no fixes, its check's advice. */
export function describeRemedy(
  format: Formatter,
  {kind, detail}: Finding,
  fixes: Fix[] = [],
): string {
  const {formatMessage} = format.intl;
  if (fixes.length === 0) {
    const {advice} = checkOf(kind);
    return formatMessage(
      typeof advice === 'function' ? advice(detail) : advice,
    );
  }
  const choices = fixes
    .map(fix => fix.label(format))
    .reduce((first, next) =>
      formatMessage(m.or, {first, second: uncapitalise(next)}),
    );
  return `${choices}.`;
}
