import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {
  checkNameIsFree,
  copyOfPlan,
  nameOfCopy,
} from '../../../core/plan/copies';
import {editedNow} from '../../../core/plan/edits';
import type {ProjectSummary} from '../../../core/plan/summary';
import {actionWords} from '../../../core/text/words';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {NameSheet} from '../../components/NameSheet';
import {Sheet} from '../../components/Sheet';
import {useLibrary} from '../../hooks/useLibrary';

const m = defineMessages({
  rename: {id: 'projects.rename', defaultMessage: 'Rename project'},
  confirm: {id: 'projects.confirmDelete', defaultMessage: 'Delete “{name}”?'},
  warning: {
    id: 'projects.deleteWarning',
    defaultMessage:
      'Its zones, exits and scenarios go with it. This cannot be undone.',
  },
});

type Props = {
  project: ProjectSummary;
  onError: (error: unknown) => void;
  onClose: () => void;
};

export function ProjectMenu({
  project: {id, name},
  onError,
  onClose,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const library = useLibrary();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  async function rename(newName: string): Promise<void> {
    const others = library.projects.filter(other => other.id !== id);
    const problem = checkNameIsFree(newName, others);
    if (problem) throw problem;
    const plan = await library.loadPlan(id);
    library.savePlan(editedNow(plan, {name: newName}));
    onClose();
  }

  async function duplicate(): Promise<void> {
    onClose();
    const plan = await library.loadPlan(id);
    const copy = copyOfPlan(plan, nameOfCopy(intl, name, library.projects));
    await library.addProject(
      editedNow(copy, {createdAt: new Date().toISOString()}),
    );
  }

  if (step === 'rename') {
    return (
      <NameSheet
        title={formatMessage(m.rename)}
        initialName={name}
        rule="projectName"
        onSubmit={rename}
        onClose={onClose}
      />
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmSheet
        danger
        title={formatMessage(m.confirm, {name})}
        message={formatMessage(m.warning)}
        confirmLabel={formatMessage(actionWords.delete)}
        onConfirm={() => {
          library.deleteProject(id);
          onClose();
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet flush title={name} onClose={onClose}>
      <ListRow
        compact
        icon="edit"
        title={formatMessage(actionWords.rename)}
        onPress={() => setStep('rename')}
      />
      <ListRow
        compact
        icon="content-copy"
        title={formatMessage(actionWords.duplicate)}
        onPress={() => duplicate().catch(onError)}
      />
      <ListRow
        compact
        danger
        icon="delete"
        title={formatMessage(actionWords.delete)}
        onPress={() => setStep('delete')}
      />
    </Sheet>
  );
}
