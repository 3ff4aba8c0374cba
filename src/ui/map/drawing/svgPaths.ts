import {Clipper} from 'clipper2-ts';

import {boxesMeet} from '../../../core/geometry/nearby';
import type {Box} from '../../../core/geometry/planar';
import type {MapShape, Viewport} from '../types';
import {worldPixels} from '../viewport';
import {boxAt, flatten, screenPaths, viewBox} from './flatten';
import {moveTo, relativePath} from './pathData';

/**
 * Wider than any stroke, so that a clipped edge is never seen. Not whole, or
 * Clipper would take the points for integers too.
 */
const MARGIN = 32.5;
/** Longer shapes are clipped: dashing a kilometre at 1 cm a pixel is slow. */
const LONGEST_UNCLIPPED = 4000;

/** Shapes that follow one another and look alike, as one SVG path. */
export type SvgPath = {look: MapShape; d: string};

const fillOf = (shape: MapShape): string | undefined =>
  shape.kind === 'area' ? shape.fill : undefined;

const lookAlike = (a: MapShape, b: MapShape): boolean =>
  a.stroke === b.stroke &&
  a.strokeWidth === b.strokeWidth &&
  a.dash === b.dash &&
  fillOf(a) === fillOf(b);

const outlines = new WeakMap<MapShape, {world: number; d: string}>();

/** Kept until the zoom changes, so that a pan or an edit only moves the pen. */
function outlineOf(shape: MapShape, world: number): string {
  const known = outlines.get(shape);
  if (known?.world === world) return known.d;
  const d = relativePath(flatten(shape).paths, world, shape.kind === 'area');
  outlines.set(shape, {world, d});
  return d;
}

function clippedPath(shape: MapShape, view: Viewport, seen: Box): string {
  const edges = {
    left: seen.minX,
    top: seen.minY,
    right: seen.maxX,
    bottom: seen.maxY,
  };
  const isArea = shape.kind === 'area';
  const whole = screenPaths(shape, view);
  const paths = isArea
    ? Clipper.rectClip(edges, whole, 2)
    : Clipper.rectClipLines(edges, whole, 2);
  return moveTo({x: 0, y: 0}) + relativePath(paths, 1, isArea);
}

export function svgPaths(shapes: MapShape[], view: Viewport): SvgPath[] {
  const seen = viewBox(view, MARGIN);
  const world = worldPixels(view.zoom);
  const result: SvgPath[] = [];
  for (const shape of shapes) {
    const flat = flatten(shape);
    const origin = view.toScreen(flat.origin);
    const box = boxAt(flat.box, origin, world);
    if (!boxesMeet(box, seen)) continue;
    const d =
      Math.max(box.maxX - box.minX, box.maxY - box.minY) > LONGEST_UNCLIPPED
        ? clippedPath(shape, view, seen)
        : moveTo(origin) + outlineOf(shape, world);
    const last = result[result.length - 1];
    if (last && lookAlike(last.look, shape)) last.d += d;
    else result.push({look: shape, d});
  }
  return result;
}
