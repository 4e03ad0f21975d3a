import { expect, it } from 'vitest';
import { MarketService } from '../../src/market/market.service.js';
import { buildQuote, setUpMarketDatabase } from './market-support.js';

const repository = setUpMarketDatabase();
const service = new MarketService(repository);

const olderQuote = buildQuote({ price: 4100, sourceTimestamp: '2026-11-02T09:00:00.000Z' });
const newerQuote = buildQuote({ price: 4200, sourceTimestamp: '2026-11-02T09:00:00.001Z' });

it.for([
  { rule: 'a newer quote replaces an older one', stored: olderQuote, incoming: newerQuote, price: 4200 },
  { rule: 'an older quote does not replace a newer one', stored: newerQuote, incoming: olderQuote, price: 4200 },
  {
    rule: 'an equal timestamp corrects the price',
    stored: olderQuote,
    incoming: { ...olderQuote, price: 4110 },
    price: 4110,
  },
  {
    rule: 'a market price replaces a newer sample',
    stored: { ...newerQuote, isSample: true },
    incoming: olderQuote,
    price: 4100,
  },
  {
    rule: 'a sample does not replace a market price',
    stored: olderQuote,
    incoming: { ...newerQuote, isSample: true },
    price: 4100,
  },
  {
    rule: 'a stored future timestamp blocks nothing',
    stored: buildQuote({ sourceTimestamp: '2036-11-02T09:00:00.000Z' }),
    incoming: olderQuote,
    price: 4100,
  },
])('$rule', async ({ stored, incoming, price }) => {
  await repository.upsertQuotes([stored]);

  await service.saveQuotes([incoming]);

  expect(await service.listQuotes()).toMatchObject([{ price }]);
});

it('stores the newest unexpired quote of a batch and counts the others', async () => {
  const result = await service.saveQuotes([newerQuote, olderQuote, buildQuote({ contractMonth: '2026-10' })]);

  expect(result).toEqual({ storedCount: 1, supersededCount: 1, expiredCount: 1 });
  expect(await repository.listQuotes('2026-01')).toEqual([newerQuote]);
});

it('keeps the newest quote of concurrent writers', async () => {
  const quotes = [olderQuote, newerQuote, olderQuote, olderQuote];

  await Promise.all(quotes.map((quote) => service.saveQuotes([quote])));

  expect(await service.listQuotes()).toEqual([newerQuote]);
});
