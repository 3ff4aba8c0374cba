import {placeOn, trackOf} from '../geometry/track';
import {putRecord, removeRecord} from '../plan/edits';
import type {Barrier, Plan, Position} from '../plan/records';
import type {End} from './barrierEnds';
import type {Gap} from './gap';
import {edgesOf, toCoordinates, toPath} from './paths';

/** A point this near the line between its neighbours is no corner. */
const STRAIGHT_M = 0.001;

const LOST_IN_JOINING = [
  'name',
  'heightM',
  'thicknessM',
  'blocksFlow',
] as const satisfies (keyof Barrier)[];

/** Whether the gap lies between two ends that can become one barrier, with nothing lost. */
export const isJoinable = ({facing}: Gap): boolean =>
  !!facing &&
  LOST_IN_JOINING.every(
    key => facing[0].barrier[key] === facing[1].barrier[key],
  );

const endingAt = ({barrier: {geometry}, isLast}: End): Position[] =>
  isLast ? geometry.coordinates : [...geometry.coordinates].reverse();

function withoutIfStraight(line: Position[], point: Position): Position[] {
  const path = toPath(line);
  const edges = edgesOf(path);
  const [before] = edges.find(([, to]) => to === point)!;
  const [, after] = edges.find(([from]) => from === point)!;
  if (placeOn(trackOf([before, after]), point).offM > STRAIGHT_M) return line;
  const corners = path.corners.filter(corner => corner !== point);
  return toCoordinates({...path, corners});
}

/** Makes one barrier of two ends, with their gap as an entry. What stands on the ground is the same. */
export function joinEnds(plan: Plan, gap: Gap): Plan {
  const [own, other] = gap.facing!;
  const {barrier, id, at, line} = gap;
  const isLoop = other.barrier === barrier;
  const joined = [own.tip, other.tip].reduce(withoutIfStraight, [
    ...endingAt(own),
    ...line.slice(1, -1),
    ...(isLoop ? [other.tip] : [...endingAt(other)].reverse()),
  ]);
  const rest = isLoop ? plan : removeRecord(plan, 'barriers', other.barrier.id);
  const kept = rest.barriers.find(one => one.id === barrier.id)!;
  return putRecord(rest, 'barriers', {
    ...kept,
    geometry: {
      type: 'LineString',
      coordinates: own.isLast ? joined : joined.reverse(),
    },
    gaps: [
      ...(barrier.gaps ?? []),
      ...((!isLoop && other.barrier.gaps) || []),
      {id, at, widthM: trackOf(line).lengthM},
    ],
  });
}
