import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

import {oneExitLimit} from '../analysis/evacuation/formula';
import type {Crowding} from '../analysis/results';
import {objectName, objectNames} from '../text/objectName';
import type {Requirement, Wording} from './check';

/** A sentence names no more objects than this, however many there are. */
export const MOST_NAMES = 4;

/** For rows of "required against provided", and for a standard's values. */
export const ruleWords = defineMessages({
  atMost: {id: 'requirement.atMost', defaultMessage: 'At most {limit}'},
  atLeast: {id: 'requirement.atLeast', defaultMessage: 'At least {limit}'},
  of: {id: 'requirement.of', defaultMessage: '{figure} ({name})'},
  nowhereMore: {
    id: 'requirement.nowhereMore',
    defaultMessage: 'Nowhere more than {limit}',
  },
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

/** The row of a rule that holds some crowds to the one-exit limit. `over` has the most people first. */
export function overOneExitRow(
  wording: Wording,
  label: MessageDescriptor,
  [over]: Crowding[],
): Requirement | null {
  const {format, plan, figures} = wording;
  const {formatMessage} = format.intl;
  const most = oneExitLimit(plan.standard);
  if (most === Infinity) return null;
  const limit = format.people(most);
  const required = formatMessage(ruleWords.atMost, {limit});
  if (over) {
    const provided = formatMessage(ruleWords.of, {
      figure: format.people(over.people),
      name: zoneNames(wording, over.zoneIds),
    });
    return {label, required, provided};
  }
  const isTold = figures.site.tClearMin !== null;
  const provided = isTold
    ? formatMessage(ruleWords.nowhereMore, {limit})
    : null;
  return {label, required, provided};
}
