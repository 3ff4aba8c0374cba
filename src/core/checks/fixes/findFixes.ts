import {createAnalyser, type Analyser} from '../../analysis/analyser';
import type {CheckedPlan, Verdict} from '../../analysis/results';
import {PlanProblem} from '../../plan/problem';
import type {Plan, RiskThresholds} from '../../plan/records';
import {checkEdit} from '../../plan/validate';
import type {Steps} from '../../steps';
import {detectAll} from '..';
import type {Fix, Measured, Trial} from '../check';
import {checkOf} from '../registry';
import {shareASubject} from '../subjects';
import type {Finding} from '../types';
import {leastThatWorks} from './leastThatWorks';

/** A fix that has been run, with the verdict that the plan then has. */
export type CheckedFix = Fix & {verdict: Verdict; conditions: number};

export type FixOptions = {
  riskThresholds?: RiskThresholds;
  /** Never the editor's own, whose caches are for the plan as it stands. */
  analyser?: Analyser;
  onFix?: (fix: CheckedFix) => void;
};

type Run = {plan: Plan; figures: CheckedPlan; left?: Finding; clears: boolean};

function edited(plan: Plan, fix: Fix): Plan | null {
  try {
    const next = fix.apply(plan);
    return checkEdit(plan, next) ? null : next;
  } catch (error) {
    if (error instanceof PlanProblem) return null;
    throw error;
  }
}

const failuresOf = (all: Finding[], {kind}: Finding): number =>
  all.filter(found => found.kind === kind && !found.isCondition).length;

/** Judges by every check, since a finding that another has come to cover is not cleared. */
function judge(
  finding: Finding,
  before: Finding[],
  measured: Measured,
): Pick<Run, 'left' | 'clears'> {
  const {isSame = shareASubject, blocksTiming} = checkOf(finding.kind);
  const after = detectAll(measured);
  const left = after.find(
    found =>
      found.kind === finding.kind &&
      (finding.subjects.length === 0 || isSame(finding, found)),
  );
  const breaks = (found: Finding): boolean =>
    (!blocksTiming || !!checkOf(found.kind).blocksTiming) &&
    failuresOf(after, found) > failuresOf(before, found);
  return {left, clears: !left && !after.some(breaks)};
}

/** Every fix that the finding's check can find, best first. Each has been run. */
export function* findFixes(
  plan: Plan,
  figures: CheckedPlan,
  finding: Finding,
  {riskThresholds, analyser = createAnalyser(), onFix}: FixOptions = {},
): Steps<CheckedFix[]> {
  const options = {scenarioId: figures.scenarioId, riskThresholds};
  const before = detectAll({plan, figures});
  const runs = new WeakMap<Fix, Run | null>();

  function* after(fix: Fix): Steps<Run | null> {
    if (runs.has(fix)) return runs.get(fix)!;
    const next = edited(plan, fix);
    const measured = next && {
      plan: next,
      figures: yield* analyser.checked(next, options),
    };
    const run = measured && {...measured, ...judge(finding, before, measured)};
    runs.set(fix, run);
    return run;
  }
  function* clears(fix: Fix): Steps<boolean> {
    return (yield* after(fix))?.clears ?? false;
  }
  const trial: Trial = {
    plan,
    figures,
    after,
    clears,
    least: (range, fixOf) => leastThatWorks(range, fixOf, clears),
  };

  const found: CheckedFix[] = [];
  for (const attempt of checkOf(finding.kind).fixes?.(finding, trial) ?? []) {
    const fix = 'apply' in attempt ? attempt : yield* attempt;
    const run = fix && (yield* after(fix));
    if (!fix || !run?.clears) continue;
    const {site, conditions} = run.figures;
    found.push({...fix, verdict: site.verdict, conditions: conditions.length});
    onFix?.(found.at(-1)!);
  }
  return found;
}
