import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {checkNameIsFree} from '../../../core/plan/copies';
import {ZONE_TYPES} from '../../../core/plan/records';
import {usesStandard} from '../../../core/plan/summary';
import {documentOf} from '../../../core/text/describeStandard';
import {
  plainStandardName,
  reservedNames,
} from '../../../core/text/standardName';
import {terms} from '../../../core/text/words';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {StandardValueFields} from '../../components/StandardValueFields';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useLibrary} from '../../hooks/useLibrary';
import type {ScreenProps} from '../../navigation/routes';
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
  shared: {
    id: 'evacuation.sharedStandard',
    defaultMessage: 'Changing a value here gives this project its own copy.',
  },
  after: {
    id: 'standard.after',
    defaultMessage:
      'After {document}. Only the marked values come from it. Check its current edition.',
  },
  exits: {id: 'standard.exitRules', defaultMessage: 'Exit rules'},
  vehicles: {id: 'standard.vehicles', defaultMessage: 'Emergency vehicles'},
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
  const {standardId} = route.params;
  const isShared = standardId !== undefined;
  const {standard, change} = useStandardEdit(standardId);
  // It has just been deleted, and the screen is closing.
  if (!standard) return null;

  const count = projects.filter(project =>
    usesStandard(project, standard),
  ).length;
  // A project's own standard is marked as such wherever it is listed with others.
  const reserved = isShared ? reservedNames(intl, standards, standard) : [];
  const ofProject = standard.projectId ? m.own : m.shared;
  const document = documentOf(intl, standard);
  const fields = {standard, onChange: change, showsSources: true};

  return (
    <Screen key={standardId}>
      <Section>
        <Notice
          message={formatMessage(isShared ? m.users : ofProject, {count})}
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
        {document && (
          <Text variant="note">{formatMessage(m.after, {document})}</Text>
        )}
        <StandardValueFields group="crowd" {...fields} />
      </Section>
      <Section title={formatMessage(terms.evacuation)}>
        <StandardValueFields group="time" {...fields} />
      </Section>
      <Section title={formatMessage(m.exits)}>
        <StandardValueFields group="exits" {...fields} />
      </Section>
      <Section title={formatMessage(m.vehicles)}>
        <StandardValueFields group="vehicles" {...fields} />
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
      <StandardActions
        standard={standard}
        isShared={isShared}
        isInUse={count > 0}
      />
    </Screen>
  );
}
