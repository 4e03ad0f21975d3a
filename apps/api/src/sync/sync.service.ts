import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { createDeletedUserError } from '../auth/user.js';
import { ApiError } from '../common/api-error.js';
import { getDateAfter, MINUTE_MS } from '../common/durations.js';
import { formatCursor, parseCursor } from './cursor.js';
import type { RecordType, SyncRecord } from './record.schemas.js';
import { type RecordWrite, SyncRepository } from './sync.repository.js';
import type { PullResponse, PushResponse, PushResult, UnvalidatedChange } from './sync.schemas.js';
import { validateChange } from './validate-change.js';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** A typical page is then about 150 kB compressed, which a slow connection transfers within the app's timeout. */
const PULL_LIMIT_PER_TYPE = 2000;

/** A valid record, and the index of its change in the request. */
interface Candidate {
  index: number;
  record: SyncRecord;
}

@Injectable()
export class SyncService {
  constructor(private readonly repository: SyncRepository) {}

  async pushChanges(ownerId: string, changes: UnvalidatedChange[]): Promise<PushResponse> {
    if (changes.some(({ record }) => typeof record.ownerId === 'string' && record.ownerId !== ownerId)) {
      throw new ApiError('owner_mismatch', `Expected ownerId ${ownerId} in every record`);
    }
    const { results, candidatesByType } = this.validateChanges(changes);

    // The owner's lock makes commit order equal syncedAt order, so no cursor can pass an uncommitted record.
    return this.repository.runInOwnerTransaction(ownerId, async (transaction, state) => {
      if (!state) throw createDeletedUserError();
      const startSyncedAt = Math.max(Date.now() * 1000, state.lastSyncedAt);
      let syncedAt = startSyncedAt;

      for (const [recordType, candidates] of candidatesByType) {
        const ids = candidates.map(({ record }) => record.id);
        const storedRecords = await transaction.findRecords(ownerId, recordType, ids);
        const latestRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
        const writes: RecordWrite[] = [];
        for (const { index, record } of candidates) {
          const latestRecord = latestRecordsById.get(record.id);
          if (latestRecord && latestRecord.updatedAt >= record.updatedAt) {
            results[index] = { recordType, id: record.id, status: 'stale', record: latestRecord };
          } else {
            results[index] = { recordType, id: record.id, status: 'applied' };
            latestRecordsById.set(record.id, record);
            writes.push({ record, syncedAt: ++syncedAt });
          }
        }
        if (writes.length > 0) await transaction.upsertRecords(ownerId, recordType, writes);
      }

      if (syncedAt > startSyncedAt) await transaction.updateLastSyncedAt(ownerId, syncedAt);
      return { results, epoch: state.epoch, serverTime: new Date().toISOString() };
    });
  }

  async pullChanges(ownerId: string, cursor = formatCursor(0)): Promise<PullResponse> {
    const state = await this.repository.findSyncState(ownerId);
    if (!state) throw createDeletedUserError();

    const since = parseCursor(cursor);
    const page =
      since < state.lastSyncedAt
        ? await this.repository.readChangePage(ownerId, since, PULL_LIMIT_PER_TYPE)
        : undefined;
    return {
      changes: page?.changes ?? [],
      nextCursor: page ? formatCursor(page.maxSyncedAt) : cursor,
      hasMore: page !== undefined && page.changes.length > 0 && page.maxSyncedAt < state.lastSyncedAt,
      epoch: state.epoch,
      serverTime: new Date().toISOString(),
    };
  }

  /** Makes every phone upload all its records again. */
  async renewEpoch(): Promise<string> {
    const epoch = randomUUID();
    await this.repository.updateEpoch(epoch);
    return epoch;
  }

  /** `results` has an entry only at the index of each rejected change. */
  private validateChanges(changes: UnvalidatedChange[]) {
    const maxUpdatedAt = getDateAfter(MAX_CLOCK_SKEW_MS).toISOString();
    const results: PushResult[] = [];
    const candidatesByType = new Map<RecordType, Candidate[]>();
    changes.forEach((change, index) => {
      const outcome = validateChange(change, maxUpdatedAt);
      if ('errors' in outcome) {
        results[index] = { recordType: change.recordType, id: change.record.id, status: 'rejected', ...outcome };
      } else {
        const candidates = candidatesByType.get(outcome.recordType) ?? [];
        candidates.push({ index, record: outcome.record });
        candidatesByType.set(outcome.recordType, candidates);
      }
    });
    return { results, candidatesByType };
  }
}
