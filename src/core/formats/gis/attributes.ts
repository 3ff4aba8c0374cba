import type {ObjectList} from '../../plan/records';

/** Holds the project, its standard and its scenarios, which have no shape. */
export const SETTINGS_KEY = 'crowdCapacityPlan';

export type ShapeType = 'Polygon' | 'LineString' | 'Point';

/**
 * How each list appears in GeoJSON and KML: the value of a feature's `object`
 * attribute, and the record's fields that are attributes under their own names.
 */
export const GIS_OBJECTS: Record<
  ObjectList,
  {object: string; shapeType: ShapeType; fields: string[]}
> = {
  zones: {
    object: 'zone',
    shapeType: 'Polygon',
    fields: ['type', 'population', 'exclusionM2'],
  },
  barriers: {
    object: 'barrier',
    shapeType: 'LineString',
    fields: ['heightM', 'thicknessM', 'blocksFlow'],
  },
  exits: {
    object: 'exit',
    shapeType: 'Point',
    fields: ['widthM', 'enabled', 'zoneIds'],
  },
  congestionPoints: {
    object: 'congestionPoint',
    shapeType: 'Point',
    fields: ['widthM', 'expectedFlowPpm'],
  },
  corridors: {
    object: 'corridor',
    shapeType: 'LineString',
    fields: ['kind', 'widthM', 'minWidthM'],
  },
};

/** The part of a record that the `drawnAs` attribute holds. */
export function drawnShape(record: object): object {
  const keys = ['shape', 'geometry', 'centre', 'radiusM'];
  return Object.fromEntries(
    Object.entries(record).filter(([key]) => keys.includes(key)),
  );
}
