import {unstable_LowPriority, unstable_scheduleCallback} from 'scheduler';

/** Does a little work on each call, until it is removed. */
export type Job = () => void;

/** Runs jobs one after the other, so that they can share an analyser. */
export type Slicer = {
  /** A job with none ahead of it gets its first slice now. */
  add(job: Job): void;
  remove(job: Job): void;
};

/** Half a frame, which leaves the other half for drawing. */
const SLICE_MS = 8;

const holds = new Set<() => void>();
const waiting = new Set<() => void>();

/**
 * Until every hold is released, a job gets no slice after its first. It holds
 * all slicers, as they share one thread with whatever needs it more.
 */
export function holdSlicers(): () => void {
  function release(): void {
    holds.delete(release);
    waiting.forEach(schedule => schedule());
    waiting.clear();
  }
  holds.add(release);
  return release;
}

export function createSlicer(): Slicer {
  let jobs: Job[] = [];
  let isScheduled = false;

  function slice(): void {
    const deadline = performance.now() + SLICE_MS;
    while (jobs[0] && performance.now() < deadline) jobs[0]();
    schedule();
  }

  // In React's own queue, behind its renders. A timer would idle for 4 ms
  // between slices in a browser, and until the next frame on Android.
  function schedule(): void {
    if (isScheduled || jobs.length === 0) return;
    isScheduled = true;
    unstable_scheduleCallback(unstable_LowPriority, () => {
      isScheduled = false;
      if (holds.size > 0) waiting.add(schedule);
      else slice();
    });
  }

  return {
    add(job) {
      jobs.push(job);
      if (jobs.length === 1) slice();
    },
    remove(job) {
      jobs = jobs.filter(other => other !== job);
    },
  };
}
