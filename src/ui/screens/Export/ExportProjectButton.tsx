import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {projectJson} from '../../../core/formats/exporting/projectJson';
import {Button} from '../../components/Button';
import {useExport} from '../../hooks/useExport';
import {ExportError} from './ExportError';

const m = defineMessages({
  label: {id: 'export.project', defaultMessage: 'Export the project'},
});

/** Saves the open project's file. It needs neither analysis nor storage. */
export function ExportProjectButton(): ReactElement {
  const {formatMessage} = useIntl();
  const {run, running, error, clearError} = useExport();
  return (
    <>
      <Button
        variant="outlined"
        icon="ios-share"
        label={formatMessage(m.label)}
        busy={running.length > 0}
        onPress={() => run(projectJson)}
      />
      <ExportError error={error} onClose={clearError} />
    </>
  );
}
