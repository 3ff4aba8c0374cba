import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {describeProblem} from '../../../core/plan/problem';
import {StorageUnavailable} from '../../../device/storage/repository';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {colours} from '../../theme';

const m = defineMessages({
  loading: {id: 'startUp.loading', defaultMessage: 'Opening your projects'},
  retry: {id: 'startUp.retry', defaultMessage: 'Try again'},
  otherTab: {id: 'startUp.otherTab', defaultMessage: 'Open in another tab'},
  otherTabAdvice: {
    id: 'startUp.otherTabAdvice',
    defaultMessage:
      'Only one tab can work on your projects at a time. Carry on in the other tab, or close it and try again.',
  },
  newer: {id: 'startUp.newer', defaultMessage: 'Update the app'},
  newerAdvice: {
    id: 'startUp.newerAdvice',
    defaultMessage:
      'Your projects were saved by a newer version. They have been left untouched, and will open once you update.',
  },
  insecure: {id: 'startUp.insecure', defaultMessage: 'Use a secure address'},
  insecureAdvice: {
    id: 'startUp.insecureAdvice',
    defaultMessage:
      'The browser keeps projects only at an address that starts with https://, or at localhost.',
  },
  failed: {
    id: 'startUp.failed',
    defaultMessage: 'Could not open your projects',
  },
  failedAdvice: {
    id: 'startUp.failedAdvice',
    defaultMessage:
      'Nothing has been changed. Check that the device has free space, and that the browser allows storage. ({reason})',
  },
});

const EXPLANATIONS = {
  'other-tab': {icon: 'tab', title: m.otherTab, advice: m.otherTabAdvice},
  'newer-version': {
    icon: 'system-update',
    title: m.newer,
    advice: m.newerAdvice,
  },
  'insecure-address': {
    icon: 'no-encryption',
    title: m.insecure,
    advice: m.insecureAdvice,
  },
  failed: {icon: 'error-outline', title: m.failed, advice: m.failedAdvice},
} as const;

type Props = {error: unknown; onRetry: () => void};

export function StartUpScreen({error, onRetry}: Props): ReactElement {
  const intl = useIntl();
  if (!error) {
    return (
      <ActivityIndicator
        size="large"
        color={colours.blue}
        aria-label={intl.formatMessage(m.loading)}
        style={styles.waiting}
      />
    );
  }
  const {icon, title, advice} =
    EXPLANATIONS[error instanceof StorageUnavailable ? error.reason : 'failed'];
  const reason = describeProblem(intl, error);
  return (
    <Screen>
      <EmptyState
        icon={icon}
        title={intl.formatMessage(title)}
        message={intl.formatMessage(advice, {reason})}>
        <Button label={intl.formatMessage(m.retry)} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  waiting: {flex: 1, backgroundColor: colours.ground},
});
