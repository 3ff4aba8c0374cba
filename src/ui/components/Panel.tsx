import BottomSheet from '@gorhom/bottom-sheet';
import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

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

// The library remounts its handle whenever it is given another component.
const HeaderContext = createContext<ReactNode>(null);

function Handle(): ReactElement {
  return (
    <View ref={noFling}>
      <View style={styles.grip} />
      {useContext(HeaderContext)}
    </View>
  );
}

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
  const [room, setRoom] = useState(0);
  const [isRaised, setIsRaised] = useState(false);
  useQuietOpening();

  const share = keyboard > 0 ? 0.75 : 0.58;
  const low = Math.round(
    Math.min(restingHeight * fontScale + homeBar, room * share),
  );
  const high = Math.round(room * 0.88);
  const snapPoints = useMemo(() => [low, high], [low, high]);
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
          <HeaderContext value={header}>
            <BottomSheet
              {...SHEET_PROPS}
              snapPoints={snapPoints}
              enableDynamicSizing={false}
              enablePanDownToClose
              handleComponent={Handle}
              onAnimate={(_from, to) => setIsRaised(to === 1)}
              onClose={onClose}>
              {/* At rest the sheet's foot is off the screen; the list ends above it. */}
              <View
                role="region"
                aria-label={label}
                testID={testID}
                style={{flex: 1, marginBottom: isRaised ? 0 : high - low}}>
                {body}
              </View>
            </BottomSheet>
          </HeaderContext>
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
