import {obstaclesOf} from '../analysis/ground/obstacles';
import type {SiteShapes} from '../analysis/ground/shapes';
import {linkSegments} from '../geometry/closest';
import type {Point} from '../geometry/frame';
import {itemsNear} from '../geometry/nearby';
import {
  between,
  boxOf,
  distance,
  nearestOnSegment,
  ringsContain,
  turn,
} from '../geometry/planar';

/** Where a ribbon may be drawn once it leaves the routes that it stands for. */
export type OpenGround = {
  /** Whether the line meets no obstacle, and passes no opening that counts as closed. */
  isClear: (a: Point, b: Point) => boolean;
  /** For points near this one, the distance to the nearest obstacle, up to `mostM`. */
  roomNear: (at: Point, mostM: number) => ((point: Point) => number) | null;
};

/** An opening under this counts as closed. */
const CLOSED_M = 0.5;
/** A line may end on an obstacle's corner. Under half the thinnest barrier. */
const TOUCH_M = 0.003;

export function openGroundOf(shapes: SiteShapes): OpenGround {
  const {barriers, solids, stages} = obstaclesOf(shapes);
  const areas = [
    ...barriers.flatMap(({pieces}) =>
      pieces.map(({ring, box}) => ({rings: [ring], box})),
    ),
    ...solids,
    ...stages,
  ];
  const walls = areas
    .flatMap(({rings}) => rings)
    .flatMap(ring =>
      ring.map((to, i) => {
        const from = ring.at(i - 1)!;
        return {from, to, box: boxOf([from, to])};
      }),
    );

  function isClear(start: Point, end: Point): boolean {
    const lengthM = distance(start, end);
    if (lengthM <= 2 * TOUCH_M) return true;
    const a = between(start, end, TOUCH_M / lengthM);
    const b = between(end, start, TOUCH_M / lengthM);
    let [leftM, rightM] = [Infinity, Infinity];
    for (const {from, to} of itemsNear(walls, boxOf([a, b], CLOSED_M))) {
      const fromOffM = turn(a, b, from) / lengthM;
      const toOffM = turn(a, b, to) / lengthM;
      if (Math.min(fromOffM, toOffM) > CLOSED_M) continue;
      if (Math.max(fromOffM, toOffM) < -CLOSED_M) continue;
      const link = linkSegments(a, b, from, to);
      if (link.length < 1e-6) return false;
      // A wall that is nearest to an end is not passed.
      if (link.from === a || link.from === b) continue;
      if (turn(a, b, link.to) > 0) leftM = Math.min(leftM, link.length);
      else rightM = Math.min(rightM, link.length);
    }
    return (
      leftM + rightM >= CLOSED_M &&
      !itemsNear(areas, boxOf([a])).some(({rings}) => ringsContain(rings, a))
    );
  }

  function roomNear(
    at: Point,
    mostM: number,
  ): ReturnType<OpenGround['roomNear']> {
    const near = itemsNear(walls, boxOf([at], 2 * mostM));
    if (near.length === 0) return null;
    return point =>
      near.reduce(
        (leastM, {from, to}) =>
          Math.min(leastM, distance(point, nearestOnSegment(point, from, to))),
        mostM,
      );
  }

  return {isClear, roomNear};
}
