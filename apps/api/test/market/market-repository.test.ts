import { setTimeout } from 'node:timers/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { MemoryMarketRepository } from '../../dev/market/memory-market.repository.js';
import type { MarketRepository } from '../../src/market/market.repository.js';
import { buildQuote, buildSiloBasis, NOW, setUpMarketDatabase } from './market-support.js';

const mysqlRepository = setUpMarketDatabase();

describe.for([
  { name: 'MySQL', getRepository: () => mysqlRepository },
  { name: 'memory', getRepository: () => new MemoryMarketRepository() },
])('MarketRepository in $name', ({ getRepository }) => {
  let repository: MarketRepository;

  beforeEach(() => {
    repository = getRepository();
  });

  it('lists quotes from minContractMonth, by commodity and month', async () => {
    const wheat = buildQuote({ commodity: 'wheat', contractMonth: '2027-03' });
    const july = buildQuote({ contractMonth: '2027-07', isSample: true });
    const march = buildQuote({ contractMonth: '2027-03' });
    await repository.upsertQuotes([wheat, july, march, buildQuote({ contractMonth: '2027-02' })]);

    expect(await repository.listQuotes('2027-03')).toStrictEqual([march, july, wheat]);
  });

  it('replaces the whole quote of a commodity and month', async () => {
    const replacement = buildQuote({ price: 4150.15, sourceTimestamp: '2026-11-02T09:43:00.123Z' });
    await repository.upsertQuotes([buildQuote({ isSample: true })]);

    await repository.upsertQuotes([replacement]);

    expect(await repository.listQuotes('2026-11')).toStrictEqual([replacement]);
  });

  it('lists silos by id and keeps their text', async () => {
    const silo = { id: 'aaa', name: "Daniël's \\ ?", region: '=1+1' };

    await repository.upsertSilos([silo]);

    expect((await repository.listSilos())[0]).toEqual(silo);
  });

  it('keeps the basis of a replaced silo', async () => {
    const silo = { id: 'bothaville', name: 'Bothaville Wes', region: 'Vrystaat' };
    await repository.upsertSiloBasis([buildSiloBasis()]);

    await repository.upsertSilos([silo]);

    expect(await repository.listSilos()).toContainEqual(silo);
    expect(await repository.listSiloBasis('2026-11-02')).toEqual([buildSiloBasis()]);
  });

  it('replaces the basis of a silo, commodity and date', async () => {
    await repository.upsertSiloBasis([buildSiloBasis({ basis: 300 })]);

    await repository.upsertSiloBasis([buildSiloBasis({ basis: -25.5 })]);

    expect(await repository.listSiloBasis('2026-11-02')).toEqual([buildSiloBasis({ basis: -25.5 })]);
  });

  it('omits only the basis rows that are superseded on startDate', async () => {
    const expectedRows = [
      buildSiloBasis({ effectiveDate: '2026-11-02' }),
      buildSiloBasis({ effectiveDate: '2027-05-01' }),
      buildSiloBasis({ commodity: 'wheat', effectiveDate: '2020-01-01' }),
      buildSiloBasis({ siloId: 'reitz', commodity: 'wheat', effectiveDate: '2021-01-01' }),
      buildSiloBasis({ siloId: 'vrede', effectiveDate: '2027-05-01' }),
    ];
    await repository.upsertSiloBasis([...expectedRows.toReversed(), buildSiloBasis({ effectiveDate: '2026-11-01' })]);

    expect(await repository.listSiloBasis('2026-11-02')).toEqual(expectedRows);
  });

  it('rolls back a failed transaction', async () => {
    const result = repository.runInExclusiveTransaction(async (transaction) => {
      await transaction.upsertQuotes([buildQuote()]);
      throw new Error('Simulated failure');
    });

    await expect(result).rejects.toThrow('Simulated failure');
    expect(await repository.listQuotes('2026-11')).toEqual([]);
  });

  it('loses no update between concurrent transactions', async () => {
    await repository.upsertQuotes([buildQuote({ price: 4150 })]);
    const incrementPrice = () =>
      repository.runInExclusiveTransaction(async (transaction) => {
        const [quote] = await transaction.listQuotes('2026-11');
        await setTimeout(50);
        await transaction.upsertQuotes([{ ...quote, price: quote.price + 1 }]);
      });

    await Promise.all([incrementPrice(), incrementPrice(), incrementPrice()]);

    expect(await repository.listQuotes('2026-11')).toEqual([buildQuote({ price: 4153 })]);
  });

  it('grants one of several concurrent poll claims', async () => {
    const claims = await Promise.all([1, 2, 3].map(() => repository.claimFeedPoll(new Date(NOW), 60_000)));

    expect(claims.filter(Boolean)).toHaveLength(1);
  });

  it.for([
    ['2026-11-02T10:01:00Z', false],
    ['2026-11-02T10:01:01Z', true],
    ['2026-11-02T09:59:30Z', false],
    ['2025-11-02T10:00:00Z', true],
  ] as const)('after a poll at 10:00, answers a claim at %s with %s', async ([time, expected]) => {
    await repository.claimFeedPoll(new Date(NOW), 60_000);

    expect(await repository.claimFeedPoll(new Date(time), 60_000)).toBe(expected);
  });
});
