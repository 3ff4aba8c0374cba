import {distinct} from '../../lists';
import type {Steps} from '../../steps';
import type {Routing} from '../flows/network';
import {queuesOf} from '../flows/queues';
import {steadyFlows} from '../flows/steadyFlows';
import {roundDecimal} from '../rounding';
import type {WaysOut} from './figures';
import {peopleOf} from './leaving';
import {crowdingOf, openingsOf} from './openings';
import {problemOf, type Site} from './site';

/** So long that no walk counts against it. */
export const WALKS_ASIDE_MIN = 1e6;

/** By opening: what passes in `WALKS_ASIDE_MIN` at the standard's people to a metre. */
export const capacitiesByWidth = (
  {survey, capacities}: Site,
  peoplePerM: number,
): number[] =>
  survey.openings.map(({widthM}, opening) =>
    capacities[opening] === Infinity
      ? Infinity
      : (widthM * peoplePerM) / WALKS_ASIDE_MIN,
  );

/** How the crowd fits its exits and cross-sections at the standard's people to a metre. */
export function* fullestOf(
  site: Site,
  start: Routing,
): Steps<WaysOut['fullest']> {
  const {peoplePerExitM} = site.plan.standard;
  if (peoplePerExitM === null) return null;
  const problem = {
    ...problemOf(site),
    capacities: capacitiesByWidth(site, peoplePerExitM),
  };
  const {routing, answer} = yield* steadyFlows(problem, start, {
    withinMin: WALKS_ASIDE_MIN,
    limit: 1,
  });
  if (answer === 0) return null;
  // Scaled by the answer, the fullest openings are just full.
  const queues = queuesOf(
    {...problem, capacities: problem.capacities.map(own => own * answer)},
    {routing, times: [WALKS_ASIDE_MIN]},
    {of: problem.people.map(() => 0), count: 1},
    opening => site.survey.openings[opening]!.kind === 'exit',
  );
  const traffic = queues.flatMap(queue => queue.traffic);
  const crowding = crowdingOf(
    site,
    openingsOf(
      site,
      queues.flatMap(({openings}) => openings),
    ),
    distinct(traffic.map(({source}) => site.groups.of[source]!)),
    peopleOf(traffic),
  );
  // The plain sum stands, unless it would fit where the routes miss by half a person or more.
  const sum = crowding.people / (crowding.widthM * peoplePerExitM);
  const misses = sum <= 1 && (answer - 1) * crowding.people >= 0.5;
  return {
    ...crowding,
    ratio: roundDecimal(misses ? answer : Math.min(sum, answer), 6),
  };
}
