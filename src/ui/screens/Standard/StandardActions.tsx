import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {nameOfCopy} from '../../../core/plan/copies';
import {newId} from '../../../core/plan/create';
import type {Standard} from '../../../core/plan/records';
import {SHIPPED_STANDARDS} from '../../../core/plan/standards';
import {
  plainStandardName,
  reservedNames,
  standardName,
} from '../../../core/text/standardName';
import {actionWords} from '../../../core/text/words';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useLibrary} from '../../hooks/useLibrary';

const m = defineMessages({
  reset: {id: 'standard.reset', defaultMessage: 'Reset'},
  resetNote: {
    id: 'standard.resetNote',
    defaultMessage: 'Back to the values that came with the app',
  },
  askReset: {id: 'standard.askReset', defaultMessage: 'Reset “{name}”?'},
  askDelete: {id: 'standard.askDelete', defaultMessage: 'Delete “{name}”?'},
  final: {id: 'standard.final', defaultMessage: 'This cannot be undone.'},
  inUse: {
    id: 'standard.inUse',
    defaultMessage:
      'First choose another standard in each project that uses it',
  },
});

type Props = {standard: Standard; isShared: boolean; isInUse: boolean};

/** A standard that ships can be reset; one of the user's can be deleted, but not a project's own. */
export function StandardActions({
  standard,
  isShared,
  isInUse,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const navigation = useNavigation();
  const {standards, saveStandard, deleteStandard} = useLibrary();
  const [isAsking, setIsAsking] = useState(false);
  const shipped = SHIPPED_STANDARDS.find(({id}) => id === standard.id);
  const action = formatMessage(shipped ? m.reset : actionWords.delete);
  const note = shipped ? m.resetNote : isInUse && m.inUse;

  function duplicate(): void {
    const name = nameOfCopy(
      intl,
      plainStandardName(intl, standard),
      reservedNames(intl, standards),
    );
    const {projectId: _owner, ...values} = standard;
    const copy = {...values, id: newId(), name};
    saveStandard(copy);
    navigation.navigate('Standard', {standardId: copy.id});
  }

  function confirm(): void {
    setIsAsking(false);
    if (shipped) return saveStandard(shipped);
    navigation.goBack();
    deleteStandard(standard.id);
  }

  return (
    <Section flush>
      <ListRow
        compact
        icon="content-copy"
        title={formatMessage(actionWords.duplicate)}
        onPress={duplicate}
      />
      {isShared && (
        <ListRow
          compact
          danger
          icon={shipped ? 'restore' : 'delete'}
          title={action}
          subtitle={note ? formatMessage(note) : undefined}
          disabled={!shipped && isInUse}
          onPress={() => setIsAsking(true)}
        />
      )}
      <ConfirmSheet
        danger
        visible={isAsking}
        title={formatMessage(shipped ? m.askReset : m.askDelete, {
          name: standardName(intl, standard),
        })}
        message={formatMessage(m.final)}
        confirmLabel={action}
        onConfirm={confirm}
        onClose={() => setIsAsking(false)}
      />
    </Section>
  );
}
