import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {fenceZone} from '../../../../core/editing/fence';
import {isArea, isZone, type MapObject} from '../../../../core/editing/objects';
import {gap} from '../../../../core/editing/tools/gap';
import {actionWords} from '../../../../core/text/words';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {chooseTool} from '../state/drawing';
import {useEditor} from '../state/EditorContext';
import {attempt, carryOut} from '../state/outcomes';
import {startRow} from '../state/repeating';
import {deleteSelected, duplicateSelected} from '../state/selecting';
import {FillButton} from './FillButton';

const m = defineMessages({
  repeat: {
    id: 'editor.repeat',
    description: 'Lays a row of copies of an object',
    defaultMessage: 'Repeat',
  },
  fence: {id: 'editor.fenceZone', defaultMessage: 'Fence this zone'},
});

export function ObjectActions({object}: {object: MapObject}): ReactElement {
  const {formatMessage} = useIntl();
  const editor = useEditor();
  return (
    <>
      {isZone(object) && (
        <Button
          variant="outlined"
          icon="fence"
          label={formatMessage(m.fence)}
          onPress={() =>
            attempt(editor, () =>
              carryOut(
                editor,
                fenceZone(editor.project.getState().plan, object),
              ),
            )
          }
        />
      )}
      {'thicknessM' in object && (
        <Button
          variant="outlined"
          icon="content-cut"
          label={formatMessage(gap.name)}
          onPress={() => chooseTool(editor, gap)}
        />
      )}
      {'thicknessM' in object && <FillButton barrier={object} />}
      <Row minWidth={140}>
        {isArea(object) && (
          <Button
            variant="outlined"
            icon="view-week"
            label={formatMessage(m.repeat)}
            onPress={() => startRow(editor)}
          />
        )}
        <Button
          variant="outlined"
          icon="content-copy"
          label={formatMessage(actionWords.duplicate)}
          onPress={() => duplicateSelected(editor)}
        />
        <Button
          variant="outlined"
          danger
          icon="delete-outline"
          label={formatMessage(actionWords.delete)}
          onPress={() => deleteSelected(editor)}
        />
      </Row>
    </>
  );
}
