import type {Point} from '../../../geometry/frame';
import {signedArea, type Box} from '../../../geometry/planar';
import type {Position} from '../../../plan/records';
import {rounded} from './inks';

/** From the ground to the drawing, where y runs down the page. */
export type Sheet = {
  toSheet: (position: Position) => Point;
  /** The site's own box, which may be much narrower than the sheet. */
  site: Box;
  unitsPerMetre: number;
};

const through = (points: Point[]): string =>
  `M${points.map(({x, y}) => `${rounded(x)} ${rounded(y)}`).join('L')}`;

export const linePath = (line: Position[], {toSheet}: Sheet): string =>
  through(line.map(toSheet));

/** Outlines wind one way and holes the other, so that areas can share a path. */
export function areaPath(rings: Position[][], {toSheet}: Sheet): string {
  return rings
    .map((positions, i) => {
      const ring = positions.map(toSheet);
      const isBackwards = signedArea(ring) < 0 !== (i === 0);
      return `${through(isBackwards ? ring.reverse() : ring)}z`;
    })
    .join('');
}
