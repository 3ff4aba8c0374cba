import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colours, column, sizes, space} from '../theme';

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
  const homeBar = useSafeAreaInsets().bottom;
  const [dockHeight, setDockHeight] = useState(0);
  return (
    <View testID={testID} style={[styles.screen, {paddingBottom: homeBar}]}>
      {scroll ? (
        <KeyboardAwareScrollView
          // Leaves room for a field's error, above the dock.
          bottomOffset={sizes.touch + (dock ? dockHeight : 0)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fill}>
          <View style={[styles.content, padded && styles.padded]}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {dock ? (
        <KeyboardStickyView
          offset={{opened: homeBar}}
          style={styles.rule}
          onLayout={event => setDockHeight(event.nativeEvent.layout.height)}>
          <View style={styles.dock}>{dock}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colours.ground},
  fill: {flexGrow: 1},
  content: {...column, flexGrow: 1, paddingBottom: space.page},
  padded: {padding: space.page, gap: space.l},
  rule: {
    backgroundColor: colours.ground,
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
