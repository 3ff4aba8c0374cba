import type {
  LatLng,
  LineGeometry,
  PointGeometry,
  Position,
  ZoneShape,
} from '../geometry/shapes';

export type * from '../geometry/shapes';

export const ZONE_TYPES = ['ga', 'vip', 'queue', 'stage', 'other'] as const;
export type ZoneType = (typeof ZONE_TYPES)[number];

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

type PlanRecord = {id: string; projectId: string};

export type Zone = PlanRecord &
  ZoneShape & {
    name: string;
    type: ZoneType;
    exclusionM2: number;
    population: number;
    seats?: number;
    safeDensity?: number;
  };

export const STRUCTURE_KINDS = [
  'stall',
  'building',
  'water',
  'no-public',
] as const;

export type Structure = PlanRecord &
  ZoneShape & {name?: string; kind: (typeof STRUCTURE_KINDS)[number]};

/** An opening in a barrier, centred on the nearest point of its line. */
export type BarrierGap = {id: string; at: Position; widthM: number};

export type Barrier = PlanRecord & {
  name?: string;
  geometry: LineGeometry;
  heightM: number;
  thicknessM: number;
  blocksFlow: boolean;
  gaps?: BarrierGap[];
  /** The zone whose outline it stays on; null once the user has detached it. */
  followsZoneId?: string | null;
};

export type Exit = PlanRecord & {
  name?: string;
  point: PointGeometry;
  widthM: number;
  zoneIds: string[];
  enabled: boolean;
  /** For the public unless given. */
  use?: 'public' | 'vehicles';
  flowRatePpmPerM?: number;
};

export type CongestionPoint = PlanRecord & {
  name?: string;
  point: PointGeometry;
  widthM: number;
  expectedFlowPpm: number;
  lanes?: number;
  laneRatePpm?: number;
  peakMin?: number;
};

export type Corridor = PlanRecord & {
  name?: string;
  kind: 'ems' | 'egress';
  geometry: LineGeometry;
  widthM: number;
  minWidthM: number;
};

export type Scenario = PlanRecord & {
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
export type Plan = {
  project: Project;
  standard: Standard;
  zones: Zone[];
  structures: Structure[];
  barriers: Barrier[];
  exits: Exit[];
  congestionPoints: CongestionPoint[];
  corridors: Corridor[];
  scenarios: Scenario[];
};

export const OBJECT_LISTS = [
  'zones',
  'structures',
  'barriers',
  'exits',
  'congestionPoints',
  'corridors',
] as const;
/** The lists whose records are drawn on the map. */
export type ObjectList = (typeof OBJECT_LISTS)[number];
export const RECORD_LISTS = [...OBJECT_LISTS, 'scenarios'] as const;
export type RecordList = (typeof RECORD_LISTS)[number];
export type RecordOf<L extends RecordList> = Plan[L][number];
export type ObjectRef = {list: ObjectList; id: string};

export type RiskThresholds = [number, number, number];
export const DEFAULT_RISK_THRESHOLDS: RiskThresholds = [2, 3.5, 5];
