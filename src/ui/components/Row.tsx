import {Children, isValidElement} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';

import {space} from '../theme';

type Props = {
  children: ReactNode;
  /** Children wrap rather than go narrower; it grows with the text size. */
  minWidth?: number;
};

/** Fields, figures or buttons side by side, in equal shares. */
export function Row({children, minWidth = 96}: Props): ReactElement {
  const flexBasis = minWidth * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.cell, {flexBasis}]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.m},
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    // A browser can enlarge text without telling us. Wrap the row, not a word.
    ...Platform.select({web: {minWidth: 'auto', maxWidth: '100%'} as const}),
  },
});
