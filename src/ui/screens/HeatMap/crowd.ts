import type {Analysis, Leaving} from '../../../core/analysis/results';

/** How people choose their exit: as stewards send them, or each for themselves. */
export type Crowd = 'directed' | 'nearest';

export const leavingOf = (analysis: Analysis, crowd: Crowd): Leaving =>
  crowd === 'directed' ? analysis : analysis.nearestExit;
