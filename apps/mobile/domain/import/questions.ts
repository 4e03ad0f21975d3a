import { groupBy } from '../collections';
import { normaliseLabel } from '../text';
import type { Column, TargetType } from './columns';
import { DATE_PARSERS, inferDateOrders, isOrderDependent, type DateColumn, type DateOrder } from './date-cells';
import {
  inferNumberFormat,
  NUMBER_COLUMNS,
  parseNumberCell,
  type NumberColumn,
  type NumberFormat,
} from './number-cells';
import type { TableRow } from './read-table';

export type NumberFormats = Partial<Record<NumberColumn, NumberFormat>>;

export interface Answers extends NumberFormats {
  /** The value of the farm or season column whose rows are imported. */
  sourceName?: string;
  dateOrder?: DateOrder;
}

export type Question =
  | { type: 'source'; column: TargetType; sources: { name: string; rowCount: number }[] }
  | { type: 'dateOrder'; column: DateColumn; text: string; readings: { order: DateOrder; value: string }[] }
  | { type: 'numberFormat'; column: NumberColumn; text: string; readings: { format: NumberFormat; value: number }[] };

function listDistinctTexts(rows: readonly TableRow[], column: Column): string[] {
  return [...new Set(rows.map(({ cells }) => cells[column] ?? ''))];
}

/** Keeps the rows of one farm or season: the answered one, or else the one named `targetName`. */
export function resolveSource(
  rows: TableRow[],
  column: TargetType,
  targetName: string,
  answers: Answers,
): Question | { rows: TableRow[]; hasSeveralSources: boolean } {
  const getSourceKey = ({ cells }: TableRow) => normaliseLabel(cells[column]);
  const rowsBySource = groupBy(rows, getSourceKey);
  rowsBySource.delete('');
  const sourceKey = normaliseLabel(answers.sourceName ?? targetName);
  if (rowsBySource.size > 0 && !rowsBySource.has(sourceKey)) {
    const sources = [...rowsBySource.values()].map((group) => ({
      name: group[0]?.cells[column] ?? '',
      rowCount: group.length,
    }));
    return { type: 'source', column, sources };
  }
  return {
    rows: rows.filter((row) => !row.cells[column] || getSourceKey(row) === sourceKey),
    hasSeveralSources: rowsBySource.size > 1,
  };
}

/** No import has more than one date column. */
export function resolveDateOrders(rows: readonly TableRow[], answers: Answers): Question | readonly DateOrder[] {
  if (answers.dateOrder) return [answers.dateOrder];
  const column = rows.some(({ cells }) => cells.date) ? 'date' : 'deliveryMonth';
  const texts = listDistinctTexts(rows, column).filter(isOrderDependent);
  const orders = inferDateOrders(texts);
  if (orders.length === 1) return orders;
  for (const text of texts) {
    const readings = orders.flatMap((order) => {
      const value = DATE_PARSERS[column](text, order);
      return value ? { order, value } : [];
    });
    if (readings.some(({ value }) => value !== readings[0]?.value))
      return { type: 'dateOrder', column, text, readings };
  }
  return orders;
}

export function resolveNumberFormats(rows: readonly TableRow[], answers: Answers): Question | NumberFormats {
  const formats: NumberFormats = {};
  for (const column of Object.keys(NUMBER_COLUMNS) as NumberColumn[]) {
    const texts = listDistinctTexts(rows, column);
    formats[column] = answers[column] ?? inferNumberFormat(texts);
    if (formats[column]) continue;
    const text = texts.find((candidate) => parseNumberCell(candidate, column).status === 'ambiguous');
    if (text === undefined) continue;
    const readings = (['decimalComma', 'decimalPoint'] as const).flatMap((format) => {
      const result = parseNumberCell(text, column, format);
      return result.status === 'valid' ? { format, value: result.value } : [];
    });
    return { type: 'numberFormat', column, text, readings };
  }
  return formats;
}
