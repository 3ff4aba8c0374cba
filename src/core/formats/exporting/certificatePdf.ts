import {defineMessages} from '@formatjs/intl';

import {certificate} from '../report/certificate';
import {withRoutes} from '../report/drawing/routeMarks';
import {renderHtml} from '../report/renderHtml';
import {PDF, type ExportFormat} from './format';

const m = defineMessages({
  title: {
    id: 'export.certificatePdf.title',
    defaultMessage: 'Occupancy certificate',
  },
  description: {
    id: 'export.certificatePdf.description',
    defaultMessage: 'Permitted occupancy, for an authority to review and sign',
  },
  suffix: {id: 'export.certificatePdf.suffix', defaultMessage: 'certificate'},
});

export const certificatePdf: ExportFormat = {
  id: 'certificate',
  ...m,
  ...PDF,
  needsAnalysis: true,
  write: source => renderHtml(certificate(withRoutes(source))),
};
