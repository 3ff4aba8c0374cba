import type {Bottleneck, Crowding} from '../../analysis/results';
import type {Plan} from '../../plan/records';
import type {Steps} from '../../steps';
import type {Attempt, Fix, Trial} from '../check';
import {occupiedIds} from '../subjects';
import type {Found} from '../types';
import {addExits} from './addExits';
import {admitShare} from './admitFewer';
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

/** Other zones may queue once these no longer do. */
function* admitFewerTo(
  trial: Trial,
  {zoneIds, factor}: Shortfall,
): Steps<Fix | null> {
  const all = occupiedIds(trial);
  const own = yield* admitShare(trial, zoneIds, 1 / factor);
  return own || zoneIds.length === all.length
    ? own
    : yield* admitShare(trial, all, 1 / factor);
}

/** Every way to get a crowd through openings that are too narrow for it. */
export function relieve<Detail>(
  trial: Trial,
  found: Found<Detail>,
  shortfallOf: (detail: Detail) => Shortfall | null,
): Attempt[] {
  const short = shortfallOf(found.detail);
  if (!short) return [addExits(trial, found, occupiedIds(trial))];
  const lackingM = short.widthM * (short.factor - 1);
  return [
    widenWays(trial, found, shortfallOf),
    ...otherExits(trial, short.zoneIds),
    cutAnotherGap(trial, short, lackingM),
    addExits(trial, found, short.zoneIds, {lackingM}),
    admitFewerTo(trial, short),
  ];
}
