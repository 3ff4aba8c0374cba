import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {FIELD_LABELS} from '../../../core/plan/fieldLabels';
import {NumberField} from '../../components/NumberField';
import {Row} from '../../components/Row';
import type {ChangeOf} from '../../hooks/useProjectStandard';

export const DENSITIES = ['safeDensity', 'maxDensity'] as const;
type Densities = Record<(typeof DENSITIES)[number], number>;

type Props = {
  densities: Densities;
  onChange: ChangeOf<Partial<Densities>>;
};

export function DensityFields({densities, onChange}: Props): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <Row minWidth={160}>
      {DENSITIES.map(key => (
        <NumberField
          key={key}
          label={formatMessage(FIELD_LABELS[key])}
          quantity="density"
          rule={key}
          value={densities[key]}
          onChange={(value: number, step) => onChange({[key]: value}, step)}
        />
      ))}
    </Row>
  );
}
