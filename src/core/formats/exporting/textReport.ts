import {defineMessages} from '@formatjs/intl';

import {capacityReport} from '../report/capacityReport';
import {renderText} from '../report/renderText';
import type {ExportFormat} from './format';

const m = defineMessages({
  title: {id: 'export.textReport.title', defaultMessage: 'Text report'},
  description: {
    id: 'export.textReport.description',
    defaultMessage: 'The report as plain text',
  },
  suffix: {id: 'export.textReport.suffix', defaultMessage: 'report'},
});

export const textReport: ExportFormat = {
  id: 'text',
  ...m,
  extension: 'txt',
  mimeType: 'text/plain',
  needsAnalysis: true,
  write: source => renderText(capacityReport(source)),
};
