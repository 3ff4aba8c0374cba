import {defineMessages} from '@formatjs/intl';

import type {Standard} from '../plan/records';
import {SHIPPED_STANDARDS} from '../plan/standards';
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
  'germany-open-air': {
    id: 'standardName.germanyOpenAir',
    defaultMessage: 'Germany, open air',
  },
});

/**
 * A name that shipped, in the user's language; any other as it was typed.
 * Records keep the English, so that a file means the same on every device.
 */
export function standardName(intl: TextIntl, {name}: Standard): string {
  const shipped = SHIPPED_STANDARDS.find(one => one.name === name);
  return shipped ? intl.formatMessage(m[shipped.id as keyof typeof m]) : name;
}
