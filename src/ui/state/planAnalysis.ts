import type {StoreApi} from 'zustand';

import type {createAnalyser} from '../../core/analysis/analyser';
import type {CapacityAnalysis} from '../../core/analysis/results';
import {sameItems} from '../../core/memo';
import {
  OBJECT_LISTS,
  type Plan,
  type RiskThresholds,
} from '../../core/plan/records';
import {createAnalysisRunner, type AnalysisState} from './analysisRunner';

export type Analyser = ReturnType<typeof createAnalyser>;

export type PlanAnalysis = {
  results: StoreApi<AnalysisState>;
  /** The same object for as long as nothing that it depends on changes. */
  capacity(): CapacityAnalysis;
  /** Keeps `results` up to date until the returned function is called. */
  follow(): () => void;
};

/** The figures of a changing plan, in one scenario or else the active one. */
export function createPlanAnalysis(
  analyser: Analyser,
  project: StoreApi<{plan: Plan}>,
  preferences: StoreApi<{riskThresholds: RiskThresholds}>,
  scenarioId?: string,
): PlanAnalysis {
  const runner = createAnalysisRunner();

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

  /** Leaves out the view and the name: panning the map analyses nothing. */
  function inputs(): unknown[] {
    const [plan, options] = request();
    return [
      ...OBJECT_LISTS.map(list => plan[list]),
      plan.scenarios,
      plan.standard,
      options?.scenarioId,
      options?.riskThresholds,
    ];
  }

  let known: {inputs: unknown[]; capacity: CapacityAnalysis} | undefined;

  return {
    results: runner,

    capacity() {
      const now = inputs();
      if (!known || !sameItems(now, known.inputs)) {
        known = {inputs: now, capacity: analyser.capacity(...request())};
      }
      return known.capacity;
    },

    follow() {
      let analysed: unknown[] = [];
      function refresh(): void {
        const now = inputs();
        if (sameItems(now, analysed)) return;
        analysed = now;
        runner.run(() => analyser.steps(...request()));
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
