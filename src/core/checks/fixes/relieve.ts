import type {Bottleneck, Crowding} from '../../analysis/results';
import type {Plan} from '../../plan/records';
import type {Attempt, Trial} from '../check';
import {occupiedIds} from '../subjects';
import type {Found} from '../types';
import {addExits} from './addExits';
import {thinCrowd} from './admitFewer';
import {cutAnotherGap} from './cutGap';
import {otherExits} from './otherExits';
import {widenWays} from './widenWays';

/** Openings that must pass `factor` times as many people. It only starts a search. */
export type Shortfall = Crowding & {factor: number};

/** Null where the walk alone takes all the time there is. */
export function shortfallOfQueue(
  {standard}: Plan,
  queue: Bottleneck,
): Shortfall | null {
  const leftMin = standard.targetClearMin - (queue.clearMin - queue.queueMin);
  return leftMin > 0 ? {...queue, factor: queue.queueMin / leftMin} : null;
}

/** Every way to get a crowd through openings that are too narrow for it. */
export function relieve<Detail>(
  trial: Trial,
  found: Found<Detail>,
  shortfallOf: (detail: Detail) => Shortfall | null,
): Attempt[] {
  const short = shortfallOf(found.detail);
  if (!short) return [addExits(trial, found, occupiedIds(trial))];
  // A new way out also shortens the walk, which widening cannot.
  const lackingM =
    short.widthM * Math.min(short.factor - 1, 2 * (found.excess - 1));
  return [
    widenWays(trial, found, shortfallOf),
    ...otherExits(trial, short.zoneIds),
    cutAnotherGap(trial, short, lackingM),
    addExits(trial, found, short.zoneIds, {lackingM}),
    thinCrowd(trial, short, 1 / short.factor),
  ];
}
