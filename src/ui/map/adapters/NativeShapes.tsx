import {memo, useState, type ReactElement} from 'react';
import {PixelRatio, Platform} from 'react-native';
import {Polygon, Polyline, type LatLng} from 'react-native-maps';

import type {Position} from '../../../core/plan/records';
import type {MapShape} from '../types';

export const latLngOf = ([longitude, latitude]: Position): LatLng => ({
  latitude,
  longitude,
});

type Stack = {shapes: MapShape[]; serials: Map<MapShape, number>; last: number};

/**
 * Apple's map puts whatever was mounted last on top, and Android's loses a shape
 * when another is inserted before it. So a new shape, and all that must lie over
 * it, get a higher serial: their key, and Android's zIndex.
 */
function restack(shapes: MapShape[], before?: Stack): Stack {
  const serials = new Map<MapShape, number>();
  let last = before?.last ?? 0;
  let below = 0;
  for (const shape of shapes) {
    const serial = before?.serials.get(shape) ?? 0;
    below = serial > below ? serial : ++last;
    serials.set(shape, below);
  }
  return {shapes, serials, last};
}

const NativeShape = memo(function NativeShape({
  shape,
  zIndex,
}: {
  shape: MapShape;
  zIndex: number;
}): ReactElement | null {
  const look = {
    strokeColor: shape.stroke ?? 'transparent',
    strokeWidth: shape.strokeWidth ?? 0,
    zIndex,
  };
  if (shape.kind === 'line') {
    // Android takes a width in points, but dashes in device pixels.
    const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
    return (
      <Polyline
        {...look}
        coordinates={shape.points.map(latLngOf)}
        lineCap="butt"
        lineDashPattern={shape.dash?.map(length => length * scale)}
      />
    );
  }
  const [outline, ...holes] = shape.rings.map(ring => ring.map(latLngOf));
  if (!outline) return null;
  return (
    <Polygon
      {...look}
      coordinates={outline}
      holes={holes.length > 0 ? holes : undefined}
      fillColor={shape.fill ?? 'transparent'}
    />
  );
});

export const NativeShapes = memo(function NativeShapes({
  shapes,
}: {
  shapes: MapShape[];
}): ReactElement[] {
  const [stack, setStack] = useState(() => restack(shapes));
  if (stack.shapes !== shapes) setStack(restack(shapes, stack));
  return [...stack.serials].map(([shape, serial]) => (
    <NativeShape key={serial} shape={shape} zIndex={serial} />
  ));
});
