import {useEffect, type ReactNode} from 'react';
import {IntlProvider} from 'react-intl';
import {Platform} from 'react-native';

import es from '../../../messages/es.json';
import {localeOf, type Language} from '../../device/preferences/preferences';
import {usePreferences} from './PreferencesContext';

// English is the `defaultMessage` beside the code.
const MESSAGES: Record<Language, Record<string, string>> = {en: {}, es};

export function LanguageProvider({children}: {children: ReactNode}): ReactNode {
  const language = usePreferences(preferences => preferences.language);
  const locale = localeOf(language);

  useEffect(() => {
    // A browser's screen reader picks its voice by this.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <IntlProvider
      locale={locale}
      defaultLocale={locale}
      messages={MESSAGES[language]}>
      {children}
    </IntlProvider>
  );
}
