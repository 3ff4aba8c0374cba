import {defineMessages} from '@formatjs/intl';

import type {Scenario} from '../plan/records';
import {BASELINE_NAME, scenarioNumber} from '../plan/scenarios';
import type {TextIntl} from './formatter';

const m = defineMessages({
  baseline: {id: 'scenarioName.baseline', defaultMessage: 'Baseline'},
  numbered: {id: 'scenarioName.numbered', defaultMessage: 'Scenario {number}'},
});

/** A name that the app gave, in the user's language; any other as it was typed. */
export function plainScenarioName(intl: TextIntl, {name}: Scenario): string {
  if (name === BASELINE_NAME) return intl.formatMessage(m.baseline);
  const number = scenarioNumber(name);
  return number ? intl.formatMessage(m.numbered, {number}) : name;
}

/** As it is shown. A file may give two scenarios one name: the later is "Rain (2)". */
export function scenarioName(
  intl: TextIntl,
  scenarios: Scenario[],
  scenario: Scenario,
): string {
  const name = plainScenarioName(intl, scenario);
  const place = scenarios
    .filter(other => plainScenarioName(intl, other) === name)
    .findIndex(({id}) => id === scenario.id);
  return place > 0 ? `${name} (${place + 1})` : name;
}
