import type {ReactElement, ReactNode} from 'react';
import {defineMessages} from 'react-intl';

import {describeProblem} from '../../../core/plan/problem';
import {EmptyState} from '../../components/EmptyState';
import {useFormatter} from '../../hooks/useFormatter';

const m = defineMessages({
  refused: {id: 'import.refused', defaultMessage: 'Could not import'},
  reason: {
    id: 'import.reason',
    defaultMessage: '{reason}. Nothing was imported.',
  },
});

type Props = {error: unknown; children: ReactNode};

export function Refusal({error, children}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  return (
    <EmptyState
      icon="error-outline"
      title={formatMessage(m.refused)}
      message={formatMessage(m.reason, {
        reason: describeProblem(format, error),
      })}>
      {children}
    </EmptyState>
  );
}
