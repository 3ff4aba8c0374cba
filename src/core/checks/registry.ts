import type {Check} from './check';
import {congestion} from './congestion';
import {corridorCrossed} from './corridorCrossed';
import {corridorNarrow} from './corridorNarrow';
import {corridorObstructed} from './corridorObstructed';
import {corridorTooTight} from './corridorTooTight';
import {corridorUnreachable} from './corridorUnreachable';
import {cutOff} from './cutOff';
import {deadEnd} from './deadEnd';
import {denseZone} from './denseZone';
import {emsReach} from './emsReach';
import {exitLost} from './exitLost';
import {exitWidth} from './exitWidth';
import {longWalk} from './longWalk';
import {narrowExit} from './narrowExit';
import {narrowWayOut} from './narrowWayOut';
import {needsStewards} from './needsStewards';
import {noEmsCorridor} from './noEmsCorridor';
import {noExit} from './noExit';
import {noFrontZone} from './noFrontZone';
import {oneWayOut} from './oneWayOut';
import {overCapacity} from './overCapacity';
import {sharedGate} from './sharedGate';
import {slowQueue} from './slowQueue';
import {tooFewExits} from './tooFewExits';
import {travelLimit} from './travelLimit';

/** Of two findings with one cause, the earlier here is kept. Documents list the rules in this order. */
const CHECKS = {
  'over-capacity': overCapacity,
  'no-exit': noExit,
  'cut-off': cutOff,
  'too-few-exits': tooFewExits,
  'one-way-out': oneWayOut,
  'narrow-exit': narrowExit,
  'narrow-way-out': narrowWayOut,
  'exit-width': exitWidth,
  'slow-queue': slowQueue,
  'travel-limit': travelLimit,
  'long-walk': longWalk,
  'exit-lost': exitLost,
  'needs-stewards': needsStewards,
  'dense-zone': denseZone,
  'no-front-zone': noFrontZone,

  congestion,
  'corridor-narrow': corridorNarrow,
  'corridor-crossed': corridorCrossed,
  'corridor-obstructed': corridorObstructed,
  'corridor-too-tight': corridorTooTight,
  'corridor-unreachable': corridorUnreachable,
  'no-ems-corridor': noEmsCorridor,
  'dead-end': deadEnd,
  'shared-gate': sharedGate,
  'ems-reach': emsReach,
};

export type CheckKind = keyof typeof CHECKS;
export const CHECK_KINDS = Object.keys(CHECKS) as CheckKind[];

/** A check is only ever handed the details that it found itself. */
export const checkOf = (kind: CheckKind): Check => CHECKS[kind] as Check;
