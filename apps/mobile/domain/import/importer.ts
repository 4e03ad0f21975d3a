import type { Silo } from '@/api/records';
import type { ImportKind } from './columns';
import type { CellError, RowReader } from './row-reader';

export interface ParsedRow<Values> {
  rowNumber: number;
  values: Values;
}

export type RowError<Values> =
  | CellError
  | { code: 'extraCells' | 'totalRow' }
  | { code: 'repeated'; firstRowNumber: number }
  | { code: 'conflict'; savedValues: Values }
  | { code: 'overDailyLimit'; totalMm: number };

export interface RejectedRow<Values> {
  rowNumber: number;
  errors: RowError<Values>[];
}

export interface ImportPreview<Values> {
  added: ParsedRow<Values>[];
  existing: ParsedRow<Values>[];
  rejected: RejectedRow<Values>[];
}

export interface ParseContext {
  today: string;
  silos: readonly Pick<Silo, 'id' | 'name'>[];
}

/** The rules of one kind of import. */
export interface Importer<Values> {
  kind: ImportKind;
  createRowParser(context: ParseContext): (reader: RowReader) => Values;
  /** Applies the rules across records. `savedRecords` are those of the receiving farm or season. */
  classifyRows(rows: readonly ParsedRow<Values>[], savedRecords: readonly Values[]): ImportPreview<Values>;
}
