import {useEffect, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ActivityIndicator, Platform} from 'react-native';

import {PDF, type ExportFormat} from '../../../core/formats/exporting/format';
import {EXPORT_FORMATS} from '../../../core/formats/exporting/registry';
import {scenarioOf} from '../../../core/plan/edits';
import {scenarioName} from '../../../core/text/scenarioName';
import {terms} from '../../../core/text/words';
import type {ExportRecord} from '../../../device/storage/repository';
import {Badge} from '../../components/Badge';
import {FigureRow} from '../../components/FigureRow';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {useExport} from '../../hooks/useExport';
import {useLibrary} from '../../hooks/useLibrary';
import {colours} from '../../theme';
import {DetailsRow} from './DetailsRow';
import {ExportError} from './ExportError';
import {RecentExports} from './RecentExports';

const m = defineMessages({
  documents: {id: 'export.documents', defaultMessage: 'Documents'},
  printing: {
    id: 'export.printing',
    defaultMessage:
      'These open in the print window. Choose “Save as PDF” there.',
  },
  files: {id: 'export.files', defaultMessage: 'Files'},
  working: {id: 'export.working', defaultMessage: 'Preparing the export…'},
});

const isPdf = ({mimeType}: ExportFormat): boolean => mimeType === PDF.mimeType;
const IS_WEB = Platform.OS === 'web';
const SEND_ICON: IconName = IS_WEB ? 'download' : 'ios-share';

export function ExportScreen(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const plan = useProject(state => state.plan);
  const {analysis, status} = useAnalysis();
  const {run, running, error, clearError} = useExport();
  const listExports = useLibrary(library => library.listExports);
  const [earlier, setEarlier] = useState<ExportRecord[]>([]);
  const [made, setMade] = useState<ExportRecord[]>([]);

  const projectId = plan.project.id;
  useEffect(() => {
    // Failing storage must not stand in the way of an export.
    listExports(projectId).then(setEarlier, () => {});
  }, [listExports, projectId]);

  async function choose(format: ExportFormat): Promise<void> {
    const record = await run(format);
    if (record) setMade(records => [record, ...records]);
  }

  const row = (format: ExportFormat): ReactElement => (
    <ListRow
      key={format.id}
      testID={`export.${format.id}`}
      icon={isPdf(format) ? 'picture-as-pdf' : SEND_ICON}
      title={formatMessage(format.title)}
      subtitle={formatMessage(
        running.includes(format) ? m.working : format.description,
      )}
      // A long analysis must not hold up the project's own file.
      disabled={running.some(
        other => format.needsAnalysis || !other.needsAnalysis,
      )}
      onPress={() => choose(format)}
      trailing={
        running.includes(format) && <ActivityIndicator color={colours.blue} />
      }
    />
  );

  return (
    <Screen>
      <Section>
        <FigureRow
          label={formatMessage(terms.scenario)}
          value={scenarioName(intl, plan.scenarios, scenarioOf(plan))}
        />
        <FigureRow label={formatMessage(terms.verdict)}>
          <Badge
            verdict={status === 'current' ? analysis!.site.verdict : status}
            conditions={analysis?.conditions.length}
          />
        </FigureRow>
      </Section>
      <Section flush>
        <DetailsRow />
      </Section>
      <Section
        flush
        title={formatMessage(m.documents)}
        note={IS_WEB ? formatMessage(m.printing) : undefined}>
        {EXPORT_FORMATS.filter(isPdf).map(row)}
      </Section>
      <Section flush title={formatMessage(m.files)}>
        {EXPORT_FORMATS.filter(format => !isPdf(format)).map(row)}
      </Section>
      <RecentExports records={[...made, ...earlier]} />
      <ExportError error={error} onClose={clearError} />
    </Screen>
  );
}
