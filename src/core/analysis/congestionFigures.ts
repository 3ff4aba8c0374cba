export type ServiceLevel = 'A' | 'B' | 'C' | 'D' | 'E' | 'F';

export type CongestionFigures = {
  id: string;
  /** No wider than the gap or the gate that it stands in. */
  widthM: number;
  capacityPpm: number;
  limitedBy: 'width' | 'lanes';
  ratio: number;
  flagged: boolean;
  /** The width that would pass the expected flow. */
  neededWidthM: number;
  /** The expected flow to a metre, and Fruin's level of service for it. */
  flowPpmPerM: number;
  level: ServiceLevel;
  /** What the evacuation sends through it, in people a minute. It has no verdict. */
  evacuationPpm: number;
  /** The lanes that would pass the expected flow; null without a rate for a lane. */
  neededLanes: number | null;
  /** At the end of the peak. These three are null until its length is given. */
  queue: number | null;
  waitMin: number | null;
  /** At the safe density of a queue. */
  queueAreaM2: number | null;
};
