import {takesZonesShape} from '../../../../core/editing/fence';
import {handlesOf, type Handle} from '../../../../core/editing/handles';
import {cornersOf, type MapObject} from '../../../../core/editing/objects';
import {boxWithin} from '../../../../core/geometry/boxWithin';
import {least} from '../../../../core/geometry/vectors';
import type {Point} from '../../../../core/geometry/frame';
import {boxesMeet} from '../../../../core/geometry/nearby';
import {boxOf, distance, type Box} from '../../../../core/geometry/planar';
import type {Position} from '../../../../core/plan/records';
import {openBox, viewBox} from '../../../map/drawing/flatten';
import type {Viewport} from '../../../map/types';
import {clamp} from '../../../map/viewport';

/** The scale bar and undo lie over this much of the map's foot. */
const FOOT = 58;
/** Leaves room for a knob. */
const KNOB_MARGIN = {side: 28, foot: FOOT + 28};
const KNOB_SIZE = 37;
const CLEARANCE = 54;
// prettier-ignore
const NUDGES = [[0, 0], [0, -1], [1, 0], [-1, 0], [0, 1], [2, 0], [-2, 0]] as const;

/** Half the room that a length's tag takes, and a corner's knob. */
export const LENGTH_REACH = {x: 34, y: 13};
const CORNER_REACH = 6;

const isKnob = ({kind}: Handle): boolean => kind === 'move' || kind === 'turn';

type Length = Extract<Handle, {kind: 'length'}>;

const tagBox = ({x, y}: Point): Box => ({
  minX: x - LENGTH_REACH.x,
  minY: y - LENGTH_REACH.y,
  maxX: x + LENGTH_REACH.x,
  maxY: y + LENGTH_REACH.y,
});

/** Each length, shortest first, in its first place that is wholly in view and free. */
function placeLengths(
  lengths: Length[],
  others: Handle[],
  view: Viewport,
): Length[] {
  const whole = openBox(view);
  const open = {...whole, maxY: whole.maxY - FOOT};
  const taken = others.map(other =>
    boxOf(
      [view.toScreen(other.at)],
      isKnob(other) ? KNOB_SIZE / 2 : CORNER_REACH,
    ),
  );
  const places = new Map<Length, Position>();
  for (const length of [...lengths].sort((a, b) => a.metres - b.metres)) {
    const spot = [length.at, ...length.elsewhere]
      .map(view.toScreen)
      .filter(point => boxWithin(boxOf([point]), open))
      .map(({x, y}) => ({
        x: clamp(x, open.minX + LENGTH_REACH.x, open.maxX - LENGTH_REACH.x),
        y: clamp(y, open.minY + LENGTH_REACH.y, open.maxY - LENGTH_REACH.y),
      }))
      .find(point => !taken.some(other => boxesMeet(tagBox(point), other)));
    if (!spot) continue;
    places.set(length, view.toPosition(spot));
    taken.push(tagBox(spot));
  }
  return lengths.flatMap(length => {
    const at = places.get(length);
    return at ? {...length, at} : [];
  });
}

/** The nearest spot in the open where a knob lies on no other handle. */
function freeSpot(wish: Point, open: Box, taken: Point[]): Point {
  const {side, foot} = KNOB_MARGIN;
  const spots = NUDGES.map(([dx, dy]) => ({
    x: clamp(wish.x + dx * CLEARANCE, open.minX + side, open.maxX - side),
    y: clamp(wish.y + dy * CLEARANCE, open.minY + side, open.maxY - foot),
  }));
  const crowding = (spot: Point): number =>
    taken.reduce(
      (sum, other) => sum + Math.max(0, KNOB_SIZE - distance(spot, other)),
      0,
    );
  return least(spots, crowding)!;
}

/** The handles on screen. While an object shows, its knobs stay within reach. */
export function visibleHandles(object: MapObject, view: Viewport): Handle[] {
  if (takesZonesShape(object)) return [];
  const open = openBox(view);
  if (!boxesMeet(open, boxOf(cornersOf(object).map(view.toScreen)))) return [];
  const all = handlesOf(object, view.metresPerPixel);
  if ('point' in object) return all;

  const shown = all.filter(
    handle =>
      !isKnob(handle) &&
      handle.kind !== 'length' &&
      boxWithin(boxOf([view.toScreen(handle.at)]), viewBox(view, 0)),
  );
  const lengths = all.filter(handle => handle.kind === 'length');
  const body = all.flatMap(one =>
    one.kind === 'move' && one.body ? [one.body] : [],
  );
  for (const knob of all.filter(isKnob)) {
    const places = [...shown, ...lengths].map(({at}) => at);
    const taken = [...places, ...body].map(view.toScreen);
    const spot = freeSpot(view.toScreen(knob.at), open, taken);
    shown.push({...knob, at: view.toPosition(spot)});
  }
  return [...shown, ...placeLengths(lengths, shown, view)];
}
