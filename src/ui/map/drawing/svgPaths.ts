import {Clipper} from 'clipper2-ts';

import type {Point} from '../../../core/geometry/frame';
import {boxesMeet} from '../../../core/geometry/nearby';
import type {MapShape, Viewport} from '../types';
import {screenBox, screenPaths, viewBox} from './flatten';

/**
 * Wider than any stroke, so that a clipped edge is never seen. Not whole, or
 * Clipper would take the points for integers too.
 */
const MARGIN = 32.5;
/** Longer shapes are clipped: dashing a kilometre at 1 cm a pixel is slow. */
const LONGEST_UNCLIPPED = 4000;
/** From afar, most points of a shape fall on the pixel of the one before. */
const SHORTEST_STEP = 1;

/** Shapes that follow one another and look alike, as one SVG path. */
export type SvgPath = {look: MapShape; d: string};

const fillOf = (shape: MapShape): string | undefined =>
  shape.kind === 'area' ? shape.fill : undefined;

const lookAlike = (a: MapShape, b: MapShape): boolean =>
  a.stroke === b.stroke &&
  a.strokeWidth === b.strokeWidth &&
  a.dash === b.dash &&
  fillOf(a) === fillOf(b);

const QUARTERS = ['', '.25', '.5', '.75'];

/** To a quarter of a pixel. Printing fractions would be most of a redraw. */
function rounded(pixels: number): string {
  const quarters = Math.round(Math.abs(pixels) * 4);
  return `${pixels < 0 ? '-' : ''}${quarters >> 2}${QUARTERS[quarters & 3]}`;
}

function pathData(paths: Point[][], close: string): string {
  let d = '';
  for (const path of paths) {
    let last = path[0];
    if (!last) continue;
    d += `M${rounded(last.x)} ${rounded(last.y)}`;
    for (let i = 1; i < path.length; i++) {
      const point = path[i]!;
      const step = Math.abs(point.x - last.x) + Math.abs(point.y - last.y);
      if (step < SHORTEST_STEP && i < path.length - 1) continue;
      d += `L${rounded(point.x)} ${rounded(point.y)}`;
      last = point;
    }
    d += close;
  }
  return d;
}

export function svgPaths(shapes: MapShape[], view: Viewport): SvgPath[] {
  const seen = viewBox(view, MARGIN);
  const edges = {
    left: seen.minX,
    top: seen.minY,
    right: seen.maxX,
    bottom: seen.maxY,
  };
  const result: SvgPath[] = [];
  for (const shape of shapes) {
    const box = screenBox(shape, view);
    if (!boxesMeet(box, seen)) continue;
    let paths = screenPaths(shape, view);
    if (
      Math.max(box.maxX - box.minX, box.maxY - box.minY) > LONGEST_UNCLIPPED
    ) {
      paths =
        shape.kind === 'area'
          ? Clipper.rectClip(edges, paths, 2)
          : Clipper.rectClipLines(edges, paths, 2);
    }
    const d = pathData(paths, shape.kind === 'area' ? 'Z' : '');
    const last = result[result.length - 1];
    if (last && lookAlike(last.look, shape)) last.d += d;
    else result.push({look: shape, d});
  }
  return result;
}
