import {useEffect, useMemo} from 'react';
import {useStore} from 'zustand';

import type {CapacityAnalysis} from '../../core/analysis/results';
import {useOpenProject, useProject} from '../contexts/ProjectContext';
import {useServices} from '../contexts/ServicesContext';
import type {AnalysisState} from '../state/analysisRunner';
import type {PlanAnalysis} from '../state/planAnalysis';

export type Figures = AnalysisState & {
  /** Always of the plan as it is now. */
  capacity: CapacityAnalysis;
  /** Read it with `useProgress`, so that a tick does not draw the whole screen. */
  progress: PlanAnalysis['progress'];
};

function useFigures(source: PlanAnalysis): Figures {
  // Either store can change the capacity.
  useStore(useServices().preferences, state => state.riskThresholds);
  const capacity = useStore(useOpenProject().store, () => source.capacity());
  const results = useStore(source.results);
  const {progress} = source;
  return useMemo(
    () => ({...results, capacity, progress}),
    [results, capacity, progress],
  );
}

/** The active scenario's figures, from the one run that all screens share. */
export function useAnalysis(): Figures {
  return useFigures(useOpenProject().analysis);
}

/** Any scenario's figures, worked out while the component is mounted. */
export function useScenarioAnalysis(scenarioId: string): Figures {
  const {analysis, analysisOf} = useOpenProject();
  const isActive = useProject(
    ({plan}) => plan.project.activeScenarioId === scenarioId,
  );
  const own = useMemo(
    () => (isActive ? null : analysisOf(scenarioId)),
    [isActive, analysisOf, scenarioId],
  );
  useEffect(() => own?.follow(), [own]);
  return useFigures(own ?? analysis);
}
