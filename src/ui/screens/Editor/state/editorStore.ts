import {createStore, type StoreApi} from 'zustand';

import type {CornerRef} from '../../../../core/editing/corners';
import type {Dragged} from '../../../../core/editing/dragHandle';
import type {Handle} from '../../../../core/editing/handles';
import type {LengthQuestion, Question} from '../../../../core/editing/outcome';
import type {Guide, RowSettings} from '../../../../core/editing/repeat';
import type {Snap} from '../../../../core/editing/snapping';
import type {Tool} from '../../../../core/editing/tools/tool';
import type {PlanProblem} from '../../../../core/plan/problem';
import type {ObjectRef, Plan, Position} from '../../../../core/plan/records';
import type {TextIntl} from '../../../../core/text/formatter';
import type {PlanMapHandle} from '../../../map/types';
import type {ProjectState} from '../../../state/projectStore';

export type Prompt =
  | Question
  | LengthQuestion
  | {kind: 'pick'; refs: ObjectRef[]; at: Position}
  | {kind: 'discard'; proceed: () => void};

export type Toast = {problem: PlanProblem} | {deleted: string};

export type Drag = Dragged & {
  handle: Handle;
  /** Why letting go here would be refused. */
  problem: PlanProblem | null;
  /** The plan as of the last valid shape on the way. */
  preview: Plan | null;
};

/** Several objects are selected, or about to be. */
export type GroupTask = {
  kind: 'group';
  refs: ObjectRef[];
  lasso?: Position[];
  /** The plan while they are being dragged. */
  preview?: Plan;
};

/** Copies of one area are being laid in a row. */
export type RowTask = {
  kind: 'row';
  source: ObjectRef;
  settings: RowSettings;
  guide?: Guide;
  /** The first of the two taps that draw a guide. */
  start?: Position;
};

/** Work that has a sheet and gestures of its own, in place of a tool or a selection. */
export type Task = GroupTask | RowTask;

/** What is on the screen but not in the plan. None of it is saved. */
export type EditorState = {
  tool: Tool | null;
  /** The half-drawn shape. */
  points: Position[];
  /** Where the next point would come from; `tap` until the map is moved. */
  pointer: 'tap' | 'crosshair' | {at: Position; by: 'touch' | 'mouse'};
  /** What the last point was held to: a tap has no way to show it sooner. */
  lastSnap: Snap | null;
  task: Task | null;
  selection: ObjectRef | null;
  corner: CornerRef | null;
  /** What to keep clear of the sheet: a place, or else the whole selection. */
  keepInView: {
    at?: Position;
    centred?: boolean;
    /** From another screen: there is no view to glide from, and the sheet needs the frames. */
    isArrival?: boolean;
  } | null;
  drag: Drag | null;
  prompt: Prompt | null;
  toast: Toast | null;
  /** The finding that the user came here to see, until it is cleared or closed. */
  findingId: string | null;
};

export const IDLE: Omit<EditorState, 'toast' | 'findingId'> = {
  tool: null,
  points: [],
  pointer: 'crosshair',
  lastSnap: null,
  task: null,
  selection: null,
  corner: null,
  keepInView: null,
  drag: null,
  prompt: null,
};

/** Everything that a command or a gesture works on. */
export type Editor = {
  store: StoreApi<EditorState>;
  project: StoreApi<ProjectState>;
  map: {current: PlanMapHandle | null};
  intl: TextIntl;
  snapping: boolean;
};

export const createEditorStore = (): StoreApi<EditorState> =>
  createStore<EditorState>(() => ({...IDLE, toast: null, findingId: null}));

/** A measurement is not work that could be lost. */
export const hasDraft = ({tool, points}: EditorState): boolean =>
  Boolean(tool?.finish) && points.length > 0;
