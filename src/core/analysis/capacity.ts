import {scenarioOf} from '../plan/edits';
import {DEFAULT_RISK_THRESHOLDS, type Plan, type Zone} from '../plan/records';
import {finish, type Steps} from '../steps';
import {groundOf, type Ground} from './ground/area';
import {siteCapacity, zoneCapacity, type Assumptions} from './occupancy';
import type {AnalysisOptions, CapacityAnalysis, ZoneCapacity} from './results';
import {sameItems} from '../memo';
import {createSiteShapes, type SiteShapes} from './ground/shapes';

export type CapacityAnalyser = {
  site: (plan: Plan, options?: AnalysisOptions) => CapacityAnalysis;
  steps: (plan: Plan, options?: AnalysisOptions) => Steps<CapacityAnalysis>;
  /** One zone alone: cheap enough for every frame of a drag. */
  zone: (plan: Plan, zoneId: string, options?: AnalysisOptions) => ZoneCapacity;
};

type Measured = {
  shapes: SiteShapes;
  /** Filled in as zones are asked for. */
  grounds: (Ground | undefined)[];
};

function assumptionsOf(plan: Plan, options: AnalysisOptions = {}): Assumptions {
  return {
    standard: plan.standard,
    scenario: scenarioOf(plan, options.scenarioId),
    riskThresholds: options.riskThresholds ?? DEFAULT_RISK_THRESHOLDS,
  };
}

/** Keeps its work between calls. Pass `shapesOf` to share that work too. */
export function createCapacityAnalyser(
  shapesOf: (plan: Plan) => SiteShapes = createSiteShapes(),
): CapacityAnalyser {
  let last: Measured | undefined;
  const known = new WeakMap<Zone, {inputs: unknown[]; figures: ZoneCapacity}>();

  function measuredOf(plan: Plan): Measured {
    const shapes = shapesOf(plan);
    if (last?.shapes !== shapes) last = {shapes, grounds: []};
    return last;
  }

  function figuresOf(
    zone: Zone,
    index: number,
    {shapes, grounds}: Measured,
    assumptions: Assumptions,
  ): ZoneCapacity {
    const ground = (grounds[index] ??= groundOf(shapes, index));
    const {standard, scenario, riskThresholds} = assumptions;
    const inputs = [ground, standard, scenario, riskThresholds];
    const before = known.get(zone);
    if (before && sameItems(before.inputs, inputs)) return before.figures;
    const figures = zoneCapacity(zone, ground, assumptions);
    known.set(zone, {inputs, figures});
    return figures;
  }

  function* steps(
    plan: Plan,
    options?: AnalysisOptions,
  ): Steps<CapacityAnalysis> {
    const assumptions = assumptionsOf(plan, options);
    const measured = measuredOf(plan);
    const zones: ZoneCapacity[] = [];
    for (let i = 0; i < plan.zones.length; i++) {
      if (!measured.grounds[i]) yield;
      zones.push(figuresOf(plan.zones[i]!, i, measured, assumptions));
    }
    return {zones, site: siteCapacity(plan.zones, zones)};
  }

  return {
    steps,
    site: (plan, options) => finish(steps(plan, options)),
    zone(plan, zoneId, options) {
      const index = plan.zones.findIndex(({id}) => id === zoneId);
      const zone = plan.zones[index];
      if (!zone) throw new Error(`The plan has no zone "${zoneId}"`);
      return figuresOf(
        zone,
        index,
        measuredOf(plan),
        assumptionsOf(plan, options),
      );
    },
  };
}
