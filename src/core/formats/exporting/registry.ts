import {accessibilityPdf} from './accessibilityPdf';
import {certificatePdf} from './certificatePdf';
import type {ExportFormat} from './format';
import {geoJson} from './geoJson';
import {kml} from './kml';
import {kmz} from './kmz';
import {pdfReport} from './pdfReport';
import {projectJson} from './projectJson';
import {textReport} from './textReport';

/** In the order of the Export screen. A new format needs only a line here. */
export const EXPORT_FORMATS: ExportFormat[] = [
  pdfReport,
  certificatePdf,
  accessibilityPdf,
  textReport,
  projectJson,
  geoJson,
  kml,
  kmz,
];
