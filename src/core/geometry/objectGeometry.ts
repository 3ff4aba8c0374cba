import {
  OBJECT_LISTS,
  type LineGeometry,
  type ObjectList,
  type Plan,
  type PointGeometry,
  type PolygonGeometry,
  type Position,
  type RecordOf,
} from '../plan/records';
import {zonePositions} from './zoneRings';

export type PlainGeometry = PolygonGeometry | LineGeometry | PointGeometry;

export function recordGeometry(record: RecordOf<ObjectList>): PlainGeometry {
  if ('point' in record) return record.point;
  if (!('shape' in record)) return record.geometry;
  return {type: 'Polygon', coordinates: zonePositions(record)};
}

export function positionsIn({type, coordinates}: PlainGeometry): Position[] {
  if (type === 'Point') return [coordinates];
  return type === 'Polygon' ? coordinates.flat() : coordinates;
}

export function planPositions(plan: Pick<Plan, ObjectList>): Position[] {
  return OBJECT_LISTS.flatMap(list =>
    plan[list].flatMap(record => positionsIn(recordGeometry(record))),
  );
}
