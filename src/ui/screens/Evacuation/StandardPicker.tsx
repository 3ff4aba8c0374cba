import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {originOf, ownValuesLost} from '../../../core/checks/ownValues';
import {withStandard} from '../../../core/plan/copies';
import type {Standard} from '../../../core/plan/records';
import {describeStandard} from '../../../core/text/describeStandard';
import {plainStandardName, standardName} from '../../../core/text/standardName';
import {terms} from '../../../core/text/words';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {useLibrary} from '../../hooks/useLibrary';
import {OwnValuesSheet} from './OwnValuesSheet';

const m = defineMessages({
  own: {
    id: 'evacuation.ownOption',
    defaultMessage: '{name} (this project’s copy)',
  },
});

export function StandardPicker({onClose}: {onClose: () => void}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const current = useProject(({plan}) => plan.standard);
  const edit = useProject(state => state.edit);
  const shared = useLibrary(library => library.standards);
  const [asked, setAsked] = useState<{
    picked: Standard;
    own: Partial<Standard>;
  }>();

  function choose(standard: Standard): void {
    edit(plan => withStandard(plan, standard));
    onClose();
  }
  function pick(picked: Standard): void {
    const own = ownValuesLost(current, picked, shared);
    if (Object.keys(own).length > 0) setAsked({picked, own});
    else choose(picked);
  }

  if (asked)
    return (
      <OwnValuesSheet
        {...asked}
        isCopy={!!originOf(current, shared)}
        onChoose={choose}
        onClose={onClose}
      />
    );
  return (
    <Sheet flush title={formatMessage(terms.standard)} onClose={onClose}>
      {(current.projectId ? [current, ...shared] : shared).map(standard => (
        <ListRow
          key={standard.id}
          compact
          title={
            standard.projectId
              ? formatMessage(m.own, {
                  name: plainStandardName(format.intl, standard),
                })
              : standardName(format.intl, standard)
          }
          subtitle={describeStandard(format, standard)}
          selected={standard.id === current.id}
          onPress={() => pick(standard)}
        />
      ))}
    </Sheet>
  );
}
