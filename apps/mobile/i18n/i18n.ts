import { createInstance, type i18n } from 'i18next';
import type { Language } from '@/api/records';
import { af } from './af';
import { en } from './en';

/** Maps a locale's language code to a supported language. */
export function toLanguage(languageCode: string | null | undefined): Language {
  return languageCode === 'af' ? 'af' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, af: { translation: af } },
    initAsync: false,
    // React Native renders plain text. Code that builds HTML escapes the translated string.
    interpolation: { escapeValue: false },
  });
  return instance;
}
