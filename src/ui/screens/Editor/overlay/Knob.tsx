import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Handle} from '../../../../core/editing/handles';
import {Icon} from '../../../components/Icon';
import {colours, radius, shadow} from '../../../theme';

type Props = {
  kind: Exclude<Handle['kind'], 'length'> | 'point' | 'spot';
  active?: boolean;
};

const ICONS = {
  move: 'open-with',
  turn: 'rotate-right',
  midpoint: 'add',
} as const;

/** How a handle looks. The map's own gestures work out what was touched. */
export const Knob = memo(function Knob({kind, active}: Props): ReactElement {
  const icon = ICONS[kind as keyof typeof ICONS];
  return (
    <View
      testID={`editor.handle.${kind}`}
      style={[styles.knob, SHAPES[kind], active && styles.active]}>
      {icon && (
        <Icon
          name={icon}
          size={kind === 'midpoint' ? 14 : 22}
          colour={colours.ground}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  knob: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.ground,
    backgroundColor: colours.blue,
  },
  active: {backgroundColor: colours.darkBlue, transform: [{scale: 1.3}]},
  large: {width: 38, height: 38, ...shadow},
  small: {width: 18, height: 18},
  corner: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: colours.blue,
    backgroundColor: colours.ground,
  },
  ring: {
    width: 34,
    height: 34,
    borderWidth: 3,
    borderColor: colours.blue,
    backgroundColor: 'transparent',
  },
});

const SHAPES = {
  move: styles.large,
  turn: styles.large,
  midpoint: styles.small,
  corner: styles.corner,
  radius: styles.corner,
  /** Of a shape that is being drawn. */
  point: styles.small,
  /** Round an exit or a congestion point, which is its own handle. */
  spot: styles.ring,
};
