import {useIntl} from 'react-intl';

import type {Scenario} from '../../core/plan/records';
import {scenarioName} from '../../core/text/scenarioName';
import {useProject} from '../contexts/ProjectContext';

/** Names a scenario of the open project, as it is shown. */
export function useScenarioName(): (scenario: Scenario) => string {
  const intl = useIntl();
  const scenarios = useProject(({plan}) => plan.scenarios);
  return scenario => scenarioName(intl, scenarios, scenario);
}
