import {linkSegments} from '../../geometry/closest';
import type {Point} from '../../geometry/frame';
import {nearby} from '../../geometry/nearby';
import {boxOf, type Box} from '../../geometry/planar';
import {createMemo} from '../../memo';
import type {Vertex} from '../mesh/mesh';
import type {Gap} from './gaps';
import type {Layout} from './layout';
import type {ExitWalk} from './zoneWalks';

/** A way round that adds no more than this is taken as part of the shortest walk. */
const SHORT_DETOUR_M = 100;
/** Obstacles with only gaps narrower than this between them count as one. */
const JOINED_M = 5;
const TOUCH_M = 1e-3;
const MOST_AVOIDED = 8;
const MOST_COMPARED = 4;

export const meetsGap = (points: Point[], {a, b}: Gap): boolean =>
  points.some(
    (to, i) => i > 0 && linkSegments(points[i - 1]!, to, a, b).length < TOUCH_M,
  );

function gapsBetweenLargeObstacles({gaps}: Layout): Gap[] {
  const sizes = new Map<Vertex, boolean>();
  function isLarge(start: Vertex): boolean {
    if (sizes.has(start)) return sizes.get(start)!;
    const joined = new Set([start]);
    joined.forEach(vertex => {
      let {edge} = vertex;
      do {
        if (edge.wall || (edge.gap >= 0 && gaps[edge.gap]!.widthM < JOINED_M)) {
          joined.add(edge.next.from);
        }
        edge = edge.next.next.twin!;
      } while (edge !== vertex.edge);
    });
    const {minX, minY, maxX, maxY} = boxOf(Array.from(joined));
    const large = Math.hypot(maxX - minX, maxY - minY) > SHORT_DETOUR_M;
    joined.forEach(vertex => sizes.set(vertex, large));
    return large;
  }
  return gaps.filter(({edge}) => isLarge(edge.from) && isLarge(edge.next.from));
}

const longGaps = createMemo<{gap: Gap; box: Box}[]>();
const met = createMemo<Gap[]>();

/** The gaps on a measured walk that may have only a long way round, narrowest first. */
export function longGapsOn(layout: Layout, walk: ExitWalk): Gap[] {
  const all = longGaps.get([layout], () =>
    gapsBetweenLargeObstacles(layout).map(gap => ({
      gap,
      box: boxOf([gap.a, gap.b], TOUCH_M),
    })),
  );
  if (all.length === 0) return [];
  return met.get([walk], () => {
    const points = walk.points();
    const found = points.slice(1).flatMap((to, i) => {
      const leg = [points[i]!, to];
      return nearby(all, boxOf(leg)).filter(index =>
        meetsGap(leg, all[index]!.gap),
      );
    });
    return Array.from(new Set(found))
      .sort((a, b) => a - b)
      .map(index => all[index]!.gap);
  });
}

/** A walk that is only this short for those who pass one of `gaps`, if it names any. */
export type Tier = {walk: ExitWalk; gaps: Gap[]};

/** `isOneOfMany` when the search gave up, with near ways round still to try. */
type WaysRound = {tiers: Tier[]; isOneOfMany: boolean};

const known = createMemo<WaysRound>();

/** The shortest walk, then each much longer one that stays out of the gaps before. */
export function waysRound(layout: Layout, shortest: ExitWalk): WaysRound {
  return known.get([shortest], () => {
    const found: Tier[] = [{walk: shortest, gaps: []}];
    const avoided: Gap[] = [];
    for (let current = shortest; avoided.length < MOST_AVOIDED;) {
      const tier = found[found.length - 1]!;
      const isLong = ({walk}: {walk: ExitWalk}): boolean =>
        walk.lengthM > tier.walk.lengthM + SHORT_DETOUR_M;
      // A gap with no way round at all is for the rooms to deal with.
      const ways = longGapsOn(layout, current)
        .filter(gap => !avoided.includes(gap))
        .slice(0, MOST_COMPARED)
        .flatMap(gap => {
          const walk = shortest.avoiding([...avoided, gap]);
          return walk ? {gap, walk} : [];
        });
      const way = ways.find(isLong) ?? ways[0];
      if (!way) break;
      avoided.push(way.gap);
      tier.gaps.push(way.gap);
      current = way.walk;
      if (isLong(way)) found.push({walk: current, gaps: []});
    }
    found[found.length - 1]!.gaps = [];
    return {tiers: found, isOneOfMany: avoided.length > MOST_AVOIDED / 2};
  });
}
