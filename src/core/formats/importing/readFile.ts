import {defineMessages} from '@formatjs/intl';

import {PlanProblem} from '../../plan/problem';
import type {Plan} from '../../plan/records';
import {checkFileSize} from '../fileLimits';
import {SETTINGS_KEY} from '../gis/attributes';
import {isObject, parseJson} from '../json';
import {planFromProjectData} from '../projectFile';
import {decodeText} from './decodeText';
import {kmlToGeoJson} from './kmlToGeoJson';
import {sourceFeatures, type SourceFeature} from './sourceFeatures';
import {unzipKml} from './unzipKml';

const m = defineMessages({
  empty: {id: 'file.empty', defaultMessage: 'The file is empty'},
  unknown: {
    id: 'file.unknown',
    defaultMessage: 'This is not a project file (JSON), GeoJSON, KML or KMZ',
  },
});

export type ShapeFile = {
  kind: 'shapes';
  features: SourceFeature[];
  /** In the app's own exports: the project, its standard and its scenarios. */
  settings: unknown;
};

export type FileContents = {kind: 'project'; plan: Plan} | ShapeFile;

function shapeFile(geoJson: unknown): ShapeFile {
  const features = sourceFeatures(geoJson);
  const settings = isObject(geoJson) ? geoJson[SETTINGS_KEY] : undefined;
  return {
    kind: 'shapes',
    features,
    settings: typeof settings === 'string' ? parseJson(settings) : settings,
  };
}

/** Judges a file by its content: pickers and mail programs change names. */
export async function readFile(bytes: Uint8Array): Promise<FileContents> {
  checkFileSize(bytes.length);
  if (String.fromCharCode(...bytes.subarray(0, 2)) === 'PK') {
    return shapeFile(kmlToGeoJson(await unzipKml(bytes)));
  }

  const text = decodeText(bytes);
  const opener = /\S/.exec(text)?.[0];
  if (!opener) throw new PlanProblem(m.empty);
  if (opener === '<')
    return shapeFile(kmlToGeoJson(new Map([['doc.kml', text]])));
  if (opener !== '{' && opener !== '[') throw new PlanProblem(m.unknown);

  const data = parseJson(text);
  return isObject(data) && !data.type && (data.format || data.project)
    ? {kind: 'project', plan: planFromProjectData(data)}
    : shapeFile(data);
}
