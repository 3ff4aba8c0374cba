import {useImperativeHandle, useRef, useState} from 'react';
import type {ReactElement, Ref} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
  type TextStyle,
} from 'react-native';

import {allowRepeat} from '../taps/lastTap';
import {colours, radius, sizes, space, typography} from '../theme';
import {Text} from './Text';

type Props = TextInputProps & {
  label: string;
  unit?: string;
  /** Makes the unit a button, as well as a way into the field. */
  onUnitPress?: () => void;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
};

const PADDING = space.m + space.xs;

/** Room for a whole number, so that a long unit goes under it and hides none. */
function roomFor(text: string, fontScale: number): TextStyle {
  const marks = text.replace(/[^.,]/g, '').length;
  const count = Math.min(Math.max(text.length - marks / 2, 2), 10);
  const digit = 0.62 * typography.title.fontSize * Math.min(fontScale, 2);
  // A browser can enlarge text without telling us.
  return {
    minWidth:
      Platform.OS === 'web'
        ? `min(100%, ${count}ch + ${PADDING}px)`
        : count * digit + PADDING,
  } as TextStyle;
}

/** How every field looks. `TextField` and `NumberField` add the rules. */
export function Input({
  label,
  unit,
  onUnitPress,
  ref,
  hint,
  error,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const {fontScale} = useWindowDimensions();
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current!);
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.wrong,
        ]}>
        <TextInput
          ref={field}
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? unit}
          autoComplete="off"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colours.quiet}
          returnKeyType="done"
          style={[
            styles.input,
            input.multiline && styles.lines,
            !!unit && roomFor(input.value ?? '', fontScale),
          ]}
          // A double tap selects a word.
          onPressIn={allowRepeat}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {unit ? (
          // Only for a keypad: keyboards and screen readers have letters already.
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="field.unit"
            style={styles.unit}
            onPress={() => {
              onUnitPress?.();
              field.current?.focus();
            }}>
            <Text variant="note" colour={onUnitPress && colours.blue}>
              {unit}
            </Text>
          </Pressable>
        ) : null}
      </View>
      {error ? (
        <Text variant="note" colour={colours.danger} role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="note">{hint}</Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.xs},
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.field,
    backgroundColor: colours.ground,
  },
  focused: {borderColor: colours.blue, boxShadow: `0 0 0 1px ${colours.blue}`},
  wrong: {
    borderColor: colours.danger,
    boxShadow: `0 0 0 1px ${colours.danger}`,
  },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.title.fontSize,
    color: colours.text,
    flex: 1,
    width: 0,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingLeft: space.m,
    paddingRight: space.xs,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: {paddingVertical: space.m, textAlignVertical: 'top'},
  unit: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingRight: 10,
    paddingVertical: space.xs,
  },
});
