import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {checkNameIsFree} from '../../../core/plan/copies';
import {newId} from '../../../core/plan/create';
import type {Standard} from '../../../core/plan/records';
import {DEFAULT_STANDARD} from '../../../core/plan/standards';
import {describeStandard} from '../../../core/text/describeStandard';
import {reservedNames, standardName} from '../../../core/text/standardName';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {NameSheet} from '../../components/NameSheet';
import {Section} from '../../components/Section';
import {usePreferences} from '../../contexts/PreferencesContext';
import {useProjectStandard} from '../../hooks/useProjectStandard';
import {useDefaultStandard} from '../../hooks/useDefaultStandard';
import {useFormatter} from '../../hooks/useFormatter';
import {useLibrary} from '../../hooks/useLibrary';

const m = defineMessages({
  title: {id: 'settings.standards', defaultMessage: 'Occupancy standards'},
  note: {
    id: 'settings.standardsNote',
    defaultMessage: 'Choose the one that new projects start with.',
  },
  edit: {id: 'settings.editStandard', defaultMessage: 'Edit {name}'},
  own: {
    id: 'settings.ownStandard',
    defaultMessage: 'Only for the open project',
  },
  add: {id: 'settings.addStandard', defaultMessage: 'Add a standard'},
});

export function StandardList(): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const {navigate} = useNavigation();
  const {standards, saveStandard} = useLibrary();
  const set = usePreferences(preferences => preferences.set);
  const {standard: own} = useProjectStandard();
  const chosen = useDefaultStandard();
  const [isAdding, setIsAdding] = useState(false);

  function add(name: string): void {
    const problem = checkNameIsFree(
      name,
      reservedNames(format.intl, standards),
    );
    if (problem) throw problem;
    const id = newId();
    saveStandard({...DEFAULT_STANDARD, id, name});
    setIsAdding(false);
    navigate('Standard', {standardId: id});
  }

  const editButton = (standard: Standard): ReactElement => (
    <IconButton
      icon="edit"
      label={formatMessage(m.edit, {name: standardName(format.intl, standard)})}
      onPress={() =>
        navigate(
          'Standard',
          standard.projectId ? {} : {standardId: standard.id},
        )
      }
    />
  );

  return (
    <Section flush title={formatMessage(m.title)} note={formatMessage(m.note)}>
      {standards.map(standard => (
        <ListRow
          key={standard.id}
          compact
          title={standardName(format.intl, standard)}
          subtitle={describeStandard(format, standard)}
          selected={standard === chosen}
          onPress={() => set({defaultStandardId: standard.id})}
          trailing={editButton(standard)}
        />
      ))}
      {own?.projectId && (
        <ListRow
          compact
          icon="map"
          title={standardName(format.intl, own)}
          subtitle={`${describeStandard(format, own)}\n${formatMessage(m.own)}`}
          trailing={editButton(own)}
        />
      )}
      <ListRow
        compact
        icon="add"
        title={formatMessage(m.add)}
        onPress={() => setIsAdding(true)}
      />
      <NameSheet
        visible={isAdding}
        title={formatMessage(m.add)}
        onSubmit={add}
        onClose={() => setIsAdding(false)}
      />
    </Section>
  );
}
