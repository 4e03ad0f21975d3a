import type { TFunction } from 'i18next';
import type { Formatter } from '@/domain/formatter';
import { NUMBER_COLUMNS } from '@/domain/import/number-cells';
import type { RowError } from '@/domain/import/importer';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT, type FileError } from '@/domain/import/read-table';
import type { CellError } from '@/domain/import/row-reader';
import { MAX_DAILY_RAINFALL_MM } from '@/domain/rainfall';
import { describeDecimalError } from '@/i18n/describe-decimal-error';
import { joinDetails } from '@/i18n/labels';
import type { ImportDefinition, LabelContext } from './import-definitions';

const MAX_QUOTED_LENGTH = 40;

export function formatFileLimits({ formatDecimal }: Formatter) {
  return { megabytes: formatDecimal(MAX_FILE_MEGABYTES), rows: formatDecimal(MAX_ROW_COUNT) };
}

export function describeFileError(error: FileError, t: TFunction, formatter: Formatter): string {
  switch (error.code) {
    case 'missingColumns': {
      const names = error.columns.map((column) => t(`imports.columns.${column}.name`));
      return t('imports.fileErrors.missingColumns', { names: names.join(', ') });
    }
    case 'duplicateColumn':
      return t('imports.fileErrors.duplicateColumn', { names: error.names.join(', ') });
    case 'invalidQuotes':
      return t('imports.fileErrors.invalidQuotes', { rowNumber: error.rowNumber });
    default:
      return t(`imports.fileErrors.${error.code}`, formatFileLimits(formatter));
  }
}

function describeCellError(error: CellError, { t, formatter }: LabelContext): string {
  const column = t(`imports.columns.${error.column}.name`);
  const text = error.text.length > MAX_QUOTED_LENGTH ? `${error.text.slice(0, MAX_QUOTED_LENGTH)}…` : error.text;
  const quoteCell = (reason: string) => `${column} “${text}”: ${reason}`;
  switch (error.code) {
    case 'empty':
      return t('imports.rowErrors.empty', { column });
    case 'tooLong':
      return quoteCell(t('validation.tooLong', { maxLength: error.maxLength }));
    case 'invalidNumber':
      return quoteCell(describeDecimalError(error.result, NUMBER_COLUMNS[error.column].limits, t, formatter));
    case 'invalidDate':
      return quoteCell(t('imports.rowErrors.invalidDate', { example: t(`imports.columns.${error.column}.example`) }));
    default:
      return quoteCell(t(`imports.rowErrors.${error.code}`));
  }
}

export function describeRowError<Values>(
  error: RowError<Values>,
  definition: ImportDefinition<Values>,
  context: LabelContext,
): string {
  const { t, formatter } = context;
  switch (error.code) {
    case 'extraCells':
    case 'totalRow':
      return t(`imports.rowErrors.${error.code}`);
    case 'repeated':
      return t('imports.rowErrors.repeated', { firstRowNumber: error.firstRowNumber });
    case 'conflict': {
      const { title, amount, price, details } = definition.describeValues(error.savedValues, context);
      return t('imports.rowErrors.conflict', { saved: joinDetails(title, amount, price, details) });
    }
    case 'overDailyLimit':
      return t('imports.rowErrors.overDailyLimit', {
        total: formatter.formatMillimetres(error.totalMm),
        limit: formatter.formatMillimetres(MAX_DAILY_RAINFALL_MM),
      });
    default:
      return describeCellError(error, context);
  }
}
