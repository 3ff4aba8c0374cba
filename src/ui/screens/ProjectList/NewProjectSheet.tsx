import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {checkNameIsFree} from '../../../core/plan/copies';
import {newPlan} from '../../../core/plan/create';
import {BASELINE_NAME} from '../../../core/plan/scenarios';
import type {Standard} from '../../../core/plan/records';
import {describeStandard} from '../../../core/text/describeStandard';
import {standardName} from '../../../core/text/standardName';
import {Choice} from '../../components/Choice';
import {NameSheet} from '../../components/NameSheet';
import {Text} from '../../components/Text';
import {useDefaultStandard} from '../../hooks/useDefaultStandard';
import {useFormatter} from '../../hooks/useFormatter';
import {useLibrary} from '../../hooks/useLibrary';

const m = defineMessages({
  title: {id: 'newProject.title', defaultMessage: 'New project'},
  create: {id: 'newProject.create', defaultMessage: 'Create'},
  kind: {id: 'newProject.kind', defaultMessage: 'Kind of event'},
  standard: {
    id: 'newProject.standard',
    defaultMessage: 'Checked against “{name}”: {values}',
  },
});

/** Short, so that all fit above the keyboard. */
const kinds = defineMessages({
  'planning-default': {id: 'newProject.general', defaultMessage: 'General'},
  'uk-sports-ground': {id: 'newProject.sports', defaultMessage: 'Sports (UK)'},
  'uk-marquee': {id: 'newProject.marquee', defaultMessage: 'Marquee (UK)'},
  'germany-open-air': {
    id: 'newProject.openAir',
    defaultMessage: 'Open air (Germany)',
  },
  'us-assembly': {id: 'newProject.assembly', defaultMessage: 'Assembly (US)'},
});

type Props = {onCreated: (projectId: string) => void; onClose: () => void};

export function NewProjectSheet({onCreated, onClose}: Props): ReactElement {
  const format = useFormatter();
  const {intl} = format;
  const {formatMessage} = intl;
  const {addProject, projects, standards} = useLibrary();
  const usual = useDefaultStandard();
  const [standard, setStandard] = useState(usual);

  const kindOf = (one: Standard): string =>
    one.id in kinds
      ? formatMessage(kinds[one.id as keyof typeof kinds])
      : standardName(intl, one);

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
      onClose={onClose}>
      <Choice
        label={formatMessage(m.kind)}
        options={standards.map(one => ({value: one.id, label: kindOf(one)}))}
        value={standard.id}
        onChange={id => setStandard(standards.find(one => one.id === id)!)}
      />
      <Text variant="note">
        {formatMessage(m.standard, {
          name: standardName(intl, standard),
          values: describeStandard(format, standard),
        })}
      </Text>
    </NameSheet>
  );
}
