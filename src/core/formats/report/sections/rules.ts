import {defineMessages} from '@formatjs/intl';

import {
  requirementsOf,
  type RequirementRow,
} from '../../../checks/requirements';
import type {Cell, ReportSource, Section, Tone} from '../model';
import {columnMakers, table} from '../tables';

const m = defineMessages({
  title: {id: 'report.rules', defaultMessage: 'Rules: required and provided'},
  rule: {id: 'report.rules.rule', defaultMessage: 'Rule'},
  required: {id: 'report.rules.required', defaultMessage: 'Required'},
  provided: {
    id: 'report.rules.provided',
    description: 'What the plan has, beside what the rule requires',
    defaultMessage: 'Provided',
  },
  result: {id: 'report.rules.result', defaultMessage: 'Result'},
});

/** None says "Pass": that word is the whole plan's. */
const results = defineMessages({
  met: {id: 'report.rules.met', defaultMessage: 'Met'},
  fails: {id: 'report.rules.notMet', defaultMessage: 'Not met'},
  condition: {
    id: 'report.rules.condition',
    description: 'Not met, but the organiser may accept it',
    defaultMessage: 'Condition',
  },
  'not-checked': {id: 'report.rules.notChecked', defaultMessage: 'Not checked'},
});

const TONES: Record<RequirementRow['status'], Tone> = {
  met: 'pass',
  fails: 'fail',
  condition: 'condition',
  'not-checked': 'empty',
};

/** Each rule that applies. An empty plan has met none. */
export function rulesSection({plan, analysis, format}: ReportSource): Section {
  if (analysis.site.verdict === 'empty') return {blocks: []};
  const {formatMessage: t} = format.intl;
  const {words} = columnMakers<RequirementRow>(format);
  const result = ({status}: RequirementRow): Cell => ({
    text: t(results[status]),
    tone: TONES[status],
  });
  return {
    title: t(m.title),
    blocks: table(
      t(m.rule),
      requirementsOf(format, plan, analysis),
      ({label}) => ({name: label}),
      [
        words(m.required, ({required}) => required),
        words(m.provided, ({provided}) => provided),
        words(m.result, result),
      ],
    ),
  };
}
