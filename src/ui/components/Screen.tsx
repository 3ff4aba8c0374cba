import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useBottomInset} from '../hooks/useBottomInset';
import {colours, column, space} from '../theme';
import {FormScroll} from './FormScroll';

type Props = {
  children: ReactNode;
  /** The main action, held at the foot of the screen. */
  dock?: ReactNode;
  /** Off for a screen that brings its own list; give that list `column`. */
  scroll?: boolean;
  /** Pads loose content. Rows and sections bring their own padding. */
  padded?: boolean;
  testID?: string;
};

export function Screen({
  children,
  dock,
  scroll = true,
  padded = false,
  testID,
}: Props): ReactElement {
  const {keyboard, homeBar} = useBottomInset();
  return (
    <View
      testID={testID}
      style={[styles.screen, {paddingBottom: keyboard + homeBar}]}>
      {scroll ? (
        <FormScroll
          contentContainerStyle={[styles.content, padded && styles.padded]}>
          {children}
        </FormScroll>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {dock ? (
        <View style={styles.rule}>
          <View style={styles.dock}>{dock}</View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colours.ground},
  content: {...column, flexGrow: 1, paddingBottom: space.page},
  padded: {padding: space.page, gap: space.l},
  rule: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
  },
  dock: {
    ...column,
    paddingHorizontal: space.page,
    paddingVertical: space.m,
    gap: space.s,
  },
});
