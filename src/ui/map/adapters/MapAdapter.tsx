import Constants from 'expo-constants';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import MapView, {type MapType} from 'react-native-maps';

import {Anchored} from '../drawing/Anchored';
import {ShapeLayer} from '../drawing/ShapeLayer';
import {MAX_ZOOM} from '../viewport';
import {useViewport} from '../ViewportContext';
import type {AdapterProps, Basemap} from './adapter';
import {GridAdapter} from './GridAdapter';
import {NativeShapes} from './NativeShapes';
import {NativeTiles} from './NativeTiles';
import {useIsInFront} from './useIsInFront';
import {useNativeCamera} from './useNativeCamera';

/** Google's map crashes without a key, even under tiles of our own. */
export const canShowMap = (): boolean =>
  Platform.OS !== 'android' ||
  Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

function mapTypeOf({layer, tiles}: Basemap): MapType {
  if (tiles.length === 0 && layer !== 'street') return layer;
  // Apple's map has no 'none': there the tiles replace its content.
  return Platform.OS === 'android' ? 'none' : 'standard';
}

function NativeMap({basemap, shapes}: AdapterProps): ReactElement {
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const {insets} = useViewport();
  const {initialRegion, transform, enlarged} = useNativeCamera(map, isReady);

  // Memoised, as this component renders on every frame that the camera moves.
  const mapView = useMemo(
    () => (
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        mapType={mapTypeOf(basemap)}
        mapPadding={insets}
        maxZoomLevel={MAX_ZOOM}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        showsBuildings={false}
        showsIndoors={false}
        toolbarEnabled={false}
        userInterfaceStyle="light"
        onMapReady={() => setIsReady(true)}>
        {basemap.tiles.length > 0 && <NativeTiles tiles={basemap.tiles} />}
        {!enlarged && <NativeShapes shapes={shapes} />}
      </MapView>
    ),
    [basemap, shapes, insets, initialRegion, enlarged],
  );

  return (
    <>
      <View style={[styles.map, {transform}]} testID="map.native">
        {mapView}
      </View>
      {/* Enlarged with the map, the plan's lines would blur. */}
      {(enlarged || !isReady) && (
        <Anchored stretch>
          <ShapeLayer shapes={shapes} testID="map.shapes" />
        </Anchored>
      )}
    </>
  );
}

export function MapAdapter({basemap, shapes}: AdapterProps): ReactElement {
  // Out of sight, Android's map loses count of its shapes and would show old ones.
  const isPutAway = !useIsInFront() && Platform.OS === 'android';
  if (!canShowMap() || isPutAway) return <GridAdapter shapes={shapes} />;
  // The tile cache reads its folder only when it is first mounted.
  return (
    <NativeMap
      key={JSON.stringify(basemap)}
      basemap={basemap}
      shapes={shapes}
    />
  );
}

const styles = StyleSheet.create({
  map: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
