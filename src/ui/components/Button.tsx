import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {usePress} from '../taps/usePress';
import {colours, radius, sizes, space} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
  /** Meant to be tapped again and again. Any other takes a double tap as one. */
  repeatable?: boolean;
  busy?: boolean;
  /** Where the label alone does not say what the button acts on. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  danger = false,
  disabled = false,
  repeatable = false,
  busy = false,
  accessibilityLabel = label,
  style,
  testID,
}: Props): ReactElement {
  const press = usePress(onPress, repeatable);
  const isFilled = variant === 'filled';
  const tint = danger ? colours.danger : colours.blue;
  const ink = isFilled ? colours.ground : tint;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      testID={testID}
      style={({pressed}) => [
        styles.button,
        isFilled ? {backgroundColor: tint} : styles[variant],
        pressed && (isFilled ? styles.pressedFilled : styles.pressed),
        disabled && styles.disabled,
        style,
      ]}>
      {busy ? (
        <ActivityIndicator color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} colour={ink} />
      )}
      <Text variant="strong" colour={ink} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.page,
    paddingVertical: space.s,
    borderRadius: radius.pill,
  },
  outlined: {
    backgroundColor: colours.ground,
    borderWidth: 1.5,
    borderColor: colours.hairline,
  },
  text: {paddingHorizontal: space.m},
  pressed: {backgroundColor: colours.paleBlue},
  pressedFilled: {opacity: 0.75},
  disabled: {opacity: 0.4},
  label: {flexShrink: 1, textAlign: 'center'},
});
