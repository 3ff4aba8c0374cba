import {boxOf} from '../../../core/geometry/planar';
import type {Position} from '../../../core/plan/records';
import type {Camera, Insets, Viewport} from '../types';
import {cameraPinning, createViewport} from '../viewport';

const PADDING = 32;
/** Close enough to draw, far enough to see where a lone point stands. */
const CLOSEST_FIT = 20;

function roomIn({width, height, insets}: Viewport): {x: number; y: number} {
  const across = width - insets.left - insets.right;
  const down = height - insets.top - insets.bottom;
  return {
    x: Math.max(across - 2 * PADDING, across / 2, PADDING),
    y: Math.max(down - 2 * PADDING, down / 2, PADDING),
  };
}

/** The view without what floats along its edges. The padding may lie under that. */
export function clearOf(view: Viewport, covered: Partial<Insets>): Viewport {
  const inset = (side: keyof Insets): number =>
    view.insets[side] + Math.max(0, (covered[side] ?? 0) - PADDING);
  return createViewport(view, view, {
    top: inset('top'),
    right: inset('right'),
    bottom: inset('bottom'),
    left: inset('left'),
  });
}

/** The closest camera that shows every position clear of the insets. */
export function cameraFitting(
  positions: Position[],
  viewport: Viewport,
  closest: number = CLOSEST_FIT,
): Camera {
  if (!positions[0]) return viewport;
  // Measured from one of the positions, so that the 180th meridian is no edge.
  const from = createViewport({centre: positions[0], zoom: closest}, viewport);
  const box = boxOf(positions.map(from.toScreen));
  const room = roomIn(viewport);
  const scale = Math.min(
    1,
    room.x / (box.maxX - box.minX),
    room.y / (box.maxY - box.minY),
  );
  const middle = from.toPosition({
    x: (box.minX + box.maxX) / 2,
    y: (box.minY + box.maxY) / 2,
  });
  const zoom = closest + Math.log2(scale);
  return cameraPinning(middle, viewport.focus, zoom, viewport);
}

/** The least move that shows every position, or null if all are in view. */
export function cameraRevealing(
  positions: Position[],
  viewport: Viewport,
): Camera | null {
  const room = roomIn(viewport);
  // While a window is resized, the new insets can cover all of the old size.
  const isCovered = Math.min(room.x, room.y) === PADDING;
  if (positions.length === 0 || isCovered) return null;
  const box = boxOf(positions.map(viewport.toScreen));
  if (box.maxX - box.minX > room.x || box.maxY - box.minY > room.y) {
    return cameraFitting(positions, viewport, viewport.zoom);
  }
  const overhang = (least: number, most: number, axis: 'x' | 'y'): number =>
    Math.min(0, least - (viewport.focus[axis] - room[axis] / 2)) +
    Math.max(0, most - (viewport.focus[axis] + room[axis] / 2));
  const dx = overhang(box.minX, box.maxX, 'x');
  const dy = overhang(box.minY, box.maxY, 'y');
  if (Math.hypot(dx, dy) < 1) return null;
  return {
    centre: viewport.toPosition({
      x: viewport.width / 2 + dx,
      y: viewport.height / 2 + dy,
    }),
    zoom: viewport.zoom,
  };
}
