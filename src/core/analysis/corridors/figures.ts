import type {Position} from '../../geometry/shapes';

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
