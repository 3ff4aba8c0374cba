import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import type {Standard} from '../../core/plan/records';
import {terms} from '../../core/text/words';
import type {LiveFieldProps} from '../hooks/useLiveField';
import {NumberField} from './NumberField';
import {Row} from './Row';

const m = defineMessages({
  noLimit: {id: 'evacuation.noLimit', defaultMessage: 'No limit'},
});

type Props = {
  standard: Standard;
  onChange: LiveFieldProps<Partial<Standard>>['onChange'];
};

/** The values of a standard that set clearance times. */
export function EvacuationFields({standard, onChange}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const bind = <Key extends keyof Standard>(
    key: Key,
  ): LiveFieldProps<Standard[Key]> & {rule: Key} => ({
    rule: key,
    value: standard[key],
    onChange: (value, step) => onChange({[key]: value}, step),
  });
  return (
    <>
      <Row minWidth={160}>
        <NumberField
          {...bind('flowRatePpmPerM')}
          label={formatMessage(terms.flowRate)}
          quantity="flowRate"
        />
        <NumberField
          {...bind('walkSpeedMps')}
          label={formatMessage(terms.walkSpeed)}
          quantity="speed"
        />
      </Row>
      <Row minWidth={160}>
        <NumberField
          {...bind('targetClearMin')}
          label={formatMessage(terms.target)}
          quantity="minutes"
        />
        <NumberField
          {...bind('maxTravelM')}
          optional
          label={formatMessage(terms.maxTravel)}
          placeholder={formatMessage(m.noLimit)}
          quantity="distance"
        />
      </Row>
    </>
  );
}
