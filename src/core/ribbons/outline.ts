import type {Point} from '../geometry/frame';
import {heading, leftOf, step} from '../geometry/vectors';
import type {Ribbon} from './ribbons';

/** How wide ribbons are drawn, in metres of the drawing's ground. */
export type RibbonScale = {
  /** This flow is drawn `widestM` wide, and others in proportion. */
  flowPpm: number;
  widestM: number;
  /** So that a trickle still shows. */
  thinnestM: number;
};

/** A ring round a ribbon: pointed where it starts, and as wide as its flow from there on. */
export function outlineOf({points}: Ribbon, scale: RibbonScale): Point[] {
  const side = (sign: number): Point[] =>
    points.map((point, i) => {
      const along = heading(points[i - 1] ?? point, points[i + 1] ?? point);
      const widthM = Math.max(
        scale.thinnestM,
        i === 0 ? 0 : (scale.widestM * point.flowPpm) / scale.flowPpm,
      );
      return step(point, leftOf(along), (sign * widthM) / 2);
    });
  return [...side(-1), ...side(1).reverse()];
}
