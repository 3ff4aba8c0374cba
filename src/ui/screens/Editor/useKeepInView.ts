import {useEffect} from 'react';

import {handlesOf} from '../../../core/editing/handles';
import {cornersOf} from '../../../core/editing/objects';
import {boxOf} from '../../../core/geometry/planar';
import type {Insets} from '../../map/types';
import {useEditor, useEditorState} from './state/EditorContext';
import {selectedObject} from './state/selecting';
import {openBox} from './state/visibleHandles';

/** With less map than this beside a keyboard, zooming out to fit helps nobody. */
const LEAST_ROOM_PIXELS = 120;
/** Keeps the lowest corners off the scale bar and the undo buttons. */
const FOOT_PIXELS = 56;

/** Moves the map, if it must, so that the sheet does not hide the selection. */
export function useKeepInView(insets: Insets): void {
  const editor = useEditor();
  const wish = useEditorState(state => state.keepInView);

  useEffect(() => {
    const map = editor.map.current;
    const view = map?.viewport();
    if (!wish || !map || !view) return;
    const open = openBox(view);
    if (open.maxY - open.minY < LEAST_ROOM_PIXELS) return;
    const object = selectedObject(editor);
    const corners = object ? cornersOf(object) : [];
    const box = boxOf(corners.map(view.toScreen));
    const isHuge =
      box.maxX - box.minX > view.width || box.maxY - box.minY > view.height;
    // Someone who has zoomed in on one part of a long fence wants that part.
    if (wish.at && (isHuge || !object)) return map.reveal([wish.at]);
    if (!object) return;
    const tags = handlesOf(object, view.metresPerPixel)
      .filter(({kind}) => kind === 'length')
      .map(({at}) => at);
    const foot = view.toPosition({x: box.minX, y: box.maxY + FOOT_PIXELS});
    map.reveal([...corners, ...tags, foot]);
  }, [editor, wish, insets]);
}
