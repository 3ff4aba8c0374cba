import type {ObjectRef, Position} from '../plan/records';
import type {CheckKind} from './registry';

/** One place where a check is not met. */
export type Found<Detail = unknown> = {
  at: Position;
  /** The objects that it is about, the chief one first. */
  subjects: ObjectRef[];
  /** How many times over its limit, so 1 is just at it. The worst is listed first. */
  excess: number;
  /** It does not fail the plan: the organiser must do it, or accept it. */
  isCondition?: boolean;
  /** For its own check's words and fixes. Nothing else reads it. */
  detail: Detail;
};

/** `id` stays the same for as long as the kind and the chief subject do. */
export type Finding = Found & {kind: CheckKind; id: string};
export type Condition = Finding;
