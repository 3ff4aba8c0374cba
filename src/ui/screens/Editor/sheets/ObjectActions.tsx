import {memo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {isArea, type MapObject} from '../../../../core/editing/objects';
import {actionWords} from '../../../../core/text/words';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {useEditor} from '../state/EditorContext';
import {startRow} from '../state/repeating';
import {deleteSelected, duplicateSelected} from '../state/selecting';
import {FenceButton} from './FenceButton';
import {FillButton} from './FillButton';

const m = defineMessages({
  repeat: {
    id: 'editor.repeat',
    description: 'Lays a row of copies of an object',
    defaultMessage: 'Repeat',
  },
});

const CommonActions = memo(function CommonActions({
  canRepeat,
}: {
  canRepeat: boolean;
}): ReactElement {
  const {formatMessage} = useIntl();
  const editor = useEditor();
  return (
    <Row minWidth={140}>
      {canRepeat && (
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
  );
});

export function ObjectActions({object}: {object: MapObject}): ReactElement {
  return (
    <>
      <FenceButton object={object} />
      {'thicknessM' in object && <FillButton barrier={object} />}
      <CommonActions canRepeat={isArea(object)} />
    </>
  );
}
