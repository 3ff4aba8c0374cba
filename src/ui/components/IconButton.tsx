import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {usePress} from '../taps/usePress';
import {colours, radius, shadow, sizes} from '../theme';
import {Icon, type IconName} from './Icon';

type Props = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** A white disc with a shadow, for use over the map. */
  floating?: boolean;
  /** Given for a button that is on or off. */
  selected?: boolean;
  disabled?: boolean;
  /** Meant to be tapped again and again. Any other takes a double tap as one. */
  repeatable?: boolean;
  colour?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  floating = false,
  selected,
  disabled = false,
  repeatable = false,
  colour = colours.text,
  style,
  testID,
}: Props): ReactElement {
  const press = usePress(onPress, repeatable);
  const ink = selected ? colours.ground : colour;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={press}
      testID={testID}
      style={({pressed}) => [
        styles.button,
        floating && styles.floating,
        selected && styles.selected,
        pressed && styles.pressed,
        style,
      ]}>
      <Icon name={icon} colour={disabled ? colours.hairline : ink} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  floating: {backgroundColor: colours.ground, ...shadow},
  selected: {backgroundColor: colours.blue},
  pressed: {backgroundColor: colours.paleBlue},
});
