import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import type {Viewport} from '../types';
import {createViewport} from '../viewport';
import {useMapMoving, useViewport, ViewportContext} from '../ViewportContext';

/** How far past each edge of the view a sheet is drawn, in pixels. */
const OVERSCAN = 160;
/** In zoom levels. */
const MOST_STRETCH = 0.5;

type Props = {
  /** Whether a zoom may scale the drawing until it ends. */
  stretch?: boolean;
  children: ReactNode;
};

const sheetAround = (view: Viewport): Viewport =>
  createViewport(view, {
    width: view.width + 2 * OVERSCAN,
    height: view.height + 2 * OVERSCAN,
  });

/**
 * Gives its children a sheet a little larger than the view, and slides that
 * about, so that they are drawn again only when it no longer covers the view.
 */
export function Anchored({stretch = false, children}: Props): ReactElement {
  const view = useViewport();
  const moving = useMapMoving();
  const [sheet, setSheet] = useState(() => sheetAround(view));

  const levels = view.zoom - sheet.zoom;
  const scale = 2 ** levels;
  const middle = view.toScreen(sheet.centre);
  const dx = middle.x - view.width / 2;
  const dy = middle.y - view.height / 2;
  if (
    Math.abs(levels) > (moving && stretch ? MOST_STRETCH : 0) ||
    2 * Math.abs(dx) > sheet.width * scale - view.width ||
    2 * Math.abs(dy) > sheet.height * scale - view.height
  ) {
    setSheet(sheetAround(view));
  }

  const content = useMemo(
    () => <ViewportContext value={sheet}>{children}</ViewportContext>,
    [sheet, children],
  );
  return (
    <View
      style={[
        styles.sheet,
        ownLayer,
        {
          width: sheet.width,
          height: sheet.height,
          transform: [
            {
              translateX: PixelRatio.roundToNearestPixel(
                middle.x - sheet.width / 2,
              ),
            },
            {
              translateY: PixelRatio.roundToNearestPixel(
                middle.y - sheet.height / 2,
              ),
            },
            {scale},
          ],
        },
      ]}>
      {content}
    </View>
  );
}

/** Lets a browser slide the sheet without painting it again. */
const ownLayer = Platform.select({web: {willChange: 'transform'} as ViewStyle});

const styles = StyleSheet.create({
  sheet: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
});
