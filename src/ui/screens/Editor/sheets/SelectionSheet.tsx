import {memo, useCallback, useMemo, useState, type ReactElement} from 'react';

import {isArea, isZone, type MapObject} from '../../../../core/editing/objects';
import {typeOf, type AreaType} from '../../../../core/editing/retype';
import {useButForPopulation} from '../../../hooks/useButForPopulation';
import {ObjectSheet} from '../../../sheets/ObjectSheet';
import {
  useEditor,
  useEditorState,
  useSelectedObject,
} from '../state/EditorContext';
import {select} from '../state/outcomes';
import {retypeSelected} from '../state/retyping';
import {ObjectActions} from './ObjectActions';
import {ShapeFields} from './ShapeFields';
import {TypeTiles} from './TypeTiles';

type Props = {onHeight: (pixels: number) => void};

/**
 * A zone that has people leads with its figures, and any other area with its type.
 * That holds while the sheet is open, so that no field moves as it is typed in.
 */
function useAsksTypeFirst(object: MapObject): boolean {
  const now = {id: object.id, asks: !isZone(object) || object.population === 0};
  const [opened, setOpened] = useState(now);
  if (opened.id === object.id) return opened.asks;
  setOpened(now);
  return now.asks;
}

function SelectedSheet({
  object,
  onHeight,
}: Props & {object: MapObject}): ReactElement | null {
  const editor = useEditor();
  const selection = useEditorState(state => state.selection);
  const preview = useEditorState(state => state.drag?.preview);
  const asksTypeFirst = useAsksTypeFirst(object);
  const shape = useButForPopulation(object);
  const close = useCallback(() => select(editor, null), [editor]);
  const retype = useCallback(
    (type: AreaType) => retypeSelected(editor, type),
    [editor],
  );
  // The same elements on every frame of a drag and key of a population, so React passes over them.
  const slots = useMemo(() => {
    const type = isArea(shape) && (
      <TypeTiles value={typeOf(shape)} onChange={retype} />
    );
    return {
      firstField: asksTypeFirst && type,
      shapeFields: (
        <>
          <ShapeFields object={shape} />
          {!asksTypeFirst && type}
        </>
      ),
      actions: <ObjectActions object={shape} />,
    };
  }, [shape, asksTypeFirst, retype]);
  return (
    selection && (
      <ObjectSheet
        target={selection}
        preview={preview}
        {...slots}
        onHeight={onHeight}
        onClose={close}
      />
    )
  );
}

export const SelectionSheet = memo(function SelectionSheet(
  props: Props,
): ReactElement | undefined {
  const object = useSelectedObject();
  return object && <SelectedSheet {...props} object={object} />;
});
