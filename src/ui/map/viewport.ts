import {
  parallelLengthM,
  RADIANS,
  wrapLongitude,
} from '../../core/geometry/frame';
import type {Position} from '../../core/plan/records';
import type {Camera, Insets, ScreenPoint, Size, Viewport} from './types';

const MIN_ZOOM = 2;
/** Under 2 cm a pixel everywhere, so a fingertip can place a gap to 10 cm. */
export const MAX_ZOOM = 23;
export const NO_INSETS: Insets = {top: 0, right: 0, bottom: 0, left: 0};

const MAX_LATITUDE = 85.051129;

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** Web Mercator: the share of the world's width north of the equator. */
export function northing(lat: number): number {
  const sin = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS);
  return Math.atanh(sin) / (2 * Math.PI);
}

export const latitudeAt = (north: number): number =>
  Math.atan(Math.sinh(2 * Math.PI * north)) / RADIANS;

export const worldPixels = (zoom: number): number => 256 * 2 ** zoom;

/** East to west, on the ellipsoid. */
export function metresPerPixelAt(lat: number, zoom: number): number {
  return parallelLengthM(lat) / worldPixels(zoom);
}

export function createViewport(
  camera: Camera,
  {width, height}: Size,
  insets: Insets = NO_INSETS,
): Viewport {
  const zoom = clamp(camera.zoom, MIN_ZOOM, MAX_ZOOM);
  const lng0 = wrapLongitude(camera.centre[0]);
  const lat0 = clamp(camera.centre[1], -MAX_LATITUDE, MAX_LATITUDE);
  const north0 = northing(lat0);
  const world = worldPixels(zoom);
  return {
    centre: [lng0, lat0],
    zoom,
    width,
    height,
    insets,
    focus: {
      x: (insets.left + width - insets.right) / 2,
      y: (insets.top + height - insets.bottom) / 2,
    },
    metresPerPixel: metresPerPixelAt(lat0, zoom),
    toScreen: (position: Position): ScreenPoint => ({
      x: width / 2 + (wrapLongitude(position[0] - lng0) / 360) * world,
      y: height / 2 - (northing(position[1]) - north0) * world,
    }),
    toPosition: ({x, y}: ScreenPoint): Position => [
      wrapLongitude(lng0 + ((x - width / 2) / world) * 360),
      latitudeAt(north0 - (y - height / 2) / world),
    ],
  };
}

/** The camera that shows `position` at `point` of the view. */
export function cameraPinning(
  position: Position,
  point: ScreenPoint,
  zoom: number,
  size: Size,
): Camera {
  const centred = createViewport({centre: position, zoom}, size);
  return {
    centre: centred.toPosition({
      x: size.width - point.x,
      y: size.height - point.y,
    }),
    zoom: centred.zoom,
  };
}
