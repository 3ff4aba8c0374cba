import {getLocales} from 'expo-localization';
import * as v from 'valibot';

import {checkRiskThresholds} from '../../core/plan/fieldRules';
import {
  DEFAULT_RISK_THRESHOLDS,
  type RiskThresholds,
} from '../../core/plan/records';
import {DEFAULT_STANDARD} from '../../core/plan/standards';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LAYERS = ['street', 'satellite', 'hybrid'] as const;

export const DEFAULT_TILE_URL =
  'https://tile.openstreetmap.org/{z}/{x}/{y}.png';
export const DEFAULT_SEARCH_URL = 'https://nominatim.openstreetmap.org/search';

function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({languageCode}) =>
    LANGUAGES.filter(language => language === languageCode),
  );
  return spoken[0] ?? 'en';
}

/** The language as the device's region writes it: Mexico's 2.5 is Spain's 2,5. */
export function localeOf(language: Language): string {
  const region = getLocales().find(
    locale => locale.languageCode === language,
  )?.regionCode;
  return region ? `${language}-${region}` : language;
}

const PreferencesSchema = v.object({
  units: v.fallback(v.picklist(['metric', 'imperial']), 'metric'),
  language: v.fallback(v.picklist(LANGUAGES), deviceLanguage),
  defaultLayer: v.fallback(v.picklist(LAYERS), 'street'),
  riskThresholds: v.fallback(
    v.custom<RiskThresholds>(values => !checkRiskThresholds(values)),
    DEFAULT_RISK_THRESHOLDS,
  ),
  defaultStandardId: v.fallback(v.string(), DEFAULT_STANDARD.id),
  tileUrl: v.fallback(v.string(), DEFAULT_TILE_URL),
  /** Empty for none: phones then use the platform's imagery. */
  satelliteTileUrl: v.fallback(v.string(), ''),
  searchUrl: v.fallback(v.string(), DEFAULT_SEARCH_URL),
  snapping: v.fallback(v.boolean(), true),
});

export type Preferences = v.InferOutput<typeof PreferencesSchema>;

/** Each missing or spoilt value takes its default, and the others are kept. */
export function readPreferences(stored: unknown): Preferences {
  return v.parse(PreferencesSchema, {...(stored as object)});
}
