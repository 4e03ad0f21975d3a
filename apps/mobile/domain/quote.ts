import type { Crop, Quote } from '@/api/records';
import { parseCalendarDate, toYearMonth } from './calendar-date';
import { sortByKey } from './collections';
import type { DateRange } from './season';

const QUOTE_DELAY_THRESHOLD_MS = 30 * 60 * 1000;

export function isQuoteDelayed(quote: Pick<Quote, 'sourceTimestamp'>, now: Date | number): boolean {
  return Number(now) - Date.parse(quote.sourceTimestamp) > QUOTE_DELAY_THRESHOLD_MS;
}

/** Returns the `YYYY-MM` in which `crop` of `season` is harvested. Summer crops follow the season's first January. */
export function getHarvestMonth(crop: Crop, season: DateRange): string {
  const start = parseCalendarDate(season.startDate);
  const summerHarvestYear = start.getFullYear() + (start.getMonth() === 0 ? 0 : 1);
  switch (crop) {
    case 'maize-white':
    case 'maize-yellow':
    case 'sorghum':
      return `${summerHarvestYear}-07`;
    case 'soybeans':
    case 'sunflower':
      return `${summerHarvestYear}-05`;
    case 'wheat':
      return `${start.getFullYear()}-12`;
    case 'other':
      return toYearMonth(season.endDate);
  }
}

/** Returns the quote of the first contract month at or after the harvest. An earlier month prices the old crop. */
export function findHarvestQuote<CachedQuote extends Pick<Quote, 'commodity' | 'contractMonth'>>(
  quotes: readonly CachedQuote[],
  crop: Crop,
  season: DateRange,
): CachedQuote | undefined {
  const harvestMonth = getHarvestMonth(crop, season);
  const candidates = quotes.filter((quote) => quote.commodity === crop && quote.contractMonth >= harvestMonth);
  return sortByKey(candidates, ({ contractMonth }) => contractMonth)[0];
}
