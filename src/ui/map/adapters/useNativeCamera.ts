import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type RefObject,
} from 'react';
import {Platform, type ViewStyle} from 'react-native';
import type MapView from 'react-native-maps';
import type {Region} from 'react-native-maps';

import type {Viewport} from '../types';
import {cameraPinning, createViewport, worldPixels} from '../viewport';
import {useMapMoving, useViewport} from '../ViewportContext';
import {latLngOf} from './NativeShapes';

/** Both platforms reach this zoom. Past it, their view is enlarged instead. */
const NATIVE_ZOOM = 20;
/** Far out, the platforms stop before we do, and nothing is traced there. */
const CHECKED_FROM_ZOOM = 8;
const PROBE_PX = 100;
const SETTLE_MS = 150;

/** The levels that the platform shows short of what was asked, and its offset. */
type Misfit = {levels: number; dx: number; dy: number};
const NO_MISFIT: Misfit = {levels: 0, dx: 0, dy: 0};

/** The part of the view inside `mapPadding`, which is what Apple's map fits. */
function regionOf({
  toPosition,
  insets,
  width,
  height,
  focus,
  zoom,
}: Viewport): Region {
  const north = toPosition({x: focus.x, y: insets.top})[1];
  const south = toPosition({x: focus.x, y: height - insets.bottom})[1];
  return {
    ...latLngOf(toPosition(focus)),
    latitudeDelta: Math.abs(north - south),
    longitudeDelta:
      (Math.abs(width - insets.left - insets.right) / worldPixels(zoom)) * 360,
  };
}

async function measureMisfit(map: MapView, asked: Viewport): Promise<Misfit> {
  const {x, y} = asked.focus;
  const probe = (dx: number): ReturnType<MapView['pointForCoordinate']> =>
    map.pointForCoordinate(latLngOf(asked.toPosition({x: x + dx, y})));
  const [west, east] = await Promise.all([probe(-PROBE_PX), probe(PROBE_PX)]);
  const levels = Math.log2((2 * PROBE_PX) / (east.x - west.x));
  const [dx, dy] = [(west.x + east.x) / 2 - x, west.y - y];
  const fits = Math.abs(levels) < 0.01 && Math.hypot(dx, dy) < 1.5;
  return fits || !Number.isFinite(levels) ? NO_MISFIT : {levels, dx, dy};
}

type NativeCamera = {
  initialRegion: Region;
  transform: ViewStyle['transform'];
  enlarged: boolean;
};

/**
 * Keeps the platform's map under our camera. A platform may stop short of a
 * zoom (imagery runs out, say), so at rest we ask what it shows and scale that.
 */
export function useNativeCamera(
  map: RefObject<MapView | null>,
  isReady: boolean,
): NativeCamera {
  const view = useViewport();
  const moving = useMapMoving();
  const [misfit, setMisfit] = useState(NO_MISFIT);
  const asked = useMemo(() => {
    const zoom = Math.min(view.zoom, NATIVE_ZOOM);
    return createViewport(
      cameraPinning(view.toPosition(view.focus), view.focus, zoom, view),
      view,
      view.insets,
    );
  }, [view]);
  const [initialRegion] = useState(() => regionOf(asked));

  useLayoutEffect(() => {
    if (!isReady) return;
    if (Platform.OS === 'ios')
      return map.current?.animateToRegion(regionOf(asked), 0);
    const center = latLngOf(asked.toPosition(asked.focus));
    map.current?.setCamera({center, zoom: asked.zoom, heading: 0, pitch: 0});
  }, [map, isReady, asked]);

  useEffect(() => {
    if (!isReady || moving) return;
    let isCurrent = true;
    // Commands and queries reach the platform by different ways; let it settle.
    const timer = setTimeout(async () => {
      const measured =
        map.current && asked.zoom >= CHECKED_FROM_ZOOM
          ? await measureMisfit(map.current, asked).catch(() => NO_MISFIT)
          : NO_MISFIT;
      if (isCurrent) setMisfit(measured);
    }, SETTLE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [map, isReady, moving, asked]);

  const levels = view.zoom - asked.zoom + misfit.levels;
  const scale = 2 ** levels;
  // A view is scaled about its middle; this brings the focus back to its place.
  const back = (focus: number, middle: number, offset: number): number =>
    (focus - middle) * (1 - scale) - offset * scale;
  return {
    initialRegion,
    enlarged: levels > 0.25,
    transform: [
      {translateX: back(view.focus.x, view.width / 2, misfit.dx)},
      {translateY: back(view.focus.y, view.height / 2, misfit.dy)},
      {scale},
    ],
  };
}
