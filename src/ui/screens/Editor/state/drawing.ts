import {defineMessages} from 'react-intl';

import {
  addPoint,
  aim,
  setLastLeg,
  type Aim,
} from '../../../../core/editing/draft';
import {metresBetween} from '../../../../core/editing/paths';
import type {Tool} from '../../../../core/editing/tools/tool';
import type {Position} from '../../../../core/plan/records';
import {actionWords, terms} from '../../../../core/text/words';
import type {MapDrag, MapTouch, Viewport} from '../../../map/types';
import {IDLE, type Editor} from './editorStore';
import {attempt, carryOut, leaveDraft} from './outcomes';
import {SNAP_PIXELS} from './reach';

const m = defineMessages({
  lastEdge: {id: 'editor.lastEdge', defaultMessage: 'Length of the last edge'},
});

export function chooseTool(editor: Editor, tool: Tool | null): void {
  leaveDraft(editor, () => editor.store.setState({...IDLE, tool, toast: null}));
}

/** Where the active tool would put a point that is aimed at `position`. */
export function aimAt(
  {store, project, snapping}: Editor,
  position: Position,
  by: keyof typeof SNAP_PIXELS,
  {metresPerPixel}: Viewport,
): Aim {
  const {tool, points} = store.getState();
  const reachM = SNAP_PIXELS[by] * metresPerPixel;
  const {plan} = project.getState();
  return aim(plan, tool!, points, position, {reachM, snapping});
}

/** On a refusal the draft stays as it is, to be mended. */
function complete(editor: Editor, points: Position[]): boolean {
  const {store, project, map, intl} = editor;
  const {tool} = store.getState();
  const {metresPerPixel} = map.current!.viewport()!;
  return attempt(editor, () => {
    const {plan} = project.getState();
    carryOut(
      editor,
      tool?.finish?.(plan, points, {intl, metresPerPixel}) ?? null,
    );
  });
}

export function finishDraft(editor: Editor): void {
  const {tool, points} = editor.store.getState();
  if (tool && !tool.finish) chooseTool(editor, null);
  else if (tool && points.length >= tool.minPoints) complete(editor, points);
}

function placePoint(
  editor: Editor,
  at: Aim,
  pointer: 'tap' | 'crosshair',
): void {
  const {tool, points} = editor.store.getState();
  if (!tool || tool.drag === 'trace') return;
  const next = addPoint(tool, points, at);
  editor.store.setState({pointer, lastSnap: at, toast: null});
  if (next.complete) complete(editor, next.points);
  else editor.store.setState({points: next.points});
}

/** A second click on the last point finishes the shape, as in any GIS. */
export function tapToDraw(
  editor: Editor,
  {position, pointer, viewport}: MapTouch,
): void {
  const {tool, points} = editor.store.getState();
  const isSecondClick =
    pointer === 'mouse' &&
    tool?.finish &&
    points.length >= tool.minPoints &&
    metresBetween(points.at(-1)!, position) <=
      SNAP_PIXELS.mouse * viewport.metresPerPixel;
  if (isSecondClick) finishDraft(editor);
  else placePoint(editor, aimAt(editor, position, pointer, viewport), 'tap');
}

export function placeAtCrosshair(editor: Editor): void {
  const view = editor.map.current?.viewport();
  if (!view) return;
  placePoint(
    editor,
    aimAt(editor, view.toPosition(view.focus), 'crosshair', view),
    'crosshair',
  );
}

export function takeBack({store}: Editor): void {
  store.setState(({points}) => ({
    points: points.slice(0, -1),
    lastSnap: null,
    toast: null,
  }));
}

export function askLastLeg({store}: Editor): void {
  const {points} = store.getState();
  store.setState({
    prompt: {
      kind: 'length',
      title: m.lastEdge,
      label: terms.length,
      action: actionWords.save,
      metres: metresBetween(points.at(-2)!, points.at(-1)!),
      answer(metres) {
        store.setState({
          points: setLastLeg(points, metres),
          pointer: 'tap',
          lastSnap: null,
        });
        return null;
      },
    },
  });
}

/** One finger draws a whole rectangle, circle or freehand shape. */
export function dragToDraw(editor: Editor, down: MapTouch): MapDrag | null {
  const {store} = editor;
  const {tool, points: before} = store.getState();
  if (!tool?.drag || before.length > 0) return null;
  const aimed = ({position, pointer, viewport}: MapTouch): Position =>
    aimAt(editor, position, pointer, viewport).at;
  let points = [aimed(down)];
  const cancel = (): void => store.setState({points: [], pointer: 'tap'});
  // Escape may close the tool under a finger that is still down.
  const isLive = (): boolean => store.getState().tool === tool;
  return {
    cancel,
    move(touch) {
      if (!isLive()) return;
      if (tool.drag === 'trace') points = [...points, touch.position];
      store.setState({
        points,
        pointer: {at: touch.position, by: touch.pointer},
      });
    },
    end(touch) {
      if (isLive()) complete(editor, [...points, aimed(touch)]);
      cancel();
    },
  };
}
