import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';

import {TOOLS} from '../../../../core/editing/tools';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {colours, radius, sizes, space} from '../../../theme';
import {chooseTool} from '../state/drawing';
import {useEditor, useEditorState} from '../state/EditorContext';

const m = defineMessages({
  tools: {id: 'editor.tools', defaultMessage: 'Drawing tools'},
});

/** Rows of tools at the foot of a phone, or a rail beside a wide map. */
export function Toolbar({rail}: {rail: boolean}): ReactElement {
  const {formatMessage} = useIntl();
  const editor = useEditor();
  const active = useEditorState(state => state.tool);
  return (
    <View
      role="toolbar"
      aria-label={formatMessage(m.tools)}
      style={[styles.toolbar, !rail && styles.rows]}>
      {TOOLS.map(tool => {
        const isActive = tool === active;
        return (
          <Pressable
            key={tool.id}
            role="button"
            aria-label={formatMessage(tool.name)}
            aria-selected={isActive}
            accessibilityHint={formatMessage(tool.hint)}
            onPress={() => chooseTool(editor, isActive ? null : tool)}
            style={({pressed}) => [
              styles.tool,
              rail ? styles.inRail : styles.inRow,
              (pressed || isActive) && styles.active,
            ]}>
            <Icon name={tool.icon as IconName} colour={colours.darkBlue} />
            <Text
              variant="label"
              maxFontSizeMultiplier={1.4}
              style={!rail && styles.name}>
              {formatMessage(tool.name)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {padding: space.xs + 2},
  rows: {flexDirection: 'row', flexWrap: 'wrap'},
  tool: {
    minHeight: sizes.touch,
    alignItems: 'center',
    borderRadius: radius.field,
  },
  inRow: {flexGrow: 1, minWidth: '19%', padding: space.xs},
  inRail: {flexDirection: 'row', gap: space.m, paddingHorizontal: space.m},
  active: {backgroundColor: colours.paleBlue},
  name: {fontSize: 13},
});
