import {createStore, type StoreApi} from 'zustand';

import type {Analysis} from '../../core/analysis/results';
import type {Steps} from '../../core/steps';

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

/** Half a frame, which leaves the other half for drawing. */
const SLICE_MS = 8;

export function createAnalysisRunner(): AnalysisRunner {
  const store = createStore<AnalysisState>(() => ({
    analysis: null,
    status: 'stale',
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => clearTimeout(timer);

  function run(start: () => Steps<Analysis>): void {
    let steps: Steps<Analysis> | undefined;

    function advance(): AnalysisState | null {
      const deadline = performance.now() + SLICE_MS;
      try {
        steps ??= start();
        do {
          const step = steps.next();
          if (step.done) return {analysis: step.value, status: 'current'};
        } while (performance.now() < deadline);
        return null;
      } catch (error) {
        console.error(error);
        return {analysis: null, status: 'failed'};
      }
    }

    function slice(): void {
      const outcome = advance();
      if (!outcome) timer = setTimeout(slice, 0);
      if (outcome || store.getState().status !== 'stale') {
        store.setState(outcome ?? {status: 'stale'});
      }
    }

    cancel();
    // The first slice runs at once, so that a small plan never flickers as old.
    slice();
  }

  return {...store, run, cancel};
}
