import type {MapShape, Size, Viewport} from '../types';
import {screenBox} from './flatten';

export type Canvas = Size & {left: number; top: number};

/**
 * The whole pixels of the view that the shapes paint on, or null for none.
 * Android makes a bitmap as large as its `Svg` at every redraw.
 */
export function canvasFor(shapes: MapShape[], view: Viewport): Canvas | null {
  let [left, top, right, bottom] = [view.width, view.height, 0, 0];
  for (const shape of shapes) {
    const {minX, minY, maxX, maxY} = screenBox(shape, view);
    // One more for the soft edge.
    const reach = (shape.strokeWidth ?? 0) / 2 + 1;
    if (maxX < -reach || minX > view.width + reach) continue;
    if (maxY < -reach || minY > view.height + reach) continue;
    left = Math.min(left, minX - reach);
    top = Math.min(top, minY - reach);
    right = Math.max(right, maxX + reach);
    bottom = Math.max(bottom, maxY + reach);
  }
  left = Math.floor(Math.max(0, left));
  top = Math.floor(Math.max(0, top));
  const width = Math.ceil(Math.min(view.width, right)) - left;
  const height = Math.ceil(Math.min(view.height, bottom)) - top;
  return width > 0 && height > 0 ? {left, top, width, height} : null;
}
