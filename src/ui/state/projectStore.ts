import {createStore, type StoreApi} from 'zustand';

import {followStandard, settleStandard} from '../../core/plan/copies';
import {editedNow, type Edit} from '../../core/plan/edits';
import type {PlanProblem} from '../../core/plan/problem';
import type {LatLng, Plan} from '../../core/plan/records';
import {checkEdit} from '../../core/plan/validate';
import type {SaveState, WriteQueue} from '../../device/storage/writeQueue';
import type {Library} from './library';

export const UNDO_DEPTH = 100;

export type ProjectState = {
  plan: Plan;
  canUndo: boolean;
  canRedo: boolean;
  saveState: SaveState;
  /**
   * Saves the edit, or refuses it and returns why. Edits in a row that share a
   * `mergeKey` are one undo step.
   */
  edit(change: Edit, options?: {mergeKey?: string}): PlanProblem | null;
  undo(): void;
  redo(): void;
  /** Saved, but neither an undo step nor an edit date. */
  setView(centre: LatLng, zoom: number): void;
};

export type ProjectStore = StoreApi<ProjectState> & {close(): void};

export function createProjectStore(
  opened: Plan,
  library: StoreApi<Library>,
  queue: WriteQueue,
): ProjectStore {
  const past: Plan[] = [];
  const future: Plan[] = [];
  let lastMergeKey: string | undefined;

  const store = createStore<ProjectState>((set, get) => {
    function save(plan: Plan): void {
      library.getState().savePlan(plan);
      set({plan, canUndo: past.length > 0, canRedo: future.length > 0});
    }

    function travel(from: Plan[], to: Plan[]): void {
      const restored = from.pop();
      if (!restored) return;
      const {plan} = get();
      const {centre, zoom} = plan.project;
      to.push(plan);
      lastMergeKey = undefined;
      const {standards} = library.getState();
      save(editedNow(followStandard(restored, standards), {centre, zoom}));
    }

    return {
      plan: opened,
      canUndo: false,
      canRedo: false,
      ...queue.status.getState(),

      edit(change, {mergeKey} = {}) {
        const before = get().plan;
        const after = change(before);
        if (after === before) return null;
        const problem = checkEdit(before, after);
        if (problem) return problem;
        if (mergeKey === undefined || mergeKey !== lastMergeKey) {
          past.push(before);
          if (past.length > UNDO_DEPTH) past.shift();
        }
        lastMergeKey = mergeKey;
        future.length = 0;
        save(editedNow(settleStandard(after, library.getState().standards)));
        return null;
      },

      undo: () => travel(past, future),
      redo: () => travel(future, past),

      setView(centre, zoom) {
        const {plan} = get();
        const moved = {...plan, project: {...plan.project, centre, zoom}};
        if (!checkEdit(plan, moved)) save(moved);
      },
    };
  });

  const subscriptions = [
    queue.status.subscribe(status => store.setState(status)),
    library.subscribe(({standards}, before) => {
      if (standards === before.standards) return;
      store.setState(({plan}) => ({plan: followStandard(plan, standards)}));
    }),
  ];
  return {...store, close: () => subscriptions.forEach(stop => stop())};
}
