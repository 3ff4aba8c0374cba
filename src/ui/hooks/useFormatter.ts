import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {createFormatter, type Formatter} from '../../core/text/formatter';
import {usePreferences} from '../contexts/PreferencesContext';

/** Figures in the user's language and units. */
export function useFormatter(): Formatter {
  const intl = useIntl();
  const units = usePreferences(preferences => preferences.units);
  const thresholds = usePreferences(preferences => preferences.riskThresholds);
  return useMemo(
    () => createFormatter(intl, units, thresholds),
    [intl, units, thresholds],
  );
}
