import {
  difference,
  intersection,
  regionArea,
  type Region,
} from '../../geometry/clip';
import type {Piece} from '../../geometry/coverage';
import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {boxOf, ringsContain} from '../../geometry/planar';
import {footOn} from '../../geometry/stations';
import {heading, leftOf, step} from '../../geometry/vectors';
import {createMemo} from '../../memo';
import type {Steps} from '../../steps';
import type {Area} from '../ground/area';
import {areaFor} from '../ground/obstacles';
import {piecesNear, type SiteShapes, type Strip} from '../ground/shapes';
import {withoutSlivers} from '../paths/ownGround';
import {ringsOf, type Surroundings} from './solids';

/** A corridor that ends this near another's centre line joins it. */
export const JOINS_M = 0.1;
const JOINT_SIDES = 32;
const HAIR_M = 0.01;
const SPECK_M2 = 0.01;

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

/**
 * A flat end that meets a crowd's edge at a slant leaves a wedge of it ahead of one
 * corner, with no public ahead of the other half. Such an end is taken as round too.
 */
const slantEndsOf = (lanes: Strip[], crowds: Area[]): Piece[] =>
  lanes.flatMap(({line, widthM}) =>
    [line.slice(-2), [line[1], line[0]]].flatMap(([before, end]) => {
      const way = heading(before!, end!);
      const at = (aheadM: number, leftM: number): Point =>
        step(step(end!, way, aheadM), leftOf(way), leftM);
      const near = itemsNear(crowds, boxOf([end!], widthM));
      const halfM = widthM / 2 - HAIR_M;
      const isSlant = [halfM, -halfM].some(sideM => {
        const other = [end!, at(0, -sideM), at(halfM, -sideM), at(halfM, 0)];
        return (
          near.some(({rings}) => ringsContain(rings, at(HAIR_M, sideM))) &&
          near.every(
            ({rings}) => regionArea(intersection([other], rings)) < SPECK_M2,
          )
        );
      });
      return isSlant ? jointAt(end!, widthM) : [];
    }),
  );

const known = createMemo<Area>();

const without = (area: Area, keys: object[], taken: Region): Area =>
  taken.length === 0
    ? area
    : known.get([area, ...keys], () => ({
        rings: withoutSlivers(difference(area.rings, taken)),
        box: area.box,
      }));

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
  const crowds: Area[] = [];
  for (const zone of zones) {
    if (zone.isStage) continue;
    const {box} = zone;
    const pieces = [...piecesNear(lanes, box), ...itemsNear(allJoints, box)];
    const closed = itemsNear(closedGround, box);
    const gates =
      pieces.length + closed.length > 0 ? itemsNear(gated, box) : [];
    crowds.push(
      without(
        areaFor(zone),
        [...pieces, ...closed, ...gates],
        [
          ...ringsOf(pieces),
          ...closed.flatMap(area => area.rings),
          ...gates.flatMap(({opened}) => opened),
        ],
      ),
    );
    yield;
  }
  const allEnds = slantEndsOf(lanes, crowds);
  yield;
  return crowds.map(crowd => {
    const ends = itemsNear(allEnds, crowd.box);
    return without(crowd, ends, ringsOf(ends)).rings;
  });
}
