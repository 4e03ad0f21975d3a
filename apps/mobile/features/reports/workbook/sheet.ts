import writeXlsxFile, { type Cell, type FileContent, type Sheet } from 'write-excel-file/universal-single-thread';
import { lightColors } from '@/theme/colors';
import { getCellValue, type DataCell } from './cells';

export interface DataSheet {
  name: string;
  headers: string[];
  rows: DataCell[][];
  totalRow?: DataCell[];
  /** Written below the table, after an empty row. */
  footerRows?: DataCell[][];
}

/** Without a named font, LibreOffice draws the bold cells in a serif fallback. */
const DEFAULT_FONT = { fontFamily: 'Arial', fontSize: 10 };
const HEADER_STYLE = {
  fontWeight: 'bold',
  textColor: lightColors.onPrimary,
  backgroundColor: lightColors.primary,
} as const;
const TOTAL_STYLE = { fontWeight: 'bold', backgroundColor: lightColors.primaryContainer } as const;

/** Column widths are in characters. */
const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 60;
const COLUMN_PADDING = 3;

/** Never too small for a number or date, which a narrow column displays as ####. */
function estimateCellWidth(cell: DataCell = null): number {
  if (cell === null) return 0;
  if (typeof cell !== 'object') return String(cell).length;
  if (cell.value instanceof Date) return cell.format.length;
  // The factor allows for group separators, and the constant for a unit.
  return typeof cell.value === 'number' ? Math.ceil(cell.value.toFixed(2).length * 1.25) + 3 : cell.value.length;
}

function buildTotalCell(cell: DataCell): Cell {
  if (cell === null) return TOTAL_STYLE;
  if (typeof cell === 'object') return { ...cell, ...TOTAL_STYLE };
  return typeof cell === 'number'
    ? { ...TOTAL_STYLE, type: Number, value: cell }
    : { ...TOTAL_STYLE, type: String, value: cell };
}

function formatSheet({ name, headers, rows, totalRow, footerRows }: DataSheet): Sheet<FileContent> {
  const totalRows = totalRow ? [totalRow] : [];
  const columns = headers.map((header, index) => {
    const cells = [...rows, ...totalRows].map((row) => row[index] ?? null);
    const contentWidth = cells.reduce<number>((width, cell) => Math.max(width, estimateCellWidth(cell)), header.length);
    const align = cells.some((cell) => typeof getCellValue(cell) === 'string') ? 'left' : 'right';
    const headerCell: Cell = { ...HEADER_STYLE, value: header, align };
    return { headerCell, width: Math.min(Math.max(contentWidth + COLUMN_PADDING, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH) };
  });
  return {
    sheet: name,
    data: [
      columns.map(({ headerCell }) => headerCell),
      ...rows,
      ...totalRows.map((row) => row.map(buildTotalCell)),
      ...(footerRows ? [[], ...footerRows] : []),
    ],
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    orientation: 'landscape',
  };
}

/** Returns the bytes of an .xlsx file. */
export async function writeWorkbook(sheets: DataSheet[]): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await writeXlsxFile(sheets.map(formatSheet), DEFAULT_FONT).toArrayBuffer());
}
