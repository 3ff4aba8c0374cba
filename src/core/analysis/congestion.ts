import type {Frame} from '../geometry/frame';
import type {Plan, Position} from '../plan/records';
import {finish} from '../steps';
import type {CongestionFigures} from './results';
import {decimal} from './rounding';
import {createSiteShapes} from './siteShapes';
import {gapWidthIn, layOut, obstaclesOf, type Layout} from './walking/layout';
import {MAX_GAP_M} from './walking/gaps';
import {boxOf} from '../geometry/planar';
import {boxesMeet, type Boxed} from '../geometry/nearby';

export function congestionFigures(
  {congestionPoints, standard}: Plan,
  frame: Frame,
  layout: Layout,
): CongestionFigures[] {
  return congestionPoints.map(({id, point, expectedFlowPpm, ...typed}) => {
    const gapM = gapWidthIn(layout, frame.toPoint(point.coordinates));
    const widthM = Math.min(typed.widthM, gapM ?? Infinity);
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
  const isNear = ({box}: Boxed): boolean => boxesMeet(box, around);
  const {barriers, stages} = obstaclesOf(plan, shapes);
  const layout = finish(
    layOut({barriers: barriers.filter(isNear), stages: stages.filter(isNear)}),
  );
  return gapWidthIn(layout, point);
}
