import type {Plan} from '../../../core/plan/records';
import {useGoToProject} from '../../hooks/useGoToProject';
import {useLibrary} from '../../hooks/useLibrary';

/** Adds a project to the list, and opens it. */
export function useSaveProject(): (plan: Plan) => Promise<void> {
  const addProject = useLibrary(library => library.addProject);
  const goToProject = useGoToProject();
  return plan => goToProject(addProject(plan).project.id);
}
