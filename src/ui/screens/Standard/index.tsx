import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import type {PlanProblem} from '../../../core/plan/problem';
import {ZONE_TYPES, type Standard} from '../../../core/plan/records';
import {usesStandard} from '../../../core/plan/summary';
import {checkStandard} from '../../../core/plan/validate';
import {standardName} from '../../../core/text/standardName';
import {terms} from '../../../core/text/words';
import {EvacuationFields} from '../../components/EvacuationFields';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {TextField} from '../../components/TextField';
import {useLibrary} from '../../hooks/useLibrary';
import type {ScreenProps} from '../../navigation/routes';
import {DensityFields} from './DensityFields';
import {PolicyFields} from './PolicyFields';
import {StandardActions} from './StandardActions';

const m = defineMessages({
  users: {
    id: 'standard.users',
    defaultMessage:
      '{count, plural, =0 {No project uses this standard yet.} one {A change here recalculates the project that uses this standard.} other {A change here recalculates all # projects that use this standard.}}',
  },
  policies: {id: 'standard.policies', defaultMessage: 'Zone policies'},
  policiesNote: {
    id: 'standard.policiesNote',
    defaultMessage: 'A policy replaces the densities above for a type of zone.',
  },
});

export function StandardScreen({
  route,
}: ScreenProps<'Standard'>): ReactElement | null {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {standards, projects, saveStandard} = useLibrary();
  const standard = standards.find(({id}) => id === route.params.standardId);
  // It has just been deleted, and the screen is closing.
  if (!standard) return null;

  const count = projects.filter(project =>
    usesStandard(project, standard),
  ).length;
  const change = (changes: Partial<Standard>): PlanProblem | null => {
    const changed = {...standard, ...changes};
    const problem = checkStandard(changed);
    if (!problem) saveStandard(changed);
    return problem;
  };

  return (
    <Screen key={standard.id}>
      <Section>
        <Notice message={formatMessage(m.users, {count})} />
        <TextField
          label={formatMessage(terms.name)}
          rule="name"
          value={standardName(intl, standard)}
          onChange={name => change({name})}
        />
        <DensityFields densities={standard} onChange={change} />
      </Section>
      <Section title={formatMessage(terms.evacuation)}>
        <EvacuationFields standard={standard} onChange={change} />
      </Section>
      <Section
        flush
        title={formatMessage(m.policies)}
        note={formatMessage(m.policiesNote)}>
        {ZONE_TYPES.map(type => (
          <PolicyFields
            key={type}
            type={type}
            standard={standard}
            onChange={policies => change({policies})}
          />
        ))}
      </Section>
      <StandardActions standard={standard} isInUse={count > 0} />
    </Screen>
  );
}
