import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {ZONE_TYPES, type Zone} from '../../core/plan/records';
import {terms, zoneTypeWords} from '../../core/text/words';
import {Choice} from '../components/Choice';
import {Section} from '../components/Section';
import {TextField} from '../components/TextField';
import {useRecordEdit} from '../hooks/useRecordEdit';

export const ZoneIdentity = memo(function ZoneIdentity({
  zone,
}: {
  zone: Zone;
}): ReactElement {
  const {formatMessage} = useIntl();
  const bind = useRecordEdit('zones', zone);
  return (
    <Section>
      <TextField
        {...bind('name')}
        label={formatMessage(terms.name)}
        rule="name"
        selectTextOnFocus
      />
      <Choice
        {...bind('type')}
        label={formatMessage(terms.type)}
        options={ZONE_TYPES.map(value => ({
          value,
          label: formatMessage(zoneTypeWords[value]),
        }))}
      />
    </Section>
  );
});
