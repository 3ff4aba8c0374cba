import {createMemo} from '../memo';
import {frameAt, type Frame, type Point} from './frame';
import {distance} from './planar';
import type {Position} from './shapes';
import {atStation, footOn, type Stretch} from './stations';
import {samePosition} from './tidy';
import {heading, leftOf, stationsOf, step} from './vectors';

/** A line on the ground, measured along its length. A station is metres from its first point. */
export type Track = {
  coordinates: Position[];
  frame: Frame;
  line: Point[];
  stations: number[];
  lengthM: number;
  /** Stations then run on, lap after lap. */
  closed: boolean;
};

export type {Stretch};

/** A station this near a corner is the corner. */
const AT_CORNER_M = 0.0005;
/** A line this near another lies on it, since files round their degrees. */
export const ON_LINE_M = 0.05;

const tracks = createMemo<Track>();

export function trackOf(coordinates: Position[]): Track {
  return tracks.get([coordinates], () => {
    const frame = frameAt(coordinates[0]!);
    const line = coordinates.map(frame.toPoint);
    const stations = stationsOf(line);
    const closed = samePosition(coordinates[0]!, coordinates.at(-1)!);
    const lengthM = stations.at(-1)!;
    return {coordinates, frame, line, stations, lengthM, closed};
  });
}

/** The nearest place on the track, the leg that it is on, and how far away it is. */
export function placeOn(
  {frame, line, stations}: Track,
  position: Position,
): {stationM: number; leg: number; offM: number} {
  const {at, leg, offM} = footOn(line, frame.toPoint(position));
  const stationM = stations[leg - 1]! + distance(line[leg - 1]!, at);
  return {stationM, leg, offM};
}

/** The same place on the first lap. An open track stops at its ends. */
export const onTrack = ({closed, lengthM}: Track, stationM: number): number =>
  closed
    ? stationM - lengthM * Math.floor(stationM / lengthM)
    : Math.min(Math.max(stationM, 0), lengthM);

/** From one station to another by the shorter way, below 0 if that is backwards. */
export function wayBetween(track: Track, fromM: number, toM: number): number {
  const laps = track.closed ? Math.round((toM - fromM) / track.lengthM) : 0;
  return toM - fromM - laps * track.lengthM;
}

/** The leg at a station: it ends at `line[leg]`. */
export const legAt = (track: Track, stationM: number): number =>
  atStation(track.line, track.stations, onTrack(track, stationM)).leg;

/** Corners keep their very coordinates, so that they still meet their neighbours. */
export function positionAt(track: Track, stationM: number): Position {
  const {line, stations, coordinates, frame} = track;
  const ownM = onTrack(track, stationM);
  const {at, leg} = atStation(line, stations, ownM);
  const corner = [leg - 1, leg].find(
    i => Math.abs(stations[i]! - ownM) < AT_CORNER_M,
  );
  return corner === undefined ? frame.toPosition(at) : coordinates[corner]!;
}

/** The line from one station to another, either way, and at most one lap. */
export function partOf(track: Track, [fromM, toM]: Stretch): Position[] {
  if (toM < fromM) return partOf(track, [toM, fromM]).reverse();
  const {closed, lengthM, stations, coordinates} = track;
  const lapM = fromM - onTrack(track, fromM);
  const corners = (closed ? [lapM, lapM + lengthM] : [0]).flatMap(startM =>
    coordinates.filter(
      (_, i) =>
        i > 0 &&
        startM + stations[i]! >= fromM + AT_CORNER_M &&
        startM + stations[i]! <= toM - AT_CORNER_M,
    ),
  );
  return [positionAt(track, fromM), ...corners, positionAt(track, toM)];
}

/** The flat end, in the track's frame, of a strip that stands before (-1) or after (1) a station. */
export function endFace(
  track: Track,
  stationM: number,
  side: number,
  widthM: number,
): [Point, Point] {
  const {line, stations} = track;
  const {at} = atStation(line, stations, onTrack(track, stationM));
  const leg = legAt(track, stationM + side * AT_CORNER_M);
  const across = leftOf(heading(line[leg - 1]!, line[leg]!));
  return [step(at, across, widthM / 2), step(at, across, -widthM / 2)];
}

function measureUnder(track: Track, other: Track): Stretch | null {
  if (other === track) return [0, track.lengthM];
  const first = placeOn(track, other.coordinates[0]!);
  if (first.offM > ON_LINE_M) return null;
  let toM = first.stationM;
  for (let i = 1; i < other.coordinates.length; i++) {
    const {stationM, offM} = placeOn(track, other.coordinates[i]!);
    const wayM = wayBetween(track, toM, stationM);
    const legM = other.stations[i]! - other.stations[i - 1]!;
    // A leg that cuts a corner is shorter than the way round it.
    if (offM > ON_LINE_M || Math.abs(wayM) > legM + ON_LINE_M) return null;
    toM += wayM;
  }
  const coveredM = Math.abs(toM - first.stationM);
  const doublesBack = coveredM < 0.99 * other.lengthM - ON_LINE_M;
  return doublesBack || coveredM > track.lengthM + ON_LINE_M
    ? null
    : [first.stationM, toM];
}

const stretches = createMemo<Stretch | null>();

/** The stretch of a track that another lies on, from the other's start to its end, if all of it does. */
export const stretchUnder = (track: Track, other: Track): Stretch | null =>
  stretches.get([track, other], () => measureUnder(track, other));
