import {defineMessages} from '@formatjs/intl';

import type {Blocker} from '../analysis/results';
import {findRecord} from '../plan/edits';
import {objectName} from '../text/objectName';
import type {Measured, Wording} from './check';

const m = defineMessages({
  hole: {id: 'blocker.hole', defaultMessage: 'a hole in {name}'},
  shut: {
    id: 'blocker.shut',
    description:
      'An exit that is closed to this corridor, and so shuts its gap',
    defaultMessage: '{name}, which is shut',
  },
});

export const hasEmsCorridor = ({plan}: Measured): boolean =>
  plan.corridors.some(({kind}) => kind === 'ems');

export const corridorName = (
  {format, plan}: Pick<Wording, 'format' | 'plan'>,
  id: string,
): string => objectName(format.intl, plan, {list: 'corridors', id});

/** For the end of a sentence. */
export function blockerName(
  {format: {intl}, plan}: Pick<Wording, 'format' | 'plan'>,
  blocker: Blocker,
): string {
  const name = objectName(intl, plan, blocker);
  if (blocker.list === 'exits') return intl.formatMessage(m.shut, {name});
  const zone =
    blocker.list === 'zones' && findRecord(plan, 'zones', blocker.id);
  return zone && zone.type !== 'stage'
    ? intl.formatMessage(m.hole, {name})
    : name;
}
