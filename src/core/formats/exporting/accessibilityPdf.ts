import {defineMessages} from '@formatjs/intl';

import {accessibilityStatement} from '../report/accessibilityStatement';
import {renderHtml} from '../report/renderHtml';
import {PDF, type ExportFormat} from './format';

const m = defineMessages({
  title: {
    id: 'export.accessibilityPdf.title',
    defaultMessage: 'Accessibility statement',
  },
  description: {
    id: 'export.accessibilityPdf.description',
    defaultMessage: 'Widths of exits and corridors, and travel distances',
  },
  suffix: {
    id: 'export.accessibilityPdf.suffix',
    defaultMessage: 'accessibility',
  },
});

export const accessibilityPdf: ExportFormat = {
  id: 'accessibility',
  ...m,
  ...PDF,
  needsAnalysis: true,
  write: source => renderHtml(accessibilityStatement(source)),
};
