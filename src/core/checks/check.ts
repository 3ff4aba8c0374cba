import type {MessageDescriptor} from '@formatjs/intl';

import type {Figures} from '../analysis/results';
import type {Edit} from '../plan/edits';
import type {FieldName} from '../plan/fieldRules';
import type {Plan, Position, Standard} from '../plan/records';
import type {ShippedId} from '../plan/standards';
import type {Steps} from '../steps';
import type {Formatter} from '../text/formatter';
import type {Quantity} from '../text/quantities';
import type {Finding, Found} from './types';

export type Measured = {plan: Plan; figures: Figures};
/** While an analysis is redone, `plan` may be newer than `figures` and lack their objects. */
export type Wording = Measured & {format: Formatter};

type KeysOf<Value> = {
  [Key in keyof Standard]-?: Standard[Key] extends Value ? Key : never;
}[keyof Standard];

export type NumberValue = {
  form: 'number';
  key: KeysOf<number | null>;
  quantity: Quantity;
  rule: FieldName;
  /** What an empty field means, for a value that may be left out. */
  none?: MessageDescriptor;
  /** Values to offer beside the field. */
  offers?: number[];
};

/** A value of a standard, as forms and documents show it. */
export type StandardValue = {
  label: MessageDescriptor;
  hint?: MessageDescriptor;
  group: 'crowd' | 'time' | 'exits' | 'vehicles';
  /** The shipped standards whose document gives this figure. In the others it is the app's own. */
  credited: ShippedId[];
} & (
  | NumberValue
  | {form: 'switch'; key: KeysOf<boolean>}
  | {form: 'table'; key: 'exitsNeeded'}
);

/** A change to the plan. It is offered only once it has been run, and has cleared its finding. */
export type Fix = {
  kind: string;
  apply: Edit;
  /** Fit for a button, and starting with its verb: "Widen North gate to 3.1 m". */
  label: (format: Formatter) => string;
  /** What it changes beyond what its label says. */
  note?: (format: Formatter) => string;
  /** Where it puts something new. */
  at?: Position;
};

/** A fix to run, or a search for one. */
export type Attempt = Fix | Steps<Fix | null>;

/** Amounts in whole steps, above `from`, which is too little. A good guess saves runs. */
export type Range = {from: number; guess: number; most: number; step: number};

/** Runs fixes for one finding. */
export type Trial = Measured & {
  /** Whether the finding is gone with this fix, and nothing else has broken. */
  clears: (fix: Fix) => Steps<boolean>;
  /** The plan with this fix, and the finding if it is still there. Null if the edit is refused. */
  after: (fix: Fix) => Steps<(Measured & {left?: Finding}) | null>;
  /** The fix of the least amount that clears it. */
  least: (range: Range, fixOf: (amount: number) => Fix) => Steps<Fix | null>;
};

/** A row of "required against provided", in words. `provided` is null where it cannot be told. */
export type Requirement = {
  label: MessageDescriptor;
  required: string;
  provided: string | null;
  /** For a rule that another check's finding can break too. */
  isBroken?: boolean;
};

/** All that is known of one kind of finding or condition. */
export type Check<Detail = unknown> = {
  title: MessageDescriptor;
  values?: StandardValue[];
  detect(measured: Measured): Found<Detail>[];
  /** Whether a finding of an earlier check in the registry has the same cause. */
  isCoveredBy?(found: Found<Detail>, earlier: Finding): boolean;
  /** What is wrong, in a sentence or two. */
  describe(detail: Detail, wording: Wording): string;
  /** What to do about it, with no fix run. */
  advice: MessageDescriptor | ((detail: Detail) => MessageDescriptor);
  /** Best first. */
  fixes?(found: Found<Detail>, trial: Trial): Attempt[];
  /** Whether a finding after a fix is the one from before. Unless given, it is if they share a subject. */
  isSame?(before: Found<Detail>, after: Found<Detail>): boolean;
  /** It keeps the site from being timed, so clearing it may bring other findings to light. */
  blocksTiming?: boolean;
  /** Null where the rule does not apply to this plan. */
  requirement?(wording: Wording): Requirement | null;
};
