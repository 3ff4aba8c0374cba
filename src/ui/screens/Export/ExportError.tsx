import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {describeProblem} from '../../../core/plan/problem';
import {ErrorSheet} from '../../components/ErrorSheet';

const m = defineMessages({
  title: {id: 'export.failed', defaultMessage: 'Could not export'},
});

type Props = {error: unknown; onClose: () => void};

export function ExportError({error, onClose}: Props): ReactElement | null {
  const intl = useIntl();
  if (error === null) return null;
  return (
    <ErrorSheet
      title={intl.formatMessage(m.title)}
      message={describeProblem(intl, error)}
      onClose={onClose}
    />
  );
}
