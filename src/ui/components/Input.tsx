import {useState, type ReactElement, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';

import {colours, radius, sizes, space, typography} from '../theme';
import {Text} from './Text';

type Props = TextInputProps & {
  label: string;
  unit?: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
};

/** How every field looks. `TextField` and `NumberField` add the rules. */
export function Input({
  label,
  unit,
  hint,
  error,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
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
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? unit}
          autoComplete="off"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colours.quiet}
          returnKeyType="done"
          style={styles.input}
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
          <Text variant="note" aria-hidden style={styles.unit}>
            {unit}
          </Text>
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
    alignItems: 'center',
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
  unit: {paddingRight: 10},
});
