import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors/settings';

/** Applies the language in the account's settings, whether this phone or another one changed it. */
export function useAccountLanguage(): void {
  const { i18n } = useTranslation();
  const language = useAppSelector((state) => selectSettings(state)?.language);

  useEffect(() => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  }, [i18n, language]);
}
