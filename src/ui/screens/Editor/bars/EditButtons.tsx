import {memo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {sumOf} from '../../../../core/lists';
import {OBJECT_LISTS} from '../../../../core/plan/records';
import {actionWords} from '../../../../core/text/words';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {useProject} from '../../../contexts/ProjectContext';
import {colours, radius, shadow, space} from '../../../theme';
import {redo, undo} from '../state/commands';
import {useEditor, useEditorState} from '../state/EditorContext';
import {selectGroup} from '../state/grouping';
import {removeSelectedCorner} from '../state/selecting';

const m = defineMessages({
  redo: {id: 'action.redo', defaultMessage: 'Redo'},
  several: {id: 'editor.selectSeveral', defaultMessage: 'Select several'},
  removeCorner: {id: 'editor.removeCorner', defaultMessage: 'Remove corner'},
});

/** Undo and redo, selecting several objects, and what can be done to a tapped corner. */
export const EditButtons = memo(function EditButtons(): ReactElement {
  const {formatMessage} = useIntl();
  const editor = useEditor();
  const canUndo = useProject(state => state.canUndo);
  const canRedo = useProject(state => state.canRedo);
  const isDrawing = useEditorState(state => state.points.length > 0);
  const hasCorner = useEditorState(state => state.corner !== null);
  const isFree = useEditorState(({tool, task}) => !tool && !task);
  const hasSeveral = useProject(
    ({plan}) => sumOf(OBJECT_LISTS, list => plan[list].length) > 1,
  );
  return (
    <View style={styles.buttons}>
      {hasCorner && (
        <Button
          variant="outlined"
          danger
          label={formatMessage(m.removeCorner)}
          onPress={() => removeSelectedCorner(editor)}
          style={styles.remove}
        />
      )}
      <View style={styles.pill}>
        {isFree && hasSeveral && (
          <IconButton
            icon="highlight-alt"
            label={formatMessage(m.several)}
            onPress={() => {
              const {selection} = editor.store.getState();
              selectGroup(editor, selection ? [selection] : []);
            }}
          />
        )}
        <IconButton
          repeatable
          icon="undo"
          label={formatMessage(actionWords.undo)}
          disabled={!canUndo && !isDrawing}
          onPress={() => undo(editor)}
        />
        <IconButton
          repeatable
          icon="redo"
          label={formatMessage(m.redo)}
          disabled={!canRedo || isDrawing}
          onPress={() => redo(editor)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: {pointerEvents: 'box-none', alignItems: 'flex-end', gap: space.s},
  remove: {borderWidth: 0, ...shadow},
  pill: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colours.ground,
    ...shadow,
  },
});
