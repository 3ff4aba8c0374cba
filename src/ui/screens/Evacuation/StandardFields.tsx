import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {withStandard} from '../../../core/plan/copies';
import type {PlanProblem} from '../../../core/plan/problem';
import type {Standard} from '../../../core/plan/records';
import {standardName} from '../../../core/text/standardName';
import {terms} from '../../../core/text/words';
import {Button} from '../../components/Button';
import {EvacuationFields} from '../../components/EvacuationFields';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {StandardPicker} from './StandardPicker';

const m = defineMessages({
  change: {id: 'evacuation.changeStandard', defaultMessage: 'Change standard'},
  shared: {
    id: 'evacuation.sharedStandard',
    defaultMessage: 'Changing a value here gives this project its own copy.',
  },
  own: {
    id: 'evacuation.ownStandard',
    defaultMessage: 'This project’s own copy. Settings no longer changes it.',
  },
});

export function StandardFields(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const standard = useProject(({plan}) => plan.standard);
  const edit = useProject(state => state.edit);
  const [isPicking, setIsPicking] = useState(false);
  const [typing, setTyping] = useState<{mergeKey: string; from: Standard}>();

  function change(
    changes: Partial<Standard>,
    {mergeKey}: {mergeKey: string},
  ): PlanProblem | null {
    // Each keystroke starts from the standard before the typing, so that a
    // value that is put back leaves the project on the shared one.
    const from = typing?.mergeKey === mergeKey ? typing.from : standard;
    setTyping({mergeKey, from});
    const changed = {...from, ...changes};
    return edit(plan => withStandard(plan, changed), {mergeKey});
  }

  return (
    <Section
      testID="standard"
      title={formatMessage(terms.standard)}
      trailing={
        <Button
          variant="text"
          label={formatMessage(m.change)}
          onPress={() => {
            setTyping(undefined);
            setIsPicking(true);
          }}
        />
      }>
      <Text variant="strong">
        {standardName(intl, standard)}
        {'\n'}
        <Text variant="note">
          {formatMessage(standard.projectId ? m.own : m.shared)}
        </Text>
      </Text>
      <EvacuationFields standard={standard} onChange={change} />
      {isPicking && <StandardPicker onClose={() => setIsPicking(false)} />}
    </Section>
  );
}
