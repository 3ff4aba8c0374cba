import {defineMessages} from '@formatjs/intl';

import type {PlainGeometry} from '../../geometry/objectGeometry';
import {LIMITS} from '../../plan/fieldRules';
import {PlanProblem} from '../../plan/problem';
import {tooDetailed} from '../fileLimits';
import {isObject} from '../json';
import {isGeometry, ShapeReader} from './shapeReader';
import type {Attributes} from './tags';

const m = defineMessages({
  notGeoJson: {
    id: 'geoJson.otherJson',
    defaultMessage:
      'The file is JSON, but neither a project file nor GeoJSON. Save it as GeoJSON and try again',
  },
  projected: {
    id: 'geoJson.projected',
    defaultMessage:
      'The coordinates are in another system. Save the file as WGS84 (EPSG:4326), in longitude and latitude, and try again',
  },
});

export type SourceFeature = {
  attributes: Attributes;
  /** Its single shapes, not yet checked: an unreadable number is NaN. */
  parts: PlainGeometry[];
  /** The rest is known only of KML. */
  folder?: string;
  isHidden?: boolean;
  /** Why it has no parts. */
  problem?: PlanProblem;
};

/** In degrees, and within a metre or two of WGS84. */
const DEGREE_SYSTEMS =
  /(CRS:*84h?|WGS ?84|\b(4326|4979|4258|4269|4283|4167|4617|4674|6318|6668|7844))$/i;

function featuresIn(data: unknown): unknown[] {
  if (Array.isArray(data) && data.some(item => isObject(item) && item.type)) {
    return data.flatMap(item =>
      isObject(item) && Array.isArray(item.features) ? item.features : [item],
    );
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

/** Tags as an object, as JSON in a table's cell, or as GDAL's `"key"=>"value"`. */
function tagsIn(value: unknown): [string, unknown][] {
  if (typeof value !== 'string')
    return isObject(value) ? Object.entries(value) : [];
  const pairs = value.matchAll(/"([\w:]{1,40})"\s?(?:=>|:)\s?"([^"]{1,200})"/g);
  return Array.from(pairs, ([, key, text]) => [key!, text]);
}

function attributesOf({id, properties}: Record<string, unknown>): Attributes {
  const own = isObject(properties) ? properties : {};
  const entries = [
    ...tagsIn(own.tags),
    ...tagsIn(own.other_tags),
    ...Object.entries(own),
  ];
  const attributes: Attributes = new Map([['id', id]]);
  for (const [key, value] of entries) {
    // A GIS table gives every feature every column, mostly empty.
    if (value === null || value === '') continue;
    attributes.set(key.trim().toLowerCase(), value);
  }
  // Beside nested tags, `type` only says node, way or relation.
  if (own.tags && !attributes.has('object')) attributes.delete('type');
  return attributes;
}

/** The features of a collection, a list, a lone feature or a bare geometry. */
export function sourceFeatures(data: unknown): SourceFeature[] {
  const items = featuresIn(data);
  if ([data].flat().some(namesProjectedSystem))
    throw new PlanProblem(m.projected);
  if (items.length > LIMITS.objects) throw tooDetailed();

  const reader = new ShapeReader();
  const features = items.map((item): SourceFeature => {
    const feature = isObject(item) ? item : {};
    const geometry = isGeometry(feature) ? feature : feature.geometry;
    return {attributes: attributesOf(feature), parts: reader.parts(geometry)};
  });
  if (reader.points > LIMITS.points) throw tooDetailed();
  if (reader.pointsOffEarth > reader.points / 2) {
    throw new PlanProblem(m.projected);
  }
  return features;
}
