// What Hermes lacks. Each Intl polyfill stands on the ones above it.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';

import {getRandomValues} from 'expo-crypto';

globalThis.crypto ??= {} as Crypto;
globalThis.crypto.getRandomValues ??=
  getRandomValues as Crypto['getRandomValues'];
