import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {checkRiskThresholds} from '../../../core/plan/fieldRules';
import type {PlanProblem} from '../../../core/plan/problem';
import {
  DEFAULT_RISK_THRESHOLDS,
  type RiskThresholds,
} from '../../../core/plan/records';
import {Button} from '../../components/Button';
import {NumberField} from '../../components/NumberField';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {usePreferences} from '../../contexts/PreferencesContext';

const m = defineMessages({
  title: {id: 'settings.thresholds', defaultMessage: 'Risk thresholds'},
  note: {
    id: 'settings.thresholdsNote',
    defaultMessage:
      'For every project. A zone that is denser than its maximum is always critical.',
  },
  moderate: {id: 'settings.moderateFrom', defaultMessage: 'Moderate from'},
  high: {
    id: 'settings.highAbove',
    defaultMessage: 'High {units, select, imperial {below} other {above}}',
  },
  critical: {
    id: 'settings.criticalAbove',
    defaultMessage: 'Critical {units, select, imperial {below} other {above}}',
  },
  reset: {id: 'settings.resetThresholds', defaultMessage: 'Reset thresholds'},
});

export function RiskThresholdFields(): ReactElement {
  const {formatMessage} = useIntl();
  const {riskThresholds, units, set} = usePreferences(
    preferences => preferences,
  );
  // New fields after a reset, with no refused text left in them.
  const [resets, setResets] = useState(0);
  const isChanged = riskThresholds.some(
    (value, i) => value !== DEFAULT_RISK_THRESHOLDS[i],
  );

  function change(index: number, value: number): PlanProblem | null {
    const changed: RiskThresholds = [...riskThresholds];
    changed[index] = value;
    const problem = checkRiskThresholds(changed);
    if (!problem) set({riskThresholds: changed});
    return problem;
  }

  return (
    <Section title={formatMessage(m.title)} note={formatMessage(m.note)}>
      <Row key={resets} minWidth={160}>
        {[m.moderate, m.high, m.critical].map((label, index) => (
          <NumberField
            key={index}
            label={formatMessage(label, {units})}
            quantity="density"
            rule="riskThreshold"
            value={riskThresholds[index]!}
            onChange={(value: number) => change(index, value)}
          />
        ))}
      </Row>
      {isChanged && (
        <Button
          variant="outlined"
          label={formatMessage(m.reset)}
          onPress={() => {
            set({riskThresholds: DEFAULT_RISK_THRESHOLDS});
            setResets(resets + 1);
          }}
        />
      )}
    </Section>
  );
}
