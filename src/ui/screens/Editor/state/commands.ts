import {chooseTool, takeBack} from './drawing';
import type {Editor} from './editorStore';
import {select} from './outcomes';
import {
  deleteSelected,
  removeSelectedCorner,
  selectedObject,
} from './selecting';

function travel(editor: Editor, way: 'undo' | 'redo'): void {
  editor.project.getState()[way]();
  editor.store.setState({corner: null, toast: null});
  if (!selectedObject(editor)) editor.store.setState({selection: null});
}

/** While a shape is being drawn, this takes back its last point. */
export function undo(editor: Editor): void {
  if (editor.store.getState().points.length > 0) takeBack(editor);
  else travel(editor, 'undo');
}

export function redo(editor: Editor): void {
  if (editor.store.getState().points.length === 0) travel(editor, 'redo');
}

/** Removes the smallest thing in hand: a point, a corner or an object. */
export function remove(editor: Editor): void {
  const {tool, corner} = editor.store.getState();
  if (tool) takeBack(editor);
  else if (corner) removeSelectedCorner(editor);
  else deleteSelected(editor);
}

/** Closes the tool or the sheet. False when neither was open. */
export function stepOut(editor: Editor): boolean {
  const {tool, selection} = editor.store.getState();
  if (tool) chooseTool(editor, null);
  else select(editor, null);
  return Boolean(tool ?? selection);
}
