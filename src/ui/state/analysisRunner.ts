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
/** A little more than the time between two keys of one number. */
const TYPING_PAUSE_MS = 350;

export type AnalysisRunner = StoreApi<AnalysisState> & {
  /** Apart from the results, which every screen reads. Null unless a run is going. */
  progress: StoreApi<Progress | null>;
  /** Cancels the run before it. After a key, one that the next key would overtake waits for a pause. */
  run(start: Start, isTyped: boolean): void;
  cancel(): void;
};

export function createAnalysisRunner(slicer: Slicer): AnalysisRunner {
  const store = createStore<AnalysisState>(() => ({
    analysis: null,
    status: 'stale',
  }));
  const progress = createStore<Progress | null>(() => null);
  let job: Job | undefined;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let runsAreLong = false;

  function cancel(): void {
    clearTimeout(pause);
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

  function run(start: Start, isTyped: boolean): void {
    let isDone = false;
    let workMs = 0;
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
      const began = performance.now();
      const outcome = advance();
      workMs += performance.now() - began;
      const isLong = workMs > TYPING_PAUSE_MS;
      if (isLong || outcome) runsAreLong = isLong;
      if (!outcome) return;
      isDone = true;
      cancel();
      store.setState(outcome);
    };
    // A small plan ends at once, and so never flickers as old.
    if (!isTyped || !runsAreLong) slicer.add(job);
    else pause = setTimeout(slicer.add, TYPING_PAUSE_MS, job);
    if (!isDone && store.getState().status !== 'stale') {
      store.setState({status: 'stale'});
    }
  }

  return {...store, progress, run, cancel};
}
