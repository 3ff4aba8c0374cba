import {carryAlong} from '../../../../core/editing/carryAlong';
import {
  duplicateObjects,
  moveObjects,
  objectsOf,
  objectsWithin,
  onlyThese,
  removeObjects,
} from '../../../../core/editing/group';
import {objectsAt} from '../../../../core/editing/hitTest';
import {planPositions} from '../../../../core/geometry/objectGeometry';
import type {ObjectRef, Plan} from '../../../../core/plan/records';
import {listNames, objectName} from '../../../../core/text/objectName';
import type {MapDrag, MapTouch} from '../../../map/types';
import {IDLE, type Editor, type GroupTask} from './editorStore';
import {attempt, carryOut} from './outcomes';
import {SELECT_PIXELS} from './reach';

const COPY_CLEARANCE_PIXELS = 20;
const MOST_NAMES = 3;

function groupOf({store}: Editor): GroupTask | null {
  const {task} = store.getState();
  return task?.kind === 'group' ? task : null;
}

/** Starts selecting several objects, or replaces those that are selected. */
export function selectGroup({store}: Editor, refs: ObjectRef[]): void {
  const wholes = refs.map(({list, id}) => ({list, id}));
  store.setState({...IDLE, task: {kind: 'group', refs: wholes}});
}

/** Those of the selected objects that an undo has not taken away. */
export function groupRefs(editor: Editor): ObjectRef[] {
  const {plan} = editor.project.getState();
  const refs = groupOf(editor)?.refs ?? [];
  return objectsOf(onlyThese(plan, refs)).map(({ref}) => ref);
}

const topmost = (
  plan: Plan,
  {position, pointer, viewport}: MapTouch,
): ObjectRef | undefined =>
  objectsAt(
    plan,
    position,
    SELECT_PIXELS[pointer] * viewport.metresPerPixel,
  )[0];

export function tapToToggle(editor: Editor, touch: MapTouch): void {
  const hit = topmost(editor.project.getState().plan, touch);
  if (!hit) return;
  const refs = groupRefs(editor);
  const others = refs.filter(({id}) => id !== hit.id);
  selectGroup(editor, others.length < refs.length ? others : [...refs, hit]);
}

/** One undo step. The objects that it gives are then the selected ones. */
export function changeGroup(
  editor: Editor,
  change: (plan: Plan, refs: ObjectRef[]) => {plan: Plan; refs: ObjectRef[]},
): void {
  const before = groupRefs(editor);
  if (before.length === 0) return;
  attempt(editor, () => {
    const {plan, refs} = change(editor.project.getState().plan, before);
    carryOut(editor, {kind: 'change', plan, select: null});
    selectGroup(editor, refs);
  });
}

/** A drag from a selected object moves them all. Any other draws a lasso. */
export function dragInGroup(editor: Editor, down: MapTouch): MapDrag {
  const {plan} = editor.project.getState();
  const refs = groupRefs(editor);
  let shown = groupOf(editor)!;
  // A key may close the sheet, delete or undo under a finger that is still down.
  const isLive = (): boolean => groupOf(editor) === shown;
  function show(during: Partial<GroupTask>): void {
    if (!isLive()) return;
    shown = {kind: 'group', refs, ...during};
    editor.store.setState({task: shown});
  }
  const cancel = (): void => show({});

  if (topmost(onlyThese(plan, refs), down)) {
    const moved = (from: Plan, {position}: MapTouch): Plan =>
      moveObjects(from, refs, down.position, position);
    return {
      cancel,
      move: touch => show({preview: carryAlong(plan, moved(plan, touch))}),
      end(touch) {
        if (!isLive()) return;
        cancel();
        changeGroup(editor, now => ({plan: moved(now, touch), refs}));
      },
    };
  }

  let lasso = [down.position];
  return {
    cancel,
    move({position}) {
      lasso = [...lasso, position];
      show({lasso});
    },
    end() {
      if (!isLive()) return;
      const held = new Set(refs.map(({id}) => id));
      const caught = objectsWithin(plan, lasso).filter(({id}) => !held.has(id));
      selectGroup(editor, [...refs, ...caught]);
    },
  };
}

export function duplicateGroup(editor: Editor): void {
  const view = editor.map.current?.viewport();
  if (!view) return;
  const clearM = COPY_CLEARANCE_PIXELS * view.metresPerPixel;
  changeGroup(editor, (plan, refs) => duplicateObjects(plan, refs, clearM));
  const {plan} = editor.project.getState();
  editor.map.current?.reveal(planPositions(onlyThese(plan, groupRefs(editor))));
}

export function deleteGroup(editor: Editor): void {
  const {store, project, intl} = editor;
  const {plan} = project.getState();
  const refs = groupRefs(editor);
  if (refs.length === 0) return;
  const names = refs.map(ref => objectName(intl, plan, ref));
  attempt(editor, () => {
    const rest = removeObjects(plan, refs);
    carryOut(editor, {kind: 'change', plan: rest, select: null});
    store.setState({toast: {deleted: listNames(intl, names, MOST_NAMES)}});
  });
}
