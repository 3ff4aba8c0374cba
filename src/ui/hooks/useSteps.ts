import {useEffect, useState} from 'react';

import type {Steps} from '../../core/steps';
import {createSlicer} from '../state/slicer';

/**
 * Runs long work in slices, again whenever `start` is another function. Null until
 * that very work is done, and if it fails: an earlier result is never given.
 */
export function useSteps<Result>(
  start: (() => Steps<Result>) | null,
): Result | null {
  const [done, setDone] = useState<{start: unknown; result: Result}>();
  useEffect(() => {
    if (!start) return;
    const slicer = createSlicer();
    const steps = start();
    function job(): void {
      try {
        const step = steps.next();
        if (!step.done) return;
        setDone({start, result: step.value});
      } catch (error) {
        console.error(error);
      }
      slicer.remove(job);
    }
    slicer.add(job);
    return () => slicer.remove(job);
  }, [start]);
  return done && done.start === start ? done.result : null;
}
