import {defineMessages} from '@formatjs/intl';

import type {Plan, Scenario} from '../plan/records';
import type {Formatter} from './formatter';
import {objectNames} from './objectName';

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
  named: {id: 'scenario.closedExits', defaultMessage: 'Closed: {exits}'},
});

const MOST_NAMES = 8;

/** How a scenario differs from the plan as drawn. Given the plan, it names the closed exits. */
export function describeScenario(
  format: Formatter,
  scenario: Scenario,
  plan?: Plan,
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
      (plan
        ? formatMessage(m.named, {
            exits: objectNames(
              format.intl,
              plan,
              'exits',
              disabledExitIds,
              MOST_NAMES,
            ),
          })
        : formatMessage(m.closed, {count: disabledExitIds.length})),
  ];
  return changes.filter(Boolean).join(' · ') || formatMessage(m.asDrawn);
}
