import {roundBends, type Rounded} from '../geometry/bends';
import {frameAt} from '../geometry/frame';
import type {LineGeometry, Position} from '../geometry/shapes';
import {createMemo} from '../memo';

export type CorridorPath = Rounded<Position>;

const known = createMemo<CorridorPath>();

/**
 * The centre line that the map and every figure use: for EMS, as a vehicle takes
 * it. It is the same object for as long as the geometry and the radius are.
 */
export function corridorPath(
  {kind, geometry}: {kind: 'ems' | 'egress'; geometry: LineGeometry},
  {turnRadiusM}: {turnRadiusM: number},
): CorridorPath {
  const {coordinates} = geometry;
  const hasBends = kind === 'ems' && coordinates.length > 2;
  return known.get([geometry, hasBends && turnRadiusM], () => {
    if (!hasBends) return {line: coordinates, tightBends: []};
    const {toPoint, toPosition} = frameAt(coordinates[0]!);
    const {line, tightBends} = roundBends(
      coordinates.map(toPoint),
      turnRadiusM,
    );
    return {
      line: line.map(toPosition),
      tightBends: tightBends.map(bend => ({...bend, at: toPosition(bend.at)})),
    };
  });
}
