import type {Box} from '../../../core/geometry/planar';
import type {Position} from '../../../core/plan/records';
import type {IconName} from '../../components/Icon';
import {overlap, viewBox} from '../drawing/flatten';
import type {ScreenPoint, Size, Viewport} from '../types';

/** An icon, a title, a second line, or any of them, on a small plate. */
export type Tag = {
  icon?: IconName;
  title?: string;
  detail?: string;
  fill: string;
  ink: string;
};
export type Placement = {tag: Tag; centre: ScreenPoint};
export type SizeOf = (tag: Tag) => Size;

/** Offers its placements best first; it is left out when none is free. */
export type Label = {
  key: string;
  placements: (view: Viewport, sizeOf: SizeOf) => Iterable<Placement>;
};
export type PlacedLabel = {key: string; tag: Tag; box: Box};

export const TAG = {
  fontSize: 12,
  lineHeight: 15,
  icon: 22,
  padding: 5,
  widest: 140,
};
const GAP = 2;
const MOST_LABELS = 250;

/** In ems, near enough for Rubik. Text that outruns it ends in an ellipsis. */
function textWidth(text: string = ''): number {
  let ems = 0;
  for (const letter of text) {
    if (/[ .,:;'!|ijl·]/.test(letter)) ems += 0.3;
    else if (/[frtI1²/()-]/.test(letter)) ems += 0.48;
    else if (/[mwMW@&%]/.test(letter)) ems += 0.92;
    else if (letter > '\u2000') ems += 1.25;
    else ems += letter === letter.toUpperCase() ? 0.71 : 0.61;
  }
  return ems * TAG.fontSize;
}

const textWidths = new WeakMap<Tag, number>();

function tagSize(tag: Tag, fontScale: number): Size {
  const {icon, title, detail} = tag;
  const text =
    textWidths.get(tag) ??
    Math.min(TAG.widest, Math.max(textWidth(title), textWidth(detail)));
  textWidths.set(tag, text);
  const lines = Number(!!title) + Number(!!detail);
  const side = icon ? TAG.icon : 0;
  return {
    width: side + (lines ? Math.ceil(text * fontScale) + 2 * TAG.padding : 0),
    height: Math.max(side, lines * TAG.lineHeight * fontScale + 4),
  };
}

/** Earlier labels take their pick, and no two overlap. */
export function placeLabels(
  labels: Label[],
  view: Viewport,
  fontScale: number = 1,
): PlacedLabel[] {
  const sizeOf: SizeOf = tag => tagSize(tag, fontScale);
  const seen = viewBox(view, 0);
  const placed: PlacedLabel[] = [];
  for (const {key, placements} of labels) {
    if (placed.length === MOST_LABELS) break;
    for (const {tag, centre} of placements(view, sizeOf)) {
      const {width, height} = sizeOf(tag);
      const around = (gap: number): Box => ({
        minX: centre.x - width / 2 - gap,
        minY: centre.y - height / 2 - gap,
        maxX: centre.x + width / 2 + gap,
        maxY: centre.y + height / 2 + gap,
      });
      const room = around(GAP);
      if (!overlap(room, seen) || placed.some(({box}) => overlap(box, room)))
        continue;
      placed.push({key, tag, box: around(0)});
      break;
    }
  }
  return placed;
}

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
};

export function pointLabel({
  key,
  at,
  tag,
  where,
  coarsest = Infinity,
}: PointLabel): Label {
  function* placements(view: Viewport, sizeOf: SizeOf): Iterable<Placement> {
    const {x, y} = view.toScreen(at);
    const isInView = overlap(
      {minX: x, minY: y, maxX: x, maxY: y},
      viewBox(view, 0),
    );
    if (!isInView || view.metresPerPixel > coarsest) return;
    if (where !== 'beside') yield {tag, centre: {x, y}};
    if (where === 'on') return;
    const {width, height} = sizeOf(tag);
    const clear = TAG.icon + 2 * GAP + 1;
    for (const [across, down] of SIDES) {
      yield {
        tag,
        centre: {
          x: x + (across * (width + clear)) / 2,
          y: y + (down * (height + clear)) / 2,
        },
      };
    }
  }
  return {key, placements};
}
