import {useCallback, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {checkFileSize} from '../../../core/formats/fileLimits';
import {
  readFile,
  type FileContents,
} from '../../../core/formats/importing/readFile';
import {files} from '../../../device/files/files';
import {afterPaint} from '../../afterPaint';
import {Busy} from '../../components/Busy';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {ProjectSummary} from './ProjectSummary';
import {Refusal} from './Refusal';
import {ShapesSummary} from './ShapesSummary';
import {useOnArrival} from './useOnArrival';

const m = defineMessages({
  title: {id: 'import.start.title', defaultMessage: 'Bring in a plan'},
  formats: {
    id: 'import.start.formats',
    defaultMessage:
      'Choose a project file, or shapes from a GIS as GeoJSON, KML or KMZ. You will see what comes in before anything is saved.',
  },
  choose: {id: 'import.choose', defaultMessage: 'Choose a file'},
  reading: {id: 'import.reading', defaultMessage: 'Reading {name}…'},
});

type Step =
  | {kind: 'choosing'}
  | {kind: 'reading'; name: string}
  | {kind: 'refused'; error: unknown}
  | {kind: 'read'; name: string; contents: FileContents};

export function ImportScreen({
  navigation,
}: ScreenProps<'Import'>): ReactElement {
  const intl = useIntl();
  const [step, setStep] = useState<Step>({kind: 'choosing'});

  const choose = useCallback((): void => {
    files
      .pick()
      .then(async file => {
        if (!file) return;
        checkFileSize(file.size);
        setStep({kind: 'reading', name: file.name});
        await afterPaint();
        const contents = await readFile(await file.read());
        setStep({kind: 'read', name: file.name, contents});
      })
      .catch((error: unknown) => setStep({kind: 'refused', error}));
  }, []);
  useOnArrival(choose);

  if (step.kind === 'read') {
    const {name, contents} = step;
    const {routes} = navigation.getState();
    return contents.kind === 'project' ? (
      <ProjectSummary plan={contents.plan} />
    ) : (
      <ShapesSummary
        file={contents}
        fileName={name}
        projectIsOpen={routes.some(route => route.name === 'Editor')}
      />
    );
  }

  if (step.kind === 'reading') {
    return <Busy message={intl.formatMessage(m.reading, {name: step.name})} />;
  }

  const button = (
    <Button label={intl.formatMessage(m.choose)} onPress={choose} />
  );
  return (
    <Screen>
      {step.kind === 'refused' ? (
        <Refusal error={step.error}>{button}</Refusal>
      ) : (
        <EmptyState
          icon="file-open"
          title={intl.formatMessage(m.title)}
          message={intl.formatMessage(m.formats)}>
          {button}
        </EmptyState>
      )}
    </Screen>
  );
}
