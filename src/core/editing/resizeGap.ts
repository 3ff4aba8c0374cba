import {defineMessages} from '@formatjs/intl';

import {gapWidthAt} from '../analysis/congestion';
import {MAX_GAP_M} from '../analysis/congestion';
import {IN_GAP_M} from '../analysis/paths/gaps';
import {frameAt, type Point} from '../geometry/frame';
import {between, distance, nearestOnSegment} from '../geometry/planar';
import {findRecord, putRecord} from '../plan/edits';
import {PlanProblem} from '../plan/problem';
import type {Barrier, Plan, Position} from '../plan/records';
import {gapWords} from './gap';
import {outlinesNear} from './nearby';
import type {LengthQuestion} from './outcome';
import {metresBetween, towards} from './paths';
import {dot, heading, least, ORIGIN} from '../geometry/vectors';

const m = defineMessages({
  title: {id: 'editing.gap.resize', defaultMessage: 'Change this gap'},
  action: {id: 'editing.gap.setWidth', defaultMessage: 'Set the width'},
});

/** Ends face each other when each points within about 30° of the other. */
const FACING = 0.87;
const SHORTEST_EDGE_M = 0.01;
const CLOSE_ENOUGH_M = 0.002;
const MOST_TRIES = 6;

type End = {barrier: Barrier; isLast: boolean; at: Point; outwards: Point};

/** An opening between barrier ends. Where fences are doubled there are more than two. */
export type Gap = {ends: End[]; middle: Position; widthM: number};

function endsNear(plan: Plan, near: Position): End[] {
  return outlinesNear(plan, ['barriers'], frameAt(near), MAX_GAP_M).flatMap(
    ({object, paths: [path]}) => {
      const barrier = object as Barrier;
      const {corners, closed} = path!;
      if (closed || !barrier.blocksFlow) return [];
      return [false, true].map(isLast => {
        const at = corners.at(isLast ? -1 : 0)!;
        const outwards = heading(corners.at(isLast ? -2 : 1)!, at);
        return {barrier, isLast, at, outwards};
      });
    },
  );
}

const faces = (a: End, b: End): boolean =>
  dot(a.outwards, heading(a.at, b.at)) > FACING;

/** A length of fence between two gaps does not make one gap of them. */
function liesBetween({at, barrier}: End, a: End, b: End): boolean {
  const {thicknessM} = barrier;
  return (
    distance(at, nearestOnSegment(at, a.at, b.at)) < thicknessM &&
    Math.min(distance(at, a.at), distance(at, b.at)) >= thicknessM
  );
}

/** The gap between two barrier ends that face each other, if one is within reach. */
export function gapNear(
  plan: Plan,
  near: Position,
  reachM: number = IN_GAP_M,
): Gap | null {
  const all = endsNear(plan, near);
  const pairs = all.flatMap((a, i) =>
    all
      .slice(i + 1)
      .filter(b => faces(a, b) && faces(b, a))
      .filter(
        b => distance(ORIGIN, nearestOnSegment(ORIGIN, a.at, b.at)) <= reachM,
      )
      .map((b): [End, End] => [a, b]),
  );
  const pair = least(
    pairs.filter(([a, b]) => !all.some(end => liesBetween(end, a, b))),
    ([a, b]) => distance(a.at, b.at),
  );
  if (!pair) return null;
  const middle = frameAt(near).toPosition(between(pair[0].at, pair[1].at, 0.5));
  const widthM = gapWidthAt(plan, middle);
  const ends = all.filter(end =>
    pair.some(
      ({at, outwards, barrier}) =>
        distance(end.at, at) < barrier.thicknessM &&
        dot(end.outwards, outwards) > FACING,
    ),
  );
  return widthM === null ? null : {ends, middle, widthM};
}

function drawBack(plan: Plan, end: End, metres: number): Plan {
  const barrier = findRecord(plan, 'barriers', end.barrier.id)!;
  const coordinates = [...barrier.geometry.coordinates];
  const tip = end.isLast ? coordinates.length - 1 : 0;
  const from = coordinates[end.isLast ? tip - 1 : 1]!;
  const leftM = metresBetween(from, coordinates[tip]!) - metres;
  if (leftM < SHORTEST_EDGE_M) throw new PlanProblem(gapWords.tooShort);
  coordinates[tip] = towards(from, coordinates[tip]!, leftM);
  return putRecord(plan, 'barriers', {
    ...barrier,
    geometry: {type: 'LineString', coordinates},
  });
}

/** Moves both sides alike. Ends that meet at an angle take a few tries. */
export function resizeGap(plan: Plan, gap: Gap, widthM: number): Plan {
  let next = plan;
  let nowM: number | null = gap.widthM;
  for (let tries = 0; tries < MOST_TRIES && nowM !== null; tries++) {
    const shortM: number = widthM - nowM;
    if (Math.abs(shortM) < CLOSE_ENOUGH_M) break;
    next = gap.ends.reduce((p, end) => drawBack(p, end, shortM / 2), next);
    nowM = gapWidthAt(next, gap.middle);
  }
  return next;
}

export function askNewGapWidth(
  plan: Plan,
  gap: Gap,
  metres: number = gap.widthM,
): LengthQuestion {
  return {
    kind: 'length',
    title: m.title,
    label: gapWords.label,
    action: m.action,
    metres,
    answer: widthM => ({
      kind: 'change',
      plan: resizeGap(plan, gap, widthM),
      select: null,
    }),
  };
}
