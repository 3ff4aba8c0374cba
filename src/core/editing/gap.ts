import {roundDecimal} from '../analysis/rounding';
import {MAX_GAP_M} from '../analysis/congestion';
import {linkSegments} from '../geometry/closest';
import {frameAt, type Point} from '../geometry/frame';
import {
  endFace,
  partOf,
  placeOn,
  positionAt,
  trackOf,
  wayBetween,
  type Track,
} from '../geometry/track';
import {createMemo} from '../memo';
import {findRecord} from '../plan/edits';
import type {
  Barrier,
  BarrierGap,
  ObjectRef,
  Plan,
  Position,
} from '../plan/records';
import {endsOf, facingEnd, type End} from './barrierEnds';
import {followedZone, lineOf, outlineOf} from './fence';
import {outlinesNear} from './nearby';

/** An entry of a barrier's `gaps`, or the opening between its end and one that faces it. */
export type Gap = {
  barrier: Barrier;
  id: string;
  /** Where the barrier would stand without it, and the middle of that. */
  line: Position[];
  at: Position;
  /** The room between its sides. Round a bend, that is less than its line. */
  widthM: number;
  facing?: [own: End, other: End];
};

/** A tenth of a millimetre. */
const WIDTH_PLACES = 4;

/** The room that is left by taking this much out of a barrier, about a station. */
export function roomAt(
  barrier: Barrier,
  stationM: number,
  takenM: number,
): number {
  const face = (side: number): [Point, Point] =>
    endFace(
      lineOf(barrier),
      stationM + (side * takenM) / 2,
      side,
      barrier.thicknessM,
    );
  return linkSegments(...face(-1), ...face(1)).length;
}

function gapOfEntry(barrier: Barrier, {id, at, widthM}: BarrierGap): Gap {
  const track = lineOf(barrier);
  const {stationM} = placeOn(track, at);
  const halfM = Math.min(widthM, track.lengthM) / 2;
  return {
    barrier,
    id,
    line: partOf(track, [stationM - halfM, stationM + halfM]),
    at: positionAt(track, stationM),
    widthM: roundDecimal(roomAt(barrier, stationM, widthM), WIDTH_PLACES),
  };
}

/** From one end to the other: along the outline that both follow, or else straight. */
function bridge(plan: Plan, own: End, other: End): Track {
  const zone = followedZone(plan, own.barrier);
  if (!zone || zone !== followedZone(plan, other.barrier)) {
    return trackOf([own.tip, other.tip]);
  }
  const outline = outlineOf(zone);
  const fromM = placeOn(outline, own.tip).stationM;
  const wayM = wayBetween(outline, fromM, placeOn(outline, other.tip).stationM);
  const corners = partOf(outline, [fromM, fromM + wayM]).slice(1, -1);
  return trackOf([own.tip, ...corners, other.tip]);
}

function gapAtEnd(plan: Plan, own: End): Gap[] {
  const other = facingEnd(plan, own);
  if (!other) return [];
  const track = bridge(plan, own, other);
  const face = ({barrier, isLast}: End): [Point, Point] => {
    const line = lineOf(barrier);
    const stationM = isLast ? line.lengthM : 0;
    return endFace(line, stationM, 0, barrier.thicknessM).map(point =>
      track.frame.toPoint(line.frame.toPosition(point)),
    ) as [Point, Point];
  };
  const {length} = linkSegments(...face(own), ...face(other));
  return [
    {
      barrier: own.barrier,
      // It keeps this id if the two barriers are joined, and so stays selected.
      id: `${own.isLast ? 'before' : 'after'}-${other.barrier.id}`,
      line: track.coordinates,
      at: positionAt(track, track.lengthM / 2),
      widthM: roundDecimal(length, WIDTH_PLACES),
      facing: [own, other],
    },
  ];
}

const known = createMemo<Gap[]>();

export function gapsOf(plan: Plan, barrier: Barrier): Gap[] {
  const {barriers, zones, structures} = plan;
  return known.get([barrier, barriers, zones, structures], () => [
    ...(barrier.gaps ?? []).map(entry => gapOfEntry(barrier, entry)),
    ...endsOf(barrier).flatMap(end => gapAtEnd(plan, end)),
  ]);
}

export const refOf = ({barrier, id}: Gap): ObjectRef => ({
  list: 'barriers',
  id: barrier.id,
  gapId: id,
});

export function findGap(plan: Plan, ref: ObjectRef | null): Gap | undefined {
  const barrier = ref?.gapId && findRecord(plan, 'barriers', ref.id);
  return barrier
    ? gapsOf(plan, barrier).find(({id}) => id === ref.gapId)
    : undefined;
}

/** The gaps whose lines come within reach of a place, nearest first. */
export function gapsNear(plan: Plan, at: Position, reachM: number): Gap[] {
  // From afar, a finger covers more gaps than it could tell apart.
  const withinM = Math.min(reachM, MAX_GAP_M / 2);
  return outlinesNear(plan, ['barriers'], frameAt(at), withinM + MAX_GAP_M / 2)
    .flatMap(({object}) => gapsOf(plan, object as Barrier))
    .map(gap => ({gap, offM: placeOn(trackOf(gap.line), at).offM}))
    .filter(({offM}) => offM <= withinM)
    .sort((a, b) => a.offM - b.offM)
    .map(({gap}) => gap);
}
