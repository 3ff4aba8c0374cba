import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {standardName} from '../../../core/text/standardName';
import {terms} from '../../../core/text/words';
import {Button} from '../../components/Button';
import {Section} from '../../components/Section';
import {StandardValueFields} from '../../components/StandardValueFields';
import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {useProjectStandard} from '../../hooks/useProjectStandard';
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
  all: {
    id: 'evacuation.allValues',
    defaultMessage: 'Exit rules and all other values',
  },
});

export function StandardFields(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {navigate} = useNavigation();
  const standard = useProject(({plan}) => plan.standard);
  const {change} = useProjectStandard();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Section
      testID="standard"
      title={formatMessage(terms.standard)}
      trailing={
        <Button
          variant="text"
          label={formatMessage(m.change)}
          onPress={() => setIsPicking(true)}
        />
      }>
      <Text variant="strong">
        {standardName(intl, standard)}
        {'\n'}
        <Text variant="note">
          {formatMessage(standard.projectId ? m.own : m.shared)}
        </Text>
      </Text>
      <StandardValueFields group="time" standard={standard} onChange={change} />
      <Button
        variant="outlined"
        label={formatMessage(m.all)}
        onPress={() => navigate('Standard', {})}
      />
      {isPicking && <StandardPicker onClose={() => setIsPicking(false)} />}
    </Section>
  );
}
