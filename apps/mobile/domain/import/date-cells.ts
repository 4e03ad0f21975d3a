import { isExists } from 'date-fns/isExists';
import { toYearMonth } from '../calendar-date';
import { createAliasLookup } from './alias-lookup';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];
export type DateColumn = keyof typeof DATE_PARSERS;

/** The server rejects earlier years. */
const MIN_YEAR = 1900;
/** Two-digit years from this value are in the 1900s. */
const CENTURY_PIVOT = 50;
const TIME_SUFFIX = /[T\s]\d{1,2}:\d\d[\d:.]*\s?(?:[ap]m|Z|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY_PREFIX = /^[a-z]+da[yg]\b/i;
const ORDINAL_SUFFIX = /(\d)(?:ste|de|st|nd|rd|th)\b/i;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const ORDER_DEPENDENT_DATE = /^\D*\d{1,2}\W+\d{1,2}\W+\d/;

const findMonthNumber = createAliasLookup({
  '01': ['jan', 'january', 'januarie'],
  '02': ['feb', 'february', 'februarie'],
  '03': ['mar', 'march', 'mrt', 'maart'],
  '04': ['apr', 'april'],
  '05': ['may', 'mei'],
  '06': ['jun', 'june', 'junie'],
  '07': ['jul', 'july', 'julie'],
  '08': ['aug', 'august', 'augustus'],
  '09': ['sep', 'sept', 'september'],
  '10': ['oct', 'october', 'okt', 'oktober'],
  '11': ['nov', 'november'],
  '12': ['dec', 'december', 'des', 'desember'],
});

function splitDate(text: string): string[] {
  return text
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(COMPACT_DATE, '$1-$2-$3')
    .split(/[\s,./-]+/)
    .filter(Boolean);
}

function isWord(part: string): boolean {
  return /^[a-z]/i.test(part);
}

function buildDate(yearPart: string, monthPart: string, dayPart: string): string | null {
  const month = isWord(monthPart) ? findMonthNumber(monthPart) : monthPart.padStart(2, '0');
  const century = Number(yearPart) < CENTURY_PIVOT ? '20' : '19';
  const year = yearPart.length === 2 ? century + yearPart : yearPart;
  const date = `${year}-${month}-${dayPart.padStart(2, '0')}`;
  if (!/^\d{4}-\d\d-\d\d$/.test(date) || Number(year) < MIN_YEAR) return null;
  return isExists(Number(year), Number(month) - 1, Number(dayPart)) ? date : null;
}

/** Returns `YYYY-MM-DD` or null. `order` applies only to numeric dates that do not start with a four-digit year. */
function parseDate(text: string, order: DateOrder): string | null {
  const [first, second, third, extra] = splitDate(text);
  if (!first || !second || !third || extra) return null;
  if (isWord(first)) return buildDate(third, first, second);
  if (first.length === 4) return buildDate(first, second, third);
  if (isWord(second) || order === 'dayFirst') return buildDate(third, second, first);
  return order === 'monthFirst' ? buildDate(third, first, second) : buildDate(first, second, third);
}

/** Returns the `YYYY-MM` of a month or of a full date, or null. */
function parseMonth(text: string, order: DateOrder): string | null {
  const [first = '', second = '', third] = splitDate(text);
  const [year, month] = /^\d{4}$/.test(first) ? [first, second] : [second, first];
  // "07/08" can be a day and a month, so a two-digit year needs a month name.
  if (!third && year.length !== 4 && !isWord(month)) return null;
  const date = third ? parseDate(text, order) : buildDate(year, month, '1');
  return date && toYearMonth(date);
}

export const DATE_PARSERS = { date: parseDate, deliveryMonth: parseMonth };

/** Returns the orders that fit every valid date of a column, or all orders when the column mixes them. */
export function inferDateOrders(texts: readonly string[]): readonly DateOrder[] {
  let orders: readonly DateOrder[] = DATE_ORDERS;
  for (const text of texts) {
    const fittingOrders = orders.filter((order) => parseDate(text, order));
    if (fittingOrders.length > 0) orders = fittingOrders;
    else if (DATE_ORDERS.some((order) => parseDate(text, order))) return DATE_ORDERS;
  }
  return orders;
}

export function isOrderDependent(text: string): boolean {
  return ORDER_DEPENDENT_DATE.test(text);
}
