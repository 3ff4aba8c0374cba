import {defineMessages} from '@formatjs/intl';

import {foreshortening, frameAt, type Point} from '../geometry/frame';
import type {Position} from '../geometry/shapes';
import {LIMITS} from './fieldRules';
import {PlanProblem} from './problem';

const m = defineMessages({
  objects: {
    id: 'limit.objects',
    defaultMessage: 'A project can hold at most {limit, number} objects',
  },
  points: {
    id: 'limit.points',
    defaultMessage: 'A project can hold at most {limit, number} points',
  },
  across: {
    id: 'limit.across',
    defaultMessage: 'A project can be at most {limit} across',
  },
});

/** Measuring in this many directions misses a span by at most 0.1 %. */
const DIRECTIONS = 36;

export function checkCounts(counts: {
  objects?: number;
  points?: number;
}): PlanProblem | null {
  for (const kind of ['objects', 'points'] as const) {
    if ((counts[kind] ?? 0) > LIMITS[kind]) {
      return new PlanProblem(m[kind], {limit: LIMITS[kind]});
    }
  }
  return null;
}

function widestSpan(points: Point[], radiiM: number[]): number {
  let widest = 0;
  for (let step = 0; step < DIRECTIONS; step++) {
    const dx = Math.cos((Math.PI * step) / DIRECTIONS);
    const dy = Math.sin((Math.PI * step) / DIRECTIONS);
    let low = Infinity;
    let high = -Infinity;
    points.forEach(({x, y}, i) => {
      low = Math.min(low, x * dx + y * dy - (radiiM[i] ?? 0));
      high = Math.max(high, x * dx + y * dy + (radiiM[i] ?? 0));
    });
    widest = Math.max(widest, high - low);
  }
  return widest;
}

/** How far these discs reach from the centre of the first. */
export function reachOf(centres: Position[], radiiM: number[] = []): number {
  const frame = frameAt(centres[0] ?? [0, 0]);
  return centres.reduce((reach, at, i) => {
    // The frame folds the far side of Earth back onto the near one.
    if (foreshortening(frame.origin, at) <= 0) return Infinity;
    const {x, y} = frame.toPoint(at);
    return Math.max(reach, Math.sqrt(x * x + y * y) + (radiiM[i] ?? 0));
  }, 0);
}

/** Each position may be the centre of a disc, with its radius at that index. */
export function checkAcross(
  positions: Position[],
  radiiM: number[] = [],
): PlanProblem | null {
  const reach = reachOf(positions, radiiM);
  const fits =
    2 * reach <= LIMITS.acrossM ||
    (reach <= LIMITS.acrossM &&
      widestSpan(positions.map(frameAt(positions[0]!).toPoint), radiiM) <=
        LIMITS.acrossM);
  return fits
    ? null
    : new PlanProblem(m.across, {
        limit: {quantity: 'span', value: LIMITS.acrossM},
      });
}
