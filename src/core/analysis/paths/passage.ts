import type {Point} from '../../geometry/frame';
import {between, distance, nearestOnSegment, turn} from '../../geometry/planar';
import {OFF_GROUND, type Edge, type Mesh} from './mesh';
import {edgesOf, flood, spotAt} from './locate';
import {sees} from './sight';

/** The sine of the most that two walls can splay and still make a passage. */
const SPLAY = 0.1;

type Foot = {wall: Edge; at: Point};
/** A line square across a passage. */
export type Passage = {feet: [Foot, Foot]; widthM: number};

/** Between parallel walls every line across is a shortest one, and so a gap. */
export function passageAt(
  mesh: Mesh,
  point: Point,
  widestM: number,
): Passage | null {
  const spot = spotAt(mesh, point);
  if (!spot) return null;
  const nearestOn = ({from, next}: Edge): Point =>
    nearestOnSegment(point, from, next.from);
  const feet = flood(
    spot.face,
    edge =>
      !(edge.covers & OFF_GROUND) && distance(point, nearestOn(edge)) < widestM,
  )
    .flatMap(edgesOf)
    .filter(
      edge =>
        edge.covers & OFF_GROUND && turn(edge.from, edge.next.from, point) > 0,
    )
    .map(wall => ({wall, at: nearestOn(wall)}))
    .filter(({wall: {from, next}, at}) => {
      const offM = distance(point, at);
      const squareM = turn(from, next.from, point) / distance(from, next.from);
      return (
        offM < widestM &&
        offM - squareM < 1e-6 &&
        sees(spot, between(at, point, 1e-3 / offM))
      );
    });
  let best: Passage | null = null;
  for (const [i, one] of feet.entries()) {
    for (const other of feet.slice(i + 1)) {
      const [oneM, otherM] = [
        distance(point, one.at),
        distance(point, other.at),
      ];
      const widthM = distance(one.at, other.at);
      const isAcross =
        widthM > Math.max(oneM, otherM) &&
        Math.abs(turn(point, one.at, other.at)) < SPLAY * oneM * otherM;
      if (isAcross && widthM <= (best?.widthM ?? widestM))
        best = {feet: [one, other], widthM};
    }
  }
  return best;
}
