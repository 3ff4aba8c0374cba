import type {ExitPlace} from '../walking/exitPlace';
import type {ZoneWalks} from '../walking/zoneWalks';
import {SAME_MIN, type Crowd, type Network} from './network';

/** A zone's times as if it had its exits to itself. */
export type Alone = {
  queueMin: number;
  walkMin: number;
  tClearMin: number;
  farthestMin: number;
  /** "Everyone leaving" is never below this. */
  atLeastMin: number;
  pastTravelLimit: boolean;
};

/** Drops floating-point noise, so that a time equal to the target passes. */
export const tidyTime = (minutes: number): number =>
  Math.round(minutes / SAME_MIN) / Math.round(1 / SAME_MIN);

export const isInTime = ({standard}: Network, minutes: number): boolean =>
  tidyTime(minutes) <= standard.targetClearMin;

export const isPastLimit = ({standard}: Network, lengthM: number): boolean =>
  lengthM > (standard.maxTravelM ?? Infinity);

export function exitWidthOf(
  {widthsM, exitOf}: Network,
  {places}: ZoneWalks,
  without?: ExitPlace,
): number {
  let widthM = 0;
  for (let i = 0; i < places.length; i++) {
    if (places[i] !== without) widthM += widthsM[exitOf.get(places[i]!)!]!;
  }
  return widthM;
}

/** T_clear = P / (Σ exit width × flow rate) + travel distance / (walking speed × 60). */
export function timesAlone(
  network: Network,
  {travel, farthest}: Crowd['way'],
  exitWidthM: number,
  people: number,
): Alone {
  const queueMin = people / (exitWidthM * network.standard.flowRatePpmPerM);
  const walkMin = travel.lengthM * network.minPerM;
  const tClearMin = tidyTime(queueMin + walkMin);
  const farthestMin = tidyTime(farthest.lengthM * network.minPerM);
  return {
    queueMin,
    walkMin,
    tClearMin,
    farthestMin,
    atLeastMin: Math.max(tClearMin, farthestMin),
    pastTravelLimit: isPastLimit(network, farthest.lengthM),
  };
}
