export type Risk = 'low' | 'moderate' | 'high' | 'critical';

export type ZoneCapacity = {
  id: string;
  grossM2: number;
  /** No ground is in two lines; each is 0 where it does not apply. */
  deductions: {
    smallerZonesM2: number;
    stagesM2: number;
    structuresM2: number;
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
