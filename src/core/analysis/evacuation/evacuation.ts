import type {Steps} from '../../steps';
import {directed, type SiteTime} from './directed';
import {exitFigures} from './exitFigures';
import type {Clearance, EvacuationFigures} from './figures';
import {isInTime, isPastLimit, withDelay} from './formula';
import {bottlenecksOf, routesOf} from './leaving';
import {nearestExit, redirectionsOf} from './nearestExit';
import {walkerOn, type BareSite, type Site} from './site';
import {narrowestOf, waysOutOf} from './waysOut';
import {zoneFigures} from './zoneFigures';

export function* clearanceOf(
  site: BareSite,
  {minutes}: SiteTime,
): Steps<Clearance> {
  const {plan, zones, capacity, order} = site;
  const {standard} = plan;
  const occupied = order.filter(zone => capacity[zone]!.population > 0);
  if (occupied.length === 0) return {tClearMin: null, evacuation: 'empty'};
  if (occupied.some(zone => zones[zone]!.starts.length === 0))
    return {tClearMin: null, evacuation: 'fail'};
  const tClearMin = withDelay(standard, minutes);
  if (!isInTime(standard, tClearMin)) return {tClearMin, evacuation: 'fail'};
  const walksOf = walkerOn(site);
  for (const zone of occupied) {
    const isNear =
      Math.ceil(zones[zone]!.walksUnderM) <= (standard.maxTravelM ?? Infinity);
    if (!isNear && isPastLimit(standard, (yield* walksOf(zone))!))
      return {tClearMin, evacuation: 'fail'};
  }
  return {tClearMin, evacuation: 'pass'};
}

/** All that follows from the routes, with every exit open. */
export function* evacuationOf(
  site: Site,
  time: SiteTime,
  {tClearMin}: Clearance,
): Steps<EvacuationFigures> {
  const whenDirected = yield* directed(site, time);
  const undirected = yield* nearestExit(site);
  const zones = zoneFigures(site, whenDirected, yield* narrowestOf(site));
  yield;
  const routes = routesOf(site, whenDirected);
  yield;
  const nearest = {
    routes: routesOf(site, undirected),
    bottlenecks: bottlenecksOf(site, undirected),
  };
  yield;
  const waysOut = yield* waysOutOf(site, time.routing);
  const nearestMin = withDelay(site.plan.standard, undirected.minutes);
  return {
    zones,
    nearestExitMin: tClearMin && Math.max(tClearMin, nearestMin),
    exits: exitFigures(site, whenDirected, undirected),
    routes,
    bottlenecks: whenDirected.bottlenecks,
    nearestExit: nearest,
    redirections: redirectionsOf(site, whenDirected, undirected),
    waysOut,
  };
}
