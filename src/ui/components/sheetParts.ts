import type {BottomSheetProps} from '@gorhom/bottom-sheet';
import {Platform, type ViewStyle} from 'react-native';
import {Easing} from 'react-native-reanimated';

import {colours, radius, shadow} from '../theme';

/** How `Sheet` and `Panel` both set up the library's sheet. */
export const SHEET_PROPS = {
  // Else a screen reader takes the whole sheet for one slider.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  animationConfigs: {duration: 180, easing: Easing.out(Easing.cubic)},
  backgroundComponent: null,
  enableContentPanningGesture: false,
  enableOverDrag: false,
  // Leaves the clipping to `CLIP`.
  detached: true,
  style: {
    backgroundColor: colours.ground,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    ...shadow,
  },
} satisfies Partial<BottomSheetProps>;

/**
 * For a sheet's parent. A browser scrolls "hidden" overflow to a field that is
 * focused while its sheet is still sliding in, and leaves the sheet adrift.
 */
export const CLIP = {
  overflow: Platform.OS === 'web' ? 'clip' : 'hidden',
} as ViewStyle;
