import type {Figures} from '../analysis/results';
import type {Plan} from '../plan/records';
import type {Measured} from './check';
import {CHECK_KINDS, checkOf} from './registry';
import type {Condition, Finding} from './types';

/** Every check that is not met, in the registry's order. Several may have one cause. */
export function detectAll(measured: Measured): Finding[] {
  return CHECK_KINDS.flatMap(kind => {
    const counts = new Map<string, number>();
    return checkOf(kind)
      .detect(measured)
      .map(found => {
        const chief = found.subjects[0]?.id ?? '';
        const count = counts.get(chief) ?? 0;
        counts.set(chief, count + 1);
        return {...found, kind, id: `${kind} ${chief} ${count}`};
      });
  });
}

/** Only what fails the plan can stand for something else, so a failure is never lost. */
function oneForEachCause(all: Finding[]): Finding[] {
  const kept: Finding[] = [];
  for (const found of all) {
    const {isCoveredBy} = checkOf(found.kind);
    const isCovered =
      isCoveredBy &&
      kept.some(earlier => !earlier.isCondition && isCoveredBy(found, earlier));
    if (!isCovered) kept.push(found);
  }
  return kept;
}

const worstFirst = (a: Finding, b: Finding): number =>
  a.excess === b.excess ? 0 : b.excess - a.excess;

/** Everything that fails the plan, worst first, and the conditions of a pass. */
export function checkPlan(
  plan: Plan,
  figures: Figures,
): {findings: Finding[]; conditions: Condition[]} {
  const all = oneForEachCause(detectAll({plan, figures}));
  return {
    findings: all.filter(found => !found.isCondition).sort(worstFirst),
    conditions: all.filter(found => found.isCondition),
  };
}
