import {useIntl} from 'react-intl';

import {namedApart} from '../../../core/plan/copies';
import type {Plan} from '../../../core/plan/records';
import {useGoToProject} from '../../hooks/useGoToProject';
import {useLibrary} from '../../hooks/useLibrary';

/** Stores a project, under a name that no other has, and then opens it. */
export function useSaveProject(): (plan: Plan) => Promise<void> {
  const intl = useIntl();
  const library = useLibrary();
  const goToProject = useGoToProject();
  return async plan => {
    const added = await library.addProject(namedApart(intl, plan, library));
    await goToProject(added.project.id);
  };
}
