import type {Condition, Finding} from '../checks/types';
import type {Position, RiskThresholds} from '../plan/records';
import type {SiteCapacity, ZoneCapacity} from './capacityFigures';
import type {CongestionFigures} from './congestionFigures';
import type {CorridorFigures, EmsReach} from './corridors/figures';
import type {
  Clearance,
  EvacuationFigures,
  Permitted,
  SiteEvacuation,
  Verdict,
  ZoneEvacuation,
  ZonePermitted,
} from './evacuation/figures';

export type * from '../checks/types';
export type * from './capacityFigures';
export type * from './congestionFigures';
export type * from './corridors/figures';
export type * from './evacuation/figures';

/** What is known while the analysis runs. */
export type Progress = {
  /** From 0 to 1. */
  share: number;
  /** The site's time comes first. */
  site?: Clearance;
  /** Once every check is done. Worst exit lost and permitted occupancy are still to come. */
  settled?: {verdict: Verdict; conditions: number};
};

export type AnalysisOptions = {
  /** The active scenario unless given. */
  scenarioId?: string;
  riskThresholds?: RiskThresholds;
  onProgress?: (progress: Progress) => void;
};

/** A zone as the checks see it. */
export type CheckedZone = ZoneCapacity & ZoneEvacuation;

/** All that the checks read. Lists of objects are in the plan's order. */
export type Figures = Omit<EvacuationFigures, 'zones' | 'nearestExitMin'> & {
  scenarioId: string;
  /** Of the metre frame that routes are in. */
  origin: Position;
  zones: CheckedZone[];
  site: SiteCapacity & SiteEvacuation;
  congestionPoints: CongestionFigures[];
  corridors: CorridorFigures[];
  /** For each stage and stall, as long as some EMS corridor passes. */
  emsReach: EmsReach[];
};

export type ZoneFigures = CheckedZone &
  ZonePermitted & {emsReachM: number | null};
export type CheckedPlan = Figures & {
  site: {verdict: Verdict};
  /** Worst first. Empty unless the plan fails. */
  findings: Finding[];
  conditions: Condition[];
};

export type SiteFigures = CheckedPlan['site'] & Permitted;

export type Analysis = Omit<CheckedPlan, 'zones' | 'site'> & {
  zones: ZoneFigures[];
  site: SiteFigures;
};
