import {memo, type ReactElement} from 'react';
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';

import {colours, typography} from '../theme';

type Props = TextProps & {variant?: keyof typeof typography; colour?: string};

const variants = StyleSheet.create(typography);

export const Text = memo(function Text({
  variant = 'body',
  colour = variant === 'note' ? colours.quiet : colours.text,
  style,
  ...props
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.4 : 2}
      style={[variants[variant], {color: colour}, style]}
      {...props}
    />
  );
});
