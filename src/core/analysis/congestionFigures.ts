export type CongestionFigures = {
  id: string;
  /** No wider than the gap that it stands in. */
  widthM: number;
  capacityPpm: number;
  ratio: number;
  flagged: boolean;
};
