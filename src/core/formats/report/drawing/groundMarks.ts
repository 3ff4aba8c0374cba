import {byLook, type Drawn} from '../../../objects/drawing';
import type {Mark} from '../model';
import {inkOf, pathMark} from './inks';
import {areaPath, linePath, type Sheet} from './sheet';

/** The ground that the objects cover: one path for all that look alike. */
export function groundMarks(drawing: Drawn[], sheet: Sheet): Mark[] {
  return byLook(drawing).flatMap(({look, objects}) => {
    const covers = objects.map(({cover}) => cover);
    const areas = covers.flatMap(({polygons}) =>
      polygons.map(rings => areaPath(rings, sheet)),
    );
    const area = pathMark(areas.join(''), inkOf(look.area));
    if (!look.line) return [area];
    const lines = covers.flatMap(({lines}) =>
      lines.map(line => linePath(line, sheet)),
    );
    return [area, pathMark(lines.join(''), inkOf(look.line))];
  });
}
