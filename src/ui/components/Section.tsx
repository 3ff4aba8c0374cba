import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colours, space} from '../theme';
import {Text} from './Text';

type Props = {
  title?: string;
  note?: string;
  /** Beside the title: a badge or a text button. */
  trailing?: ReactNode;
  /** For `ListRow` and `SwitchRow`, which run from edge to edge. */
  flush?: boolean;
  children?: ReactNode;
  testID?: string;
};

export function Section({
  title,
  note,
  trailing,
  flush = false,
  children,
  testID,
}: Props): ReactElement {
  return (
    <View style={styles.section} testID={testID}>
      {title ? (
        <View style={styles.head}>
          <Text
            variant="title"
            role="heading"
            colour={colours.darkBlue}
            style={styles.title}>
            {title}
          </Text>
          {trailing}
        </View>
      ) : null}
      {note ? (
        <Text variant="note" style={styles.note}>
          {note}
        </Text>
      ) : null}
      {children ? (
        <View style={!flush && styles.padded}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {paddingTop: space.page, gap: space.s},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingHorizontal: space.page,
  },
  title: {flexShrink: 1},
  note: {paddingHorizontal: space.page},
  padded: {paddingHorizontal: space.page, gap: space.m},
});
