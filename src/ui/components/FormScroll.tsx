import {useRef, type ReactElement} from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

import {sizes} from '../theme';

/**
 * For a sheet, which rises whole above the keyboard: keeps the focused field in
 * sight as it shrinks. `KeyboardAwareScrollView` would scroll by that height again.
 */
export function FormScroll({
  children,
  contentContainerStyle,
  ...props
}: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function revealField({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // Android and browsers do this by themselves.
    if (Platform.OS !== 'ios' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = top + height + sizes.touch - layout.height;
        if (y > 0) scroll.current?.scrollTo({y});
      },
      // The field is in another scroll view.
      () => {},
    );
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onLayout={revealField}
      contentContainerStyle={{flexGrow: 1}}
      {...props}>
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
