import type {Outcome} from '../../../../core/editing/outcome';
import {PlanProblem} from '../../../../core/plan/problem';
import type {ObjectRef, Position} from '../../../../core/plan/records';
import {hasDraft, IDLE, type Editor} from './editorStore';

export function select(
  {store}: Editor,
  selection: ObjectRef | null,
  at?: Position,
): void {
  store.setState({...IDLE, selection, keepInView: selection && {at}});
}

/** Saves a change, or asks a question. Throws when the plan refuses it. */
export function carryOut(editor: Editor, outcome: Outcome): void {
  if (outcome?.kind !== 'change') {
    editor.store.setState({prompt: outcome});
    return;
  }
  // The camera may have come to rest, and been saved, since a question was put.
  const problem = editor.project
    .getState()
    .edit(plan =>
      plan === outcome.plan ? plan : {...outcome.plan, project: plan.project},
    );
  if (problem) throw problem;
  select(editor, outcome.select);
}

/** Runs an edit. If it is refused, says why and gives false. */
export function attempt({store}: Editor, work: () => void): boolean {
  try {
    store.setState({toast: null});
    work();
    return true;
  } catch (problem) {
    if (!(problem instanceof PlanProblem)) throw problem;
    store.setState({toast: {problem}});
    return false;
  }
}

/** Goes ahead, but first asks if that would drop a half-drawn shape. */
export function leaveDraft({store}: Editor, proceed: () => void): void {
  if (!hasDraft(store.getState())) return proceed();
  store.setState({prompt: {kind: 'discard', proceed}});
}
