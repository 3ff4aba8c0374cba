import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {EXPORT_FORMATS} from '../../../core/formats/exporting/registry';
import {scenarioName} from '../../../core/text/scenarioName';
import type {ExportRecord} from '../../../device/storage/repository';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useProject} from '../../contexts/ProjectContext';

const m = defineMessages({
  title: {id: 'export.recent', defaultMessage: 'Recent exports'},
});

const MOST_SHOWN = 10;

type Props = {records: ExportRecord[]};

export function RecentExports({records}: Props): ReactElement | null {
  const intl = useIntl();
  const {formatMessage, locale} = intl;
  const scenarios = useProject(state => state.plan.scenarios);
  if (records.length === 0) return null;
  return (
    <Section flush title={formatMessage(m.title)} testID="export.recent">
      {records.slice(0, MOST_SHOWN).map(record => {
        const format = EXPORT_FORMATS.find(({id}) => id === record.format);
        const scenario = scenarios.find(({id}) => id === record.scenarioId);
        const date = DateTime.fromISO(record.createdAt, {
          locale,
        }).toLocaleString(DateTime.DATETIME_MED);
        return (
          <ListRow
            key={record.id}
            compact
            icon="history"
            title={format ? formatMessage(format.title) : record.format}
            subtitle={
              scenario
                ? `${date} · ${scenarioName(intl, scenarios, scenario)}`
                : date
            }
          />
        );
      })}
    </Section>
  );
}
