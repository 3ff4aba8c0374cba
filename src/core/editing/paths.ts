import {frameAt} from '../geometry/frame';
import {distance, signedArea} from '../geometry/planar';
import {samePosition} from '../geometry/tidy';
import {sumOf} from '../lists';
import type {Position} from '../plan/records';
import {heading, ORIGIN, step} from '../geometry/vectors';

/** A closed path does not repeat its first corner. */
export type Path<Corner = Position> = {corners: Corner[]; closed: boolean};

export function toPath(coordinates: Position[]): Path {
  const closed =
    coordinates.length > 3 &&
    samePosition(coordinates[0]!, coordinates[coordinates.length - 1]!);
  return {corners: closed ? coordinates.slice(0, -1) : coordinates, closed};
}

export function toCoordinates<C>({corners, closed}: Path<C>): C[] {
  return closed ? [...corners, corners[0]!] : corners;
}

/** Edge `i` runs from corner `i` to the next. */
export function edgesOf<C>(path: Path<C>): [C, C][] {
  const line = toCoordinates(path);
  return line.slice(1).map((end, i) => [line[i]!, end]);
}

export function metresBetween(a: Position, b: Position): number {
  return distance(ORIGIN, frameAt(a).toPoint(b));
}

export function lengthOf(path: Path): number {
  return sumOf(edgesOf(path), ([a, b]) => metresBetween(a, b));
}

export function areaOf(corners: Position[]): number {
  if (corners.length < 3) return 0;
  return Math.abs(signedArea(corners.map(frameAt(corners[0]!).toPoint)));
}

/** The place this far from `from`, on the way to `to` or beyond it. */
export function towards(
  from: Position,
  to: Position,
  metres: number,
): Position {
  const frame = frameAt(from);
  return frame.toPosition(
    step(ORIGIN, heading(ORIGIN, frame.toPoint(to)), metres),
  );
}
