import type {ReactElement} from 'react';
import {Pressable, StyleSheet, Switch, View} from 'react-native';

import {noteFormChange} from '../hooks/formChanges';
import {colours, space} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

type Props = {
  label: string;
  note?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** A tick box, for picking several from a list. */
  checkbox?: boolean;
  disabled?: boolean;
  testID?: string;
};

// The browser's switch has a colour of its own for the thumb when on.
const webThumb = {activeThumbColor: colours.ground};

// Keeps the Tab key off the switch, which only shows the row's state.
const webInert = {inert: true};

/** The whole row is the control. */
export function SwitchRow({
  label,
  note,
  value,
  onChange,
  checkbox = false,
  disabled = false,
  testID,
}: Props): ReactElement {
  return (
    <Pressable
      role={checkbox ? 'checkbox' : 'switch'}
      aria-label={label}
      accessibilityHint={note}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        onChange(!value);
        noteFormChange();
      }}
      testID={testID}
      style={({pressed}) => [
        styles.row,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}>
      {checkbox && (
        <Icon
          name={value ? 'check-box' : 'check-box-outline-blank'}
          colour={value ? colours.blue : colours.quiet}
        />
      )}
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {note ? <Text variant="note">{note}</Text> : null}
      </View>
      {!checkbox && (
        <View aria-hidden {...webInert} style={styles.inert}>
          <Switch
            value={value}
            thumbColor={colours.ground}
            trackColor={{true: colours.blue, false: colours.outline}}
            {...webThumb}
          />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingHorizontal: space.page,
    paddingVertical: space.s,
  },
  words: {flex: 1},
  inert: {pointerEvents: 'none'},
  pressed: {backgroundColor: colours.wash},
  disabled: {opacity: 0.4},
});
