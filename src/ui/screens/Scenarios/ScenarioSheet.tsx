import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {removeRecord} from '../../../core/plan/edits';
import type {Scenario} from '../../../core/plan/records';
import {actionWords} from '../../../core/text/words';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Row} from '../../components/Row';
import {Sheet} from '../../components/Sheet';
import {useProject} from '../../contexts/ProjectContext';
import {ScenarioFields} from './ScenarioFields';

const m = defineMessages({
  clone: {id: 'scenarios.clone', defaultMessage: 'Clone'},
  done: {id: 'scenarios.done', defaultMessage: 'Done'},
  deleteTitle: {id: 'scenarios.deleteTitle', defaultMessage: 'Delete {name}?'},
  deleteMessage: {
    id: 'scenarios.deleteMessage',
    defaultMessage: 'The plan and its other scenarios stay as they are.',
  },
});

type Props = {scenario: Scenario; onClone: () => void; onClose: () => void};

export function ScenarioSheet({
  scenario,
  onClone,
  onClose,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const edit = useProject(state => state.edit);
  const [isDeleting, setIsDeleting] = useState(false);

  if (isDeleting) {
    return (
      <ConfirmSheet
        danger
        title={formatMessage(m.deleteTitle, {name: scenario.name})}
        message={formatMessage(m.deleteMessage)}
        confirmLabel={formatMessage(actionWords.delete)}
        onConfirm={() =>
          edit(plan => removeRecord(plan, 'scenarios', scenario.id))
        }
        onClose={() => setIsDeleting(false)}
      />
    );
  }
  const dock = (
    <Row minWidth={90}>
      {!scenario.isBaseline && (
        <Button
          variant="text"
          danger
          label={formatMessage(actionWords.delete)}
          onPress={() => setIsDeleting(true)}
        />
      )}
      <Button variant="text" label={formatMessage(m.clone)} onPress={onClone} />
      <Button label={formatMessage(m.done)} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet
      flush
      title={scenario.name}
      onClose={onClose}
      dock={dock}
      testID="scenario-sheet">
      <ScenarioFields key={scenario.id} scenario={scenario} />
    </Sheet>
  );
}
