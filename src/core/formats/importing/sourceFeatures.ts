import {defineMessages} from '@formatjs/intl';

import type {PlainGeometry} from '../../geometry/objectGeometry';
import {LIMITS} from '../../plan/fieldRules';
import {PlanProblem} from '../../plan/problem';
import {tooDetailed} from '../fileLimits';
import {isObject} from '../json';
import {isGeometry, ShapeReader} from './shapeReader';

const m = defineMessages({
  notGeoJson: {
    id: 'geoJson.otherJson',
    defaultMessage:
      'The file is JSON, but neither a project file nor GeoJSON. Save it as GeoJSON and try again',
  },
  projected: {
    id: 'geoJson.projected',
    defaultMessage:
      'The coordinates are not longitude and latitude. Save the file as WGS84 (EPSG:4326) and try again',
  },
});

export type SourceFeature = {
  /** Keys are in lower case: GIS formats disagree on "name" and "Name". */
  attributes: Map<string, unknown>;
  /** Its single shapes, not yet checked: an unreadable number is NaN. */
  parts: PlainGeometry[];
};

/** In degrees, and within a metre or two of WGS84. */
const DEGREE_SYSTEMS =
  /(CRS:*84h?|WGS ?84|\b(4326|4979|4258|4269|4283|4167|4617|4674|6318|6668|7844))$/i;

function featuresIn(data: unknown): unknown[] {
  if (Array.isArray(data) && data.some(item => isObject(item) && item.type)) {
    return data;
  }
  if (isObject(data)) {
    if (Array.isArray(data.features) && !data.geometryType)
      return data.features;
    if (data.type === 'Feature' || isGeometry(data)) return [data];
  }
  throw new PlanProblem(m.notGeoJson);
}

function namesProjectedSystem(data: unknown): boolean {
  if (!isObject(data) || !isObject(data.crs)) return false;
  const {name, code} = isObject(data.crs.properties)
    ? data.crs.properties
    : data.crs;
  const system = typeof code === 'number' ? `${code}` : name;
  return typeof system === 'string' && !DEGREE_SYSTEMS.test(system);
}

/** The features of a collection, a list, a lone feature or a bare geometry. */
export function sourceFeatures(data: unknown): SourceFeature[] {
  const items = featuresIn(data);
  if (namesProjectedSystem(data)) throw new PlanProblem(m.projected);
  if (items.length > LIMITS.objects) throw tooDetailed();

  const reader = new ShapeReader();
  const features = items.map((item): SourceFeature => {
    const feature = isObject(item) ? item : {};
    const attributes = new Map<string, unknown>([['id', feature.id]]);
    if (isObject(feature.properties)) {
      for (const [key, value] of Object.entries(feature.properties)) {
        // A GIS table gives every feature every column, mostly empty.
        if (value === null || value === '') continue;
        attributes.set(key.trim().toLowerCase(), value);
      }
    }
    const geometry = isGeometry(feature) ? feature : feature.geometry;
    return {attributes, parts: reader.parts(geometry)};
  });
  if (reader.points > LIMITS.points) throw tooDetailed();
  if (reader.pointsOffEarth > reader.points / 2) {
    throw new PlanProblem(m.projected);
  }
  return features;
}
