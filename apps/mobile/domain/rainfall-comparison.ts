import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { subYears } from 'date-fns/subYears';
import type { Rainfall, Season } from '@/api/records';
import { parseCalendarDate, toCalendarDate, toYearMonth } from './calendar-date';
import { calculateMonthlyRainfall, calculateSeasonRainfall, type MonthlyRainfall } from './rainfall';
import { findPreviousSeason } from './season';

export interface ComparedMonth extends MonthlyRainfall {
  /** The same calendar month, a year earlier. */
  previousMm: number;
}

export interface RainfallComparison {
  months: ComparedMonth[];
  previousTotalMm: number;
  /** Undefined when no season covers the year before, whose observations are then compared by date. */
  previousSeason: Season | undefined;
}

const MIN_MONTH_COUNT = 6;
/** Winter and summer seasons start five months apart, and must not be compared with each other. */
const MAX_START_OFFSET_MONTHS = 2;

function subtractYear(dateOrMonth: string): string {
  return toCalendarDate(subYears(parseCalendarDate(dateOrMonth), 1));
}

function findSeasonYearBefore(seasons: readonly Season[], season: Season): Season | undefined {
  const candidate = findPreviousSeason(seasons, season);
  if (!candidate) return undefined;
  const monthCount = differenceInCalendarMonths(
    parseCalendarDate(season.startDate),
    parseCalendarDate(candidate.startDate),
  );
  return Math.abs(monthCount - 12) <= MAX_START_OFFSET_MONTHS ? candidate : undefined;
}

/** Lists the months of `season` beside the year before, without trailing months that are still to come and were dry. */
export function compareSeasonRainfall(
  observations: readonly Rainfall[],
  season: Season,
  seasons: readonly Season[],
  today: string,
): RainfallComparison {
  const previousSeason = findSeasonYearBefore(seasons, season);
  const previousRange = previousSeason ?? {
    startDate: subtractYear(season.startDate),
    endDate: subtractYear(season.endDate),
  };
  const previousMmByMonth = new Map(
    calculateMonthlyRainfall(observations, previousRange).map(({ month, mm }) => [month, mm]),
  );
  const months = calculateMonthlyRainfall(observations, season).map(({ month, mm }) => ({
    month,
    mm,
    previousMm: previousMmByMonth.get(toYearMonth(subtractYear(month))) ?? 0,
  }));
  const lastRelevantIndex = months
    .map(({ month, mm, previousMm }) => month <= toYearMonth(today) || mm > 0 || previousMm > 0)
    .lastIndexOf(true);
  return {
    months: months.slice(0, Math.max(MIN_MONTH_COUNT, lastRelevantIndex + 1)),
    previousTotalMm: calculateSeasonRainfall(observations, previousRange),
    previousSeason,
  };
}
