import type {Region} from '../../geometry/clip';
import {sideOf} from '../../geometry/coverage';
import type {Point} from '../../geometry/frame';
import {boxesMeet, itemsNear} from '../../geometry/nearby';
import {between, boxOf, distance, type Box} from '../../geometry/planar';
import {atStation, footOn, type Stretch} from '../../geometry/stations';
import {stripParts} from '../../geometry/strips';
import {
  dot,
  heading,
  least,
  leftOf,
  minus,
  stationsOf,
  step,
} from '../../geometry/vectors';
import type {Strip} from './shapes';

/** An exit this near a barrier's strip is a gate in it. */
export const GATE_M = 0.5;
/** Anything thicker is a building, and an exit beside it is no tunnel. */
export const THICKEST_M = 2;
/** Barriers this close lie on one line, or meet end to end. */
const SAME_LINE_M = 0.1;
/** No less of a barrier is left standing between two gates. */
export const SHORTEST_POST_M = 0.2;
const ROUNDING_M = 1e-3;
/** The cosine within which two lines run the same way. */
export const ALONGSIDE = 0.99;

export type Gate = {
  /** The stretch of the barrier's line that it opens, and the exit's place on it. */
  mouth: Point[];
  centre: Point;
  box: Box;
  /** Of all that it opens. */
  thicknessM: number;
  opens: {barrier: Strip; stretch: Stretch}[];
};

const takesGates = ({widthM}: Strip): boolean => widthM <= THICKEST_M;

/** The line that carries on straightest from the end of another, as seen from there. */
function lineAfter(
  barriers: Strip[],
  before: Point,
  end: Point,
): Point[] | undefined {
  const way = heading(before, end);
  const bend = (line: Point[]): number =>
    -dot(way, heading(line[0]!, line[1]!));
  const lines = itemsNear(barriers, boxOf([end], SAME_LINE_M))
    .filter(takesGates)
    .flatMap(({line}) => [line, [...line].reverse()])
    .filter(
      line => distance(line[0]!, end) <= SAME_LINE_M && bend(line) < ALONGSIDE,
    );
  return least(lines, bend);
}

/** The points that follow `start` on the line from `line[next]` on, for this length. */
function follow(
  barriers: Strip[],
  line: Point[],
  next: number,
  start: Point,
  lengthM: number,
): Point[] {
  const points: Point[] = [];
  const ends = new Set<Point>();
  let from = start;
  let leftM = lengthM;
  for (let ahead = line, i = next; ; i++) {
    if (i === ahead.length) {
      const end = ahead[i - 1]!;
      const after = !ends.has(end) && lineAfter(barriers, ahead[i - 2]!, end);
      if (!after) return points;
      ends.add(end);
      ahead = after;
      i = 0;
    }
    const legM = distance(from, ahead[i]!);
    if (legM >= leftM)
      return [...points, between(from, ahead[i]!, leftM / legM)];
    if (legM < ROUNDING_M) continue;
    leftM -= legM;
    points.push((from = ahead[i]!));
  }
}

function isPastEnd(barriers: Strip[], line: Point[], at: Point): boolean {
  const foot = footOn(line, at);
  return [
    [line[1]!, line[0]!],
    [line.at(-2)!, line.at(-1)!],
  ].some(
    ([before, end]) =>
      foot.at === end &&
      dot(minus(at, end), heading(before!, end)) > ROUNDING_M &&
      !lineAfter(barriers, before!, end),
  );
}

/** The stretches of a barrier that lie on the mouth's line, and how far off it they are. */
function alongside(
  {line}: Strip,
  mouth: Point[],
  box: Box,
): {stretch: Stretch; offM: number}[] {
  const found: {stretch: Stretch; offM: number}[] = [];
  let toM = 0;
  for (let leg = 1; leg < line.length; leg++) {
    const a = line[leg - 1]!;
    const b = line[leg]!;
    const fromM = toM;
    const legM = distance(a, b);
    toM += legM;
    if (!boxesMeet(boxOf([a, b]), box)) continue;
    const way = heading(a, b);
    for (let i = 1; i < mouth.length; i++) {
      const ends = [mouth[i - 1]!, mouth[i]!];
      if (Math.abs(dot(way, heading(ends[0]!, ends[1]!))) < ALONGSIDE) continue;
      const [low, high] = ends
        .map(end => Math.min(legM, Math.max(0, dot(minus(end, a), way))))
        .sort((one, other) => one - other) as Stretch;
      const offM = Math.max(
        footOn(ends, step(a, way, low)).offM,
        footOn(ends, step(a, way, high)).offM,
      );
      if (high - low > ROUNDING_M && offM <= SAME_LINE_M) {
        found.push({stretch: [fromM + low, fromM + high], offM});
      }
    }
  }
  return found;
}

/** The gate that an exit here makes in these barriers, if it is one. */
export function gateAt(
  barriers: Strip[],
  at: Point,
  widthM: number,
): Gate | null {
  const beside = itemsNear(barriers, boxOf([at], GATE_M + ROUNDING_M))
    .filter(takesGates)
    .map(barrier => ({barrier, foot: footOn(barrier.line, at)}))
    .filter(
      ({barrier, foot}) =>
        foot.offM <= barrier.widthM / 2 + GATE_M + ROUNDING_M &&
        !isPastEnd(barriers, barrier.line, at),
    );
  // Where barriers meet, the gate is in the one that runs on, or else in the longer.
  const awayM = beside.map(({barrier: {line}, foot}) =>
    [line[0]!, line.at(-1)!].some(end => distance(end, foot.at) < SAME_LINE_M)
      ? foot.offM + 2 * ROUNDING_M
      : foot.offM,
  );
  const nearest = least(
    beside.filter((_, i) => awayM[i]! < Math.min(...awayM) + ROUNDING_M),
    ({barrier}) => -Math.round(stationsOf(barrier.line).at(-1)! / ROUNDING_M),
  );
  if (!nearest) return null;

  const {line} = nearest.barrier;
  const {at: centre, leg} = nearest.foot;
  const isLoop = distance(line[0]!, line.at(-1)!) <= SAME_LINE_M;
  const halfM =
    Math.min(widthM, isLoop ? stationsOf(line).at(-1)! : Infinity) / 2;
  const back = [...line].reverse();
  const mouth = [
    ...follow(barriers, back, line.length - leg, centre, halfM).reverse(),
    centre,
    ...follow(barriers, line, leg, centre, halfM),
  ];

  let thicknessM = nearest.barrier.widthM;
  const near = boxOf(mouth, SAME_LINE_M);
  const opens = itemsNear(barriers, near)
    .filter(takesGates)
    .flatMap(barrier =>
      alongside(barrier, mouth, near).map(({stretch, offM}) => {
        thicknessM = Math.max(thicknessM, barrier.widthM + 2 * offM);
        return {barrier, stretch};
      }),
    );
  return {mouth, centre, box: boxOf(mouth, thicknessM), thicknessM, opens};
}

/** By barrier: the rising stretches that these gates open. Those that all but meet are one. */
export function stretchesOpened(gates: Gate[]): Map<Strip, Stretch[]> {
  const opened = new Map<Strip, Stretch[]>();
  const all = gates
    .flatMap(({opens}) => opens)
    .sort((a, b) => a.stretch[0] - b.stretch[0]);
  for (const {barrier, stretch} of all) {
    const own = opened.get(barrier) ?? [];
    opened.set(barrier, own);
    const last = own.at(-1);
    if (last && stretch[0] <= last[1] + SHORTEST_POST_M) {
      last[1] = Math.max(last[1], stretch[1]);
    } else {
      own.push([...stretch]);
    }
  }
  return opened;
}

/** A barrier's strip as convex rings: those that stand, and those that its gates open. */
export function cutAtGates(
  {line, widthM, pieces}: Strip,
  stretches: Stretch[] = [],
): {standing: Region; opened: Region} {
  if (stretches.length === 0) {
    return {standing: pieces.map(({ring}) => ring), opened: []};
  }
  const stations = stationsOf(line);
  const standing: Region = [];
  const opened: Region = [];
  for (const {ring, fromM, toM} of stripParts(line, widthM)) {
    let rest = [ring];
    /** Takes what comes before the station off the rest. */
    const takeUpTo = (stationM: number): Region => {
      if (stationM <= fromM + ROUNDING_M && fromM < toM) return [];
      if (stationM >= toM - ROUNDING_M) return rest.splice(0);
      const {at, leg} = atStation(line, stations, stationM);
      const left = step(at, leftOf(heading(line[leg - 1]!, line[leg]!)), 1);
      const before = sideOf(rest, at, left);
      rest = sideOf(rest, left, at);
      return before;
    };
    for (const [lowM, highM] of stretches) {
      if (highM < fromM - ROUNDING_M || lowM > toM + ROUNDING_M) continue;
      // The wedge outside a bend has no length: it opens with either leg.
      if (fromM < toM) standing.push(...takeUpTo(lowM));
      opened.push(...takeUpTo(highM));
    }
    standing.push(...rest);
  }
  return {standing, opened};
}
