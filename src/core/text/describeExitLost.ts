import {defineMessages} from '@formatjs/intl';

import type {ExitLost} from '../analysis/results';
import type {Plan} from '../plan/records';
import type {Formatter} from './formatter';
import {objectNames} from './objectName';

const m = defineMessages({
  inTime: {
    id: 'exitLost.inTime',
    defaultMessage:
      'Without {exits}, the site clears in {time}, within the target of {target}.',
  },
  late: {
    id: 'exitLost.late',
    defaultMessage:
      'Without {exits}, the site needs {time}, over the target of {target}.',
  },
  traps: {
    id: 'exitLost.traps',
    defaultMessage:
      'Without {exits}, {count, plural, one {# person has} other {# people have}} no way out.',
  },
  leftOut: {
    id: 'exitLost.leftOut',
    description: 'Few enough people that one exit is allowed for them',
    defaultMessage:
      'That leaves out {count, plural, one {# person who has} other {# people who have}} no other exit.',
  },
});

const MOST_NAMES = 3;

/** What losing the worst exit does, by its one true reason. */
export function describeExitLost(
  format: Formatter,
  plan: Plan,
  {exitIds, tClearMin, trapped, evacuation}: ExitLost,
): string {
  const {formatMessage} = format.intl;
  const exits = objectNames(format.intl, plan, 'exits', exitIds, MOST_NAMES);
  if (tClearMin === null)
    return formatMessage(m.traps, {exits, count: trapped});
  const {value: time, limit: target} = format.against(
    'minutes',
    tClearMin,
    plan.standard.targetClearMin,
  );
  const outcome = formatMessage(evacuation === 'pass' ? m.inTime : m.late, {
    exits,
    time,
    target,
  });
  return trapped > 0
    ? `${outcome} ${formatMessage(m.leftOut, {count: trapped})}`
    : outcome;
}
