import {useImperativeHandle} from 'react';
import {View} from 'react-native';

import {createViewport, worldPixels} from '../viewport';
import {PHONE} from './scenes';

/** What the stand-in for react-native-maps shows. It stops at `lastZoom`. */
export const platformMap = {centre: null, zoom: null, lastZoom: 21};

function show({latitude, longitude}, zoom) {
  platformMap.centre = [longitude, latitude];
  platformMap.zoom = Math.min(zoom, platformMap.lastZoom);
}

const inside = ({top, right, bottom, left}) => ({
  width: PHONE.width - left - right,
  height: PHONE.height - top - bottom,
});

/** Like both platforms, it centres its camera in what `mapPadding` leaves. */
export function platformPoint(position, padding) {
  const {x, y} = createViewport(platformMap, inside(padding)).toScreen(
    position,
  );
  return {x: x + padding.left, y: y + padding.top};
}

export default function MapView({ref, ...props}) {
  const inner = inside(props.mapPadding);
  useImperativeHandle(ref, () => ({
    setCamera: ({center, zoom}) => show(center, zoom),
    animateToRegion: region =>
      show(
        region,
        Math.log2((inner.width * 360) / region.longitudeDelta / worldPixels(0)),
      ),
    pointForCoordinate: async ({latitude, longitude}) =>
      platformPoint([longitude, latitude], props.mapPadding),
  }));
  return <View testID="MapView" {...props} />;
}

export const UrlTile = props => <View testID="UrlTile" {...props} />;
export const Polygon = props => <View testID="Polygon" {...props} />;
export const Polyline = props => <View testID="Polyline" {...props} />;
