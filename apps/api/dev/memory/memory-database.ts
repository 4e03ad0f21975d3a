import { randomUUID } from 'node:crypto';
import type { StoredAccessToken, StoredSession, User } from '../../src/auth/auth.repository.js';
import type { SyncedAtByType } from '../../src/sync/sync.repository.js';
import type { Change } from '../../src/sync/sync.schemas.js';

function createState() {
  return {
    epoch: randomUUID() as string,
    users: new Map<string, User>(),
    lastSyncedAtByOwnerId: new Map<string, SyncedAtByType>(),
    sessions: new Map<string, StoredSession>(),
    accessTokens: new Map<string, StoredAccessToken>(),
    usedNonces: new Map<string, { expiresAt: Date }>(),
    records: new Map<string, Change & { ownerId: string; syncedAt: number }>(),
  };
}

/** Tables as maps. Transactions run one at a time, and roll back through an undo log. */
export class MemoryDatabase {
  private transactionQueue: Promise<unknown> = Promise.resolve();

  constructor(
    readonly state = createState(),
    private readonly undoLog?: (() => void)[],
  ) {}

  setRow<Row>(table: Map<string, Row>, key: string, row: Row): void {
    const previousRow = table.get(key);
    this.undoLog?.push(() => (previousRow === undefined ? table.delete(key) : table.set(key, previousRow)));
    table.set(key, row);
  }

  deleteRows<Row>(table: Map<string, Row>, isMatch: (row: Row, key: string) => boolean): void {
    for (const [key, row] of table) {
      if (!isMatch(row, key)) continue;
      this.undoLog?.push(() => table.set(key, row));
      table.delete(key);
    }
  }

  runInTransaction<Result>(callback: (transaction: MemoryDatabase) => Promise<Result>): Promise<Result> {
    const undoLog: (() => void)[] = [];
    const result = this.transactionQueue
      .then(() => callback(new MemoryDatabase(this.state, undoLog)))
      .catch((error: unknown) => {
        for (const undoWrite of undoLog.toReversed()) undoWrite();
        throw error;
      });
    this.transactionQueue = Promise.allSettled([result]);
    return result;
  }
}
