import {memo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {TOOL_ROWS} from '../../../../core/editing/tools';
import {Tile} from '../../../components/Tiles';
import {space} from '../../../theme';
import {chooseTool} from '../state/drawing';
import {useEditor, useEditorState} from '../state/EditorContext';

const m = defineMessages({
  tools: {id: 'editor.tools', defaultMessage: 'Drawing tools'},
});

/** Rows of tools at the foot of a phone, or a rail beside a wide map. */
export const Toolbar = memo(function Toolbar({
  rail,
}: {
  rail: boolean;
}): ReactElement {
  const {formatMessage} = useIntl();
  const editor = useEditor();
  const activeId = useEditorState(state => state.tool?.id);
  return (
    <View
      role="toolbar"
      aria-label={formatMessage(m.tools)}
      style={styles.toolbar}>
      {TOOL_ROWS.map((tools, row) => (
        <View key={row} style={!rail && styles.row}>
          {tools.map(tool => {
            const isActive = tool.id === activeId;
            return (
              <Tile
                key={tool.id}
                role="button"
                aria-selected={isActive}
                accessibilityHint={formatMessage(tool.hint)}
                icon={tool.icon}
                word={formatMessage(tool.name)}
                isOn={isActive}
                wide={rail}
                onPress={() => chooseTool(editor, isActive ? null : tool)}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {padding: space.xs + 2},
  row: {flexDirection: 'row', flexWrap: 'wrap'},
});
