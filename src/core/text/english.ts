import {createIntl} from '@formatjs/intl';

/** For text with no screen behind it: errors and the command line. */
export const english = createIntl({locale: 'en', defaultLocale: 'en'});
