import {onlyThese} from '../../../../core/editing/group';
import type {AreaObject} from '../../../../core/editing/objects';
import {metresBetween} from '../../../../core/editing/paths';
import {
  edgeGuide,
  layRow,
  type Guide,
  type Row,
  type RowSettings,
} from '../../../../core/editing/repeat';
import {snap} from '../../../../core/editing/snapping';
import {planPositions} from '../../../../core/geometry/objectGeometry';
import {createMemo} from '../../../../core/memo';
import {findRecord} from '../../../../core/plan/edits';
import {PlanProblem} from '../../../../core/plan/problem';
import type {Plan, Position} from '../../../../core/plan/records';
import type {MapDrag, MapTouch} from '../../../map/types';
import {IDLE, type Editor, type RowTask} from './editorStore';
import {attempt, carryOut} from './outcomes';
import {SELECT_PIXELS, SNAP_PIXELS} from './reach';

const FIRST_SETTINGS: RowSettings = {
  count: null,
  spacingM: 1,
  sideSteps: 0,
  quarterTurns: 0,
};
/** A shorter line has no direction to speak of. */
const SHORTEST_LINE_PIXELS = 16;

export function startRow({store}: Editor): void {
  const source = store.getState().selection;
  if (!source) return;
  const task: RowTask = {kind: 'row', source, settings: FIRST_SETTINGS};
  store.setState({...IDLE, task, toast: null});
}

function rowTaskOf({store}: Editor): RowTask | null {
  const {task} = store.getState();
  return task?.kind === 'row' ? task : null;
}

function update(editor: Editor, changes: Partial<RowTask>): void {
  const task = rowTaskOf(editor);
  if (task) editor.store.setState({task: {...task, ...changes}});
}

const rows = createMemo<Row | PlanProblem>();

/** The row as it would be added, or why it cannot be. Null until it has a guide. */
export function rowFor(plan: Plan, task: RowTask): Row | PlanProblem | null {
  const {source, guide, settings} = task;
  if (!guide || !findRecord(plan, source.list, source.id)) return null;
  return rows.get([plan, task], () => {
    try {
      return layRow(plan, source, guide, settings);
    } catch (problem) {
      if (problem instanceof PlanProblem) return problem;
      throw problem;
    }
  });
}

function currentRow(editor: Editor): Row | null {
  const task = rowTaskOf(editor);
  const row = task && rowFor(editor.project.getState().plan, task);
  return row instanceof PlanProblem ? null : row;
}

function revealRow(editor: Editor): void {
  const row = currentRow(editor);
  if (!row) return;
  editor.map.current?.reveal(planPositions(onlyThese(row.plan, row.refs)));
}

export function adjustRow(editor: Editor, changes: Partial<RowSettings>): void {
  const task = rowTaskOf(editor);
  if (!task) return;
  update(editor, {settings: {...task.settings, ...changes}});
  revealRow(editor);
}

function aimed(editor: Editor, touch: MapTouch): Position {
  if (!editor.snapping) return touch.position;
  return snap(editor.project.getState().plan, touch.position, {
    reachM: SNAP_PIXELS[touch.pointer] * touch.viewport.metresPerPixel,
    target: 'outline',
    ignoreId: rowTaskOf(editor)?.source.id,
  }).at;
}

function drawnGuide(
  editor: Editor,
  from: Position,
  touch: MapTouch,
): Guide | undefined {
  const to = aimed(editor, touch);
  const pixels = metresBetween(from, to) / touch.viewport.metresPerPixel;
  if (pixels < SHORTEST_LINE_PIXELS) return undefined;
  return {line: [from, to], halfWidthM: 0, isDrawn: true};
}

/** A tap picks an edge. On open ground it starts a line, which the next tap ends. */
export function tapForGuide(editor: Editor, touch: MapTouch): void {
  const {source, start} = rowTaskOf(editor)!;
  const {plan} = editor.project.getState();
  const guide = start
    ? drawnGuide(editor, start, touch)
    : edgeGuide(
        plan,
        findRecord(plan, source.list, source.id) as AreaObject,
        touch.position,
        SELECT_PIXELS[touch.pointer] * touch.viewport.metresPerPixel,
      );
  if (guide) update(editor, {guide, start: undefined});
  else update(editor, {guide: undefined, start: start ?? touch.position});
  revealRow(editor);
}

export function dragForGuide(editor: Editor, down: MapTouch): MapDrag {
  const {guide, start} = rowTaskOf(editor)!;
  const from = aimed(editor, down);
  const move = (touch: MapTouch): void =>
    update(editor, {guide: drawnGuide(editor, from, touch), start: undefined});
  return {move, end: move, cancel: () => update(editor, {guide, start})};
}

export const clearGuide = (editor: Editor): void =>
  update(editor, {guide: undefined, start: undefined});

/** The original is selected again, ready for another row. */
export function addRow(editor: Editor): void {
  const row = currentRow(editor);
  if (!row) return;
  const select = rowTaskOf(editor)!.source;
  attempt(editor, () =>
    carryOut(editor, {kind: 'change', plan: row.plan, select}),
  );
}
