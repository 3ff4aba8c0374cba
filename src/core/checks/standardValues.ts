import {defineMessages} from '@formatjs/intl';

import type {Standard} from '../plan/records';
import {sameValue} from '../plan/sameValue';
import {SHIPPED_STANDARDS, type ShippedId} from '../plan/standards';
import type {Formatter} from '../text/formatter';
import type {StandardValue} from './check';
import {CHECK_KINDS, checkOf} from './registry';

const m = defineMessages({
  yes: {id: 'standard.yes', defaultMessage: 'Yes'},
  no: {id: 'standard.no', defaultMessage: 'No'},
  exitsOver: {
    id: 'standard.exitsOver',
    description: 'A row of a table: 2 exits are needed for over 60 people',
    defaultMessage: '{exits, number} over {people, number}',
  },
  noTable: {id: 'standard.noExitTable', defaultMessage: 'One for any crowd'},
});

const GROUPS: StandardValue['group'][] = ['crowd', 'time', 'exits', 'vehicles'];

/** Every value of a standard but its zone policies, group by group. */
export const STANDARD_VALUES: StandardValue[] = GROUPS.flatMap(group =>
  CHECK_KINDS.flatMap(kind => checkOf(kind).values ?? []).filter(
    value => value.group === group,
  ),
);

/** As it was typed, so that figures can be worked out again from it. */
export function describeValue(
  format: Formatter,
  standard: Standard,
  value: StandardValue,
): string {
  const {formatMessage} = format.intl;
  switch (value.form) {
    case 'number': {
      const number = standard[value.key];
      return number === null && value.none
        ? formatMessage(value.none)
        : format.limit(value.quantity, number);
    }
    case 'switch':
      return formatMessage(standard[value.key] ? m.yes : m.no);
    case 'table':
      return (
        standard[value.key]
          .map(([people, exits]) => formatMessage(m.exitsOver, {people, exits}))
          .join('; ') || formatMessage(m.noTable)
      );
  }
}

/** The shipped standard that this one is, or is a project's copy of. */
export const shippedOriginOf = ({id, name}: Standard): Standard | undefined =>
  SHIPPED_STANDARDS.find(one => one.id === id) ??
  SHIPPED_STANDARDS.find(one => one.name === name);

/** Whose figure it is. A document is credited only while the figure is the one that shipped. */
export function sourceOfValue(
  standard: Standard,
  {key, credited}: StandardValue,
): 'document' | 'app' | 'user' {
  const origin = shippedOriginOf(standard);
  if (!origin || !sameValue(origin[key], standard[key])) return 'user';
  return credited.includes(origin.id as ShippedId) ? 'document' : 'app';
}
