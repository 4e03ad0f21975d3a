import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import type { Language } from '@/api/records';
import { IMPORT_COLUMNS, type ImportKind } from '@/domain/import/columns';

/** Without it, Excel opens a CSV file in the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';
const DELIMITERS: Record<Language, string> = { en: ',', af: ';' };

/** Returns CSV text with the header and one example row. */
export function buildTemplate(kind: ImportKind, language: Language, t: TFunction): string {
  const columns = [...IMPORT_COLUMNS[kind].required, ...IMPORT_COLUMNS[kind].optional];
  const rows = [
    columns.map((column) => t(`imports.columns.${column}.name`)),
    columns.map((column) => t(`imports.columns.${column}.example`)),
  ];
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter: DELIMITERS[language] })}\r\n`;
}
