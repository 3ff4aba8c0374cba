import type {TightBend} from '../../geometry/bends';
import type {Position} from '../../geometry/shapes';

/** A barrier, a structure, a stage or a hole in a zone, or an exit that shuts a gap. */
export type Blocker = {
  list: 'barriers' | 'structures' | 'zones' | 'exits';
  id: string;
};

/** The shortest stretch between the ground that a vehicle can get to and a corridor's own. */
export type BrokenWay = {
  at: Position;
  line: [Position, Position];
  /** Null when it is the crowd, or an opening that is too narrow. */
  blocker: Blocker | null;
  cause: 'blocked' | 'crowd' | 'narrow';
};

/** `reverseM` is null when there is no junction or open ground to reverse to. */
export type DeadEnd = {at: Position; reverseM: number | null};

export type CorridorFigures = {
  id: string;
  clearWidthM: number;
  /** Both null when nothing narrows the corridor. */
  narrowestAt: Position | null;
  narrowedBy: Blocker | null;
  crossings: {barrierId: string; at: Position}[];
  tooNarrow: boolean;
  obstructed: boolean;
  /** The rest are for EMS alone. */
  tightBends: TightBend<Position>[];
  /** Null when a vehicle can get to it. Corridors that are cut off together share one. */
  brokenWay: BrokenWay | null;
  /** Of any length, longest first. Only a corridor that passes has them. */
  deadEnds: DeadEnd[];
  /** The open public exits that it passes through. */
  sharedExitIds: string[];
  passes: boolean;
};

/** The shortest walk from a stage or a stall to an EMS corridor that passes. */
export type EmsReach = {
  list: 'zones' | 'structures';
  id: string;
  at: Position;
  /** Null when there is no walk. */
  walkM: number | null;
};

/** The zones' ground whose walk to an EMS corridor that passes is in one range. */
export type ReachBand = {
  fromM: number;
  /** Null for the last, which also holds the ground that has no walk. */
  toM: number | null;
  /** Whether it is farther than the standard's reach. */
  isBeyond: boolean;
  /** Each an outline and then its holes. */
  polygons: Position[][][];
};
