import {handlesOf, type Handle} from '../../../../core/editing/handles';
import {cornersOf, type MapObject} from '../../../../core/editing/objects';
import {least} from '../../../../core/geometry/vectors';
import type {Point} from '../../../../core/geometry/frame';
import {boxesMeet} from '../../../../core/geometry/nearby';
import {boxOf, distance, type Box} from '../../../../core/geometry/planar';
import type {Viewport} from '../../../map/types';
import {clamp} from '../../../map/viewport';

/** Leaves room for a knob, and at the foot for the scale bar and undo. */
const KNOB_MARGIN = {side: 28, foot: 86};
const KNOB_SIZE = 37;
const CLEARANCE = 54;
// prettier-ignore
const NUDGES = [[0, 0], [0, -1], [1, 0], [-1, 0], [0, 1], [2, 0], [-2, 0]] as const;

/** The part of the map that no bar or sheet covers. */
export function openBox({width, height, insets}: Viewport): Box {
  return {
    minX: insets.left,
    minY: insets.top,
    maxX: width - insets.right,
    maxY: height - insets.bottom,
  };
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
  const open = openBox(view);
  if (!boxesMeet(open, boxOf(cornersOf(object).map(view.toScreen)))) return [];
  const all = handlesOf(object, view.metresPerPixel);
  if ('point' in object) return all;

  const isKnob = ({kind}: Handle): boolean =>
    kind === 'move' || kind === 'turn';
  const shown = all.filter(handle => {
    const {x, y} = view.toScreen(handle.at);
    return (
      !isKnob(handle) && x >= 0 && y >= 0 && x <= view.width && y <= view.height
    );
  });
  for (const knob of all.filter(isKnob)) {
    const taken = shown.map(({at}) => view.toScreen(at));
    const spot = freeSpot(view.toScreen(knob.at), open, taken);
    shown.push({...knob, at: view.toPosition(spot)});
  }
  return shown;
}
