import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {noteFormChange} from '../hooks/formChanges';
import {colours, radius, sizes, space} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

type Props<Value> = {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  testID?: string;
};

/** One of a few short options, all in view. */
export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: Props<Value>): ReactElement {
  return (
    <View style={styles.choice} testID={testID}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(option => {
          const isChosen = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isChosen}
              onPress={() => {
                if (isChosen) return;
                onChange(option.value);
                noteFormChange();
              }}
              style={({pressed}) => [
                styles.option,
                (isChosen || pressed) && styles.chosen,
              ]}>
              {isChosen && (
                <Icon name="check" size={18} colour={colours.darkBlue} />
              )}
              <Text
                variant="strong"
                colour={isChosen ? colours.darkBlue : colours.text}
                style={styles.word}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {gap: space.xs},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  option: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.l,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colours.hairline,
  },
  chosen: {backgroundColor: colours.paleBlue, borderColor: colours.paleBlue},
  word: {flexShrink: 1},
});
