import type {Standard, ZonePolicy, ZoneType} from './records';

const POLICY_DENSITIES: [ZoneType, safe: number, max: number][] = [
  ['vip', 1.5, 3],
  ['queue', 2, 4],
  ['stage', 0.7, 1],
];

const DEFAULT_RULES = {
  startDelayMin: 0,
  minExitWidthM: 1.05,
  exitsNeeded: [
    [60, 2],
    [600, 3],
  ] as Standard['exitsNeeded'],
  loseWorstExit: true,
  peoplePerExitM: null,
  turnRadiusM: 6.5,
  maxDeadEndM: 20,
  maxEmsReachM: 50,
};

/** A version 1 standard has no rules for exits and vehicles. */
export const withShippedRules = (
  standard: Record<string, unknown>,
): Record<string, unknown> => ({
  ...DEFAULT_RULES,
  ...standard,
});

function shipped(
  values: Omit<
    Standard,
    'walkSpeedMps' | 'maxTravelM' | 'policies' | keyof typeof DEFAULT_RULES
  >,
): Standard {
  const policies = POLICY_DENSITIES.map(([type, safe, max]): ZonePolicy => ({
    type,
    safeDensity: Math.min(safe, values.safeDensity),
    maxDensity: Math.min(max, values.maxDensity),
    notes: '',
  }));
  return {
    ...DEFAULT_RULES,
    ...values,
    walkSpeedMps: 1.2,
    maxTravelM: null,
    policies,
  };
}

export const DEFAULT_STANDARD: Standard = shipped({
  id: 'planning-default',
  name: 'Planning default',
  safeDensity: 2,
  maxDensity: 5,
  flowRatePpmPerM: 82,
  targetClearMin: 10,
});

/** docs/method.md gives the source of each figure. */
export const SHIPPED_STANDARDS: Standard[] = [
  DEFAULT_STANDARD,
  shipped({
    id: 'uk-sports-ground',
    name: 'UK sports ground',
    safeDensity: 2,
    maxDensity: 4.7,
    flowRatePpmPerM: 82,
    targetClearMin: 8,
  }),
  shipped({
    id: 'germany-open-air',
    name: 'Germany, open air',
    safeDensity: 2,
    maxDensity: 2,
    flowRatePpmPerM: 50,
    targetClearMin: 10,
  }),
];
