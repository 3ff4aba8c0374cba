import type {
  RiskThresholds,
  Scenario,
  Standard,
  Zone,
  ZoneType,
} from '../plan/records';
import type {Ground} from './ground/area';
import type {Risk, SiteCapacity, ZoneCapacity} from './results';
import {decimal, floorDecimal, roundDecimal} from './rounding';

export type Assumptions = {
  standard: Standard;
  scenario: Scenario;
  riskThresholds: RiskThresholds;
};

/** The people that a typed population stands for in a scenario. */
export function populationUsed(typed: number, multiplier: number): number {
  return roundDecimal(typed * multiplier);
}

type Use = Pick<Zone, 'type' | 'seats' | 'safeDensity'>;
type Densities = {safeDensity: number; maxDensity: number};

/** The zone type's policy where there is one, else the standard's own. */
export function policyFor(standard: Standard, type: ZoneType): Densities {
  return standard.policies.find(policy => policy.type === type) ?? standard;
}

export function densitiesFor(standard: Standard, zone: Use): Densities {
  const {safeDensity, maxDensity} = policyFor(standard, zone.type);
  return {
    safeDensity: Math.min(zone.safeDensity ?? safeDensity, maxDensity),
    maxDensity,
  };
}

const holds = ({seats}: Use, usableM2: number, density: number): number =>
  Math.min(floorDecimal(usableM2 * density), seats ?? Infinity);

export function safeCapacityOf(
  standard: Standard,
  zone: Use,
  usableM2: number,
): number {
  return holds(zone, usableM2, densitiesFor(standard, zone).safeDensity);
}

/** A stage adds its people to the site, but no area or capacity. */
export const holdsCrowd = (type: ZoneType): boolean => type !== 'stage';

/** A null density is people with no ground. */
function riskOf(
  density: number | null,
  maxDensity: number,
  [moderate, high, critical]: RiskThresholds,
): Risk {
  if (density === null || density > Math.min(maxDensity, critical)) {
    return 'critical';
  }
  if (density > high) return 'high';
  return density >= moderate ? 'moderate' : 'low';
}

function densityOf(population: number, usableM2: number): number | null {
  if (population === 0) return 0;
  return usableM2 > 0 ? decimal(population / usableM2) : null;
}

export function zoneCapacity(
  zone: Zone,
  ground: Ground,
  {standard, scenario, riskThresholds}: Assumptions,
): ZoneCapacity {
  const netM2 = Math.max(0, roundDecimal(ground.leftM2 - zone.exclusionM2, 2));
  const usableM2 = decimal((netM2 * (100 - scenario.airDeratePct)) / 100);
  const population = populationUsed(zone.population, scenario.popMultiplier);
  const density = densityOf(population, usableM2);
  const {safeDensity, maxDensity} = densitiesFor(standard, zone);
  const safeCapacity = holds(zone, usableM2, safeDensity);
  return {
    id: zone.id,
    grossM2: ground.grossM2,
    deductions: {
      ...ground.taken,
      exclusionM2: roundDecimal(ground.leftM2 - netM2, 2),
      airDerateM2: decimal((netM2 * scenario.airDeratePct) / 100),
    },
    usableM2,
    population,
    density,
    areaPerPerson: population > 0 ? decimal(usableM2 / population) : null,
    safeDensity,
    maxDensity,
    safeCapacity,
    maxCapacity: holds(zone, usableM2, maxDensity),
    fullness: safeCapacity > 0 ? population / safeCapacity : null,
    risk: riskOf(density, maxDensity, riskThresholds),
  };
}

export function siteCapacity(
  zones: Zone[],
  figures: ZoneCapacity[],
): SiteCapacity {
  const site = {
    grossM2: 0,
    usableM2: 0,
    population: 0,
    safeCapacity: 0,
    maxCapacity: 0,
  };
  figures.forEach((zone, i) => {
    site.population += zone.population;
    if (!holdsCrowd(zones[i]!.type)) return;
    site.grossM2 += zone.grossM2 - zone.deductions.smallerZonesM2;
    site.usableM2 += zone.usableM2;
    site.safeCapacity += zone.safeCapacity;
    site.maxCapacity += zone.maxCapacity;
  });
  return {
    ...site,
    grossM2: roundDecimal(site.grossM2, 2),
    usableM2: roundDecimal(site.usableM2, 6),
  };
}
