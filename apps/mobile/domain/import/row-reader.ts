import type { DecimalInputResult } from '../decimal-input';
import type { Column } from './columns';
import { DATE_PARSERS, type DateColumn, type DateOrder } from './date-cells';
import { parseNumberCell, type NumberColumn } from './number-cells';
import type { NumberFormats } from './questions';
import type { TableRow } from './read-table';

type CellErrorCause =
  | { code: 'empty' | 'futureDate' | 'unspecificCrop'; column: Column }
  | { code: 'invalidDate'; column: DateColumn }
  | { code: 'tooLong'; column: Column; maxLength: number }
  | { code: 'invalidNumber'; column: NumberColumn; result: Exclude<DecimalInputResult, { status: 'valid' }> };

export type CellError = CellErrorCause & { text: string };
export type RowReader = ReturnType<typeof createRowReader>;

/** A failed read appends to `errors` and returns a placeholder, so that a row reports all of its invalid cells. */
export function createRowReader({ cells }: TableRow, dateOrders: readonly DateOrder[], numberFormats: NumberFormats) {
  const errors: CellError[] = [];

  function addError(cause: CellErrorCause): void {
    const text = cells[cause.column] ?? '';
    errors.push(text === '' ? { code: 'empty', column: cause.column, text } : { ...cause, text });
  }

  function readOptionalText(column: Column, { maxLength }: { maxLength: number }): string | null {
    const text = cells[column] ?? '';
    if (text.length > maxLength) addError({ code: 'tooLong', column, maxLength });
    return text || null;
  }

  function readText(column: Column, limits: { maxLength: number }): string {
    if (!cells[column]) addError({ code: 'empty', column });
    return readOptionalText(column, limits)?.replace(/\s+/g, ' ') ?? '';
  }

  function readNumber(column: NumberColumn): number {
    const result = parseNumberCell(cells[column] ?? '', column, numberFormats[column]);
    if (result.status === 'valid') return result.value;
    addError({ code: 'invalidNumber', column, result });
    return NaN;
  }

  function readDate(column: DateColumn): string {
    for (const order of dateOrders) {
      const date = DATE_PARSERS[column](cells[column] ?? '', order);
      if (date) return date;
    }
    addError({ code: 'invalidDate', column });
    return '';
  }

  return { errors, addError, readOptionalText, readText, readNumber, readDate };
}
