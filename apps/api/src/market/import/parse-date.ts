import { z } from 'zod';
import { SAST_OFFSET, toSouthAfricanDate } from '../south-african-time.js';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** English and Afrikaans. Any prefix of three letters or more matches. */
const MONTH_NAMES = [
  ['january', 'januarie'],
  ['february', 'februarie'],
  ['march', 'maart', 'mrt'],
  ['april'],
  ['may', 'mei'],
  ['june', 'junie'],
  ['july', 'julie'],
  ['augustus'],
  ['september'],
  ['october', 'oktober'],
  ['november'],
  ['december', 'desember'],
];

const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th|ste|de)\b/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
/** Captures hours, minutes, seconds, the 12-hour period and the zone. */
const TIME_SUFFIX =
  /[T ](\d{1,2})[:h](\d{2})(?::(\d{2}(?:\.\d+)?))? ?(?:(am|pm|vm|nm)\.?)? ?(Z|UTC|GMT|SAST|[+-]\d{2}:?\d{2})?$/i;

function splitDate(text: string): string[] {
  const normalisedText = text.toLowerCase().replace(ORDINAL_SUFFIX, '').replace(COMPACT_DATE, '$1-$2-$3');
  return normalisedText.match(/\d+|[^\d ,./-]+/g) ?? [];
}

/** Returns 0 when `part` is not a month name. */
function findMonthNumber(part: string): number {
  return MONTH_NAMES.findIndex((names) => part.length >= 3 && names.some((name) => name.startsWith(part))) + 1;
}

function buildDate(year: string, month: string, day: string): string | undefined {
  const monthDigits = String(findMonthNumber(month) || month);
  const date = `${year.length === 2 ? `20${year}` : year}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(date) ? date : undefined;
}

/** A leading four-digit year or a month name fixes the order of `parts`. */
function findFixedOrder([firstPart, secondPart]: string[]): DateOrder | undefined {
  if (/^\d{4}$/.test(firstPart)) return 'ymd';
  if (findMonthNumber(firstPart)) return 'mdy';
  return findMonthNumber(secondPart) ? 'dmy' : undefined;
}

function parseDateParts(parts: string[], defaultOrder: DateOrder): string | undefined {
  if (parts.length !== 3) return undefined;
  const order = findFixedOrder(parts) ?? defaultOrder;
  return buildDate(parts[order.indexOf('y')], parts[order.indexOf('m')], parts[order.indexOf('d')]);
}

function toUtcOffset(zone = 'SAST'): string {
  if (/^SAST$/i.test(zone)) return SAST_OFFSET;
  return /\d/.test(zone) ? `${zone.slice(0, 3)}:${zone.slice(-2)}` : 'Z';
}

/** Returns an ISO instant. A time without a zone is South African, and a date without a time is its 00:00. */
export function parseTimestamp(text: string, order: DateOrder): string | undefined {
  const date = parseDateParts(splitDate(text.replace(TIME_SUFFIX, '')), order);
  if (!date) return undefined;

  const [, hourText = '0', minutes = '00', seconds = '00', period, zone] = TIME_SUFFIX.exec(text) ?? [];
  const hours = period ? (Number(hourText) % 12) + (/pm|nm/i.test(period) ? 12 : 0) : Number(hourText);
  const epochMs = Date.parse(`${date}T${String(hours).padStart(2, '0')}:${minutes}:${seconds}${toUtcOffset(zone)}`);
  return Number.isNaN(epochMs) ? undefined : new Date(epochMs).toISOString();
}

/** Returns `YYYY-MM-DD`. */
export function parseCalendarDate(text: string, order: DateOrder): string | undefined {
  const timestamp = parseTimestamp(text, order);
  return timestamp && toSouthAfricanDate(Date.parse(timestamp));
}

/** Returns `YYYY-MM` for "2027-07", "07/2027", "Jul 2027" or "Jul-27". */
export function parseYearMonth(text: string, order: DateOrder): string | undefined {
  const parts = splitDate(text);
  if (parts.length === 2) {
    const [month, year] = findFixedOrder(parts) === 'ymd' ? parts.toReversed() : parts;
    return buildDate(year, month, '1')?.slice(0, -3);
  }
  // A spreadsheet saves a typed month as its first day. Any other day means that it read "Jul 27" as 27 July.
  const date = parseCalendarDate(text, order);
  return date?.endsWith('-01') ? date.slice(0, -3) : undefined;
}
