import {defineMessages} from '@formatjs/intl';

import type {PlainGeometry} from '../../geometry/objectGeometry';
import {LIMITS} from '../../plan/fieldRules';
import {PlanProblem} from '../../plan/problem';
import type {Position} from '../../plan/records';
import {isObject, numberIfNumeric, tooDetailed} from '../fileText';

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

const GEOMETRY_TYPE =
  /^((Multi)?(Point|LineString|Polygon)|GeometryCollection)$/;
/** In degrees, and within a metre or two of WGS84. */
const DEGREE_SYSTEMS =
  /(CRS:*84h?|WGS ?84|\b(4326|4979|4258|4269|4283|4167|4617|4674|6318|6668|7844))$/i;

const listOf = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [];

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

const isGeometry = ({type}: Record<string, unknown>): boolean =>
  typeof type === 'string' && GEOMETRY_TYPE.test(type);

function namesProjectedSystem(data: unknown): boolean {
  if (!isObject(data) || !isObject(data.crs)) return false;
  const {name, code} = isObject(data.crs.properties)
    ? data.crs.properties
    : data.crs;
  const system = typeof code === 'number' ? `${code}` : name;
  return typeof system === 'string' && !DEGREE_SYSTEMS.test(system);
}

/** Reads shapes, and keeps count of them against the limits. */
class ShapeReader {
  shapes = 0;
  points = 0;
  pointsOffEarth = 0;

  position = (value: unknown): Position => {
    // One over, for the point that closes a ring.
    if (++this.points > LIMITS.points + 1) throw tooDetailed();
    const [x, y] = listOf(value).slice(0, 2).map(numberIfNumeric);
    if (typeof x !== 'number' || typeof y !== 'number') return [NaN, NaN];
    if (Math.abs(x) > 360 || Math.abs(y) > 90) this.pointsOffEarth++;
    // Web maps run on past the 180th meridian.
    const wraps = Math.abs(x) > 180 && Math.abs(x) <= 360;
    return [wraps ? x - 360 * Math.sign(x) : x, y];
  };

  line = (value: unknown): Position[] => listOf(value).map(this.position);

  ring = (value: unknown): Position[] => {
    const ring = this.line(value);
    const [first, last] = [ring[0], ring[ring.length - 1]];
    const closed = first?.[0] === last?.[0] && first?.[1] === last?.[1];
    if (closed && ring.length > 1) this.points--;
    return closed ? ring : [...ring, first!];
  };

  shape(type: string, value: unknown): PlainGeometry {
    if (++this.shapes > LIMITS.objects) throw tooDetailed();
    if (type.endsWith('Point')) {
      return {type: 'Point', coordinates: this.position(value)};
    }
    return type.endsWith('Polygon')
      ? {type: 'Polygon', coordinates: listOf(value).map(this.ring)}
      : {type: 'LineString', coordinates: this.line(value)};
  }

  parts(geometry: unknown): PlainGeometry[] {
    const parts: PlainGeometry[] = [];
    const queue = [geometry];
    for (let i = 0; i < queue.length; i++) {
      const next = queue[i];
      if (!isObject(next) || !isGeometry(next)) continue;
      const type = next.type as string;
      if (type === 'GeometryCollection') {
        for (const member of listOf(next.geometries)) queue.push(member);
      } else if (type.startsWith('Multi')) {
        for (const one of listOf(next.coordinates)) {
          parts.push(this.shape(type, one));
        }
      } else parts.push(this.shape(type, next.coordinates));
    }
    return parts;
  }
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
