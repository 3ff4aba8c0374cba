import {boxesMeet} from '../../../geometry/nearby';
import type {Point} from '../../../geometry/frame';
import type {Box} from '../../../geometry/planar';
import {PAPER} from '../../../text/colours';
import type {Mark} from '../model';
import {FONT_SIZE, pathMark, rounded, textMark} from './inks';

/** One way to write a label, centred on a place. */
export type Placing = {text: string; at: Point};

const HEIGHT = FONT_SIZE + 2;

/** A generous guess: the font is whichever the printer has. */
export const labelWidth = (text: string): number =>
  text.length * FONT_SIZE * 0.56 + 4;

/** Writes each label in its first free place, and drops one that has none. */
export function placeLabels(labels: Placing[][], sheet: Box): Mark[] {
  const taken: Box[] = [];
  return labels.flatMap(placings => {
    for (const {text, at} of placings) {
      const width = rounded(labelWidth(text));
      const minX = rounded(at.x - width / 2);
      const minY = rounded(at.y - HEIGHT / 2);
      const box = {minX, minY, maxX: minX + width, maxY: minY + HEIGHT};
      if (minX < sheet.minX || box.maxX > sheet.maxX) continue;
      if (taken.some(other => boxesMeet(box, other))) continue;
      taken.push(box);
      return [
        pathMark(`M${minX} ${minY}h${width}v${HEIGHT}h${-width}z`, {
          fill: PAPER.ground,
          fillOpacity: 0.8,
        }),
        textMark(at.x, at.y + FONT_SIZE * 0.35, text),
      ];
    }
    return [];
  });
}

/** Places beside a marker: first the side that faces away from the middle. */
export function beside(text: string, at: Point, middle: Point): Placing[] {
  const dx = labelWidth(text) / 2 + 6;
  const dy = HEIGHT / 2 + 6;
  const outward = ({x, y}: Point): number =>
    (Math.sign(x) * (at.x - middle.x)) / middle.x +
    (Math.sign(y) * (at.y - middle.y)) / middle.y;
  return [
    {x: dx, y: 0},
    {x: -dx, y: 0},
    {x: 0, y: -dy},
    {x: 0, y: dy},
  ]
    .sort((a, b) => outward(b) - outward(a))
    .map(({x, y}) => ({text, at: {x: at.x + x, y: at.y + y}}));
}
