import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {boxOf, distance, nearestOnSegment} from '../../geometry/planar';
import {atStation} from '../../geometry/stations';
import {dot, heading, stationsOf} from '../../geometry/vectors';
import type {Strip} from '../ground/shapes';
import type {Spot} from '../paths/locate';
import {sees} from '../paths/sight';
import {JOINS_M} from './crowdGround';

export type Lane = Strip & {stations: number[]};

/** One way along a lane, from some place on it to its end. */
export type Arm = {
  lane: Lane;
  stationM: number;
  way: 1 | -1;
  lengthM: number;
  direction: Point;
  /** From where it was looked for to its start. */
  offM: number;
};

export type LaneNetwork = {
  lanes: Lane[];
  armOf: (lane: Lane, stationM: number, way: 1 | -1) => Arm;
  /** Along every lane that the spot is in. Nearest first. */
  armsAt: (spot: Spot) => Arm[];
};

/** The cosine within which two arms lead the same way: about 25°. */
const SAME_WAY = 0.9;

export const pointOn = ({lane, stationM, way}: Arm, goneM: number): Point =>
  atStation(lane.line, lane.stations, stationM + way * goneM).at;

export const leadSameWay = (a: Arm, b: Arm): boolean =>
  dot(a.direction, b.direction) > SAME_WAY;

/** An arm's direction is that of its first `reachM`. */
export function networkOf(strips: Strip[], reachM: number): LaneNetwork {
  const lanes = strips.map(strip => ({
    ...strip,
    stations: stationsOf(strip.line),
  }));
  const legs = lanes.flatMap(lane =>
    lane.line.slice(1).map((b, i) => {
      const a = lane.line[i]!;
      const box = boxOf([a, b], lane.widthM / 2 + JOINS_M);
      return {lane, a, b, fromM: lane.stations[i]!, box};
    }),
  );

  function armOf(lane: Lane, stationM: number, way: 1 | -1): Arm {
    const lengthM = way > 0 ? lane.stations.at(-1)! - stationM : stationM;
    const arm = {lane, stationM, way, lengthM, direction: null!, offM: 0};
    const ahead = pointOn(arm, Math.min(reachM, lengthM));
    return {...arm, direction: heading(pointOn(arm, 0), ahead)};
  }

  function armsAt(spot: Spot): Arm[] {
    const feet = itemsNear(legs, boxOf([spot]))
      .map(({lane, a, b, fromM}) => {
        const at = nearestOnSegment(spot, a, b);
        return {
          lane,
          at,
          stationM: fromM + distance(a, at),
          offM: distance(spot, at),
        };
      })
      .filter(({lane, offM}) => offM <= lane.widthM / 2 + JOINS_M)
      .sort((a, b) => a.offM - b.offM);
    const arms: Arm[] = [];
    for (const {lane, at, stationM, offM} of feet) {
      const isSamePass = arms.some(
        arm =>
          arm.lane === lane && Math.abs(arm.stationM - stationM) <= lane.widthM,
      );
      if (isSamePass || !sees(spot, at)) continue;
      for (const way of [1, -1] as const) {
        arms.push({...armOf(lane, stationM, way), offM});
      }
    }
    return arms;
  }

  return {lanes, armOf, armsAt};
}
