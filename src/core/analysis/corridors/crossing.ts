import {linkSegments} from '../../geometry/closest';
import type {Point} from '../../geometry/frame';
import {nearby} from '../../geometry/nearby';
import {boxOf} from '../../geometry/planar';

/** With a micrometre for the rounding of degrees. */
const CROSSES_WITHIN_M = 0.01 + 1e-6;

/** Gives a place where a barrier's own line meets this one, or null. */
export function createMeetingFinder(
  line: Point[],
): (barrier: Point[]) => Point | null {
  const legs = line.slice(1).map((to, i) => {
    const from = line[i]!;
    return {from, to, box: boxOf([from, to], CROSSES_WITHIN_M)};
  });
  return barrier => {
    for (let i = 1; i < barrier.length; i++) {
      const a = barrier[i - 1]!;
      const b = barrier[i]!;
      for (const leg of nearby(legs, boxOf([a, b]))) {
        const link = linkSegments(legs[leg]!.from, legs[leg]!.to, a, b);
        if (link.length <= CROSSES_WITHIN_M) return link.from;
      }
    }
    return null;
  };
}
