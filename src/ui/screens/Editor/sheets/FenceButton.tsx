import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {fenceZone, isFenced} from '../../../../core/editing/fence';
import {isZone, type MapObject} from '../../../../core/editing/objects';
import {gap} from '../../../../core/editing/tools/gap';
import {Button} from '../../../components/Button';
import {useProject} from '../../../contexts/ProjectContext';
import {chooseTool} from '../state/drawing';
import {useEditor} from '../state/EditorContext';
import {attempt, carryOut} from '../state/outcomes';

const m = defineMessages({
  fence: {id: 'editor.fenceZone', defaultMessage: 'Fence this zone'},
});

/** A zone can be fenced. A barrier, or a zone that is fenced already, can have a gap cut. */
export function FenceButton({
  object,
}: {
  object: MapObject;
}): ReactElement | null {
  const {formatMessage} = useIntl();
  const editor = useEditor();
  const hasFence = useProject(({plan}) =>
    isZone(object) ? isFenced(plan, object) : 'thicknessM' in object,
  );
  if (hasFence) {
    return (
      <Button
        variant="outlined"
        icon="content-cut"
        label={formatMessage(gap.name)}
        onPress={() => chooseTool(editor, gap)}
      />
    );
  }
  if (!isZone(object)) return null;
  return (
    <Button
      variant="outlined"
      icon="fence"
      label={formatMessage(m.fence)}
      onPress={() =>
        attempt(editor, () =>
          carryOut(editor, fenceZone(editor.project.getState().plan, object)),
        )
      }
    />
  );
}
