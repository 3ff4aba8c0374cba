import {defineMessages} from '@formatjs/intl';
import JSZip from 'jszip';

import {writeKml} from '../gis/writeKml';
import type {ExportFormat} from './format';

const m = defineMessages({
  title: {id: 'export.kmz.title', defaultMessage: 'KMZ'},
  description: {
    id: 'export.kmz.description',
    defaultMessage: 'The same KML, zipped',
  },
});

export const kmz: ExportFormat = {
  id: 'kmz',
  ...m,
  extension: 'kmz',
  mimeType: 'application/vnd.google-earth.kmz',
  needsAnalysis: true,
  write: source =>
    new JSZip()
      .file('doc.kml', new TextEncoder().encode(writeKml(source)))
      .generateAsync({
        type: 'uint8array',
        compression: 'DEFLATE',
        // Twice as quick as the usual level, for a sixth more bytes.
        compressionOptions: {level: 3},
      }),
};
