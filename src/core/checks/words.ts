import {defineMessages} from '@formatjs/intl';

import {objectName, objectNames} from '../text/objectName';
import type {Wording} from './check';

/** A sentence names no more objects than this, however many there are. */
export const MOST_NAMES = 4;

/** For rows of "required against provided", and for a standard's values. */
export const ruleWords = defineMessages({
  atMost: {id: 'requirement.atMost', defaultMessage: 'At most {limit}'},
  atLeast: {id: 'requirement.atLeast', defaultMessage: 'At least {limit}'},
  of: {id: 'requirement.of', defaultMessage: '{figure} ({name})'},
  none: {id: 'requirement.none', defaultMessage: 'None'},
  noLimit: {id: 'evacuation.noLimit', defaultMessage: 'No limit'},
});

type Names = Pick<Wording, 'format' | 'plan'>;

export const zoneName = ({format, plan}: Names, id: string): string =>
  objectName(format.intl, plan, {list: 'zones', id});

export const exitName = ({format, plan}: Names, id: string): string =>
  objectName(format.intl, plan, {list: 'exits', id});

export const zoneNames = ({format, plan}: Names, ids: string[]): string =>
  objectNames(format.intl, plan, 'zones', ids, MOST_NAMES);

export const exitNames = ({format, plan}: Names, ids: string[]): string =>
  objectNames(format.intl, plan, 'exits', ids, MOST_NAMES);
