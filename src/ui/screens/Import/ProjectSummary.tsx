import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import type {Plan} from '../../../core/plan/records';
import {standardName} from '../../../core/text/standardName';
import {terms} from '../../../core/text/words';
import {FigureRow} from '../../components/FigureRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useLibrary} from '../../hooks/useLibrary';
import {ImportButton} from './ImportButton';
import {ObjectCounts} from './ObjectCounts';
import {useSaveProject} from './useSaveProject';

const m = defineMessages({
  scenarios: {id: 'import.scenarios', defaultMessage: 'Scenarios'},
  copy: {
    id: 'import.copy',
    defaultMessage:
      'This project is already on the device. It stays as it is, and the file comes in as a copy.',
  },
});

export function ProjectSummary({plan}: {plan: Plan}): ReactElement {
  const intl = useIntl();
  const {formatMessage, formatNumber} = intl;
  const saveProject = useSaveProject();
  const projects = useLibrary(library => library.projects);
  // Asked once: the answer changes as soon as the project is saved.
  const [isCopy] = useState(() =>
    projects.some(({id}) => id === plan.project.id),
  );

  return (
    <Screen dock={<ImportButton save={() => saveProject(plan)} />}>
      <Section>
        <Text variant="heading">{plan.project.name}</Text>
        {isCopy && <Notice message={formatMessage(m.copy)} />}
      </Section>
      <ObjectCounts lists={plan}>
        <FigureRow
          label={formatMessage(m.scenarios)}
          value={formatNumber(plan.scenarios.length)}
        />
        <FigureRow
          label={formatMessage(terms.standard)}
          value={standardName(intl, plan.standard)}
        />
      </ObjectCounts>
    </Screen>
  );
}
