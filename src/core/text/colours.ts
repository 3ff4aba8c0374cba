import type {Risk, Verdict} from '../analysis/results';

/** Shared by the screens, the map and the reports. */
export const RISK_COLOURS: Record<Risk, string> = {
  low: '#2E9E5B',
  moderate: '#F2C230',
  high: '#E86826',
  critical: '#BC271A',
};

export const VERDICT_COLOURS: Record<Verdict, string> = {
  pass: '#1B7A3D',
  fail: '#BC271A',
  empty: '#5C5C66',
};
