import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {useStore} from 'zustand';

import {usePreferences} from '../contexts/PreferencesContext';
import {basemapFor, type Basemap} from './adapters/adapter';
import {MapAdapter} from './adapters/MapAdapter';
import type {CameraControl} from './camera/cameraControl';
import {useCamera} from './camera/useCamera';
import {Anchored} from './drawing/Anchored';
import {ShapeLayer} from './drawing/ShapeLayer';
import {usePlanDrawing} from './drawing/usePlanDrawing';
import {GestureLayer} from './gestures/GestureLayer';
import {LabelLayer} from './labels/LabelLayer';
import {PlanLabelLayer} from './labels/PlanLabelLayer';
import {MapFooter} from './MapFooter';
import {looks} from './palette';
import type {PlanMapProps, Size} from './types';
import {MovingContext, ViewportContext} from './ViewportContext';

/** Alone renders when the camera moves, along with whatever reads the viewport. */
function FollowCamera({
  camera,
  children,
}: {
  camera: CameraControl;
  children: ReactNode;
}): ReactNode {
  const {viewport, moving} = useStore(camera.store);
  return (
    viewport && (
      <ViewportContext value={viewport}>
        <MovingContext value={moving}>{children}</MovingContext>
      </ViewportContext>
    )
  );
}

function useBasemap(): Basemap {
  const layer = usePreferences(preferences => preferences.defaultLayer);
  const tileUrl = usePreferences(preferences => preferences.tileUrl);
  const imageryUrl = usePreferences(
    preferences => preferences.satelliteTileUrl,
  );
  return useMemo(
    () => basemapFor(layer, tileUrl, imageryUrl),
    [layer, tileUrl, imageryUrl],
  );
}

/** A plan on the map. It fills its parent. */
export function PlanMap(props: PlanMapProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const camera = useCamera(props, size);
  const basemap = useBasemap();
  const drawing = usePlanDrawing(props);

  function measure({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const {width, height} = layout;
    // A screen lower in the browser's stack is laid out with no size.
    if (width > 0 && height > 0) setSize({width, height});
  }

  return (
    <View style={styles.map} onLayout={measure} testID="map">
      <FollowCamera camera={camera}>
        <GestureLayer camera={camera} handlers={props}>
          <View style={styles.layers}>
            <MapAdapter basemap={basemap} shapes={drawing.shapes} />
            <Anchored stretch>
              <ShapeLayer shapes={drawing.highlights} testID="map.selection" />
            </Anchored>
            {props.underLabels}
            <ShapeLayer shapes={drawing.movingShapes} testID="map.moving" />
            <PlanLabelLayer
              labels={drawing.labels}
              buttonsOver={props.buttonsOver}
            />
            <LabelLayer labels={drawing.movingLabels} />
            {props.children}
          </View>
        </GestureLayer>
        <MapFooter basemap={basemap} />
      </FollowCamera>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden', backgroundColor: looks.grid.ground},
  layers: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
