import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { type RecordType, recordTypes } from '../../src/sync/record.schemas.js';
import type { SyncRepository } from '../../src/sync/sync.repository.js';
import { buildChange } from '../support/record-factory.js';
import { createImplementations, createUser } from './implementations.js';

describe.for(createImplementations())('SyncRepository in $name', ({ authRepository, syncRepository: repository }) => {
  let ownerId: string;

  beforeEach(async () => {
    ownerId = (await createUser(authRepository)).id;
  });

  async function storeRecord(
    recordType: RecordType,
    syncedAt: number,
    fields = {},
    target: SyncRepository = repository,
  ) {
    const change = buildChange({ userId: ownerId }, recordType, fields);
    await target.upsertRecords(ownerId, recordType, [{ record: change.record, syncedAt }]);
    return change;
  }

  it('has no lastSyncedAt for a new owner', async () => {
    expect(await repository.findSyncState(ownerId)).toEqual({
      epoch: await repository.getEpoch(),
      lastSyncedAtByType: {},
    });
  });

  it('keeps every microsecond of a lastSyncedAt', async () => {
    await repository.updateLastSyncedAt(ownerId, { farm: 1_799_999_999_999_999 });

    expect((await repository.findSyncState(ownerId))?.lastSyncedAtByType).toEqual({ farm: 1_799_999_999_999_999 });
  });

  it('has no state for an unknown owner', async () => {
    expect(await repository.findSyncState(randomUUID())).toBeUndefined();
  });

  it('replaces the epoch', async () => {
    const epoch = randomUUID();

    await repository.updateEpoch(epoch);

    expect(await repository.getEpoch()).toBe(epoch);
  });

  it('finds only the requested ids', async () => {
    const { record } = await storeRecord('farm', 1);
    await storeRecord('farm', 2);

    expect(await repository.findRecords(ownerId, 'farm', [record.id, randomUUID()])).toEqual([record]);
  });

  it('replaces a whole record and omits its null fields', async () => {
    const { record } = await storeRecord('farm', 1);
    await storeRecord('farm', 2, { id: record.id, province: 'Free State' });

    await storeRecord('farm', 3, { id: record.id, province: null });

    expect(await repository.findRecords(ownerId, 'farm', [record.id])).toStrictEqual([record]);
  });

  it('inserts new records', async () => {
    const { record } = buildChange({ userId: ownerId }, 'farm');

    expect(await repository.insertRecords(ownerId, 'farm', [{ record, syncedAt: 1 }])).toBe(true);
    expect(await repository.findRecords(ownerId, 'farm', [record.id])).toEqual([record]);
  });

  it('inserts nothing when one id is stored already', async () => {
    const { record: storedRecord } = await storeRecord('farm', 1);
    const { record: newRecord } = buildChange({ userId: ownerId }, 'farm');
    const writes = [newRecord, storedRecord].map((record, index) => ({ record, syncedAt: index + 2 }));

    expect(await repository.insertRecords(ownerId, 'farm', writes)).toBe(false);
    expect(await repository.findRecords(ownerId, 'farm', [newRecord.id])).toEqual([]);
  });

  it('inserts nothing when an id is repeated', async () => {
    const { record } = buildChange({ userId: ownerId }, 'farm');
    const writes = [1, 2].map((syncedAt) => ({ record, syncedAt }));

    expect(await repository.insertRecords(ownerId, 'farm', writes)).toBe(false);
    expect(await repository.findRecords(ownerId, 'farm', [record.id])).toEqual([]);
  });

  it('keeps a plan and a budget that have one id', async () => {
    const plan = await storeRecord('cropPlan', 1);
    const budget = await storeRecord('budget', 2, { id: plan.record.id });

    expect(await repository.readChangePage(ownerId, { recordTypes, since: 0, limitPerType: 10 })).toEqual({
      changes: [plan, budget],
      maxSyncedAt: 2,
    });
  });

  it('ends a page where one type reaches the limit, and orders it with parents first', async () => {
    await storeRecord('farm', 10);
    const firstRainfall = await storeRecord('rainfall', 11);
    const farm = await storeRecord('farm', 12);
    const secondRainfall = await storeRecord('rainfall', 13);
    await storeRecord('farm', 14);

    const page = await repository.readChangePage(ownerId, { recordTypes, since: 10, limitPerType: 2 });

    expect(page).toEqual({ changes: [farm, firstRainfall, secondRainfall], maxSyncedAt: 13 });
  });

  it('ends a page of one type at the limit', async () => {
    await storeRecord('farm', 10);
    const farms = [await storeRecord('farm', 11), await storeRecord('farm', 13)];
    await storeRecord('rainfall', 12);
    await storeRecord('farm', 14);

    const page = await repository.readChangePage(ownerId, { recordTypes: ['farm'], since: 10, limitPerType: 2 });

    expect(page).toEqual({ changes: farms, maxSyncedAt: 13 });
  });

  it("hides an owner's records from another owner", async () => {
    const { record } = await storeRecord('farm', 6);
    const otherUser = await createUser(authRepository);

    expect(await repository.findRecords(otherUser.id, 'farm', [record.id])).toEqual([]);
    expect(await repository.readChangePage(otherUser.id, { recordTypes, since: 5, limitPerType: 10 })).toEqual({
      changes: [],
      maxSyncedAt: 5,
    });
  });

  it('has no records for a deleted owner', async () => {
    const { record } = await storeRecord('farm', 1);

    await authRepository.deleteUser(ownerId);

    expect(await repository.findRecords(ownerId, 'farm', [record.id])).toEqual([]);
  });

  it('serializes transactions on one owner', async () => {
    const incrementSyncedAt = () =>
      repository.runInOwnerTransaction(ownerId, (transaction, state) =>
        transaction.updateLastSyncedAt(ownerId, { farm: (state?.lastSyncedAtByType.farm ?? 0) + 1 }),
      );

    await Promise.all(Array.from({ length: 5 }, incrementSyncedAt));

    expect(await repository.findSyncState(ownerId)).toMatchObject({ lastSyncedAtByType: { farm: 5 } });
  });

  it('rolls back a transaction that throws', async () => {
    const result = repository.runInOwnerTransaction(ownerId, async (transaction) => {
      await storeRecord('farm', 1, {}, transaction);
      await transaction.updateLastSyncedAt(ownerId, { farm: 1 });
      throw new Error('Abort');
    });

    await expect(result).rejects.toThrow('Abort');
    expect((await repository.findSyncState(ownerId))?.lastSyncedAtByType).toEqual({});
    expect(await repository.readChangePage(ownerId, { recordTypes, since: 0, limitPerType: 10 })).toMatchObject({
      changes: [],
    });
  });
});
