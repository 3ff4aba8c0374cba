import {
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
} from 'react-native-gesture-handler';

import type {CameraControl} from '../camera/cameraControl';
import {createTouchTracker, type TouchHandlers} from './touchTracker';
import {useAnalysisHold} from './useAnalysisHold';
import {useMouse} from './useMouse';

type Props = {
  camera: CameraControl;
  handlers: TouchHandlers;
  children: ReactNode;
};

/** Wraps the map, since an overlay beside it would block it in a browser. */
export function GestureLayer({
  camera,
  handlers,
  children,
}: Props): ReactElement {
  const view = useRef<View>(null);
  const tracker = useMemo(() => createTouchTracker(camera), [camera]);
  useLayoutEffect(() => tracker.listen(handlers));
  useMouse(view, camera, tracker);
  const analysis = useAnalysisHold();

  // Pan is here for its raw touches: its own start comes 15 to 20 px late.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('map.gesture')
        .runOnJS(true)
        .minDistance(0)
        .onBegin(analysis.hold)
        .onFinalize(analysis.release)
        .onTouchesDown(({changedTouches, numberOfTouches, pointerType}) => {
          // A finger whose lift was never reported must not count as held.
          if (numberOfTouches === changedTouches.length) tracker.cancel();
          tracker.down(
            changedTouches,
            pointerType === PointerType.MOUSE ? 'mouse' : 'touch',
          );
        })
        .onTouchesMove(event => tracker.move(event.changedTouches))
        .onTouchesUp(event => tracker.up(event.changedTouches))
        .onTouchesCancelled(tracker.cancel),
    [tracker, analysis],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={view}
        collapsable={false}
        style={StyleSheet.absoluteFill}
        testID="map.surface">
        {children}
      </View>
    </GestureDetector>
  );
}
