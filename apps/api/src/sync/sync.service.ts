import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { createDeletedUserError } from '../auth/user.js';
import { ApiError } from '../common/api-error.js';
import { getDateAfter, MINUTE_MS } from '../common/durations.js';
import { formatCursor, parseCursor } from './cursor.js';
import { RecordWriter } from './record-writer.js';
import { type RecordType, recordTypes, type SyncRecord } from './record.schemas.js';
import { type SyncedAtByType, SyncRepository } from './sync.repository.js';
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
      const writer = new RecordWriter(transaction, ownerId, state.lastSyncedAtByType);
      // In sequence: after a deadlock's rollback, a queued statement would commit on its own.
      for (const [recordType, candidates] of candidatesByType) {
        const typeResults = await writer.storeRecords(
          recordType,
          candidates.map(({ record }) => record),
        );
        candidates.forEach(({ index }, candidateIndex) => (results[index] = typeResults[candidateIndex]));
      }
      await writer.storeLastSyncedAt();
      return { results, epoch: state.epoch, serverTime: new Date().toISOString() };
    });
  }

  async pullChanges(ownerId: string, cursor = formatCursor(0)): Promise<PullResponse> {
    const state = await this.repository.findSyncState(ownerId);
    if (!state) throw createDeletedUserError();
    const page = await this.readPage(ownerId, cursor, state.lastSyncedAtByType);
    return { ...page, epoch: state.epoch, serverTime: new Date().toISOString() };
  }

  /** Makes every phone upload all its records again. */
  async renewEpoch(): Promise<string> {
    const epoch = randomUUID();
    await this.repository.updateEpoch(epoch);
    return epoch;
  }

  private async readPage(ownerId: string, cursor: string, lastSyncedAtByType: SyncedAtByType) {
    const since = parseCursor(cursor);
    const changedTypes = recordTypes.filter((recordType) => (lastSyncedAtByType[recordType] ?? -Infinity) > since);
    if (changedTypes.length === 0) return { changes: [], nextCursor: cursor, hasMore: false };

    const query = { since, limitPerType: PULL_LIMIT_PER_TYPE };
    const lastSyncedAt = Math.max(...Object.values(lastSyncedAtByType));
    const page = await this.repository.readChangePage(ownerId, { ...query, recordTypes: changedTypes });
    // A record above lastSyncedAt belongs to a later push, which may also have written other types than changedTypes.
    const { changes, maxSyncedAt } =
      page.maxSyncedAt > lastSyncedAt ? await this.repository.readChangePage(ownerId, { ...query, recordTypes }) : page;
    const hasMore = changes.length > 0 && maxSyncedAt !== lastSyncedAt;
    return { changes, nextCursor: formatCursor(maxSyncedAt), hasMore };
  }

  /** `results` has an entry only at the index of each rejected change. */
  private validateChanges(changes: UnvalidatedChange[]) {
    const maxUpdatedAt = getDateAfter(MAX_CLOCK_SKEW_MS).toISOString();
    const results: PushResult[] = [];
    const candidatesByType = new Map<RecordType, Candidate[]>();
    changes.forEach((change, index) => {
      const outcome = validateChange(change, maxUpdatedAt);
      if ('errors' in outcome) {
        const id = typeof change.record.id === 'string' ? change.record.id : '';
        results[index] = { recordType: change.recordType, id, status: 'rejected', ...outcome };
      } else {
        const candidates = candidatesByType.get(outcome.recordType) ?? [];
        candidates.push({ index, record: outcome.record });
        candidatesByType.set(outcome.recordType, candidates);
      }
    });
    return { results, candidatesByType };
  }
}
