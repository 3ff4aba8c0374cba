import type {MessageDescriptor} from '@formatjs/intl';

import {putRecord} from '../plan/edits';
import type {ObjectList, ObjectRef, Plan, RecordOf} from '../plan/records';

/** The plan after a gesture, and what to select in it. */
export type Change = {kind: 'change'; plan: Plan; select: ObjectRef | null};

export type Question = {
  kind: 'question';
  title: MessageDescriptor;
  /** For the answers' details. */
  values: Record<string, string | number>;
  answers: {
    icon: string;
    label: MessageDescriptor;
    detail: MessageDescriptor;
    choose: () => Outcome;
  }[];
};

export type LengthQuestion = {
  kind: 'length';
  title: MessageDescriptor;
  label: MessageDescriptor;
  action: MessageDescriptor;
  metres: number;
  /** Throws a PlanProblem when that length will not do. */
  answer: (metres: number) => Outcome;
};

/** What a gesture comes to: a change, something to ask first, or nothing. */
export type Outcome = Change | Question | LengthQuestion | null;

export function added<L extends ObjectList>(
  plan: Plan,
  list: L,
  record: RecordOf<L>,
): Change {
  return {
    kind: 'change',
    plan: putRecord(plan, list, record),
    select: {list, id: record.id},
  };
}
