import 'leaflet/dist/leaflet.css';

import {
  latLng,
  Map as LeafletMap,
  TileLayer,
  type LeafletEventHandlerFn,
  type TileEvent,
} from 'leaflet';
import {
  memo,
  useEffect,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';

import {wrapLongitude} from '../../../core/geometry/frame';
import {useOnline} from '../../../device/network/useOnline';
import {MAX_ZOOM} from '../viewport';
import {useViewport} from '../ViewportContext';
import {LAST_TILE_ZOOM, type AdapterProps, type Basemap} from './adapter';
import {GridAdapter} from './GridAdapter';

export const canShowMap = (): boolean => true;

/** After a longer jump the layers start afresh: CSS cannot hold such offsets. */
const LONGEST_STEP_PX = 10_000;

/** Keeps its tiles through a zoom that Leaflet did not animate itself. */
class SteadyTileLayer extends TileLayer {
  getEvents(): Record<string, LeafletEventHandlerFn> {
    const events = super.getEvents!();
    delete events.viewprereset;
    return events;
  }
}

/** Between whole zooms, tiles that only touch leave a hairline. */
function hideSeams({tile}: TileEvent): void {
  tile.style.width = tile.style.height = '256.5px';
  tile.style.mixBlendMode = 'normal';
}

function LeafletTiles({tiles}: Pick<Basemap, 'tiles'>): ReactElement {
  const {centre, zoom, width, height} = useViewport();
  const online = useOnline();
  const host = useRef<HTMLDivElement>(null);
  const map = useRef<LeafletMap>(null);
  const layers = useRef<TileLayer[]>([]);
  const shown = useRef(latLng(centre[1], centre[0]));

  useLayoutEffect(() => {
    const leaflet = new LeafletMap(host.current!, {
      attributionControl: false,
      zoomControl: false,
      keyboard: false,
      trackResize: false,
      zoomAnimation: false,
      fadeAnimation: false,
      zoomSnap: 0,
      maxZoom: MAX_ZOOM,
    });
    map.current = leaflet;
    return () => void leaflet.remove();
  }, []);

  useLayoutEffect(
    () => void map.current!.invalidateSize({pan: false}),
    [width, height],
  );
  useLayoutEffect(() => {
    const leaflet = map.current!;
    const from = shown.current;
    // Leaflet's longitude runs on past the 180th meridian.
    const to = latLng(
      centre[1],
      from.lng + wrapLongitude(centre[0] - from.lng),
    );
    const step = leaflet
      .project(to, zoom)
      .distanceTo(leaflet.project(from, zoom));
    const restarted = step > LONGEST_STEP_PX ? layers.current : [];
    restarted.forEach(layer => layer.remove());
    leaflet.setView(to, zoom, {animate: false});
    restarted.forEach(layer => layer.addTo(leaflet));
    shown.current = to;
  }, [centre, zoom]);

  // Tiles that failed offline are asked for once more. Leaflet's `redraw` would
  // put a fractional zoom in their addresses.
  useEffect(() => {
    if (!online) return;
    layers.current.forEach(layer => layer.remove().addTo(map.current!));
  }, [online]);

  useEffect(() => {
    layers.current = tiles.map(({url, opacity}) =>
      new SteadyTileLayer(url, {
        opacity,
        maxZoom: MAX_ZOOM,
        maxNativeZoom: LAST_TILE_ZOOM,
        // The tile policy asks a web page to name itself by its Referer.
        referrerPolicy: 'origin',
      })
        .on('tileloadstart', hideSeams)
        .addTo(map.current!),
    );
    return () => layers.current.forEach(layer => layer.remove());
  }, [tiles]);

  return <div ref={host} style={hostStyle} data-testid="map.tiles" />;
}

export const MapAdapter = memo(function MapAdapter({
  basemap,
  shapes,
}: AdapterProps): ReactElement {
  return (
    <GridAdapter shapes={shapes}>
      <LeafletTiles tiles={basemap.tiles} />
    </GridAdapter>
  );
});

const hostStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  background: 'none',
  pointerEvents: 'none',
};
