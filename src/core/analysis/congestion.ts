import {itemsNear} from '../geometry/nearby';
import {boxOf} from '../geometry/planar';
import type {Frame, Point} from '../geometry/frame';
import type {Plan, Position} from '../plan/records';
import {finish} from '../steps';
import {obstaclesOf, type Obstacles} from './ground/obstacles';
import {createSiteShapes} from './ground/shapes';
import {gapsAt} from './paths/gaps';
import {walledMesh} from './paths/layout';
import type {Mesh} from './paths/mesh';
import type {CongestionFigures} from './results';
import {decimal} from './rounding';

/** A new object starts as wide as the gap that it stands in, up to this. */
export const MAX_GAP_M = 30;

const gapWidthIn = (mesh: Mesh, point: Point, widestM: number): number | null =>
  gapsAt(mesh, point, widestM)[0]?.widthM ?? null;

export function congestionFigures(
  {congestionPoints, standard}: Plan,
  frame: Frame,
  mesh: Mesh,
): CongestionFigures[] {
  return congestionPoints.map(({id, point, expectedFlowPpm, ...typed}) => {
    const at = frame.toPoint(point.coordinates);
    const widthM = gapWidthIn(mesh, at, typed.widthM) ?? typed.widthM;
    const capacityPpm = decimal(widthM * standard.flowRatePpmPerM);
    const ratio = decimal(expectedFlowPpm / capacityPpm);
    return {id, widthM, capacityPpm, ratio, flagged: ratio > 1};
  });
}

/** The width of the gap at this place. It looks no farther than it must, to answer a tap. */
export function gapWidthAt(plan: Plan, position: Position): number | null {
  const shapes = createSiteShapes()(plan);
  const point = shapes.frame.toPoint(position);
  const around = boxOf([point], 2 * MAX_GAP_M);
  const {barriers, solids, stages} = obstaclesOf(shapes);
  const near: Obstacles = {
    barriers: itemsNear(barriers, around),
    solids: itemsNear(solids, around),
    stages: itemsNear(stages, around),
  };
  return gapWidthIn(finish(walledMesh(near)), point, MAX_GAP_M);
}
