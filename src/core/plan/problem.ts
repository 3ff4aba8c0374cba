import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import {english} from '../text/english';
import {
  createFormatter,
  type Formatter,
  type TextIntl,
} from '../text/formatter';
import type {Quantity} from '../text/quantities';

const m = defineMessages({
  inObject: {id: 'problem.inObject', defaultMessage: '{object}: {cause}'},
});

/** A message not yet put in a language. A value may be another phrase. */
export type Phrase = {descriptor: MessageDescriptor; values?: PhraseValues};
export type PhraseValues = Record<string, string | number | Phrase | Amount>;

/** A stored value, which is said in the user's units: "1 m²" or "10.8 ft²". */
export type Amount = {quantity: Quantity; value: number};

function say(format: Formatter, {descriptor, values = {}}: Phrase): string {
  // A density reads the other way up in imperial, so some refusals have words for each.
  const words: Record<string, string | number> = {units: format.units};
  for (const [key, value] of Object.entries(values)) {
    if (typeof value !== 'object') words[key] = value;
    else if ('descriptor' in value) words[key] = say(format, value);
    else words[key] = format.limit(value.quantity, value.value);
  }
  return format.intl.formatMessage(descriptor, words);
}

const ENGLISH = createFormatter(english, 'metric');

function naming(object: string | Phrase | undefined, cause: Phrase): Phrase {
  return object ? {descriptor: m.inObject, values: {object, cause}} : cause;
}

/** Why some input is refused. Its `message` is in English. */
export class PlanProblem extends Error {
  readonly descriptor: MessageDescriptor;
  readonly values: PhraseValues;
  readonly objectName: string | Phrase | undefined;

  constructor(
    descriptor: MessageDescriptor,
    values: PhraseValues = {},
    objectName?: string | Phrase,
  ) {
    super(say(ENGLISH, naming(objectName, {descriptor, values})));
    this.name = 'PlanProblem';
    this.descriptor = descriptor;
    this.values = values;
    this.objectName = objectName;
  }

  /** The same problem, naming the object that has it. */
  in(objectName: string | Phrase): PlanProblem {
    return new PlanProblem(this.descriptor, this.values, objectName);
  }
}

/**
 * A problem in the user's language; any other error as it describes itself.
 * Given `intl` alone, and no formatter, amounts are metric.
 */
export function describeProblem(
  reader: Formatter | TextIntl,
  error: unknown,
): string {
  if (error instanceof PlanProblem) {
    const format =
      'units' in reader ? reader : createFormatter(reader, 'metric');
    return say(format, naming(error.objectName, error));
  }
  return error instanceof Error ? error.message : String(error);
}
