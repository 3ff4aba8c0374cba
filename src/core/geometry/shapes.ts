/** Longitude, then latitude, in WGS84 degrees. */
export type Position = [lng: number, lat: number];
export type LatLng = {lat: number; lng: number};

export type PointGeometry = {type: 'Point'; coordinates: Position};
export type LineGeometry = {type: 'LineString'; coordinates: Position[]};
/** The outline, then any holes. Each ring ends with its first point. */
export type PolygonGeometry = {type: 'Polygon'; coordinates: Position[][]};

export type ZoneShape =
  | {shape: 'polygon' | 'rectangle' | 'freehand'; geometry: PolygonGeometry}
  | {shape: 'circle'; centre: LatLng; radiusM: number};
