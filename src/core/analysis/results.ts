import type {ObjectRef, Position, RiskThresholds} from '../plan/records';

export type AnalysisOptions = {
  /** The active scenario unless given. */
  scenarioId?: string;
  riskThresholds?: RiskThresholds;
};

export type Risk = 'low' | 'moderate' | 'high' | 'critical';
export type Verdict = 'pass' | 'fail' | 'empty';

export type ZoneCapacity = {
  id: string;
  grossM2: number;
  /** No ground is in two lines; each is 0 where it does not apply. */
  deductions: {
    smallerZonesM2: number;
    barriersM2: number;
    emsCorridorsM2: number;
    exclusionM2: number;
    airDerateM2: number;
  };
  usableM2: number;
  /** After the scenario's multiplier. */
  population: number;
  /** Null when people have no ground to stand on. */
  density: number | null;
  areaPerPerson: number | null;
  safeDensity: number;
  maxDensity: number;
  safeCapacity: number;
  maxCapacity: number;
  /** Population over safe capacity; null when that capacity is 0. */
  fullness: number | null;
  risk: Risk;
};

export type SiteCapacity = {
  grossM2: number;
  usableM2: number;
  population: number;
  safeCapacity: number;
  maxCapacity: number;
};

/** The quick part of the analysis: fast enough for every keystroke. */
export type CapacityAnalysis = {zones: ZoneCapacity[]; site: SiteCapacity};

export type ZoneEvacuation = {
  evacuation: 'pass' | 'fail' | 'no-exit' | 'cut-off';
  /** The exits that count for the zone, and their true widths together. */
  exitIds: string[];
  exitWidthM: number;
  travelM: number | null;
  /** The formula's time: `queueMin` + `walkMin`. */
  tClearMin: number | null;
  queueMin: number | null;
  walkMin: number | null;
  /** "Everyone leaving": the time that decides the verdict. */
  tTogetherMin: number | null;
  /** The part of `tTogetherMin` spent walking; the rest is queueing. */
  togetherWalkMin: number | null;
  farthestM: number | null;
  pastTravelLimit: boolean;
  cutOffM2: number;
  permitted: number;
  permittedLimit: 'ground' | 'exits';
  emsReachM: number | null;
  /** From the centroid to the nearest exit; empty without one. */
  route: Position[];
  farthestPoint: Position | null;
  /** Polygons, each an outline and then its holes. */
  cutOffGround: Position[][][];
};

export type ZoneFigures = ZoneCapacity & ZoneEvacuation;

export type SiteFigures = SiteCapacity & {
  /** "Everyone leaving"; null while empty or when someone cannot get out. */
  tClearMin: number | null;
  evacuation: Verdict;
  permitted: number;
  permittedLimit: 'ground' | 'exits';
  /** Null without people or open exits; no time when the loss strands people. */
  worstExitLost: {
    exitId: string;
    tClearMin: number | null;
    evacuation: 'pass' | 'fail';
  } | null;
  verdict: Verdict;
};

export type ExitFigures = {
  id: string;
  state: 'open' | 'closed' | 'fenced-in';
  /** No wider than the gap that it stands in. */
  widthM: number;
};

export type Opening = {at: Position; widthM: number} & (
  {kind: 'exit'; exitId: string} | {kind: 'gap'; line: [Position, Position]}
);

/** Openings whose shared queue sets the time of some zones. */
export type Bottleneck = {
  openings: Opening[];
  zoneIds: string[];
  widthM: number;
  people: number;
  /** When the last of its people is clear, walk included. */
  clearMin: number;
  queueMin: number;
  /** Queue time over the target. */
  ratio: number;
  passes: boolean;
};

export type CongestionFigures = {
  id: string;
  /** No wider than the gap that it stands in. */
  widthM: number;
  capacityPpm: number;
  ratio: number;
  flagged: boolean;
};

export type CorridorFigures = {
  id: string;
  clearWidthM: number;
  /** Null when nothing narrows the corridor. */
  narrowestAt: Position | null;
  crossings: {barrierId: string; at: Position}[];
  tooNarrow: boolean;
  obstructed: boolean;
  passes: boolean;
};

/** The smallest change of its kind that clears a finding; see `applyFix`. */
export type Fix =
  | {kind: 'widen'; target: ObjectRef; widthM: number}
  /** `populations` are typed values; `fewer` is after the multiplier. */
  | {kind: 'admit-fewer'; fewer: number; populations: Record<string, number>}
  | {kind: 'reduce-flow'; pointId: string; expectedFlowPpm: number}
  /** Links the exit to the zone, and opens it if it is closed. */
  | {kind: 'use-exit'; exitId: string; zoneId: string; scenarioId: string};

export type FindingCause =
  | {kind: 'no-exit'; zoneId: string}
  | {kind: 'cut-off'; zoneId: string; areaM2: number}
  | {kind: 'slow-queue'; bottleneck: Bottleneck}
  | {kind: 'long-walk'; zoneId: string; farthestM: number; clearMin: number}
  | {kind: 'travel-limit'; zoneId: string; farthestM: number; limitM: number}
  | {kind: 'over-capacity'; zoneId: string}
  | {kind: 'congestion'; pointId: string}
  | {kind: 'corridor-narrow'; corridorId: string}
  | {kind: 'corridor-crossed'; corridorId: string; barrierId: string}
  | {kind: 'corridor-obstructed'; corridorId: string};

export type Finding = FindingCause & {id: string; at: Position; fixes: Fix[]};

/** Every list but the last two is in the order of the plan's own. */
export type Analysis = {
  scenarioId: string;
  zones: ZoneFigures[];
  site: SiteFigures;
  exits: ExitFigures[];
  congestionPoints: CongestionFigures[];
  corridors: CorridorFigures[];
  /** Longest first. */
  bottlenecks: Bottleneck[];
  /** Worst first. Empty unless the plan fails. */
  findings: Finding[];
};
