import { getLocales } from 'expo-localization';
import type { i18n } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n, toLanguage } from '@/i18n/i18n';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { useServices } from '@/services/services';

const LANGUAGE_KEY = 'language';

/** The phone keeps the last language for the screens before sign-in. A storage failure only loses that preference. */
async function loadI18n(storage: KeyValueStorage): Promise<i18n> {
  const storedLanguage = await storage.getItem(LANGUAGE_KEY).catch(() => null);
  const instance = createI18n(toLanguage(storedLanguage ?? getLocales()[0].languageCode));
  instance.on('languageChanged', (language) => void storage.setItem(LANGUAGE_KEY, language).catch(() => undefined));
  return instance;
}

export function LanguageProvider({ children }: { children: ReactNode }) {
  const { keyValueStorage } = useServices();
  const [instance, setInstance] = useState<i18n>();

  useEffect(() => {
    void loadI18n(keyValueStorage).then(setInstance);
  }, [keyValueStorage]);

  return instance ? <I18nextProvider i18n={instance}>{children}</I18nextProvider> : null;
}
