import {defineMessages} from '@formatjs/intl';

import {PlanProblem} from '../../plan/problem';
import type {Plan} from '../../plan/records';
import {checkFileSize} from '../fileLimits';
import {SETTINGS_KEY} from '../gis/attributes';
import {isObject, linesAsList, parseJson} from '../json';
import {planFromProjectData} from '../projectFile';
import {decodeText} from './decodeText';
import {readKml} from './readKml';
import {groupShapes, type GroupedFeature, type ShapeGroup} from './shapeGroups';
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
  features: GroupedFeature[];
  groups: ShapeGroup[];
  /** In the app's own exports: the project, its standard and its scenarios. */
  settings: unknown;
};

export type FileContents = {kind: 'project'; plan: Plan} | ShapeFile;

/** White space, and the bytes of any byte-order mark. */
const LEADING_BYTES = [0, 9, 10, 13, 30, 32, 0xbb, 0xbf, 0xef, 0xfe, 0xff];

function shapeFile(features: SourceFeature[], settings: unknown): ShapeFile {
  return {
    kind: 'shapes',
    ...groupShapes(features),
    settings: typeof settings === 'string' ? parseJson(settings) : settings,
  };
}

function kmlFile(documents: Map<string, string>): ShapeFile {
  const {features, settings} = readKml(documents);
  return shapeFile(features, settings);
}

/** Judges a file by its content: pickers and mail programs change names. */
export async function readFile(bytes: Uint8Array): Promise<FileContents> {
  checkFileSize(bytes.length);
  if (String.fromCharCode(...bytes.subarray(0, 2)) === 'PK') {
    return kmlFile(await unzipKml(bytes));
  }

  const first = bytes.find(byte => !LEADING_BYTES.includes(byte));
  if (first === undefined) throw new PlanProblem(m.empty);
  const opener = String.fromCharCode(first);
  if (!'<{['.includes(opener)) throw new PlanProblem(m.unknown);
  const text = decodeText(bytes);
  if (opener === '<') return kmlFile(new Map([['doc.kml', text]]));

  const data = parseJson(linesAsList(text));
  if (!isObject(data)) return shapeFile(sourceFeatures(data), undefined);
  return !data.type && (data.format || data.project)
    ? {kind: 'project', plan: planFromProjectData(data)}
    : shapeFile(sourceFeatures(data), data[SETTINGS_KEY]);
}
