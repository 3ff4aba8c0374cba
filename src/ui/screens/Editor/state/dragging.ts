import {carryAlong} from '../../../../core/editing/carryAlong';
import {dragGap, handlesOfGap} from '../../../../core/editing/dragGap';
import {dragHandle} from '../../../../core/editing/dragHandle';
import {findGap} from '../../../../core/editing/gap';
import {handleGrabbed, type Handle} from '../../../../core/editing/handles';
import {unsnapped} from '../../../../core/editing/snapping';
import {putRecord} from '../../../../core/plan/edits';
import {PlanProblem} from '../../../../core/plan/problem';
import type {Plan, Position} from '../../../../core/plan/records';
import {checkRecord} from '../../../../core/plan/validate';
import type {MapDrag, MapTouch} from '../../../map/types';
import type {Drag, Editor} from './editorStore';
import {attempt} from './outcomes';
import {HANDLE_PIXELS, SNAP_PIXELS} from './reach';
import {reshape, selectedObject} from './selecting';
import {visibleHandles} from './visibleHandles';

/** What can be dragged, what a drag to a place would give, and how that is saved. */
type Draggable = {
  handles: Handle[];
  tryAt: (handle: Handle, to: Position) => Omit<Drag, 'handle'>;
  drop: (drag: Omit<Drag, 'handle'>) => void;
};

function objectInHand(editor: Editor, plan: Plan, down: MapTouch): Draggable {
  const object = selectedObject(editor)!;
  const {list} = editor.store.getState().selection!;
  const reachM = editor.snapping
    ? SNAP_PIXELS[down.pointer] * down.viewport.metresPerPixel
    : 0;
  return {
    handles: visibleHandles(object, down.viewport).filter(
      ({kind}) => kind !== 'length',
    ),
    tryAt(handle, to) {
      const dragged = dragHandle(plan, object, handle, to, reachM);
      const problem = checkRecord(list, dragged.object);
      const preview = problem
        ? null
        : carryAlong(plan, putRecord(plan, list, dragged.object));
      return {...dragged, problem, preview};
    },
    drop: drag => reshape(editor, () => drag.object),
  };
}

function gapInHand(
  editor: Editor,
  plan: Plan,
  down: MapTouch,
): Draggable | undefined {
  const gap = findGap(plan, editor.store.getState().selection);
  if (!gap) return undefined;
  return {
    handles: handlesOfGap(gap, down.viewport.metresPerPixel),
    tryAt(handle, to) {
      const held = {object: gap.barrier, snap: unsnapped(to)};
      try {
        const preview = dragGap(plan, gap, handle, to);
        return {...held, problem: null, preview};
      } catch (problem) {
        if (!(problem instanceof PlanProblem)) throw problem;
        return {...held, problem, preview: null};
      }
    },
    drop({problem, preview}) {
      editor.store.setState({keepInView: null});
      attempt(editor, () => {
        const {edit} = editor.project.getState();
        const refusal =
          problem ?? edit(({project}) => ({...preview!, project}));
        if (refusal) throw refusal;
      });
    },
  };
}

/** Claims a drag that starts on a handle. Nothing is saved until it ends. */
export function dragToReshape(editor: Editor, down: MapTouch): MapDrag | null {
  const {store, project} = editor;
  const {metresPerPixel, toScreen} = down.viewport;
  const object = selectedObject(editor);
  if (!object) return null;
  const {plan} = project.getState();
  const {handles, tryAt, drop} =
    gapInHand(editor, plan, down) ?? objectInHand(editor, plan, down);
  const reachM = HANDLE_PIXELS[down.pointer] * metresPerPixel;
  const handle = handleGrabbed(handles, down.position, reachM);
  if (!handle) return null;

  // The handle keeps its offset from the finger, so that it never jumps.
  const from = toScreen(handle.at);
  // A key may close the sheet or undo under a finger that is still down.
  const isLive = (): boolean => selectedObject(editor) === object;
  const cancel = (): void => store.setState({drag: null});

  const dragTo = ({point, viewport}: MapTouch): Omit<Drag, 'handle'> =>
    tryAt(
      handle,
      viewport.toPosition({
        x: from.x + point.x - down.point.x,
        y: from.y + point.y - down.point.y,
      }),
    );

  return {
    cancel,
    move(touch) {
      if (!isLive()) return cancel();
      const drag = dragTo(touch);
      const preview = drag.preview ?? store.getState().drag?.preview ?? null;
      store.setState({drag: {...drag, handle, preview}});
    },
    end(touch) {
      if (isLive()) drop(dragTo(touch));
      cancel();
    },
  };
}
