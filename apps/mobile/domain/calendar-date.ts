import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the `YYYY-MM-DD` of `date` in the device's time zone. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local midnight of a `YYYY-MM-DD` date, or of the first day of a `YYYY-MM` month. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

/** Returns the `YYYY-MM` of a `YYYY-MM-DD` date. */
export function toYearMonth(calendarDate: string): string {
  return calendarDate.slice(0, 7);
}
