import {useNavigationState} from '@react-navigation/native';
import {useRef, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';

import {withStandard} from '../../core/plan/copies';
import type {PlanProblem} from '../../core/plan/problem';
import type {Standard} from '../../core/plan/records';
import {useServices} from '../contexts/ServicesContext';
import type {EditStep} from '../state/projectStore';

export type ChangeOf<Value> = (
  value: Value,
  step?: EditStep,
) => PlanProblem | null;

export type StandardEdit = {
  standard: Standard | undefined;
  change: ChangeOf<Partial<Standard>>;
};

const NEVER = () => (): void => {};

/** The standard of the project in the editor. A change is an undo step, and gives the project its own copy. */
export function useProjectStandard(): StandardEdit {
  const store = useStore(useServices().current, ({project}) => project?.store);
  const isEditing = useNavigationState(({routes}) =>
    routes.some(({name}) => name === 'Editor'),
  );
  const standard = useSyncExternalStore(
    store?.subscribe ?? NEVER,
    () => store?.getState().plan.standard,
  );
  const typing = useRef<{mergeKey?: string; from: Standard; to: Standard}>(
    null,
  );

  function change(
    changes: Partial<Standard>,
    step?: EditStep,
  ): PlanProblem | null {
    const {plan, edit} = store!.getState();
    // Each keystroke starts from the standard before the typing, so that a
    // value that is put back leaves the project on the shared one.
    const last = typing.current;
    const goesOn =
      step && last?.mergeKey === step.mergeKey && last.to === plan.standard;
    const from = goesOn ? last.from : plan.standard;
    const problem = edit(now => withStandard(now, {...from, ...changes}), step);
    const to = store!.getState().plan.standard;
    typing.current = {mergeKey: step?.mergeKey, from, to};
    return problem;
  }

  return {standard: isEditing ? standard : undefined, change};
}
