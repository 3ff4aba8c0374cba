import type {StoreApi} from 'zustand';

import type {createAnalyser} from '../../core/analysis/analyser';
import type {CapacityAnalysis, Progress} from '../../core/analysis/results';
import {sameItems} from '../../core/memo';
import {scenarioOf} from '../../core/plan/edits';
import {OBJECT_LISTS, type RiskThresholds} from '../../core/plan/records';
import {createAnalysisRunner, type AnalysisState} from './analysisRunner';
import type {ProjectState} from './projectStore';
import {sameButForNames} from './sameButForNames';
import type {Slicer} from './slicer';

export type Analyser = ReturnType<typeof createAnalyser>;

export type PlanAnalysis = {
  results: StoreApi<AnalysisState>;
  progress: StoreApi<Progress | null>;
  /** The same object for as long as nothing that it depends on changes. */
  capacity(): CapacityAnalysis;
  /** Keeps `results` up to date until the returned function is called. */
  follow(): () => void;
};

type Inputs = {lists: object[][]; rules: unknown[]};

const sameInputs = (a: Inputs, b: Inputs): boolean =>
  sameItems(a.rules, b.rules) &&
  a.lists.every((list, i) => sameButForNames(list, b.lists[i]!));

/** The figures of a changing plan, in one scenario or else the active one. */
export function createPlanAnalysis(
  analyser: Analyser,
  slicer: Slicer,
  project: StoreApi<Pick<ProjectState, 'plan' | 'lastChange'>>,
  preferences: StoreApi<{riskThresholds: RiskThresholds}>,
  scenarioId?: string,
): PlanAnalysis {
  const runner = createAnalysisRunner(slicer);

  function request(): Parameters<Analyser['steps']> {
    const {plan} = project.getState();
    const {riskThresholds} = preferences.getState();
    // A scenario can be deleted a moment before the screen that shows it closes.
    const scenario = plan.scenarios.find(({id}) => id === scenarioId);
    return [
      plan,
      {
        riskThresholds,
        scenarioId: scenario?.id ?? plan.project.activeScenarioId,
      },
    ];
  }

  /** Only what a figure reads: panning the map or renaming analyses nothing. */
  function inputs(): Inputs {
    const [plan, options] = request();
    return {
      lists: [
        ...OBJECT_LISTS.map(list => plan[list]),
        [scenarioOf(plan, options?.scenarioId)],
      ],
      rules: [plan.standard, options?.riskThresholds],
    };
  }

  let known: {inputs: Inputs; capacity: CapacityAnalysis} | undefined;

  return {
    results: runner,
    progress: runner.progress,

    capacity() {
      const now = inputs();
      if (!known || !sameInputs(now, known.inputs)) {
        known = {inputs: now, capacity: analyser.capacity(...request())};
      }
      return known.capacity;
    },

    follow() {
      let analysed: Inputs | undefined;
      function refresh(): void {
        const now = inputs();
        if (analysed && sameInputs(now, analysed)) return;
        analysed = now;
        const [plan, options] = request();
        const {lastChange} = project.getState();
        runner.run(
          onProgress => analyser.steps(plan, {...options, onProgress}),
          lastChange?.after === plan && lastChange.isTyped,
        );
      }
      const stops = [
        project.subscribe(refresh),
        preferences.subscribe(refresh),
        runner.cancel,
      ];
      refresh();
      return () => stops.forEach(stop => stop());
    },
  };
}
