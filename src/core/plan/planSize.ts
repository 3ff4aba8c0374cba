import {sumOf} from '../lists';
import {sameItems} from '../memo';
import {LIMITS} from './fieldRules';
import {checkAcross, checkCounts, reachOf} from './limits';
import type {PlanProblem} from './problem';
import {
  OBJECT_LISTS,
  type ObjectList,
  type Plan,
  type Position,
  type RecordOf,
} from './records';

type Extent = {positions: Position[]; radiusM: number; reachM: number};
const extents = new WeakMap<object, Extent>();

function positionsOf(record: RecordOf<ObjectList>): Position[] {
  if ('point' in record) return [record.point.coordinates];
  if (!('shape' in record)) return record.geometry.coordinates;
  return record.shape === 'circle'
    ? [[record.centre.lng, record.centre.lat]]
    : record.geometry.coordinates.flatMap(ring => ring.slice(1));
}

function extentOf(record: RecordOf<ObjectList>): Extent {
  const isCircle = 'shape' in record && record.shape === 'circle';
  const key = !isCircle && 'geometry' in record ? record.geometry : record;
  let extent = extents.get(key);
  if (!extent) {
    const positions = positionsOf(record);
    const radiusM = isCircle ? record.radiusM : 0;
    extent = {positions, radiusM, reachM: reachOf(positions) + radiusM};
    extents.set(key, extent);
  }
  return extent;
}

/** True only if no object has been added, removed, moved or reshaped. */
export const sameExtents = (a: Plan, b: Plan): boolean =>
  OBJECT_LISTS.every(
    list =>
      a[list] === b[list] ||
      sameItems(a[list].map(extentOf), b[list].map(extentOf)),
  );

/** The size limits of a plan whose records are each valid. */
export function checkLimits(plan: Plan): PlanProblem | null {
  const all = OBJECT_LISTS.flatMap(list => plan[list].map(extentOf));
  const points = sumOf(all, ({positions}) => positions.length);
  const problem = checkCounts({objects: all.length, points});
  if (problem) return problem;
  // A disc round each object settles it for all but the very widest sites.
  const roughReach = reachOf(
    all.map(({positions}) => positions[0]!),
    all.map(({reachM}) => reachM),
  );
  if (2 * roughReach <= LIMITS.acrossM) return null;
  return checkAcross(
    all.flatMap(({positions}) => positions),
    all.flatMap(({positions, radiusM}) => positions.map(() => radiusM)),
  );
}
