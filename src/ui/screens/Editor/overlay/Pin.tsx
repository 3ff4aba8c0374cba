import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ScreenPoint} from '../../../map/types';

const ROOM = {width: 320, height: 120};

type Props = {at: ScreenPoint; children: ReactNode};

/** Centres something of any size on a point of the map. */
export function Pin({at, children}: Props): ReactElement {
  const transform = [{translateX: at.x}, {translateY: at.y}];
  return <View style={[styles.pin, {transform}]}>{children}</View>;
}

const styles = StyleSheet.create({
  pin: {
    ...ROOM,
    position: 'absolute',
    left: -ROOM.width / 2,
    top: -ROOM.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
