import {defineMessages} from '@formatjs/intl';

import {shippedOriginOf} from '../checks/standardValues';
import type {Standard} from '../plan/records';
import type {ShippedId} from '../plan/standards';
import type {Formatter, TextIntl} from './formatter';

const documents = defineMessages({
  'planning-default': {
    id: 'standard.after.planningDefault',
    defaultMessage: 'HSG195 ¶87 and Approved Document B',
  },
  'uk-sports-ground': {
    id: 'standard.after.ukSportsGround',
    defaultMessage: 'the Guide to Safety at Sports Grounds (the Green Guide)',
  },
  'uk-marquee': {
    id: 'standard.after.ukMarquee',
    defaultMessage: 'Home Office guidance on temporary structures',
  },
  'germany-open-air': {
    id: 'standard.after.germanyOpenAir',
    defaultMessage: 'MVStättVO §§ 1, 6 and 7',
  },
  'us-assembly': {
    id: 'standard.after.usAssembly',
    defaultMessage: 'IBC 1004 to 1010 and IFC 503',
  },
});

/** The document that a standard is "after", or null for a user's own. `sourceOfValue` says which figures it gives. */
export function documentOf(intl: TextIntl, standard: Standard): string | null {
  const origin = shippedOriginOf(standard);
  return origin ? intl.formatMessage(documents[origin.id as ShippedId]) : null;
}

/** A standard's main values, for a list. A line never breaks inside one. */
export function describeStandard(
  format: Formatter,
  standard: Standard,
): string {
  return [
    format.density(standard.safeDensity),
    format.flowRate(standard.flowRatePpmPerM),
    format.target(standard.targetClearMin),
  ]
    .map(figure => figure.replaceAll(' ', '\u00A0'))
    .join(' · ');
}
