import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {newId} from '../../../core/plan/create';
import type {Scenario} from '../../../core/plan/records';
import {activateScenario, cloneScenario} from '../../../core/plan/scenarios';
import {describeScenario} from '../../../core/text/describeScenario';
import {scenarioName} from '../../../core/text/scenarioName';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import type {ScreenProps} from '../../navigation/routes';
import {colours} from '../../theme';
import {ComparePicker, MOST_COMPARED} from './ComparePicker';
import {ScenarioSheet} from './ScenarioSheet';

const m = defineMessages({
  about: {
    id: 'scenarios.about',
    defaultMessage:
      'Try a bigger crowd, less usable ground or closed exits without changing the plan. Every screen and report follows the scenario picked here.',
  },
  add: {id: 'scenarios.add', defaultMessage: 'Clone baseline'},
  compare: {id: 'scenarios.compare', defaultMessage: 'Compare'},
  edit: {id: 'scenarios.edit', defaultMessage: 'Edit {name}'},
});

export function ScenariosScreen({
  navigation,
}: ScreenProps<'Scenarios'>): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const {scenarios} = plan;
  const activeId = plan.project.activeScenarioId;
  const edit = useProject(state => state.edit);
  const [editingId, setEditingId] = useState<string | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const editing = scenarios.find(({id}) => id === editingId);
  const baseline =
    scenarios.find(({isBaseline}) => isBaseline) ?? scenarios[0]!;

  const nameOf = (scenario: Scenario): string =>
    scenarioName(format.intl, scenarios, scenario);

  function clone(source: Scenario): void {
    const id = newId();
    edit(current => cloneScenario(current, source, id));
    setEditingId(id);
  }

  function compare(scenarioIds: string[]): void {
    setIsPicking(false);
    navigation.navigate('Compare', {scenarioIds});
  }

  const dock = (
    <Row minWidth={150}>
      {scenarios.length > 1 && (
        <Button
          variant="outlined"
          label={formatMessage(m.compare)}
          onPress={() =>
            scenarios.length > MOST_COMPARED
              ? setIsPicking(true)
              : compare(scenarios.map(({id}) => id))
          }
        />
      )}
      <Button label={formatMessage(m.add)} onPress={() => clone(baseline)} />
    </Row>
  );
  return (
    <Screen dock={dock}>
      <Section flush note={formatMessage(m.about)}>
        {scenarios.map(scenario => (
          <ListRow
            key={scenario.id}
            testID="scenario"
            title={nameOf(scenario)}
            subtitle={describeScenario(format, scenario, plan)}
            selected={scenario.id === activeId}
            onPress={() =>
              edit(current => activateScenario(current, scenario.id))
            }
            trailing={
              <IconButton
                icon="edit"
                colour={colours.blue}
                label={formatMessage(m.edit, {name: nameOf(scenario)})}
                onPress={() => setEditingId(scenario.id)}
              />
            }
          />
        ))}
      </Section>
      {editing && (
        <ScenarioSheet
          scenario={editing}
          name={nameOf(editing)}
          onClone={() => clone(editing)}
          onClose={() => setEditingId(null)}
        />
      )}
      {isPicking && (
        <ComparePicker
          onCompare={compare}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
