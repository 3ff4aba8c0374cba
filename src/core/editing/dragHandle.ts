import {frameAt} from '../geometry/frame';
import type {Plan, Position} from '../plan/records';
import {addCorner, isFreeForm, moveCorner} from './corners';
import type {Handle} from './handles';
import {centreOf, isCircle, pathsOf, type MapObject} from './objects';
import {metresBetween} from './paths';
import {rectangleSize} from './rectangle';
import {legsAround} from './rightAngles';
import {snap, unsnapped, type Snap, type SnapOptions} from './snapping';
import {moveObject, turnObject} from './transform';
import {bearing} from '../geometry/vectors';

export type Dragged = {object: MapObject; snap: Snap};

const TURN_STEP = 15;
const TURN_PULL = 3;

function turned(
  object: MapObject,
  from: Position,
  to: Position,
  snapping: boolean,
): MapObject {
  const {toPoint} = frameAt(centreOf(object));
  const start = rectangleSize(object)?.angle ?? 0;
  const free = start + bearing(toPoint(to)) - bearing(toPoint(from));
  const round = Math.round(free / TURN_STEP) * TURN_STEP;
  const held = snapping && Math.abs(free - round) <= TURN_PULL;
  return turnObject(object, (held ? round : free) - start);
}

/** The object with its handle at `to`. A reach of 0 turns snapping off. */
export function dragHandle(
  plan: Plan,
  object: MapObject,
  handle: Handle,
  to: Position,
  reachM: number,
): Dragged {
  const pull = (options: Omit<SnapOptions, 'reachM'>): Snap =>
    reachM > 0
      ? snap(plan, to, {...options, reachM, ignoreId: object.id})
      : unsnapped(to);

  if (handle.kind === 'corner' || handle.kind === 'midpoint') {
    const adds = handle.kind === 'midpoint';
    const base = adds ? addCorner(object, handle.corner, to) : object;
    const {path} = handle.corner;
    const index = handle.corner.index + (adds ? 1 : 0);
    const {corners, closed} = pathsOf(base)[path]!;
    const legs = isFreeForm(base) ? legsAround(corners, index, closed) : [];
    const held = pull({target: 'minWidthM' in base ? 'lane' : 'outline', legs});
    return {object: moveCorner(base, {path, index}, held.at), snap: held};
  }
  if (handle.kind === 'radius' && isCircle(object)) {
    const held = pull({target: 'outline'});
    const radiusM = metresBetween(centreOf(object), held.at);
    return {object: {...object, radiusM}, snap: held};
  }
  if (handle.kind === 'turn') {
    return {
      object: turned(object, handle.at, to, reachM > 0),
      snap: unsnapped(to),
    };
  }
  const held =
    'point' in object
      ? pull({target: 'zoneIds' in object ? 'gate' : 'pinch'})
      : unsnapped(to);
  return {object: moveObject(object, handle.at, held.at), snap: held};
}
