import {handlesOf, type Handle} from '../../../../core/editing/handles';
import {cornersOf, type MapObject} from '../../../../core/editing/objects';
import {boxesMeet} from '../../../../core/geometry/nearby';
import {boxOf, type Box} from '../../../../core/geometry/planar';
import type {Viewport} from '../../../map/types';
import {clamp} from '../../../map/viewport';

/** Leaves room for a knob, and at the foot for the map's attribution. */
const KNOB_MARGIN = {side: 28, foot: 44};

/** The part of the map that no bar or sheet covers. */
export function openBox({width, height, insets}: Viewport): Box {
  return {
    minX: insets.left,
    minY: insets.top,
    maxX: width - insets.right,
    maxY: height - insets.bottom,
  };
}

/** The handles on screen. While an object shows, its knobs stay within reach. */
export function visibleHandles(object: MapObject, view: Viewport): Handle[] {
  const open = openBox(view);
  if (!boxesMeet(open, boxOf(cornersOf(object).map(view.toScreen)))) return [];
  return handlesOf(object, view.metresPerPixel).flatMap(handle => {
    const {x, y} = view.toScreen(handle.at);
    const isKnob = handle.kind === 'move' || handle.kind === 'turn';
    if (!isKnob || 'point' in object) {
      return x < 0 || y < 0 || x > view.width || y > view.height ? [] : handle;
    }
    const {side, foot} = KNOB_MARGIN;
    // Pushed against the same edge, the two still lie one above the other.
    const [above, below] = handle.kind === 'move' ? [48, 0] : [0, 48];
    const at = view.toPosition({
      x: clamp(x, open.minX + side, open.maxX - side),
      y: clamp(y, open.minY + side + above, open.maxY - foot - below),
    });
    return {...handle, at};
  });
}
