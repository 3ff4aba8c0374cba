import {difference, withoutThinParts, type Region} from '../../geometry/clip';
import type {Piece} from '../../geometry/coverage';
import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {boxOf} from '../../geometry/planar';
import {footOn} from '../../geometry/stations';
import {createMemo} from '../../memo';
import type {Steps} from '../../steps';
import {areaFor} from '../ground/obstacles';
import {piecesNear, type SiteShapes, type Strip} from '../ground/shapes';
import {ringsOf, type Surroundings} from './solids';

/** A corridor that ends this near another's centre line joins it. */
export const JOINS_M = 0.1;
const JOINT_SIDES = 32;

/** Shapes that are drawn edge to edge leave less than twice this between them. */
const HAIRLINE_M = 0.01;

const joints = createMemo<Piece>();

function jointAt(end: Point, widthM: number): Piece {
  return joints.get([end, widthM], () => {
    const radiusM = widthM / 2 / Math.cos(Math.PI / JOINT_SIDES);
    const ring = Array.from({length: JOINT_SIDES}, (_, i) => ({
      x: end.x + radiusM * Math.cos((2 * Math.PI * i) / JOINT_SIDES),
      y: end.y + radiusM * Math.sin((2 * Math.PI * i) / JOINT_SIDES),
    }));
    return {ring, box: boxOf(ring)};
  });
}

/** Two flat ends that meet at an angle leave a notch, which one line with a bend would not. */
const jointsOf = (lanes: Strip[]): Piece[] =>
  lanes.flatMap(lane =>
    [lane.line[0]!, lane.line.at(-1)!].flatMap(end =>
      itemsNear(lanes, boxOf([end], JOINS_M))
        .filter(
          other => other !== lane && footOn(other.line, end).offM <= JOINS_M,
        )
        .map(other => jointAt(end, Math.min(lane.widthM, other.widthM))),
    ),
  );

const known = createMemo<Region>();

/**
 * For each zone but the stages, the ground where the public may stand. A zone
 * with nobody in it counts, since its permitted occupancy may be let in.
 */
export function* crowdGround(
  {zones, corridors}: SiteShapes,
  {solids, closedGround}: Surroundings,
): Steps<Region[]> {
  const lanes = corridors.filter(({isEms}) => isEms);
  const allJoints = jointsOf(lanes);
  const gated = solids.filter(({opened}) => opened.length > 0);
  const regions: Region[] = [];
  for (const zone of zones) {
    if (zone.isStage) continue;
    const {rings, box} = areaFor(zone);
    const pieces = [...piecesNear(lanes, box), ...itemsNear(allJoints, box)];
    const closed = itemsNear(closedGround, box);
    if (pieces.length + closed.length === 0) {
      regions.push(rings);
      continue;
    }
    const gates = itemsNear(gated, box);
    regions.push(
      known.get([zone, ...pieces, ...closed, ...gates], () =>
        withoutThinParts(
          difference(rings, [
            ...ringsOf(pieces),
            ...closed.flatMap(area => area.rings),
            ...gates.flatMap(({opened}) => opened),
          ]),
          HAIRLINE_M,
        ),
      ),
    );
    yield;
  }
  return regions;
}
