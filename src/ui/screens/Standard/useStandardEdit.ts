import {checkStandard} from '../../../core/plan/validate';
import {useServices} from '../../contexts/ServicesContext';
import {useLibrary} from '../../hooks/useLibrary';
import {
  useProjectStandard,
  type StandardEdit,
} from '../../hooks/useProjectStandard';

/** The shared standard with this id, or without one the open project's. */
export function useStandardEdit(standardId?: string): StandardEdit {
  const {library} = useServices();
  const ofProject = useProjectStandard();
  const shared = useLibrary(({standards}) =>
    standards.find(({id}) => id === standardId),
  );
  if (standardId === undefined) return ofProject;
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
