import {useMemo, type ReactElement} from 'react';

import type {MapObject} from '../../../../core/editing/objects';
import {ObjectSheet} from '../../../sheets/ObjectSheet';
import {useEditor, useEditorState} from '../state/EditorContext';
import {select} from '../state/outcomes';
import {ObjectActions} from './ObjectActions';
import {ShapeFields} from './ShapeFields';

type Props = {object: MapObject; onHeight: (pixels: number) => void};

export function SelectionSheet({object, onHeight}: Props): ReactElement | null {
  const editor = useEditor();
  const selection = useEditorState(state => state.selection);
  const preview = useEditorState(state => state.drag?.preview);
  // The same elements on every frame of a drag, so React passes over them.
  const slots = useMemo(
    () => ({
      shapeFields: <ShapeFields object={object} />,
      actions: <ObjectActions object={object} />,
    }),
    [object],
  );
  return (
    selection && (
      <ObjectSheet
        target={selection}
        preview={preview}
        {...slots}
        onHeight={onHeight}
        onClose={() => select(editor, null)}
      />
    )
  );
}
