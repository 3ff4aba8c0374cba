import type {Check} from './check';
import {congestion} from './congestion';
import {corridorCrossed} from './corridorCrossed';
import {corridorNarrow} from './corridorNarrow';
import {corridorObstructed} from './corridorObstructed';
import {cutOff} from './cutOff';
import {longWalk} from './longWalk';
import {noExit} from './noExit';
import {overCapacity} from './overCapacity';
import {slowQueue} from './slowQueue';
import {travelLimit} from './travelLimit';

/** Of two findings with one cause, the earlier here is kept. Documents list the rules in this order. */
const CHECKS = {
  'over-capacity': overCapacity,
  'no-exit': noExit,
  'cut-off': cutOff,
  'slow-queue': slowQueue,
  'travel-limit': travelLimit,
  'long-walk': longWalk,

  congestion,
  'corridor-narrow': corridorNarrow,
  'corridor-crossed': corridorCrossed,
  'corridor-obstructed': corridorObstructed,
};

export type CheckKind = keyof typeof CHECKS;
export const CHECK_KINDS = Object.keys(CHECKS) as CheckKind[];

/** A check is only ever handed the details that it found itself. */
export const checkOf = (kind: CheckKind): Check => CHECKS[kind] as Check;
