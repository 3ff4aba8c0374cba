import type {Point} from '../../../core/geometry/frame';
import {boxesMeet} from '../../../core/geometry/nearby';
import type {Box} from '../../../core/geometry/planar';
import type {Position} from '../../../core/plan/records';
import {flatten, screenBox, screenPaths, viewBox} from '../drawing/flatten';
import type {Label, MapShape, Placement, Room, Tag} from '../types';
import {clamp, worldPixels} from '../viewport';
import {TAG} from './placeLabels';

/** Heights at which a label is tried, as shares of the area's own. */
const ROWS = [0.5, 0.36, 0.64, 0.22, 0.78, 0.1, 0.9];
/** Places along a row, as shares of the room that the label leaves there. */
const COLUMNS = [0.5, 0.2, 0.8];
/** An area that shows smaller than this gets no label, in pixels. */
const SMALLEST = 14;
const URGENT_OVERHANG = 24;

/** Where the ground under a label is looked at, in half widths and heights. */
const PROBES = [-1, 0, 1].flatMap(dx =>
  [-1, 0, 1].map(dy => [dx, dy] as const),
);

type Span = {y: number; from: number; to: number};

/** The stretches of one row that lie inside the rings. */
function spansAt(rings: Point[][], y: number): Span[] {
  const crossings: number[] = [];
  for (const ring of rings) {
    ring.forEach((b, i) => {
      const a = ring[i === 0 ? ring.length - 1 : i - 1]!;
      if (a.y > y !== b.y > y)
        crossings.push(a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x));
    });
  }
  return crossings
    .sort((a, b) => a - b)
    .flatMap((from, i) => (i % 2 ? [] : [{y, from, to: crossings[i + 1]!}]));
}

const overlap = (a: Box, b: Box): Box => ({
  minX: Math.max(a.minX, b.minX),
  minY: Math.max(a.minY, b.minY),
  maxX: Math.min(a.maxX, b.maxX),
  maxY: Math.min(a.maxY, b.maxY),
});

/** The two longest stretches of each row through a part of the rings. */
function spansIn(rings: Point[][], part: Box): Span[] {
  return ROWS.flatMap(share =>
    spansAt(rings, part.minY + share * (part.maxY - part.minY))
      .map(({y, from, to}) => ({
        y,
        from: Math.max(from, part.minX),
        to: Math.min(to, part.maxX),
      }))
      .filter(({from, to}) => from < to)
      .sort((a, b) => b.to - b.from - (a.to - a.from))
      .slice(0, 2),
  );
}

type AreaLabel = {
  key: string;
  shape: MapShape;
  /** Fullest first. Asked for only once the area is in view. */
  tags: () => Tag[];
  /** A label on ground that another has taken would seem to be theirs. */
  groundAt: (at: Position) => 'own' | 'built on' | 'taken';
  /** Where no tag fits: show none, let the shortest hang over, or put the fullest beside it. */
  effort: 'fit' | 'overhang' | 'insist';
  /** Its shorter wordings may hang over a small area, rather than go unsaid. */
  isUrgent?: boolean;
};

/** In `box`: the part of the area that is in view. */
function* placementsIn(
  box: Box,
  {shape, tags, groundAt, effort, isUrgent}: AreaLabel,
  {view, open, sizeOf}: Room,
): Iterable<Placement> {
  const [across, down] = [box.maxX - box.minX, box.maxY - box.minY];
  let spans: Span[] | undefined;
  const under = (x: number, y: number): string =>
    groundAt(view.toPosition({x, y}));

  function* inside(tag: Tag, overhang: number): Iterable<Placement> {
    const {width, height} = sizeOf(tag);
    if (width > across + overhang || height > down + overhang) return;
    const margin = Math.min(height, down) / 2 - 0.5;
    const lastResorts: Placement[] = [];
    spans ??= spansIn(screenPaths(shape, view), box);
    for (const share of COLUMNS) {
      for (const {y, from, to} of spans) {
        const spare = to - from - width;
        if (spare < (share === 0.5 ? -overhang : SMALLEST)) continue;
        if (y < box.minY + margin || y > box.maxY - margin) continue;
        const x = from + width / 2 + share * spare;
        if (under(x, y) === 'taken') continue;
        const isClear = PROBES.every(
          ([dx, dy]) =>
            under(x + (dx * width) / 2, y + (dy * height) / 2) === 'own',
        );
        if (isClear) yield {tag, centre: {x, y}};
        else lastResorts.push({tag, centre: {x, y}});
      }
    }
    yield* lastResorts;
  }

  const [fullest, ...shorter] = tags();
  if (!fullest) return;
  yield* inside(fullest, -2);
  if (effort === 'insist') {
    // Against the area's edge, so that its colour still shows.
    const {width, height} = sizeOf(fullest);
    const middle = (box.minX + box.maxX) / 2;
    const half = width / 2 + TAG.gap;
    const x = boxesMeet(box, open)
      ? clamp(middle, open.minX + half, open.maxX - half)
      : middle;
    const clear = height / 2 + 3;
    if (down > 4 * clear) yield* inside(fullest, Infinity);
    for (const side of [1, -1]) {
      const edge = side > 0 ? box.maxY : box.minY;
      const y = edge + side * clear;
      // Against a stage that stands on that edge, it would read as the stage's.
      if (
        under(x, y) !== 'own' ||
        under(x, edge - side * TAG.padding) === 'taken'
      )
        continue;
      const isSeen = y > open.minY && y < open.maxY;
      if (isSeen || !boxesMeet(box, open)) yield {tag: fullest, centre: {x, y}};
    }
  }
  for (const tag of shorter)
    yield* inside(tag, isUrgent ? URGENT_OVERHANG : -2);
  // The shortest is mostly padding, which may hang over.
  if (effort !== 'fit')
    yield* inside(shorter.at(-1) ?? fullest, 2 * TAG.padding);
}

export function areaLabel(label: AreaLabel): Label {
  const smallest = label.effort === 'fit' ? TAG.icon : SMALLEST;
  return {
    key: label.key,
    // Most of a large site is too small or out of view, and is passed over here.
    placements(room) {
      const {view, open} = room;
      const own = flatten(label.shape).box;
      const size = Math.max(own.maxX - own.minX, own.maxY - own.minY);
      if (size * worldPixels(view.zoom) < smallest) return [];
      const whole = screenBox(label.shape, view);
      if (!boxesMeet(whole, viewBox(view, 0))) return [];
      const box = boxesMeet(whole, open) ? overlap(whole, open) : whole;
      return placementsIn(box, label, room);
    },
  };
}
