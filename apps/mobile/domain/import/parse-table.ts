import { IMPORT_COLUMNS } from './columns';
import type { Importer, ImportPreview, ParseContext, ParsedRow, RejectedRow } from './importer';
import { resolveDateOrders, resolveNumberFormats, resolveSource, type Answers, type Question } from './questions';
import type { Table } from './read-table';
import { createRowReader } from './row-reader';

const PROGRESS_INTERVAL_ROWS = 1000;

export interface ParseOptions extends ParseContext {
  /** The name of the receiving farm or season. */
  targetName: string;
  answers: Answers;
  /** Awaited between batches of rows, so that the caller can yield to the UI. A rejection stops the parse. */
  onProgress?: (percent: number) => Promise<void>;
}

export interface ParsedTable<Values> {
  type: 'parsed';
  rows: ParsedRow<Values>[];
  rejected: RejectedRow<Values>[];
  /** The rows of other farms or seasons. */
  excludedRowCount: number;
}

/** Returns the values of each row, or the first question that `options.answers` leaves open. */
export async function parseTable<Values>(
  table: Table,
  importer: Importer<Values>,
  options: ParseOptions,
): Promise<ParsedTable<Values> | Question> {
  const { targetType } = IMPORT_COLUMNS[importer.kind];
  const dataRows = table.rows.filter(({ defect }) => !defect);
  const source = resolveSource(dataRows, targetType, options.targetName, options.answers);
  if ('type' in source) return source;
  const dateOrders = resolveDateOrders(dataRows, options.answers);
  if ('type' in dateOrders) return dateOrders;
  const numberFormats = resolveNumberFormats(dataRows, options.answers);
  if ('type' in numberFormats) return numberFormats;

  const parseRow = importer.createRowParser(options);
  const rows: ParsedRow<Values>[] = [];
  const rejected: RejectedRow<Values>[] = table.rows.flatMap(({ rowNumber, defect }) =>
    defect ? { rowNumber, errors: [{ code: defect }] } : [],
  );
  for (const [index, row] of source.rows.entries()) {
    if (index > 0 && index % PROGRESS_INTERVAL_ROWS === 0)
      await options.onProgress?.((100 * index) / source.rows.length);
    const reader = createRowReader(row, dateOrders, numberFormats);
    if (source.hasSeveralSources && !row.cells[targetType]) reader.addError({ code: 'empty', column: targetType });
    const values = parseRow(reader);
    if (reader.errors.length === 0) rows.push({ rowNumber: row.rowNumber, values });
    else rejected.push({ rowNumber: row.rowNumber, errors: reader.errors });
  }
  return { type: 'parsed', rows, rejected, excludedRowCount: dataRows.length - source.rows.length };
}

/** Separate from `parseTable`, so that a sync during the preview does not parse the file again. */
export function buildPreview<Values>(
  parsedTable: ParsedTable<Values>,
  importer: Importer<Values>,
  savedRecords: readonly Values[],
): ImportPreview<Values> {
  const preview = importer.classifyRows(parsedTable.rows, savedRecords);
  const rejected = [...parsedTable.rejected, ...preview.rejected];
  return { ...preview, rejected: rejected.sort((left, right) => left.rowNumber - right.rowNumber) };
}
