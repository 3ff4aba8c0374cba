import {createSiteShapes} from '../analysis/ground/shapes';
import type {Leaving, Route} from '../analysis/results';
import type {Frame, Point} from '../geometry/frame';
import {boxOf} from '../geometry/planar';
import {least, stationsOf} from '../geometry/vectors';
import {distinct, greatestOf, groupBy, sumOf} from '../lists';
import type {Plan} from '../plan/records';
import type {Steps} from '../steps';
import {openGroundOf, type OpenGround} from './openGround';
import {rounded, smooth} from './smooth';
import {streamsOf, type Gap, type Reach, type Streams} from './streams';

/** Many routes drawn as one. It runs from where its people start to an exit, or into a wider ribbon. */
export type Ribbon = {
  exitId: string;
  endsAtExit: boolean;
  /** In `frameAt(analysis.origin)`, each with the people a minute who pass it. */
  points: (Point & {flowPpm: number})[];
};

/** A usual walk is drawn in this many steps: fewer as exits multiply. */
const MOST_STEPS = 8;
const FEWEST_STEPS = 3;
const STEPS_FOR_SITE = 30;
/** A long way round is drawn in more, so that the crowd's own ground keeps its detail. */
const STEPS_ACROSS_CROWD = 18;
const STEPS_IN_DETOUR = 100;
const SHORTEST_STEP_M = 0.5;
/** A branch is drawn if it carries this share of its exit's flow: more as exits multiply. */
const LEAST_SHARE = 0.05;
const LEAST_SHARE_FOR_EACH_EXIT = 0.01;
const GREATEST_SHARE = 0.25;
/** With no more zones or queues than this, each has a ribbon however thin. */
const FEW = 24;
/** Ribbons keep up to this far from obstacles. */
const ROOM_M = 3;

const within = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

const flowOf = (parts: {flowPpm: number}[]): number =>
  sumOf(parts, ({flowPpm}) => flowPpm);

const fullest = <Part extends {flowPpm: number}>(parts: Part[]): Part =>
  least(parts, ({flowPpm}) => -flowPpm)!;

function stepFor(routes: Route[], exitCount: number): number {
  const usualM =
    sumOf(routes, ({path, people}) => people * stationsOf(path).at(-1)!) /
    sumOf(routes, ({people}) => people);
  const steps = STEPS_FOR_SITE / Math.sqrt(exitCount);
  const crowd = boxOf(routes.map(({path}) => path[0]!));
  const acrossM = Math.hypot(crowd.maxX - crowd.minX, crowd.maxY - crowd.minY);
  const stepM = Math.min(
    usualM / within(steps, FEWEST_STEPS, MOST_STEPS),
    Math.max(acrossM / STEPS_ACROSS_CROWD, usualM / STEPS_IN_DETOUR),
  );
  return Math.max(SHORTEST_STEP_M, stepM);
}

const gapsOf = ({bottlenecks}: Leaving, {toPoint}: Frame): Gap[] =>
  bottlenecks
    .flatMap(({openings}) => openings)
    .flatMap(opening => {
      if (opening.kind !== 'gap') return [];
      const line = opening.line.map(toPoint) as Gap['line'];
      return {line, box: boxOf(line)};
    });

/** The reaches that must be drawn for every zone and every queue to show a way out. */
function neededReaches({reaches, entries}: Streams): Set<Reach> {
  const needed = new Set<Reach>();
  const zones = groupBy([...entries.keys()], ({zoneId}) => zoneId);
  const ways = groupBy(reaches, ({way}) => way);
  const starts = [
    ...(zones.size > FEW ? [] : [...zones.values()]).map(routes =>
      entries.get(fullest(routes))!,
    ),
    ...(ways.size > FEW ? [] : [...ways.values()]).map(fullest),
  ];
  for (const start of starts) {
    for (let reach: Reach | null = start; reach; reach = reach.next)
      needed.add(reach);
  }
  return needed;
}

/** Each from its mouth upstream, by the fuller side of every fork. Thin branches are left out. */
function branchesOf(streams: Streams, share: number): Reach[][] {
  const feeding = groupBy(streams.reaches, ({next}) => next);
  const needed = neededReaches(streams);
  const branches: Reach[][] = [];
  for (const doors of groupBy(feeding.get(null)!, r => r.exitId).values()) {
    const leastPpm = Math.min(share * flowOf(doors), fullest(doors).flowPpm);
    const isDrawn = (reach: Reach): boolean =>
      reach.flowPpm >= leastPpm || needed.has(reach);
    const mouths = doors.filter(isDrawn);
    for (const mouth of mouths) {
      const branch = [mouth];
      for (let up; (up = feeding.get(branch.at(-1)!));) {
        const main = fullest(up);
        mouths.push(...up.filter(side => side !== main && isDrawn(side)));
        branch.push(main);
      }
      branches.push(branch);
    }
  }
  return branches;
}

function ribbonOf(branch: Reach[], ground: OpenGround): Ribbon {
  const {exitId, next, flowPpm} = branch[0]!;
  const points = branch
    .map(({place}) => ({...place.at, flowPpm: place.flowPpm}))
    .reverse();
  if (next) points.push({...next.place.at, flowPpm});
  return {exitId, endsAtExit: !next, points: rounded(points, ground)};
}

/**
 * Merges the routes of a plan's analysis into a few ribbons that join as rivers
 * do. None crosses an obstacle, and each queue and exit keeps the flow of its routes.
 */
export function* ribbonsOf(plan: Plan, leaving: Leaving): Steps<Ribbon[]> {
  const routes = leaving.routes.filter(
    ({flowPpm}) => flowPpm > 0 && flowPpm < Infinity,
  );
  if (routes.length === 0) return [];
  const shapes = createSiteShapes()(plan);
  yield;
  const ground = openGroundOf(shapes);
  yield;
  const exitCount = distinct(routes.map(({exitId}) => exitId)).length;
  const stepM = stepFor(routes, exitCount);
  const gaps = gapsOf(leaving, shapes.frame);
  const branches = branchesOf(
    yield* streamsOf(routes, gaps, ground, stepM),
    within(exitCount * LEAST_SHARE_FOR_EACH_EXIT, LEAST_SHARE, GREATEST_SHARE),
  );
  yield* smooth(branches.flat(), ground, Math.min(ROOM_M, stepM / 2));
  const ribbons: Ribbon[] = [];
  for (const branch of branches) {
    const ribbon = ribbonOf(branch, ground);
    if (ribbon.points.length > 1) ribbons.push(ribbon);
    yield;
  }
  return ribbons;
}

/** The flow that the widest ribbon stands for. */
export const greatestFlow = (ribbons: Ribbon[]): number =>
  greatestOf(ribbons, ({points}) => greatestOf(points, ({flowPpm}) => flowPpm));
