/** Longitude, then latitude, in WGS84 degrees. */
export type Position = [lng: number, lat: number];
export type LatLng = {lat: number; lng: number};

export type PointGeometry = {type: 'Point'; coordinates: Position};
export type LineGeometry = {type: 'LineString'; coordinates: Position[]};
/** The outline, then any holes. Each ring ends with its first point. */
export type PolygonGeometry = {type: 'Polygon'; coordinates: Position[][]};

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
  policies: ZonePolicy[];
  /** Set on a project's own copy, which no other project can pick. */
  projectId?: string;
};

type PlanRecord = {id: string; projectId: string};

export type ZoneShape =
  | {shape: 'polygon' | 'rectangle' | 'freehand'; geometry: PolygonGeometry}
  | {shape: 'circle'; centre: LatLng; radiusM: number};

export type Zone = PlanRecord &
  ZoneShape & {
    name: string;
    type: ZoneType;
    exclusionM2: number;
    population: number;
  };

export type Barrier = PlanRecord & {
  name?: string;
  geometry: LineGeometry;
  heightM: number;
  thicknessM: number;
  blocksFlow: boolean;
};

export type Exit = PlanRecord & {
  name?: string;
  point: PointGeometry;
  widthM: number;
  zoneIds: string[];
  enabled: boolean;
};

export type CongestionPoint = PlanRecord & {
  name?: string;
  point: PointGeometry;
  widthM: number;
  expectedFlowPpm: number;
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
  barriers: Barrier[];
  exits: Exit[];
  congestionPoints: CongestionPoint[];
  corridors: Corridor[];
  scenarios: Scenario[];
};

export const OBJECT_LISTS = [
  'zones',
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
