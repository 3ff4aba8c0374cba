import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {memo, type ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';

import {colours} from '../theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

type Props = {name: IconName; size?: number; colour?: string};

/**
 * Decoration only: the control that holds it carries the name. The font is loaded
 * before the first screen, so this needs none of the library's layers that wait for it.
 */
export const Icon = memo(function Icon({
  name,
  size = 24,
  colour = colours.text,
}: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, {fontSize: size, color: colour}]}>
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  icon: {fontFamily: MaterialIcons.getFontFamily(), userSelect: 'none'},
});
