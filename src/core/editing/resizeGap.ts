import {IN_GAP_M} from '../analysis/paths/gaps';
import {frameAt} from '../geometry/frame';
import {placeOn, trackOf} from '../geometry/track';
import {dot, heading, ORIGIN} from '../geometry/vectors';
import {findRecord, putRecord} from '../plan/edits';
import {PlanProblem} from '../plan/problem';
import type {Barrier, Plan, Position} from '../plan/records';
import type {End} from './barrierEnds';
import {findGap, gapsNear, refOf, type Gap} from './gap';
import {gapWords, openGap} from './gapCut';
import {isJoinable, joinEnds} from './joinEnds';
import {metresBetween, towards} from './paths';

const SHORTEST_EDGE_M = 0.01;
const CLOSE_ENOUGH_M = 0.0005;
const MOST_TRIES = 8;

/** The gap, and any that goes through a second fence on the same line. */
const gapsThrough = (plan: Plan, {at, barrier}: Gap): Gap[] =>
  gapsNear(plan, at, barrier.thicknessM).filter(
    other => metresBetween(at, other.at) < barrier.thicknessM,
  );

const withLine = (barrier: Barrier, coordinates: Position[]): Barrier => ({
  ...barrier,
  geometry: {type: 'LineString', coordinates},
});

function drawBack(plan: Plan, {barrier, isLast}: End, metres: number): Plan {
  const now = findRecord(plan, 'barriers', barrier.id)!;
  const coordinates = [...now.geometry.coordinates];
  const tip = isLast ? coordinates.length - 1 : 0;
  const from = coordinates[isLast ? tip - 1 : 1]!;
  const leftM = metresBetween(from, coordinates[tip]!) - metres;
  if (leftM < SHORTEST_EDGE_M) throw new PlanProblem(gapWords.tooShort);
  coordinates[tip] = towards(from, coordinates[tip]!, leftM);
  return putRecord(plan, 'barriers', withLine(now, coordinates));
}

/** For two barriers that differ, and so stay two. Ends at an angle take a few tries. */
function moveEnds(plan: Plan, gap: Gap, to: Position, widthM: number): Plan {
  const ends = gapsThrough(plan, gap).flatMap(({facing}) => facing?.[0] ?? []);
  const {toPoint} = frameAt(gap.at);
  let next = ends.reduce((moved, end) => {
    const backwards = heading(ORIGIN, toPoint(end.tip));
    return drawBack(moved, end, dot(toPoint(to), backwards));
  }, plan);
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const shortM = widthM - (findGap(next, refOf(gap))?.widthM ?? widthM);
    if (Math.abs(shortM) < CLOSE_ENOUGH_M) break;
    next = ends.reduce((moved, end) => drawBack(moved, end, shortM / 2), next);
  }
  return next;
}

const staysTwo = (gap: Gap): boolean => !!gap.facing && !isJoinable(gap);

function closeOne(plan: Plan, gap: Gap): Plan {
  const {barrier, facing, line, id} = gap;
  if (staysTwo(gap)) {
    const {coordinates} = barrier.geometry;
    const more = line.slice(1);
    const longer = facing![0].isLast
      ? [...coordinates, ...more]
      : [...more.reverse(), ...coordinates];
    return putRecord(plan, 'barriers', withLine(barrier, longer));
  }
  const joined = facing ? joinEnds(plan, gap) : plan;
  const {gaps, ...whole} = findRecord(joined, 'barriers', barrier.id)!;
  const left = gaps!.filter(other => other.id !== id);
  return putRecord(
    joined,
    'barriers',
    left.length > 0 ? {...whole, gaps: left} : whole,
  );
}

/** An exit that stood in it is then a gate. */
export function closeGap(plan: Plan, gap: Gap): Plan {
  const closed = closeOne(plan, gap);
  const [other] = gapsThrough(closed, gap);
  return other ? closeGap(closed, other) : closed;
}

/** Exits and congestion points that stand in a gap keep their distance from its middle. */
function bringAlong(plan: Plan, from: Gap, to: Gap): Plan {
  if (metresBetween(from.at, to.at) < CLOSE_ENOUGH_M) return plan;
  const old = trackOf(from.line);
  let next = plan;
  for (const list of ['exits', 'congestionPoints'] as const) {
    for (const record of plan[list]) {
      const {stationM, offM} = placeOn(old, record.point.coordinates);
      if (offM > IN_GAP_M || stationM <= 0 || stationM >= old.lengthM) continue;
      const alongM = stationM - old.lengthM / 2;
      const side = to.line.at(alongM < 0 ? 0 : -1)!;
      const awayM = Math.min(Math.abs(alongM), to.widthM / 2);
      const coordinates = towards(to.at, side, awayM);
      next = putRecord(next, list, {
        ...record,
        point: {type: 'Point', coordinates},
      });
    }
  }
  return next;
}

/**
 * Gives a gap another place on its barrier, another clear width, or both. It keeps its `refOf`.
 * @throws PlanProblem when it does not fit there.
 */
export function changeGap(
  plan: Plan,
  gap: Gap,
  {at = gap.at, widthM = gap.widthM}: {at?: Position; widthM?: number},
): Plan {
  function reopened(): Plan {
    const closed = closeGap(plan, gap);
    const barrier = findRecord(closed, 'barriers', gap.barrier.id)!;
    return openGap(closed, barrier, {id: gap.id, at, widthM});
  }
  const next = staysTwo(gap) ? moveEnds(plan, gap, at, widthM) : reopened();
  const changed = findGap(next, refOf(gap));
  return changed ? bringAlong(next, gap, changed) : next;
}

export const gapNear = (
  plan: Plan,
  near: Position,
  reachM: number = IN_GAP_M,
): Gap | null => gapsNear(plan, near, reachM)[0] ?? null;

/** The plan with the gap at this place at least so wide. Null if there is none, or no room for it. */
export function widenGapAt(
  plan: Plan,
  at: Position,
  widthM: number,
): Plan | null {
  const gap = gapNear(plan, at);
  if (!gap) return null;
  if (gap.widthM >= widthM) return plan;
  try {
    return changeGap(plan, gap, {widthM});
  } catch (error) {
    if (error instanceof PlanProblem) return null;
    throw error;
  }
}
