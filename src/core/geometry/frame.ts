import type {Position} from './shapes';

/** Metres east and north of a frame's origin. */
export type Point = {x: number; y: number};

export type Frame = {
  origin: Position;
  toPoint: (position: Position) => Point;
  toPosition: (point: Point) => Position;
};

const EQUATOR_RADIUS_M = 6378137;
const FLATTENING = 1 / 298.257223563;
const ECCENTRICITY_2 = FLATTENING * (2 - FLATTENING);
export const RADIANS = Math.PI / 180;

export const wrapLongitude = (lng: number): number =>
  lng - 360 * Math.round(lng / 360);

const normalRadius = (sinLat: number): number =>
  EQUATOR_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_2 * sinLat * sinLat);

/** The length of the circle of latitude, right round the ellipsoid. */
export const parallelLengthM = (lat: number): number =>
  2 * Math.PI * normalRadius(Math.sin(lat * RADIANS)) * Math.cos(lat * RADIANS);

/**
 * The plane that touches the WGS84 ellipsoid at the origin. It holds at the
 * poles and across the 180th meridian; 50 km out, lengths read 0.003 % short.
 */
export function frameAt(origin: Position): Frame {
  const sin0 = Math.sin(origin[1] * RADIANS);
  const cos0 = Math.cos(origin[1] * RADIANS);
  // Earth-centred axes, turned so that the origin lies on the meridian v = 0.
  const u0 = normalRadius(sin0) * cos0;
  const w0 = normalRadius(sin0) * (1 - ECCENTRICITY_2) * sin0;

  function toPoint(position: Position): Point {
    const lng = (position[0] - origin[0]) * RADIANS;
    const sin = Math.sin(position[1] * RADIANS);
    const radius = normalRadius(sin);
    const fromAxis = radius * Math.cos(position[1] * RADIANS);
    const u = fromAxis * Math.cos(lng) - u0;
    const w = radius * (1 - ECCENTRICITY_2) * sin - w0;
    return {x: fromAxis * Math.sin(lng), y: cos0 * w - sin0 * u};
  }

  function toPosition({x, y}: Point): Position {
    // Drop from the plane along its normal to where that meets the ellipsoid.
    const stretch = 1 / (1 - ECCENTRICITY_2);
    const a = cos0 * cos0 + stretch * sin0 * sin0;
    const b = normalRadius(sin0) + y * sin0 * cos0 * (stretch - 1);
    const c = x * x + y * y * (sin0 * sin0 + stretch * cos0 * cos0);
    const height = -c / (b + Math.sqrt(Math.max(0, b * b - a * c)));
    const u = u0 - y * sin0 + height * cos0;
    const w = w0 + y * cos0 + height * sin0;
    const lng = origin[0] + Math.atan2(x, u) / RADIANS;
    return [
      wrapLongitude(lng),
      Math.atan2(w * stretch, Math.hypot(u, x)) / RADIANS,
    ];
  }

  return {origin, toPoint, toPosition};
}

/**
 * The cosine of the angle between the ground at two places: the share of an
 * area at one that a frame at the other shows. Below 0 on the far side of Earth.
 */
export function foreshortening(a: Position, b: Position): number {
  return (
    Math.sin(a[1] * RADIANS) * Math.sin(b[1] * RADIANS) +
    Math.cos(a[1] * RADIANS) *
      Math.cos(b[1] * RADIANS) *
      Math.cos((a[0] - b[0]) * RADIANS)
  );
}
