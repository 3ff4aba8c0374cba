import {dragHandle} from '../../../../core/editing/dragHandle';
import {handleAt} from '../../../../core/editing/handles';
import {putRecord} from '../../../../core/plan/edits';
import {checkRecord} from '../../../../core/plan/validate';
import type {MapDrag, MapTouch} from '../../../map/types';
import type {Editor} from './editorStore';
import {HANDLE_PIXELS, SNAP_PIXELS} from './reach';
import {reshape, selectedObject} from './selecting';
import {visibleHandles} from './visibleHandles';

/** Claims a drag that starts on a handle. Nothing is saved until it ends. */
export function dragToReshape(editor: Editor, down: MapTouch): MapDrag | null {
  const {store, project, snapping} = editor;
  const {metresPerPixel, toScreen} = down.viewport;
  const object = selectedObject(editor);
  if (!object) return null;
  const handle = handleAt(
    visibleHandles(object, down.viewport).filter(({kind}) => kind !== 'length'),
    down.position,
    HANDLE_PIXELS[down.pointer] * metresPerPixel,
  );
  if (!handle) return null;

  const {plan} = project.getState();
  const {list} = store.getState().selection!;
  const reachM = snapping ? SNAP_PIXELS[down.pointer] * metresPerPixel : 0;
  // The handle keeps its offset from the finger, so that it never jumps.
  const from = toScreen(handle.at);
  // A key may close the sheet or undo under a finger that is still down.
  const isLive = (): boolean => selectedObject(editor) === object;
  const cancel = (): void => store.setState({drag: null});

  const dragTo = ({point, viewport}: MapTouch): ReturnType<typeof dragHandle> =>
    dragHandle(
      plan,
      object,
      handle,
      viewport.toPosition({
        x: from.x + point.x - down.point.x,
        y: from.y + point.y - down.point.y,
      }),
      reachM,
    );

  return {
    cancel,
    move(touch) {
      if (!isLive()) return cancel();
      const dragged = dragTo(touch);
      const problem = checkRecord(list, dragged.object);
      const preview = problem
        ? (store.getState().drag?.preview ?? null)
        : putRecord(plan, list, dragged.object);
      store.setState({drag: {...dragged, handle, problem, preview}});
    },
    end(touch) {
      if (isLive()) reshape(editor, () => dragTo(touch).object);
      cancel();
    },
  };
}
