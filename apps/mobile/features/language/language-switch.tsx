import { useTranslation } from 'react-i18next';
import type { Language } from '@/api/records';
import type { Option } from '@/components/chip';
import { SegmentedControl } from '@/components/segmented-control';
import { useLanguage } from '@/i18n/use-formatter';

/** Each language is named in itself, so it can be found from the other one. */
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'af', label: 'Afrikaans' },
];

export function LanguageSwitch({
  isCompact,
  onChange,
}: {
  isCompact?: boolean;
  onChange: (language: Language) => void;
}) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={onChange}
      isCompact={isCompact}
    />
  );
}
