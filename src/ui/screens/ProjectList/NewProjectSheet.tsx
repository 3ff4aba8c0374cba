import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {checkNameIsFree} from '../../../core/plan/copies';
import {newPlan} from '../../../core/plan/create';
import {BASELINE_NAME} from '../../../core/plan/scenarios';
import {NameSheet} from '../../components/NameSheet';
import {useDefaultStandard} from '../../hooks/useDefaultStandard';
import {useLibrary} from '../../hooks/useLibrary';

const m = defineMessages({
  title: {id: 'newProject.title', defaultMessage: 'New project'},
  create: {id: 'newProject.create', defaultMessage: 'Create'},
});

type Props = {onCreated: (projectId: string) => void; onClose: () => void};

export function NewProjectSheet({onCreated, onClose}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {addProject, projects} = useLibrary();
  const standard = useDefaultStandard();

  async function create(name: string): Promise<void> {
    const problem = checkNameIsFree(name, projects);
    if (problem) throw problem;
    const plan = await addProject(newPlan(name, standard, BASELINE_NAME));
    onClose();
    onCreated(plan.project.id);
  }

  return (
    <NameSheet
      title={formatMessage(m.title)}
      submitLabel={formatMessage(m.create)}
      rule="projectName"
      onSubmit={create}
      onClose={onClose}
    />
  );
}
