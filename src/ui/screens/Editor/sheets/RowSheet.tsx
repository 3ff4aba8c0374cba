import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {checkCount, checkSpacing} from '../../../../core/editing/repeat';
import {describeProblem, PlanProblem} from '../../../../core/plan/problem';
import {objectName} from '../../../../core/text/objectName';
import {Button} from '../../../components/Button';
import {NumberField} from '../../../components/NumberField';
import {Panel} from '../../../components/Panel';
import {Row} from '../../../components/Row';
import {SheetHeader} from '../../../components/SheetHeader';
import {Text} from '../../../components/Text';
import {useProject} from '../../../contexts/ProjectContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {colours, space} from '../../../theme';
import {useEditor} from '../state/EditorContext';
import type {RowTask} from '../state/editorStore';
import {select} from '../state/outcomes';
import {addRow, adjustRow, rowFor} from '../state/repeating';

const m = defineMessages({
  title: {id: 'repeat.title', defaultMessage: 'Repeat {name}'},
  hint: {
    id: 'repeat.hint',
    defaultMessage: 'Tap an edge, or drag a line, to lay copies along it',
  },
  lineEnd: {id: 'repeat.lineEnd', defaultMessage: 'Tap where the line ends'},
  count: {id: 'repeat.count', defaultMessage: 'Copies'},
  allThatFit: {id: 'repeat.allThatFit', defaultMessage: 'All that fit'},
  spacing: {
    id: 'repeat.spacing',
    description: 'The clear distance between one copy and the next',
    defaultMessage: 'Space between',
  },
  side: {
    id: 'repeat.side',
    description: 'Moves the row to the next side of its line',
    defaultMessage: 'Side',
  },
  turn: {
    id: 'repeat.turn',
    description: 'Gives each copy a quarter turn',
    defaultMessage: 'Turn',
  },
  add: {
    id: 'repeat.add',
    defaultMessage:
      '{count, plural, =0 {Add copies} one {Add # copy} other {Add # copies}}',
  },
});

/** The sheet's heading, and a margin under its buttons. */
const ROUND_BODY = 72;
const USUAL_HEIGHT = 250;

type Props = {task: RowTask; onHeight: (pixels: number) => void};

export function RowSheet({task, onHeight}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const editor = useEditor();
  const plan = useProject(state => state.plan);
  const [isCountValid, setCountValid] = useState(true);
  const [isSpacingValid, setSpacingValid] = useState(true);
  const [bodyHeight, setBodyHeight] = useState(0);
  const {fontScale} = useWindowDimensions();
  const {source, settings, guide, start} = task;
  const row = rowFor(plan, task);
  const isRefused = row instanceof PlanProblem;
  const count = row && !isRefused ? row.count : 0;
  const name = objectName(format.intl, plan, source);
  const title = formatMessage(m.title, {name});
  const close = (): void => select(editor, source);

  return (
    <Panel
      label={title}
      testID="editor.row"
      // Tall enough to show its buttons, however the text has wrapped.
      restingHeight={Math.max(
        USUAL_HEIGHT,
        (bodyHeight + ROUND_BODY) / fontScale,
      )}
      onHeight={onHeight}
      onClose={close}
      header={<SheetHeader title={title} lines={1} onClose={close} />}>
      <View
        style={styles.body}
        onLayout={({nativeEvent: {layout}}) =>
          setBodyHeight(before => Math.max(before, layout.height))
        }>
        {isRefused ? (
          <Text variant="label" role="alert" colour={colours.danger}>
            {describeProblem(format, row)}
          </Text>
        ) : (
          <Text variant="note">
            {formatMessage(start ? m.lineEnd : m.hint)}
          </Text>
        )}
        <Row minWidth={130}>
          <NumberField
            optional
            label={formatMessage(m.count)}
            placeholder={formatMessage(m.allThatFit)}
            quantity="people"
            value={settings.count}
            onValidity={setCountValid}
            onChange={count =>
              (count !== null && checkCount(count)) ||
              adjustRow(editor, {count})
            }
          />
          <NumberField
            label={formatMessage(m.spacing)}
            quantity="length"
            value={settings.spacingM}
            onValidity={setSpacingValid}
            onChange={spacingM =>
              checkSpacing(spacingM) ?? adjustRow(editor, {spacingM})
            }
          />
        </Row>
        <View style={styles.buttons}>
          <Button
            variant="text"
            style={styles.small}
            repeatable
            icon="flip"
            label={formatMessage(m.side)}
            disabled={!guide}
            onPress={() =>
              adjustRow(editor, {sideSteps: settings.sideSteps + 1})
            }
          />
          <Button
            variant="text"
            style={styles.small}
            repeatable
            icon="rotate-90-degrees-cw"
            label={formatMessage(m.turn)}
            disabled={!guide}
            onPress={() =>
              adjustRow(editor, {quarterTurns: settings.quarterTurns + 1})
            }
          />
          <Button
            label={formatMessage(m.add, {count})}
            disabled={count === 0 || !isCountValid || !isSpacingValid}
            onPress={() => addRow(editor)}
            style={styles.add}
          />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: {paddingHorizontal: space.page, gap: space.m},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  small: {paddingHorizontal: space.s, gap: space.xs},
  add: {flexGrow: 1, paddingHorizontal: space.m},
});
