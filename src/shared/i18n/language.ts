import { i18n } from '@lingui/core';

export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first of `languageCodes` that has a catalog, or else English. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}

export function getActiveLanguage(): Language {
  return i18n.locale as Language;
}
