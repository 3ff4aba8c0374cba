import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button} from './Button';

const m = defineMessages({
  findings: {
    id: 'evacuation.seeFindings',
    defaultMessage:
      'The plan fails: see {count, plural, one {# finding} other {# findings}}',
  },
});

/** For a screen that shows one side of a failing plan, and may look all green. */
export function FindingsButton({count}: {count: number}): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  return (
    <Button
      variant="outlined"
      danger
      label={formatMessage(m.findings, {count})}
      onPress={() => navigation.navigate('Findings', undefined, {pop: true})}
    />
  );
}
