import {defineMessages} from '@formatjs/intl';

import type {Bottleneck, Crowding} from '../analysis/results';
import {exitIdsOf} from '../checks/subjects';
import type {Plan} from '../plan/records';
import type {Formatter} from './formatter';
import {listNames, objectName, objectNames} from './objectName';

const m = defineMessages({
  gaps: {
    id: 'bottleneck.gaps',
    defaultMessage: '{count, plural, one {a gap} other {# gaps}}',
  },
  queue: {
    id: 'bottleneck.queue',
    defaultMessage:
      '{zones} {count, plural, one {needs} other {need}} {time} through {openings} ({width}).',
  },
});

const MOST_NAMES = 4;

/** "North gate and 2 gaps". */
export function openingNames(
  {intl}: Formatter,
  plan: Plan,
  {openings}: Pick<Crowding, 'openings'>,
): string {
  const ids = new Set(exitIdsOf(openings));
  const names = plan.exits
    .filter(({id}) => ids.has(id))
    .map(({id}) => objectName(intl, plan, {list: 'exits', id}));
  const count = openings.filter(({kind}) => kind === 'gap').length;
  if (count > 0) names.unshift(intl.formatMessage(m.gaps, {count}));
  return listNames(intl, names, MOST_NAMES);
}

/** "Main field and VIP need 15.2 min through North gate (2.0 m)." */
export function describeBottleneck(
  format: Formatter,
  plan: Plan,
  bottleneck: Bottleneck,
): string {
  const {zoneIds, clearMin, widthM} = bottleneck;
  return format.intl.formatMessage(m.queue, {
    zones: objectNames(format.intl, plan, 'zones', zoneIds, MOST_NAMES),
    count: zoneIds.length,
    time: format.minutes(clearMin, plan.standard.targetClearMin),
    openings: openingNames(format, plan, bottleneck),
    width: format.width(widthM),
  });
}
