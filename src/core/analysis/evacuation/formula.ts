import type {Standard} from '../../plan/records';
import {roundDecimal} from '../rounding';
import type {Distances} from './zoneWalks';

/** To a millionth of a minute, so that a time which equals the target passes. */
const tidyTime = (minutes: number): number => roundDecimal(minutes, 6);

export const minutesToWalk = (
  {walkSpeedMps}: Standard,
  lengthM: number,
): number => lengthM / (60 * walkSpeedMps);

/** The time that the target leaves for moving. */
export const movingMin = ({targetClearMin, startDelayMin}: Standard): number =>
  targetClearMin - startDelayMin;

/** The time on the clock, for people who have been moving this long. */
export const withDelay = ({startDelayMin}: Standard, minutes: number): number =>
  tidyTime(minutes + startDelayMin);

export const isInTime = (
  {targetClearMin}: Standard,
  minutes: number,
): boolean => minutes <= targetClearMin;

export const isPastLimit = (
  {maxTravelM}: Standard,
  {farthest}: Distances,
): boolean =>
  maxTravelM !== null && roundDecimal(farthest.lengthM, 2) > maxTravelM;

/**
 * Past this many people, one way out is not enough. A standard that loses the
 * worst exit, and has no table to excuse a few, may trap nobody.
 */
export const oneExitLimit = ({exitsNeeded, loseWorstExit}: Standard): number =>
  exitsNeeded[0]?.[0] ?? (loseWorstExit ? 0 : Infinity);

export type TimesAlone = {
  queueMin: number;
  walkMin: number;
  /** T_clear = P / (Σ exit width × flow rate) + travel distance / (walking speed × 60). */
  tClearMin: number;
  farthestMin: number;
  /** The zone's people are never moving for less than this. */
  floorMin: number;
};

export function timesAlone(
  standard: Standard,
  {travelM, farthest}: Distances,
  exitsPpm: number,
  people: number,
): TimesAlone {
  const queueMin = people / exitsPpm;
  const walkMin = minutesToWalk(standard, travelM);
  const tClearMin = tidyTime(queueMin + walkMin);
  const farthestMin = minutesToWalk(standard, farthest.lengthM);
  return {
    queueMin,
    walkMin,
    tClearMin,
    farthestMin,
    floorMin: Math.max(tClearMin, farthestMin),
  };
}
