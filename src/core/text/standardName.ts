import {defineMessages} from '@formatjs/intl';

import {hasSameValues} from '../plan/copies';
import type {Standard} from '../plan/records';
import {SHIPPED_STANDARDS, type ShippedId} from '../plan/standards';
import type {TextIntl} from './formatter';

const m = defineMessages({
  'planning-default': {
    id: 'standardName.planningDefault',
    defaultMessage: 'Planning default',
  },
  'uk-sports-ground': {
    id: 'standardName.ukSportsGround',
    defaultMessage: 'UK sports ground',
  },
  'uk-marquee': {id: 'standardName.ukMarquee', defaultMessage: 'UK marquee'},
  'us-assembly': {id: 'standardName.usAssembly', defaultMessage: 'US assembly'},
  'germany-open-air': {
    id: 'standardName.germanyOpenAir',
    defaultMessage: 'Germany, open air',
  },
});

const words = defineMessages({
  changed: {
    id: 'standardName.changed',
    defaultMessage: '{name} (modified)',
    description:
      'A standard whose values differ from those that it shipped with',
  },
});

const shippedAs = (name: string): Standard | undefined =>
  SHIPPED_STANDARDS.find(one => one.name === name);

/**
 * A name that shipped, in the user's language; any other as it was typed.
 * Records keep the English, so that a file means the same on every device.
 */
export function plainStandardName(intl: TextIntl, {name}: Standard): string {
  const shipped = shippedAs(name);
  return shipped ? intl.formatMessage(m[shipped.id as ShippedId]) : name;
}

/** As it is shown. Only the values that shipped go under a shipped name alone. */
export function standardName(intl: TextIntl, standard: Standard): string {
  const name = plainStandardName(intl, standard);
  const shipped = shippedAs(standard.name);
  return shipped && !hasSameValues(shipped, standard)
    ? intl.formatMessage(words.changed, {name})
    : name;
}

/** The names that `standard` may not take: as stored and as shown, in use or shipped. */
export function reservedNames(
  intl: TextIntl,
  standards: Standard[],
  standard?: Standard,
): {name: string}[] {
  return [...standards, ...SHIPPED_STANDARDS]
    .filter(({id}) => id !== standard?.id)
    .flatMap(other => [other, {name: plainStandardName(intl, other)}]);
}
