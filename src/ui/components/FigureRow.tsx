import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colours, space} from '../theme';
import {Text} from './Text';

type Props = {
  label: string;
  value?: string;
  /** Under the row: the working, or what limits the figure. */
  note?: string;
  colour?: string;
  /** The figure that a screen puts first. */
  isMain?: boolean;
  /** After the value: a badge. */
  children?: ReactNode;
  testID?: string;
};

export const FigureRow = memo(function FigureRow({
  label,
  value,
  note,
  colour,
  isMain = false,
  children,
  testID,
}: Props): ReactElement {
  return (
    <View accessible testID={testID}>
      <View style={styles.row}>
        <Text variant={isMain ? 'strong' : 'body'} style={styles.label}>
          {label}
        </Text>
        <View style={styles.figure}>
          {value ? (
            <Text
              variant={isMain ? 'title' : 'strong'}
              colour={colour}
              style={styles.value}>
              {value}
            </Text>
          ) : null}
          {children}
        </View>
      </View>
      {note ? (
        <Text variant="note" colour={colours.quiet}>
          {note}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
  },
  label: {flexGrow: 1, flexShrink: 1},
  figure: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
  },
  value: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
