import type {Piece} from '../../geometry/coverage';
import type {Point} from '../../geometry/frame';
import {nearby} from '../../geometry/nearby';
import {
  between,
  boxOf,
  distance,
  nearestOnSegment,
  ringsContain,
} from '../../geometry/planar';
import {MITRE_LIMIT} from '../../geometry/strips';
import type {Edge, Mesh} from '../mesh/mesh';
import {edgesOf, freeFacesIn, spotIn, type Spot} from '../mesh/search';
import {sees} from '../mesh/sight';
import {piecesNear, type Strip} from '../siteShapes';
import {MIN_GAP_M} from './gaps';

/** An exit this near a barrier's strip is a gate in it. */
export const GATE_M = 0.5;
const ROUNDING_M = 1e-3;
/** How far along a wall to step, out of a corner, to find room. */
const SIDESTEPS_M = [0, 0.3, -0.3, 1, -1];

function nearestOnLine(point: Point, line: Point[]): Point {
  let best = line[0]!;
  for (let i = 1; i < line.length; i++) {
    const near = nearestOnSegment(point, line[i - 1]!, line[i]!);
    if (distance(point, near) < distance(point, best)) best = near;
  }
  return best;
}

const isWithin = (pieces: Piece[], point: Point, marginM: number): boolean =>
  pieces.some(
    ({ring}) =>
      ringsContain([ring], point) ||
      distance(point, nearestOnLine(point, [...ring, ring[0]!])) <= marginM,
  );

/** The barriers that an exit here is a gate in. */
export function barriersGatedAt(barriers: Strip[], at: Point): Strip[] {
  const box = boxOf([at], GATE_M + ROUNDING_M);
  return nearby(barriers, box)
    .map(index => barriers[index]!)
    .filter(barrier => isWithin(piecesNear([barrier], box), at, GATE_M + 1e-4));
}

/** The spot on a wall nearest the point, unless the wall faces only a slit there. */
export function standingRoom(
  {from, next, face}: Edge,
  point: Point,
): Spot | null {
  const to = next.from;
  const lengthM = distance(from, to);
  const alongM = distance(from, nearestOnSegment(point, from, to));
  const depth = (MIN_GAP_M - ROUNDING_M) / lengthM;
  for (const stepM of SIDESTEPS_M) {
    const spot = spotIn(
      face,
      between(from, to, Math.min(1, Math.max(0, (alongM + stepM) / lengthM))),
    );
    const ahead = {
      x: spot.x - (to.y - from.y) * depth,
      y: spot.y + (to.x - from.x) * depth,
    };
    if (sees(spot, ahead, [])) return spot;
  }
  return null;
}

/** A spot on each wall within reach, and the point of that wall that is nearest. */
export function spotsOnWalls(
  mesh: Mesh,
  point: Point,
  reachM: number,
): {spot: Spot; nearest: Point}[] {
  return freeFacesIn(mesh, boxOf([point], reachM))
    .flatMap(edgesOf)
    .flatMap(edge => {
      const nearest = nearestOnSegment(point, edge.from, edge.next.from);
      const spot =
        edge.wall &&
        distance(nearest, point) <= reachM &&
        standingRoom(edge, point);
      return spot ? {spot, nearest} : [];
    });
}

/** The spots on each side of a gate, and the point of the barrier's line that it stands on. */
export function gateSides(
  mesh: Mesh,
  barriers: Strip[],
  at: Point,
): {spot: Spot; end: Point}[] {
  const gated = barriersGatedAt(barriers, at);
  return gated.flatMap(({line, widthM}) => {
    const end = nearestOnLine(at, line);
    const faceM = widthM / 2 + Math.min(widthM / 4 + 0.02, 0.45);
    const reachM = Math.max(faceM, (MITRE_LIMIT * widthM) / 2);
    const pieces = piecesNear(gated, boxOf([end], reachM));
    // The inside of a corner lies farther off, but only the gate's own barriers are in between.
    const isInCorner = (nearest: Point): boolean =>
      [0.25, 0.5, 0.75].every(share =>
        isWithin(pieces, between(end, nearest, share), ROUNDING_M),
      ) &&
      pieces.filter(piece => isWithin([piece], nearest, ROUNDING_M)).length > 1;
    return spotsOnWalls(mesh, end, reachM)
      .filter(
        ({nearest}) => distance(nearest, end) <= faceM || isInCorner(nearest),
      )
      .map(({spot}) => ({spot, end}));
  });
}
