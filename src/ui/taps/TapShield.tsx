import {useRef, useState, useSyncExternalStore} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';

import {
  beginTap,
  endTap,
  forgetTap,
  isWithin,
  onShieldChange,
  SHIELD_SIZE,
  shieldSpot,
  TAP_SLOP,
  type Spot,
} from './lastTap';

const spotOf = ({nativeEvent}: GestureResponderEvent): Spot => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

type Touch = {start: Spot; isOnControl: boolean};

/**
 * Keeps second taps from everything inside it. Taking the responder stops the
 * controls, in modal sheets too. The shield's view stops what is not in the
 * responder system: the map's gestures and the native header.
 */
export function TapShield({children}: {children: ReactNode}): ReactElement {
  const view = useRef<View>(null);
  const touch = useRef<Touch>(null);
  const [corner, setCorner] = useState<Spot>({x: 0, y: 0});
  const shield = useSyncExternalStore(onShieldChange, shieldSpot);

  function begin(event: GestureResponderEvent): boolean {
    const [start, shielded] = [spotOf(event), shieldSpot()];
    if (shielded && isWithin(SHIELD_SIZE / 2, start, shielded)) return true;
    touch.current = {start, isOnControl: true};
    beginTap(start);
    return false;
  }

  /** Only a touch that no control has taken comes up this far. */
  function passUp(): boolean {
    if (touch.current) touch.current.isOnControl = false;
    return false;
  }

  function end(event: GestureResponderEvent): void {
    const ended = touch.current;
    touch.current = null;
    if (!ended) return;
    if (isWithin(TAP_SLOP, ended.start, spotOf(event)))
      endTap(ended.isOnControl);
    else forgetTap();
  }

  return (
    <View
      ref={view}
      testID="tapShield.host"
      style={styles.host}
      onLayout={() =>
        view.current?.measure((_x, _y, _width, _height, x, y) =>
          setCorner({x, y}),
        )
      }
      onStartShouldSetResponderCapture={begin}
      onStartShouldSetResponder={passUp}
      onTouchEndCapture={end}
      // The map's gesture handler cancels the touches that it takes.
      onTouchCancel={end}>
      {children}
      {shield && (
        <View
          collapsable={false}
          testID="tapShield"
          style={[
            styles.shield,
            {left: shield.x - corner.x, top: shield.y - corner.y},
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {flex: 1},
  shield: {
    position: 'absolute',
    width: SHIELD_SIZE,
    height: SHIELD_SIZE,
    margin: -SHIELD_SIZE / 2,
  },
});
