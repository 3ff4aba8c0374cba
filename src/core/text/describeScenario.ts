import {defineMessages} from '@formatjs/intl';

import type {Scenario} from '../plan/records';
import type {Formatter} from './formatter';

const m = defineMessages({
  asDrawn: {id: 'scenario.asDrawn', defaultMessage: 'The plan as drawn'},
  multiplier: {
    id: 'scenario.multiplier',
    defaultMessage: 'Population × {factor}',
  },
  derate: {id: 'scenario.derate', defaultMessage: '{percent} air derate'},
  closed: {
    id: 'scenario.closed',
    defaultMessage: '{count, plural, one {# exit} other {# exits}} closed',
  },
});

/** How a scenario differs from the plan as drawn. */
export function describeScenario(
  format: Formatter,
  scenario: Scenario,
  separator: string = ' · ',
): string {
  const {formatMessage} = format.intl;
  const {popMultiplier, airDeratePct, disabledExitIds} = scenario;
  const changes = [
    popMultiplier !== 1 &&
      formatMessage(m.multiplier, {factor: format.number(popMultiplier)}),
    airDeratePct > 0 &&
      formatMessage(m.derate, {
        percent: format.measure('percent', airDeratePct),
      }),
    disabledExitIds.length > 0 &&
      formatMessage(m.closed, {count: disabledExitIds.length}),
  ];
  return changes.filter(Boolean).join(separator) || formatMessage(m.asDrawn);
}
