import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import type {Figures, Finding, Verdict} from '../analysis/results';
import {CHECK_KINDS, checkOf, type CheckKind} from '../checks/registry';
import type {Plan} from '../plan/records';
import type {Formatter, TextIntl} from './formatter';
import {verdictWords} from './words';

const m = defineMessages({
  passWith: {
    id: 'verdict.passWithConditions',
    description:
      'A condition is something that the organiser must do or accept',
    defaultMessage:
      'Pass, {count, plural, one {# condition} other {# conditions}}',
  },
});

/** A heading for each kind of finding and condition. */
export const findingTitles = Object.fromEntries(
  CHECK_KINDS.map(kind => [kind, checkOf(kind).title]),
) as Record<CheckKind, MessageDescriptor>;

/** A finding or a condition, in a sentence or two. */
export const describeFinding = (
  format: Formatter,
  plan: Plan,
  figures: Figures,
  {kind, detail}: Finding,
): string => checkOf(kind).describe(detail, {format, plan, figures});

/** "Pass, 2 conditions". A pass is never shown without them. */
export const describeVerdict = (
  intl: TextIntl,
  verdict: Verdict,
  conditions: number,
): string =>
  verdict === 'pass' && conditions > 0
    ? intl.formatMessage(m.passWith, {count: conditions})
    : intl.formatMessage(verdictWords[verdict]);
