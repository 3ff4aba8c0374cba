import {memo, useMemo, useState, type ReactElement} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {PANEL_INSET} from '../../components/Panel';
import {useIsWide} from '../../hooks/useIsWide';
import type {Insets} from '../../map/types';
import {colours, radius, shadow, sizes, space} from '../../theme';
import {EditButtons} from './bars/EditButtons';
import {FindingCard} from './bars/FindingCard';
import {FirstStep} from './bars/FirstStep';
import {MapButtons} from './bars/MapButtons';
import {Toast} from './bars/Toast';
import {Toolbar} from './bars/Toolbar';
import {ToolPanel} from './bars/ToolPanel';
import {TopBar} from './bars/TopBar';
import {EditorMap} from './EditorMap';
import {GroupSheet} from './sheets/GroupSheet';
import {PromptSheet} from './sheets/PromptSheet';
import {RowSheet} from './sheets/RowSheet';
import {SelectionSheet} from './sheets/SelectionSheet';
import {useEditorState, useHasSelection} from './state/EditorContext';
import {useKeepInView} from './useKeepInView';

const RAIL_WIDTH = 200;

function useHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  // A screen lower in the browser's stack is laid out with no size.
  return [
    height,
    ({nativeEvent: {layout}}) => layout.width > 0 && setHeight(layout.height),
  ];
}

/** The map fills the screen. All else floats on it, and tells it what is covered. */
export const EditorLayout = memo(function EditorLayout(): ReactElement {
  const isWide = useIsWide();
  const safe = useSafeAreaInsets();
  const tool = useEditorState(state => state.tool);
  const task = useEditorState(state => state.task);
  const hasSelection = useHasSelection();
  const [barHeight, measureBar] = useHeight();
  const [dockHeight, measureDock] = useHeight();
  const [sheetHeight, setSheetHeight] = useState(0);

  const hasSheet = hasSelection || task !== null;
  const isBusy = hasSheet || tool !== null;
  const hasDock = isWide ? tool !== null : !hasSheet;
  const top = safe.top + space.s + barHeight;
  const left = safe.left + (isWide ? RAIL_WIDTH + space.m : 0);
  const right = safe.right + (isWide && hasSheet ? PANEL_INSET : 0);
  const isOpening = !isWide && hasSheet && sheetHeight === 0;
  const phoneFoot = hasSheet && !isOpening ? sheetHeight : dockHeight;
  const wideFoot = safe.bottom + (tool ? dockHeight + space.m : 0);
  const bottom = isWide ? wideFoot : phoneFoot;
  const insets = useMemo(
    (): Insets => ({top, right, bottom, left}),
    [top, right, bottom, left],
  );

  useKeepInView(isOpening ? null : insets);

  return (
    <View style={styles.screen}>
      <EditorMap insets={insets} />
      <View
        onLayout={measureBar}
        style={[
          styles.float,
          styles.bar,
          {top: safe.top + space.s, left: safe.left, right},
        ]}>
        <TopBar isBusy={isBusy} />
      </View>
      <View style={[styles.float, styles.open, insets]}>
        <MapButtons isCramped={!isWide && hasSheet} />
        <View style={styles.foot}>
          {!isBusy && <FirstStep />}
          {isWide && !isBusy && <FindingCard floating />}
          <Toast />
          <EditButtons />
        </View>
      </View>
      {isWide && (
        <View
          style={[
            styles.float,
            styles.side,
            {top, bottom: safe.bottom, left: safe.left},
          ]}>
          <ScrollView style={styles.rail}>
            <Toolbar rail />
          </ScrollView>
        </View>
      )}
      {hasDock && (
        <View
          onLayout={measureDock}
          style={
            isWide
              ? [styles.card, {bottom: safe.bottom + space.m}]
              : [styles.dock, {paddingBottom: safe.bottom}]
          }>
          {!tool && <FindingCard floating={false} />}
          {tool ? <ToolPanel tool={tool} /> : <Toolbar rail={false} />}
        </View>
      )}
      <SelectionSheet onHeight={setSheetHeight} />
      {task?.kind === 'group' && (
        <GroupSheet refs={task.refs} onHeight={setSheetHeight} />
      )}
      {task?.kind === 'row' && (
        <RowSheet task={task} onHeight={setSheetHeight} />
      )}
      <PromptSheet />
    </View>
  );
});

const surface = {
  position: 'absolute',
  backgroundColor: colours.ground,
  ...shadow,
} as const;

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  float: {position: 'absolute', pointerEvents: 'box-none'},
  bar: {paddingHorizontal: space.m},
  open: {justifyContent: 'flex-end', alignItems: 'flex-end', padding: space.m},
  foot: {
    width: '100%',
    maxWidth: sizes.panel,
    gap: space.s,
    pointerEvents: 'box-none',
  },
  side: {
    width: RAIL_WIDTH + space.m,
    paddingLeft: space.m,
    paddingVertical: space.m,
  },
  rail: {
    ...surface,
    position: 'relative',
    flexGrow: 0,
    borderRadius: radius.sheet,
  },
  card: {
    ...surface,
    alignSelf: 'center',
    width: sizes.panel,
    borderRadius: radius.sheet,
  },
  dock: {
    ...surface,
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
