import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {removeRecord} from '../../../core/plan/edits';
import type {Scenario} from '../../../core/plan/records';
import {actionWords} from '../../../core/text/words';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/Sheet';
import {useProject} from '../../contexts/ProjectContext';
import {colours, space} from '../../theme';
import {ScenarioFields} from './ScenarioFields';

const m = defineMessages({
  clone: {id: 'scenarios.clone', defaultMessage: 'Clone'},
  done: {id: 'scenarios.done', defaultMessage: 'Done'},
  deleteTitle: {
    id: 'scenarios.deleteTitle',
    defaultMessage: 'Delete “{name}”?',
  },
  deleteMessage: {
    id: 'scenarios.deleteMessage',
    defaultMessage: 'The plan and its other scenarios stay as they are.',
  },
});

type Props = {
  scenario: Scenario;
  name: string;
  onClone: () => void;
  onClose: () => void;
};

export function ScenarioSheet({
  scenario,
  name,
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
        title={formatMessage(m.deleteTitle, {name})}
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
    <View style={styles.dock}>
      {!scenario.isBaseline && (
        <IconButton
          icon="delete-outline"
          colour={colours.danger}
          label={formatMessage(actionWords.delete)}
          onPress={() => setIsDeleting(true)}
        />
      )}
      <IconButton
        icon="content-copy"
        colour={colours.blue}
        label={formatMessage(m.clone)}
        onPress={onClone}
      />
      <Button
        label={formatMessage(m.done)}
        onPress={onClose}
        style={styles.done}
      />
    </View>
  );
  return (
    <Sheet
      flush
      title={name}
      onClose={onClose}
      dock={dock}
      testID="scenario-sheet">
      <ScenarioFields key={scenario.id} scenario={scenario} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dock: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  done: {flex: 1},
});
