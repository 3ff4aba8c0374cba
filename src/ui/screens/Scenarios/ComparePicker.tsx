import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {scenarioName} from '../../../core/text/scenarioName';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {SwitchRow} from '../../components/SwitchRow';
import {useProject} from '../../contexts/ProjectContext';

const m = defineMessages({
  title: {id: 'scenarios.pick', defaultMessage: 'Pick up to {most, number}'},
  compare: {id: 'scenarios.comparePicked', defaultMessage: 'Compare these'},
});

export const MOST_COMPARED = 3;

type Props = {onCompare: (ids: string[]) => void; onClose: () => void};

export function ComparePicker({onCompare, onClose}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {scenarios, project} = useProject(state => state.plan);
  const [picked, setPicked] = useState(() =>
    scenarios
      .filter(
        ({id, isBaseline}) => isBaseline || id === project.activeScenarioId,
      )
      .map(({id}) => id),
  );
  const inOrder = scenarios.map(({id}) => id).filter(id => picked.includes(id));
  return (
    <Sheet
      flush
      title={formatMessage(m.title, {most: MOST_COMPARED})}
      onClose={onClose}
      dock={
        <Button
          label={formatMessage(m.compare)}
          disabled={picked.length < 2}
          onPress={() => onCompare(inOrder)}
        />
      }>
      {scenarios.map(({id}, index) => (
        <SwitchRow
          key={id}
          checkbox
          label={scenarioName(intl, scenarios, scenarios[index]!)}
          value={picked.includes(id)}
          disabled={!picked.includes(id) && picked.length >= MOST_COMPARED}
          onChange={isOn =>
            setPicked(
              isOn ? [...picked, id] : picked.filter(other => other !== id),
            )
          }
        />
      ))}
    </Sheet>
  );
}
