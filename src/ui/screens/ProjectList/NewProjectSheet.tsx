import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {newPlan} from '../../../core/plan/create';
import {NameSheet} from '../../components/NameSheet';
import {useDefaultStandard} from '../../hooks/useDefaultStandard';
import {useLibrary} from '../../hooks/useLibrary';

const m = defineMessages({
  title: {id: 'newProject.title', defaultMessage: 'New project'},
  create: {id: 'newProject.create', defaultMessage: 'Create'},
  baseline: {id: 'newProject.baseline', defaultMessage: 'Baseline'},
});

type Props = {onCreated: (projectId: string) => void; onClose: () => void};

export function NewProjectSheet({onCreated, onClose}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const addProject = useLibrary(library => library.addProject);
  const standard = useDefaultStandard();

  function create(name: string): void {
    const plan = addProject(newPlan(name, standard, formatMessage(m.baseline)));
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
