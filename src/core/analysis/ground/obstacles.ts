import {grown, withoutThinParts} from '../../geometry/clip';
import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {boxOf} from '../../geometry/planar';
import {simplified} from '../../geometry/simplify';
import {createMemo} from '../../memo';
import {withoutAreas, type Area} from './area';
import {stripOf, type Outline, type SiteShapes, type Strip} from './shapes';

/** What people walk round. An obstacle that an edit left alone is the same object. */
export type Obstacles = {
  barriers: Strip[];
  /** Structures, and the holes in zones that no other zone fills. */
  solids: Area[];
  stages: Area[];
};

/** Anything thinner could vanish on the mesh's grid. */
const THINNEST_M = 0.01;
/** A line of more points is walked round in outline, made thick enough to hold them all. */
const FINE_POINTS = 256;
const MOST_POINTS = 2000;
const OUTLINE_TOLERANCES_M = [0.002, 0.01, 0.04, 0.16];

function inOutline(line: Point[]): {line: Point[]; offM: number} {
  let outline = {line, offM: 0};
  if (line.length <= FINE_POINTS) return outline;
  for (const offM of OUTLINE_TOLERANCES_M) {
    outline = {line: simplified(line, offM), offM};
    if (outline.line.length <= MOST_POINTS) break;
  }
  return outline;
}

const strips = createMemo<Strip>();

/** The strip with few enough corners to walk round. It holds all of the original. */
export function barrierFor(strip: Strip): Strip {
  if (strip.line.length <= FINE_POINTS && strip.widthM >= THINNEST_M) {
    return strip;
  }
  return strips.get([strip], () => {
    const {line, offM} = inOutline(strip.line);
    return stripOf(line, Math.max(THINNEST_M, strip.widthM) + 2 * offM);
  });
}

const areas = createMemo<Area>();

/** The area with few enough corners to walk round. It holds all of the original. */
export function areaFor(area: Area): Area {
  if (area.rings.every(ring => ring.length <= FINE_POINTS)) return area;
  return areas.get([area], () => {
    const outlines = area.rings.map(ring => inOutline([...ring, ring[0]!]));
    const rings = grown(
      outlines.map(({line}) => line.slice(1)),
      Math.max(...outlines.map(({offM}) => offM)),
    );
    return {rings, box: boxOf(rings.flat())};
  });
}

const holes = createMemo<Area[]>();

function unfilledHoles(zone: Outline, zones: Outline[]): Area[] {
  if (zone.rings.length === 1) return [];
  const others = itemsNear(zones, zone.box).filter(other => other !== zone);
  return holes.get([zone, ...others], () =>
    zone.rings.slice(1).flatMap(hole => {
      const box = boxOf(hole);
      const filling = itemsNear(others, box);
      const rings = withoutAreas([[...hole].reverse()], filling);
      // A zone drawn along a hole's edge leaves hairlines, which are no walls.
      const solid =
        filling.length > 0 ? withoutThinParts(rings, THINNEST_M) : rings;
      return solid.length > 0 ? {rings: solid, box} : [];
    }),
  );
}

const known = createMemo<Obstacles>();

export function obstaclesOf(shapes: SiteShapes): Obstacles {
  const {zones, structures, barriers} = shapes;
  return known.get([zones, structures, barriers], () => ({
    barriers: barriers.filter(({blocksFlow}) => blocksFlow).map(barrierFor),
    solids: [
      ...structures,
      ...zones.flatMap(zone => unfilledHoles(zone, zones)),
    ].map(areaFor),
    stages: zones.filter(({isStage}) => isStage).map(areaFor),
  }));
}
