import BottomSheet from '@gorhom/bottom-sheet';
import {
  createContext,
  memo,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {useBottomInset} from '../hooks/useBottomInset';
import {useIsWide} from '../hooks/useIsWide';
import {useQuietOpening} from '../hooks/useQuietOpening';
import {colours, radius, shadow, sizes, space} from '../theme';
import {FormScroll} from './FormScroll';
import {noFling} from './noFling';
import {NoticeSlot} from './NoticeSlot';
import {CLIP, SHEET_PROPS} from './sheetParts';

/** How much of the right of a wide screen the panel covers. */
export const PANEL_INSET = sizes.panel + space.m;

type Props = {
  label: string;
  header: ReactNode;
  children: ReactNode;
  /** The height that it opens at, where the screen has room. */
  restingHeight: number;
  /** How much of the screen's foot it covers at rest; 0 on a wide screen. */
  onHeight?: (px: number) => void;
  onClose: () => void;
  testID?: string;
};

/** Goes round the library's sheet, so that a keystroke does not draw that again. */
const PartsContext = createContext<{header?: ReactNode; body?: ReactNode}>({});

function Handle(): ReactElement {
  return (
    <View ref={noFling}>
      <View style={styles.grip} />
      {useContext(PartsContext).header}
    </View>
  );
}

const Body = (): ReactNode => useContext(PartsContext).body;

type SliderProps = {
  low: number;
  high: number;
  onRaise: (isRaised: boolean) => void;
  onClose: () => void;
};

const Slider = memo(function Slider({
  low,
  high,
  onRaise,
  onClose,
}: SliderProps): ReactElement {
  const snapPoints = useMemo(() => [low, high], [low, high]);
  return (
    <BottomSheet
      {...SHEET_PROPS}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      handleComponent={Handle}
      onAnimate={(_from, to) => onRaise(to === 1)}
      onClose={onClose}>
      <Body />
    </BottomSheet>
  );
});

/** A sheet that leaves the map in use. It fills its parent, to the foot. */
export function Panel({
  label,
  header,
  children,
  restingHeight,
  onHeight,
  onClose,
  testID,
}: Props): ReactElement {
  const isWide = useIsWide();
  const {fontScale} = useWindowDimensions();
  const {keyboard, homeBar} = useBottomInset();
  // Until it is measured, so that the sheet is drawn in the frame of the tap.
  const [room, setRoom] = useState(useSafeAreaFrame().height - keyboard);
  const [isRaised, setIsRaised] = useState(false);
  useQuietOpening();

  const share = keyboard > 0 ? 0.75 : 0.58;
  const low = Math.round(
    Math.min(restingHeight * fontScale + homeBar, room * share),
  );
  const high = Math.round(room * 0.88);
  const covered = isWide ? 0 : low + keyboard;

  useEffect(() => {
    onHeight?.(covered);
    return () => onHeight?.(0);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a new callback is no new height
  }, [covered]);

  const body = (
    <FormScroll contentContainerStyle={{paddingBottom: space.page + homeBar}}>
      {children}
    </FormScroll>
  );
  // At rest the sheet's foot is off the screen; the list ends above it.
  const raisable = (
    <View
      role="region"
      aria-label={label}
      testID={testID}
      style={{flex: 1, marginBottom: isRaised ? 0 : high - low}}>
      {body}
    </View>
  );

  return (
    <View
      style={[styles.host, {bottom: keyboard}]}
      onLayout={event => setRoom(event.nativeEvent.layout.height)}>
      {isWide ? (
        <View
          role="region"
          aria-label={label}
          testID={testID}
          style={styles.side}>
          {header}
          {body}
        </View>
      ) : (
        room > 0 && (
          <PartsContext value={{header, body: raisable}}>
            <Slider
              low={low}
              high={high}
              onRaise={setIsRaised}
              onClose={onClose}
            />
          </PartsContext>
        )
      )}
      {/* Raised, it covers the place where the screen behind it says things. */}
      {isRaised && !isWide && (
        <NoticeSlot style={[styles.notices, {bottom: homeBar + space.m}]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    ...StyleSheet.absoluteFill,
    ...CLIP,
    pointerEvents: 'box-none',
  },
  notices: {position: 'absolute', left: space.m, right: space.m},
  grip: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colours.hairline,
  },
  side: {
    position: 'absolute',
    top: space.m,
    right: space.m,
    bottom: space.m,
    width: sizes.panel,
    overflow: 'hidden',
    backgroundColor: colours.ground,
    borderRadius: radius.sheet,
    ...shadow,
  },
});
