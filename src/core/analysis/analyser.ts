import {checkPlan} from '../checks';
import {scenarioOf} from '../plan/edits';
import {DEFAULT_RISK_THRESHOLDS, type Plan} from '../plan/records';
import {finish, type Steps} from '../steps';
import {createCapacityAnalyser} from './capacity';
import {congestionFigures} from './congestion';
import {createCorridorAnalyser} from './corridors';
import {nearestReach, zoneReach} from './corridors/reach';
import {reachBands} from './corridors/reachBands';
import {siteTime, type SiteTime} from './evacuation/directed';
import {clearanceOf, evacuationOf} from './evacuation/evacuation';
import {
  lossesOf,
  lostIn,
  tryLosses,
  worstExitLost,
  type Losses,
} from './evacuation/exitLost';
import {permittedOf, sitePermitted} from './evacuation/permitted';
import {siteOf, withWalks, type Site} from './evacuation/site';
import {createSurveyor} from './evacuation/survey';
import {createSiteShapes} from './ground/shapes';
import type {
  Analysis,
  AnalysisOptions,
  CapacityAnalysis,
  CheckedPlan,
  Clearance,
  Figures,
  Progress,
  ReachBand,
} from './results';

export type Analyser = {
  capacity: (plan: Plan, options?: AnalysisOptions) => CapacityAnalysis;
  /** The site's time alone. */
  clearance: (plan: Plan, options?: AnalysisOptions) => Steps<Clearance>;
  /** The verdict, which tells whether a fix works. Worst exit lost is only known to pass or fail. */
  checked: (plan: Plan, options?: AnalysisOptions) => Steps<CheckedPlan>;
  steps: (plan: Plan, options?: AnalysisOptions) => Steps<Analysis>;
  /** The zones' ground by its walk to an EMS corridor. No analysis includes it. */
  reachBands: (plan: Plan, options?: AnalysisOptions) => Steps<ReachBand[]>;
};

/** The share of the work that is done after each stage, for a large site. */
const DONE = {
  clearance: 0.2,
  routes: 0.25,
  verdict: 0.45,
  worstLost: 0.65,
  all: 1,
};

/** Reports the progress through one stage. */
const stage =
  (
    {onProgress}: AnalysisOptions,
    known: Omit<Progress, 'share'>,
    from: number,
    to: number,
  ) =>
  (share: number): void =>
    onProgress?.({...known, share: from + share * (to - from)});

function* judged(
  site: Site,
  time: SiteTime,
  figures: Figures,
  losses: Losses,
): Steps<CheckedPlan> {
  const worst =
    figures.site.tClearMin === null
      ? null
      : yield* worstExitLost(site, time, losses);
  const all = {...figures, site: {...figures.site, worstExitLost: worst}};
  yield;
  const {findings, conditions} = checkPlan(site.plan, all);
  const verdict = findings.length > 0 ? 'fail' : all.site.evacuation;
  return {...all, site: {...all.site, verdict}, findings, conditions};
}

/** Keeps its work between calls, and redoes only what an edit touched. */
export function createAnalyser(): Analyser {
  const shapesOf = createSiteShapes();
  const capacityAnalyser = createCapacityAnalyser(shapesOf);
  const corridorsOf = createCorridorAnalyser();
  const surveyOf = createSurveyor();

  function* timed(plan: Plan, options: AnalysisOptions) {
    const scenario = scenarioOf(plan, options.scenarioId);
    const shapes = shapesOf(plan);
    const capacity = yield* capacityAnalyser.steps(plan, options);
    const survey = yield* surveyOf(plan, shapes, scenario);
    const site = yield* siteOf({
      plan,
      scenario,
      shapes,
      survey,
      capacity: capacity.zones,
    });
    const time = yield* siteTime(site);
    return {capacity, site, time, clearance: yield* clearanceOf(site, time)};
  }

  function* checked(plan: Plan, options: AnalysisOptions) {
    const {capacity, site: bare, time, clearance} = yield* timed(plan, options);
    stage(options, {site: clearance}, DONE.clearance, DONE.routes)(0);

    const site = yield* withWalks(bare);
    const {zones, nearestExitMin, ...evacuation} = yield* evacuationOf(
      site,
      time,
      clearance,
    );
    const access = yield* corridorsOf(plan, site.shapes, site.scenario);
    const figures: Figures = {
      scenarioId: site.scenario.id,
      origin: site.shapes.frame.origin,
      zones: capacity.zones.map((zone, i) => ({...zone, ...zones[i]!})),
      site: {
        ...capacity.site,
        ...clearance,
        nearestExitMin,
        worstExitLost: null,
      },
      ...evacuation,
      congestionPoints: yield* congestionFigures(site, evacuation.routes),
      corridors: access.corridors,
      emsReach: yield* nearestReach(site, access),
    };
    const losses = yield* tryLosses(
      site,
      time,
      yield* lossesOf(site, time),
      'verdict',
      stage(options, {site: clearance}, DONE.routes, DONE.verdict),
    );
    return {
      result: yield* judged(site, time, figures, losses),
      site,
      time,
      losses,
      access,
      clearance,
    };
  }

  function* steps(plan: Plan, options: AnalysisOptions = {}): Steps<Analysis> {
    const {
      result: first,
      site,
      time,
      access,
      clearance,
      ...rough
    } = yield* checked(plan, options);
    const known = {
      site: clearance,
      settled: {
        verdict: first.site.verdict,
        conditions: first.conditions.length,
      },
    };
    const onLoss = stage(options, known, DONE.verdict, DONE.worstLost);
    onLoss(0);
    const losses = yield* tryLosses(site, time, rough.losses, 'worst', onLoss);
    const result = yield* judged(site, time, first, losses);
    const reach = yield* zoneReach(site, access);
    const permitted = yield* permittedOf(site, {
      whole: time,
      lost: lostIn(losses),
      criticalAbove: (options.riskThresholds ?? DEFAULT_RISK_THRESHOLDS)[2],
      passes: result.site.verdict === 'pass',
      onProgress: stage(options, known, DONE.worstLost, DONE.all),
    });
    return {
      ...result,
      zones: result.zones.map((zone, i) => ({
        ...zone,
        ...permitted[i]!,
        emsReachM: reach[i]!,
      })),
      site: {...result.site, ...sitePermitted(permitted)},
    };
  }

  return {
    capacity: capacityAnalyser.site,
    *clearance(plan, options = {}) {
      return (yield* timed(plan, options)).clearance;
    },
    *checked(plan, options = {}) {
      return (yield* checked(plan, options)).result;
    },
    steps,
    *reachBands(plan, options = {}) {
      const scenario = scenarioOf(plan, options.scenarioId);
      const shapes = shapesOf(plan);
      const access = yield* corridorsOf(plan, shapes, scenario);
      const survey = yield* surveyOf(plan, shapes, scenario);
      return yield* reachBands({plan, shapes, survey}, access);
    },
  };
}

export function analyse(plan: Plan, options?: AnalysisOptions): Analysis {
  return finish(createAnalyser().steps(plan, options));
}
