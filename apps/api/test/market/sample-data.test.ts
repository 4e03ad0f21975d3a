import { expect, it } from 'vitest';
import { buildSampleQuotes, sampleQuoteFeed } from '../../dev/market/sample-quote-feed.js';
import { seedSampleBasis } from '../../dev/market/seed-sample-basis.js';
import { QuoteFeedJob } from '../../src/market/feed/quote-feed.job.js';
import { startApiForTest } from '../support/fixtures.js';
import { buildSiloBasis, NOW, setUpMarketDatabase } from './market-support.js';

const repository = setUpMarketDatabase();

it('stores seven months of six commodities, all marked as samples', async () => {
  const api = await startApiForTest({ quoteFeed: sampleQuoteFeed });

  await api.app.get(QuoteFeedJob).pollFeed();

  const quotes = await repository.listQuotes('2026-11');
  expect(quotes.map(({ isSample }) => isSample)).toEqual(Array(42).fill(true));
});

it('has one sample quote older than 30 minutes', () => {
  const quotes = buildSampleQuotes(Date.parse(NOW));

  const delayedQuotes = quotes.filter(({ sourceTimestamp }) => sourceTimestamp < '2026-11-02T09:30');

  expect(delayedQuotes).toMatchObject([{ commodity: 'sunflower', contractMonth: '2026-12' }]);
});

it('seeds a basis for Bothaville and none for Reitz', async () => {
  const api = await startApiForTest({});

  await seedSampleBasis(api.app);

  const basisRows = await repository.listSiloBasis('2026-11-02');
  expect(basisRows).toContainEqual(buildSiloBasis({ siloId: 'bothaville', basis: 300, effectiveDate: '2026-11-01' }));
  expect(basisRows.map(({ siloId }) => siloId)).not.toContain('reitz');
});

it('seeds nothing beside an imported basis', async () => {
  const api = await startApiForTest({});
  await repository.upsertSiloBasis([buildSiloBasis({ basis: 123 })]);

  await seedSampleBasis(api.app);

  expect(await repository.listSiloBasis('2026-11-02')).toEqual([buildSiloBasis({ basis: 123 })]);
});
