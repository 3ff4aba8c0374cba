import {checkPlan} from '../checks';
import {greatestOf, sumOf} from '../lists';
import {scenarioOf} from '../plan/edits';
import {DEFAULT_RISK_THRESHOLDS, type Plan} from '../plan/records';
import {finish, type Steps} from '../steps';
import {createCapacityAnalyser} from './capacity';
import {congestionFigures} from './congestion';
import {createCorridorAnalyser} from './corridors';
import {nearestReach, zoneReach} from './corridors/reach';
import {reachBands} from './corridors/reachBands';
import {directed, siteTime, type SiteTime} from './evacuation/directed';
import {exitFigures} from './evacuation/exitFigures';
import {withEachLost, worstExitLost} from './evacuation/exitLost';
import {isInTime, isPastLimit, tidyTime} from './evacuation/formula';
import {bottlenecksOf, routesOf} from './evacuation/leaving';
import {nearestExit, redirectionsOf} from './evacuation/nearestExit';
import {permittedOf} from './evacuation/permitted';
import {siteOf, type Site} from './evacuation/site';
import {createSurveyor} from './evacuation/survey';
import {narrowestOf, waysOutOf} from './evacuation/waysOut';
import {zoneFigures} from './evacuation/zoneFigures';
import {createSiteShapes} from './ground/shapes';
import type {
  Analysis,
  AnalysisOptions,
  CapacityAnalysis,
  CheckedPlan,
  Clearance,
  Figures,
  PermittedLimit,
  Progress,
  ReachBand,
} from './results';

export type Analyser = {
  capacity: (plan: Plan, options?: AnalysisOptions) => CapacityAnalysis;
  /** The site's time alone. */
  clearance: (plan: Plan, options?: AnalysisOptions) => Steps<Clearance>;
  /** All but permitted occupancy: enough to tell whether a fix works. */
  checked: (plan: Plan, options?: AnalysisOptions) => Steps<CheckedPlan>;
  steps: (plan: Plan, options?: AnalysisOptions) => Steps<Analysis>;
  /** The zones' ground by its walk to an EMS corridor. No analysis includes it. */
  reachBands: (plan: Plan, options?: AnalysisOptions) => Steps<ReachBand[]>;
};

/** The share of the work that is done after each stage, for a large site. */
const DONE = {clearance: 0.25, routes: 0.4, exitsLost: 0.7};

function clearanceOf(
  {plan, zones, capacity}: Site,
  {minutes}: SiteTime,
): Clearance {
  const {standard} = plan;
  const occupied = zones.filter((_, zone) => capacity[zone]!.population > 0);
  if (occupied.length === 0) return {tClearMin: null, evacuation: 'empty'};
  if (occupied.some(({walks}) => !walks))
    return {tClearMin: null, evacuation: 'fail'};
  const tClearMin = tidyTime(minutes + standard.startDelayMin);
  const passes =
    isInTime(standard, tClearMin) &&
    !occupied.some(({walks}) => isPastLimit(standard, walks!));
  return {tClearMin, evacuation: passes ? 'pass' : 'fail'};
}

/** What limits the most people. The ground is named only when nothing else limits anybody. */
function siteLimit(zones: Analysis['zones']): PermittedLimit {
  const isOwn = (limit: PermittedLimit): boolean =>
    ['ground', 'seats', 'crew'].includes(limit);
  const held = zones.filter(zone => zone.permittedLimit !== 'crew');
  const byRules = held.filter(
    zone => !isOwn(zone.permittedLimit) && zone.permitted > 0,
  );
  const named = byRules.length > 0 ? byRules : held;
  const most = greatestOf(named, ({permitted}) => permitted);
  return (
    named.find(({permitted}) => permitted === most)?.permittedLimit ?? 'ground'
  );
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
    return {capacity, site, time, clearance: clearanceOf(site, time)};
  }

  function* checked(plan: Plan, options: AnalysisOptions) {
    const {capacity, site, time, clearance} = yield* timed(plan, options);
    const report = (share: number, more?: Partial<Progress>): void =>
      options.onProgress?.({share, site: clearance, ...more});
    report(DONE.clearance);

    const led = yield* directed(site, time);
    const unled = yield* nearestExit(site);
    const zones = zoneFigures(site, time, led, yield* narrowestOf(site));
    const waysOut = yield* waysOutOf(site, time.routing);
    report(DONE.routes);
    const lost = yield* withEachLost(site, time, share =>
      report(DONE.routes + share * (DONE.exitsLost - DONE.routes)),
    );
    const {tClearMin} = clearance;
    const worst =
      tClearMin === null ? null : yield* worstExitLost(site, time, lost);
    yield;
    const routes = routesOf(site, led);
    yield;
    const nearest = {
      routes: routesOf(site, unled),
      bottlenecks: bottlenecksOf(site, unled),
    };
    yield;
    const access = yield* corridorsOf(plan, site.shapes, site.scenario);
    const figures: Figures = {
      scenarioId: site.scenario.id,
      origin: site.shapes.frame.origin,
      zones: capacity.zones.map((zone, i) => ({...zone, ...zones[i]!})),
      site: {
        ...capacity.site,
        ...clearance,
        nearestExitMin:
          tClearMin &&
          Math.max(
            tClearMin,
            tidyTime(unled.minutes + plan.standard.startDelayMin),
          ),
        worstExitLost: worst,
      },
      exits: exitFigures(site, led, unled),
      routes,
      bottlenecks: led.bottlenecks,
      nearestExit: nearest,
      redirections: redirectionsOf(site, led, unled),
      waysOut,
      congestionPoints: yield* congestionFigures(site, routes),
      corridors: access.corridors,
      emsReach: yield* nearestReach(site, access),
    };
    yield;
    const {findings, conditions} = checkPlan(plan, figures);
    const verdict = findings.length > 0 ? 'fail' : clearance.evacuation;
    const result: CheckedPlan = {
      ...figures,
      site: {...figures.site, verdict},
      findings,
      conditions,
    };
    return {result, site, time, lost, access, report};
  }

  function* steps(plan: Plan, options: AnalysisOptions = {}): Steps<Analysis> {
    const {result, site, time, lost, access, report} = yield* checked(
      plan,
      options,
    );
    const {verdict} = result.site;
    const settled = {verdict, conditions: result.conditions.length};
    report(DONE.exitsLost, {settled});
    const reach = yield* zoneReach(site, access);
    const permitted = yield* permittedOf(site, {
      whole: time,
      lost: lost.all,
      criticalAbove: (options.riskThresholds ?? DEFAULT_RISK_THRESHOLDS)[2],
      passes: verdict === 'pass',
      onProgress: share =>
        report(DONE.exitsLost + share * (1 - DONE.exitsLost), {settled}),
    });
    const zones = result.zones.map((zone, i) => ({
      ...zone,
      ...permitted[i]!,
      emsReachM: reach[i]!,
    }));
    return {
      ...result,
      zones,
      site: {
        ...result.site,
        permitted: sumOf(zones, zone => zone.permitted),
        permittedLimit: siteLimit(zones),
      },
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
