import { groupBy } from '../collections';
import { normaliseLabel } from '../text';
import type { ImportPreview, ParsedRow, RejectedRow } from './importer';

/** Keeps the first row of each key and rejects the later ones. */
export function rejectRepeatedRows<Values>(rows: readonly ParsedRow<Values>[], getKey: (values: Values) => string) {
  const firstRowByKey = new Map<string, ParsedRow<Values>>();
  const rejected: RejectedRow<Values>[] = [];
  for (const row of rows) {
    const key = getKey(row.values);
    const firstRowNumber = firstRowByKey.get(key)?.rowNumber;
    if (firstRowNumber === undefined) firstRowByKey.set(key, row);
    else rejected.push({ rowNumber: row.rowNumber, errors: [{ code: 'repeated', firstRowNumber }] });
  }
  return { uniqueRows: [...firstRowByKey.values()], rejected };
}

/** For records that a name identifies. A saved record with that name and other values is a conflict. */
export function classifyNamedRows<Values>(
  rows: readonly ParsedRow<Values>[],
  savedRecords: readonly Values[],
  getName: (values: Values) => string,
  matchesSaved: (values: Values, savedValues: Values) => boolean,
): ImportPreview<Values> {
  const getKey = (values: Values) => normaliseLabel(getName(values)).replace(/\s+/g, ' ');
  const savedByKey = groupBy(savedRecords, getKey);
  const { uniqueRows, rejected } = rejectRepeatedRows(rows, getKey);
  const preview: ImportPreview<Values> = { added: [], existing: [], rejected };
  for (const row of uniqueRows) {
    const sameNameRecords = savedByKey.get(getKey(row.values)) ?? [];
    const [savedValues] = sameNameRecords;
    if (savedValues === undefined) preview.added.push(row);
    else if (sameNameRecords.some((saved) => matchesSaved(row.values, saved))) preview.existing.push(row);
    else rejected.push({ rowNumber: row.rowNumber, errors: [{ code: 'conflict', savedValues }] });
  }
  return preview;
}
