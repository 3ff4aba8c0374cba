import type {Risk} from '../analysis/capacityFigures';
import type {Verdict} from '../analysis/evacuation/figures';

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

/** The part of the app's look that documents use too. */
export const PAPER = {
  ground: '#FFFFFF',
  /** Behind figures, and under a finger. */
  wash: '#F2F4F8',
  text: '#1F1F1F',
  quiet: '#5C5C66',
  hairline: '#CCCCD6',
  blue: '#0066FF',
  darkBlue: '#050F77',
} as const;
