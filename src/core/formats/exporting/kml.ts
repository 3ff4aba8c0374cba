import {defineMessages} from '@formatjs/intl';

import {writeKml} from '../gis/writeKml';
import type {ExportFormat} from './format';

const m = defineMessages({
  title: {id: 'export.kml.title', defaultMessage: 'KML'},
  description: {
    id: 'export.kml.description',
    defaultMessage: 'Shapes and figures for Google Earth',
  },
});

export const kml: ExportFormat = {
  id: 'kml',
  ...m,
  extension: 'kml',
  mimeType: 'application/vnd.google-earth.kml+xml',
  needsAnalysis: true,
  write: writeKml,
};
