import type {Point} from '../../../geometry/frame';
import type {Look, Marker, Paint} from '../../../objects/look';
import {PAPER} from '../../../text/colours';
import type {Mark} from '../model';

type Ink = Mark['attributes'];

/** Paper holds finer lines than a screen. */
const LINE_SCALE = 0.6;

export function inkOf({
  fill = 'none',
  stroke,
  strokeWidth = 1,
  dash,
}: Paint): Ink {
  if (!stroke) return {fill};
  const ink: Ink = {
    fill,
    stroke,
    strokeWidth: rounded(strokeWidth * LINE_SCALE),
    strokeLinejoin: 'round',
  };
  if (dash)
    ink.strokeDasharray = dash
      .map(length => rounded(length * LINE_SCALE))
      .join(' ');
  return ink;
}

/** Two decimals of a unit are finer than any printer. */
export const rounded = (value: number): number => Math.round(value * 100) / 100;

export const pathMark = (d: string, ink: Ink): Mark => ({
  tag: 'path',
  attributes: {d, ...ink},
});

export const circleMark = (
  x: number,
  y: number,
  r: number,
  ink: Ink,
): Mark => ({
  tag: 'circle',
  attributes: {cx: rounded(x), cy: rounded(y), r, ...ink},
});

/** Half the width of a marker's symbol. */
export const MARKER_RADIUS = 5;

/** Symbols differ in shape as well as colour, for black and white printers. */
export function markerMark(
  {x, y}: Point,
  {symbol}: Marker,
  {colour}: Look,
): Mark {
  const ink = {fill: colour, stroke: PAPER.ground, strokeWidth: 1};
  const r = MARKER_RADIUS;
  const from = (dx: number, dy: number): string =>
    `M${rounded(x + dx)} ${rounded(y + dy)}`;
  switch (symbol) {
    case 'disc':
      return circleMark(x, y, r - 0.5, ink);
    case 'ring':
      return circleMark(x, y, r - 1.5, {
        fill: PAPER.ground,
        stroke: colour,
        strokeWidth: 1.5,
      });
    case 'square':
      return pathMark(
        `${from(1 - r, 1 - r)}h${2 * r - 2}v${2 * r - 2}h${2 - 2 * r}z`,
        ink,
      );
    case 'diamond':
      return pathMark(`${from(0, -r)}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`, ink);
  }
}

export const FONT_SIZE = 10;

export const textMark = (
  x: number,
  y: number,
  text: string,
  ink: Ink = {},
): Mark => ({
  tag: 'text',
  text,
  attributes: {
    x: rounded(x),
    y: rounded(y),
    fontSize: FONT_SIZE,
    textAnchor: 'middle',
    fill: PAPER.text,
    ...ink,
  },
});
