import {
  defineMessages,
  type IntlShape,
  type MessageDescriptor,
} from '@formatjs/intl';

import {english} from '../text/english';

const m = defineMessages({
  inObject: {id: 'problem.inObject', defaultMessage: '{object}: {cause}'},
});

/** A message not yet put in a language. A value may be another phrase. */
export type Phrase = {descriptor: MessageDescriptor; values?: PhraseValues};
export type PhraseValues = Record<string, string | number | Phrase>;

type Translator = Pick<IntlShape, 'formatMessage'>;

function say(intl: Translator, {descriptor, values = {}}: Phrase): string {
  const words: Record<string, string | number> = {};
  for (const [key, value] of Object.entries(values)) {
    words[key] = typeof value === 'object' ? say(intl, value) : value;
  }
  return intl.formatMessage(descriptor, words);
}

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
    super(say(english, naming(objectName, {descriptor, values})));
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

/** A problem in the user's language; any other error as it describes itself. */
export function describeProblem(intl: Translator, error: unknown): string {
  if (error instanceof PlanProblem) {
    return say(intl, naming(error.objectName, error));
  }
  return error instanceof Error ? error.message : String(error);
}
