import {boxWithin} from '../../../core/geometry/boxWithin';
import {boxesMeet} from '../../../core/geometry/nearby';
import type {Box} from '../../../core/geometry/planar';
import {viewBox} from '../drawing/flatten';
import type {Label, Size, Tag, Viewport} from '../types';

export type PlacedLabel = {key: string; tag: Tag; box: Box};

export const TAG = {
  fontSize: 12,
  lineHeight: 15,
  icon: 22,
  padding: 5,
  gap: 2,
  widest: 140,
  narrow: 56,
};
const MOST_LABELS = 250;
/** How much wider bold type runs. */
const BOLD = 1.06;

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
  const {icon, title, detail, note} = tag;
  const text =
    textWidths.get(tag) ??
    Math.max(
      Math.min(tag.narrow ? TAG.narrow : TAG.widest, textWidth(title)),
      textWidth(detail),
      textWidth(note) * BOLD,
    );
  textWidths.set(tag, text);
  const lines = Number(!!title) + Number(!!detail) + Number(!!note);
  const side = icon ? TAG.icon : 0;
  return {
    width: side + (lines ? Math.ceil(text * fontScale) + 2 * TAG.padding : 0),
    height: Math.max(side, lines * TAG.lineHeight * fontScale + 4),
  };
}

/** Earlier labels take their pick, no two overlap, and neither the edge of `open` nor what is `covered` cuts any words. */
export function placeLabels(
  labels: Label[],
  view: Viewport,
  fontScale: number = 1,
  open: Box = viewBox(view, 0),
  covered: Box[] = [],
): PlacedLabel[] {
  const sizeOf = (tag: Tag): Size => tagSize(tag, fontScale);
  const seen = viewBox(view, 0);
  const placed: PlacedLabel[] = [];
  const reserved: Box[] = [];
  for (const {key, placements, reserves} of labels) {
    if (reserves) reserved.push(...reserves(view));
    if (placed.length === MOST_LABELS) break;
    for (const {tag, centre} of placements({view, open, sizeOf})) {
      const {width, height} = sizeOf(tag);
      const around = (gap: number): Box => ({
        minX: centre.x - width / 2 - gap,
        minY: centre.y - height / 2 - gap,
        maxX: centre.x + width / 2 + gap,
        maxY: centre.y + height / 2 + gap,
      });
      const room = around(TAG.gap);
      if (
        !boxesMeet(room, seen) ||
        placed.some(({box}) => boxesMeet(box, room))
      )
        continue;
      if (reserved.some(box => boxesMeet(box, room))) continue;
      const isCut =
        (boxesMeet(around(0), open) && !boxWithin(around(0), open)) ||
        covered.some(box => boxesMeet(around(0), box));
      if (isCut && (tag.title || tag.detail)) continue;
      placed.push({key, tag, box: around(0)});
      break;
    }
  }
  return placed;
}
