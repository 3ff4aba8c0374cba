import type {Figures} from '../analysis/results';
import type {Plan} from '../plan/records';
import {NO_FIGURE, type Formatter} from '../text/formatter';
import {detectAll} from '.';
import {CHECK_KINDS, checkOf, type CheckKind} from './registry';

export type RequirementRow = {
  kind: CheckKind;
  label: string;
  required: string;
  provided: string;
  status: 'met' | 'fails' | 'condition' | 'not-checked';
};

/**
 * Each rule that applies, as required against provided. A rule that is broken says so
 * here even where the list of findings gives its cause under another.
 */
export function requirementsOf(
  format: Formatter,
  plan: Plan,
  figures: Figures,
): RequirementRow[] {
  const all = detectAll({plan, figures});
  return CHECK_KINDS.flatMap(kind => {
    const row = checkOf(kind).requirement?.({format, plan, figures});
    if (!row) return [];
    const own = all.filter(found => found.kind === kind);
    let status: RequirementRow['status'] = 'met';
    if (row.isBroken || own.some(found => !found.isCondition)) status = 'fails';
    else if (own.length > 0) status = 'condition';
    else if (row.provided === null) status = 'not-checked';
    return {
      kind,
      label: format.intl.formatMessage(row.label),
      required: row.required,
      provided: row.provided ?? NO_FIGURE,
      status,
    };
  });
}
