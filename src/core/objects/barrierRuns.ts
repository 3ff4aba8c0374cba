import {frameAt, type Point} from '../geometry/frame';
import {between, distance, nearestOnSegment} from '../geometry/planar';
import type {LineGeometry, Position} from '../geometry/shapes';
import {samePosition} from '../geometry/tidy';
import {stationsOf} from '../geometry/vectors';
import {createMemo} from '../memo';

type Gap = {at: Position; widthM: number};
/** Distances along a line, in metres from its first point. */
type Stretch = [from: number, to: number];

/** Less barrier than this is rounding, as where two gaps meet. */
const SHORTEST_RUN_M = 0.001;

function nearestStation(line: Point[], stations: number[], to: Point): number {
  let best = {awayM: Infinity, station: 0};
  for (let i = 1; i < line.length; i++) {
    const at = nearestOnSegment(to, line[i - 1]!, line[i]!);
    const awayM = distance(to, at);
    if (awayM < best.awayM) {
      best = {awayM, station: stations[i - 1]! + distance(line[i - 1]!, at)};
    }
  }
  return best.station;
}

/** What the openings leave of a line, in its order. They may overlap. */
function stretchesLeft(lengthM: number, openings: Stretch[]): Stretch[] {
  const left: Stretch[] = [];
  let from = 0;
  for (const [start, end] of [...openings].sort((a, b) => a[0] - b[0])) {
    left.push([from, Math.min(start, lengthM)]);
    from = Math.max(from, end);
  }
  left.push([from, lengthM]);
  return left.filter(([start, end]) => end - start >= SHORTEST_RUN_M);
}

function runsOf(coordinates: Position[], gaps: Gap[]): Position[][] {
  const frame = frameAt(coordinates[0]!);
  const line = coordinates.map(frame.toPoint);
  const stations = stationsOf(line);
  const lengthM = stations.at(-1)!;
  const isClosed = samePosition(coordinates[0]!, coordinates.at(-1)!);

  // On a closed line, a gap also opens one lap back and one lap on.
  const laps = isClosed ? [-lengthM, 0, lengthM] : [0];
  const openings = gaps.flatMap(({at, widthM}) => {
    const middle = nearestStation(line, stations, frame.toPoint(at));
    return laps.map((lap): Stretch => [
      lap + middle - widthM / 2,
      lap + middle + widthM / 2,
    ]);
  });

  // Corners keep their very coordinates, so that they still meet their neighbours.
  function positionAt(station: number): Position {
    const i = stations.findIndex(other => other > station - SHORTEST_RUN_M / 2);
    if (stations[i]! < station + SHORTEST_RUN_M / 2) return coordinates[i]!;
    const start = stations[i - 1]!;
    const share = (station - start) / (stations[i]! - start);
    return frame.toPosition(between(line[i - 1]!, line[i]!, share));
  }
  const runs = stretchesLeft(lengthM, openings).map(([from, to]) => [
    positionAt(from),
    ...coordinates.filter(
      (_, i) =>
        stations[i]! >= from + SHORTEST_RUN_M / 2 &&
        stations[i]! <= to - SHORTEST_RUN_M / 2,
    ),
    positionAt(to),
  ]);

  // The first and last runs of a closed line are one, unless a gap parts them.
  const [first, last] = [runs[0], runs.at(-1)];
  return first &&
    last &&
    first !== last &&
    samePosition(last.at(-1)!, first[0]!)
    ? [...runs.slice(1, -1), [...last, ...first.slice(1)]]
    : runs;
}

const known = createMemo<Position[][]>();

/**
 * The parts of a barrier that stand: its line less its gaps. They are the same
 * arrays for as long as the line and the gaps are.
 */
export function barrierRuns({
  geometry: {coordinates},
  gaps,
}: {
  geometry: LineGeometry;
  gaps?: Gap[];
}): Position[][] {
  return known.get([coordinates, gaps], () =>
    gaps?.length ? runsOf(coordinates, gaps) : [coordinates],
  );
}
