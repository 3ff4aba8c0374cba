import {findGap} from '../../../../core/editing/gap';
import {findRecord} from '../../../../core/plan/edits';
import {chooseTool, finishDraft, takeBack} from './drawing';
import type {Editor} from './editorStore';
import {deleteGroup} from './grouping';
import {select} from './outcomes';
import {addRow, clearGuide} from './repeating';
import {
  deleteSelected,
  removeSelectedCorner,
  selectedObject,
} from './selecting';

function travel(editor: Editor, way: 'undo' | 'redo'): void {
  editor.project.getState()[way]();
  const {task, selection} = editor.store.getState();
  const {plan} = editor.project.getState();
  const hasLostSource =
    task?.kind === 'row' && !findRecord(plan, task.source.list, task.source.id);
  editor.store.setState({
    corner: null,
    toast: null,
    task: hasLostSource ? null : task,
  });
  const left = selection?.gapId
    ? findGap(plan, selection)
    : selectedObject(editor);
  if (!left) editor.store.setState({selection: null});
}

/** While a shape is being drawn, this takes back its last point; of a row, its guide. */
export function undo(editor: Editor): void {
  const {points, task} = editor.store.getState();
  if (points.length > 0) takeBack(editor);
  else if (task?.kind === 'row' && (task.guide ?? task.start))
    clearGuide(editor);
  else travel(editor, 'undo');
}

export function redo(editor: Editor): void {
  if (editor.store.getState().points.length === 0) travel(editor, 'redo');
}

/** Saves the shape or the row in hand. */
export function finish(editor: Editor): void {
  if (editor.store.getState().tool) finishDraft(editor);
  else addRow(editor);
}

/** Removes the smallest thing in hand: a point, a corner or an object. */
export function remove(editor: Editor): void {
  const {tool, task, corner} = editor.store.getState();
  if (tool) takeBack(editor);
  else if (task?.kind === 'row') clearGuide(editor);
  else if (task) deleteGroup(editor);
  else if (corner) removeSelectedCorner(editor);
  else deleteSelected(editor);
}

/** Closes the tool or the sheet. False when neither was open. */
export function stepOut(editor: Editor): boolean {
  const {tool, task, selection} = editor.store.getState();
  if (tool) chooseTool(editor, null);
  else select(editor, task?.kind === 'row' ? task.source : null);
  return Boolean(tool ?? task ?? selection);
}
