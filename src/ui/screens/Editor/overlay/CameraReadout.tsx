import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useMapMoving, useViewport} from '../../../map/ViewportContext';

/** Puts the camera in the page, so that a browser test can touch a place. */
export function CameraReadout(): ReactElement {
  const {centre, zoom, width, height, insets} = useViewport();
  const camera = useMapMoving()
    ? ''
    : JSON.stringify({centre, zoom, width, height, insets});
  return <View testID="editor.camera" {...{dataSet: {camera}}} />;
}
