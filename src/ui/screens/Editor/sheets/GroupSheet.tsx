import {useMemo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {objectsOf, onlyThese} from '../../../../core/editing/group';
import {isArea} from '../../../../core/editing/objects';
import type {ObjectRef} from '../../../../core/plan/records';
import {listNames, objectName} from '../../../../core/text/objectName';
import {actionWords} from '../../../../core/text/words';
import {Button} from '../../../components/Button';
import {Panel} from '../../../components/Panel';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {SheetHeader} from '../../../components/SheetHeader';
import {Text} from '../../../components/Text';
import {useProject} from '../../../contexts/ProjectContext';
import {space} from '../../../theme';
import {useEditor} from '../state/EditorContext';
import {deleteGroup, duplicateGroup} from '../state/grouping';
import {select} from '../state/outcomes';
import {retypeGroup} from '../state/retyping';
import {TypeTiles} from './TypeTiles';

const m = defineMessages({
  title: {
    id: 'group.title',
    defaultMessage: '{count, plural, =0 {Nothing selected} other {# selected}}',
  },
  type: {id: 'group.setType', defaultMessage: 'Set type'},
  hint: {
    id: 'group.hint',
    defaultMessage:
      'Tap objects, or draw round them. Drag a selected one to move them all.',
  },
});

const MOST_NAMES = 3;

type Props = {refs: ObjectRef[]; onHeight: (pixels: number) => void};

export function GroupSheet({refs, onHeight}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const editor = useEditor();
  const plan = useProject(state => state.plan);
  const [asksType, setAsksType] = useState(false);
  const chosen = useMemo(() => objectsOf(onlyThese(plan, refs)), [plan, refs]);
  const areas = chosen.filter(({object}) => isArea(object));
  const title = formatMessage(m.title, {count: chosen.length});
  const close = (): void => select(editor, null);

  return (
    <>
      <Panel
        label={title}
        testID="editor.group"
        restingHeight={176}
        onHeight={onHeight}
        onClose={close}
        header={<SheetHeader title={title} lines={1} onClose={close} />}>
        <View style={styles.body}>
          <Text variant="note">{formatMessage(m.hint)}</Text>
          <Row minWidth={100}>
            <Button
              variant="outlined"
              label={formatMessage(m.type)}
              disabled={areas.length === 0}
              onPress={() => setAsksType(true)}
              style={styles.button}
            />
            <Button
              variant="outlined"
              label={formatMessage(actionWords.duplicate)}
              disabled={chosen.length === 0}
              onPress={() => duplicateGroup(editor)}
              style={styles.button}
            />
            <Button
              variant="outlined"
              danger
              label={formatMessage(actionWords.delete)}
              disabled={chosen.length === 0}
              onPress={() => deleteGroup(editor)}
              style={styles.button}
            />
          </Row>
        </View>
      </Panel>
      {asksType && (
        <Sheet
          title={listNames(
            intl,
            areas.map(({ref}) => objectName(intl, plan, ref)),
            MOST_NAMES,
          )}
          onClose={() => setAsksType(false)}>
          <TypeTiles
            onChange={type => {
              setAsksType(false);
              retypeGroup(editor, type);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: {paddingHorizontal: space.page, gap: space.m},
  button: {paddingHorizontal: space.s},
});
