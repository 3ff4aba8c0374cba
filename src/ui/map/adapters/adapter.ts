import {Platform} from 'react-native';

import type {Preferences} from '../../../device/preferences/preferences';
import type {MapShape} from '../types';

export type Layer = Preferences['defaultLayer'];

/** The last zoom that tile servers draw. Closer views enlarge its tiles. */
export const LAST_TILE_ZOOM = 19;

export type Basemap = {
  layer: Layer;
  /** Lowest first. None where the platform's own imagery is shown. */
  tiles: {url: string; opacity: number}[];
};

/** An adapter follows `useViewport()`, shows the basemap, and takes no touches. */
export type AdapterProps = {basemap: Basemap; shapes: MapShape[]};

/** A browser has no imagery of its own, so it needs the user's tile address. */
export const offersImagery = (satelliteTileUrl: string): boolean =>
  Platform.OS !== 'web' || satelliteTileUrl !== '';

export function basemapFor(
  layer: Layer,
  tileUrl: string,
  satelliteTileUrl: string,
): Basemap {
  if (layer === 'street' || !offersImagery(satelliteTileUrl)) {
    return {layer: 'street', tiles: [{url: tileUrl, opacity: 1}]};
  }
  if (!satelliteTileUrl) return {layer, tiles: []};
  const streets = layer === 'hybrid' ? [{url: tileUrl, opacity: 0.35}] : [];
  return {layer, tiles: [{url: satelliteTileUrl, opacity: 1}, ...streets]};
}
