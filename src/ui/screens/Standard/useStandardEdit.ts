import {withStandard} from '../../../core/plan/copies';
import type {PlanProblem} from '../../../core/plan/problem';
import type {Standard} from '../../../core/plan/records';
import {checkStandard} from '../../../core/plan/validate';
import {useServices} from '../../contexts/ServicesContext';
import {useLibrary} from '../../hooks/useLibrary';
import {useOwnStandard} from '../../hooks/useOwnStandard';
import type {EditStep} from '../../state/projectStore';

export type ChangeOf<Value> = (
  value: Value,
  step?: EditStep,
) => PlanProblem | null;

/** A shared standard, or the open project's own, whose changes are undo steps. */
export function useStandardEdit(standardId: string): {
  standard: Standard | undefined;
  change: ChangeOf<Partial<Standard>>;
} {
  const {current, library} = useServices();
  const own = useOwnStandard();
  const shared = useLibrary(({standards}) =>
    standards.find(({id}) => id === standardId),
  );

  if (own?.id === standardId) {
    const {edit} = current.getState().project!.store.getState();
    return {
      standard: own,
      change: (changes, step) =>
        edit(plan => withStandard(plan, {...plan.standard, ...changes}), step),
    };
  }
  return {
    standard: shared,
    change(changes) {
      const changed = {...shared!, ...changes};
      const problem = checkStandard(changed);
      if (!problem) library.getState().saveStandard(changed);
      return problem;
    },
  };
}
