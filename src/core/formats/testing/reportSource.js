import {analyse} from '../../analysis/analyser';
import {DEFAULT_RISK_THRESHOLDS} from '../../plan/records';
import {english as intl} from '../../text/english';
import {createFormatter} from '../../text/formatter';

export const reportSource = (plan, units = 'metric') => ({
  plan,
  analysis: analyse(plan),
  riskThresholds: DEFAULT_RISK_THRESHOLDS,
  format: createFormatter(intl, units),
  date: new Date('2027-06-15T12:00:00Z'),
});
