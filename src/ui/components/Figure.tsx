import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from './Text';

type Props = {
  label: string;
  value: string;
  unit?: string;
  colour?: string;
  testID?: string;
};

/** A headline figure under its name; set several in a `Row`. */
export const Figure = memo(function Figure({
  label,
  value,
  unit,
  colour,
  testID,
}: Props): ReactElement {
  return (
    <View accessible style={styles.figure} testID={testID}>
      <Text variant="note">{label}</Text>
      <Text variant="title" colour={colour}>
        {value}
        {unit ? <Text variant="note">{` ${unit}`}</Text> : null}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  figure: {flexGrow: 1, justifyContent: 'flex-end'},
});
