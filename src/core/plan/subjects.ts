import {defineMessages} from '@formatjs/intl';

import {kindOf} from '../objects/registry';
import {clipText} from '../text/clipText';
import {LIMITS} from './fieldRules';
import type {Phrase} from './problem';
import type {RecordList} from './records';

const m = defineMessages({
  project: {id: 'subject.project', defaultMessage: 'Project'},
  standard: {id: 'subject.standard', defaultMessage: 'Standard'},
  scenarios: {id: 'subject.scenario', defaultMessage: 'Scenario {name}'},
  quoted: {id: 'subject.quoted', defaultMessage: '“{text}”'},
});

export const THE_PROJECT: Phrase = {descriptor: m.project};
export const THE_STANDARD: Phrase = {descriptor: m.standard};

/** Text from a file, cut short enough to show. */
export function quoted(text: string): Phrase {
  return {
    descriptor: m.quoted,
    values: {text: clipText(text, LIMITS.nameLength)},
  };
}

/** How a refusal names a record, which may be malformed: by name or by place. */
export function subjectOf(
  list: RecordList,
  record: unknown,
  index: number,
): Phrase {
  const name = (record as {name?: unknown} | null)?.name;
  const named = typeof name === 'string' && name.trim() !== '';
  return {
    descriptor: list === 'scenarios' ? m.scenarios : kindOf(list).words.subject,
    values: {name: named ? quoted(name) : String(index + 1)},
  };
}
