import {useStore} from 'zustand';

import type {Progress} from '../../core/analysis/results';
import type {Figures} from './useAnalysis';

/**
 * How far the running analysis has come; null when none is running. It is no verdict.
 * Call it in a small component: that alone is drawn again on each tick.
 */
export const useProgress = (progress: Figures['progress']): Progress | null =>
  useStore(progress);
