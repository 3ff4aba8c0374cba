import {Clipper, EndType, FillRule, JoinType} from 'clipper2-ts';

import {between, distance, ringsContain} from '../../../geometry/planar';
import {stripPieces} from '../../../geometry/strips';

const UNITS = 1e5;
const toUnits = ring =>
  ring.map(({x, y}) => ({x: Math.round(x * UNITS), y: Math.round(y * UNITS)}));
const past = (from, to, metres) =>
  between(from, to, 1 + metres / distance(from, to));

function withEndsMoved(line, metres) {
  const start = past(line[1], line[0], metres);
  const end = past(line.at(-2), line.at(-1), metres);
  return [start, ...line.slice(1, -1), end];
}

function strip(line, widthM) {
  return Clipper.union(
    stripPieces(line, widthM).map(toUnits),
    FillRule.NonZero,
  );
}

/**
 * Whether a disc can travel the first corridor, found another way: shrink the
 * free ground by its radius, and see whether both ends are still joined.
 */
export function discPasses(
  {corridors: [{line, widthM}], barriers, zones},
  diameterM,
) {
  const obstacles = [
    ...barriers.flatMap(({pieces}) => pieces.map(({ring}) => ring)),
    ...zones.flatMap(({rings}) => rings),
  ].map(toUnits);
  const counted = Clipper.intersect(
    obstacles,
    strip(withEndsMoved(line, -1), widthM),
    FillRule.NonZero,
  );
  const free = Clipper.difference(
    strip(withEndsMoved(line, 2 * widthM), widthM),
    counted,
    FillRule.NonZero,
  );
  const centres = Clipper.inflatePaths(
    free,
    (-diameterM / 2) * UNITS,
    JoinType.Round,
    EndType.Polygon,
    2,
    0.001 * UNITS,
  );
  const ends = toUnits(withEndsMoved(line, widthM));
  return centres.some(
    ring => ringsContain([ring], ends[0]) && ringsContain([ring], ends.at(-1)),
  );
}
