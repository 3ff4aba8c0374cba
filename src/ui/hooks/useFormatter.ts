import {useIntl} from 'react-intl';

import {createMemo} from '../../core/memo';
import {createFormatter, type Formatter} from '../../core/text/formatter';
import {usePreferences} from '../contexts/PreferencesContext';

/** One for all components, as a sheet alone has dozens that ask. */
const known = createMemo<Formatter>();

/** Figures in the user's language and units. */
export function useFormatter(): Formatter {
  const intl = useIntl();
  const units = usePreferences(preferences => preferences.units);
  const thresholds = usePreferences(preferences => preferences.riskThresholds);
  return known.get([intl, units, thresholds], () =>
    createFormatter(intl, units, thresholds),
  );
}
