import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {checkNameIsFree} from '../../../core/plan/copies';
import {ZONE_TYPES} from '../../../core/plan/records';
import {usesStandard} from '../../../core/plan/summary';
import {
  plainStandardName,
  reservedNames,
} from '../../../core/text/standardName';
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
import {useStandardEdit} from './useStandardEdit';

const m = defineMessages({
  users: {
    id: 'standard.users',
    defaultMessage:
      '{count, plural, =0 {No project uses this standard yet.} one {A change here recalculates the project that uses this standard.} other {A change here recalculates all # projects that use this standard.}}',
  },
  own: {
    id: 'standard.own',
    defaultMessage:
      'This is the open project’s own standard. A change here recalculates that project alone. Duplicate it to use it in others.',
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
  const {standards, projects} = useLibrary();
  const {standard, change} = useStandardEdit(route.params.standardId);
  // It has just been deleted, and the screen is closing.
  if (!standard) return null;

  const count = projects.filter(project =>
    usesStandard(project, standard),
  ).length;
  // A project's own standard is marked as such wherever it is listed with others.
  const reserved = standard.projectId
    ? []
    : reservedNames(intl, standards, standard);

  return (
    <Screen key={standard.id}>
      <Section>
        <Notice
          message={formatMessage(standard.projectId ? m.own : m.users, {count})}
        />
        <TextField
          label={formatMessage(terms.name)}
          rule="name"
          value={plainStandardName(intl, standard)}
          onChange={(name, step) =>
            (step.isTakenBack ? null : checkNameIsFree(name, reserved)) ??
            change({name}, step)
          }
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
            onChange={(policies, step) => change({policies}, step)}
          />
        ))}
      </Section>
      <StandardActions standard={standard} isInUse={count > 0} />
    </Screen>
  );
}
