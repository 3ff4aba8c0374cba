import {defineMessages} from '@formatjs/intl';

import {PlanProblem} from '../../plan/problem';

const m = defineMessages({
  notUtf8: {
    id: 'file.notUtf8',
    defaultMessage:
      'The file is not UTF-8 text. Save it again with the encoding UTF-8',
  },
});

export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new PlanProblem(m.notUtf8);
  }
}
