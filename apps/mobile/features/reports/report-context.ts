import type { TFunction } from 'i18next';
import type { Language } from '@/api/records';
import type { Formatter } from '@/domain/formatter';

/** Everything that a document builder needs besides the state. */
export interface ReportContext {
  t: TFunction;
  formatter: Formatter;
  language: Language;
  /** `YYYY-MM-DD` */
  today: string;
}
