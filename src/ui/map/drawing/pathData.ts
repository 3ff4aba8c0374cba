import type {Point} from '../../../core/geometry/frame';

/** In quarters of a pixel. From afar, most points fall on the pixel of the last. */
const SHORTEST_STEP = 4;
const QUARTERS = ['', '.25', '.5', '.75'];

/** Printing fractions the usual way would be most of a redraw. */
function pixels(quarters: number): string {
  const size = Math.abs(quarters);
  return `${quarters < 0 ? '-' : ''}${size >> 2}${QUARTERS[size & 3]}`;
}

export const moveTo = ({x, y}: Point): string =>
  `M${pixels(Math.round(4 * x))} ${pixels(Math.round(4 * y))}`;

/** SVG path data in steps from the pen, so that it holds wherever the pen is put. */
export function relativePath(
  paths: Point[][],
  scale: number,
  isClosed: boolean,
): string {
  let d = '';
  let penX = 0;
  let penY = 0;
  for (const path of paths) {
    for (let i = 0; i < path.length; i++) {
      const dx = Math.round(4 * scale * path[i]!.x) - penX;
      const dy = Math.round(4 * scale * path[i]!.y) - penY;
      const isEnd = i === 0 || i === path.length - 1;
      if (!isEnd && Math.abs(dx) + Math.abs(dy) < SHORTEST_STEP) continue;
      d += `${i === 0 ? 'm' : 'l'}${pixels(dx)} ${pixels(dy)}`;
      penX += dx;
      penY += dy;
    }
    if (isClosed && path[0]) {
      d += 'z';
      penX = Math.round(4 * scale * path[0].x);
      penY = Math.round(4 * scale * path[0].y);
    }
  }
  return d;
}
