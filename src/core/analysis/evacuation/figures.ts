import type {Point} from '../../geometry/frame';
import type {Position} from '../../geometry/shapes';

export type Verdict = 'pass' | 'fail' | 'empty';

/** An exit, or a cross-section between two obstacles. */
export type Opening = {at: Position; widthM: number} & (
  {kind: 'exit'; exitId: string} | {kind: 'gap'; line: [Position, Position]}
);

/** Some openings, and the people who depend on them. */
export type Crowding = {
  openings: Opening[];
  zoneIds: string[];
  /** Of the openings together. */
  widthM: number;
  people: number;
};

/** Openings whose shared queue sets the time of some zones. */
export type Bottleneck = Crowding & {
  /** When the last of its people is clear, walk and start delay included. */
  clearMin: number;
  queueMin: number;
  /** Queue time over the target. */
  ratio: number;
  passes: boolean;
};

export type Route = {
  zoneId: string;
  exitId: string;
  people: number;
  walkMin: number;
  /** People a minute, all along it. */
  flowPpm: number;
  /** From the people to the exit, in `frameAt(analysis.origin)`. */
  path: Point[];
};

/** One way for everybody to leave. */
export type Leaving = {
  routes: Route[];
  /** Longest first. */
  bottlenecks: Bottleneck[];
};

/** What stops a zone from being permitted more people. */
export type PermittedLimit =
  | 'ground'
  | 'seats'
  /** A stage keeps the people typed for it. */
  | 'crew'
  /** No exit, cut off, or past the travel limit. */
  | 'no-way-out'
  /** A queue, or the walk, would miss the target. */
  | 'exits'
  | 'too-few-exits'
  | 'one-way-out'
  | 'narrow-way-out'
  | 'exit-width'
  | 'exit-lost';

export type ZoneEvacuation = {
  evacuation: 'pass' | 'fail' | 'no-exit' | 'cut-off';
  /** The exits that count for the zone, and their true widths together. */
  exitIds: string[];
  exitWidthM: number;
  /** Σ width × flow rate. */
  exitsPpm: number;
  travelM: number | null;
  /** The formula's time: `queueMin` + `walkMin`. */
  tClearMin: number | null;
  queueMin: number | null;
  walkMin: number | null;
  /** "Everyone leaving": the time that decides the verdict. */
  tTogetherMin: number | null;
  /** The part of `tTogetherMin` spent walking; the rest is queueing and the start delay. */
  togetherWalkMin: number | null;
  farthestM: number | null;
  pastTravelLimit: boolean;
  cutOffM2: number;
  /** The narrowest place on the widest way out, from the ground that is worst off. */
  narrowest: Opening | null;
  /** From the centroid to the nearest exit; empty without one. */
  route: Position[];
  farthestPoint: Position | null;
  /** Polygons, each an outline and then its holes. */
  cutOffGround: Position[][][];
};

export type Permitted = {
  /** People in the scenario, so after its multiplier. */
  permitted: number;
  permittedLimit: PermittedLimit;
};

export type ZonePermitted = Permitted & {
  /** The most to type as the population, given the scenario's multiplier. */
  permittedTyped: number;
};

export type ExitLost = {
  /** The widest of `exitIds`, which count as one exit. */
  exitId: string;
  exitIds: string[];
  /** Null when more people are trapped than the one-exit limit. */
  tClearMin: number | null;
  trapped: number;
  evacuation: 'pass' | 'fail';
  /** The longest queue without it. */
  bottleneck: Bottleneck | null;
};

export type Clearance = {
  /** "Everyone leaving"; null while empty or when someone cannot get out. */
  tClearMin: number | null;
  evacuation: Verdict;
};

export type SiteEvacuation = Clearance & {
  /** The site's time when nobody directs the crowd. */
  nearestExitMin: number | null;
  /** Null while the site has no time. */
  worstExitLost: ExitLost | null;
};

export type ExitFigures = {
  id: string;
  state: 'open' | 'closed' | 'fenced-in' | 'vehicles';
  /** What people can use of it. */
  widthM: number;
  /** The same, with no overlap taken off. */
  ownWidthM: number;
  /** Why `widthM` is less than was typed. */
  narrowedBy: 'obstacle' | 'barrier-end' | 'other-exit' | null;
  /** The line that it spans, for drawing it at its width. */
  span: Position[];
  /** Who uses it when the crowd is directed, and when it is not. */
  people: number;
  nearestPeople: number;
  /** For `people` to be out by the target; null if their walk alone misses it. */
  neededWidthM: number | null;
};

/** What the exit rules judge. Each list has the most people first. */
export type WaysOut = {
  /** The ids of the exits that the site's people can use; those under 5 m apart share a list. */
  separateExits: string[][];
  /** Each exit, or cross-section under 10 m, whose closing traps more than the one-exit limit. */
  soleWays: Crowding[];
  /** More people than that limit on one piece of ground, and its ways out, all under the least width. */
  narrowWays: Crowding[];
  /** The fullest openings at the standard's people to a metre, if it gives that. Over 1 does not fit. */
  fullest: (Crowding & {ratio: number}) | null;
};

/** People whom stewards must send past their nearest exit. */
export type Redirection = {
  zoneId: string;
  fromExitId: string;
  toExitId: string;
  people: number;
};

export type EvacuationFigures = Leaving & {
  zones: ZoneEvacuation[];
  nearestExitMin: SiteEvacuation['nearestExitMin'];
  exits: ExitFigures[];
  /** When everybody keeps to their nearest exit. */
  nearestExit: Leaving;
  /** Most people first. */
  redirections: Redirection[];
  waysOut: WaysOut;
};
