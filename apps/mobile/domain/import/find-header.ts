import Papa from 'papaparse';
import { findColumn, IMPORT_COLUMNS, type Column, type ImportKind } from './columns';

const DELIMITERS = [';', ',', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 30;

export interface Header {
  delimiter: string;
  rowNumber: number;
  names: string[];
  /** By cell index; undefined for a name that the import does not use. */
  columns: (Column | undefined)[];
  missingColumns: Column[];
}

/** Only the first of several note columns is used. Other duplicates are kept, for `findDuplicateNames` to report. */
function mapColumns(names: string[], kind: ImportKind): Header['columns'] {
  const { required, optional, targetType } = IMPORT_COLUMNS[kind];
  const usedColumns = new Set<Column | undefined>([...required, ...optional, targetType]);
  return names.map(findColumn).map((column, index, columns) => {
    const isExtraNote = column === 'note' && columns.indexOf(column) < index;
    return usedColumns.has(column) && !isExtraNote ? column : undefined;
  });
}

/** Returns the first row that names the most required columns. Papa's own delimiter guess fails on decimal commas. */
export function findHeader(text: string, kind: ImportKind): Header {
  const { required } = IMPORT_COLUMNS[kind];
  let header: Header = { delimiter: ',', rowNumber: 0, names: [], columns: [], missingColumns: required };
  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: MAX_HEADER_ROW_NUMBER });
    for (const [index, cells] of rows.entries()) {
      const columns = mapColumns(cells, kind);
      const missingColumns = required.filter((column) => !columns.includes(column));
      if (missingColumns.length >= header.missingColumns.length) continue;
      header = { delimiter, rowNumber: index + 1, names: cells.map((cell) => cell.trim()), columns, missingColumns };
      if (missingColumns.length === 0) return header;
    }
  }
  return header;
}

/** Returns the names of the first column that `header` has more than once, or an empty array. */
export function findDuplicateNames({ names, columns }: Header): string[] {
  const duplicateColumn = columns.find((column, index) => column && columns.indexOf(column) !== index);
  return duplicateColumn ? names.filter((_name, index) => columns[index] === duplicateColumn) : [];
}
