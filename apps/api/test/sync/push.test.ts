import { describe, expect } from 'vitest';
import { setClock } from '../support/clock.js';
import { it } from '../support/fixtures.js';
import { buildChange, DEFAULT_INSTANT, EARLIER, editChange, LATER } from '../support/record-factory.js';
import { pullChanges, pushChanges } from '../support/sync-requests.js';

describe('POST /sync/push', () => {
  it('returns a result per change, the epoch and the server time', async ({ api, user }) => {
    setClock(LATER);
    const change = buildChange(user, 'farm');
    const { epoch } = await api.knex('sync_epoch').first();

    const { body } = await user.http.post('/sync/push').send({ changes: [change] });

    expect(body).toEqual({
      results: [{ recordType: 'farm', id: change.record.id, status: 'applied' }],
      epoch,
      serverTime: LATER,
    });
  });

  it('accepts an empty batch', async ({ user }) => {
    expect(await pushChanges(user, [])).toEqual([]);
  });

  it('applies an edit that is 1 ms later', async ({ user }) => {
    const original = buildChange(user, 'field', { hectares: 100, updatedAt: '2025-10-01T08:00:00.000Z' });
    const edit = editChange(original, { hectares: 120, updatedAt: '2025-10-01T08:00:00.001Z' });
    await pushChanges(user, [original]);

    await pushChanges(user, [edit]);

    expect(await pullChanges(user)).toEqual([edit]);
  });

  it.for([
    ['an earlier', EARLIER],
    ['an equal', DEFAULT_INSTANT],
  ])('answers %s updatedAt with stale and the stored record', async ([, updatedAt], { user }) => {
    const stored = buildChange(user, 'field', { hectares: 100 });
    await pushChanges(user, [stored]);

    const results = await pushChanges(user, [editChange(stored, { hectares: 120, updatedAt })]);

    expect(results).toEqual([{ recordType: 'field', id: stored.record.id, status: 'stale', record: stored.record }]);
    expect(await pullChanges(user)).toEqual([stored]);
  });

  it('stores one record when a push is retried', async ({ user }) => {
    const change = buildChange(user, 'rainfall');
    await pushChanges(user, [change]);

    await pushChanges(user, [change]);

    expect(await pullChanges(user)).toEqual([change]);
  });

  it('keeps the latest of several versions in one batch', async ({ user }) => {
    const first = buildChange(user, 'field', { hectares: 100, updatedAt: EARLIER });
    const second = editChange(first, { hectares: 110, updatedAt: DEFAULT_INSTANT });
    const third = editChange(first, { hectares: 120, updatedAt: LATER });

    const results = await pushChanges(user, [first, third, second]);

    expect(results.map(({ status }) => status)).toEqual(['applied', 'applied', 'stale']);
    expect(await pullChanges(user)).toEqual([third]);
  });

  it('applies the new and later records of a batch that also holds a stale one', async ({ user }) => {
    const [added, edited, unchanged] = Array.from({ length: 3 }, () => buildChange(user, 'field'));
    const edit = editChange(edited, { hectares: 120, updatedAt: LATER });
    await pushChanges(user, [edited, unchanged]);

    const results = await pushChanges(user, [added, edit, unchanged]);

    expect(results.map(({ status }) => status)).toEqual(['applied', 'applied', 'stale']);
    expect(await pullChanges(user)).toEqual([unchanged, added, edit]);
  });

  it('keeps a tombstone, with its fields, against an earlier offline edit', async ({ user }) => {
    const tombstone = buildChange(user, 'contract', { deleted: true, updatedAt: LATER });
    await pushChanges(user, [tombstone]);

    await pushChanges(user, [editChange(tombstone, { deleted: false, tonnes: 250, updatedAt: EARLIER })]);

    expect(await pullChanges(user)).toEqual([tombstone]);
  });

  it.for([[null], [undefined]])('clears an optional field that an edit sets to %s', async ([planPrice], { user }) => {
    const original = buildChange(user, 'cropPlan', { planPrice: 4000 });
    await pushChanges(user, [original]);

    await pushChanges(user, [editChange(original, { planPrice, updatedAt: LATER })]);

    const [{ record }] = await pullChanges(user);
    expect(record).not.toHaveProperty('planPrice');
  });

  it('rejects 501 mm and applies 12 mm and 8 mm from the same batch', async ({ user }) => {
    const results = await pushChanges(
      user,
      [12, 501, 8].map((mm) => buildChange(user, 'rainfall', { mm })),
    );

    expect(results).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', errors: [{ field: 'mm', code: 'too_big' }] },
      { status: 'applied' },
    ]);
    expect((await pullChanges(user)).map(({ record }) => record.mm)).toEqual([12, 8]);
  });

  it('returns results in request order when record types alternate', async ({ user }) => {
    const changes = [buildChange(user, 'rainfall'), buildChange(user, 'farm'), buildChange(user, 'rainfall')];

    const results = await pushChanges(user, changes);

    expect(results.map(({ id }) => id)).toEqual(changes.map(({ record }) => record.id));
  });

  it('keeps two contracts with one reference', async ({ user }) => {
    const changes = [1, 2].map(() => buildChange(user, 'contract', { reference: 'K2' }));

    await pushChanges(user, changes);

    expect(await pullChanges(user)).toEqual(changes);
  });

  it('rejects an updatedAt more than five minutes ahead as clock_ahead', async ({ user }) => {
    setClock('2025-10-01T08:00:00.000Z');

    const results = await pushChanges(user, [
      buildChange(user, 'farm', { updatedAt: '2025-10-01T08:05:00.000Z' }),
      buildChange(user, 'farm', { updatedAt: '2025-10-01T08:05:00.001Z' }),
    ]);

    expect(results).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', errors: [{ field: 'updatedAt', code: 'clock_ahead' }] },
    ]);
  });
});
