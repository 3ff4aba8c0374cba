import {createCapacityAnalyser} from '../../../core/analysis/capacity';
import {planPositions} from '../../../core/geometry/objectGeometry';
import {cameraFitting} from '../camera/framing';
import {createScene} from '../drawing/scene';
import {createViewport} from '../viewport';

export const PHONE = {width: 390, height: 844};

export const capacityOf = plan => createCapacityAnalyser().site(plan);

export const sceneOf = plan =>
  createScene(plan, {zones: capacityOf(plan).zones});

/** The whole plan on a phone, or its middle at a given zoom. */
export function viewOf(plan, zoom) {
  const blank = createViewport({centre: [0, 0], zoom: 2}, PHONE);
  const fitted = cameraFitting(planPositions(plan), blank);
  return createViewport(
    {centre: fitted.centre, zoom: zoom ?? fitted.zoom},
    PHONE,
  );
}
