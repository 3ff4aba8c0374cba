import {Clipper, ClipType, EndType, FillRule, JoinType} from 'clipper2-ts';

import type {Point} from './frame';
import {ringsContain, signedArea} from './planar';

/**
 * Open rings in metres: outlines anticlockwise, holes clockwise. Outlines given
 * to an operation may overlap; those that it returns do not.
 */
export type Region = Point[][];

// At 0.1 mm, a turned 600 m² rectangle reads 599.99.
const UNITS_PER_M = 1e6;

/** Runs a Clipper operation in whole micrometres round the subject's first point. */
function inUnits(
  subject: Region,
  operate: (toUnits: (region: Region) => Region) => Region,
): Region {
  const first = subject[0]?.[0];
  if (!first) return [];
  // Small whole numbers keep Clipper off its slow, big-integer arithmetic.
  const x0 = Math.round(first.x);
  const y0 = Math.round(first.y);
  const ringInUnits = (ring: Point[]): Point[] =>
    ring.map(({x, y}) => ({
      x: Math.round((x - x0) * UNITS_PER_M),
      y: Math.round((y - y0) * UNITS_PER_M),
    }));
  return operate(region => region.map(ringInUnits)).map(ring =>
    ring.map(({x, y}) => ({x: x0 + x / UNITS_PER_M, y: y0 + y / UNITS_PER_M})),
  );
}

function combine(type: ClipType, subject: Region, clip: Region): Region {
  return inUnits(subject, toUnits =>
    Clipper.booleanOp(type, toUnits(subject), toUnits(clip), FillRule.NonZero),
  );
}

/** Moves every edge outward, or inward for a negative distance. */
export function grown(region: Region, byM: number): Region {
  return inUnits(region, toUnits =>
    Clipper.inflatePaths(
      toUnits(region),
      byM * UNITS_PER_M,
      JoinType.Miter,
      EndType.Polygon,
    ),
  );
}

/** The region less all that is thinner than twice this radius. */
export const withoutThinParts = (region: Region, radiusM: number): Region =>
  grown(grown(region, -radiusM), radiusM);

export function union(region: Region): Region {
  return combine(ClipType.Union, region, []);
}

export function difference(region: Region, removed: Region): Region {
  return combine(ClipType.Difference, region, removed);
}

export function intersection(a: Region, b: Region): Region {
  return combine(ClipType.Intersection, a, b);
}

/** The outlines must not overlap. */
export function regionArea(region: Region): number {
  let area = 0;
  for (let i = 0; i < region.length; i++) area += signedArea(region[i]!);
  return area;
}

/** Each outline, with the holes that lie in it and in no smaller one. Rings up to `speckM2` are left out. */
export function polygonsOf(region: Region, speckM2 = 0): Region[] {
  const polygons = region
    .filter(ring => signedArea(ring) > speckM2)
    .sort((a, b) => signedArea(a) - signedArea(b))
    .map(ring => [ring]);
  for (const hole of region.filter(ring => signedArea(ring) < -speckM2)) {
    polygons
      .find(([outline]) => ringsContain([outline!], hole[0]!))
      ?.push(hole);
  }
  return polygons;
}
