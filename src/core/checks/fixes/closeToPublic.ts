import {defineMessages} from '@formatjs/intl';

import type {CheckedZone} from '../../analysis/results';
import {newStructure} from '../../plan/create';
import type {Plan} from '../../plan/records';
import {checkRecord} from '../../plan/validate';
import type {Fix} from '../check';

const m = defineMessages({
  label: {
    id: 'fix.closeToPublic',
    description:
      'Marks ground, such as a pit or backstage, as not for the crowd',
    defaultMessage: 'Close it to the public',
  },
  note: {
    id: 'fix.closeToPublicNote',
    defaultMessage:
      'For a pit or backstage. The {area} no longer count towards capacity.',
  },
});

/** Covers a zone's cut-off ground with structures that hold nobody. */
export function closeToPublic(
  plan: Plan,
  {cutOffGround, cutOffM2}: CheckedZone,
): Fix[] {
  const closed = cutOffGround
    .map(coordinates =>
      newStructure(
        plan,
        {shape: 'polygon', geometry: {type: 'Polygon', coordinates}},
        'no-public',
      ),
    )
    // A sliver is no shape, and cuts nobody off.
    .filter(structure => !checkRecord('structures', structure));
  if (closed.length === 0) return [];
  return [
    {
      kind: 'close-to-public',
      apply: current => ({
        ...current,
        structures: [...current.structures, ...closed],
      }),
      label: ({intl}) => intl.formatMessage(m.label),
      note: ({intl, area}) =>
        intl.formatMessage(m.note, {area: area(cutOffM2)}),
    },
  ];
}
