import {boxWithin} from '../../../core/geometry/boxWithin';
import {boxOf, type Box} from '../../../core/geometry/planar';
import type {Position} from '../../../core/plan/records';
import {viewBox} from '../drawing/flatten';
import type {Label, Placement, Room, Tag} from '../types';
import {clamp} from '../viewport';
import {TAG} from './placeLabels';
import {ALERT} from './tags';

const SIDES = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
] as const;

export type PointLabel = {
  key: string;
  at: Position;
  /** Worded only once the place is in view. */
  tag: Tag | (() => Tag | undefined);
  /** On the spot, beside it, or whichever of the two is free. */
  where: 'on' | 'beside' | 'either';
  /** Shown only while a pixel is no more than this many metres. */
  coarsest?: number;
  /** Tries north of the spot before south. */
  north?: boolean;
  /** Tries east and west of it before either. */
  sideways?: boolean;
};

export function pointLabel({
  key,
  at,
  tag: wording,
  where,
  coarsest = Infinity,
  north = false,
  sideways = false,
}: PointLabel): Label {
  function* placements({view, open, sizeOf}: Room): Iterable<Placement> {
    if (view.metresPerPixel > coarsest) return;
    const {x, y} = view.toScreen(at);
    const isIn = (box: Box): boolean => boxWithin(boxOf([{x, y}]), box);
    if (!isIn(viewBox(view, 0))) return;
    const tag = typeof wording === 'function' ? wording() : wording;
    if (!tag) return;
    const {width, height} = sizeOf(tag);
    // Words slide to stay on the screen. An icon alone keeps to its spot.
    const slid =
      isIn(open) && (tag.title || tag.detail)
        ? {
            x: clamp(
              x,
              open.minX + width / 2 + TAG.gap,
              open.maxX - width / 2 - TAG.gap,
            ),
            y: clamp(
              y,
              open.minY + height / 2 + TAG.gap,
              open.maxY - height / 2 - TAG.gap,
            ),
          }
        : {x, y};
    if (where !== 'beside') yield {tag, centre: slid};
    if (where === 'on') return;
    const clear = TAG.icon + 2 * TAG.gap + 1;
    for (const [across, down] of sideways ? [...SIDES].reverse() : SIDES) {
      const centre = across
        ? {x: x + (across * (width + clear)) / 2, y: slid.y}
        : {x: slid.x, y: y + ((north ? -down : down) * (height + clear)) / 2};
      if (isIn(open) === boxWithin(boxOf([centre]), open)) yield {tag, centre};
    }
  }
  return {key, placements};
}

/** Names a fault beside its spot, which stays in view. With no room for words, its icon alone marks it. */
export function alertLabel(
  key: string,
  at: Position,
  {icon, title}: Pick<Tag, 'icon' | 'title'>,
): Label {
  const named = pointLabel({
    key,
    at,
    tag: {icon, title, ...ALERT},
    where: 'beside',
  });
  const bare = pointLabel({key, at, tag: {icon, ...ALERT}, where: 'either'});
  return {
    key,
    isUrgent: true,
    *placements(room) {
      yield* named.placements(room);
      yield* bare.placements(room);
    },
  };
}
