import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {variantsOf} from '../../../../core/editing/tools';
import type {Tool} from '../../../../core/editing/tools/tool';
import {Button} from '../../../components/Button';
import {Icon, type IconName} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {Tiles} from '../../../components/Tiles';
import {useFormatter} from '../../../hooks/useFormatter';
import {colours, space} from '../../../theme';
import {
  askLastLeg,
  chooseTool,
  finishDraft,
  placeAtCrosshair,
  takeBack,
} from '../state/drawing';
import {useEditor, useEditorState} from '../state/EditorContext';
import {SnapSwitch} from './SnapSwitch';

const m = defineMessages({
  close: {id: 'editor.closeTool', defaultMessage: 'Close tool'},
  takeBack: {id: 'editor.takeBack', defaultMessage: 'Take back the last point'},
  typeLength: {id: 'editor.typeLength', defaultMessage: 'Type a length'},
  addPoint: {id: 'editor.addPoint', defaultMessage: 'Add point'},
  shape: {id: 'editor.shape', defaultMessage: 'Shape'},
  finish: {id: 'editor.finish', defaultMessage: 'Finish'},
});

/** Its height never changes while drawing, or the crosshair would move. */
export function ToolPanel({tool}: {tool: Tool}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const editor = useEditor();
  const isTracing = tool.drag === 'trace';
  const count = useEditorState(({points}) => (isTracing ? 0 : points.length));
  const isOpenEnded = !tool.maxPoints;
  const variants = variantsOf(tool);
  const lengths = Object.entries(tool.hintLengths ?? {}).map(
    ([key, metres]) => [key, format.length(metres)] as const,
  );

  return (
    <View style={styles.panel} testID="editor.toolPanel">
      <View style={styles.head}>
        <Icon name={tool.icon as IconName} colour={colours.darkBlue} />
        <Text
          variant="title"
          role="heading"
          maxFontSizeMultiplier={1.4}
          style={styles.name}>
          {formatMessage(tool.name)}
        </Text>
        {tool.snapsAs && <SnapSwitch />}
        <IconButton
          icon="close"
          label={formatMessage(m.close)}
          onPress={() => chooseTool(editor, null)}
        />
      </View>
      <Text variant="note" style={styles.hint}>
        {formatMessage(tool.hint, Object.fromEntries(lengths))}
      </Text>
      {variants.length > 0 && (
        <Tiles
          label={formatMessage(m.shape)}
          options={variants.map(value => ({
            value,
            icon: value.variant!.icon,
            label: formatMessage(value.variant!.name),
          }))}
          value={tool}
          onChange={next => chooseTool(editor, next)}
          style={styles.variants}
        />
      )}
      {!isTracing && (
        <View style={styles.buttons}>
          {tool.maxPoints !== 1 && (
            <IconButton
              icon="backspace"
              repeatable
              label={formatMessage(m.takeBack)}
              disabled={count === 0}
              onPress={() => takeBack(editor)}
            />
          )}
          {isOpenEnded && (
            <IconButton
              icon="dialpad"
              label={formatMessage(m.typeLength)}
              disabled={count < 2}
              onPress={() => askLastLeg(editor)}
            />
          )}
          <Button
            variant={isOpenEnded ? 'outlined' : 'filled'}
            repeatable
            label={formatMessage(m.addPoint)}
            onPress={() => placeAtCrosshair(editor)}
            style={styles.button}
          />
          {isOpenEnded && (
            <Button
              label={formatMessage(m.finish)}
              disabled={count < tool.minPoints}
              onPress={() => finishDraft(editor)}
              style={styles.button}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {paddingTop: space.xs, paddingBottom: space.m, gap: space.s},
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.xs,
  },
  name: {flex: 1, minWidth: 0, marginLeft: space.s},
  hint: {marginTop: -space.m, paddingHorizontal: space.l},
  variants: {paddingHorizontal: space.xs},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.m,
  },
  button: {flexGrow: 1, paddingHorizontal: space.m},
});
