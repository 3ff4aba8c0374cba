import {
  ON_LINE_M,
  partOf,
  placeOn,
  positionAt,
  stretchUnder,
  trackOf,
  type Track,
} from '../geometry/track';
import {findRecord} from '../plan/edits';
import type {
  Barrier,
  CongestionPoint,
  Exit,
  Plan,
  Position,
} from '../plan/records';
import {sameValue} from '../plan/sameValue';
import {carrier, type Span} from './carrier';
import {followedZone, lineOf, outlineOf, stretchOn} from './fence';
import {gapsOf} from './gap';
import {holderOf, isBeside, type Holder} from './holder';
import {metresBetween} from './paths';
import {relinkMovedExits} from './placeExit';

/** A line that the edit changed, and all that stands on it. */
type Move = {
  from: Track;
  to: Track;
  spans: Span[];
  carry?: (stationM: number) => number;
};

/** By id: what to do to a record, once all spans are in. */
type Changes<R> = Map<string, (record: R) => R>;

/** Less than this is no move, and leaves a record as it was. */
const STILL_M = 0.001;

const byId = <R extends {id: string}>(records: R[]): Map<string, R> =>
  new Map(records.map(record => [record.id, record]));

/** Each record that the edit replaced, with what replaced it. */
function replaced<R extends {id: string}>(before: R[], after: R[]): [R, R][] {
  if (before === after) return [];
  const now = byId(after);
  return before.flatMap((old): [R, R][] => {
    const record = now.get(old.id);
    return record && record !== old ? [[old, record]] : [];
  });
}

/** The same list if `changes` has none of its records. */
const withChanges = <R extends {id: string}>(
  records: R[],
  changes: Changes<R>,
): R[] => {
  const next = records.map(one => changes.get(one.id)?.(one) ?? one);
  return next.some((one, i) => one !== records[i]) ? next : records;
};

function movesOf(before: Plan, after: Plan): Map<Holder, Move> {
  const moves = new Map<Holder, Move>();
  const add = (holder: Holder, from: Track, to: Track): void => {
    if (!sameValue(from.coordinates, to.coordinates)) {
      moves.set(holder, {from, to, spans: []});
    }
  };
  for (const [old, zone] of replaced(before.zones, after.zones)) {
    add(old, outlineOf(old), outlineOf(zone));
  }
  for (const [old, barrier] of replaced(before.barriers, after.barriers)) {
    const [from, to] = [lineOf(old), lineOf(barrier)];
    const isOnlyLonger =
      to.lengthM > from.lengthM + STILL_M && stretchUnder(to, from);
    if (!isOnlyLonger) add(old, from, to);
  }
  return moves;
}

/** Adds a span to a move. Ask where a station goes only once all spans are in. */
function hold(move: Move, stationM: number, widthM: number): () => number {
  move.spans.push({stationM, widthM});
  return () =>
    (move.carry ??= carrier(move.from, move.to, move.spans))(stationM);
}

function holdPlace(move: Move, at: Position, widthM: number): () => Position {
  const {stationM} = placeOn(move.from, at);
  const carried = hold(move, stationM, widthM);
  return () => {
    const to = positionAt(move.to, carried());
    const from = positionAt(move.from, stationM);
    return metresBetween(from, to) < STILL_M ? at : to;
  };
}

/** Holds a following fence's ends, and the gaps that version 1 left between such ends. */
function holdFence(plan: Plan, fence: Barrier, move: Move): () => Position[] {
  if (lineOf(fence).closed) return () => move.to.coordinates;
  for (const {facing, at, line} of gapsOf(plan, fence)) {
    if (facing) holdPlace(move, at, trackOf(line).lengthM);
  }
  const [fromM, toM] = stretchUnder(move.from, lineOf(fence))!;
  const [start, end] = [hold(move, fromM, 0), hold(move, toM, 0)];
  const way = Math.sign(toM - fromM);
  return () => {
    // On an outline too small for its gaps, a stub is left.
    const lengthM = Math.min(
      Math.max(way * (end() - start()), ON_LINE_M),
      move.to.lengthM - ON_LINE_M,
    );
    return partOf(move.to, [start(), start() + way * lengthM]);
  };
}

function holdGaps(old: Barrier, move: Move): (barrier: Barrier) => Barrier {
  const places = new Map(
    old.gaps?.map(({id, at, widthM}) => [id, holdPlace(move, at, widthM)]),
  );
  return barrier =>
    barrier.gaps
      ? {
          ...barrier,
          gaps: barrier.gaps.map(gap => ({
            ...gap,
            at: places.get(gap.id)?.() ?? gap.at,
          })),
        }
      : barrier;
}

/** Gates go with what they stand on, unless the edit moved them itself. */
function holdPoints<R extends Exit | CongestionPoint>(
  before: Plan,
  records: R[],
  moves: Map<Holder, Move>,
): Changes<R> {
  const holders = [...moves.keys()];
  const changes: Changes<R> = new Map();
  for (const old of records) {
    const at = old.point.coordinates;
    const holder =
      holders.some(one => isBeside(one, at)) && holderOf(before, old);
    const move = holder && moves.get(holder);
    if (!move) continue;
    const place = holdPlace(move, at, old.widthM);
    changes.set(old.id, record =>
      record.point !== old.point || place() === at
        ? record
        : {...record, point: {type: 'Point', coordinates: place()}},
    );
  }
  return changes;
}

function follow(before: Plan, after: Plan): Plan {
  const moves = movesOf(before, after);
  if (moves.size === 0) return after;
  const zones = before.zones.filter(zone => moves.has(zone));

  // Fences go with their zones, unless the edit reshaped them itself. Gaps go with their barriers.
  const barriers: Changes<Barrier> = new Map();
  const kept = byId(after.barriers);
  for (const old of before.barriers) {
    const own = moves.get(old);
    const now = kept.get(old.id);
    if (own) barriers.set(old.id, holdGaps(old, own));
    if (now?.geometry !== old.geometry || now.followsZoneId === null) continue;
    const zone =
      zones.some(one => stretchOn(one, old)) && followedZone(before, old);
    const move = zone && moves.get(zone);
    if (!move) continue;
    moves.set(old, move);
    const line = holdFence(before, old, move);
    const withGaps = holdGaps(old, move);
    barriers.set(old.id, fence => ({
      ...withGaps(fence),
      geometry: {type: 'LineString', coordinates: line()},
      followsZoneId: zone.id,
    }));
  }

  const exits = holdPoints(before, before.exits, moves);
  const points = holdPoints(before, before.congestionPoints, moves);
  return {
    ...after,
    barriers: withChanges(after.barriers, barriers),
    exits: withChanges(after.exits, exits),
    congestionPoints: withChanges(after.congestionPoints, points),
  };
}

/** A fence that is taken off its outline is detached. A copy forgets its original's zone. */
function dropStaleLinks(before: Plan, after: Plan): Plan {
  if (before.barriers === after.barriers) return after;
  const olds = byId(before.barriers);
  const changes: Changes<Barrier> = new Map();
  for (const barrier of after.barriers) {
    const old = olds.get(barrier.id);
    const {followsZoneId, ...unlinked} = barrier;
    if (!followsZoneId || old?.geometry === barrier.geometry) continue;
    const zone = findRecord(after, 'zones', followsZoneId);
    if (zone && stretchOn(zone, barrier)) continue;
    changes.set(barrier.id, () =>
      old ? {...barrier, followsZoneId: null} : unlinked,
    );
  }
  if (changes.size === 0) return after;
  return {...after, barriers: withChanges(after.barriers, changes)};
}

/**
 * Completes any edit of a valid plan into another: fences stay on their zones'
 * outlines, and gates and gaps on their fences. It compares the two plans, so no
 * kind of edit has to know of it.
 */
export function carryAlong(before: Plan, after: Plan): Plan {
  const linked = relinkMovedExits(before, dropStaleLinks(before, after));
  return follow(before, linked);
}
