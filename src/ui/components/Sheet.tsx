import BottomSheet, {BottomSheetView} from '@gorhom/bottom-sheet';
import {useState, type ReactElement, type ReactNode} from 'react';
import {
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomInset} from '../hooks/useBottomInset';
import {useIsWide} from '../hooks/useIsWide';
import {useQuietOpening} from '../hooks/useQuietOpening';
import {colours, radius, shadow, sizes, space} from '../theme';
import {FormScroll} from './FormScroll';
import {SheetHeader} from './SheetHeader';
import {CLIP, SHEET_PROPS} from './sheetParts';

type Props = {
  visible?: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons, held under whatever scrolls. */
  dock?: ReactNode;
  /** Off where the dock has its own way to close. */
  closeButton?: boolean;
  /** On while a stray tap outside would lose typed text. */
  holdOpen?: boolean;
  /** For `ListRow` and `SwitchRow`, which run from edge to edge. */
  flush?: boolean;
  testID?: string;
};

/** A modal sheet: at the foot of a phone, at the side of a wide screen. */
export function Sheet({visible = true, ...props}: Props): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  children,
  dock,
  closeButton = true,
  holdOpen = false,
  flush = false,
  testID,
}: Props): ReactElement {
  const isWide = useIsWide();
  const {keyboard, homeBar} = useBottomInset();
  const top = useSafeAreaInsets().top + space.page;
  const maxHeight = useWindowDimensions().height - keyboard - top - space.page;
  // Android gives no keyboard to a field that is focused before its window shows.
  const [isShown, setIsShown] = useState(Platform.OS !== 'android');
  useQuietOpening();

  const content = (
    <View
      testID={testID}
      style={{maxHeight, paddingBottom: space.l + (isWide ? 0 : homeBar)}}>
      <SheetHeader
        title={title}
        lines={3}
        onClose={closeButton ? onClose : undefined}
      />
      <FormScroll
        style={styles.scroll}
        contentContainerStyle={!flush && styles.padded}>
        {children}
      </FormScroll>
      {dock ? <View style={styles.dock}>{dock}</View> : null}
    </View>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.scrim, {paddingBottom: keyboard}]}>
        <View style={styles.host}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={() => holdOpen || onClose()}
          />
          {!isShown ? null : isWide ? (
            <View style={[styles.panel, {top}]}>{content}</View>
          ) : (
            <BottomSheet {...SHEET_PROPS} handleComponent={null}>
              <BottomSheetView>{content}</BottomSheetView>
            </BottomSheet>
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colours.scrim},
  host: {flex: 1, ...CLIP},
  panel: {
    position: 'absolute',
    right: space.page,
    width: sizes.panel,
    backgroundColor: colours.ground,
    borderRadius: radius.sheet,
    ...shadow,
  },
  scroll: {flexGrow: 0},
  padded: {
    paddingHorizontal: space.page,
    paddingBottom: space.xs,
    gap: space.m,
  },
  dock: {paddingHorizontal: space.page, paddingTop: space.l, gap: space.s},
});
