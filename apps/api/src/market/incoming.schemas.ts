import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../common/durations.js';
import { instantSchema, pricePerTonneSchema, yearMonthSchema } from '../common/value.schemas.js';
import { commoditySchema, type Quote, quoteSchema } from './market.schemas.js';
import { createAliasLookup } from './name-matching.js';
import { toSouthAfricanMonth } from './south-african-time.js';

const MAX_CLOCK_SKEW_MINUTES = 5;
const MAX_CONTRACT_YEARS_AHEAD = 10;

const findCommodity = createAliasLookup<Quote['commodity']>({
  'maize-white': ['WMAZ', 'white maize', 'witmielies', 'witmielie', 'mielies wit'],
  'maize-yellow': ['YMAZ', 'yellow maize', 'geelmielies', 'geelmielie', 'mielies geel'],
  soybeans: ['SOYA', 'SOYB', 'soybean', 'soya beans', 'soy', 'sojabone', 'sojaboon', 'sojas', 'soja'],
  sunflower: ['SUNS', 'sunflowers', 'sunflower seed', 'sonneblom', 'sonneblomme', 'sonneblomsaad'],
  wheat: ['WEAT', 'koring'],
  sorghum: ['grain sorghum', 'graansorghum'],
});

export function isFutureTimestamp(timestamp: string): boolean {
  return Date.parse(timestamp) > Date.now() + MAX_CLOCK_SKEW_MINUTES * MINUTE_MS;
}

/** Parses a commodity id, a JSE code, or an English or Afrikaans crop name. */
export const incomingCommoditySchema = z
  .string()
  .transform(findCommodity)
  .pipe(z.enum(commoditySchema.options, `Expected a JSE code or one of ${commoditySchema.options.join(', ')}`));

/** A quote that may be stored, from the feed or from a file. */
export const incomingQuoteSchema = quoteSchema.extend({
  commodity: incomingCommoditySchema,
  contractMonth: yearMonthSchema.refine(
    (month) => month <= toSouthAfricanMonth(Date.now() + MAX_CONTRACT_YEARS_AHEAD * 366 * DAY_MS),
    `Expected a month at most ${MAX_CONTRACT_YEARS_AHEAD} years ahead`,
  ),
  // Feeds report 0 for a contract that has not traded.
  price: pricePerTonneSchema.refine((price) => price !== 0, 'Expected a price above 0'),
  sourceTimestamp: z.iso
    .datetime({ offset: true })
    .transform((timestamp) => new Date(timestamp).toISOString())
    .pipe(instantSchema)
    // Once stored, a future timestamp would outrank every later quote.
    .refine(
      (timestamp) => !isFutureTimestamp(timestamp),
      `Expected a timestamp at most ${MAX_CLOCK_SKEW_MINUTES} minutes ahead of the server's clock`,
    ),
});
