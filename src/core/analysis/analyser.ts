import {scenarioOf} from '../plan/edits';
import {DEFAULT_RISK_THRESHOLDS, type Plan} from '../plan/records';
import {finish, type Steps} from '../steps';
import {createCapacityAnalyser} from './capacity';
import {congestionFigures} from './congestion';
import {createCorridorAnalyser} from './corridors';
import {createEvacuationAnalyser} from './evacuation/evacuation';
import {siteWith} from './evacuation/site';
import {findingsOf} from './findings/findings';
import type {Analysis, AnalysisOptions, CapacityAnalysis} from './results';
import {createSiteShapes} from './siteShapes';
import {createSurveyor} from './walking/survey';

export type Analyser = {
  capacity: (plan: Plan, options?: AnalysisOptions) => CapacityAnalysis;
  steps: (plan: Plan, options?: AnalysisOptions) => Steps<Analysis>;
};

/** Keeps its work between calls, and redoes only what an edit touched. */
export function createAnalyser(): Analyser {
  const shapesOf = createSiteShapes();
  const capacityAnalyser = createCapacityAnalyser(shapesOf);
  const corridorsOf = createCorridorAnalyser();
  const evacuationOf = createEvacuationAnalyser();
  const surveyor = createSurveyor();

  function* steps(plan: Plan, options: AnalysisOptions = {}): Steps<Analysis> {
    const scenario = scenarioOf(plan, options.scenarioId);
    const shapes = shapesOf(plan);
    const capacity = yield* capacityAnalyser.steps(plan, options);
    yield;
    const corridors = corridorsOf(plan, shapes);
    yield;
    const [, , criticalAbove] =
      options.riskThresholds ?? DEFAULT_RISK_THRESHOLDS;
    const site = yield* siteWith(
      {
        plan,
        scenario,
        shapes,
        surveyor,
        capacities: capacity.zones,
        criticalAbove,
      },
      plan.exits.map(
        ({id, enabled}) => enabled && !scenario.disabledExitIds.includes(id),
      ),
    );
    const evacuation = yield* evacuationOf(site, corridors);
    const figures = {
      zones: capacity.zones.map((zone, i) => ({
        ...zone,
        ...evacuation.zones[i]!,
      })),
      congestionPoints: congestionFigures(
        plan,
        shapes.frame,
        site.survey.map.layout,
      ),
      corridors,
    };
    const findings = yield* findingsOf(site, figures, evacuation.pinches);
    const verdict = findings.length > 0 ? 'fail' : evacuation.site.evacuation;
    return {
      scenarioId: scenario.id,
      ...figures,
      site: {...capacity.site, ...evacuation.site, verdict},
      exits: evacuation.exits,
      bottlenecks: evacuation.pinches.map(({bottleneck}) => bottleneck),
      findings,
    };
  }

  return {capacity: capacityAnalyser.site, steps};
}

export function analyse(plan: Plan, options?: AnalysisOptions): Analysis {
  return finish(createAnalyser().steps(plan, options));
}
