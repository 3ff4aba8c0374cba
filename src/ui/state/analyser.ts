import {createCapacityAnalyser} from '../../core/analysis/capacity';
import type {
  Analysis,
  AnalysisOptions,
  CapacityAnalysis,
} from '../../core/analysis/results';
import type {Plan} from '../../core/plan/records';
import type {Steps} from '../../core/steps';

/** Capacity alone: until evacuation is analysed, every plan is "not checked". */
export function createAnalyser(): {
  capacity(plan: Plan, options?: AnalysisOptions): CapacityAnalysis;
  steps(plan: Plan, options?: AnalysisOptions): Steps<Analysis>;
} {
  return {
    capacity: createCapacityAnalyser().site,
    steps() {
      throw new Error('Evacuation is not analysed yet');
    },
  };
}
