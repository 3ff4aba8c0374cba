import {defineMessages} from '@formatjs/intl';

import {PlanProblem} from './problem';
import type {Standard, ZonePolicy, ZoneType} from './records';

const m = defineMessages({
  rising: {
    id: 'rule.exitsNeeded',
    defaultMessage:
      'Each row of exits needed must have more people, and more exits, than the row before',
  },
});

const POLICY_DENSITIES: [ZoneType, safe: number, max: number][] = [
  ['vip', 1.5, 3],
  ['queue', 2, 4],
  ['stage', 0.7, 1],
];

type Values = Omit<Standard, 'id' | 'policies'>;

const PLANNING_DEFAULT: Values = {
  name: 'Planning default',
  safeDensity: 2,
  maxDensity: 5,
  flowRatePpmPerM: 82,
  walkSpeedMps: 1.2,
  targetClearMin: 10,
  maxTravelM: null,
  startDelayMin: 0,
  minExitWidthM: 1.05,
  exitsNeeded: [
    [60, 2],
    [600, 3],
  ],
  loseWorstExit: true,
  peoplePerExitM: null,
  turnRadiusM: 6.5,
  maxDeadEndM: 20,
  maxEmsReachM: 50,
};

/** Where each differs from the planning default. docs/checks.md gives the source of each figure. */
const SHIPPED = {
  'planning-default': {},
  'uk-sports-ground': {
    name: 'UK sports ground',
    maxDensity: 4.7,
    targetClearMin: 8,
    loseWorstExit: false,
  },
  'uk-marquee': {
    name: 'UK marquee',
    maxDensity: 3.3,
    flowRatePpmPerM: 76,
    targetClearMin: 2,
    maxTravelM: 18,
  },
  'germany-open-air': {
    name: 'Germany, open air',
    maxDensity: 2,
    minExitWidthM: 1.2,
    exitsNeeded: [[200, 2]],
    loseWorstExit: false,
    peoplePerExitM: 500,
    turnRadiusM: 9,
  },
  'us-assembly': {
    name: 'US assembly',
    safeDensity: 1.53,
    maxDensity: 2.15,
    minExitWidthM: 0.81,
    exitsNeeded: [
      [49, 2],
      [500, 3],
      [1000, 4],
    ],
    loseWorstExit: false,
    peoplePerExitM: 196.85,
    turnRadiusM: 11.4,
    maxDeadEndM: 45.7,
    maxEmsReachM: 45.7,
  },
} satisfies Record<string, Partial<Values>>;

export type ShippedId = keyof typeof SHIPPED;

export const SHIPPED_STANDARDS: Standard[] = Object.entries<Partial<Values>>(
  SHIPPED,
).map(([id, own]) => {
  const values = {...PLANNING_DEFAULT, ...own};
  const policies = POLICY_DENSITIES.map(([type, safe, max]): ZonePolicy => ({
    type,
    safeDensity: Math.min(safe, values.safeDensity),
    maxDensity: Math.min(max, values.maxDensity),
    notes: '',
  }));
  return {id, ...values, policies};
});

export const DEFAULT_STANDARD: Standard = SHIPPED_STANDARDS[0]!;

const SINCE_VERSION_2 = [
  'startDelayMin',
  'minExitWidthM',
  'exitsNeeded',
  'loseWorstExit',
  'peoplePerExitM',
  'turnRadiusM',
  'maxDeadEndM',
  'maxEmsReachM',
] as const;

/** A rule that is left out is that of the shipped standard with this id, or else of the default. */
export function withShippedRules(
  standard: Record<string, unknown>,
): Record<string, unknown> {
  const shipped =
    SHIPPED_STANDARDS.find(({id}) => id === standard.id) ?? DEFAULT_STANDARD;
  // Scripts write null for a value that is left out. Only people to a metre can be none.
  const rules = SINCE_VERSION_2.map(key => [
    key,
    key === 'peoplePerExitM' && standard[key] === null
      ? null
      : (standard[key] ?? shipped[key]),
  ]);
  return {...standard, ...Object.fromEntries(rules)};
}

export function checkExitsNeeded(
  rows: Standard['exitsNeeded'],
): PlanProblem | null {
  const rises = rows
    .slice(1)
    .every(([people, exits], i) => people > rows[i]![0] && exits > rows[i]![1]);
  return rises ? null : new PlanProblem(m.rising);
}
