import type {Bottleneck} from '../analysis/evacuation/figures';
import type {ObjectRef, Position} from '../plan/records';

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

export type Condition = {kind: string; id: string; at: Position};
