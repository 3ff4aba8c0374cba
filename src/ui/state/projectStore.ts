import {createStore, type StoreApi} from 'zustand';

import {carryAlong} from '../../core/editing/carryAlong';
import {isSamePlan} from '../../core/plan/changes';
import {followStandard, settleStandard} from '../../core/plan/copies';
import {editedNow, type Edit} from '../../core/plan/edits';
import type {PlanProblem} from '../../core/plan/problem';
import type {LatLng, Plan} from '../../core/plan/records';
import {checkEdit} from '../../core/plan/validate';
import type {SaveState, WriteQueue} from '../../device/storage/writeQueue';
import type {Library} from './library';

export const UNDO_DEPTH = 100;

/** Edits in a row that share a `mergeKey` are one undo step. */
export type EditStep = {
  mergeKey: string;
  /** What was typed is refused: the step goes, as if it had never begun. */
  isTakenBack?: boolean;
};

export type PlanChange = {
  by: 'edit' | 'undo' | 'redo';
  before: Plan;
  after: Plan;
  /** A key of a field, which the next key may overtake. */
  isTyped: boolean;
};

export type ProjectState = {
  plan: Plan;
  lastChange: PlanChange | null;
  canUndo: boolean;
  canRedo: boolean;
  saveState: SaveState;
  /** Saves the edit with all that it carries along, or refuses it and returns why. One that changes nothing is no step. */
  edit(change: Edit, step?: EditStep): PlanProblem | null;
  undo(): void;
  redo(): void;
  /** Saved, but neither an undo step nor an edit date. */
  setView(centre: LatLng, zoom: number): void;
};

export type ProjectStore = StoreApi<ProjectState> & {close(): void};

/** The newest step, while more can be merged into it, and what it pushed out. */
type OpenStep = {
  mergeKey?: string;
  past: Plan[];
  future: Plan[];
  /** Before anything was carried along, so that the "2" of a typed "25" pushes no gate aside. */
  typed: Plan;
};

export function createProjectStore(
  opened: Plan,
  library: StoreApi<Library>,
  queue: WriteQueue,
): ProjectStore {
  let past: Plan[] = [];
  let future: Plan[] = [];
  let open: OpenStep | null = null;

  const store = createStore<ProjectState>((set, get) => {
    function save(plan: Plan, by?: PlanChange['by'], isTyped = false): void {
      library.getState().savePlan(plan);
      set({
        plan,
        canUndo: past.length > 0,
        canRedo: future.length > 0,
        ...(by && {lastChange: {by, before: get().plan, after: plan, isTyped}}),
      });
    }

    /** An earlier plan, with the map where it is and shared standards as they are. */
    function restored(earlier: Plan): Plan {
      const {centre, zoom} = get().plan.project;
      const plan = followStandard(earlier, library.getState().standards);
      return {...plan, project: {...plan.project, centre, zoom}};
    }

    function travel(by: 'undo' | 'redo'): void {
      const [from, to] = by === 'undo' ? [past, future] : [future, past];
      const earlier = from.pop();
      if (!earlier) return;
      to.push(get().plan);
      open = null;
      save(editedNow(restored(earlier)), by);
    }

    function dropStep(step: OpenStep): null {
      const start = past.at(-1)!;
      ({past, future} = step);
      open = null;
      save(restored(start), 'edit', true);
      return null;
    }

    return {
      plan: opened,
      lastChange: null,
      canUndo: false,
      canRedo: false,
      ...queue.status.getState(),

      edit(change, step) {
        const merged = step && open?.mergeKey === step.mergeKey ? open : null;
        if (merged && step?.isTakenBack) return dropStep(merged);
        const before = get().plan;
        const {project, standard} = before;
        const base = merged ? {...merged.typed, project, standard} : before;
        const typed = change(base);
        if (typed === base) return null;
        const refusal = checkEdit(base, typed);
        if (refusal) return refusal;
        const changed = carryAlong(merged ? past.at(-1)! : before, typed);
        const problem = changed === typed ? null : checkEdit(typed, changed);
        if (problem) return problem;
        const after = settleStandard(changed, library.getState().standards);
        if (isSamePlan(before, after)) return null;
        if (merged && isSamePlan(past.at(-1)!, after)) return dropStep(merged);
        if (merged) merged.typed = typed;
        else {
          open = {mergeKey: step?.mergeKey, past, future, typed};
          past = [...past, before].slice(-UNDO_DEPTH);
          future = [];
        }
        save(editedNow(after), 'edit', !!step);
        return null;
      },

      undo: () => travel('undo'),
      redo: () => travel('redo'),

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
