import {memo, useRef, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import {useIsWide} from '../../../hooks/useIsWide';
import {LayerButton} from '../../../map/controls/LayerButton';
import {MyLocationButton} from '../../../map/controls/MyLocationButton';
import {space} from '../../../theme';
import {useEditor} from '../state/EditorContext';
import {mapButtonsSize} from './buttonBoxes';

const m = defineMessages({
  fit: {id: 'editor.fit', defaultMessage: 'Show the whole site'},
  zoomIn: {id: 'editor.zoomIn', defaultMessage: 'Zoom in'},
  zoomOut: {id: 'editor.zoomOut', defaultMessage: 'Zoom out'},
});

/** Above a phone's sheet they would lie on the handles, so they step aside. */
export const MapButtons = memo(function MapButtons({
  isCramped,
}: {
  isCramped: boolean;
}): ReactElement {
  const {formatMessage} = useIntl();
  const {map} = useEditor();
  const isWide = useIsWide();
  const columnHeight = useRef(0);

  /** Clear of these buttons, and of all that lies under their column. */
  function showWholeSite(): void {
    const view = map.current?.viewport();
    if (!view) return;
    const openHeight = view.height - view.insets.top - view.insets.bottom;
    map.current?.fit(undefined, {
      right: mapButtonsSize(isWide, columnHeight.current).width,
      bottom: openHeight - columnHeight.current,
    });
  }

  return (
    <View
      onLayout={({nativeEvent}) =>
        (columnHeight.current = nativeEvent.layout.height)
      }
      style={[styles.column, isCramped && styles.hidden]}>
      <LayerButton />
      <MyLocationButton map={map} />
      <IconButton
        floating
        icon="fit-screen"
        label={formatMessage(m.fit)}
        onPress={showWholeSite}
      />
      {isWide && (
        <>
          <IconButton
            floating
            icon="add"
            repeatable
            label={formatMessage(m.zoomIn)}
            onPress={() => map.current?.zoomBy(1)}
          />
          <IconButton
            floating
            icon="remove"
            repeatable
            label={formatMessage(m.zoomOut)}
            onPress={() => map.current?.zoomBy(-1)}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // On a short screen it runs on into a second column.
  column: {
    flex: 1,
    alignSelf: 'stretch',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  // Not unmounted: "My location" remembers that it was refused.
  hidden: {display: 'none'},
});
