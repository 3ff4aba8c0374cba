import type {ReactElement} from 'react';

import type {Scenario} from '../../../core/plan/records';
import {Screen} from '../../components/Screen';
import {useProject} from '../../contexts/ProjectContext';
import {useScenarioAnalysis} from '../../hooks/useAnalysis';
import type {ScreenProps} from '../../navigation/routes';
import type {Column} from './Line';
import {Table} from './Table';

export function CompareScreen({route}: ScreenProps<'Compare'>): ReactElement {
  const scenarios = useProject(({plan}) => plan.scenarios);
  const chosen = scenarios.filter(({id}) =>
    route.params.scenarioIds.includes(id),
  );
  return (
    <Screen scroll={false}>
      {chosen.length > 0 && <Analyse left={chosen} columns={[]} />}
    </Screen>
  );
}

type Props = {left: Scenario[]; columns: Column[]};

/** One level for each scenario, since a hook cannot be called in a loop. */
function Analyse({left: [scenario, ...left], columns}: Props): ReactElement {
  const figures = useScenarioAnalysis(scenario!.id);
  const all = [...columns, {...figures, scenario: scenario!}];
  return left.length > 0 ? (
    <Analyse left={left} columns={all} />
  ) : (
    <Table columns={all} />
  );
}
