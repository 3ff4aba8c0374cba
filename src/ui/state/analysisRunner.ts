import {createStore, type StoreApi} from 'zustand';

import type {Analysis, Progress} from '../../core/analysis/results';
import type {Steps} from '../../core/steps';
import type {Job, Slicer} from './slicer';

export type AnalysisState = {
  /** The last one to finish. Unless `current`, it is of an older plan. */
  analysis: Analysis | null;
  status: 'current' | 'stale' | 'failed';
};

type Start = (onProgress: (progress: Progress) => void) => Steps<Analysis>;

/** Finer steps than this would not show on a bar. */
const LEAST_SHARE = 0.02;

export type AnalysisRunner = StoreApi<AnalysisState> & {
  /** Apart from the results, which every screen reads. Null unless a run is going. */
  progress: StoreApi<Progress | null>;
  /** Cancels the run before it. */
  run(start: Start): void;
  cancel(): void;
};

export function createAnalysisRunner(slicer: Slicer): AnalysisRunner {
  const store = createStore<AnalysisState>(() => ({
    analysis: null,
    status: 'stale',
  }));
  const progress = createStore<Progress | null>(() => null);
  let job: Job | undefined;

  function cancel(): void {
    if (job) slicer.remove(job);
    progress.setState(null, true);
  }

  function report({share, site, settled}: Progress): void {
    const shown = progress.getState();
    const isNews =
      !shown ||
      share - shown.share >= LEAST_SHARE ||
      (site && !shown.site) ||
      (settled && !shown.settled);
    if (!isNews) return;
    progress.setState(
      {share, site: site ?? shown?.site, settled: settled ?? shown?.settled},
      true,
    );
  }

  function run(start: Start): void {
    let isDone = false;
    let steps: Steps<Analysis> | undefined;

    function advance(): AnalysisState | null {
      try {
        const step = (steps ??= start(report)).next();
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

  return {...store, progress, run, cancel};
}
