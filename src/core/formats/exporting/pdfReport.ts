import {defineMessages} from '@formatjs/intl';

import {capacityReport} from '../report/capacityReport';
import {withRoutes} from '../report/drawing/routeMarks';
import {renderHtml} from '../report/renderHtml';
import {PDF, type ExportFormat} from './format';

const m = defineMessages({
  title: {id: 'export.pdfReport.title', defaultMessage: 'PDF report'},
  description: {
    id: 'export.pdfReport.description',
    defaultMessage: 'Site plan, figures, findings and assumptions',
  },
  suffix: {id: 'export.pdfReport.suffix', defaultMessage: 'report'},
});

export const pdfReport: ExportFormat = {
  id: 'pdf',
  ...m,
  ...PDF,
  needsAnalysis: true,
  write: source => renderHtml(capacityReport(withRoutes(source))),
};
