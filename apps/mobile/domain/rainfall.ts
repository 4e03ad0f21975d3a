import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { limits } from '@/api/generated/limits';
import type { Rainfall } from '@/api/records';
import { parseCalendarDate, toCalendarDate, toYearMonth } from './calendar-date';
import { groupBy } from './collections';
import { isDateInSeason, type DateRange } from './season';

export const MAX_DAILY_RAINFALL_MM = limits.Rainfall.mm.max;

/** The observations of one farm. */
type Observations = readonly Pick<Rainfall, 'date' | 'mm'>[];

export interface MonthlyRainfall {
  /** `YYYY-MM`. */
  month: string;
  mm: number;
}

function toTenths(mm: number): number {
  return Math.round(mm * 10);
}

/** Adds whole tenths of a millimetre, the stored precision, so the total is exact. */
export function sumRainfall(observations: Observations): number {
  return observations.reduce((tenths, { mm }) => tenths + toTenths(mm), 0) / 10;
}

function sumRainfallByPeriod(observations: Observations, getPeriod: (date: string) => string): Map<string, number> {
  const groups = groupBy(observations, ({ date }) => getPeriod(date));
  return new Map([...groups].map(([period, group]) => [period, sumRainfall(group)]));
}

export function sumRainfallByDate(observations: Observations): Map<string, number> {
  return sumRainfallByPeriod(observations, (date) => date);
}

function sumRainfallByMonth(observations: Observations): Map<string, number> {
  return sumRainfallByPeriod(observations, toYearMonth);
}

function filterBySeason(observations: Observations, season: DateRange): Observations {
  return observations.filter(({ date }) => isDateInSeason(date, season));
}

export function calculateSeasonRainfall(observations: Observations, season: DateRange): number {
  return sumRainfall(filterBySeason(observations, season));
}

/** Returns every month of `season` in order, dry ones included. */
export function calculateMonthlyRainfall(observations: Observations, season: DateRange): MonthlyRainfall[] {
  const totalByMonth = sumRainfallByMonth(filterBySeason(observations, season));
  return eachMonthOfInterval({ start: parseCalendarDate(season.startDate), end: parseCalendarDate(season.endDate) })
    .map((firstDay) => toYearMonth(toCalendarDate(firstDay)))
    .map((month) => ({ month, mm: totalByMonth.get(month) ?? 0 }));
}

/** Returns the dates whose observations add up to more than the daily limit, which two offline phones can cause. */
export function findDatesOverLimit(observations: Observations): Set<string> {
  // One pass without grouping: the sync indicator runs this on every farm after each rainfall edit.
  const tenthsByDate = new Map<string, number>();
  const dates = new Set<string>();
  for (const { date, mm } of observations) {
    const tenths = (tenthsByDate.get(date) ?? 0) + toTenths(mm);
    tenthsByDate.set(date, tenths);
    if (tenths > MAX_DAILY_RAINFALL_MM * 10) dates.add(date);
  }
  return dates;
}
