import Big from 'big.js';
import { takePercent } from '@/domain/decimal';
import type { NumericValue } from '@/domain/formatter';

/** A spreadsheet displays these with the separators of its reader's locale. */
const NUMBER_FORMATS = {
  rand: '"R"#,##0.00;[Red]-"R"#,##0.00',
  randPerTonne: '"R"#,##0.00"/t"',
  unitPrice: '"R"#,##0.00##',
  tonnes: '#,##0.0" t"',
  exactTonnes: '#,##0.0##" t"',
  yield: '0.00" t/ha"',
  exactYield: '0.00#" t/ha"',
  millimetres: '0.0" mm"',
  percent: '0%',
  exactPercent: '0.0##%',
} as const;

export type NumberFormatName = keyof typeof NUMBER_FORMATS;

const MS_PER_MINUTE = 60_000;

export type DataCell =
  | string
  | number
  | null
  | { value: string; format: '@' }
  | { value: number; format: string }
  | { value: Date; format: string };

/** A string is always stored as text. The text format also keeps it from becoming a formula when the cell is edited. */
export function buildTextCell(value: string | null | undefined): DataCell {
  if (!value) return null;
  return /^\s*[=+\-@]/.test(value) ? { value, format: '@' } : value;
}

export function buildNumberCell(value: NumericValue, formatName?: NumberFormatName): DataCell {
  if (value === null || value === undefined) return null;
  const number = typeof value === 'number' ? value : value.toNumber();
  return formatName ? { value: number, format: NUMBER_FORMATS[formatName] } : number;
}

/** Takes a percentage (33.3) and stores a ratio (0.333). */
export function buildPercentCell(percent: Big | number | null, formatName: NumberFormatName = 'percent'): DataCell {
  return percent === null ? null : buildNumberCell(takePercent(Big(1), percent), formatName);
}

// The library serialises a Date in UTC, which is also how `new Date` parses YYYY-MM-DD.

export function buildDateCell(calendarDate: string): DataCell {
  return { value: new Date(calendarDate), format: 'yyyy-mm-dd' };
}

export function buildMonthCell(yearMonth: string): DataCell {
  return { value: new Date(`${yearMonth}-01`), format: 'yyyy-mm' };
}

/** A spreadsheet has no time zones, so the cell holds the device's local time. */
export function buildTimestampCell(timestamp: string): DataCell {
  const date = new Date(timestamp);
  return { value: new Date(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE), format: 'yyyy-mm-dd hh:mm' };
}

export function getCellValue(cell: DataCell): string | number | Date | null {
  return cell !== null && typeof cell === 'object' ? cell.value : cell;
}
