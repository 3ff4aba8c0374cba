import type {Point} from '../../../core/geometry/frame';
import {boxesMeet} from '../../../core/geometry/nearby';
import {ringsContain} from '../../../core/geometry/planar';
import {flatten, screenBox, viewBox} from '../drawing/flatten';
import type {MapShape, Viewport} from '../types';
import {worldPixels} from '../viewport';
import {
  TAG,
  type Label,
  type Placement,
  type SizeOf,
  type Tag,
} from './placeLabels';

/** Heights at which a label is tried, as shares of the zone's own. */
const ROWS = [0.5, 0.36, 0.64, 0.22, 0.78, 0.1, 0.9];
/** A zone that shows smaller than this gets no label, in pixels. */
const SMALLEST = 14;

type Span = {y: number; from: number; to: number};

/** The stretches of one row that lie inside the rings, longest first. */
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
    .flatMap((from, i) => (i % 2 ? [] : [{y, from, to: crossings[i + 1]!}]))
    .sort((a, b) => b.to - b.from - (a.to - a.from));
}

const zoneSpans = new WeakMap<MapShape, Span[]>();

function spansOf(shape: MapShape): Span[] {
  const {paths, box} = flatten(shape);
  const spans =
    zoneSpans.get(shape) ??
    ROWS.flatMap(share =>
      spansAt(paths, box.minY + share * (box.maxY - box.minY)).slice(0, 2),
    );
  zoneSpans.set(shape, spans);
  return spans;
}

function covers(shape: MapShape, point: Point, view: Viewport): boolean {
  const {origin, paths} = flatten(shape);
  const {x, y} = view.toScreen(origin);
  const world = worldPixels(view.zoom);
  return ringsContain(paths, {
    x: (point.x - x) / world,
    y: (point.y - y) / world,
  });
}

type ZoneLabel = {
  key: string;
  shape: MapShape;
  /** Fullest first. Asked for only once the zone is in view. */
  tags: () => Tag[];
  /** The smaller zones that lie over it. A label on one would seem to be theirs. */
  above: () => MapShape[];
  /** Whether the fullest tag is shown even where it does not fit. */
  insist: boolean;
};

export function zoneLabel({key, shape, tags, above, insist}: ZoneLabel): Label {
  let wording: Tag[] | undefined;
  let others: MapShape[] | undefined;

  function* placements(view: Viewport, sizeOf: SizeOf): Iterable<Placement> {
    const box = screenBox(shape, view);
    const [across, down] = [box.maxX - box.minX, box.maxY - box.minY];
    if (!boxesMeet(box, viewBox(view, 0)) || Math.max(across, down) < SMALLEST)
      return;
    const origin = view.toScreen(flatten(shape).origin);
    const world = worldPixels(view.zoom);

    function* inside(tag: Tag, overhang: number): Iterable<Placement> {
      const {width, height} = sizeOf(tag);
      if (width > across + overhang || height > down + overhang) return;
      for (const {y, from, to} of spansOf(shape)) {
        if (width > (to - from) * world + overhang) continue;
        const centre = {
          x: origin.x + ((from + to) / 2) * world,
          y: origin.y + y * world,
        };
        const margin = Math.min(height, down) / 2 - 0.5;
        if (centre.y < box.minY + margin || centre.y > box.maxY - margin)
          continue;
        others ??= above();
        if (!others.some(other => covers(other, centre, view)))
          yield {tag, centre};
      }
    }

    wording ??= tags();
    const [fullest, ...shorter] = wording;
    if (!fullest) return;
    yield* inside(fullest, -2);
    if (insist) {
      // Against the zone's edge, so that its colour still shows.
      const x = (box.minX + box.maxX) / 2;
      const clear = sizeOf(fullest).height / 2 + 3;
      if (down > 4 * clear) yield* inside(fullest, Infinity);
      yield {tag: fullest, centre: {x, y: box.maxY + clear}};
      yield {tag: fullest, centre: {x, y: box.minY - clear}};
    }
    for (const tag of shorter) yield* inside(tag, -2);
    // The shortest is mostly padding, which may hang over.
    yield* inside(shorter.at(-1) ?? fullest, 2 * TAG.padding);
  }
  return {key, placements};
}
