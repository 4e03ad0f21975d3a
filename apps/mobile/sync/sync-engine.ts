import type { RecordChange } from '@/api/records';
import type { PullResponse } from '@/api/types';
import type { UserApi } from '@/api/user-api';
import { changesPulled, epochReceived, pushResultsReceived, serverTimeReceived } from '@/store/data-actions';
import type { AppStore } from '@/store/root-reducer';
import { selectPendingCount } from '@/store/sync-selectors';
import { firstPullPageReceived } from '@/store/sync-status-slice';
import { listPendingChanges, splitIntoBatches } from './push-batches';

export interface SyncContext {
  store: AppStore;
  api: Pick<UserApi, 'pushChanges' | 'pullChanges'>;
  getDeviceTimeMs(): number;
  /** Never rejects: a full disk must not keep edits from the server. */
  tryFlushState(): Promise<void>;
}

/** Covers an ordinary round, one for restamped edits and one for a new epoch. */
const MAX_ROUND_COUNT = 3;

/** Sends a push or a pull, and applies the epoch and the server time that both responses carry. */
async function sendSyncRequest<Response extends { epoch: string; serverTime: string }>(
  { store, getDeviceTimeMs }: SyncContext,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  const sentAtDeviceTimeMs = getDeviceTimeMs();
  const response = await sendRequest();
  const receivedAtDeviceTimeMs = getDeviceTimeMs();
  store.dispatch(serverTimeReceived({ serverTime: response.serverTime, sentAtDeviceTimeMs, receivedAtDeviceTimeMs }));
  store.dispatch(epochReceived(response.epoch));
  return response;
}

async function pushOutbox(context: SyncContext): Promise<void> {
  const { store, api } = context;
  for (const sentChanges of splitIntoBatches(listPendingChanges(store.getState().data))) {
    const { results, serverTime } = await sendSyncRequest(context, () => api.pushChanges({ changes: sentChanges }));
    store.dispatch(pushResultsReceived({ sentChanges, results, serverTime }));
  }
}

/** Applies all pages in one action, so the tables are copied, recalculated and stored once. */
async function pullAllPages(context: SyncContext): Promise<void> {
  const { store, api } = context;
  const { cursor: since, epoch: knownEpoch, isFirstPullComplete } = store.getState().data;
  const pages: PullResponse[] = [];

  try {
    do {
      const page = await sendSyncRequest(context, () => api.pullChanges(pages.at(-1)?.nextCursor ?? since));
      pages.push(page);
      if (!isFirstPullComplete) store.dispatch(firstPullPageReceived(page.changes.length));
    } while (pages.at(-1)?.hasMore);
  } finally {
    // Pages that arrived before a failure are kept. A new epoch invalidates the cursor that they were read from.
    const lastPage = pages.at(-1);
    if (lastPage && lastPage.epoch === (knownEpoch ?? pages[0]?.epoch)) {
      const changes: RecordChange[] = pages.flatMap((page) => page.changes);
      store.dispatch(changesPulled({ changes, since, nextCursor: lastPage.nextCursor, hasMore: lastPage.hasMore }));
    }
  }
}

/** Pushes the outbox and pulls the server's changes. Rejects with the first `ApiError`. */
export async function syncRecords(context: SyncContext): Promise<void> {
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex += 1) {
    await pushOutbox(context);
    await pullAllPages(context);

    const state = context.store.getState();
    if (selectPendingCount(state) === 0 && state.data.cursor !== null) return;
    // A restamped edit is stored before it is sent. Otherwise a crash would restamp it again, past later edits.
    await context.tryFlushState();
  }
}
