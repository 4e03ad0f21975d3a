import { useTranslation } from 'react-i18next';
import type { Language } from '@/api/records';
import { createFormatter, type Formatter } from '@/domain/formatter';
import { toLanguage } from './i18n';

const formatters: Record<Language, Formatter> = { en: createFormatter('en'), af: createFormatter('af') };

export function useLanguage(): Language {
  return toLanguage(useTranslation().i18n.language);
}

export function useFormatter(): Formatter {
  return formatters[useLanguage()];
}
