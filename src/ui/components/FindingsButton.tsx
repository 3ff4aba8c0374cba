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
  conditions: {
    id: 'evacuation.seeConditions',
    description: 'Something that the organiser must do or accept',
    defaultMessage:
      'See the plan’s {count, plural, one {condition} other {# conditions}}',
  },
});

type Props = {count: number; conditions?: number};

/** For a screen that shows one side of a plan, and may look all green. */
export function FindingsButton({
  count,
  conditions = 0,
}: Props): ReactElement | null {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  if (count + conditions === 0) return null;
  return (
    <Button
      variant="outlined"
      danger={count > 0}
      label={
        count > 0
          ? formatMessage(m.findings, {count})
          : formatMessage(m.conditions, {count: conditions})
      }
      onPress={() => navigation.navigate('Findings', undefined, {pop: true})}
    />
  );
}
