import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { CsvError, parse } from 'csv-parse/sync';
import { createAliasLookup } from '../name-matching.js';
import { readLimitedBytes } from '../read-limited-bytes.js';
import { ImportError } from './import-error.js';

const MAX_FILE_MEGABYTES = 5;
const MAX_ROW_COUNT = 50_000;
const MAX_HEADER_ROW_NUMBER = 50;
const DELIMITERS = [',', ';', '\t'];
/** "(R/t)" and its spellings. Any other unit stays in the header, which then matches no column. */
const RAND_UNIT_SUFFIX = /[ ([](?:R|ZAR|rand)(?: ?(?:\/|per) ?t(?:on|onne)?)?[)\]]?$/i;

export interface CsvColumns<Column extends string> {
  headerAliases: Record<Column, string[]>;
  optionalColumns?: NoInfer<Column>[];
}

export interface CsvRow<Column extends string> {
  /** As a spreadsheet numbers it: title, header and empty rows count. */
  rowNumber: number;
  cells: Record<Column, string>;
}

async function readUtf8File(filePath: string): Promise<string> {
  const bytes = await readLimitedBytes(createReadStream(filePath), MAX_FILE_MEGABYTES, filePath);
  // ASCII text in UTF-16 is valid UTF-8, with a NUL byte after each character.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new ImportError([
      'The file is not UTF-8 text. In Excel, choose Save As and "CSV UTF-8". ' +
        'In LibreOffice, choose Save As, "Text CSV" and the character set "Unicode (UTF-8)".',
    ]);
  }
  // TextDecoder removes a byte order mark.
  return new TextDecoder().decode(bytes);
}

function parseRecords(text: string, delimiter: string, maxRecordCount: number, skipErrors = false): string[][] {
  try {
    const records = parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_error: skipErrors,
      to: maxRecordCount,
    });
    return records.map((record) => record.map((cell) => cell.normalize().replace(/\s+/g, ' ').trim()));
  } catch (error) {
    if (!(error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED')) throw error;
    throw new ImportError([`Row ${Number(error.records) + 1}: Expected a closing quotation mark`]);
  }
}

/** Finds the first row that names every required column, and the delimiter with which it does. */
function findHeader<Column extends string>(text: string, { headerAliases, optionalColumns }: CsvColumns<Column>) {
  const findColumn = createAliasLookup(headerAliases);
  const requiredColumns = (Object.keys(headerAliases) as Column[]).filter((name) => !optionalColumns?.includes(name));
  let fewestMissingColumns = requiredColumns;

  for (const delimiter of DELIMITERS) {
    for (const [rowIndex, titles] of parseRecords(text, delimiter, MAX_HEADER_ROW_NUMBER, true).entries()) {
      const columns = titles.map((title) => findColumn(title.replace(RAND_UNIT_SUFFIX, '')));
      const missingColumns = requiredColumns.filter((column) => !columns.includes(column));
      if (missingColumns.length === 0) return { delimiter, rowNumber: rowIndex + 1, titles, columns };
      if (missingColumns.length < fewestMissingColumns.length) fewestMissingColumns = missingColumns;
    }
  }
  throw new ImportError([
    `Expected a header with the columns ${requiredColumns.join(', ')}, separated by commas, semicolons or tabs, ` +
      `in the first ${MAX_HEADER_ROW_NUMBER} rows. Missing: ${fewestMissingColumns.join(', ')}`,
  ]);
}

/** An unquoted "4150,50" in a comma-separated file makes two cells, and would otherwise be read as 4150. */
function hasExcessCells(record: string[], titles: string[], lastColumnIndex: number): boolean {
  const lastValueIndex = record.findLastIndex(Boolean);
  return lastValueIndex > (record.length > titles.length ? lastColumnIndex : titles.findLastIndex(Boolean));
}

/** Returns the rows below the header, without empty rows, repeated headers and unknown columns. An absent cell is ''. */
export async function readCsvRows<Column extends string>(
  filePath: string,
  csvColumns: CsvColumns<Column>,
): Promise<CsvRow<Column>[]> {
  const text = await readUtf8File(filePath);
  const { delimiter, rowNumber: headerRowNumber, titles, columns } = findHeader(text, csvColumns);

  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (repeatedColumn) {
    const repeatedTitles = titles.filter((_, index) => columns[index] === repeatedColumn).join('" and "');
    throw new ImportError([`Row ${headerRowNumber}: Expected one ${repeatedColumn} column, found "${repeatedTitles}"`]);
  }

  const records = parseRecords(text, delimiter, headerRowNumber + MAX_ROW_COUNT + 1).slice(headerRowNumber);
  if (records.length > MAX_ROW_COUNT) throw new ImportError([`The file exceeds the limit of ${MAX_ROW_COUNT} rows`]);

  const rows = records
    .map((record, index) => ({ record, rowNumber: headerRowNumber + index + 1 }))
    .filter(({ record }) => record.some(Boolean) && record.join() !== titles.join());
  if (rows.length === 0) throw new ImportError([`Expected data below the header in row ${headerRowNumber}`]);

  const excessCellErrors = rows
    .filter(({ record }) => hasExcessCells(record, titles, columns.findLastIndex(Boolean)))
    .map(
      ({ rowNumber }) => `Row ${rowNumber}: More cells than the header. Quote any value that contains "${delimiter}"`,
    );
  if (excessCellErrors.length > 0) throw new ImportError(excessCellErrors);

  const columnNames = Object.keys(csvColumns.headerAliases) as Column[];
  return rows.map(({ record, rowNumber }) => {
    const cellEntries = columnNames.map((column) => [column, record[columns.indexOf(column)] ?? '']);
    return { rowNumber, cells: Object.fromEntries(cellEntries) };
  });
}
