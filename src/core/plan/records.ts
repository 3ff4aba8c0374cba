import type {LatLng} from '../geometry/shapes';
import {
  OBJECT_LISTS,
  type ObjectList,
  type ObjectLists,
} from '../objects/registry';
import type {ZoneType} from '../objects/zone';

export type * from '../geometry/shapes';
export type {Barrier, BarrierGap} from '../objects/barrier';
export type {CongestionPoint} from '../objects/congestionPoint';
export type {Corridor} from '../objects/corridor';
export type {Exit} from '../objects/exit';
export {STRUCTURE_KINDS, type Structure} from '../objects/structure';
export {ZONE_TYPES, type Zone, type ZoneType} from '../objects/zone';
export {OBJECT_LISTS, type ObjectList};

export type Project = {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  centre: LatLng;
  zoom: number;
  standardId: string;
  activeScenarioId: string;
  /** Free text for the documents' title block. */
  venue?: string;
  eventDates?: string;
  organiser?: string;
  author?: string;
  notes?: string;
};

export type ZonePolicy = {
  type: ZoneType;
  safeDensity: number;
  maxDensity: number;
  notes: string;
};

export type Standard = {
  id: string;
  name: string;
  safeDensity: number;
  maxDensity: number;
  flowRatePpmPerM: number;
  walkSpeedMps: number;
  targetClearMin: number;
  maxTravelM: number | null;
  startDelayMin: number;
  minExitWidthM: number;
  /** Rising. The first number of people is the one-exit limit. */
  exitsNeeded: [peopleAbove: number, exits: number][];
  loseWorstExit: boolean;
  peoplePerExitM: number | null;
  turnRadiusM: number;
  maxDeadEndM: number;
  maxEmsReachM: number;
  policies: ZonePolicy[];
  /** Set on a project's own copy, which no other project can pick. */
  projectId?: string;
};

export type Scenario = {
  id: string;
  projectId: string;
  name: string;
  popMultiplier: number;
  airDeratePct: number;
  disabledExitIds: string[];
  isBaseline: boolean;
};

/**
 * A whole project. Never mutated: an edit returns a new plan that shares every
 * record it left alone, so that caches and storage can compare by identity.
 */
export type Plan = ObjectLists & {
  project: Project;
  standard: Standard;
  scenarios: Scenario[];
};

export const RECORD_LISTS = [...OBJECT_LISTS, 'scenarios'] as const;
export type RecordList = (typeof RECORD_LISTS)[number];
export type RecordOf<L extends RecordList> = Plan[L][number];
/** An object, or with `gapId` one of a barrier's gaps. */
export type ObjectRef = {list: ObjectList; id: string; gapId?: string};

export type RiskThresholds = [number, number, number];
export const DEFAULT_RISK_THRESHOLDS: RiskThresholds = [2, 3.5, 5];
