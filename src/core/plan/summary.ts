import {holdsCrowd, safeCapacityOf} from '../analysis/occupancy';
import type {CapacityAnalysis} from '../analysis/results';
import {sharedStandardOf} from './copies';
import type {Plan, Standard, Zone} from './records';

export type ZoneGround = Pick<Zone, 'type' | 'seats' | 'safeDensity'> & {
  usableM2: number;
};

/** What the project list needs, so that it never has to open a plan. */
export type ProjectSummary = {
  id: string;
  name: string;
  updatedAt: string;
  /** The standard as the project was last saved with it. */
  standard: Standard | null;
  /** Areas rather than a total, which an edit to a standard would outdate. */
  ground: ZoneGround[] | null;
};

export function zoneGrounds(
  plan: Plan,
  {zones}: CapacityAnalysis,
): ZoneGround[] {
  return plan.zones.map(({type, seats, safeDensity}, i) => ({
    type,
    seats,
    safeDensity,
    usableM2: zones[i]!.usableM2,
  }));
}

export function summarise(
  {project, standard}: Plan,
  ground: ZoneGround[] | null,
): ProjectSummary {
  const {id, name, updatedAt} = project;
  return {id, name, updatedAt, standard, ground};
}

/** The site's safe capacity in its active scenario; null if it is damaged. */
export function totalCapacity(
  {standard, ground}: ProjectSummary,
  shared: Standard[],
): number | null {
  if (!standard || !ground) return null;
  const inForce = sharedStandardOf(standard, shared) ?? standard;
  return ground
    .filter(({type}) => holdsCrowd(type))
    .reduce(
      (sum, zone) => sum + safeCapacityOf(inForce, zone, zone.usableM2),
      0,
    );
}

export function usesStandard(
  project: ProjectSummary,
  shared: Standard,
): boolean {
  return !!project.standard && !!sharedStandardOf(project.standard, [shared]);
}
