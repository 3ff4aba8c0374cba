import {defineMessages} from '@formatjs/intl';

import {SETTINGS_KEY} from '../gis/attributes';
import {planFeatures, planSettings, scenarioNote} from '../gis/planFeatures';
import {jsonByLines} from '../json';
import type {ReportSource} from '../report/model';
import type {ExportFormat} from './format';

const m = defineMessages({
  title: {id: 'export.geoJson.title', defaultMessage: 'GeoJSON'},
  description: {
    id: 'export.geoJson.description',
    defaultMessage: 'Shapes and figures for QGIS and other GIS programs',
  },
});

function writeGeoJson(source: ReportSource): string {
  return jsonByLines({
    type: 'FeatureCollection',
    name: source.plan.project.name,
    description: scenarioNote(source),
    [SETTINGS_KEY]: planSettings(source.plan),
    features: planFeatures(source).map(({attributes, geometry}) => ({
      type: 'Feature',
      properties: attributes,
      geometry,
    })),
  });
}

export const geoJson: ExportFormat = {
  id: 'geojson',
  ...m,
  extension: 'geojson',
  mimeType: 'application/geo+json',
  needsAnalysis: true,
  write: writeGeoJson,
};
