import Papa from 'papaparse';
import type { Column, ImportKind } from './columns';
import { findDuplicateNames, findHeader, type Header } from './find-header';

export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;

/** ZIP (.xlsx, .ods, .numbers) and OLE2 (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const TOTAL_LABEL = /^(?:sub|grand|groot)?[ -]?(?:totals?|totaal|totale)(?: (?:ha|hectares|hektaar))?:?$/i;

export interface TableRow {
  /** As a spreadsheet numbers it: titles and empty rows count, line breaks inside a cell do not. */
  rowNumber: number;
  cells: Partial<Record<Column, string>>;
  defect: 'extraCells' | 'totalRow' | null;
}

export interface Table {
  rows: TableRow[];
  ignoredHeaderNames: string[];
}

export type FileError =
  | { code: 'tooLarge' | 'tooManyRows' | 'workbook' | 'notUtf8' | 'noRows' | 'unreadable' }
  | { code: 'missingColumns'; columns: Column[] }
  | { code: 'duplicateColumn'; names: string[] }
  | { code: 'invalidQuotes'; rowNumber: number };

export type TableResult = { table: Table; error?: undefined } | { table?: undefined; error: FileError };

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    // UTF-16 without a byte order mark is valid UTF-8 that contains NUL characters.
    return text.includes('\0') ? null : text;
  } catch {
    return null;
  }
}

function buildRow(texts: string[], rowNumber: number, { columns, delimiter }: Header): TableRow {
  const cells: TableRow['cells'] = {};
  columns.forEach((column, index) => {
    if (column) cells[column] = texts[index];
  });
  if (TOTAL_LABEL.test(texts.find(Boolean) ?? '')) return { rowNumber, cells, defect: 'totalRow' };
  // An unquoted decimal comma shifts the later cells, so between commas even an empty extra cell is a defect.
  const hasExtraCells = texts.slice(columns.length).some((text) => text !== '' || delimiter === ',');
  return { rowNumber, cells, defect: hasExtraCells ? 'extraCells' : null };
}

function readRows(text: string, header: Header): TableResult {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let error: FileError | undefined;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (rowNumber <= header.rowNumber) return;
      const texts = data.map((cell) => cell.trim());
      const isRepeatedHeader = header.names.every((name, index) => name === texts[index]);
      if (texts.some(Boolean) && !isRepeatedHeader) rows.push(buildRow(texts, rowNumber, header));
      // An unbalanced quote merges the following rows into one cell, so no later row is reliable.
      if (errors.length > 0) error = { code: 'invalidQuotes', rowNumber };
      if (rows.length > MAX_ROW_COUNT) error = { code: 'tooManyRows' };
      if (error) parser.abort();
    },
  });
  if (error) return { error };
  if (rows.length === 0) return { error: { code: 'noRows' } };
  return { table: { rows, ignoredHeaderNames: header.names.filter((name, index) => name && !header.columns[index]) } };
}

export function readTable(bytes: Uint8Array, kind: ImportKind): TableResult {
  if (bytes.length > MAX_FILE_BYTES) return { error: { code: 'tooLarge' } };
  if (WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))) {
    return { error: { code: 'workbook' } };
  }
  const decodedText = decodeUtf8(bytes);
  if (decodedText === null) return { error: { code: 'notUtf8' } };
  // Excel hides a leading "sep=;" line, so it has no row number.
  const text = decodedText
    .replace(/\r\n?/g, '\n')
    .replace(/^sep=.\n/, '')
    .normalize('NFC');
  if (text.trim() === '') return { error: { code: 'noRows' } };

  const header = findHeader(text, kind);
  if (header.missingColumns.length > 0) return { error: { code: 'missingColumns', columns: header.missingColumns } };
  const duplicateNames = findDuplicateNames(header);
  if (duplicateNames.length > 0) return { error: { code: 'duplicateColumn', names: duplicateNames } };
  return readRows(text, header);
}
