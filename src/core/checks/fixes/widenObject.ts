import {defineMessages} from '@formatjs/intl';

import {updateRecord} from '../../plan/edits';
import type {Plan} from '../../plan/records';
import {objectName} from '../../text/objectName';
import type {Fix} from '../check';

export const widenWords = defineMessages({
  widen: {id: 'fix.widen', defaultMessage: 'Widen {name} to {width}'},
});

/** Changes the typed width, and nothing around it. */
export function widenObject(
  plan: Plan,
  list: 'congestionPoints' | 'corridors',
  id: string,
  widthM: number,
): Fix {
  return {
    kind: 'widen',
    apply: current => updateRecord(current, list, id, {widthM}),
    label: format =>
      format.intl.formatMessage(widenWords.widen, {
        name: objectName(format.intl, plan, {list, id}),
        width: format.neededWidth(widthM),
      }),
  };
}
