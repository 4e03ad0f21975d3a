import { describe, expect, vi } from 'vitest';
import { SyncRepository } from '../../src/sync/sync.repository.js';
import { setClock } from '../support/clock.js';
import { it } from '../support/fixtures.js';
import { buildChange, buildChanges, EARLIER, LATER } from '../support/record-factory.js';
import { getSortedIds, pullChanges, pullPage, pushChanges } from '../support/sync-requests.js';

describe('GET /sync/pull', () => {
  it('returns an empty last page for a new account', async ({ user }) => {
    expect(await pullPage(user)).toMatchObject({
      changes: [],
      hasMore: false,
      nextCursor: '1970-01-01T00:00:00.000000Z',
    });
  });

  it('returns an old offline edit that arrived after the cursor', async ({ user }) => {
    await pushChanges(user, [buildChange(user, 'contract', { updatedAt: LATER })]);
    const { nextCursor } = await pullPage(user);
    const offlineEdit = buildChange(user, 'rainfall', { updatedAt: EARLIER });
    await pushChanges(user, [offlineEdit]);

    expect(await pullChanges(user, nextCursor)).toEqual([offlineEdit]);
  });

  it('separates two pushes within one millisecond', async ({ user }) => {
    setClock('2025-10-02T00:00:00.123Z');
    await pushChanges(user, [buildChange(user, 'farm')]);
    const { nextCursor } = await pullPage(user);
    const secondChange = buildChange(user, 'farm');
    await pushChanges(user, [secondChange]);

    expect(nextCursor).toBe('2025-10-02T00:00:00.123001Z');
    expect(await pullChanges(user, nextCursor)).toEqual([secondChange]);
  });

  it("misses no record after the server's clock moves back", async ({ user }) => {
    setClock('2025-10-03T00:00:00Z');
    await pushChanges(user, [buildChange(user, 'farm')]);
    const { nextCursor } = await pullPage(user);
    setClock('2025-10-02T00:00:00Z');
    const secondChange = buildChange(user, 'farm');
    await pushChanges(user, [secondChange]);

    expect(await pullChanges(user, nextCursor)).toEqual([secondChange]);
  });

  it('returns nothing new after a stale push', async ({ user }) => {
    const change = buildChange(user, 'farm');
    await pushChanges(user, [change]);
    const { nextCursor } = await pullPage(user);
    await pushChanges(user, [change]);

    expect(await pullPage(user, nextCursor)).toMatchObject({ changes: [], hasMore: false, nextCursor });
  });

  it('delivers each record of a push that commits during a pull once', async ({ api, user }) => {
    const earlierFarm = buildChange(user, 'farm');
    await pushChanges(user, [earlierFarm]);
    const [rainfall, farm] = [buildChange(user, 'rainfall'), buildChange(user, 'farm')];
    const repository = api.app.get(SyncRepository);
    vi.spyOn(repository, 'readChangePage').mockImplementationOnce(async (ownerId, query) => {
      await pushChanges(user, [rainfall, farm]);
      return repository.readChangePage(ownerId, query);
    });

    expect(await pullChanges(user)).toEqual([earlierFarm, farm, rainfall]);
  });

  it('splits 3 000 interleaved records into two pages without a gap or an overlap', async ({ user }) => {
    const batches = Array.from({ length: 6 }, () =>
      Array.from({ length: 500 }, (_, index) => buildChange(user, index % 5 === 0 ? 'cropPlan' : 'costLine')),
    );
    for (const batch of batches) await pushChanges(user, batch);

    const firstPage = await pullPage(user);
    const secondPage = await pullPage(user, firstPage.nextCursor);

    expect([firstPage.changes.length, firstPage.hasMore]).toEqual([2500, true]);
    expect([secondPage.changes.length, secondPage.hasMore]).toEqual([500, false]);
    expect(getSortedIds([...firstPage.changes, ...secondPage.changes])).toEqual(getSortedIds(batches.flat()));
  });

  it('answers with 2 SQL queries and 160 bytes when nothing is new', async ({ api, user }) => {
    await pushChanges(user, buildChanges(user));
    const { nextCursor } = await pullPage(user);
    const queryListener = vi.fn();
    api.knex.on('query', queryListener);

    const { text } = await user.http.get('/sync/pull').query({ since: nextCursor }).expect(200);

    expect(queryListener).toHaveBeenCalledTimes(2);
    expect(text).toHaveLength(160);
  });

  it('compresses a page and forbids caching it', async ({ user }) => {
    await pushChanges(user, buildChanges(user));

    const { headers } = await user.http.get('/sync/pull').set('Accept-Encoding', 'gzip');

    expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
  });
});
