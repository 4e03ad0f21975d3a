import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { RecordType } from '../../src/sync/record.schemas.js';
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

  it('has lastSyncedAt 0 for a new owner', async () => {
    expect(await repository.findSyncState(ownerId)).toEqual({ epoch: await repository.getEpoch(), lastSyncedAt: 0 });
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

  it('keeps a plan and a budget that have one id', async () => {
    const plan = await storeRecord('cropPlan', 1);
    const budget = await storeRecord('budget', 2, { id: plan.record.id });

    expect(await repository.readChangePage(ownerId, 0, 10)).toEqual({ changes: [plan, budget], maxSyncedAt: 2 });
  });

  it('ends a page where one type reaches the limit, and orders it with parents first', async () => {
    await storeRecord('farm', 10);
    const firstRainfall = await storeRecord('rainfall', 11);
    const farm = await storeRecord('farm', 12);
    const secondRainfall = await storeRecord('rainfall', 13);
    await storeRecord('farm', 14);

    const page = await repository.readChangePage(ownerId, 10, 2);

    expect(page).toEqual({ changes: [farm, firstRainfall, secondRainfall], maxSyncedAt: 13 });
  });

  it("hides an owner's records from another owner", async () => {
    const { record } = await storeRecord('farm', 6);
    const otherUser = await createUser(authRepository);

    expect(await repository.findRecords(otherUser.id, 'farm', [record.id])).toEqual([]);
    expect(await repository.readChangePage(otherUser.id, 5, 10)).toEqual({ changes: [], maxSyncedAt: 5 });
  });

  it('has no records for a deleted owner', async () => {
    const { record } = await storeRecord('farm', 1);

    await authRepository.deleteUser(ownerId);

    expect(await repository.findRecords(ownerId, 'farm', [record.id])).toEqual([]);
  });

  it('serializes transactions on one owner', async () => {
    const incrementSyncedAt = () =>
      repository.runInOwnerTransaction(ownerId, (transaction, state) =>
        transaction.updateLastSyncedAt(ownerId, (state?.lastSyncedAt ?? 0) + 1),
      );

    await Promise.all(Array.from({ length: 5 }, incrementSyncedAt));

    expect(await repository.findSyncState(ownerId)).toMatchObject({ lastSyncedAt: 5 });
  });

  it('rolls back a transaction that throws', async () => {
    const result = repository.runInOwnerTransaction(ownerId, async (transaction) => {
      await storeRecord('farm', 1, {}, transaction);
      await transaction.updateLastSyncedAt(ownerId, 1);
      throw new Error('Abort');
    });

    await expect(result).rejects.toThrow('Abort');
    expect(await repository.findSyncState(ownerId)).toMatchObject({ lastSyncedAt: 0 });
    expect(await repository.readChangePage(ownerId, 0, 10)).toMatchObject({ changes: [] });
  });
});
