import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {colours, radius, sizes, space} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type TileProps = Omit<PressableProps, 'style'> & {
  icon: string;
  word: string;
  isOn: boolean;
  /** The word beside the icon, not under it. */
  wide?: boolean;
  small?: boolean;
};

/** An icon with its word. Tiles in a row share its width. */
export function Tile({
  icon,
  word,
  isOn,
  wide = false,
  small = false,
  ...props
}: TileProps): ReactElement {
  return (
    <Pressable
      aria-label={word}
      {...props}
      style={({pressed}) => [
        styles.tile,
        wide ? styles.wide : styles.tall,
        (pressed || isOn) && styles.on,
      ]}>
      <Icon name={icon as IconName} colour={colours.darkBlue} />
      <Text
        variant="label"
        maxFontSizeMultiplier={1.4}
        style={!wide && (small ? styles.smallWord : styles.word)}>
        {word}
      </Text>
    </Pressable>
  );
}

export type TileOption<Value> = {
  value: Value;
  icon: string;
  label: string;
  /** Shown where the label is too long for a tile. */
  word?: string;
};

type Props<Value> = {
  label: string;
  options: TileOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

/** That fit across a phone. */
const MOST_AT_FULL_SIZE = 6;

/** One of several options in a single row, where `Choice` would take two or three. */
export function Tiles<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {options.map(option => (
        <Tile
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          small={options.length > MOST_AT_FULL_SIZE}
          icon={option.icon}
          word={option.word ?? option.label}
          isOn={option.value === value}
          onPress={() => option.value !== value && onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  tile: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    alignItems: 'center',
    borderRadius: radius.field,
  },
  tall: {flexGrow: 1, paddingVertical: space.xs, paddingHorizontal: 2},
  wide: {flexDirection: 'row', gap: space.m, paddingHorizontal: space.m},
  on: {backgroundColor: colours.paleBlue},
  word: {fontSize: 13},
  smallWord: {fontSize: 12},
});
