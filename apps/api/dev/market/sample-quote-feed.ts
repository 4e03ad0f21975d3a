import { HOUR_MS, MINUTE_MS } from '../../src/common/durations.js';
import type { QuoteFeed } from '../../src/market/feed/quote-feed.js';
import { commoditySchema, type Quote } from '../../src/market/market.schemas.js';
import { toSouthAfricanMonth } from '../../src/market/south-african-time.js';

/** Invented prices of a plausible size, in R/t. */
const basePrices: Record<Quote['commodity'], number> = {
  'maize-white': 4150,
  'maize-yellow': 3960,
  soybeans: 7480,
  sunflower: 9250,
  wheat: 6080,
  sorghum: 4220,
};

/** March, May, July, September and December. */
const CONTRACT_MONTH_NUMBERS = ['03', '05', '07', '09', '12'];
/** Reaches the harvest of the coming season from any date. */
const CONTRACT_MONTH_COUNT = 7;
const CARRY_RATE_PER_CONTRACT = 0.008;
const PRICE_AMPLITUDE_RATE = 0.003;
const DELAYED_COMMODITY = 'sunflower';

function listContractMonths(nowMs: number): string[] {
  const currentMonth = toSouthAfricanMonth(nowMs);
  const currentYear = Number.parseInt(currentMonth);
  return [0, 1, 2]
    .flatMap((yearOffset) => CONTRACT_MONTH_NUMBERS.map((month) => `${currentYear + yearOffset}-${month}`))
    .filter((contractMonth) => contractMonth >= currentMonth)
    .slice(0, CONTRACT_MONTH_COUNT);
}

/** Prices oscillate with `nowMs`, so that a refresh shows a change. The nearest sunflower month is always delayed. */
export function buildSampleQuotes(nowMs: number): Quote[] {
  return commoditySchema.options.flatMap((commodity, commodityIndex) =>
    listContractMonths(nowMs).map((contractMonth, monthIndex) => {
      const oscillation = PRICE_AMPLITUDE_RATE * Math.sin(nowMs / (5 * MINUTE_MS) + commodityIndex + monthIndex);
      const price = Math.round(basePrices[commodity] * (1 + CARRY_RATE_PER_CONTRACT * monthIndex + oscillation));
      const ageMs = commodity === DELAYED_COMMODITY && monthIndex === 0 ? 2 * HOUR_MS : 2 * MINUTE_MS;
      return {
        commodity,
        contractMonth,
        price,
        sourceTimestamp: new Date(nowMs - ageMs).toISOString(),
        isSample: true,
      };
    }),
  );
}

export const sampleQuoteFeed: QuoteFeed = { fetchQuotes: async () => buildSampleQuotes(Date.now()) };
