import {createStore, type StoreApi} from 'zustand';

import type {Analysis} from '../../core/analysis/results';
import type {Steps} from '../../core/steps';
import type {Job, Slicer} from './slicer';

export type AnalysisState = {
  /** The last one to finish. Unless `current`, it is of an older plan. */
  analysis: Analysis | null;
  status: 'current' | 'stale' | 'failed';
};

export type AnalysisRunner = StoreApi<AnalysisState> & {
  /** Cancels the run before it. */
  run(start: () => Steps<Analysis>): void;
  cancel(): void;
};

export function createAnalysisRunner(slicer: Slicer): AnalysisRunner {
  const store = createStore<AnalysisState>(() => ({
    analysis: null,
    status: 'stale',
  }));
  let job: Job | undefined;

  function cancel(): void {
    if (job) slicer.remove(job);
  }

  function run(start: () => Steps<Analysis>): void {
    let isDone = false;
    let steps: Steps<Analysis> | undefined;

    function advance(): AnalysisState | null {
      try {
        const step = (steps ??= start()).next();
        return step.done ? {analysis: step.value, status: 'current'} : null;
      } catch (error) {
        console.error(error);
        return {analysis: null, status: 'failed'};
      }
    }

    cancel();
    job = () => {
      const outcome = advance();
      if (!outcome) return;
      isDone = true;
      cancel();
      store.setState(outcome);
    };
    // A small plan ends at once, and so never flickers as old.
    slicer.add(job);
    if (!isDone && store.getState().status !== 'stale') {
      store.setState({status: 'stale'});
    }
  }

  return {...store, run, cancel};
}
