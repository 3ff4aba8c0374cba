import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import type {Zone} from '../../core/plan/records';
import {terms} from '../../core/text/words';
import {NumberField} from '../components/NumberField';
import {Row} from '../components/Row';
import {Section} from '../components/Section';
import {TextField} from '../components/TextField';
import {useRecordEdit} from '../hooks/useRecordEdit';
import {ZoneLimits} from './ZoneLimits';

export const ZoneFields = memo(function ZoneFields({
  zone,
}: {
  zone: Zone;
}): ReactElement {
  const {formatMessage} = useIntl();
  const bind = useRecordEdit('zones', zone);
  return (
    <Section>
      <Row minWidth={130}>
        <TextField
          {...bind('name')}
          label={formatMessage(terms.name)}
          rule="name"
          selectTextOnFocus
        />
        <NumberField
          {...bind('exclusionM2')}
          label={formatMessage(terms.exclusion)}
          quantity="area"
          rule="exclusionM2"
        />
      </Row>
      <ZoneLimits zone={zone} />
    </Section>
  );
});
