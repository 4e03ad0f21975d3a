import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import { ImportError } from './import-error.js';
import type { CsvRow } from './read-csv-rows.js';

const MAX_QUOTED_CELL_LENGTH = 60;

function formatIssue({ rowNumber, cells }: CsvRow<string>, { path, message }: z.core.$ZodIssue): string {
  const column = String(path[0]);
  return `Row ${rowNumber}, ${column} ${JSON.stringify(cells[column].slice(0, MAX_QUOTED_CELL_LENGTH))}: ${message}`;
}

/** Returns one value per key. Throws if any row is invalid, or if two rows give different values for one key. */
export function parseCsvRows<Value>(
  rows: CsvRow<string>[],
  rowSchema: z.ZodType<Value>,
  getKey: (value: Value) => string,
): Value[] {
  const errors: string[] = [];
  const firstRowByKey = new Map<string, { rowNumber: number; value: Value }>();

  for (const row of rows) {
    const result = rowSchema.safeParse(row.cells);
    if (!result.success) {
      errors.push(...result.error.issues.map((issue) => formatIssue(row, issue)));
      continue;
    }
    const key = getKey(result.data);
    const firstRow = firstRowByKey.get(key);
    if (!firstRow) {
      firstRowByKey.set(key, { rowNumber: row.rowNumber, value: result.data });
    } else if (!isDeepStrictEqual(firstRow.value, result.data)) {
      errors.push(`Row ${row.rowNumber}: Row ${firstRow.rowNumber} has different values for ${key}`);
    }
  }

  if (errors.length > 0) throw new ImportError(errors);
  return [...firstRowByKey.values()].map(({ value }) => value);
}
