import {bboxClip} from '@turf/bbox-clip';
import {coordAll} from '@turf/meta';
import {rewind} from '@turf/rewind';
import type {Geometry, MultiLineString, MultiPolygon} from 'geojson';

import {positionsIn, type PlainGeometry} from '../../geometry/objectGeometry';
import type {LineGeometry, PolygonGeometry, Position} from '../../plan/records';

export type GisGeometry = PlainGeometry | MultiPolygon | MultiLineString;

/** Two centimetres: more than GIS programs lose by saving 7 decimals. */
export const SAME_DEGREES = 2e-7;

const crossesAntimeridian = (line: Position[]): boolean =>
  line.some(([lng]) => Math.abs(lng - line[0]![0]) > 180);

/** The parts west and east of the 180th meridian. */
function halves(geometry: PolygonGeometry | LineGeometry): Geometry[] {
  return [1, -1].map(side => {
    const onSide = (line: Position[]): Position[] =>
      line.map(([lng, lat]) => [lng * side < 0 ? lng + 360 * side : lng, lat]);
    const whole: PolygonGeometry | LineGeometry =
      geometry.type === 'Polygon'
        ? {...geometry, coordinates: geometry.coordinates.map(onSide)}
        : {...geometry, coordinates: onSide(geometry.coordinates)};
    return bboxClip(whole, [-180, -90, 180, 90]).geometry;
  });
}

/** As RFC 7946 asks: outlines anticlockwise, and cut at the 180th meridian. */
export function gisGeometry(geometry: PlainGeometry): GisGeometry {
  if (geometry.type === 'Point') return geometry;
  if (geometry.type === 'LineString') {
    if (!crossesAntimeridian(geometry.coordinates)) return geometry;
    const lines = halves(geometry).flatMap(half =>
      half.type === 'LineString'
        ? [half.coordinates]
        : (half as MultiLineString).coordinates,
    );
    return {type: 'MultiLineString', coordinates: lines};
  }
  if (!crossesAntimeridian(geometry.coordinates[0]!)) {
    return rewind(geometry) as PolygonGeometry;
  }
  const coordinates = (halves(geometry) as PolygonGeometry[])
    .map(half => half.coordinates)
    .filter(rings => rings.length > 0);
  return rewind({type: 'MultiPolygon', coordinates}) as MultiPolygon;
}

/** Whether these parts are still the export of that geometry, unedited. */
export function isExportOf(
  geometry: PlainGeometry,
  parts: PlainGeometry[],
): boolean {
  const exported = coordAll(gisGeometry(geometry));
  const found = parts.flatMap(positionsIn);
  return (
    exported.length === found.length &&
    exported.every((position, i) =>
      position.every(
        (degrees, axis) => Math.abs(degrees - found[i]![axis]!) <= SAME_DEGREES,
      ),
    )
  );
}
