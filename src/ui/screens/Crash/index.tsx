import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {describeProblem} from '../../../core/plan/problem';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useServices} from '../../contexts/ServicesContext';
import {ExportProjectButton} from '../Export/ExportProjectButton';

const m = defineMessages({
  title: {id: 'crash.title', defaultMessage: 'This screen has stopped'},
  advice: {
    id: 'crash.advice',
    defaultMessage: 'Your edits have been kept. ({reason})',
  },
  back: {id: 'crash.back', defaultMessage: 'Go back'},
  retry: {id: 'crash.retry', defaultMessage: 'Try again'},
});

type Props = {error: unknown; onRetry: () => void};

export function CrashScreen({error, onRetry}: Props): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {project} = useServices().current.getState();
  const reason = describeProblem(intl, error);
  return (
    <Screen
      dock={
        navigation.canGoBack() ? (
          <Button
            label={intl.formatMessage(m.back)}
            onPress={navigation.goBack}
          />
        ) : (
          <Button label={intl.formatMessage(m.retry)} onPress={onRetry} />
        )
      }>
      <EmptyState
        icon="error-outline"
        title={intl.formatMessage(m.title)}
        message={intl.formatMessage(m.advice, {reason})}>
        {project && <ExportProjectButton />}
      </EmptyState>
    </Screen>
  );
}
