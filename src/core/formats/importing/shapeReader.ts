import type {PlainGeometry} from '../../geometry/objectGeometry';
import {LIMITS} from '../../plan/fieldRules';
import type {Position} from '../../plan/records';
import {tooDetailed} from '../fileLimits';
import {isObject, numberIfNumeric} from '../json';

const GEOMETRY_TYPE =
  /^((Multi)?(Point|LineString|Polygon)|GeometryCollection)$/;

const listOf = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [];

export const isGeometry = ({type}: Record<string, unknown>): boolean =>
  typeof type === 'string' && GEOMETRY_TYPE.test(type);

/** Reads shapes, and keeps count of them against the limits. */
export class ShapeReader {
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
