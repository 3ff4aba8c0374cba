import {defineMessages} from 'react-intl';

import {
  addCorner,
  isFreeForm,
  removeCorner,
  setEdgeLength,
} from '../../../../core/editing/corners';
import {duplicateObject} from '../../../../core/editing/duplicate';
import {findGap} from '../../../../core/editing/gap';
import {
  handleAt,
  tappable,
  type Handle,
} from '../../../../core/editing/handles';
import {objectsAt} from '../../../../core/editing/hitTest';
import {isCircle, type MapObject} from '../../../../core/editing/objects';
import {added} from '../../../../core/editing/outcome';
import {closeGap} from '../../../../core/editing/resizeGap';
import {findRecord, putRecord, removeRecord} from '../../../../core/plan/edits';
import {FIELD_LABELS} from '../../../../core/plan/fieldLabels';
import {objectName} from '../../../../core/text/objectName';
import {actionWords} from '../../../../core/text/words';
import type {MapTouch} from '../../../map/types';
import type {Editor} from './editorStore';
import {attempt, carryOut, select} from './outcomes';
import {HANDLE_PIXELS, SELECT_PIXELS} from './reach';
import {visibleHandles} from './visibleHandles';

const m = defineMessages({
  edge: {id: 'editor.edgeLength', defaultMessage: 'Edge length'},
});

const COPY_OFFSET_PIXELS = 40;

export function selectedObject({
  store,
  project,
}: Editor): MapObject | undefined {
  const ref = store.getState().selection;
  return ref
    ? findRecord(project.getState().plan, ref.list, ref.id)
    : undefined;
}

/** Saves the selected object's new shape, and leaves the camera alone. */
export function reshape(
  editor: Editor,
  change: (object: MapObject) => MapObject,
): boolean {
  const object = selectedObject(editor);
  if (!object) return false;
  const {list} = editor.store.getState().selection!;
  editor.store.setState({corner: null, drag: null, keepInView: null});
  return attempt(editor, () => {
    const {edit} = editor.project.getState();
    const problem = edit(plan => putRecord(plan, list, change(object)));
    if (problem) throw problem;
  });
}

/** Whether the handle had a use for the tap. */
function tapHandle(editor: Editor, object: MapObject, handle: Handle): boolean {
  const {store, project} = editor;
  if (handle.kind === 'length') {
    const {list} = store.getState().selection!;
    const title = isCircle(object) ? FIELD_LABELS.radiusM : m.edge;
    store.setState({
      prompt: {
        kind: 'length',
        title,
        label: title,
        action: actionWords.save,
        metres: handle.metres,
        answer: metres =>
          added(
            project.getState().plan,
            list,
            setEdgeLength(object, handle.corner, metres),
          ),
      },
    });
  } else if (handle.kind === 'midpoint') {
    const {path, index} = handle.corner;
    if (reshape(editor, () => addCorner(object, handle.corner, handle.at))) {
      store.setState({corner: {path, index: index + 1}});
    }
  } else if (handle.kind === 'corner' && isFreeForm(object)) {
    store.setState({corner: handle.corner});
  }
  return !('point' in object);
}

export function tapToSelect(editor: Editor, touch: MapTouch): void {
  const {position, pointer, viewport} = touch;
  const {metresPerPixel} = viewport;
  const {plan} = editor.project.getState();
  const refs = objectsAt(
    plan,
    position,
    SELECT_PIXELS[pointer] * metresPerPixel,
  );
  const object = selectedObject(editor);
  if (object && !findGap(plan, editor.store.getState().selection)) {
    const reachM = HANDLE_PIXELS[pointer] * metresPerPixel;
    const handles = visibleHandles(object, viewport);
    const handle = handleAt(tappable(handles, refs), position, reachM);
    if (handle && tapHandle(editor, object, handle)) return;
  }
  if (refs.length < 2) select(editor, refs[0] ?? null, position);
  else editor.store.setState({prompt: {kind: 'pick', refs, at: position}});
}

export function removeSelectedCorner(editor: Editor): void {
  const {corner} = editor.store.getState();
  if (corner) reshape(editor, object => removeCorner(object, corner));
}

export function duplicateSelected(editor: Editor): void {
  const object = selectedObject(editor);
  const view = editor.map.current?.viewport();
  if (!object || !view) return;
  const {list} = editor.store.getState().selection!;
  const {plan} = editor.project.getState();
  const offsetM = COPY_OFFSET_PIXELS * view.metresPerPixel;
  attempt(editor, () =>
    carryOut(editor, duplicateObject(plan, list, object, offsetM)),
  );
}

export function deleteSelected(editor: Editor): void {
  const ref = editor.store.getState().selection;
  if (!ref) return;
  const {plan} = editor.project.getState();
  const gap = findGap(plan, ref);
  const next = gap ? closeGap(plan, gap) : removeRecord(plan, ref.list, ref.id);
  attempt(editor, () => {
    carryOut(editor, {kind: 'change', plan: next, select: null});
    editor.store.setState({
      toast: {deleted: objectName(editor.intl, plan, ref)},
    });
  });
}
