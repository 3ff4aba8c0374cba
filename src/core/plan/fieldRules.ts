import {defineMessages} from '@formatjs/intl';

import {FIELD_LABELS} from './fieldLabels';
import {PlanProblem, type Phrase} from './problem';

const m = defineMessages({
  number: {id: 'rule.number', defaultMessage: '{field} must be a number'},
  whole: {
    id: 'rule.whole',
    defaultMessage:
      '{field} must be a whole number from {min, number} to {max, number}',
  },
  range: {
    id: 'rule.range',
    defaultMessage: '{field} must be from {min, number} to {max, number}',
  },
  positive: {id: 'rule.positive', defaultMessage: '{field} must be above 0'},
  notNegative: {
    id: 'rule.notNegative',
    defaultMessage: '{field} must be 0 or more',
  },
  tooSmall: {id: 'rule.tooSmall', defaultMessage: '{field} is too small'},
  tooLarge: {id: 'rule.tooLarge', defaultMessage: '{field} is too large'},
  text: {
    id: 'rule.text',
    defaultMessage:
      '{field} must have {min, number} to {max, number} characters',
  },
  densities: {
    id: 'rule.densities',
    defaultMessage:
      'Safe density must {units, select, imperial {give each person at least as much room as} other {be no more than}} maximum density',
  },
  thresholds: {
    id: 'rule.thresholds',
    defaultMessage:
      'Risk thresholds must be three {units, select, imperial {falling} other {rising}} numbers above 0',
  },
});

export const LIMITS = {
  fileBytes: 20 * 1024 * 1024,
  objects: 5000,
  points: 200_000,
  acrossM: 50_000,
  population: 10_000_000,
  projectNameLength: 80,
  nameLength: 200,
  minZoneM2: 1,
} as const;

export type FieldName = keyof typeof FIELD_LABELS;

type FieldRule = {
  kind: 'text' | 'whole' | 'range' | 'positive' | 'notNegative';
  min: number;
  max: number;
};

// Far outside any real site: these only keep every figure finite.
const POSITIVE: FieldRule = {kind: 'positive', min: 1e-6, max: 1e6};
const NOT_NEGATIVE: FieldRule = {kind: 'notNegative', min: 0, max: 1e10};
const LENGTH: FieldRule = {...POSITIVE, max: LIMITS.acrossM};

const FIELD_RULES: Record<FieldName, FieldRule> = {
  projectName: {kind: 'text', min: 1, max: LIMITS.projectNameLength},
  name: {kind: 'text', min: 1, max: LIMITS.nameLength},
  optionalName: {kind: 'text', min: 0, max: LIMITS.nameLength},
  population: {kind: 'whole', min: 0, max: LIMITS.population},
  popMultiplier: {kind: 'range', min: 0.1, max: 5},
  airDeratePct: {kind: 'range', min: 0, max: 50},
  widthM: LENGTH,
  lengthM: LENGTH,
  radiusM: LENGTH,
  minWidthM: LENGTH,
  thicknessM: LENGTH,
  heightM: NOT_NEGATIVE,
  exclusionM2: NOT_NEGATIVE,
  expectedFlowPpm: NOT_NEGATIVE,
  safeDensity: POSITIVE,
  maxDensity: POSITIVE,
  flowRatePpmPerM: POSITIVE,
  walkSpeedMps: POSITIVE,
  targetClearMin: POSITIVE,
  maxTravelM: POSITIVE,
  startDelayMin: NOT_NEGATIVE,
  exitCount: {kind: 'whole', min: 1, max: LIMITS.objects},
  peoplePerExitM: POSITIVE,
  seats: {kind: 'whole', min: 0, max: LIMITS.population},
  lanes: {kind: 'whole', min: 1, max: 10_000},
  laneRatePpm: POSITIVE,
  peakMin: POSITIVE,
  notes: {kind: 'text', min: 0, max: 5000},
  riskThreshold: POSITIVE,
  latitude: {kind: 'range', min: -90, max: 90},
  longitude: {kind: 'range', min: -180, max: 180},
  zoom: {kind: 'range', min: 0, max: 30},
};

function brokenRule(
  {kind, min, max}: FieldRule,
  value: unknown,
): Phrase['descriptor'] | null {
  if (kind === 'text') {
    if (typeof value !== 'string' || value.length > 2 * max) return m.text;
    // An emoji is one character, and spaces alone are no name.
    return value.trim().length < min || [...value].length > max ? m.text : null;
  }
  if (typeof value !== 'number' || Number.isNaN(value)) {
    return kind === 'whole' ? m.whole : m.number;
  }
  if (value >= min && value <= max) {
    return kind === 'whole' && !Number.isInteger(value) ? m.whole : null;
  }
  if (kind === 'whole' || kind === 'range' || value <= 0) return m[kind];
  return value < min ? m.tooSmall : m.tooLarge;
}

/** Lengths are in metres. The problem names the field, but no object. */
export function checkField(
  field: FieldName,
  value: unknown,
): PlanProblem | null {
  const rule = FIELD_RULES[field];
  const broken = brokenRule(rule, value);
  if (!broken) return null;
  return new PlanProblem(broken, {
    field: {descriptor: FIELD_LABELS[field]},
    min: rule.min,
    max: rule.max,
  });
}

export function checkDensities(densities: {
  safeDensity: number;
  maxDensity: number;
}): PlanProblem | null {
  return densities.safeDensity <= densities.maxDensity
    ? null
    : new PlanProblem(m.densities);
}

export function checkRiskThresholds(values: unknown): PlanProblem | null {
  const valid =
    Array.isArray(values) &&
    values.length === 3 &&
    values.every(
      (value, i) =>
        !checkField('riskThreshold', value) && value > (values[i - 1] ?? 0),
    );
  return valid ? null : new PlanProblem(m.thresholds);
}
