import {boxesMeet} from '../../../core/geometry/nearby';
import type {Position} from '../../../core/plan/records';
import {viewBox} from '../drawing/flatten';
import type {Viewport} from '../types';
import {
  TAG,
  type Label,
  type Placement,
  type SizeOf,
  type Tag,
} from './placeLabels';

const SIDES = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
] as const;

type PointLabel = {
  key: string;
  at: Position;
  tag: Tag;
  /** On the spot, beside it, or whichever of the two is free. */
  where: 'on' | 'beside' | 'either';
  /** Shown only while a pixel is no more than this many metres. */
  coarsest?: number;
  /** Tries north of the spot before south. */
  north?: boolean;
};

export function pointLabel({
  key,
  at,
  tag,
  where,
  coarsest = Infinity,
  north = false,
}: PointLabel): Label {
  function* placements(view: Viewport, sizeOf: SizeOf): Iterable<Placement> {
    const {x, y} = view.toScreen(at);
    const isInView = boxesMeet(
      {minX: x, minY: y, maxX: x, maxY: y},
      viewBox(view, 0),
    );
    if (!isInView || view.metresPerPixel > coarsest) return;
    if (where !== 'beside') yield {tag, centre: {x, y}};
    if (where === 'on') return;
    const {width, height} = sizeOf(tag);
    const clear = TAG.icon + 2 * TAG.gap + 1;
    for (const [across, down] of SIDES) {
      yield {
        tag,
        centre: {
          x: x + (across * (width + clear)) / 2,
          y: y + ((north ? -down : down) * (height + clear)) / 2,
        },
      };
    }
  }
  return {key, placements};
}
