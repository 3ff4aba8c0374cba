import type {Point} from '../geometry/frame';
import {itemsNear} from '../geometry/nearby';
import {boxOf, turn} from '../geometry/planar';
import {footOn} from '../geometry/stations';
import {least, stationsOf, step} from '../geometry/vectors';
import {indexesOf, sumOf} from '../lists';
import {createMemo} from '../memo';
import {LANE_RATES_PPM} from '../objects/congestionPoint';
import type {CongestionPoint, Plan, Position, Standard} from '../plan/records';
import type {Steps} from '../steps';
import type {CongestionFigures, ServiceLevel} from './congestionFigures';
import {adjoiningGates, stretchesOf} from './evacuation/exits';
import type {Route} from './evacuation/figures';
import type {Site} from './evacuation/site';
import type {Survey} from './evacuation/survey';
import {obstaclesOf, type Obstacles} from './ground/obstacles';
import {offWalls} from './ground/offWalls';
import {createSiteShapes} from './ground/shapes';
import {policyFor} from './occupancy';
import {gapsAt, IN_GAP_M} from './paths/gaps';
import {BLOCKABLE_M, widthOf} from './paths/shortestLines';
import {gapsAmong} from './paths/shutGaps';
import {ceilDecimal, decimal} from './rounding';

/** A new object starts as wide as the gap that it stands in, up to this. */
export const MAX_GAP_M = 30;

/** Fruin's levels for walkways, in people a metre a minute. A stops short of its figure. */
const LEVEL_A_UNDER = 23;
const LEVELS_UP_TO: [ServiceLevel, number][] = [
  ['B', 33],
  ['C', 49],
  ['D', 66],
  ['E', 82],
];
/** A route that grazes a gap's end still crosses it. */
const HAIR_M = 1e-4;

/** What a point stands in. `exits` are by their place in the plan. */
type Setting = {widthM: number; gap: [Point, Point] | null; exits: number[]};

const levelOf = (flowPpmPerM: number): ServiceLevel =>
  flowPpmPerM < LEVEL_A_UNDER
    ? 'A'
    : (LEVELS_UP_TO.find(([, most]) => flowPpmPerM <= most)?.[0] ?? 'F');

/** The figures that follow from what was typed, and the width that the point really has. */
function flowFigures(
  {expectedFlowPpm, lanes, laneRatePpm, peakMin}: CongestionPoint,
  widthM: number,
  standard: Standard,
): Omit<CongestionFigures, 'id' | 'evacuationPpm'> {
  // Lanes of no stated rate are taken at the slowest.
  const ratePpm = laneRatePpm ?? (lanes ? LANE_RATES_PPM.bagSearch : null);
  const widthPpm = decimal(widthM * standard.flowRatePpmPerM);
  const lanesPpm = lanes ? decimal(lanes * ratePpm!) : Infinity;
  const capacityPpm = Math.min(widthPpm, lanesPpm);
  const ratio = decimal(expectedFlowPpm / capacityPpm);
  const flowPpmPerM = decimal(expectedFlowPpm / widthM);
  const waiting =
    typeof peakMin === 'number'
      ? Math.max(0, expectedFlowPpm - capacityPpm) * peakMin
      : null;
  const queue = waiting && ceilDecimal(waiting);
  return {
    widthM,
    capacityPpm,
    limitedBy: lanesPpm <= widthPpm ? 'lanes' : 'width',
    ratio,
    flagged: ratio > 1,
    neededWidthM: ceilDecimal(expectedFlowPpm / standard.flowRatePpmPerM, 1),
    flowPpmPerM,
    level: levelOf(flowPpmPerM),
    neededLanes: ratePpm && Math.max(1, ceilDecimal(expectedFlowPpm / ratePpm)),
    queue,
    waitMin: waiting && decimal(waiting / capacityPpm),
    queueAreaM2:
      queue && ceilDecimal(queue / policyFor(standard, 'queue').safeDensity),
  };
}

/** The width of the nearest gate that a point stands in, open or not, with any that adjoin it. */
function gateWidthAt({places, gates}: Survey, at: Point): number {
  const exit = least(indexesOf(gates), i => {
    const gate = gates[i];
    const offM = gate ? footOn(gate.mouth, at).offM - gate.thicknessM / 2 : NaN;
    // Of two gates on one spot, the open one is the nearer.
    return offM <= IN_GAP_M ? offM + (places[i] ? 0 : HAIR_M) : Infinity;
  });
  if (exit === undefined) return Infinity;
  const place = places[exit];
  if (!place) return widthOf(stationsOf(gates[exit]!.mouth).at(-1)!);
  const opening = adjoiningGates(places.flatMap(other => other ?? [])).find(
    own => own.includes(place),
  )!;
  return sumOf(stretchesOf(opening), ({widthM}) => widthM);
}

function settingOf(
  survey: Survey,
  drawn: Obstacles,
  point: Point,
  typedM: number,
): Setting {
  const {layout, places} = survey;
  const at = offWalls(drawn, point);
  const widestM = Math.max(typedM, BLOCKABLE_M);
  // A gap is no wider for being shut by a closed exit.
  const [gap] =
    layout.obstacles.barriers.length > drawn.barriers.length
      ? gapsAmong(drawn, at, widestM)
      : gapsAt(layout.mesh, at, widestM);
  const ends = gap?.ends.map(end => step(end.at, end.inward, HAIR_M));
  return {
    widthM: Math.min(typedM, gap?.widthM ?? Infinity, gateWidthAt(survey, at)),
    gap: ends ? [ends[0]!, ends[1]!] : null,
    exits: places.flatMap(place =>
      place &&
      footOn(place.gate?.mouth ?? [place.at, place.at], at).offM <= IN_GAP_M
        ? place.index
        : [],
    ),
  };
}

const crosses = (path: Point[], [a, b]: [Point, Point]): boolean =>
  path.slice(1).some((to, i) => {
    const from = path[i]!;
    return (
      turn(a, b, from) > 0 !== turn(a, b, to) > 0 &&
      turn(from, to, a) > 0 !== turn(from, to, b) > 0
    );
  });

const known = createMemo<Setting>();

export function* congestionFigures(
  {plan, shapes, survey}: Pick<Site, 'plan' | 'shapes' | 'survey'>,
  routes: Route[],
): Steps<CongestionFigures[]> {
  if (plan.congestionPoints.length === 0) return [];
  const boxed = routes.map(route => ({route, box: boxOf(route.path)}));
  const figures: CongestionFigures[] = [];
  for (const record of plan.congestionPoints) {
    const {id, point, widthM: typedM} = record;
    const at = shapes.frame.toPoint(point.coordinates);
    const {widthM, gap, exits} = known.get([survey, point, typedM], () =>
      settingOf(survey, obstaclesOf(shapes), at, typedM),
    );
    const exitIds = exits.map(exit => plan.exits[exit]!.id);
    const goesThrough = ({path}: Route): boolean =>
      gap
        ? crosses(path, gap)
        : exits.length === 0 && footOn(path, at).offM <= widthM / 2;
    const through = new Set([
      ...routes.filter(({exitId}) => exitIds.includes(exitId)),
      ...itemsNear(boxed, boxOf(gap ?? [at], widthM / 2))
        .map(({route}) => route)
        .filter(goesThrough),
    ]);
    figures.push({
      id,
      ...flowFigures(record, widthM, plan.standard),
      evacuationPpm: sumOf([...through], ({flowPpm}) => flowPpm),
    });
    yield;
  }
  return figures;
}

const shapesOf = createSiteShapes();

/** The width of the gap at this place. It looks no farther than it must, to answer a tap. */
export function gapWidthAt(plan: Plan, position: Position): number | null {
  const shapes = shapesOf(plan);
  const obstacles = obstaclesOf(shapes);
  const at = offWalls(obstacles, shapes.frame.toPoint(position));
  return gapsAmong(obstacles, at, MAX_GAP_M)[0]?.widthM ?? null;
}
