import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {canFill, fillBarrier} from '../../../../core/editing/retype';
import type {Barrier} from '../../../../core/plan/records';
import {Button} from '../../../components/Button';
import {useProject} from '../../../contexts/ProjectContext';
import {useEditor} from '../state/EditorContext';
import {attempt, carryOut} from '../state/outcomes';

const m = defineMessages({
  fill: {
    id: 'editor.fillBarrier',
    description: 'Makes the ground inside a closed barrier a structure',
    defaultMessage: 'Fill as a structure',
  },
});

/** Shown for a closed barrier, until it is filled. */
export function FillButton({barrier}: {barrier: Barrier}): ReactElement | null {
  const {formatMessage} = useIntl();
  const editor = useEditor();
  const plan = useProject(state => state.plan);
  if (!canFill(plan, barrier)) return null;
  return (
    <Button
      variant="outlined"
      icon="format-color-fill"
      label={formatMessage(m.fill)}
      onPress={() =>
        attempt(editor, () => carryOut(editor, fillBarrier(plan, barrier)))
      }
    />
  );
}
